import random
from functools import partial
from io import BytesIO

import pytest
from PIL import Image

from dev import oversized_files
from dreiwochen.core.images import ImageTooLargeError
from dreiwochen.documents.child_processes import run_tasks
from dreiwochen.documents.conversion import convert_attachment_file, convert_letter_file
from tests.support.files import create_image, create_pdf
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("route", "create_file", "expected_code"),
    [
        ("pages", oversized_files.create_oversized_png, "image_too_large"),
        ("pages", oversized_files.create_png_with_oversized_bitmap, "image_too_large"),
        ("pages", oversized_files.create_oversized_progressive_jpeg, "image_too_large"),
        ("pages", oversized_files.create_pdf_with_oversized_image, "image_too_large"),
        ("pages", oversized_files.create_pdf_with_oversized_content, "pdf_too_complex"),
        ("pages", oversized_files.create_slow_pdf, "pdf_too_complex"),
        ("pages", oversized_files.create_pdf_with_slow_image, "pdf_too_complex"),
        ("attachments", oversized_files.create_slow_jpeg, "image_too_large"),
        ("attachments", oversized_files.create_pdf_with_oversized_image, "image_too_large"),
    ],
)
def test_small_file_that_expands_past_a_limit_gets_413(scenario, employee, route, create_file, expected_code):
    path = f"/cases/{scenario.create_draft_case(employee)}/{route}"

    assert get_error(employee.upload(path, create_file())) == (413, expected_code)


def test_unexpected_exception_in_a_child_is_not_taken_for_an_exceeded_limit():
    with pytest.raises(RuntimeError, match="unexpected exception"):
        run_tasks([partial(int, "no number")], ImageTooLargeError)


def create_noise_scan(mode, side):
    """Noise does not compress. Pillow stores the mode LA as JPEG 2000, and L as JPEG."""
    noise = Image.frombytes("L", (side, side), random.Random(0).randbytes(side * side))
    output = BytesIO()
    noise.convert(mode).save(output, "PDF")
    return output.getvalue()


@pytest.mark.parametrize(
    ("mode", "side", "expected_width"), [("LA", 500, 1750), ("LA", 2400, 1150), ("L", 2400, 1750)]
)
def test_only_a_large_jpeg_2000_scan_gets_a_smaller_page_image(mode, side, expected_width):
    (image,) = convert_letter_file(create_noise_scan(mode, side)).images

    assert image.width == expected_width


def test_photo_of_108_megapixels_is_scaled_down():
    (image,) = convert_letter_file(create_image(size=(12_000, 9_000))).images

    assert (image.width, image.height) == (3500, 2625)


def test_long_screenshot_keeps_its_width():
    screenshot = convert_attachment_file(create_image("PNG", size=(1080, 7_000)))

    assert Image.open(BytesIO(screenshot.content)).size == (1080, 7_000)


def test_pages_rendered_in_parallel_keep_their_order():
    output = BytesIO()
    first_page, *further_pages = (Image.new("L", (width, 175)) for width in (10, 20, 30, 40, 50, 60))
    first_page.save(output, "PDF", save_all=True, append_images=further_pages)

    images = convert_letter_file(output.getvalue()).images

    assert [image.width for image in images] == [100, 200, 300, 400, 500, 600]


def test_attached_pdf_without_pages_is_damaged(scenario, employee):
    path = f"/cases/{scenario.create_draft_case(employee)}/attachments"

    assert get_error(employee.upload(path, create_pdf(page_count=0))) == (415, "damaged_file")
