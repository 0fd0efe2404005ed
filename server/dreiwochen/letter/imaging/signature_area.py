"""Inspects the part of the page where the sender signs."""

from statistics import median

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.handwriting import find_handwriting
from dreiwochen.letter.imaging.marks import CAP_HEIGHT, SignatureArea
from dreiwochen.letter.imaging.recognition import RecognizedPage
from dreiwochen.letter.imaging.transcript import is_sure
from dreiwochen.letter.layout import Box, TextPage, Word, enclose_boxes
from dreiwochen.letter.text.findings import Closing

# A word's box reaches a quarter of the capital height below the baseline.
CAP_HEIGHT_SHARE = 0.8
MAX_PRINT_HEIGHT_RATIO = 1.25
MIN_PRINT_CONFIDENCE = 40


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
    printed_words, display_words = _split_words(page.text, closing)
    strokes = find_handwriting(
        SignatureArea(ink, _draw_word_mask(printed_words, area, scale), (space.left - area.left) * scale),
        legible_mask=_draw_word_mask(display_words, area, scale),
    )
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


def _split_words(page: TextPage, closing: Closing) -> tuple[list[Word], list[Word]]:
    """Return the words in ordinary print, and the larger ones, which may be type or legible handwriting."""
    words = [word for line in page.lines for word in line.words]
    max_height = MAX_PRINT_HEIGHT_RATIO * median(word.box.height for word in words)
    greeting_words, signer_words = (
        list(line.words) if line else [] for line in (closing.greeting, closing.signer)
    )
    likely_words = [word for word in words if word.confidence >= MIN_PRINT_CONFIDENCE and len(word.text) >= 4]
    return (
        greeting_words + [word for word in signer_words + likely_words if word.box.height <= max_height],
        [word for word in words if is_sure(word) and word.box.height > max_height],
    )


def _draw_word_mask(words: list[Word], area: Box, scale: float) -> ByteImage:
    mask = np.zeros((round(area.height * scale), round(area.width * scale)), np.uint8)
    for box in (word.box for word in words):
        corners = np.array([[box.left, box.top], [box.right, box.bottom]]) - (area.left, area.top)
        start, end = (corners * scale + [[-8, -2], [8, 2]]).astype(int).tolist()
        cv2.rectangle(mask, start, end, 255, cv2.FILLED)
    return mask
