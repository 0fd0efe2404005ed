"""Renders the console's templates in the reader's language."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from functools import cache, partial
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from dreiwochen.admin.security import (
    CSRF_COOKIE,
    SECURITY_HEADERS,
    OperatorLogin,
    compute_csrf_token,
    set_cookie,
)
from dreiwochen.admin.texts import TEXTS, translate
from dreiwochen.core.clock import BERLIN, to_berlin_date
from dreiwochen.core.context import Context
from dreiwochen.core.locale import Locale
from dreiwochen.firms.regions import format_regions
from dreiwochen.routers.dependencies import AppContext, RequestLocale
from dreiwochen.rules.texts.formatting import format_long_date

CONSOLE_PATH = "/admin"
# These say that the action was not carried out.
REFUSAL_NOTICE_KEYS = ("notice.revoke_first", "notice.invite_used")

templates = Environment(
    loader=PackageLoader("dreiwochen.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.globals.update(
    root=CONSOLE_PATH,
    cache=cache,
    format_regions=format_regions,
    format_time=lambda instant: f"{instant.astimezone(BERLIN):%H:%M}",
)


@dataclass(frozen=True)
class Page:
    request: Request
    context: Context
    locale: Locale

    def render(self, template_name: str, status_code: int = 200, **values: Any) -> HTMLResponse:
        csrf_secret = self.request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
        notice_key = f"notice.{self.request.query_params.get('notice')}"
        defaults: dict[str, Any] = {
            "locale": self.locale,
            "t": partial(translate, self.locale),
            "format_date": self._format_date,
            "csrf_token": compute_csrf_token(self.context.settings, self.request, csrf_secret),
            "notice_key": notice_key if notice_key in TEXTS else None,
            "notice_tone": "danger" if notice_key in REFUSAL_NOTICE_KEYS else "pass",
            "values": {},
            "errors": {},
        }
        content = templates.get_template(template_name).render(defaults | values)
        response = HTMLResponse(content, status_code, SECURITY_HEADERS)
        set_cookie(response, CSRF_COOKIE, csrf_secret)
        return response

    def _format_date(self, instant: datetime) -> str:
        return format_long_date(to_berlin_date(instant), self.locale)


def redirect_to(path: str, notice: str | None = None) -> RedirectResponse:
    """`notice` names a text that the next page shows."""
    return RedirectResponse(CONSOLE_PATH + path + (f"?notice={notice}" if notice else ""), 303)


async def create_public_page(request: Request, context: AppContext, locale: RequestLocale) -> Page:
    return Page(request, context, locale)


async def create_operator_page(request: Request, context: AppContext, login: OperatorLogin) -> Page:
    return Page(request, context, login.locale)


PublicPage = Annotated[Page, Depends(create_public_page)]
OperatorPage = Annotated[Page, Depends(create_operator_page)]
