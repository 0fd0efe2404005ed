from uuid import UUID

import structlog
from fastapi import APIRouter, Response
from pydantic import ValidationError

from dreiwochen.admin.forms import InviteForm, describe_errors
from dreiwochen.admin.pages import OperatorPage, redirect_to
from dreiwochen.admin.security import CurrentOperator, FormValues
from dreiwochen.admin.services import firms, invites
from dreiwochen.core.mail import MailUnavailableError
from dreiwochen.firms.invites import INVITE_LIFETIME, issue_invite
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(prefix="/firms/{firm_id}/invites")

logger = structlog.get_logger()


@router.get("")
def show_invite_form(
    firm_id: UUID, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        return page.render("invite_form.html", firm=firms.get_firm(session, firm_id))


@router.post("")
def create_invite(
    firm_id: UUID, values: FormValues, page: OperatorPage, operator: CurrentOperator, context: AppContext
) -> Response:
    with context.database.open_session(operator) as session:
        firm = firms.get_firm(session, firm_id)
        try:
            form = InviteForm.model_validate(values)
        except ValidationError as error:
            errors = describe_errors(error, page.locale)
            return page.render("invite_form.html", 422, firm=firm, values=values, errors=errors)
        code = issue_invite(session, context, firm_id)

    has_mail_failed = False
    if form.email:
        # Sent directly, because the mail queue would store the code in plain text.
        try:
            context.mail_sender.send_mail(
                invites.compose_invite_mail(form.email, firm.name, code, form.locale)
            )
        except MailUnavailableError as error:
            logger.error("invite_mail_failed", reason=str(error))
            has_mail_failed = True
    return page.render(
        "invite.html",
        firm=firm,
        code=code,
        expires_at=context.clock() + INVITE_LIFETIME,
        email=form.email,
        has_mail_failed=has_mail_failed,
    )


@router.post("/{invite_id}/cancel")
def cancel_invite(firm_id: UUID, invite_id: UUID, operator: CurrentOperator, context: AppContext) -> Response:
    with context.database.open_session(operator) as session:
        is_cancelled = invites.cancel_invite(session, invite_id)
    return redirect_to(f"/firms/{firm_id}", "invite_cancelled" if is_cancelled else "invite_used")
