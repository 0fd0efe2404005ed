from io import BytesIO

import pytest
from PIL import Image, ImageChops

from dreiwochen.core.images import decode_image, encode_png
from tests.support.files import create_image


@pytest.mark.parametrize(
    ("mode", "colour", "save_options", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), {}, (255, 255, 255)),
        ("LA", (0, 255), {}, (0, 0, 0)),
        ("P", (200, 0, 0), {}, (200, 0, 0)),
        ("P", (200, 0, 0), {"transparency": 0}, (255, 255, 255)),
        ("I;16", 0x8000, {}, (128, 128, 128)),
        ("1", 1, {}, (255, 255, 255)),
    ],
)
def test_png_of_any_mode_becomes_rgb_on_white(mode, colour, save_options, expected):
    output = BytesIO()
    Image.new(mode, (30, 900), colour).save(output, "PNG", **save_options)

    assert decode_image(output.getvalue(), max_side=600).getcolors() == [(20 * 600, expected)]


def test_strips_join_without_a_seam():
    gradient = Image.linear_gradient("L").resize((100, 1000)).convert("RGB")

    image = decode_image(encode_png(gradient), max_side=730)

    assert ImageChops.difference(image, gradient.resize((73, 730))).convert("L").getextrema()[1] <= 1


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("exif", [b"Exif\0\0no TIFF header", b"Exif\0\0II*\0"])
def test_image_with_a_broken_exif_block_is_decoded(image_format, exif):
    content = create_image(image_format, size=(80, 60), dpi=(72, 72), exif=exif)

    assert decode_image(content, max_side=100).size == (80, 60)
