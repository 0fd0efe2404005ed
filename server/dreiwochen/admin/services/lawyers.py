from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, update
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import User
from dreiwochen.admin.services.firms import count_open_cases, get_firm
from dreiwochen.admin.services.lists import ListFilter, ListPage, ListQuery, add_status, get_row
from dreiwochen.core.database import AnyRow
from dreiwochen.firms.models import Firm, LawyerProfile, verified_lawyers

Credential = Literal["bar-admission", "specialist-title"]

CREDENTIAL_COLUMNS = {
    "bar-admission": LawyerProfile.is_bar_admission_verified,
    "specialist-title": LawyerProfile.is_specialist_title_verified,
}

SELECT_LAWYERS = add_status(
    select(
        User.id,
        User.email,
        User.display_name,
        User.created_at,
        LawyerProfile.firm_id,
        Firm.name.label("firm_name"),
        LawyerProfile.is_bar_admission_verified,
        LawyerProfile.is_specialist_title_verified,
        LawyerProfile.revoked_at,
    )
    .join_from(User, LawyerProfile)
    .join(Firm),
    "lawyers",
    User.id,
)
SELECT_LAWYER = SELECT_LAWYERS.where(User.id == bindparam("id"))
SELECT_FIRM_LAWYERS = SELECT_LAWYERS.where(Firm.id == bindparam("firm_id")).order_by(User.email)
LAWYER_LIST = ListQuery("lawyers", SELECT_LAWYERS, is_descending=True)


def list_lawyers(session: Session, list_filter: ListFilter) -> ListPage:
    """The newest come first."""
    return LAWYER_LIST.fetch_page(session, list_filter)


def list_firm_lawyers(session: Session, firm_id: UUID) -> Sequence[AnyRow]:
    return session.execute(SELECT_FIRM_LAWYERS, {"firm_id": firm_id}).all()


def get_lawyer(session: Session, lawyer_id: UUID) -> AnyRow:
    return get_row(session, SELECT_LAWYER, lawyer_id, "lawyer")


def count_cases_closed_by_revocation(session: Session, lawyer: AnyRow) -> int:
    """A firm keeps its cases while it has another verified lawyer."""
    is_last = lawyer.status == "verified" and get_firm(session, lawyer.firm_id).verified_lawyer_count == 1
    return count_open_cases(session, lawyer.firm_id) if is_last else 0


def verify_credential(session: Session, lawyer_id: UUID, credential: Credential) -> None:
    session.execute(
        update(LawyerProfile)
        .where(LawyerProfile.user_id == lawyer_id)
        .values({CREDENTIAL_COLUMNS[credential]: True})
    )


def undo_verification(session: Session, lawyer_id: UUID, credential: Credential) -> bool:
    """Return false for a lawyer with access, because ending it can close cases and needs a confirmation."""
    changed_id = session.scalar(
        update(LawyerProfile)
        .where(LawyerProfile.user_id == lawyer_id, ~exists().where(verified_lawyers.c.user_id == lawyer_id))
        .values({CREDENTIAL_COLUMNS[credential]: False})
        .returning(LawyerProfile.user_id)
    )
    return changed_id is not None


def set_lawyer_revocation(session: Session, lawyer_id: UUID, *, is_revoked: bool) -> None:
    revoked_at = func.get_now() if is_revoked else None
    session.execute(
        update(LawyerProfile).where(LawyerProfile.user_id == lawyer_id).values(revoked_at=revoked_at)
    )
