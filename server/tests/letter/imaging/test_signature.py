import cv2
import numpy as np
import pytest
from PIL import Image, ImageDraw

from tests.letter.imaging.pages import (
    LETTERS_DIRECTORY,
    OPENING,
    SIGNATURE_ORIGIN,
    load_sample,
    read_file,
    read_images,
    render_page,
    sign_page,
)


def is_signed(page):
    facts = read_images(page).facts
    assert not facts.is_signature_area_missing
    return facts.has_handwritten_signature


@pytest.mark.parametrize(
    ("color", "thickness"),
    [((10, 10, 10), 4), ((150, 160, 220), 1)],
    ids=["black felt pen", "faint blue pen"],
)
def test_pen_signature_is_detected(color, thickness):
    assert is_signed(sign_page(render_page(), color, thickness))


def test_signature_across_the_printed_name_is_detected():
    assert read_file(load_sample("signed-scan.jpg")).facts.has_handwritten_signature


def test_signature_across_a_stamp_frame_is_detected():
    page = render_page()
    ImageDraw.Draw(page).rectangle((230, 420, 560, 510), outline=(60, 60, 170), width=3)

    assert is_signed(sign_page(page))


def test_round_stamp_on_a_signature_line_is_no_signature():
    page = render_page()
    draw = ImageDraw.Draw(page)
    draw.line((140, 515, 520, 515), fill="black", width=2)
    for radius in (50, 75):
        draw.circle((480, 470), radius, outline=(60, 60, 170), width=3)

    assert not is_signed(page)


def test_round_stamp_across_the_print_is_no_signature():
    page = render_page()
    draw = ImageDraw.Draw(page)
    for radius in (55, 88):
        draw.circle((330, 478), radius, outline=(60, 60, 170), width=3)
    draw.text((330, 478), "Nordlicht GmbH", (60, 60, 170), anchor="mm", font_size=24)

    assert not is_signed(page)


def test_initials_are_a_signature():
    strokes = [
        [(175, 505), (196, 440), (214, 452), (186, 478)],
        [(246, 452), (222, 466), (243, 490), (208, 503)],
    ]
    pixels = cv2.polylines(np.array(render_page()), np.int32(strokes), False, (20, 30, 150), 2, cv2.LINE_AA)

    assert is_signed(Image.fromarray(pixels))


def test_tilted_stamp_with_a_broken_frame_is_no_signature():
    stamp = Image.new("L", (420, 170))
    draw = ImageDraw.Draw(stamp)
    draw.rounded_rectangle((20, 30, 400, 140), 18, outline=200, width=3)
    draw.text(
        (210, 85),
        "Nordlicht Logistik GmbH\nWerftweg 12\nKiel",
        200,
        anchor="mm",
        align="center",
        font_size=26,
    )
    draw.rectangle((120, 0, 135, 170), fill=0)
    page = render_page()
    page.paste((60, 60, 170), (280, 385), stamp.rotate(7, Image.Resampling.BICUBIC))

    assert not is_signed(page)


def test_line_art_logo_is_no_signature():
    angles = np.arange(5) * 0.8 * np.pi
    star = np.column_stack([185 + 40 * np.sin(angles), 470 - 40 * np.cos(angles)]).astype(np.int32)
    pixels = cv2.polylines(np.array(render_page()), [star], True, (20, 60, 140), 3, cv2.LINE_AA)

    assert not is_signed(Image.fromarray(pixels))


def test_name_in_a_joined_script_font_is_no_signature():
    page = render_page()
    page.paste(Image.open(LETTERS_DIRECTORY / "script-font-name.png"), (136, 430))

    assert not is_signed(page)


def test_name_in_large_italics_is_no_signature():
    pixels = cv2.putText(
        np.array(render_page()), "Petra Schulze", (140, 490), (20, 30, 150), cv2.FontFace("italic"), 52
    )[1]

    assert not is_signed(Image.fromarray(pixels))


@pytest.mark.parametrize("name", ["stamped-scan.jpg", "logo-photo.jpg", "receipt-photo.jpg"])
def test_stamp_logo_or_signed_receipt_is_no_signature(name):
    facts = read_file(load_sample(name)).facts

    assert (facts.has_handwritten_signature, facts.is_signature_area_missing) == (False, False)


def test_empty_signature_space_is_highlighted():
    page = render_page()

    reading = read_images(page)

    [highlight] = reading.evidence["has_handwritten_signature"]
    assert not reading.facts.has_handwritten_signature
    assert (
        cv2.pointPolygonTest(np.float32(highlight.corners) * np.float32(page.size), SIGNATURE_ORIGIN, False)
        == 1
    )


def test_letter_without_its_last_page_has_no_signature_area():
    assert read_images(render_page(OPENING)).facts.is_signature_area_missing
