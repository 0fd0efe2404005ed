"""Reduces strokes to their centre lines."""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, IndexArray, create_kernel

# Hit-or-miss patterns of a pixel on a stroke's edge or corner that can go without breaking the stroke.
EDGE = np.array([[-1, -1, -1], [0, 1, 0], [1, 1, 1]])
CORNER = np.array([[0, -1, -1], [1, 1, -1], [0, 1, 0]])
THINNING_KERNELS = [np.rot90(pattern, turn).copy() for turn in range(4) for pattern in (EDGE, CORNER)]


def thin_strokes(mask: ByteImage) -> ByteImage:
    """Return the strokes one pixel wide. mask must have a blank border."""
    previous_count = None
    while (pixel_count := cv2.countNonZero(mask)) != previous_count:
        previous_count = pixel_count
        for kernel in THINNING_KERNELS:
            mask = cv2.subtract(mask, cv2.morphologyEx(mask, cv2.MORPH_HITMISS, kernel))
    return mask


def list_branches(skeleton: ByteImage) -> list[IndexArray]:
    """Return the contour of each piece between junctions and ends. It runs along the piece and back."""
    window_counts = cv2.filter2D(skeleton // 255, -1, create_kernel(3))
    junctions = cv2.dilate(skeleton * (window_counts > 3), create_kernel(3))
    return list(cv2.findContours(cv2.subtract(skeleton, junctions), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)[0])
