"""Finds the outlines of round and oval stamps. A loop drawn by hand is not regular enough."""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, IndexArray, create_kernel

MIN_COVERAGE = 0.75
RING_WIDTH = 9
# Distances along a contour, in pixels, between the three points that define a candidate circle.
POINT_SPACINGS = (50, 90, 150)
UNIT_CIRCLE = np.exp(2j * np.pi * np.arange(60) / 60)


def find_rings(mask: ByteImage, min_diameter: int) -> ByteImage:
    near_ink = cv2.dilate(mask, create_kernel(3))
    rings = np.zeros_like(mask)
    for contour in cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)[0]:
        if min(cv2.boundingRect(contour)[2:]) < min_diameter:
            continue
        ellipse = cv2.fitEllipse(contour)
        outline = cv2.ellipse(np.zeros_like(mask), ellipse, 255, 1)
        if min(ellipse[1]) > min_diameter and cv2.mean(near_ink, outline)[0] > MIN_COVERAGE * 255:
            cv2.ellipse(rings, ellipse, 255, RING_WIDTH)
        # Print that touches a ring spoils the fit to the whole contour, but leaves arcs.
        for center, radius in _fit_circles_to_arcs(contour, near_ink):
            if 2 * radius > min_diameter:
                cv2.circle(rings, (round(center.real), round(center.imag)), round(radius), 255, RING_WIDTH)
    return rings


def _fit_circles_to_arcs(contour: IndexArray, near_ink: ByteImage) -> list[tuple[complex, float]]:
    """Return the circles through three points of the contour that lie mostly on ink."""
    points = contour.reshape(-1, 2) @ (1, 1j)
    starts = points[::8]
    forward, backward = (
        np.array([np.roll(points, sign * spacing)[::8] - starts for spacing in POINT_SPACINGS])
        for sign in (1, -1)
    )
    # The added term gives collinear points a distant centre instead of a division by 0.
    determinants = (forward.conj() * backward).imag + 0.5
    offsets = (abs(forward) ** 2 * backward - abs(backward) ** 2 * forward) / (2j * determinants)
    centers, radii = (starts + offsets).ravel(), abs(offsets).ravel()
    outlines = centers[:, None] + radii[:, None] * UNIT_CIRCLE
    samples = cv2.remap(near_ink, outlines.real.astype("f"), outlines.imag.astype("f"), cv2.INTER_NEAREST)
    is_covered = samples.mean(axis=1) > MIN_COVERAGE * 255
    return list(zip(centers[is_covered].tolist(), radii[is_covered].tolist(), strict=True))
