"""Multipart uploads and file responses."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated, Any
from urllib.parse import quote
from uuid import UUID, uuid4

from fastapi import Depends, Request, Response
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartParser

from dreiwochen.core.errors import FileTooLargeError, InvalidFieldError

MAX_FILE_BYTES = 20 * 2**20
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 2**16
MAX_CONCURRENT_UPLOADS = 32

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


async def read_upload(request: Request) -> AsyncIterator[Upload]:
    async with request.app.state.upload_slots:
        async with request.form(max_files=1, max_fields=5) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidFieldError("file", "required", "the multipart field `file` is required")
            upload = Upload(_parse_upload_id(form.get("id")), file.filename or "", await file.read())
        if len(upload.content) > MAX_FILE_BYTES:
            raise FileTooLargeError(f"size must be at most {MAX_FILE_BYTES} bytes, got {len(upload.content)}")
        yield upload


# Declare it after the user parameter: dependencies run in the order of the parameters.
UploadedFile = Annotated[Upload, Depends(read_upload, scope="function")]


def describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, schema)}}


def create_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}


def create_download_response(content: bytes, media_type: str, file_name: str) -> Response:
    return Response(content, media_type=media_type, headers=create_download_headers(file_name))


def _parse_upload_id(value: UploadFile | str | None) -> UUID:
    try:
        return uuid4() if value is None else UUID(str(value))
    except ValueError as error:
        raise InvalidFieldError("id", "invalid", "id must be a UUID") from error
