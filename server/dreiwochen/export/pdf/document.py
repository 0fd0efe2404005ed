"""A4 pages with the margins of DIN 5008 and page numbers."""

import threading
from collections.abc import Callable, Sequence
from copy import deepcopy
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from dreiwochen.core.locale import Locale
from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.fonts import REGULAR_FONT

PAGE_WIDTH, PAGE_HEIGHT = A4
LEFT_MARGIN = 25 * mm
TEXT_WIDTH = 165 * mm
_TOP_MARGIN = 20 * mm
_BOTTOM_MARGIN = 22 * mm
_PAGE_NUMBER_BASELINE = 13 * mm
_PAGE_NUMBER_FORMATS: dict[Locale, str] = {"de": "Seite {} von {}", "en": "Page {} of {}"}

# reportlab subsets a registered font through one file cursor that all documents share.
_reportlab_lock = threading.Lock()


@dataclass(frozen=True)
class FirstPageHeader:
    height: float
    draw: Callable[[Canvas], None]


def render_pdf(
    story: Sequence[Flowable], *, title: str, locale: Locale, header: FirstPageHeader | None = None
) -> bytes:
    """Return story as a PDF. title goes into the metadata; locale sets the language of the page numbers."""
    with _reportlab_lock:
        # The first pass counts the pages. Layout mutates flowables, so it runs on a copy.
        _, page_count = _build_pdf(deepcopy(list(story)), title, locale, header, page_count=0)
        content, _ = _build_pdf(list(story), title, locale, header, page_count)
    return content


def create_frame(left: float, top: float, width: float, height: float) -> Frame:
    """Return a frame without padding. top is the distance from the upper edge of the page."""
    bottom = PAGE_HEIGHT - top - height
    return Frame(left, bottom, width, height, leftPadding=0, bottomPadding=0, rightPadding=0, topPadding=0)


def _build_pdf(
    story: list[Flowable], title: str, locale: Locale, header: FirstPageHeader | None, page_count: int
) -> tuple[bytes, int]:
    def draw_header(canvas: Canvas, _document: BaseDocTemplate) -> None:
        if header:
            header.draw(canvas)

    def draw_page_number(canvas: Canvas, document: BaseDocTemplate) -> None:
        canvas.setFont(REGULAR_FONT, styles.SMALL.fontSize)
        canvas.setFillColor(styles.MUTED_COLOR)
        label = _PAGE_NUMBER_FORMATS[locale].format(document.page, page_count)
        canvas.drawRightString(LEFT_MARGIN + TEXT_WIDTH, _PAGE_NUMBER_BASELINE, label)

    first_page = PageTemplate(
        "first",
        [_create_body_frame(header.height if header else _TOP_MARGIN)],
        onPage=draw_header,
        onPageEnd=draw_page_number,
        autoNextPageTemplate="later",
    )
    later_page = PageTemplate("later", [_create_body_frame(_TOP_MARGIN)], onPageEnd=draw_page_number)
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[first_page, later_page],
        initialFontName=REGULAR_FONT,
        title=title,
        author="",
        subject="",
        creator="Dreiwochen",
        lang=locale,
    )
    document.build(story)
    return output.getvalue(), document.page


def _create_body_frame(top: float) -> Frame:
    return create_frame(LEFT_MARGIN, top, TEXT_WIDTH, PAGE_HEIGHT - top - _BOTTOM_MARGIN)
