"""Reads the text of each page of a letter."""

import os
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np

from dreiwochen.core.images import decode_image
from dreiwochen.core.pdf import extract_pdf_words, render_pdf_page
from dreiwochen.letter.imaging.recognition import RecognizedPage, recognize_page
from dreiwochen.letter.reading import PageSource

MAX_PHOTO_SIDE = 3000
# About 200 dpi for A4.
PDF_PAGE_SIDE = 2340
# Bounds the memory of one letter.
MAX_PARALLEL_PAGE_COUNT = 3

# Pages run in parallel; OpenCV's own threads would only compete with them.
cv2.setNumThreads(1)


def read_pages(sources: Sequence[PageSource]) -> list[RecognizedPage]:
    with ThreadPoolExecutor(min(MAX_PARALLEL_PAGE_COUNT, os.cpu_count() or 1)) as executor:
        return list(executor.map(_read_page, sources))


def _read_page(source: PageSource) -> RecognizedPage:
    if source.pdf_page_index is None:
        return recognize_page(np.asarray(decode_image(source.content, MAX_PHOTO_SIDE).convert("L")))
    gray = np.asarray(render_pdf_page(source.content, source.pdf_page_index, PDF_PAGE_SIDE).convert("L"))
    return recognize_page(gray, extract_pdf_words(source.content, source.pdf_page_index))
