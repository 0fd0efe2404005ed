"""Looks for pen strokes where the sender signs."""

import cv2

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.ink import binarize_ink
from dreiwochen.letter.imaging.perspective import PAGE_GLYPH_SIZE
from dreiwochen.letter.layout import Box, TextPage, enclose_boxes
from dreiwochen.letter.text.findings import Closing


def locate_signature_area(closing: Closing, page: TextPage) -> Box:
    size = PAGE_GLYPH_SIZE
    anchor = enclose_boxes(line.box for line in (closing.greeting, closing.signer) if line)
    top = anchor.top if closing.greeting else anchor.top - 12 * size
    bottom = anchor.bottom + (2 if closing.signer else 14) * size
    return Box(
        max(anchor.left - 4 * size, closing.left_limit or 0),
        max(top, 0),
        min(anchor.left + 50 * size, closing.right_limit or page.width),
        min(bottom, closing.bottom_limit or page.height),
    )


def detect_handwriting(ink: ByteImage, area: Box) -> bool:
    if area.width < 16 or area.height < 16:
        return False
    mask = binarize_ink(ink[area.top : area.bottom, area.left : area.right])
    _, _, widths, heights, areas = cv2.connectedComponentsWithStats(mask)[2][1:].T
    return bool(((heights > 2.5 * PAGE_GLYPH_SIZE) & (areas < 0.3 * widths * heights)).any())
