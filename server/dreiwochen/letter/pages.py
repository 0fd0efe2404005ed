"""Reads the text of each page of a letter."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np

from dreiwochen.core.images import decode_image
from dreiwochen.core.pdf import extract_pdf_words, render_pdf_page
from dreiwochen.letter.imaging.recognition import RecognizedPage, recognize_page
from dreiwochen.letter.reading import PageSource

MAX_PHOTO_SIDE = 2600
# About 200 dpi for A4.
PDF_PAGE_SIDE = 2340
MAX_PARALLEL_PAGE_COUNT = 2

# Pages run in parallel; OpenCV's own threads would only compete with them.
cv2.setNumThreads(1)
# One pool for all letters bounds the memory of the process, at about 150 MB a page.
_executor = ThreadPoolExecutor(MAX_PARALLEL_PAGE_COUNT)


def read_pages(sources: Sequence[PageSource]) -> list[RecognizedPage]:
    return list(_executor.map(_read_page, sources))


def _read_page(source: PageSource) -> RecognizedPage:
    if source.pdf_page_index is None:
        return recognize_page(np.asarray(decode_image(source.content, MAX_PHOTO_SIDE).convert("L")))
    gray = np.asarray(render_pdf_page(source.content, source.pdf_page_index, PDF_PAGE_SIDE).convert("L"))
    return recognize_page(gray, extract_pdf_words(source.content, source.pdf_page_index))
