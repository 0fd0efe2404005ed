from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, column, func, select, table, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.admin.forms import FirmForm
from dreiwochen.admin.services.lists import ListFilter, ListPage, ListQuery, add_status, get_row
from dreiwochen.core.database import AnyRow
from dreiwochen.firms.models import Firm, verified_lawyers

firm_case_counts = table("firm_case_counts", column("firm_id", Uuid), column("open_case_count", Integer))

VERIFIED_LAWYER_COUNT = (
    select(func.count()).where(verified_lawyers.c.firm_id == Firm.id).label("verified_lawyer_count")
)
SELECT_FIRMS = add_status(
    select(Firm.id, Firm.name, Firm.region_prefixes, Firm.is_verified, VERIFIED_LAWYER_COUNT),
    "firms",
    Firm.id,
)
SELECT_FIRM = SELECT_FIRMS.where(Firm.id == bindparam("id"))
FIRM_LIST = ListQuery("firms", SELECT_FIRMS)
SELECT_OPEN_CASE_COUNT = select(firm_case_counts.c.open_case_count).where(
    firm_case_counts.c.firm_id == bindparam("firm_id")
)


def list_firms(session: Session, list_filter: ListFilter) -> ListPage:
    return FIRM_LIST.fetch_page(session, list_filter)


def get_firm(session: Session, firm_id: UUID) -> AnyRow:
    return get_row(session, SELECT_FIRM, firm_id, "firm")


def count_open_cases(session: Session, firm_id: UUID) -> int:
    return session.scalar(SELECT_OPEN_CASE_COUNT, {"firm_id": firm_id}) or 0


def save_firm(session: Session, firm_id: UUID, form: FirmForm) -> None:
    """Create or change the firm. The form names a new firm's id, so sending it twice creates one."""
    values = {"name": form.name, "region_prefixes": form.regions}
    session.execute(
        insert(Firm).values(id=firm_id, **values).on_conflict_do_update(index_elements=[Firm.id], set_=values)
    )


def verify_firm(session: Session, firm_id: UUID) -> None:
    session.execute(update(Firm).where(Firm.id == firm_id).values(is_verified=True))


def set_firm_revocation(session: Session, firm_id: UUID, *, is_revoked: bool) -> None:
    """A trigger closes the open cases of a revoked firm."""
    revoked_at = func.get_now() if is_revoked else None
    session.execute(update(Firm).where(Firm.id == firm_id).values(revoked_at=revoked_at))
