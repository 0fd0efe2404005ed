from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import case, exists, func, select, update
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import User
from dreiwochen.admin.services.firms import count_open_cases, get_firm
from dreiwochen.admin.services.lists import ListFilter, ListPage, count_rows, fetch_list_page, get_row
from dreiwochen.core.database import AnyRow
from dreiwochen.firms.models import Firm, LawyerProfile, verified_lawyers

Credential = Literal["bar-admission", "specialist-title"]

CREDENTIAL_COLUMNS = {
    "bar-admission": LawyerProfile.is_bar_admission_verified,
    "specialist-title": LawyerProfile.is_specialist_title_verified,
}
STATUS = case(
    (LawyerProfile.revoked_at.is_not(None) | Firm.revoked_at.is_not(None), "revoked"),
    (verified_lawyers.c.user_id.is_not(None), "verified"),
    else_="pending",
).label("status")
LAWYER_QUERY = (
    select(
        User.id,
        User.email,
        User.display_name,
        User.created_at,
        LawyerProfile.firm_id,
        LawyerProfile.is_bar_admission_verified,
        LawyerProfile.is_specialist_title_verified,
        LawyerProfile.revoked_at,
        Firm.name.label("firm_name"),
        STATUS,
    )
    .join_from(LawyerProfile, Firm)
    # Every profile has a user. An outer join keeps the planner's row estimate right, and counts skip it.
    .outerjoin(User, User.id == LawyerProfile.user_id)
    .outerjoin(verified_lawyers, verified_lawyers.c.user_id == LawyerProfile.user_id)
)


def list_lawyers(session: Session, list_filter: ListFilter) -> ListPage:
    """The newest come first."""
    searched_columns = (User.email, User.display_name, Firm.name)
    return fetch_list_page(
        session, LAWYER_QUERY, list_filter, searched_columns, (User.created_at, User.id), is_descending=True
    )


def list_firm_lawyers(session: Session, firm_id: UUID) -> Sequence[AnyRow]:
    return session.execute(LAWYER_QUERY.where(Firm.id == firm_id).order_by(User.email)).all()


def count_pending_lawyers(session: Session) -> int:
    return count_rows(session, LAWYER_QUERY.where(STATUS == "pending"))


def get_lawyer(session: Session, lawyer_id: UUID) -> AnyRow:
    return get_row(session, LAWYER_QUERY.where(LawyerProfile.user_id == lawyer_id), f"lawyer {lawyer_id}")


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
