from datetime import date
from io import BytesIO

import pypdfium2 as pdfium
import pytest
from PIL import ExifTags, Image, ImageOps

from tests.letter.imaging.pages import (
    END_DATE,
    LETTER,
    create_pdf,
    encode_image,
    load_sample,
    read_file,
    read_images,
    render_page,
    sign_page,
)


def encode_with_orientation(image, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image, exif=exif)


def test_photo_that_is_upright_by_its_exif_tag_needs_no_rotation():
    reading = read_file(encode_with_orientation(render_page().rotate(90, expand=True), 6))

    assert (reading.facts.effective_date, reading.pages[0].rotation) == (END_DATE, 0)


def test_invalid_exif_orientation_0_is_ignored():
    assert read_file(encode_with_orientation(render_page(), 0)).facts.effective_date == END_DATE


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_jpeg_in_another_colour_mode_is_read(mode):
    assert read_file(encode_image(render_page().convert(mode))).facts.effective_date == END_DATE


def test_transparent_png_is_read_on_white():
    page = render_page()
    image = Image.new("RGB", page.size, "black")
    image.putalpha(ImageOps.invert(page.convert("L")))

    assert read_file(encode_image(image, "PNG")).facts.effective_date == END_DATE


def test_108_megapixel_photo_is_read():
    image = render_page().convert("L").resize((9000, 12000), Image.Resampling.BILINEAR)

    assert read_file(encode_image(image)).facts.effective_date == END_DATE


def test_chat_screenshot_is_an_electronic_dismissal():
    facts = read_file(load_sample("chat-screenshot.png")).facts

    assert (facts.effective_date, facts.is_electronic_delivery) == (date(2027, 1, 31), True)


def test_dark_mode_screenshot_is_read():
    screenshot = Image.open(BytesIO(load_sample("chat-screenshot.png"))).convert("RGB")

    assert read_images(ImageOps.invert(screenshot)).facts.effective_date == date(2027, 1, 31)


def test_text_layer_gives_characters_that_ocr_cannot():
    reading = read_file(create_pdf([*LETTER[:-1], "Zoë Ångström"]), 0)

    assert "Zoë Ångström" in reading.text


def test_text_layer_of_a_rotated_pdf_page_is_used():
    document, output = pdfium.PdfDocument(create_pdf([*LETTER[:-1], "Zoë Ångström"])), BytesIO()
    document[0].set_rotation(90)
    document.save(output)

    assert "Zoë Ångström" in read_file(output.getvalue(), 0).text


def test_pdf_with_a_text_layer_and_a_letterhead_is_read():
    facts = read_file(load_sample("text-layer.pdf"), 0).facts

    assert (facts.employer_name, facts.effective_date) == ("Teutonia Verpackungswerke AG", date(2027, 6, 30))


def test_scanned_pdf_is_read_from_its_image_and_not_from_the_scanner_text():
    misread = [line.replace("31.03.", "31.08.") for line in LETTER]

    facts = read_file(create_pdf(misread, scan=sign_page(render_page()), invisible=True), 0).facts

    assert (facts.effective_date, facts.has_handwritten_signature) == (END_DATE, True)
