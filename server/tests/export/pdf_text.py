from contextlib import closing

import pypdfium2 as pdfium

POINTS_PER_MILLIMETRE = 72 / 25.4


def extract_text(content):
    """Return the text of all pages with single spaces between words."""
    with closing(pdfium.PdfDocument(content)) as document:
        return " ".join(word for page in document for word in page.get_textpage().get_text_bounded().split())


def extract_region_text(content, *, left, top, width, height):
    """Return the text in a region of the first page, given in millimetres from its upper left corner."""
    with closing(pdfium.PdfDocument(content)) as document:
        page = document[0]
        text = page.get_textpage().get_text_bounded(
            left=left * POINTS_PER_MILLIMETRE,
            right=(left + width) * POINTS_PER_MILLIMETRE,
            top=page.get_height() - top * POINTS_PER_MILLIMETRE,
            bottom=page.get_height() - (top + height) * POINTS_PER_MILLIMETRE,
        )
        return " ".join(text.split())
