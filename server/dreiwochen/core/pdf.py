"""The only caller of PDFium, which is not thread-safe even across documents."""

import math
import re
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass

import pypdfium2 as pdfium
from PIL import Image

from dreiwochen.core.errors import DamagedFileError, UnsupportedFileError

MAX_TEXT_LAYER_CHARACTER_COUNT = 20_000

_pdfium_lock = threading.Lock()


class PasswordProtectedPdfError(UnsupportedFileError):
    code = "pdf_password_protected"


@dataclass(frozen=True)
class PdfWord:
    text: str
    # Two opposite corners, as fractions of the rendered page's width and height.
    corners: list[tuple[float, float]]


def count_pdf_pages(content: bytes) -> int:
    with _open_pdf(content) as document:
        return len(document)


def list_image_pixel_counts(content: bytes, page_index: int) -> list[int]:
    """Read the sizes of the page's images without decoding them. One that is drawn twice is listed twice."""
    with _open_pdf(content) as document:
        return [math.prod(image.get_px_size()) for image in _list_images(document[page_index])]


def render_pdf_page(content: bytes, page_index: int, max_side: int, has_images: bool = True) -> Image.Image:
    """Return the page as an RGB image whose longer side has max_side pixels.

    If has_images is false, its images are neither decoded nor drawn.
    """
    with _open_pdf(content) as document:
        page = document[page_index]
        if not has_images:
            for page_image in _list_images(page):
                pdfium.raw.FPDFPageObj_SetIsActive(page_image, False)
        with closing(page.render(scale=max_side / max(page.get_size()))) as bitmap:
            image: Image.Image = bitmap.to_pil().convert("RGB")
            return image


def extract_pdf_words(content: bytes, page_index: int) -> list[PdfWord]:
    """Return the words of the page's text layer. A scan gives none: its layer is the scanner's guess."""
    with _open_pdf(content) as document:
        page = document[page_index]
        text_page = page.get_textpage()
        character_count = text_page.count_chars()
        if character_count > MAX_TEXT_LAYER_CHARACTER_COUNT or _is_scan(page):
            return []
        codes = (pdfium.raw.FPDFText_GetUnicode(text_page, index) for index in range(character_count))
        # PDFium reports a hyphen at the end of a line as U+0002, with no line break after it.
        text = "".join(chr(min(code, 0xFFFD)) for code in codes)
        side = 10_000
        converter = pdfium.PdfPosConv(page, (0, 0, side, side, 0))
        words = []
        for match in re.finditer(r"[^\s\x02]+\x02?", text):
            boxes = [text_page.get_charbox(index, loose=True) for index in range(*match.span())]
            lefts, bottoms, rights, tops = zip(*boxes, strict=True)
            corners = (
                converter.to_bitmap(min(lefts), max(tops)),
                converter.to_bitmap(max(rights), min(bottoms)),
            )
            words.append(PdfWord(match[0].replace("\x02", "-"), [(x / side, y / side) for x, y in corners]))
        return words


def _list_images(page: pdfium.PdfPage) -> Iterator[pdfium.PdfImage]:
    yield from page.get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE])


def _is_scan(page: pdfium.PdfPage) -> bool:
    """Whether the page has invisible text, or an image over most of it."""
    width, height = page.get_size()
    for page_object in page.get_objects():
        if page_object.type == pdfium.raw.FPDF_PAGEOBJ_IMAGE:
            left, bottom, right, top = page_object.get_bounds()
            if (right - left) * (top - bottom) > width * height / 2:
                return True
        elif (
            pdfium.raw.FPDFTextObj_GetTextRenderMode(page_object) == pdfium.raw.FPDF_TEXTRENDERMODE_INVISIBLE
        ):
            return True
    return False


@contextmanager
def _open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    with _pdfium_lock:
        try:
            with closing(pdfium.PdfDocument(content)) as document:
                yield document
        except pdfium.PdfiumError as error:
            if error.err_code == pdfium.raw.FPDF_ERR_PASSWORD:
                raise PasswordProtectedPdfError("the PDF is protected by a password") from error
            raise DamagedFileError("content is not a complete PDF") from error
