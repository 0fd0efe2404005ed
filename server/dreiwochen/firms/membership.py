from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dreiwochen.core.schemas import ApiModel
from dreiwochen.firms.models import Firm, LawyerProfile

VerificationStatus = Literal["pending", "verified", "revoked"]


class FirmMembership(ApiModel):
    name: str
    region_prefixes: list[str]
    verification_status: VerificationStatus
    is_firm_verified: bool
    is_bar_admission_verified: bool
    is_specialist_title_verified: bool


def get_firm_membership(session: Session) -> FirmMembership:
    """Describe the firm of the lawyer whose session this is."""
    firm, profile, verified_firm_id = session.execute(
        select(Firm, LawyerProfile, func.get_firm_id()).join(LawyerProfile)
    ).one()
    status: VerificationStatus = "verified" if verified_firm_id else "pending"
    return FirmMembership(
        name=firm.name,
        region_prefixes=firm.region_prefixes,
        verification_status="revoked" if firm.revoked_at or profile.revoked_at else status,
        is_firm_verified=firm.is_verified,
        is_bar_admission_verified=profile.is_bar_admission_verified,
        is_specialist_title_verified=profile.is_specialist_title_verified,
    )
