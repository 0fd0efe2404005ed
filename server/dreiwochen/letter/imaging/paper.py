"""Finds the paper by its large blank areas, so that the table's texture is not mistaken for print."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import compress

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, create_kernel, resize_by, resize_like

GRID_SIDE = 300
MIN_BLANK_SHARE = 0.02
OVEREXPOSED_NOISE = 2.0


@dataclass(frozen=True)
class PaperMasks:
    # 255 wherever print can be. It includes a plain table, which holds nothing to misread.
    possible: ByteImage
    # 255 on the well-lit part of the paper, and then also on its shaded part.
    likely: list[ByteImage]


def find_paper(gray: ByteImage, ink: ByteImage) -> PaperMasks:
    scale = min(1, GRID_SIDE / max(gray.shape))
    brightness = resize_by(gray, scale)
    # In grey levels, unlike in ink values, sensor noise is about the same in light and in shadow.
    roughness = resize_by(ink, scale) * (brightness / 255)
    noise = _estimate_noise(roughness, brightness)
    steps = cv2.morphologyEx(brightness, cv2.MORPH_GRADIENT, create_kernel(3))
    areas = _find_large_areas((roughness < 1.8 * noise + 1.5) & (steps < 0.12 * brightness + 2))
    everything = np.full_like(gray, 255)
    if not areas:
        return PaperMasks(everything, [])
    levels = np.array([np.percentile(brightness[area], 75) for area in areas])
    likely = [_fill_hull(compress(areas, levels >= share * levels.max())) for share in (0.75, 0.3)]
    possible = _fill_hull(areas)
    # What lies outside is dropped only if it is rough throughout; paper shows between lines of print.
    is_table = not possible.all() and np.percentile(roughness[possible == 0], 25) > 1.5 * noise + 2
    return PaperMasks(
        resize_like(possible, gray) if is_table else everything, [resize_like(mask, gray) for mask in likely]
    )


def _estimate_noise(roughness: FloatArray, brightness: ByteImage) -> float:
    """Return the roughness of blank paper. Overexposed paper has none, so it is left out."""
    values = roughness[(brightness >= np.median(brightness)) & (brightness < 248)]
    return float(np.percentile(values, 15)) if values.size > 0.1 * brightness.size else OVEREXPOSED_NOISE


def _find_large_areas(is_blank: ByteImage) -> list[ByteImage]:
    opened = cv2.morphologyEx(is_blank.astype(np.uint8), cv2.MORPH_OPEN, create_kernel(5))
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(opened, connectivity=4)
    large_labels = np.flatnonzero(statistics[:, cv2.CC_STAT_AREA] > MIN_BLANK_SHARE * labels.size)
    return [labels == label for label in large_labels if label != 0]


def _fill_hull(areas: Iterable[ByteImage]) -> ByteImage:
    mask: ByteImage = np.any(list(areas), axis=0).astype(np.uint8)
    cv2.fillConvexPoly(mask, cv2.convexHull(cv2.findNonZero(mask)), 255)
    return mask
