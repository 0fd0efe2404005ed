from datetime import date

import cv2
import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from tests.letter.imaging.pages import (
    CLOSING,
    END_DATE,
    END_DATE_CENTER,
    OPENING,
    load_sample,
    photograph_page,
    read_file,
    read_images,
    render_page,
    scale_brightness,
    sign_page,
)


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_turned_photo_is_read_and_reports_its_rotation(rotation):
    photo, _ = photograph_page(render_page())

    reading = read_images(photo.rotate(rotation, expand=True))

    assert (reading.facts.effective_date, reading.pages[0].rotation) == (END_DATE, rotation)


def test_highlight_lies_on_the_date_in_a_sideways_tilted_photo():
    photo, homography = photograph_page(render_page())
    x, y = cv2.perspectiveTransform(np.float32([[END_DATE_CENTER]]), homography)[0, 0].tolist()

    reading = read_images(photo.rotate(90, expand=True))

    [highlight] = reading.evidence["effective_date"]
    corners = np.float32(highlight.corners)
    assert cv2.pointPolygonTest(corners, (y / photo.height, 1 - x / photo.width), False) == 1
    assert cv2.contourArea(corners) < 0.015


@pytest.mark.parametrize("light", [(1, 0.8, 0.4), (0.5, 0.7, 1)], ids=["yellow", "blue"])
def test_coloured_light_changes_nothing(light):
    photo, _ = photograph_page(sign_page(render_page()))

    facts = read_images(scale_brightness(photo, light)).facts

    assert (facts.effective_date, facts.has_handwritten_signature) == (END_DATE, True)


def test_white_paper_on_a_white_table_is_read():
    photo, _ = photograph_page(render_page(), table=235)

    assert read_images(photo).facts.effective_date == END_DATE


def test_paper_on_a_speckled_table_is_read():
    granite = cv2.resize(np.random.default_rng(0).uniform(0, 255, (250, 190)), (1500, 2000))
    photo, _ = photograph_page(render_page(), table=granite[..., None])

    assert read_images(photo).facts.effective_date == END_DATE


@pytest.mark.parametrize("pattern", ["dots", "stripes"])
def test_paper_on_a_patterned_tablecloth_is_read(pattern):
    ys, xs = np.indices((2000, 1500))
    waves = np.sin(xs / 6) * np.sin(ys / 6) - 0.6 if pattern == "dots" else np.sin((xs + ys) / 7)
    photo, _ = photograph_page(render_page(), table=np.where(waves > 0, 40, 220)[..., None])

    assert read_images(photo).facts.effective_date == END_DATE


def test_text_beside_overexposed_paper_is_read():
    photo, _ = photograph_page(render_page())
    ImageDraw.Draw(photo).rectangle((0, 1100, 1500, 2000), fill="white")

    assert read_images(photo).facts.effective_date == END_DATE


def test_hard_shadow_across_the_text_is_ignored():
    photo, _ = photograph_page(render_page())
    shadow = np.where(np.arange(photo.width) > 700, 0.4, 1)[:, None]

    assert read_images(scale_brightness(photo, shadow)).facts.effective_date == END_DATE


def test_fold_through_the_date_is_ignored():
    page = render_page()
    fold = 1 - 0.5 * np.exp(-(((np.arange(page.height) - END_DATE_CENTER[1]) / 1.5) ** 2))
    photo, _ = photograph_page(scale_brightness(page, fold[:, None, None]))

    assert read_images(photo).facts.effective_date == END_DATE


def test_curled_page_is_read():
    page = np.asarray(render_page())
    ys, xs = np.indices(page.shape[:2], np.float32)
    curled = cv2.remap(
        page, xs, ys + 25 * np.sin(xs / 250), cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )

    assert read_images(Image.fromarray(curled)).facts.effective_date == END_DATE


def test_close_up_is_read():
    close_up = render_page().crop((110, 150, 1010, 600)).resize((3000, 1500))

    assert read_images(close_up).facts.effective_date == END_DATE


def test_white_letterhead_on_a_colour_band_is_read():
    page = render_page()
    band = (0, 130, page.width, 250)
    page.paste(ImageOps.colorize(render_page(OPENING[:1]).crop(band).convert("L"), "white", "navy"), (0, 20))
    ImageDraw.Draw(page).rectangle((0, 160, page.width, 215), fill="white")

    assert read_images(page).facts.employer_name == "Nordlicht Logistik GmbH"


@pytest.mark.parametrize("radius", [2.4, 2.8, 3.2])
def test_smudged_date_is_never_read_as_another_date(radius):
    page = render_page()
    x, y = END_DATE_CENTER
    area = (x - 70, y - 22, x + 80, y + 22)
    page.paste(page.crop(area).filter(ImageFilter.GaussianBlur(radius)), area)

    assert read_images(page).facts.effective_date in (END_DATE, None)


def test_pages_in_the_wrong_order_keep_their_indexes():
    last_page = sign_page(render_page(["Ihr Zeugnis erhalten Sie per Post.", "", "", "", *CLOSING]))

    reading = read_images(last_page, render_page(OPENING))

    assert (reading.facts.effective_date, reading.facts.has_handwritten_signature) == (END_DATE, True)
    assert reading.evidence["effective_date"][0].page_index == 1
    assert reading.evidence["has_handwritten_signature"][0].page_index == 0


def test_english_letter_is_read():
    facts = read_file(load_sample("english-photo.jpg")).facts

    assert (facts.document_kind, facts.effective_date) == ("dismissal", date(2027, 1, 31))
