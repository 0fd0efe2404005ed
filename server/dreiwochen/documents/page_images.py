from dataclasses import dataclass

from PIL import Image

from dreiwochen.core.images import encode_jpeg

THUMBNAIL_SIDE = 480


@dataclass(frozen=True)
class PageImage:
    jpeg: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_page(image: Image.Image) -> PageImage:
    return PageImage(encode_jpeg(image), encode_thumbnail(image), image.width, image.height)


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return encode_jpeg(thumbnail, quality=80)
