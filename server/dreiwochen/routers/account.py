from typing import Literal

from fastapi import APIRouter
from pydantic import Field

from dreiwochen.accounts import consents, email_change, profile
from dreiwochen.accounts.schemas import Account, AccountChanges, EmailAddress, OneTimeCode
from dreiwochen.core.schemas import ApiModel
from dreiwochen.deletion import accounts as deletion
from dreiwochen.routers.dependencies import (
    AppContext,
    ClientAddress,
    CurrentParty,
    CurrentUser,
    RequestLocale,
)

router = APIRouter(prefix="/account", tags=["account"])


class ConsentRequest(ApiModel):
    kinds: list[Literal["terms", "disclaimer"]] = Field(max_length=2)


class EmailChangeRequest(ApiModel):
    email: EmailAddress


class EmailChangeConfirmation(EmailChangeRequest):
    code: OneTimeCode


@router.get("")
def get_account(user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        return profile.get_account(session, user)


@router.patch("")
def update_account(changes: AccountChanges, user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        profile.update_account(session, user, changes)
        return profile.get_account(session, user)


@router.post("/consents")
def record_consents(body: ConsentRequest, user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        consents.record_account_consents(session, set(body.kinds))
        return profile.get_account(session, user)


@router.post("/email/code", status_code=204)
def request_email_change(
    body: EmailChangeRequest,
    user: CurrentParty,
    context: AppContext,
    locale: RequestLocale,
    client_address: ClientAddress,
) -> None:
    """Sends a code to the new address."""
    email_change.request_email_change(context, user, body.email, locale, client_address)


@router.post("/email/verify")
def confirm_email_change(body: EmailChangeConfirmation, user: CurrentParty, context: AppContext) -> Account:
    """Ends all other sessions of the account."""
    email_change.confirm_email_change(context, user, body.email, body.code)
    with context.database.open_session(user) as session:
        return profile.get_account(session, user)


@router.delete("", status_code=204)
def delete_account(user: CurrentParty, context: AppContext) -> None:
    deletion.delete_account(context, user)
