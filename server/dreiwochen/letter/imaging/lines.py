"""Finds the printed lines of a rectified page and follows their curves."""

from dataclasses import dataclass

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, IndexArray, create_kernel
from dreiwochen.letter.imaging.geometry import PAGE_GLYPH_SIZE, PageGeometry
from dreiwochen.letter.imaging.ink import binarize_ink

MIN_CAP_HEIGHT = 7
# Marks with less than this share of the typical ink level are no part of a line.
MIN_INK_SHARE = 0.22
# A line's energy is its area in pixels, weighted by the square of that share. The limit is one faint word.
MIN_LINE_ENERGY = 13
# Bounds the recognition time; a page of small print has about 100 lines.
MAX_LINE_COUNT = 160


@dataclass(frozen=True)
class LineTrack:
    """The course of one printed line, in pixels of the rectified page."""

    # The baseline's points, from left to right.
    xs: FloatArray
    ys: FloatArray
    # The height of capitals and ascenders above the baseline.
    cap_height: float
    # Positive when more ink rises above the x-height than falls below the baseline, as in upright text.
    ascender_excess: float

    @property
    def width(self) -> float:
        return float(self.xs[-1] - self.xs[0])

    @property
    def is_long(self) -> bool:
        return self.width > 8 * self.cap_height

    def find_cut_ends(self, geometry: PageGeometry) -> tuple[bool, bool]:
        """Return whether the line's start and its end touch the border of the source image."""
        margin = 0.3 * self.cap_height
        start, end = (self.xs[0] - margin, self.ys[0] - margin), (self.xs[-1] + margin, self.ys[-1] - margin)
        return not geometry.is_inside_source(start), not geometry.is_inside_source(end)


def find_line_tracks(ink: ByteImage, ink_level: float) -> list[LineTrack]:
    """Return the lines in the rectified ink image, whose typical stroke has the value ink_level."""
    mask = _remove_rules(binarize_ink(ink, min_threshold=MIN_INK_SHARE * ink_level))
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
    members, line_labels = _group_components(statistics, mask.shape)
    pixels = np.flatnonzero(mask > 0)
    energies = np.bincount(labels.ravel()[pixels], (ink.ravel()[pixels] / ink_level) ** 2, len(statistics))
    line_energies = np.bincount(line_labels, energies[members])
    tracks = (
        _fit_track(labels, statistics, members[line_labels == line_label])
        for line_label in np.argsort(-line_energies)[:MAX_LINE_COUNT]
        if line_energies[line_label] > MIN_LINE_ENERGY
    )
    return [track for track in tracks if track is not None]


def _remove_rules(mask: ByteImage) -> ByteImage:
    """Erase underlines, table borders and fold marks, which would join the characters that touch them."""
    long_runs = cv2.morphologyEx(mask, cv2.MORPH_OPEN, create_kernel(5 * PAGE_GLYPH_SIZE, 1))
    # The characters of blurred text also merge into long runs, but into thick ones.
    thick_runs = cv2.morphologyEx(mask, cv2.MORPH_OPEN, create_kernel(5, 0.4 * PAGE_GLYPH_SIZE))
    remains = cv2.subtract(mask, cv2.subtract(long_runs, thick_runs))
    # Strokes that cross a rule are joined again.
    return cv2.bitwise_and(mask, cv2.morphologyEx(remains, cv2.MORPH_CLOSE, create_kernel(1, 5)))


def _group_components(statistics: IndexArray, shape: tuple[int, ...]) -> tuple[IndexArray, IndexArray]:
    """Return the characters' labels and a line label for each: a line's widened middle bands touch."""
    lefts, tops, widths, heights, areas = statistics.T
    size = PAGE_GLYPH_SIZE
    is_character = (heights >= 0.4 * size) & (heights < 8 * size) & (widths < 25 * heights) & (areas >= size)
    # Tall and thin strokes are handwriting, frames or the paper's edges.
    is_character &= (heights < 2.2 * size) | ((areas > 0.25 * widths * heights) & (widths > 0.12 * heights))
    is_character[0] = False
    members = np.flatnonzero(is_character)
    middles = tops + heights // 2
    reaches = np.minimum(1.1 * heights, 0.4 * heights + 1.2 * size)
    half_bands = np.maximum(2, 0.17 * heights).astype(int)
    corners = np.column_stack(
        [lefts - reaches, middles - half_bands, lefts + widths + reaches, middles + half_bands]
    )
    bands = np.zeros(shape, np.uint8)
    for left, top, right, bottom in corners[members].astype(int).tolist():
        cv2.rectangle(bands, (left, top), (right, bottom), 1, cv2.FILLED)
    line_labels = cv2.connectedComponents(bands)[1][middles[members], lefts[members]]
    return members, line_labels


def _fit_track(labels: IndexArray, statistics: IndexArray, members: IndexArray) -> LineTrack | None:
    lefts, tops, widths, heights, _ = statistics[members].T
    left, top, right, bottom = lefts.min(), tops.min(), (lefts + widths).max(), (tops + heights).max()
    glyph_height = float(np.median(heights))
    if right - left < 1.5 * glyph_height or heights.max() < MIN_CAP_HEIGHT:
        return None
    rows, columns = np.nonzero(np.isin(labels[top:bottom, left:right], members, kind="table"))
    xs = np.linspace(0, right - left, int((right - left) / glyph_height) + 2)
    middle_ys = _fit_middle_curve(columns, rows, xs, glyph_height)
    offsets = rows - np.interp(columns, xs, middle_ys)
    offsets = offsets[np.abs(offsets) < 1.5 * glyph_height]
    if len(offsets) < PAGE_GLYPH_SIZE:
        return None
    counts = np.bincount(np.rint(offsets - offsets.min()).astype(int))
    # The rows between the baseline and the x-height hold far more ink than ascenders and descenders.
    dense_rows = np.flatnonzero(counts > 0.45 * np.percentile(counts, 85))
    first_row = np.flatnonzero(counts > 0.04 * counts.max())[0]
    # Full stops and hyphens are too small to join a line, so the line's end is extended over them.
    end_row = int(middle_ys[-1]) + top
    end_labels = labels[end_row : end_row + int(0.6 * glyph_height), right : right + int(0.7 * glyph_height)]
    if end_labels.any():
        xs[-1] += np.flatnonzero(end_labels.any(axis=0))[-1] + 1
    return LineTrack(
        xs=xs + left,
        ys=middle_ys + top + offsets.min() + dense_rows[-1] + 0.5,
        cap_height=float(dense_rows[-1] + 1 - first_row),
        ascender_excess=float(counts[: dense_rows[0]].sum() - counts[dense_rows[-1] + 1 :].sum()),
    )


def _fit_middle_curve(
    columns: IndexArray, rows: IndexArray, xs: FloatArray, glyph_height: float
) -> FloatArray:
    """Return the row of the ink's middle at each of xs, by local linear regression."""
    column_counts = np.bincount(columns)
    row_sums = np.bincount(columns, weights=rows)
    distances = (np.arange(len(column_counts)) - xs[:, None]) / glyph_height
    weights = np.exp(-0.5 * (distances / 6) ** 2)
    count, first_moment = weights @ column_counts, (weights * distances) @ column_counts
    # The added term keeps short lines level, whose ascenders would otherwise tilt them.
    second_moment = (weights * distances**2) @ column_counts + 3 * count
    numerator = second_moment * (weights @ row_sums) - first_moment * ((weights * distances) @ row_sums)
    middle_ys: FloatArray = numerator / (second_moment * count - first_moment**2)
    return middle_ys
