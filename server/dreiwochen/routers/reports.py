from uuid import UUID

from fastapi import APIRouter

from dreiwochen.reports import submission
from dreiwochen.routers.dependencies import AppContext, CurrentParty

router = APIRouter(prefix="/cases/{case_id}", tags=["chat"])


@router.post("/reports", status_code=204)
def create_report(
    case_id: UUID, body: submission.NewReport, reporter: CurrentParty, context: AppContext
) -> None:
    """Possible once a firm has accepted the case, also after it was closed."""
    with context.database.open_session(reporter) as session:
        submission.create_report(session, context.settings, case_id, body)
