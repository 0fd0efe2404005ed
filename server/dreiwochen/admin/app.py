"""The operator's console: an application of its own, so that it stays out of the API's OpenAPI file."""

from pathlib import Path

import structlog
from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException
from starlette.types import Scope

from dreiwochen.admin.pages import Page, redirect_to
from dreiwochen.admin.routes import firms, invites, lawyers, overview, reports, sign_in
from dreiwochen.admin.security import CsrfError, verify_csrf_token
from dreiwochen.core.context import Context
from dreiwochen.core.errors import InvalidFieldError, NotFoundError, UnauthorizedError
from dreiwochen.export.pdf.fonts import FONT_DIRECTORY
from dreiwochen.routers.dependencies import get_locale
from dreiwochen.routers.errors import DATABASE_OUTAGES

ROUTERS = (sign_in.router, overview.router, firms.router, invites.router, lawyers.router, reports.router)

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


class RevalidatedFiles(StaticFiles):
    """Lets the browser keep styles and fonts, which the API's default of `no-store` would forbid."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


def create_console(context: Context) -> FastAPI:
    console = FastAPI(
        openapi_url=None, dependencies=[Depends(verify_csrf_token)], telemetry={"auto_configure": False}
    )
    console.state.context = context
    for router in ROUTERS:
        console.include_router(router)
    console.mount("/static/fonts", RevalidatedFiles(directory=FONT_DIRECTORY))
    console.mount("/static", RevalidatedFiles(directory=Path(__file__).parent / "static"))
    console.add_exception_handler(UnauthorizedError, _redirect_to_sign_in)
    for error_type in ERROR_PAGES:
        console.add_exception_handler(error_type, _render_error_page)
    return console


async def _redirect_to_sign_in(_request: Request, _error: Exception) -> Response:
    return redirect_to("/sign-in")


async def _render_error_page(request: Request, error: Exception) -> Response:
    status_code, reason = next(page for kind, page in ERROR_PAGES.items() if isinstance(error, kind))
    if isinstance(error, DATABASE_OUTAGES):
        logger.error("dependency_unavailable", reason="the database is unavailable")
    page = Page(request, request.app.state.context, await get_locale(request))
    return page.render("error.html", status_code, reason=reason)
