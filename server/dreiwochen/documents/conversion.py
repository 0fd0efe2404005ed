"""Turns an uploaded file into what is stored. Images are re-encoded, which drops GPS and other metadata."""

import threading
from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from dreiwochen.core.images import decode_image, encode_jpeg
from dreiwochen.core.media_types import MediaType, detect_media_type
from dreiwochen.documents.page_images import THUMBNAIL_SIDE, PageImage, encode_page, encode_thumbnail
from dreiwochen.documents.pdf_preview import render_pdf_preview
from dreiwochen.letter.reading import MAX_PAGE_COUNT

MAX_IMAGE_SIDE = 3500
PDF_PAGE_IMAGE_SIDE = 1800

# One conversion can take several hundred megabytes.
_conversion_slots = threading.BoundedSemaphore(2)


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
    media_type = detect_media_type(content)
    with _conversion_slots:
        if media_type == "application/pdf":
            preview = render_pdf_preview(content, MAX_PAGE_COUNT, PDF_PAGE_IMAGE_SIDE)
            return LetterFile(preview.images, preview.page_count, pdf=content)
        return LetterFile([encode_page(decode_image(content, MAX_IMAGE_SIDE))], page_count=1, pdf=None)


def convert_attachment_file(content: bytes) -> AttachmentFile:
    media_type = detect_media_type(content)
    with _conversion_slots:
        if media_type == "application/pdf":
            preview = render_pdf_preview(content, max_page_count=1, max_side=THUMBNAIL_SIDE)
            return AttachmentFile(content, preview.images[0].thumbnail, media_type)
        image = decode_image(content, MAX_IMAGE_SIDE)
        encoded = _encode_png(image) if media_type == "image/png" else encode_jpeg(image)
        return AttachmentFile(encoded, encode_thumbnail(image), media_type)


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=3)
    return output.getvalue()
