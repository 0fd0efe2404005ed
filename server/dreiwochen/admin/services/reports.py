from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, column, func, select, table, update
from sqlalchemy.orm import Session

from dreiwochen.admin.services.lists import ListFilter, ListPage, ListQuery, add_status
from dreiwochen.reports.models import ChatReport

operator_reports = table(
    "operator_reports",
    column("id", Uuid),
    column("reference", Text),
    column("text", Text),
    column("created_at", DateTime(timezone=True)),
    column("firm_id", Uuid),
    column("firm_name", Text),
    column("reporter_role", Text),
    column("reporter_email", Text),
)
SELECT_REPORTS = add_status(select(operator_reports), "reports", operator_reports.c.id)
REPORT_LIST = ListQuery("reports", SELECT_REPORTS, is_descending=True)


def list_reports(session: Session, list_filter: ListFilter) -> ListPage:
    """The newest come first."""
    return REPORT_LIST.fetch_page(session, list_filter)


def set_report_resolution(session: Session, report_id: UUID, *, is_resolved: bool) -> None:
    resolved_at = func.get_now() if is_resolved else None
    session.execute(update(ChatReport).where(ChatReport.id == report_id).values(resolved_at=resolved_at))
