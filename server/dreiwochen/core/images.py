"""Decoding and encoding of JPEG and PNG files."""

import math
import struct
from collections.abc import Callable
from contextlib import AbstractContextManager, closing, nullcontext
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from dreiwochen.core.errors import DamagedFileError, FileTooLargeError

MAX_PIXEL_COUNT = 120_000_000
LARGE_PROGRESSIVE_PIXEL_COUNT = 30_000_000
STRIP_HEIGHT = 256

# decode_image applies MAX_PIXEL_COUNT before decoding; Pillow's own limit would warn below it.
Image.MAX_IMAGE_PIXELS = None


class ImageTooLargeError(FileTooLargeError):
    code = "image_too_large"


def require_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"pixel_count must be at most {MAX_PIXEL_COUNT}, got {pixel_count}")


def decode_image(
    content: bytes,
    max_side: int,
    min_pixel_count: int = 0,
    limit_time: Callable[[], AbstractContextManager[None]] = nullcontext,
) -> Image.Image:
    """Return an RGB image, upright by EXIF and without metadata.

    It is scaled down to max_side pixels a side, but not below min_pixel_count. limit_time encloses the
    decoder, which is the only step whose time the pixel count does not bound.
    """
    try:
        # closing() frees the source's pixels, which the image's own context manager does not.
        with closing(Image.open(BytesIO(content), formats=["JPEG", "PNG"])) as source:
            pixel_count = source.width * source.height
            require_pixel_count(pixel_count)
            scale = min(1.0, max(max_side / max(source.size), math.sqrt(min_pixel_count / pixel_count)))
            size = max(1, round(source.width * scale)), max(1, round(source.height * scale))
            with limit_time():
                _load_pixels(source, size)
            image = _resize_to_rgb(source, size)
            # Only this tag is copied, because exif_transpose raises if any other is malformed.
            image.getexif()[ExifTags.Base.Orientation] = _read_orientation(source)
    except (OSError, SyntaxError, ValueError) as error:
        raise DamagedFileError("content is not a complete JPEG or PNG image") from error
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image, quality: int = 90) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def _load_pixels(source: Image.Image, min_size: tuple[int, int]) -> None:
    pixel_count = source.width * source.height
    source.draft("RGB", min_size)
    try:
        source.load()
    except OSError as error:
        # libjpeg buffers a progressive JPEG at full size, and reports a failed allocation as broken data.
        if "progressive" in source.info and pixel_count > LARGE_PROGRESSIVE_PIXEL_COUNT:
            raise ImageTooLargeError(f"cannot buffer a progressive JPEG of {pixel_count} pixels") from error
        raise


def _read_orientation(source: Image.Image) -> int:
    """An EXIF block that cannot be parsed counts as none, since the pixels are intact."""
    try:
        orientation: int = source.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        return 1
    return orientation


def _resize_to_rgb(source: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Work in strips, because converting or resizing the whole source would copy it twice."""
    image = Image.new("RGB", size)
    for top in range(0, image.height, STRIP_HEIGHT):
        bottom = min(top + STRIP_HEIGHT, image.height)
        source_top, source_bottom = (row * source.height / image.height for row in (top, bottom))
        first_row = math.floor(source_top)
        strip = _convert_to_rgb(source.crop((0, first_row, source.width, math.ceil(source_bottom))))
        box = (0, source_top - first_row, source.width, source_bottom - first_row)
        image.paste(strip.resize((image.width, bottom - top), box=box, reducing_gap=2), (0, top))
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
