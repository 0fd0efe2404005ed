"""Whether the works council was heard before the dismissal (§ 102 BetrVG)."""

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.facts import LetterFacts


def check_works_council(answers: Answers, facts: LetterFacts) -> ReasonCode:
    if answers.works_council == "no":
        is_mentioned = (
            facts.mentions_works_council
            or facts.mentions_works_council_hearing
            or facts.mentions_works_council_objection
            or facts.works_council_hearing_not_held
        )
        return "no_works_council_but_mentioned" if is_mentioned else "no_works_council"
    if answers.works_council == "unknown":
        return "works_council_unknown"
    if facts.works_council_hearing_not_held:
        return "hearing_not_held"
    if facts.mentions_works_council_objection:
        return "works_council_objected"
    if facts.mentions_works_council_hearing:
        return "hearing_mentioned"
    return "hearing_not_mentioned"
