"""Decoding and encoding of JPEG and PNG files."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from dreiwochen.core.errors import DamagedFileError, FileTooLargeError

MAX_PIXEL_COUNT = 120_000_000

# decode_image applies MAX_PIXEL_COUNT before decoding; Pillow's own limit would warn below it.
Image.MAX_IMAGE_PIXELS = None


class ImageTooLargeError(FileTooLargeError):
    code = "image_too_large"


def require_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"pixel_count must be at most {MAX_PIXEL_COUNT}, got {pixel_count}")


def decode_image(content: bytes, max_side: int) -> Image.Image:
    """Return an RGB image of at most max_side pixels a side, upright by EXIF and without metadata."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        require_pixel_count(image.width * image.height)
        scale = min(1.0, max_side / max(image.size))
        image.draft("RGB", (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
        _apply_exif_orientation(image)
        image = _convert_to_rgb(image)
    except (OSError, SyntaxError, ValueError) as error:
        raise DamagedFileError("content is not a complete JPEG or PNG image") from error
    image.thumbnail((max_side, max_side))
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image, quality: int = 90) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


def _apply_exif_orientation(image: Image.Image) -> None:
    # exif_transpose serialises the other tags again, and raises if one of them is malformed.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    # convert() copies an image that already has the mode, which is over 400 MB at MAX_PIXEL_COUNT.
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    foreground = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
