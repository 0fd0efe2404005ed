"""The caveats that must accompany a result."""

from typing import Literal

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.attack_points import list_further_points
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS

# In display order. The first two depend on today's date and are never stored.
NoteCode = Literal[
    "late_admission",
    "estimate_assumes_timely_action",
    "severance_offer_at_risk",
    "reason_not_checked",
    "severance_not_guaranteed",
    "further_attack_point",
    "costs",
]


def _requires_justification(answers: Answers, facts: LetterFacts, service_months: int | None) -> bool:
    """Return whether the employer may have to prove a reason (§ 1 KSchG, § 626 BGB)."""
    if facts.dismissal_kind in ("extraordinary", "extraordinary_with_ordinary_fallback"):
        return True
    is_in_waiting_period = service_months is not None and service_months < WAITING_PERIOD_MONTHS
    return answers.employer_size != "up_to_10" and not is_in_waiting_period


def list_dismissal_notes(
    answers: Answers, facts: LetterFacts, service_months: int | None, has_severance_range: bool
) -> list[NoteCode]:
    is_shown: dict[NoteCode, bool] = {
        "severance_offer_at_risk": facts.offers_severance_for_not_suing,
        "reason_not_checked": _requires_justification(answers, facts, service_months),
        "severance_not_guaranteed": has_severance_range,
        "further_attack_point": bool(list_further_points(facts)),
        "costs": True,
    }
    return [code for code in is_shown if is_shown[code]]
