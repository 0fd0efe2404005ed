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
# A sheet on a patterned table: its share of the image and of the image's border, and the table's blank share.
MIN_PAPER_SHARE = 0.12
MAX_BORDER_SHARE = 0.15
MAX_PATTERN_BLANK_SHARE = 0.15


@dataclass(frozen=True)
class PaperMasks:
    # 255 wherever print can be. It includes a plain table, which holds nothing to misread.
    possible: ByteImage
    # 255 on the well-lit part of the paper, and then also on its shaded part.
    likely: list[ByteImage]
    # 255 on the part of `possible` that may be a patterned table as well as a colour band of the sheet.
    fringe: ByteImage | None = None


def find_paper(gray: ByteImage, ink: ByteImage) -> PaperMasks:
    scale = min(1, GRID_SIDE / max(gray.shape))
    brightness = resize_by(gray, scale)
    # In grey levels, unlike in ink values, sensor noise is about the same in light and in shadow.
    roughness = resize_by(ink, scale) * (brightness / 255)
    noise = _estimate_noise(roughness, brightness)
    steps = cv2.morphologyEx(brightness, cv2.MORPH_GRADIENT, create_kernel(3))
    is_smooth = (roughness < 1.8 * noise + 1.5) & (steps < 0.12 * brightness + 2)
    is_blank = cv2.morphologyEx(is_smooth.astype(np.uint8), cv2.MORPH_OPEN, create_kernel(5))
    areas = _find_large_areas(is_blank)
    everything = np.full_like(gray, 255)
    if not areas:
        return PaperMasks(everything, [])
    levels = np.array([np.percentile(brightness[area], 75) for area in areas])
    likely = [_fill_hull(compress(areas, levels >= share * levels.max())) for share in (0.75, 0.3)]
    possible = _fill_hull(areas)
    likely = [resize_like(mask, gray) for mask in likely]
    # What lies outside is dropped only if it is rough throughout; paper shows between lines of print.
    if not possible.all() and np.percentile(roughness[possible == 0], 25) > 1.5 * noise + 2:
        return PaperMasks(resize_like(possible, gray), likely)
    if _is_surrounded_by_pattern(possible, is_blank):
        # A colour band at the sheet's edge is not blank, so a margin stays.
        kernel = create_kernel(0.25 * np.sqrt(cv2.countNonZero(possible)))
        widened = cv2.dilate(possible, kernel)
        return PaperMasks(resize_like(widened, gray), likely, resize_like(widened - possible, gray))
    return PaperMasks(everything, likely)


def _is_surrounded_by_pattern(paper: ByteImage, is_blank: ByteImage) -> bool:
    """Dots or coarse grain leave smooth gaps, as print does. But print never lies all around the paper."""
    border = np.concatenate([paper[0], paper[-1], paper[:, 0], paper[:, -1]])
    is_surrounded = (border > 0).mean() < MAX_BORDER_SHARE and (paper > 0).mean() > MIN_PAPER_SHARE
    return bool(is_surrounded and is_blank[paper == 0].mean() < MAX_PATTERN_BLANK_SHARE)


def _estimate_noise(roughness: FloatArray, brightness: ByteImage) -> float:
    """Return the roughness of blank paper. Overexposed paper has none, so it is left out."""
    values = roughness[(brightness >= np.median(brightness)) & (brightness < 248)]
    return float(np.percentile(values, 15)) if values.size > 0.1 * brightness.size else OVEREXPOSED_NOISE


def _find_large_areas(is_blank: ByteImage) -> list[ByteImage]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(is_blank, connectivity=4)
    large_labels = np.flatnonzero(statistics[:, cv2.CC_STAT_AREA] > MIN_BLANK_SHARE * labels.size)
    return [labels == label for label in large_labels if label != 0]


def _fill_hull(areas: Iterable[ByteImage]) -> ByteImage:
    mask: ByteImage = np.any(list(areas), axis=0).astype(np.uint8)
    cv2.fillConvexPoly(mask, cv2.convexHull(cv2.findNonZero(mask)), 255)
    return mask
