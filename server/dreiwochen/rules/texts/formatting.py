"""Dates, amounts and durations in the user's language."""

from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Literal

from babel.dates import format_date, format_datetime
from babel.numbers import format_currency
from babel.units import format_unit

from dreiwochen.core.clock import BERLIN
from dreiwochen.core.locale import Locale

# British English keeps the day before the month, as the letter does.
_BABEL_LOCALES: dict[Locale, str] = {"de": "de_DE", "en": "en_GB"}
_TIMESTAMP_PATTERNS: dict[Locale, str] = {"de": "d. MMMM y, HH:mm", "en": "d MMMM y, HH:mm"}
_WHOLE_EURO_PATTERNS: dict[Locale, str] = {"de": "#,##0\N{NO-BREAK SPACE}¤", "en": "¤#,##0"}
# Babel is the slowest part of rendering a report, and the same values recur.
_CACHE_SIZE = 4096


@lru_cache(_CACHE_SIZE)
def format_long_date(day: date, locale: Locale) -> str:
    return format_date(day, "long", _BABEL_LOCALES[locale])


def format_timestamp(instant: datetime, locale: Locale) -> str:
    """Format `instant` to the minute, in German time."""
    return format_datetime(instant, _TIMESTAMP_PATTERNS[locale], BERLIN, _BABEL_LOCALES[locale])


@lru_cache(_CACHE_SIZE)
def format_euros(amount: Decimal, locale: Locale) -> str:
    """Format `amount` with cents only if it has any."""
    pattern = _WHOLE_EURO_PATTERNS[locale] if amount % 1 == 0 else None
    return format_currency(amount, "EUR", pattern, _BABEL_LOCALES[locale], currency_digits=False)


@lru_cache(_CACHE_SIZE)
def format_duration(count: int, unit: Literal["day", "month", "year"], locale: Locale) -> str:
    return format_unit(count, f"duration-{unit}", "long", locale=_BABEL_LOCALES[locale])
