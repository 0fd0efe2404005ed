"""Finds the marks on a photo that have the size and shape of printed characters, at any angle."""

from dataclasses import dataclass

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, compute_weighted_median, create_kernel
from dreiwochen.letter.imaging.ink import binarize_ink

MIN_GLYPH_COUNT = 15
MIN_PAPER_GLYPH_COUNT = 100
MIN_GLYPH_AREA = 10


@dataclass(frozen=True)
class Glyphs:
    # The ink image, with everything but the glyphs erased.
    ink: ByteImage
    centers: FloatArray
    # The centres of all compact marks, with small and faint print.
    mark_centers: FloatArray
    # The typical shorter side in pixels, which is close to the x-height.
    size: float
    # The typical ink value of their strokes.
    ink_level: float


def find_glyphs(ink: ByteImage, paper_masks: list[ByteImage]) -> Glyphs | None:
    """Return None if there are too few glyphs for a text.

    Only marks inside the first of paper_masks that holds enough of them count.
    """
    mask = binarize_ink(ink)
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    # Outer contours have a negative signed area; holes have a positive one.
    contours = [contour for contour in contours if cv2.contourArea(contour, oriented=True) <= -MIN_GLYPH_AREA]
    if len(contours) < MIN_GLYPH_COUNT:
        return None
    rectangles = [cv2.minAreaRect(contour) for contour in contours]
    short_sides, long_sides = (np.sort([sides for _, sides, _ in rectangles], axis=1) + 1).T
    starts = np.array([contour[0, 0] for contour in contours])
    contrasts = cv2.dilate(cv2.blur(ink, (2, 2)), create_kernel(7))[starts[:, 1], starts[:, 0]].astype(float)
    is_compact = (long_sides < 7 * short_sides) & (short_sides < max(ink.shape) / 20)
    if not is_compact.any():
        return None
    centers = np.array([center for center, _, _ in rectangles])
    columns, rows = np.clip(centers, 0, np.subtract(ink.shape[::-1], 1)).astype(int).T
    selections = (is_compact & (paper[rows, columns] > 0) for paper in paper_masks)
    is_candidate = next((each for each in selections if each.sum() >= MIN_PAPER_GLYPH_COUNT), is_compact)
    weights = is_candidate * contrasts**2 * np.minimum(short_sides, 15) ** 2
    size = compute_weighted_median(short_sides, weights)
    typical_contrast = compute_weighted_median(contrasts, weights)
    is_glyph = is_candidate & (short_sides > 0.4 * size) & (short_sides < 2.5 * size)
    is_glyph &= contrasts > 0.5 * typical_contrast
    if is_glyph.sum() < MIN_GLYPH_COUNT:
        return None
    glyph_mask = np.zeros_like(mask)
    cv2.drawContours(glyph_mask, [contours[index] for index in np.flatnonzero(is_glyph)], -1, 255, cv2.FILLED)
    return Glyphs(
        ink=cv2.bitwise_and(ink, glyph_mask),
        centers=centers[is_glyph],
        mark_centers=centers[is_compact & (contrasts > 0.27 * typical_contrast)],
        size=size,
        ink_level=typical_contrast,
    )
