"""Finds the marks in a signature area that are larger than the print."""

from dataclasses import dataclass

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, create_kernel
from dreiwochen.letter.imaging.rings import find_rings

# Capital height of the letter's print in a SignatureArea.
CAP_HEIGHT = 20
MIN_MARK_HEIGHT = 1.35 * CAP_HEIGHT
MIN_MARK_LENGTH = 1.8 * CAP_HEIGHT
MIN_COMPONENT_AREA = 14
MIN_RULE_LENGTH = 7 * CAP_HEIGHT
MIN_RING_DIAMETER = 3 * CAP_HEIGHT


@dataclass(frozen=True)
class SignatureArea:
    ink: ByteImage
    # 255 on the recognised words of ordinary size.
    print_mask: ByteImage
    # The x at which the greeting and the signer's name start.
    margin: float


def find_marks(area: SignatureArea) -> list[ByteImage]:
    """Return a mask for each run of neighbouring strokes, such as a signature, a stamp or a logo."""
    strokes = _binarize_strokes(area.ink)
    mask = cv2.subtract(
        _erase_figures(strokes, _find_rules(strokes) | find_rings(strokes, MIN_RING_DIAMETER)),
        area.print_mask,
    )
    # Closing rejoins a stroke where the pen skipped.
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(
        cv2.morphologyEx(mask, cv2.MORPH_CLOSE, create_kernel(3))
    )
    mask[(statistics[:, cv2.CC_STAT_AREA] < MIN_COMPONENT_AREA)[labels]] = 0
    is_tall = (statistics[:, cv2.CC_STAT_HEIGHT] > MIN_MARK_HEIGHT)[labels] & (mask > 0)
    _, groups = cv2.connectedComponents(cv2.dilate(mask, create_kernel(1.5 * CAP_HEIGHT, 3)))
    marks = (np.where(groups == group, mask, 0) for group in np.unique(groups[is_tall]))
    return [mark for mark in marks if _is_large(mark)]


def _binarize_strokes(ink: ByteImage) -> ByteImage:
    """Unlike binarize_ink, keep a faint stroke beside dark print."""
    smooth = cv2.GaussianBlur(ink, (0, 0), 0.9)
    ground = cv2.medianBlur(smooth, 61)
    relief = cv2.subtract(smooth, ground)
    noise = np.percentile(cv2.absdiff(smooth, ground)[::2, ::2], 55)
    threshold = np.maximum(0.4 * cv2.dilate(relief, create_kernel(7)), 3.5 * noise + 9)
    return np.where(relief > threshold, np.uint8(255), np.uint8(0))


def _is_large(mark: ByteImage) -> bool:
    """Measured along its own axes, a tilted printed word or an edge is no taller than a level one."""
    short_side, long_side = sorted(cv2.minAreaRect(cv2.findNonZero(mark))[1])
    return short_side > 1.2 * CAP_HEIGHT and long_side > MIN_MARK_LENGTH


def _find_rules(mask: ByteImage) -> ByteImage:
    """Return signature lines, folds and the long sides of a stamp's frame."""
    segments = cv2.HoughLinesP(
        mask, 1, np.pi / 360, 6 * CAP_HEIGHT, minLineLength=MIN_RULE_LENGTH, maxLineGap=2
    )
    # A fold is too faint and too curved for a straight segment, but its pieces are long, level and thin.
    level_runs = cv2.morphologyEx(
        cv2.morphologyEx(mask, cv2.MORPH_CLOSE, create_kernel(3, 1)),
        cv2.MORPH_OPEN,
        create_kernel(2 * CAP_HEIGHT, 1),
    )
    thin_runs = cv2.morphologyEx(level_runs, cv2.MORPH_TOPHAT, create_kernel(1, 7))
    rules = cv2.dilate(thin_runs, create_kernel(CAP_HEIGHT, 3))
    if segments is not None:
        cv2.polylines(rules, list(segments.reshape(-1, 2, 2)), False, 255, 5)
    return rules


def _erase_figures(mask: ByteImage, figures: ByteImage) -> ByteImage:
    """Erase the figures, but not the strokes that cross them."""
    remains = cv2.morphologyEx(cv2.subtract(mask, figures), cv2.MORPH_OPEN, np.ones((2, 1), np.uint8))
    return cv2.bitwise_and(mask, cv2.dilate(remains, create_kernel(3, 9)))
