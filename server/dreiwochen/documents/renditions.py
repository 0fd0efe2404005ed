"""The tasks that decode an upload in a child process. Re-encoding drops GPS and other metadata.

Encoding has no time limit, since the size of the decoded image bounds it.
"""

from dataclasses import dataclass

from PIL import Image

from dreiwochen.core.errors import DamagedFileError
from dreiwochen.core.images import decode_image, encode_jpeg, encode_png, require_pixel_count
from dreiwochen.core.media_types import MediaType
from dreiwochen.core.pdf import count_pdf_pages, list_pdf_images, render_pdf_page
from dreiwochen.documents.child_processes import limit_decoding_time

MAX_IMAGE_SIDE = 3500
THUMBNAIL_SIDE = 480
# A long screenshot of a chat would be illegible at MAX_IMAGE_SIDE.
MIN_ATTACHMENT_PIXEL_COUNT = 8_000_000
# JPEG 2000 decodes at about 3 MB a second, but PDFium reads only a quarter of an image for each halving.
# A page with more of it is rendered at just under 100 dpi, which halves any scan of 200 dpi or more.
MAX_FULL_SIZE_JPEG_2000_BYTES = 2 * 2**20
REDUCED_PAGE_SIDE = 1150

# Loads the image plugins once, before the children are forked.
Image.preinit()


@dataclass(frozen=True)
class Rendition:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def render_letter_photo(content: bytes) -> Rendition:
    image = decode_image(content, MAX_IMAGE_SIDE, limit_time=limit_decoding_time)
    return _encode_rendition(image, "image/jpeg")


def render_attached_image(content: bytes, media_type: MediaType) -> Rendition:
    image = decode_image(content, MAX_IMAGE_SIDE, MIN_ATTACHMENT_PIXEL_COUNT, limit_decoding_time)
    return _encode_rendition(image, media_type)


def read_page_count(pdf: bytes) -> int:
    with limit_decoding_time():
        page_count = count_pdf_pages(pdf)
    if page_count == 0:
        raise DamagedFileError("page_count of the PDF must be at least 1, got 0")
    return page_count


def render_page(pdf: bytes, page_index: int, max_side: int) -> Rendition:
    with limit_decoding_time():
        images = list_pdf_images(pdf, page_index)
        require_pixel_count(max((image.pixel_count for image in images), default=0))
        if sum(image.size_bytes for image in images if image.is_jpeg_2000) > MAX_FULL_SIZE_JPEG_2000_BYTES:
            max_side = min(max_side, REDUCED_PAGE_SIDE)
        page = render_pdf_page(pdf, page_index, max_side)
    return _encode_rendition(page, "image/jpeg")


def _encode_rendition(image: Image.Image, media_type: MediaType) -> Rendition:
    content = encode_png(image) if media_type == "image/png" else encode_jpeg(image)
    width, height = image.size
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return Rendition(content, encode_jpeg(image, quality=80), width, height)
