"""Inspects the part of the page where the sender signs."""

from collections.abc import Iterator
from statistics import median

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.handwriting import CAP_HEIGHT, find_pen_strokes
from dreiwochen.letter.imaging.recognition import RecognizedPage
from dreiwochen.letter.imaging.transcript import is_sure
from dreiwochen.letter.layout import Box, TextPage, Word, enclose_boxes
from dreiwochen.letter.text.findings import Closing

# A word's box reaches a quarter of the capital height below the baseline.
CAP_HEIGHT_SHARE = 0.8


def find_signature(page: RecognizedPage, closing: Closing) -> Box | None:
    """Return the box of the sender's handwritten signature on the rectified page."""
    cap_height = _measure_cap_height(closing)
    space = locate_signature_space(closing)
    # Signatures overlap the print around them, and a second signer stands to the right.
    bottom = space.bottom + 3 * cap_height
    area = Box(
        max(space.left - 5 * cap_height, closing.left_limit or 0),
        space.top - cap_height,
        min(space.left + 50 * cap_height, closing.right_limit or page.text.width),
        min(bottom, closing.bottom_limit or bottom),
    )
    if min(area.width, area.height) < 2 * cap_height:
        return None
    scale = CAP_HEIGHT / cap_height
    ink = page.geometry.crop(area, scale).warp_image(page.ink)
    print_mask: ByteImage = np.zeros_like(ink)
    for box in (word.box for word in _list_printed_words(page.text, closing)):
        corners = np.array([[box.left, box.top], [box.right, box.bottom]]) - (area.left, area.top)
        start, end = (corners * scale + [[-8, -2], [8, 2]]).astype(int).tolist()
        cv2.rectangle(print_mask, start, end, 255, cv2.FILLED)
    strokes = find_pen_strokes(ink, print_mask)
    if strokes is None:
        return None
    left, top, width, height = (round(value / scale) for value in cv2.boundingRect(strokes))
    return Box(area.left + left, area.top + top, area.left + left + width, area.top + top + height)


def locate_signature_space(closing: Closing) -> Box:
    """Return the box from the greeting to the signer's name, or a signature's size beyond the one found."""
    cap_height = _measure_cap_height(closing)
    anchor = enclose_boxes(line.box for line in (closing.greeting, closing.signer) if line)
    return Box(
        anchor.left,
        anchor.top if closing.greeting else anchor.top - 7 * cap_height,
        max(anchor.right, anchor.left + 18 * cap_height),
        anchor.bottom if closing.signer else anchor.bottom + 7 * cap_height,
    )


def _measure_cap_height(closing: Closing) -> int:
    words = (word for line in (closing.greeting, closing.signer) if line for word in line.words)
    return max(1, round(CAP_HEIGHT_SHARE * median(word.box.height for word in words)))


def _list_printed_words(page: TextPage, closing: Closing) -> Iterator[Word]:
    """A large line in which Tesseract is sure of any word is a name in a script font, not handwriting."""
    yield from closing.greeting.words if closing.greeting else ()
    print_height = median(word.box.height for line in page.lines for word in line.words)
    for line in page.lines:
        sure_words = [word for word in line.words if is_sure(word)]
        is_script_font = any(word.box.height > 1.25 * print_height for word in sure_words)
        yield from line.words if is_script_font else sure_words
