from uuid import UUID

from fastapi import APIRouter, Response

from dreiwochen.admin.forms import AccessChange
from dreiwochen.admin.pages import OperatorPage, redirect_to
from dreiwochen.admin.security import CurrentOperator
from dreiwochen.admin.services import firms, lawyers
from dreiwochen.admin.services.lists import ListFilterQuery
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(prefix="/lawyers")


@router.get("")
def list_lawyers(
    list_filter: ListFilterQuery, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        return page.render("lawyers.html", list_page=lawyers.list_lawyers(session, list_filter))


@router.get("/{lawyer_id}")
def show_lawyer(
    lawyer_id: UUID, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        lawyer = lawyers.get_lawyer(session, lawyer_id)
        return page.render("lawyer.html", lawyer=lawyer, firm=firms.get_firm(session, lawyer.firm_id))


@router.post("/{lawyer_id}/verify/{credential}")
def verify_credential(
    lawyer_id: UUID, credential: lawyers.Credential, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        lawyers.verify_credential(session, lawyer_id, credential)
    return redirect_to(f"/lawyers/{lawyer_id}", "verified")


@router.post("/{lawyer_id}/verify/{credential}/undo")
def undo_verification(
    lawyer_id: UUID, credential: lawyers.Credential, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        is_undone = lawyers.undo_verification(session, lawyer_id, credential)
    return redirect_to(f"/lawyers/{lawyer_id}", "undone" if is_undone else "revoke_first")


@router.get("/{lawyer_id}/access/{change}")
def confirm_access_change(
    lawyer_id: UUID, change: AccessChange, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        lawyer = lawyers.get_lawyer(session, lawyer_id)
        return page.render(
            "access_change.html",
            section="lawyers",
            change=change,
            subject_id=lawyer_id,
            name=lawyer.display_name or lawyer.email,
            case_count=lawyers.count_cases_closed_by_revocation(session, lawyer),
        )


@router.post("/{lawyer_id}/access/{change}")
def change_access(
    lawyer_id: UUID, change: AccessChange, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        lawyers.set_lawyer_revocation(session, lawyer_id, is_revoked=change == "revoke")
    return redirect_to(f"/lawyers/{lawyer_id}", change)
