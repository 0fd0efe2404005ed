"""Renders an uploaded PDF in a child process with limited memory and time.

A small PDF can expand without bound, and PDFium cannot be interrupted. Only the child is lost then.
"""

import multiprocessing
import resource
import sys
from dataclasses import dataclass
from multiprocessing.connection import Connection

from dreiwochen.core.errors import ApplicationError, DamagedFileError, FileTooLargeError
from dreiwochen.core.images import require_pixel_count
from dreiwochen.core.pdf import count_pdf_pages, get_largest_image_pixel_count, render_pdf_page
from dreiwochen.documents.page_images import PageImage, encode_page

MAX_MEMORY_BYTES = 272 * 2**20
TIMEOUT_SECONDS = 15

# Children are forked from a small helper process, because forking the threaded API is unsafe.
_processes = multiprocessing.get_context("forkserver")
_processes.set_forkserver_preload([__name__])


class PdfTooComplexError(FileTooLargeError):
    code = "pdf_too_complex"


@dataclass(frozen=True)
class PdfPreview:
    # The first pages, out of page_count.
    images: list[PageImage]
    page_count: int


def render_pdf_preview(content: bytes, max_page_count: int, max_side: int) -> PdfPreview:
    receiver, sender = _processes.Pipe(duplex=False)
    process = _processes.Process(target=_send_preview, args=(sender, content, max_page_count, max_side))
    with receiver:
        with sender:
            process.start()
        try:
            if not receiver.poll(TIMEOUT_SECONDS):
                raise PdfTooComplexError(f"rendering the PDF must take at most {TIMEOUT_SECONDS} s")
            result: PdfPreview | ApplicationError = receiver.recv()
        except EOFError as error:
            raise PdfTooComplexError(
                f"rendering the PDF must need at most {MAX_MEMORY_BYTES} bytes"
            ) from error
        finally:
            process.kill()
            process.join()
    if isinstance(result, ApplicationError):
        raise result
    return result


def _send_preview(sender: Connection, content: bytes, max_page_count: int, max_side: int) -> None:
    # A core dump would write the letter to disk unencrypted.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        sender.send(_create_preview(content, max_page_count, max_side))
    except ApplicationError as error:
        sender.send(error)


def _create_preview(content: bytes, max_page_count: int, max_side: int) -> PdfPreview:
    page_count = count_pdf_pages(content)
    if page_count == 0:
        raise DamagedFileError("page_count of the PDF must be at least 1, got 0")
    images = []
    for page_index in range(min(page_count, max_page_count)):
        require_pixel_count(get_largest_image_pixel_count(content, page_index))
        images.append(encode_page(render_pdf_page(content, page_index, max_side)))
    return PdfPreview(images, page_count)
