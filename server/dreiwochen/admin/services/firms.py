from uuid import UUID

from sqlalchemy import Integer, Text, Uuid, case, column, func, select, table, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.admin.forms import FirmForm
from dreiwochen.admin.services.lists import ListFilter, ListPage, fetch_list_page, get_row
from dreiwochen.core.database import AnyRow
from dreiwochen.firms.models import Firm, verified_lawyers

firm_case_counts = table("firm_case_counts", column("firm_id", Uuid), column("open_case_count", Integer))

FIRM_QUERY = select(
    Firm.id,
    Firm.name,
    Firm.region_prefixes,
    Firm.is_verified,
    case((Firm.revoked_at.is_not(None), "revoked"), (Firm.is_verified, "verified"), else_="pending").label(
        "status"
    ),
    select(func.count())
    .where(verified_lawyers.c.firm_id == Firm.id)
    .scalar_subquery()
    .label("verified_lawyer_count"),
)


def list_firms(session: Session, list_filter: ListFilter) -> ListPage:
    searched_columns = (Firm.name, func.array_to_string(Firm.region_prefixes, " ", type_=Text))
    sort_keys = (func.lower(Firm.name, type_=Text), Firm.id)
    return fetch_list_page(session, FIRM_QUERY, list_filter, searched_columns, sort_keys)


def get_firm(session: Session, firm_id: UUID) -> AnyRow:
    return get_row(session, FIRM_QUERY.where(Firm.id == firm_id), f"firm {firm_id}")


def count_open_cases(session: Session, firm_id: UUID) -> int:
    query = select(firm_case_counts.c.open_case_count).where(firm_case_counts.c.firm_id == firm_id)
    return session.scalar(query) or 0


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
