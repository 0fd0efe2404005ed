"""The API. Production runs `uvicorn --factory dreiwochen.main:create_production_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dreiwochen.admin.app import create_console
from dreiwochen.admin.pages import CONSOLE_PATH
from dreiwochen.core.context import Context, create_production_context
from dreiwochen.core.events import EventBus
from dreiwochen.core.logs import configure_logging
from dreiwochen.routers import (
    account,
    attachments,
    auth,
    cases,
    chat,
    events,
    export,
    filing,
    firm,
    handover,
    health,
    legal,
    pages,
    reports,
)
from dreiwochen.routers.body_limit import BodyLimitMiddleware
from dreiwochen.routers.errors import ErrorResponse, add_error_handlers
from dreiwochen.routers.headers import PrivateResponseMiddleware
from dreiwochen.routers.uploads import UploadSlots

ROUTERS = (
    health.router,
    auth.router,
    account.router,
    cases.router,
    pages.router,
    attachments.router,
    handover.router,
    firm.router,
    chat.router,
    reports.router,
    filing.router,
    export.router,
    legal.router,
    events.router,
)


def create_app(context: Context) -> FastAPI:
    app = FastAPI(
        title="Dreiwochen",
        version="1.2.0",
        lifespan=_run_event_bus,
        # The documentation pages load scripts from a third party; the schema is in openapi.json.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse}},
        telemetry={"auto_configure": False},
    )
    app.state.context = context
    app.state.event_bus = EventBus(context.settings.database_url)
    app.state.upload_slots = UploadSlots()
    # First, because routes are tried in order and a mount takes one comparison.
    app.mount(CONSOLE_PATH, create_console(context))
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(PrivateResponseMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=context.settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(create_production_context())
    # Keeps the loaded modules out of full garbage collections, each of which stalls all requests.
    gc.freeze()
    return app


@asynccontextmanager
async def _run_event_bus(app: FastAPI) -> AsyncIterator[None]:
    listener = asyncio.create_task(app.state.event_bus.listen())
    yield
    listener.cancel()
    await asyncio.wait([listener])
