"""Statutory bans on dismissal for particular groups. They apply at any employer size."""

from typing import Literal

from dreiwochen.rules.answers import SpecialProtection
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS

ProtectionStatus = Literal["applies", "service_too_short", "consent_mentioned"]

_MIN_SERVICE_MONTHS: dict[SpecialProtection, int] = {
    "severe_disability": WAITING_PERIOD_MONTHS,  # § 173 (1) SGB IX
    "apprentice": 4,  # The longest probation, § 20 BBiG
}


def get_protection_status(
    protection: SpecialProtection, service_months: int | None, official_consent_mentioned: bool
) -> ProtectionStatus:
    """Return "applies" if `protection` counts in the estimate, or else the cause. Unknown service counts."""
    if service_months is not None and service_months < _MIN_SERVICE_MONTHS.get(protection, 0):
        return "service_too_short"
    if official_consent_mentioned and protection != "apprentice":
        return "consent_mentioned"
    return "applies"
