import signal
from functools import partial
from io import BytesIO

import pytest
from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from dev import oversized_files
from dreiwochen.core.images import ImageTooLargeError
from dreiwochen.core.pdf import render_pdf_page
from dreiwochen.documents import renditions
from dreiwochen.documents.child_processes import run_tasks
from dreiwochen.documents.conversion import convert_attachment_file, convert_letter_file
from tests.support.files import create_image, create_pdf
from tests.support.responses import get_error

# A4 at 200 dpi.
SCAN_SIZE = (1654, 2339)
WHITE = (255, 255, 255)


@pytest.mark.parametrize(
    ("route", "create_file", "expected_code"),
    [
        ("pages", oversized_files.create_oversized_png, "image_too_large"),
        ("pages", oversized_files.create_png_with_oversized_bitmap, "image_too_large"),
        ("pages", oversized_files.create_oversized_progressive_jpeg, "image_too_large"),
        ("pages", oversized_files.create_pdf_with_oversized_image, "image_too_large"),
        ("pages", oversized_files.create_pdf_with_oversized_content, "pdf_too_complex"),
        ("pages", oversized_files.create_slow_pdf, "pdf_too_complex"),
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


def create_pdf_with_images(sizes):
    """Draws black images from the bottom up, each 10 points high and inside a form."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=(100, 100))
    for size in set(sizes):
        canvas.beginForm(f"image{size[0]}")
        canvas.drawImage(ImageReader(Image.new("L", size)), 0, 0, 100, 10)
        canvas.endForm()
    for size in sizes:
        canvas.doForm(f"image{size[0]}")
        canvas.translate(0, 10)
    canvas.save()
    return output.getvalue()


@pytest.mark.parametrize(
    ("sizes", "expected_seconds"),
    [
        ([(600, 800)], 1.5),
        ([SCAN_SIZE], 5),
        ([SCAN_SIZE] * 8, 5),
        ([(1654, 300)] * 8, 5),
        ([SCAN_SIZE] * 40, 1.5),
    ],
)
def test_only_a_scanned_page_gets_more_time(monkeypatch, sizes, expected_seconds):
    limits = []
    monkeypatch.setattr(signal, "setitimer", lambda _timer, seconds: limits.append(seconds))

    renditions.render_page(create_pdf_with_images(sizes), page_index=0, max_side=100)

    assert max(limits) == expected_seconds


def test_page_gets_more_time_only_after_it_has_rendered_without_its_scan(monkeypatch):
    calls = []

    def record_rendering(*arguments, **options):
        image = render_pdf_page(*arguments, **options)
        calls.append("blank" if image.getcolors() == [(100 * 100, WHITE)] else "scan")
        return image

    monkeypatch.setattr(signal, "setitimer", lambda _timer, seconds: calls.append(seconds))
    monkeypatch.setattr(renditions, "render_pdf_page", record_rendering)

    renditions.render_page(create_pdf_with_images([SCAN_SIZE] * 8), page_index=0, max_side=100)

    assert calls == [1.5, "blank", 5, "scan", 0]


def test_photo_of_108_megapixels_is_scaled_down():
    (image,) = convert_letter_file(create_image(size=(12_000, 9_000))).images

    assert (image.width, image.height) == (3500, 2625)


def test_long_screenshot_keeps_its_width():
    screenshot = convert_attachment_file(create_image("PNG", size=(1080, 7_000)))

    assert Image.open(BytesIO(screenshot.content)).size == (1080, 7_000)


def test_pages_rendered_in_parallel_keep_their_order():
    output = BytesIO()
    first_page, *further_pages = (Image.new("L", (width, 180)) for width in (10, 20, 30, 40, 50, 60))
    first_page.save(output, "PDF", save_all=True, append_images=further_pages)

    images = convert_letter_file(output.getvalue()).images

    assert [image.width for image in images] == [100, 200, 300, 400, 500, 600]


def test_attached_pdf_without_pages_is_damaged(scenario, employee):
    path = f"/cases/{scenario.create_draft_case(employee)}/attachments"

    assert get_error(employee.upload(path, create_pdf(page_count=0))) == (415, "damaged_file")
