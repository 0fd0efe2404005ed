from typing import Annotated

from babel import negotiate_locale
from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dreiwochen.accounts.sessions import authenticate_token
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ForbiddenError, UnauthorizedError
from dreiwochen.core.identity import Identity, UserRole
from dreiwochen.core.locale import Locale

# Dependencies without I/O are async, which spares them a trip through the thread pool.


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_locale(request: Request) -> Locale:
    tags = [tag.partition(";")[0].strip() for tag in request.headers.get("Accept-Language", "").split(",")]
    return "en" if (negotiate_locale(tags, ["de", "en"], sep="-") or "").lower() == "en" else "de"


async def get_client_address(request: Request) -> str:
    """uvicorn takes the address from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


AppContext = Annotated[Context, Depends(get_context)]
RequestLocale = Annotated[Locale, Depends(get_locale)]
ClientAddress = Annotated[str, Depends(get_client_address)]


def authenticate_user(
    context: AppContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Identity:
    if credentials is None:
        raise UnauthorizedError("a bearer token is required")
    return authenticate_token(context, credentials.credentials)


CurrentUser = Annotated[Identity, Depends(authenticate_user)]


class RoleRequirement:
    def __init__(self, *roles: UserRole) -> None:
        self._roles = roles

    async def __call__(self, user: CurrentUser) -> Identity:
        if user.role not in self._roles:
            raise ForbiddenError(f"role must be {' or '.join(self._roles)}, got {user.role}")
        return user


CurrentEmployee = Annotated[Identity, Depends(RoleRequirement("employee"))]
CurrentLawyer = Annotated[Identity, Depends(RoleRequirement("lawyer"))]
CurrentParty = Annotated[Identity, Depends(RoleRequirement("employee", "lawyer"))]

Cursor = Annotated[str | None, Query(max_length=200)]
PageLimit = Annotated[int, Query(ge=1, le=100)]
