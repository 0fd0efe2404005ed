"""A ZIP file that is produced while it is sent."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pydantic_core import to_json

from dreiwochen.core.clock import BERLIN

CHUNK_BYTES = 2**18


@dataclass(frozen=True)
class ArchiveEntry:
    path: str
    content: bytes


class _OutputBuffer(RawIOBase):
    """Cannot seek, which makes zipfile write strictly forwards."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def pop_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def create_json_entry(path: str, value: object) -> ArchiveEntry:
    return ArchiveEntry(path, to_json(value, indent=2, by_alias=True))


def create_text_entry(path: str, text: str) -> ArchiveEntry:
    # Without a byte order mark, some viewers read umlauts in a legacy encoding.
    return ArchiveEntry(path, text.encode("utf-8-sig"))


def stream_archive(entries: Iterable[ArchiveEntry], created_at: datetime) -> Iterator[bytes]:
    """Yield the ZIP file in chunks, with one entry in memory at a time."""
    output = _OutputBuffer()
    with ZipFile(output, "w") as archive:
        for entry in entries:
            info = ZipInfo(entry.path, created_at.astimezone(BERLIN).timetuple()[:6])
            # Java's streaming reader accepts an entry without a leading size only if it is deflated.
            info.compress_type = ZIP_DEFLATED
            with archive.open(info, "w") as target:
                for offset in range(0, len(entry.content), CHUNK_BYTES):
                    target.write(entry.content[offset : offset + CHUNK_BYTES])
                    yield output.pop_bytes()
            # Frees the content before the next entry is loaded.
            del entry
    yield output.pop_bytes()
