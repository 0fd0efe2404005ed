from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dreiwochen.routers.uploads import MAX_UPLOAD_BODY_BYTES

MAX_BODY_BYTES = 2**16
UPLOAD_PATH_SUFFIXES = ("/pages", "/attachments")


class BodyLimitMiddleware:
    """Only uploads may be large, because FastAPI parses any other body before it authenticates."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope.get("path", "")
        is_upload = path.startswith("/cases/") and path.endswith(UPLOAD_PATH_SUFFIXES)
        max_body_size = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        await RequestBodyLimitMiddleware(self._app, max_body_size)(scope, receive, send)
