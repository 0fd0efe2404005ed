from fastapi import APIRouter, Response

from dreiwochen.admin.pages import OperatorPage
from dreiwochen.admin.security import CurrentOperator
from dreiwochen.admin.services.lawyers import count_pending_lawyers
from dreiwochen.admin.services.overview import list_region_summaries
from dreiwochen.admin.services.reports import count_open_reports
from dreiwochen.routers.dependencies import AppContext

router = APIRouter()


@router.get("/")
def show_overview(page: OperatorPage, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        return page.render(
            "overview.html",
            regions=list_region_summaries(session),
            pending_lawyer_count=count_pending_lawyers(session),
            open_report_count=count_open_reports(session),
        )
