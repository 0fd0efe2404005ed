"""The operator's console: an application of its own, so that it stays out of the API's OpenAPI file."""

from collections.abc import Awaitable, Callable
from pathlib import Path

import structlog
from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from dreiwochen.admin.pages import CONSOLE_PATH, Page, redirect_to
from dreiwochen.admin.routes import firms, invites, lawyers, overview, reports, sign_in
from dreiwochen.admin.security import SECURITY_HEADERS, CsrfError, verify_csrf_token
from dreiwochen.core.context import Context
from dreiwochen.core.errors import InvalidFieldError, NotFoundError, UnauthorizedError
from dreiwochen.export.pdf.fonts import FONT_DIRECTORY
from dreiwochen.routers.dependencies import get_locale
from dreiwochen.routers.errors import DATABASE_OUTAGES

ROUTERS = (sign_in.router, overview.router, firms.router, invites.router, lawyers.router, reports.router)
MAX_BODY_BYTES = 2**16

# Forms show their own errors, so an invalid parameter can only come from a wrong address.
ERROR_PAGES: dict[type[Exception], tuple[int, str]] = {
    CsrfError: (403, "expired"),
    NotFoundError: (404, "not_found"),
    HTTPException: (404, "not_found"),
    InvalidFieldError: (404, "not_found"),
    RequestValidationError: (404, "not_found"),
    **dict.fromkeys(DATABASE_OUTAGES, (503, "failed")),
    Exception: (500, "failed"),
}

logger = structlog.get_logger()


def create_console(context: Context) -> FastAPI:
    console = FastAPI(
        openapi_url=None, dependencies=[Depends(verify_csrf_token)], telemetry={"auto_configure": False}
    )
    console.state.context = context
    for router in ROUTERS:
        console.include_router(router)
    console.mount("/static/fonts", StaticFiles(directory=FONT_DIRECTORY))
    console.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    console.add_exception_handler(UnauthorizedError, _redirect_to_sign_in)
    for error_type in ERROR_PAGES:
        console.add_exception_handler(error_type, _render_error_page)
    console.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    console.middleware("http")(_add_headers)
    return console


async def _add_headers(request: Request, call_next: Callable[[Request], Awaitable[Response]]) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    if request.url.path.startswith(f"{CONSOLE_PATH}/static/"):
        response.headers["Cache-Control"] = "no-cache"
    return response


async def _redirect_to_sign_in(_request: Request, _error: Exception) -> Response:
    return redirect_to("/sign-in")


async def _render_error_page(request: Request, error: Exception) -> Response:
    status_code, reason = next(page for kind, page in ERROR_PAGES.items() if isinstance(error, kind))
    if isinstance(error, DATABASE_OUTAGES):
        logger.error("dependency_unavailable", reason="the database is unavailable")
    page = Page(request, request.app.state.context, await get_locale(request))
    return page.render("error.html", status_code, reason=reason)
