"""Turns an uploaded file into what is stored. The API's own process decodes nothing."""

from dataclasses import dataclass
from functools import partial

from dreiwochen.core.errors import FileTooLargeError
from dreiwochen.core.images import ImageTooLargeError
from dreiwochen.core.media_types import MediaType, detect_media_type
from dreiwochen.documents.child_processes import run_tasks
from dreiwochen.documents.renditions import (
    THUMBNAIL_SIDE,
    Rendition,
    read_page_count,
    render_attached_image,
    render_letter_photo,
    render_page,
)
from dreiwochen.letter.reading import MAX_PAGE_COUNT

PDF_PAGE_IMAGE_SIDE = 1800


class PdfTooComplexError(FileTooLargeError):
    code = "pdf_too_complex"


@dataclass(frozen=True)
class LetterFile:
    """`images` holds at most the first MAX_PAGE_COUNT of `page_count` pages."""

    images: list[Rendition]
    page_count: int
    pdf: bytes | None


@dataclass(frozen=True)
class AttachmentFile:
    content: bytes
    thumbnail: bytes
    media_type: MediaType


def convert_letter_file(content: bytes) -> LetterFile:
    if detect_media_type(content) != "application/pdf":
        images = run_tasks([partial(render_letter_photo, content)], ImageTooLargeError)
        return LetterFile(images, page_count=1, pdf=None)
    (page_count,) = run_tasks([partial(read_page_count, content)], PdfTooComplexError)
    page_indexes = range(min(page_count, MAX_PAGE_COUNT))
    tasks = [partial(render_page, content, page_index, PDF_PAGE_IMAGE_SIDE) for page_index in page_indexes]
    return LetterFile(run_tasks(tasks, PdfTooComplexError), page_count, pdf=content)


def convert_attachment_file(content: bytes) -> AttachmentFile:
    media_type = detect_media_type(content)
    if media_type == "application/pdf":
        (first_page,) = run_tasks([partial(render_page, content, 0, THUMBNAIL_SIDE)], PdfTooComplexError)
        return AttachmentFile(content, first_page.thumbnail, media_type)
    (image,) = run_tasks([partial(render_attached_image, content, media_type)], ImageTooLargeError)
    return AttachmentFile(image.content, image.thumbnail, media_type)
