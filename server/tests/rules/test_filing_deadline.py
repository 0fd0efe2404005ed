from datetime import date, timedelta

import pytest
from dateutil.easter import easter

from dreiwochen.rules.filing_deadline import add_working_days, is_working_day
from tests.rules.builders import build_assessment


@pytest.mark.parametrize("year", range(2025, 2041))
def test_only_the_nine_nationwide_holidays_are_no_working_days(year):
    fixed_holidays = {date(year, month, day) for month, day in [(1, 1), (5, 1), (10, 3), (12, 25), (12, 26)]}
    easter_holidays = {easter(year) + timedelta(days=offset) for offset in [-2, 1, 39, 50]}
    days = [date(year, 1, 1) + timedelta(days=offset) for offset in range(365)]
    weekdays = {day for day in days if day.weekday() < 5}

    holidays = {day for day in weekdays if not is_working_day(day)}

    assert holidays == (fixed_holidays | easter_holidays) & weekdays


@pytest.mark.parametrize(
    ("start_date", "count", "expected"),
    [
        pytest.param(date(2027, 1, 9), 0, date(2027, 1, 9), id="zero"),
        pytest.param(date(2027, 1, 8), 2, date(2027, 1, 12), id="from Friday"),
        pytest.param(date(2027, 1, 9), 2, date(2027, 1, 12), id="from Saturday"),
        pytest.param(date(2027, 3, 25), 2, date(2027, 3, 31), id="across Easter"),
    ],
)
def test_add_working_days_skips_weekends_and_holidays(start_date, count, expected):
    assert add_working_days(start_date, count) == expected


def test_add_working_days_rejects_a_negative_count():
    with pytest.raises(ValueError, match="count must not be negative, got -1"):
        add_working_days(date(2027, 1, 8), -1)


@pytest.mark.parametrize(
    ("end_date", "is_confirmed", "expected"),
    [
        pytest.param("2027-03-31", True, date(2027, 4, 21), id="confirmed"),
        pytest.param("2027-03-31", False, date(2027, 1, 29), id="unconfirmed"),
        pytest.param("2026-12-31", False, date(2027, 1, 21), id="unconfirmed, ended before receipt"),
        pytest.param(None, True, date(2027, 1, 29), id="no end date"),
    ],
)
def test_fixed_term_deadline_moves_later_only_after_confirmation(end_date, is_confirmed, expected):
    assessment = build_assessment(
        document_kind="fixed_term_end", fixed_term_end_date=end_date, is_fixed_term_end_confirmed=is_confirmed
    )

    assert assessment.deadline_date == expected


def test_leftover_fixed_term_confirmation_does_not_move_a_dismissal_deadline():
    assessment = build_assessment(fixed_term_end_date="2027-03-31", is_fixed_term_end_confirmed=True)

    assert assessment.deadline_date == date(2027, 1, 29)
