"""File responses."""

from typing import Any
from urllib.parse import quote

from fastapi import Response


def describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, schema)}}


def create_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}


def create_download_response(content: bytes, media_type: str, file_name: str) -> Response:
    return Response(content, media_type=media_type, headers=create_download_headers(file_name))
