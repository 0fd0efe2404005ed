from uuid import UUID, uuid4

from fastapi import APIRouter, Response
from pydantic import ValidationError

from dreiwochen.admin.forms import AccessChange, FirmForm, describe_errors
from dreiwochen.admin.pages import OperatorPage, redirect_to
from dreiwochen.admin.security import CurrentOperator, FormValues
from dreiwochen.admin.services import firms, invites, lawyers
from dreiwochen.admin.services.lists import ListFilterQuery
from dreiwochen.firms.regions import format_regions
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(prefix="/firms")


@router.get("")
def list_firms(
    list_filter: ListFilterQuery, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        return page.render("firms.html", list_page=firms.list_firms(session, list_filter))


@router.get("/new")
def show_new_firm_form(page: OperatorPage) -> Response:
    return page.render("firm_form.html", firm_id=uuid4(), values={"mode": "new"})


@router.get("/{firm_id}")
def show_firm(firm_id: UUID, page: OperatorPage, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        return page.render(
            "firm.html",
            firm=firms.get_firm(session, firm_id),
            open_case_count=firms.count_open_cases(session, firm_id),
            lawyers=lawyers.list_firm_lawyers(session, firm_id),
            invites=invites.list_open_invites(session, firm_id),
        )


@router.get("/{firm_id}/edit")
def show_firm_form(
    firm_id: UUID, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        firm = firms.get_firm(session, firm_id)
    values = {"mode": "edit", "name": firm.name, "regions": format_regions(firm.region_prefixes)}
    return page.render("firm_form.html", firm_id=firm_id, values=values)


@router.post("/{firm_id}")
def save_firm(
    firm_id: UUID, values: FormValues, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    try:
        form = FirmForm.model_validate(values)
    except ValidationError as error:
        errors = describe_errors(error, page.locale)
        return page.render("firm_form.html", 422, firm_id=firm_id, values=values, errors=errors)
    with context.database.open_session(operator) as session:
        firms.save_firm(session, firm_id, form)
    return redirect_to(f"/firms/{firm_id}", "saved")


@router.post("/{firm_id}/verify")
def verify_firm(firm_id: UUID, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        firms.verify_firm(session, firm_id)
    return redirect_to(f"/firms/{firm_id}", "verified")


@router.get("/{firm_id}/access/{change}")
def confirm_access_change(
    firm_id: UUID, change: AccessChange, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        return page.render(
            "access_change.html",
            section="firms",
            change=change,
            subject_id=firm_id,
            name=firms.get_firm(session, firm_id).name,
            case_count=firms.count_open_cases(session, firm_id),
        )


@router.post("/{firm_id}/access/{change}")
def change_access(
    firm_id: UUID, change: AccessChange, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        firms.set_firm_revocation(session, firm_id, is_revoked=change == "revoke")
    return redirect_to(f"/firms/{firm_id}", change)
