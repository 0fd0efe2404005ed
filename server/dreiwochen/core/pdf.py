"""The only caller of PDFium, which is not thread-safe even across documents."""

import math
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager

import pypdfium2 as pdfium
from PIL import Image

from dreiwochen.core.errors import DamagedFileError, UnsupportedFileError

_pdfium_lock = threading.Lock()


class PasswordProtectedPdfError(UnsupportedFileError):
    code = "pdf_password_protected"


def count_pdf_pages(content: bytes) -> int:
    with _open_pdf(content) as document:
        return len(document)


def get_largest_image_pixel_count(content: bytes, page_index: int) -> int:
    """Read the sizes of the page's images without decoding them."""
    with _open_pdf(content) as document:
        images = document[page_index].get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE])
        return max((int(math.prod(image.get_px_size())) for image in images), default=0)


def render_pdf_page(content: bytes, page_index: int, max_side: int) -> Image.Image:
    """Return the page as an RGB image whose longer side has max_side pixels."""
    with _open_pdf(content) as document:
        page = document[page_index]
        with closing(page.render(scale=max_side / max(page.get_size()))) as bitmap:
            image: Image.Image = bitmap.to_pil().convert("RGB")
            return image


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
