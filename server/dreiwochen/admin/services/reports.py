from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, column, func, select, table, update
from sqlalchemy.orm import Session

from dreiwochen.admin.services.lists import (
    ListFilter,
    ListPage,
    ListQuery,
    build_status_column,
    select_row_count,
)
from dreiwochen.reports.models import ChatReport

operator_reports = table(
    "operator_reports",
    column("id", Uuid),
    column("reference", Text),
    column("text", Text),
    column("created_at", DateTime(timezone=True)),
    column("resolved_at", DateTime(timezone=True)),
    column("firm_id", Uuid),
    column("firm_name", Text),
    column("reporter_role", Text),
    column("reporter_email", Text),
)
reports = operator_reports.c

STATUS_CONDITIONS = {"open": reports.resolved_at.is_(None), "resolved": reports.resolved_at.is_not(None)}
REPORT_LIST = ListQuery(
    select(operator_reports, build_status_column(STATUS_CONDITIONS)),
    STATUS_CONDITIONS,
    searched_columns=(reports.text, reports.reference, reports.firm_name, reports.reporter_email),
    sort_keys=(reports.created_at, reports.id),
    is_descending=True,
)
SELECT_OPEN_COUNT = select_row_count(select(reports.id).where(STATUS_CONDITIONS["open"]))


def list_reports(session: Session, list_filter: ListFilter) -> ListPage:
    """The newest come first."""
    return REPORT_LIST.fetch_page(session, list_filter)


def count_open_reports(session: Session) -> int:
    return session.execute(SELECT_OPEN_COUNT).scalar_one()


def set_report_resolution(session: Session, report_id: UUID, *, is_resolved: bool) -> None:
    resolved_at = func.get_now() if is_resolved else None
    session.execute(update(ChatReport).where(ChatReport.id == report_id).values(resolved_at=resolved_at))
