"""Whether the employer owed a selection on social grounds (§§ 1, 23 KSchG)."""

from datetime import date

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS

# Staff who started by this date can keep the earlier threshold of five employees (§ 23 (1) KSchG).
LEGACY_THRESHOLD_LAST_START = date(2003, 12, 31)


def check_social_selection(answers: Answers, facts: LetterFacts, service_months: int | None) -> ReasonCode:
    """An unknown `employer_size` needs no row: each later row's verdict holds at any size."""
    if answers.employer_size == "up_to_10":
        if answers.employment_start is not None and answers.employment_start <= LEGACY_THRESHOLD_LAST_START:
            return "small_business_legacy_threshold"
        return "small_business"
    if service_months is None:
        return "employment_start_missing"
    if service_months < WAITING_PERIOD_MONTHS:
        return "waiting_period_not_completed"
    if facts.reason == "operational":
        return "operational_reason"
    if facts.reason == "none":
        return "no_reason_stated"
    return "non_operational_reason"
