"""The three weeks in which a claim must arrive at the labour court."""

from datetime import date, timedelta
from functools import cache
from typing import Literal

import holidays

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.dates import add_months
from dreiwochen.rules.facts import LetterFacts

DeadlineStatus = Literal["open", "urgent", "last_day", "passed"]

FILING_PERIOD = timedelta(weeks=3)
MAX_URGENT_DAYS_LEFT = 5
LATE_ADMISSION_MONTHS = 6
MAX_DELIVERY_DURATION = timedelta(days=7)
_SATURDAY = 5


@cache
def _get_nationwide_holidays(year: int) -> frozenset[date]:
    # State holidays count only at the court's seat. Without them a deadline can be early but never late.
    return frozenset(holidays.country_holidays("DE", years=year))


def is_working_day(day: date) -> bool:
    return day.weekday() < _SATURDAY and day not in _get_nationwide_holidays(day.year)


def _roll_to_working_day(day: date) -> date:
    while not is_working_day(day):
        day += timedelta(days=1)
    return day


def add_working_days(day: date, count: int) -> date:
    """Return the `count`-th working day after `day`; `day` itself is not counted."""
    if count < 0:
        raise ValueError(f"count must not be negative, got {count}")
    for _ in range(count):
        day = _roll_to_working_day(day + timedelta(days=1))
    return day


def compute_filing_deadline(received_date: date) -> date:
    """Return the last day on which a claim can be filed (§ 4 KSchG, § 222 (2) ZPO)."""
    return _roll_to_working_day(received_date + FILING_PERIOD)


def compute_letter_deadline(answers: Answers, facts: LetterFacts) -> date:
    """Return the filing deadline, which for a fixed term runs from its agreed end (§ 17 TzBfG).

    Until `is_fixed_term_end_confirmed` the letter may be a misread dismissal, so the earlier date holds.
    """
    dismissal_deadline = compute_filing_deadline(answers.received_date)
    if facts.document_kind != "fixed_term_end" or facts.fixed_term_end_date is None:
        return dismissal_deadline
    fixed_term_deadline = compute_filing_deadline(facts.fixed_term_end_date)
    if answers.is_fixed_term_end_confirmed:
        return fixed_term_deadline
    return min(dismissal_deadline, fixed_term_deadline)


def compute_days_left(deadline_date: date, today: date) -> int:
    return (deadline_date - today).days


def get_deadline_status(days_left: int) -> DeadlineStatus:
    """Classify `days_left`. At 0 a claim is still timely until midnight (§ 188 BGB)."""
    if days_left < 0:
        return "passed"
    if days_left == 0:
        return "last_day"
    return "urgent" if days_left <= MAX_URGENT_DAYS_LEFT else "open"


def compute_late_admission_limit(deadline_date: date) -> date:
    """Return the last day on which late admission can be requested (§ 5 (3) KSchG)."""
    return add_months(deadline_date, LATE_ADMISSION_MONTHS)


def is_received_date_plausible(received_date: date, notice_date: date) -> bool:
    """Return whether a letter dated `notice_date` would normally arrive on `received_date`."""
    return notice_date <= received_date <= notice_date + MAX_DELIVERY_DURATION
