"""The earliest end date that the statutory notice periods allow (§ 622 BGB)."""

from datetime import date, timedelta
from typing import Literal

from dreiwochen.rules.dates import add_months, get_month_end
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS

NoticeTier = Literal[
    "two_weeks",
    "four_weeks",
    "months_1",
    "months_2",
    "months_3",
    "months_4",
    "months_5",
    "months_6",
    "months_7",
]

_MIN_SERVICE_MONTHS_BY_TIER: dict[NoticeTier, int] = {
    "months_7": 240,
    "months_6": 180,
    "months_5": 144,
    "months_4": 120,
    "months_3": 96,
    "months_2": 60,
    "months_1": 24,
    "four_weeks": WAITING_PERIOD_MONTHS,
    "two_weeks": 0,
}


def get_notice_tier(service_months: int) -> NoticeTier:
    return next(tier for tier, minimum in _MIN_SERVICE_MONTHS_BY_TIER.items() if service_months >= minimum)


def compute_earliest_end_date(received_date: date, notice_tier: NoticeTier) -> date:
    """Return the earliest lawful last day of employment. Weekends and holidays never move it."""
    if notice_tier == "two_weeks":
        return received_date + timedelta(weeks=2)
    if notice_tier == "four_weeks":
        period_end = received_date + timedelta(weeks=4)
        return period_end.replace(day=15) if period_end.day <= 15 else get_month_end(period_end)
    month_count = int(notice_tier.removeprefix("months_"))
    return get_month_end(add_months(received_date, month_count))
