"""Applies the rules to a stored reading and the case's current answers."""

from decimal import Decimal

from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.answers import get_rule_answers
from dreiwochen.cases.models import Case
from dreiwochen.cases.schemas import MAX_EMPLOYER_NAME_LENGTH
from dreiwochen.core.schemas import ApiModel
from dreiwochen.rules.assessment import ENGINE_VERSION, CheckCode, SuccessEstimate, Verdict, assess_letter
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.filing_deadline import compute_filing_deadline


class CheckVerdict(ApiModel):
    code: CheckCode
    verdict: Verdict


class PoolSummary(ApiModel):
    """All that the pool learns of an analysis. Nothing in it depends on a special protection."""

    checks: list[CheckVerdict]
    success_estimate: SuccessEstimate | None
    severance_min: Decimal | None
    severance_max: Decimal | None


def get_corrected_facts(case: Case, analysis: Analysis) -> LetterFacts:
    return LetterFacts.model_validate(analysis.reading["facts"] | case.fact_corrections)


def is_readable(analysis: Analysis) -> bool:
    return LetterFacts.model_validate(analysis.reading["facts"]).document_kind != "unreadable"


def update_assessment(case: Case, analysis: Analysis | None) -> None:
    """Recompute everything on the case and its analysis that follows from answers and facts."""
    if analysis is None or not is_readable(analysis):
        case.deadline_date = compute_filing_deadline(case.received_date)
        case.letter_employer_name = None
        case.pool_summary = None
        return

    answers, facts = get_rule_answers(case), get_corrected_facts(case, analysis)
    assessment = assess_letter(answers, facts)
    analysis.assessment = assessment.model_dump(mode="json")
    analysis.engine_version = ENGINE_VERSION
    case.deadline_date = assessment.deadline_date
    case.letter_employer_name = facts.employer_name and facts.employer_name[:MAX_EMPLOYER_NAME_LENGTH]

    # An apprentice's notice period is "unclear", so even the verdicts could give a protection away.
    formal_assessment = assess_letter(answers.model_copy(update={"special_protections": ()}), facts)
    case.pool_summary = PoolSummary.from_object(formal_assessment).model_dump(mode="json")
