from fastapi import APIRouter, Response

from dreiwochen.admin.pages import OperatorPage
from dreiwochen.admin.security import CurrentOperator
from dreiwochen.admin.services.lists import count_entries
from dreiwochen.admin.services.overview import list_region_summaries
from dreiwochen.routers.dependencies import AppContext

router = APIRouter()


@router.get("/")
def show_overview(page: OperatorPage, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        return page.render(
            "overview.html",
            regions=list_region_summaries(session),
            pending_lawyer_count=count_entries(session, "lawyers", "pending"),
            open_report_count=count_entries(session, "reports", "open"),
        )
