import numpy as np
import pytest
from PIL import Image, ImageChops, ImageFilter

from tests.letter.imaging.pages import (
    CLOSING,
    OPENING,
    photograph_page,
    read_images,
    render_page,
    scale_brightness,
)


def get_outcome(reading):
    return reading.facts.document_kind, [page.problem for page in reading.pages]


def render_blurred_page():
    return render_page().filter(ImageFilter.GaussianBlur(6))


@pytest.mark.parametrize("radius", [4, 12])
def test_blurred_photo_is_unreadable(radius):
    photo, _ = photograph_page(render_page())

    reading = read_images(photo.filter(ImageFilter.GaussianBlur(radius)))

    assert get_outcome(reading) == ("unreadable", ["blurred"])


def test_dark_photo_is_unreadable():
    photo, _ = photograph_page(render_page())
    noise = Image.fromarray(np.random.default_rng(0).integers(0, 20, photo.size[::-1], np.uint8)).convert(
        "RGB"
    )

    reading = read_images(ImageChops.add(scale_brightness(photo, 0.015), noise))

    assert get_outcome(reading) == ("unreadable", ["dark"])


def test_photo_that_cuts_through_the_lines_is_unreadable():
    page = render_page(OPENING + 4 * ["Bitte melden Sie sich umgehend bei der Agentur für Arbeit."])

    assert get_outcome(read_images(page.crop((0, 0, 640, page.height)))) == ("unreadable", ["cut_off"])


@pytest.mark.parametrize("size", [(1200, 1600), (1, 1), (3000, 2)])
def test_blank_image_has_no_text(size):
    assert get_outcome(read_images(Image.new("RGB", size, "white"))) == ("unreadable", ["no_text"])


def test_photo_that_cuts_through_a_margin_column_is_read():
    page = render_page()
    page.paste(render_page(5 * ["Amtsgericht Kiel, Handelsregister"]).crop((130, 150, 560, 450)), (900, 700))

    assert get_outcome(read_images(page)) == ("dismissal", [None])


def test_blurred_last_page_is_named_and_withholds_the_verdict():
    reading = read_images(render_page(OPENING), render_blurred_page())

    assert get_outcome(reading) == ("unreadable", [None, "blurred"])


def test_blurred_middle_page_withholds_the_verdict():
    reading = read_images(render_page(OPENING), render_blurred_page(), render_page(CLOSING))

    assert get_outcome(reading) == ("unreadable", [None, "blurred", None])


def test_blurred_enclosure_of_a_complete_dismissal_does_not_withhold_the_verdict():
    reading = read_images(render_page(), render_blurred_page())

    assert get_outcome(reading) == ("dismissal", [None, "blurred"])


def test_blurred_page_beside_another_kind_of_letter_withholds_the_verdict():
    cover_letter = render_page([*OPENING[:3], "anbei erhalten Sie die besprochenen Unterlagen.", *CLOSING])

    assert get_outcome(read_images(cover_letter, render_blurred_page())) == ("unreadable", [None, "blurred"])


def test_blank_back_page_does_not_withhold_the_verdict():
    back, _ = photograph_page(render_page([""]))

    assert get_outcome(read_images(render_page(), back)) == ("dismissal", [None, "no_text"])
