from datetime import timedelta

from fastapi import APIRouter, Response
from pydantic import ValidationError

from dreiwochen.accounts.codes import CodeLimitError, InvalidCodeError
from dreiwochen.accounts.profile import update_account
from dreiwochen.accounts.schemas import AccountChanges
from dreiwochen.accounts.sessions import encode_token, end_session
from dreiwochen.accounts.sign_in import request_sign_in_code, sign_in_operator
from dreiwochen.admin.forms import AddressForm, CodeForm, describe_errors
from dreiwochen.admin.pages import Page, PublicPage, redirect_to
from dreiwochen.admin.security import (
    SESSION_COOKIE,
    SESSION_COOKIE_LIFETIME,
    CurrentOperator,
    FormValues,
    set_cookie,
)
from dreiwochen.admin.texts import translate
from dreiwochen.core.errors import ApplicationError, ForbiddenError
from dreiwochen.core.locale import Locale
from dreiwochen.core.mail import MailUnavailableError
from dreiwochen.routers.dependencies import AppContext, ClientAddress

router = APIRouter()


@router.get("/sign-in")
async def show_sign_in(page: PublicPage) -> Response:
    return page.render("sign_in.html")


@router.post("/sign-in")
def request_code(
    values: FormValues, page: PublicPage, context: AppContext, client_address: ClientAddress
) -> Response:
    """Every address gets a code, so neither the reply nor its timing shows who is an operator."""
    try:
        form = AddressForm.model_validate(values)
        request_sign_in_code(context, form.email, None, page.locale, client_address)
    except ValidationError as error:
        return page.render("sign_in.html", 422, values=values, errors=describe_errors(error, page.locale))
    except (CodeLimitError, MailUnavailableError) as error:
        return _render_refusal(page, "sign_in.html", values, "email", error)
    return page.render("code.html", values={"email": form.email})


@router.post("/sign-in/code")
def verify_code(values: FormValues, page: PublicPage, context: AppContext) -> Response:
    try:
        form = CodeForm.model_validate(values)
        operator = sign_in_operator(context, form.email, form.code)
    except ValidationError as error:
        return page.render("code.html", 422, values=values, errors=describe_errors(error, page.locale))
    except InvalidCodeError as error:
        return _render_refusal(page, "code.html", values, "code", error)
    except ForbiddenError as error:
        return _render_refusal(page, "sign_in.html", values, "email", error)
    response = redirect_to("/")
    set_cookie(response, SESSION_COOKIE, encode_token(context.settings, operator), SESSION_COOKIE_LIFETIME)
    return response


@router.post("/sign-out")
def sign_out(operator: CurrentOperator, context: AppContext) -> Response:
    end_session(context, operator)
    response = redirect_to("/sign-in")
    set_cookie(response, SESSION_COOKIE, "", timedelta(0))
    return response


@router.post("/language/{locale}")
def change_language(locale: Locale, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        update_account(session, operator, AccountChanges(locale=locale))
    return redirect_to("/")


def _render_refusal(
    page: Page, template_name: str, values: dict[str, str], field: str, error: ApplicationError
) -> Response:
    errors = {field: translate(page.locale, f"error.{error.code}")}
    return page.render(template_name, error.status_code, values=values, errors=errors)
