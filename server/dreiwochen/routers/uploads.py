"""Reads a multipart upload into memory, after the request is authenticated."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID, uuid4
from weakref import WeakValueDictionary

from fastapi import Depends, Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartParser
from starlette.requests import ClientDisconnect
from starlette.types import Message

from dreiwochen.core.errors import ApplicationError, FileTooLargeError, InvalidFieldError
from dreiwochen.routers.dependencies import CurrentUser

MAX_FILE_BYTES = 20 * 2**20
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 2**16
MAX_CONCURRENT_UPLOADS = 32
MAX_CONCURRENT_UPLOADS_PER_USER = 4
# A phone that loses its signal never closes the connection, and uvicorn waits for a body without limit.
IDLE_TIMEOUT_SECONDS = 60

# Starlette would otherwise spill an upload to a temporary file, unencrypted.
MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_BYTES

# An UploadFile parameter would make FastAPI read the whole body before it authenticates the request,
# so read_upload parses the body and this describes it.
UPLOAD_OPENAPI: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "id": {"type": "string", "format": "uuid"},
                        "file": {"type": "string", "format": "binary"},
                    },
                }
            }
        },
    }
}


@dataclass(frozen=True)
class Upload:
    id: UUID
    file_name: str
    content: bytes


class UploadInterruptedError(ApplicationError):
    status_code = 408
    code = "upload_interrupted"


class UploadSlots:
    """Bounds the uploads in this process's memory, and each user's share of them."""

    def __init__(self) -> None:
        self._shared_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)
        self._semaphores_by_user_id: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID) -> AsyncIterator[None]:
        user_semaphore = self._semaphores_by_user_id.setdefault(
            user_id, asyncio.Semaphore(MAX_CONCURRENT_UPLOADS_PER_USER)
        )
        async with user_semaphore, self._shared_semaphore:
            yield


async def read_upload(request: Request, user: CurrentUser) -> AsyncIterator[Upload]:
    async def receive_with_timeout() -> Message:
        return await asyncio.wait_for(request.receive(), IDLE_TIMEOUT_SECONDS)

    slots: UploadSlots = request.app.state.upload_slots
    async with slots.acquire_slot(user.user_id):
        try:
            upload = await _parse_upload(Request(request.scope, receive_with_timeout))
        except (TimeoutError, ClientDisconnect) as error:
            raise UploadInterruptedError("the client stopped sending the body") from error
        yield upload


# Declare it after the role's parameter: dependencies run in the order of the parameters.
UploadedFile = Annotated[Upload, Depends(read_upload, scope="function")]


async def _parse_upload(request: Request) -> Upload:
    async with request.form(max_files=1, max_fields=5) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "required", "the multipart field `file` is required")
        upload = Upload(_parse_upload_id(form.get("id")), file.filename or "", await file.read())
    if len(upload.content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"size must be at most {MAX_FILE_BYTES} bytes, got {len(upload.content)}")
    return upload


def _parse_upload_id(value: UploadFile | str | None) -> UUID:
    try:
        return uuid4() if value is None else UUID(str(value))
    except ValueError as error:
        raise InvalidFieldError("id", "invalid", "id must be a UUID") from error
