"""Answers and letter facts in, assessment out. It holds no prose and does not depend on today's date."""

from datetime import date
from decimal import Decimal

from pydantic import BaseModel, ConfigDict

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.attack_points import AttackPoint, list_attack_points
from dreiwochen.rules.checks.authority import check_authority
from dreiwochen.rules.checks.notice_period import check_notice_period
from dreiwochen.rules.checks.result import Check, CheckCode, ReasonCode, Verdict, get_verdict
from dreiwochen.rules.checks.social_selection import check_social_selection
from dreiwochen.rules.checks.works_council import check_works_council
from dreiwochen.rules.checks.written_form import check_written_form
from dreiwochen.rules.estimate import SuccessEstimate, estimate_success
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.filing_deadline import compute_letter_deadline
from dreiwochen.rules.notes import NoteCode, list_dismissal_notes
from dreiwochen.rules.service_length import compute_service_months
from dreiwochen.rules.severance import compute_severance_range
from dreiwochen.rules.statutory_notice import NoticeTier, compute_earliest_end_date, get_notice_tier

__all__ = [
    "ENGINE_VERSION",
    "Assessment",
    "Check",
    "CheckCode",
    "SuccessEstimate",
    "Verdict",
    "assess_letter",
]

# Stored with each assessment. Raise it when a rule changes a result.
ENGINE_VERSION = "1.0.0"


class Assessment(BaseModel):
    """Stored as JSON, so a new field needs a default. A document that is no dismissal keeps the defaults."""

    model_config = ConfigDict(frozen=True)

    engine_version: str
    deadline_date: date
    service_months: int | None = None
    # Both are None without `employment_start`, and for apprentices (§ 22 BBiG).
    notice_tier: NoticeTier | None = None
    earliest_end_date: date | None = None
    checks: tuple[Check, ...] = ()
    success_estimate: SuccessEstimate | None = None
    severance_min: Decimal | None = None
    severance_max: Decimal | None = None
    attack_points: tuple[AttackPoint, ...] = ()
    note_codes: tuple[NoteCode, ...] = ()


def assess_letter(answers: Answers, facts: LetterFacts) -> Assessment:
    deadline_date = compute_letter_deadline(answers, facts)
    if facts.document_kind != "dismissal":
        return Assessment(engine_version=ENGINE_VERSION, deadline_date=deadline_date, note_codes=("costs",))

    service_months = compute_service_months(answers)
    notice_tier = earliest_end_date = None
    if service_months is not None and "apprentice" not in answers.special_protections:
        notice_tier = get_notice_tier(service_months)
        earliest_end_date = compute_earliest_end_date(answers.received_date, notice_tier)

    reason_codes: dict[CheckCode, ReasonCode] = {
        "notice_period": check_notice_period(answers, facts, notice_tier, earliest_end_date),
        "authority": check_authority(answers, facts),
        "social_selection": check_social_selection(answers, facts, service_months),
        "works_council": check_works_council(answers, facts),
        "written_form": check_written_form(facts),
    }
    checks = tuple(
        Check(code=code, verdict=get_verdict(reason_code), reason_code=reason_code)
        for code, reason_code in reason_codes.items()
    )
    verdicts = [check.verdict for check in checks]
    attack_points = list_attack_points(answers, facts, checks, service_months)
    has_special_protection = any(point.protection_status == "applies" for point in attack_points)
    severance_min, severance_max = compute_severance_range(answers.monthly_gross, service_months)
    note_codes = list_dismissal_notes(
        answers, facts, service_months, has_severance_range=severance_max is not None
    )

    return Assessment(
        engine_version=ENGINE_VERSION,
        deadline_date=deadline_date,
        service_months=service_months,
        notice_tier=notice_tier,
        earliest_end_date=earliest_end_date,
        checks=checks,
        success_estimate=estimate_success(verdicts, has_special_protection),
        severance_min=severance_min,
        severance_max=severance_max,
        attack_points=tuple(attack_points),
        note_codes=tuple(note_codes),
    )
