"""Tells pen strokes from stamps, logos, rules and script fonts by their shape."""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, create_kernel

# Capital height of the letter's print in the images that this module receives.
CAP_HEIGHT = 20
MIN_SIGNATURE_HEIGHT = 1.45 * CAP_HEIGHT
MIN_SIGNATURE_WIDTH = 2.8 * CAP_HEIGHT
MAX_STROKE_WIDTH = 0.5 * CAP_HEIGHT
MIN_WINDING_LENGTH = 1.5 * CAP_HEIGHT


def find_pen_strokes(ink: ByteImage, print_mask: ByteImage) -> ByteImage | None:
    """Return a mask of the handwriting outside print_mask, or None if there is too little for a signature."""
    mask = cv2.subtract(_erase_rules(_binarize_strokes(ink)), print_mask)
    # Closing rejoins a stroke where the pen skipped.
    joined = cv2.morphologyEx(mask, cv2.MORPH_CLOSE, create_kernel(3))
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(joined)
    widths, heights = statistics[:, cv2.CC_STAT_WIDTH], statistics[:, cv2.CC_STAT_HEIGHT]
    is_larger_than_letter = (heights > MIN_SIGNATURE_HEIGHT) | (widths > 1.5 * CAP_HEIGHT)
    pen_labels = []
    winding_length = 0.0
    for label in np.flatnonzero(is_larger_than_letter & (heights > 0.6 * CAP_HEIGHT))[1:]:
        if length := _measure_winding_length(np.where(labels == label, mask, 0)):
            pen_labels.append(label)
            winding_length += length
    if winding_length < MIN_WINDING_LENGTH or heights[pen_labels].max() < MIN_SIGNATURE_HEIGHT:
        return None
    strokes = np.where(np.isin(labels, pen_labels), mask, 0)
    # Measured along its own axes, a tilted printed word is no taller than a level one.
    short_side, long_side = sorted(cv2.minAreaRect(cv2.findNonZero(strokes))[1])
    return strokes if short_side > MIN_SIGNATURE_HEIGHT and long_side > MIN_SIGNATURE_WIDTH else None


def _binarize_strokes(ink: ByteImage) -> ByteImage:
    """Unlike binarize_ink, keep a faint stroke beside dark print."""
    smooth = cv2.GaussianBlur(ink, (0, 0), 0.9)
    ground = cv2.medianBlur(smooth, 61)
    relief = cv2.subtract(smooth, ground)
    noise = np.percentile(cv2.absdiff(smooth, ground), 55)
    threshold = np.maximum(0.4 * cv2.dilate(relief, create_kernel(7)), 3.5 * noise + 9)
    return np.where(relief > threshold, 255, 0).astype(np.uint8)


def _erase_rules(mask: ByteImage) -> ByteImage:
    """Erase signature lines, folds and the long sides of a stamp's frame, but not what crosses them."""
    min_length = 7 * CAP_HEIGHT
    segments = cv2.HoughLinesP(mask, 1, np.pi / 360, 6 * CAP_HEIGHT, minLineLength=min_length, maxLineGap=2)
    rules = np.zeros_like(mask)
    if segments is not None:
        cv2.polylines(rules, list(segments.reshape(-1, 2, 2)), False, 255, 5)
    remains = cv2.morphologyEx(cv2.subtract(mask, rules), cv2.MORPH_OPEN, np.ones((2, 1), np.uint8))
    return cv2.bitwise_and(mask, cv2.dilate(remains, create_kernel(3, 9)))


def _measure_winding_length(component: ByteImage) -> float:
    """Return the length of the strokes that leave the component's convex hull, or 0 if no pen drew them.

    Frames, rings and straight lines run along their hull, and logos are too thick or too dense.
    """
    hull = cv2.convexHull(cv2.findNonZero(component))
    contours, _ = cv2.findContours(component, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    area = cv2.countNonZero(component)
    stroke_width = 2 * area / max(1.0, sum(cv2.arcLength(contour, True) for contour in contours))
    if stroke_width > MAX_STROKE_WIDTH or area > 0.58 * cv2.contourArea(hull):
        return 0
    inner_area = cv2.countNonZero(
        cv2.polylines(component.copy(), [hull], True, 0, round(2 * stroke_width + 2))
    )
    return inner_area / stroke_width if inner_area > 0.2 * area else 0
