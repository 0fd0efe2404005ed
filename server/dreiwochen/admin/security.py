"""The console's cookies, CSRF protection and response headers."""

import hmac
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response

from dreiwochen.accounts.sessions import Login, load_login
from dreiwochen.core.digests import compute_digest
from dreiwochen.core.errors import ForbiddenError, UnauthorizedError
from dreiwochen.core.identity import Identity
from dreiwochen.core.settings import Settings
from dreiwochen.routers.dependencies import AppContext

# Browsers take a __Host- cookie only from this very host, so a sibling domain cannot plant one.
SESSION_COOKIE = "__Host-console-session"
CSRF_COOKIE = "__Host-console-csrf"
SESSION_COOKIE_LIFETIME = timedelta(hours=12)

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "X-Frame-Options": "DENY",
    "Referrer-Policy": "no-referrer",
}


class CsrfError(ForbiddenError):
    pass


def set_cookie(response: Response, name: str, value: str, lifetime: timedelta | None = None) -> None:
    max_age = None if lifetime is None else int(lifetime.total_seconds())
    response.set_cookie(name, value, max_age, secure=True, httponly=True, samesite="lax")


def compute_csrf_token(settings: Settings, request: Request, csrf_secret: str) -> str:
    """Return the token that forms carry. It holds for one browser and one session."""
    return compute_digest(settings, "csrf", csrf_secret, request.cookies.get(SESSION_COOKIE, ""))


async def read_form(request: Request) -> dict[str, str]:
    async with request.form(max_files=0) as form:
        return {name: value for name, value in form.items() if isinstance(value, str)}


FormValues = Annotated[dict[str, str], Depends(read_form)]


async def verify_csrf_token(request: Request, context: AppContext, form: FormValues) -> None:
    if request.method == "GET":
        return
    csrf_secret = request.cookies.get(CSRF_COOKIE, "")
    expected_token = compute_csrf_token(context.settings, request, csrf_secret)
    if not csrf_secret or not hmac.compare_digest(
        form.get("csrf_token", "").encode(), expected_token.encode()
    ):
        raise CsrfError("csrf_token must match the browser's cookies")


def authenticate_operator(request: Request, context: AppContext) -> Login:
    login = load_login(context, request.cookies.get(SESSION_COOKIE, ""))
    if login.identity.role != "admin":
        raise UnauthorizedError(f"role must be admin, got {login.identity.role}")
    return login


OperatorLogin = Annotated[Login, Depends(authenticate_operator)]


async def get_operator(login: OperatorLogin) -> Identity:
    return login.identity


CurrentOperator = Annotated[Identity, Depends(get_operator)]
