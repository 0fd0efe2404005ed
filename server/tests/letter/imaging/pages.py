"""Synthetic letter pages, and photos of them."""

from datetime import date
from io import BytesIO
from pathlib import Path

import cv2
import numpy as np
from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from dreiwochen.core.pdf import render_pdf_page
from dreiwochen.letter.reader import read_letter
from dreiwochen.letter.reading import PageSource

LETTERS_DIRECTORY = Path(__file__).parents[2] / "fixtures" / "letters"

OPENING = [
    "Nordlicht Logistik GmbH",
    "Kiel, 14.12.2026",
    "Sehr geehrte Frau Lehmann,",
    "hiermit kündigen wir Ihr Arbeitsverhältnis ordentlich zum 31.03.2027.",
]
CLOSING = ["Mit freundlichen Grüßen", "", "", "Petra Schulze"]
LETTER = OPENING + CLOSING
END_DATE = date(2027, 3, 31)

# Pixels on a page that render_page returns for LETTER.
PAGE_SIDE = 1684
END_DATE_CENTER = (795, 341)
SIGNATURE_ORIGIN = (170, 500)

PHOTO_SIZE = (1500, 2000)
SENSOR_NOISE = np.random.default_rng(0).normal(0, 2, (*PHOTO_SIZE[::-1], 1)).astype(np.float32)


def load_sample(name):
    return (LETTERS_DIRECTORY / name).read_bytes()


def create_pdf(lines=LETTER, *, scan=None, invisible=False, password=None):
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, encrypt=password)
    if scan:
        canvas.drawImage(ImageReader(scan), 0, 0, *A4)
    for index, line in enumerate(lines):
        canvas.drawString(70, A4[1] - 100 - 25 * index, line, mode=3 if invisible else 0)
    canvas.save()
    return output.getvalue()


def render_page(lines=LETTER):
    return render_pdf_page(create_pdf(lines), 0, PAGE_SIDE)


def sign_page(page, color=(20, 30, 150), thickness=2, origin=SIGNATURE_ORIGIN):
    steps = np.linspace(0, 6, 300)
    heights = np.interp(steps, range(7), [75, 55, 20, 45, 18, 30, 15]) * np.sin(np.pi * steps) ** 2
    xs = origin[0] + 34 * steps + 16 * np.sin(2 * np.pi * steps) + 0.3 * heights
    points = np.column_stack([xs, origin[1] - heights - 2 * steps]).astype(np.int32)
    return Image.fromarray(cv2.polylines(np.array(page), [points], False, color, thickness, cv2.LINE_AA))


def photograph_page(page, table=70):
    """Return a tilted view of the page on a table, and the homography from the page to that view."""
    corners = np.float32([[0, 0], [page.width, 0], page.size, [0, page.height]])
    homography = cv2.getPerspectiveTransform(
        corners, np.float32([[300, 120], [1330, 230], [1380, 1900], [60, 1780]])
    )
    view = cv2.warpPerspective(0.92 * np.float32(page), homography, PHOTO_SIZE)
    coverage = cv2.warpPerspective(np.ones((page.height, page.width), np.float32), homography, PHOTO_SIZE)
    view += (1 - coverage[..., None]) * np.float32(table) + SENSOR_NOISE
    return Image.fromarray(np.clip(view, 0, 255).astype(np.uint8)), homography


def scale_brightness(image, factors):
    return Image.fromarray((np.asarray(image) * np.asarray(factors)).astype(np.uint8))


def encode_image(image, file_format="JPEG", **options):
    output = BytesIO()
    image.save(output, file_format, **options)
    return output.getvalue()


def read_images(*images):
    return read_letter([PageSource(encode_image(image, quality=90)) for image in images])


def read_file(content, pdf_page_index=None):
    return read_letter([PageSource(content, pdf_page_index)])
