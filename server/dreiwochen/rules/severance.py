"""The rule of thumb for a negotiated severance: half to one monthly gross salary per year of service."""

from decimal import ROUND_HALF_UP, Decimal

from dreiwochen.rules.answers import CENT


def compute_severance_years(service_months: int) -> int:
    """Return the years of service, rounded half up."""
    return (service_months + 6) // 12


def compute_severance_range(
    monthly_gross: Decimal | None, service_months: int | None
) -> tuple[Decimal, Decimal] | tuple[None, None]:
    """Return (minimum, maximum) in euros, or (None, None) if an input is missing or the range is zero."""
    if monthly_gross is None or service_months is None:
        return None, None
    maximum = monthly_gross * compute_severance_years(service_months)
    if maximum == 0:
        return None, None
    return (maximum / 2).quantize(CENT, ROUND_HALF_UP), maximum.quantize(CENT, ROUND_HALF_UP)
