from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, case, column, func, select, table, update
from sqlalchemy.orm import Session

from dreiwochen.admin.services.lists import ListFilter, ListPage, count_rows, fetch_list_page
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


def list_reports(session: Session, list_filter: ListFilter) -> ListPage:
    """The newest come first."""
    status = case((reports.resolved_at.is_(None), "open"), else_="resolved").label("status")
    searched_columns = (reports.text, reports.reference, reports.firm_name, reports.reporter_email)
    sort_keys = (reports.created_at, reports.id)
    return fetch_list_page(
        session,
        select(operator_reports, status),
        list_filter,
        searched_columns,
        sort_keys,
        is_descending=True,
    )


def count_open_reports(session: Session) -> int:
    return count_rows(session, select(ChatReport.id).where(ChatReport.resolved_at.is_(None)))


def set_report_resolution(session: Session, report_id: UUID, *, is_resolved: bool) -> None:
    resolved_at = func.get_now() if is_resolved else None
    session.execute(update(ChatReport).where(ChatReport.id == report_id).values(resolved_at=resolved_at))
