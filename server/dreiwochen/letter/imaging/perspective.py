"""Estimates the rotation and perspective of a page from its text.

The lines give one vanishing point and the stems of the characters the other, so the paper's edges may be
out of frame, covered, or invisible on a white table.
"""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import FloatArray, resize_by, sample_image, transform_points
from dreiwochen.letter.imaging.geometry import PAGE_GLYPH_SIZE, PageGeometry
from dreiwochen.letter.imaging.glyphs import Glyphs

MAX_PAGE_SIDE = 3600
# Largest change of scale between the centre of the text and a point of the rectified page.
MAX_SCALE_CHANGE = 0.5


def estimate_geometry(glyphs: Glyphs) -> PageGeometry:
    """Return a geometry in which the lines are horizontal. The text may still be upside down."""
    positions, directions = _measure_line_directions(glyphs)
    angle = np.angle(directions.sum()) / 2
    weights = np.maximum((directions * np.exp(-2j * angle)).real, 0) + 1e-9
    center = np.average(positions, axis=0, weights=weights**2)
    cosine, sine = np.cos(angle), np.sin(angle)
    rotation = np.array([[cosine, -sine, center[0]], [sine, cosine, center[1]], [0, 0, 1]])
    slopes = np.tan(np.angle(directions * np.exp(-2j * angle)) / 2)
    positions = transform_points(positions, np.linalg.inv(rotation))
    slope, convergence = _fit_line_slopes(positions, slopes, weights, glyphs.size)
    homography = rotation @ np.array([[1, -slope, 0], [slope, 1, 0], [-convergence, 0, 1]])
    slant, convergence = _fit_stem_slants(glyphs, homography)
    homography = homography @ np.array([[1, slant, 0], [0, 1, 0], [0, -convergence, 1]])
    return _frame_page(glyphs, homography)


def _measure_line_directions(glyphs: Glyphs) -> tuple[FloatArray, FloatArray]:
    """Return tile centres and, as complex numbers of twice the angle, the line direction in each tile."""
    tile_side = 16
    # At this scale the characters of a line merge into one ridge.
    ridges = cv2.GaussianBlur(resize_by(glyphs.ink, min(1, 3 / glyphs.size)).astype(np.float32), (0, 0), 1.7)
    along_x, along_y = cv2.Scharr(ridges, cv2.CV_32F, 1, 0), cv2.Scharr(ridges, cv2.CV_32F, 0, 1)
    directions = resize_by(along_y**2 - along_x**2, 1 / tile_side).astype(np.complex128)
    directions -= 2j * resize_by(along_x * along_y, 1 / tile_side)
    rows, columns = np.indices(directions.shape) + 0.5
    tile_height, tile_width = np.divide(glyphs.ink.shape, directions.shape)
    return np.column_stack([columns.ravel() * tile_width, rows.ravel() * tile_height]), directions.ravel()


def _fit_line_slopes(
    positions: FloatArray, slopes: FloatArray, weights: FloatArray, glyph_size: float
) -> tuple[float, float]:
    """Fit slopes = (slope + convergence * y) / (1 + convergence * x), discounting outliers."""
    design = np.column_stack([np.ones(len(slopes)), positions[:, 1] - slopes * positions[:, 0]])
    # Keeps convergence near 0 when the text is only a few lines high.
    penalty = np.diag([0, (4 * glyph_size) ** 2])
    parameters = np.zeros(2)
    for tolerance in (0.2, 0.1, 0.05, 0.03, 0.03):
        inlier_weights = weights / (1 + ((slopes - design @ parameters) / tolerance) ** 2) ** 2
        weighted = design.T * inlier_weights / inlier_weights.sum()
        parameters = np.linalg.solve(weighted @ design + penalty, weighted @ slopes)
    return float(parameters[0]), float(parameters[1])


def _fit_stem_slants(glyphs: Glyphs, homography: FloatArray) -> tuple[float, float]:
    """Return the slant and convergence for which stems run along dx/dy = slant + convergence * x."""
    slants = np.linspace(-0.6, 0.6, 41)
    centers = transform_points(glyphs.centers, np.linalg.inv(homography))[:: len(glyphs.centers) // 300 + 1]
    columns, rows = np.linspace(-1, 1, 21) * glyphs.size, np.linspace(-0.6, 0.6, 7) * glyphs.size
    offsets = np.stack(
        np.broadcast_arrays(columns + slants[:, None, None] * rows[:, None], rows[:, None]), -1
    )
    samples = sample_image(glyphs.ink, centers[:, None] + offsets.reshape(-1, 2), homography)
    # Summed along the right slant, the stems of a glyph give the steepest column profile.
    profiles = samples.reshape(len(centers), *offsets.shape[:3]).sum(axis=2)
    scores = (np.diff(profiles) ** 2).sum(axis=2)
    half_width = max(float(np.percentile(np.abs(centers[:, 0]), 90)), 30 * glyphs.size)
    candidates = [(slant, change / half_width) for slant in slants[5:-5] for change in slants[13:-13]]
    predicted = np.array(candidates) @ np.stack([np.ones(len(centers)), centers[:, 0]])
    indexes = np.rint(np.interp(predicted, slants, np.arange(len(slants)))).astype(int)
    # Blurred stems score much the same at any slant, and then the mildest perspective wins.
    priors = 1 - np.square(candidates) @ (0.1, 0.5 * half_width**2)
    slant, convergence = candidates[(scores[np.arange(len(centers)), indexes].sum(axis=1) * priors).argmax()]
    return float(slant), float(convergence)


def _frame_page(glyphs: Glyphs, homography: FloatArray) -> PageGeometry:
    """Scale the rectified plane to PAGE_GLYPH_SIZE and crop it to the glyphs and a margin."""
    centers = transform_points(glyphs.mark_centers, np.linalg.inv(homography))
    centers = centers[np.abs(centers @ homography[2, :2]) < MAX_SCALE_CHANGE]
    margin = 16 * glyphs.size
    origin = centers.min(axis=0, initial=0) - margin
    extent = centers.max(axis=0, initial=0) + margin - origin
    step = max(glyphs.size / PAGE_GLYPH_SIZE, extent.max() / MAX_PAGE_SIDE)
    crop = np.array([[step, 0, origin[0]], [0, step, origin[1]], [0, 0, 1]])
    return PageGeometry(
        homography @ crop, int(extent[0] / step), int(extent[1] / step), *glyphs.ink.shape[::-1]
    )
