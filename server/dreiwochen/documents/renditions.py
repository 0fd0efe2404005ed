"""The tasks that decode an upload in a child process. Re-encoding drops GPS and other metadata.

Encoding has no time limit, since the size of the decoded image bounds it.
"""

from dataclasses import dataclass

from PIL import Image

from dreiwochen.core.errors import DamagedFileError
from dreiwochen.core.images import MAX_PIXEL_COUNT, decode_image, encode_jpeg, encode_png, require_pixel_count
from dreiwochen.core.media_types import MediaType
from dreiwochen.core.pdf import count_pdf_pages, list_image_pixel_counts, render_pdf_page
from dreiwochen.documents.child_processes import limit_decoding_time, set_remaining_time

MAX_IMAGE_SIDE = 3500
THUMBNAIL_SIDE = 480
# A long screenshot of a chat would be illegible at MAX_IMAGE_SIDE.
MIN_ATTACHMENT_PIXEL_COUNT = 8_000_000
# A4 at 200 dpi, in one image or in strips. A real scan can take seconds in JPEG 2000 or at 600 dpi.
MIN_SCAN_PIXEL_COUNT = 3_800_000
MAX_SCAN_DECODING_SECONDS = 5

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
        pixel_counts = list_image_pixel_counts(pdf, page_index)
        require_pixel_count(max(pixel_counts, default=0))
        if MIN_SCAN_PIXEL_COUNT <= sum(pixel_counts) <= MAX_PIXEL_COUNT:
            # Without its scan, the page must render within MAX_DECODING_SECONDS like any other.
            render_pdf_page(pdf, page_index, max_side, has_images=False)
            set_remaining_time(MAX_SCAN_DECODING_SECONDS)
        image = render_pdf_page(pdf, page_index, max_side)
    return _encode_rendition(image, "image/jpeg")


def _encode_rendition(image: Image.Image, media_type: MediaType) -> Rendition:
    content = encode_png(image) if media_type == "image/png" else encode_jpeg(image)
    width, height = image.size
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return Rendition(content, encode_jpeg(image, quality=80), width, height)
