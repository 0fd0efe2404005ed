"""The date rules against day-by-day readings of the statutes, which share no arithmetic with them."""

from datetime import date, timedelta
from itertools import count, islice

from hypothesis import given
from hypothesis import strategies as st

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.filing_deadline import compute_filing_deadline, is_working_day
from dreiwochen.rules.service_length import compute_service_months
from dreiwochen.rules.statutory_notice import compute_earliest_end_date
from tests.rules.builders import build_case

ONE_DAY = timedelta(days=1)
# Month arithmetic goes wrong around the turn of a month.
DATES = st.dates(date(2024, 1, 1), date(2032, 12, 31)).flatmap(
    lambda day: st.sampled_from([day, *(day.replace(day=1) - offset * ONE_DAY for offset in range(4))])
)


def iterate_days(first_day):
    return (first_day + offset * ONE_DAY for offset in count())


def is_last_of_month(day):
    return (day + ONE_DAY).day == 1


def is_anniversary(day, start_date):
    """A month without the start's day completes on the 1st of the next month."""
    is_skipped = day.day == 1 and (day - ONE_DAY).day < start_date.day
    return day.day == start_date.day or is_skipped


@given(DATES)
def test_filing_deadline_is_the_first_working_day_from_day_21(received_date):
    expected = next(filter(is_working_day, iterate_days(received_date + 21 * ONE_DAY)))

    assert compute_filing_deadline(received_date) == expected


@given(DATES, DATES)
def test_service_months_count_the_monthly_anniversaries(start_date, received_date):
    days = islice(iterate_days(start_date + ONE_DAY), max(0, (received_date - start_date).days))
    expected = sum(is_anniversary(day, start_date) for day in days)

    answers = Answers(employment_start=start_date, received_date=received_date)

    assert compute_service_months(answers) == expected


@given(DATES)
def test_four_weeks_end_on_the_first_15th_or_month_end_from_day_28(received_date):
    days = iterate_days(received_date + 28 * ONE_DAY)
    expected = next(day for day in days if day.day == 15 or is_last_of_month(day))

    assert compute_earliest_end_date(received_date, "four_weeks") == expected


@given(DATES, st.integers(1, 7))
def test_monthly_period_spans_whole_calendar_months_after_receipt(received_date, month_count):
    month_ends = filter(is_last_of_month, iterate_days(received_date))
    expected = next(islice(month_ends, month_count, None))

    assert compute_earliest_end_date(received_date, f"months_{month_count}") == expected


@given(DATES, st.integers(0, 400))
def test_job_seeker_deadline_is_three_days_after_receipt_or_three_months_before_the_end(
    received_date, day_count
):
    end_date = received_date + day_count * ONE_DAY

    deadlines = compute_extra_deadlines(*build_case(received_date=received_date, effective_date=end_date))

    deadline_date = deadlines["job_seeker_registration"]
    is_short_notice = day_count <= 92 and deadline_date == received_date + 3 * ONE_DAY
    assert is_short_notice or 89 <= (end_date - deadline_date).days <= 92
