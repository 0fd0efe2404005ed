"""Calendar arithmetic. Every date is a calendar date in Europe/Berlin."""

from calendar import monthrange
from datetime import date
from typing import Annotated

from dateutil.relativedelta import relativedelta
from pydantic import Field

# The bounds keep the arithmetic of every rule inside the range of `date`.
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]


def add_months(day: date, month_count: int) -> date:
    """Return `day` moved by `month_count` months, clamped to the last day of the target month."""
    result: date = day + relativedelta(months=month_count)
    return result


def get_month_end(day: date) -> date:
    _, day_count = monthrange(day.year, day.month)
    return day.replace(day=day_count)


def is_month_end(day: date) -> bool:
    return day == get_month_end(day)
