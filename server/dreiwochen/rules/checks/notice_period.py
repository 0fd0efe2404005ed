"""Whether the letter keeps the statutory notice period (§§ 622, 626 BGB)."""

from datetime import date

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.statutory_notice import NoticeTier


def check_notice_period(
    answers: Answers, facts: LetterFacts, notice_tier: NoticeTier | None, earliest_end_date: date | None
) -> ReasonCode:
    if "apprentice" in answers.special_protections:
        return "apprentice_rules_apply"

    # None if either date is unknown.
    is_period_kept = None
    if facts.effective_date is not None and earliest_end_date is not None:
        is_period_kept = facts.effective_date >= earliest_end_date

    if facts.dismissal_kind == "extraordinary":
        return "extraordinary_with_phase_out" if is_period_kept else "no_notice_given"
    if facts.dismissal_kind == "extraordinary_with_ordinary_fallback":
        return (
            "no_notice_and_alternative_too_short" if is_period_kept is False else "no_notice_with_alternative"
        )
    if facts.effective_date is None:
        return "next_possible_date_only" if facts.mentions_next_possible_date else "effective_date_missing"
    if earliest_end_date is None:
        return "employment_start_missing"
    if not is_period_kept:
        return "notice_too_short_with_fallback" if facts.mentions_next_possible_date else "notice_too_short"
    return "probation_notice_kept" if notice_tier == "two_weeks" else "notice_kept"
