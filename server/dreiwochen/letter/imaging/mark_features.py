"""Measures the properties that tell a pen's strokes from type, stamps and logos."""

from typing import NamedTuple

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, create_kernel
from dreiwochen.letter.imaging.marks import CAP_HEIGHT, SignatureArea
from dreiwochen.letter.imaging.skeleton import list_branches, thin_strokes

PADDING = 4
# Slopes that the curl of the paper can give to a printed line.
LEVEL_SLOPES = np.linspace(-0.03, 0.03, 13)
ALIGNMENT_TOLERANCE = 2


class MarkFeatures(NamedTuple):
    """Lengths are logarithms of a length in cap heights. Shares and correlations run up to 1."""

    # A pen draws one large figure; type and stamps consist of many small ones.
    tallest_component_height: float
    largest_component_share: float
    small_component_share: float
    # Logos and frames are symmetric and run along their convex hull.
    symmetry: float
    hull_share: float
    # A pen's strokes lean, and run far without meeting or nearing another.
    slant: float
    tall_branch_length: float
    isolated_stroke_length: float
    stroke_density: float
    # Type has a level x-height and baseline, thick and thin strokes, and the colour of the print.
    level_top_share: float
    row_profile_step: float
    stroke_contrast: float
    relative_darkness: float
    # Type starts at the margin and keeps clear of the other lines.
    margin_closeness: float
    touches_print: bool


def measure_features(mark: ByteImage, area: SignatureArea) -> MarkFeatures:
    left, top, width, height = cv2.boundingRect(mark)
    window = np.s_[top : top + height, left : left + width]
    mask = np.pad(mark[window], PADDING)
    soft_mask = cv2.GaussianBlur(mask.astype(np.float32) / 255, (0, 0), 2)
    points = cv2.findNonZero(mask)
    short_side, long_side = sorted(cv2.minAreaRect(points)[1])
    _, _, _, heights, areas = cv2.connectedComponentsWithStats(mask)[2][1:].T
    skeleton = thin_strokes(mask)
    inner_skeleton = cv2.polylines(skeleton.copy(), [cv2.convexHull(points)], True, 0, 9)
    relief = cv2.GaussianBlur(area.ink, (0, 0), 1.5).astype(np.float32)
    relief -= np.median(relief[::3, ::3])
    stroke_levels = np.pad(relief[window], PADDING)[skeleton > 0]
    row_profile = soft_mask.sum(axis=1)
    return MarkFeatures(
        tallest_component_height=np.log(heights.max() / CAP_HEIGHT),
        largest_component_share=areas.max() / areas.sum(),
        small_component_share=areas[heights < 1.2 * CAP_HEIGHT].sum() / areas.sum(),
        symmetry=_measure_symmetry(soft_mask),
        hull_share=1 - cv2.countNonZero(inner_skeleton) / cv2.countNonZero(skeleton),
        slant=_measure_slant(soft_mask),
        tall_branch_length=_measure_tall_branches(skeleton),
        isolated_stroke_length=_measure_isolated_strokes(inner_skeleton),
        stroke_density=np.log(len(_find_turning_points(mask)) * short_side / long_side),
        level_top_share=_measure_level_share(_find_turning_points(np.flipud(mask).copy())),
        row_profile_step=np.abs(np.diff(row_profile)).max() / row_profile.max(),
        stroke_contrast=stroke_levels.std() / max(1, stroke_levels.mean()),
        relative_darkness=_compare_darkness(stroke_levels, relief[area.print_mask > 0]),
        margin_closeness=np.exp(-((2 * (left - area.margin) / CAP_HEIGHT) ** 2)),
        touches_print=bool((cv2.dilate(mark, create_kernel(5)) & area.print_mask).any()),
    )


def _measure_symmetry(image: FloatArray) -> float:
    """Return the highest correlation of the image with a mirrored or turned copy."""
    copies = (np.flip(image, axes) for axes in (0, 1, (0, 1)))
    return max(float(np.corrcoef(image.ravel(), copy.ravel())[0, 1]) for copy in copies)


def _measure_slant(image: FloatArray) -> float:
    """Return 1 if all edges lean right by 45 degrees, and -1 if all lean left."""
    along_x, along_y = cv2.Sobel(image, cv2.CV_32F, 1, 0), cv2.Sobel(image, cv2.CV_32F, 0, 1)
    return float(2 * (along_x * along_y).sum() / (along_x**2 + along_y**2).sum())


def _measure_tall_branches(skeleton: ByteImage) -> float:
    tall_branches = (each for each in list_branches(skeleton) if cv2.boundingRect(each)[3] > CAP_HEIGHT)
    return float(np.log1p(sum(len(contour) / 2 for contour in tall_branches) / CAP_HEIGHT))


def _measure_isolated_strokes(skeleton: ByteImage) -> float:
    side = CAP_HEIGHT + 1
    stroke_counts = side * cv2.blur(skeleton.astype(np.float32) / 255, (side, side))[skeleton > 0]
    return float(np.log1p((stroke_counts < 1.3).sum() / CAP_HEIGHT))


def _find_turning_points(mask: ByteImage) -> FloatArray:
    """Return the points at which a stroke ends or turns at its bottom."""
    has_ink_below = cv2.dilate(np.roll(mask, -1, axis=0), create_kernel(7, 1))
    return cv2.connectedComponentsWithStats(cv2.subtract(mask, has_ink_below))[3][1:]


def _measure_level_share(points: FloatArray) -> float:
    """Return the largest share of the points that lie on one nearly level line."""
    rows = np.sort(points[:, 1] - LEVEL_SLOPES[:, None] * points[:, 0], axis=1)
    counts = (np.searchsorted(row, row + ALIGNMENT_TOLERANCE, "right") - np.arange(len(row)) for row in rows)
    # The added count keeps two or three points from aligning by chance.
    return max(int(each.max()) for each in counts) / (len(points) + 2)


def _compare_darkness(stroke_levels: FloatArray, print_levels: FloatArray) -> float:
    if not print_levels.size:
        return 0
    stroke_level, print_level = np.percentile(stroke_levels, 75), np.percentile(print_levels, 93)
    return float(np.log(np.clip(stroke_level / max(1, print_level), 0.3, 1.8)))
