"""Turns an uploaded file into what is stored. Images are re-encoded, which drops GPS and other metadata."""

import threading
from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from dreiwochen.core.errors import DamagedFileError
from dreiwochen.core.images import decode_image, encode_jpeg
from dreiwochen.core.media_types import MediaType, detect_media_type
from dreiwochen.core.pdf import count_pdf_pages, render_pdf_page
from dreiwochen.letter.reading import MAX_PAGE_COUNT

MAX_IMAGE_SIDE = 3500
PDF_PAGE_IMAGE_SIDE = 1800
THUMBNAIL_SIDE = 480

# A decoded image can take several hundred megabytes.
_conversion_slots = threading.BoundedSemaphore(2)


@dataclass(frozen=True)
class PageImage:
    jpeg: bytes
    thumbnail: bytes
    width: int
    height: int


@dataclass(frozen=True)
class LetterFile:
    """`images` holds at most the first MAX_PAGE_COUNT of `page_count` pages."""

    images: list[PageImage]
    page_count: int
    pdf: bytes | None


@dataclass(frozen=True)
class AttachmentFile:
    content: bytes
    thumbnail: bytes
    media_type: MediaType


def convert_letter_file(content: bytes) -> LetterFile:
    with _conversion_slots:
        if detect_media_type(content) != "application/pdf":
            return LetterFile([_encode_page(decode_image(content, MAX_IMAGE_SIDE))], page_count=1, pdf=None)
        page_count = count_pdf_pages(content)
        if page_count == 0:
            raise DamagedFileError("page_count of the PDF must be at least 1, got 0")
        images = [
            _encode_page(render_pdf_page(content, page_index, PDF_PAGE_IMAGE_SIDE))
            for page_index in range(min(page_count, MAX_PAGE_COUNT))
        ]
        return LetterFile(images, page_count, pdf=content)


def convert_attachment_file(content: bytes) -> AttachmentFile:
    with _conversion_slots:
        media_type = detect_media_type(content)
        if media_type == "application/pdf":
            thumbnail = _encode_thumbnail(render_pdf_page(content, 0, THUMBNAIL_SIDE))
            return AttachmentFile(content, thumbnail, media_type)
        image = decode_image(content, MAX_IMAGE_SIDE)
        encoded = _encode_png(image) if media_type == "image/png" else encode_jpeg(image)
        return AttachmentFile(encoded, _encode_thumbnail(image), media_type)


def _encode_page(image: Image.Image) -> PageImage:
    return PageImage(encode_jpeg(image), _encode_thumbnail(image), image.width, image.height)


def _encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return encode_jpeg(thumbnail, quality=80)


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=3)
    return output.getvalue()
