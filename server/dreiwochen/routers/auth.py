from fastapi import APIRouter
from pydantic import Field

from dreiwochen.accounts import profile, sessions, sign_in
from dreiwochen.accounts.schemas import Account, EmailAddress, OneTimeCode
from dreiwochen.core.identity import UserRole
from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.routers.dependencies import AppContext, ClientAddress, CurrentUser, RequestLocale

router = APIRouter(prefix="/auth", tags=["auth"])


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    invite_code: SingleLineText | None = Field(default=None, max_length=100)


class SignInRequest(ApiModel):
    email: EmailAddress
    code: OneTimeCode


class SignInResponse(ApiModel):
    token: str
    role: UserRole
    account: Account


@router.post("/code", status_code=204)
def request_code(
    body: SignInCodeRequest, context: AppContext, locale: RequestLocale, client_address: ClientAddress
) -> None:
    sign_in.request_sign_in_code(context, body.email, body.invite_code, locale, client_address)


@router.post("/verify")
def verify_code(body: SignInRequest, context: AppContext, locale: RequestLocale) -> SignInResponse:
    identity = sign_in.sign_in(context, body.email, body.code, locale)
    with context.database.open_session(identity) as session:
        account = profile.get_account(session, identity)
    token = sessions.encode_token(context.settings, identity)
    return SignInResponse(token=token, role=identity.role, account=account)


@router.post("/sign-out", status_code=204)
def sign_out(user: CurrentUser, context: AppContext) -> None:
    sessions.end_session(context, user)
