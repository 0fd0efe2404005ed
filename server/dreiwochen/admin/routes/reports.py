from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response

from dreiwochen.admin.pages import OperatorPage, redirect_to
from dreiwochen.admin.security import CurrentOperator
from dreiwochen.admin.services import reports
from dreiwochen.admin.services.lists import ListFilterQuery
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(prefix="/reports")


@router.get("")
def list_reports(
    list_filter: ListFilterQuery, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    list_filter.status = list_filter.status or "open"
    with context.database.open_session(operator) as session:
        return page.render("reports.html", list_page=reports.list_reports(session, list_filter))


@router.post("/{report_id}/{change}")
def change_resolution(
    report_id: UUID, change: Literal["resolve", "reopen"], operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        reports.set_report_resolution(session, report_id, is_resolved=change == "resolve")
    return redirect_to("/reports", change)
