"""Array types and small operations that the imaging steps share."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's stubs do not keep the element type, so the aliases only document it.
ByteImage = NDArray[Any]
FloatArray = NDArray[Any]
IndexArray = NDArray[Any]


def resize_by(image: ByteImage, scale: float) -> ByteImage:
    height, width = image.shape[:2]
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_LINEAR)


def resize_like(image: ByteImage, reference: ByteImage) -> ByteImage:
    return cv2.resize(image, (reference.shape[1], reference.shape[0]), interpolation=cv2.INTER_LINEAR)


def create_kernel(width: float, height: float | None = None) -> ByteImage:
    """Return a rectangular structuring element with odd sides; it is square if height is None."""
    return np.ones((int(height or width) | 1, int(width) | 1), np.uint8)


def compute_weighted_median(values: FloatArray, weights: FloatArray) -> float:
    return float(np.quantile(values, 0.5, weights=weights, method="inverted_cdf"))


def transform_points(points: FloatArray, homography: FloatArray) -> FloatArray:
    return cv2.perspectiveTransform(np.asarray(points, np.float64).reshape(-1, 1, 2), homography)[:, 0]


def sample_image(image: ByteImage, points: FloatArray, homography: FloatArray) -> FloatArray:
    """Return the image's values at a 2-D grid of points, which homography maps to the image's pixels."""
    pixels = cv2.perspectiveTransform(points.astype(np.float32, copy=False), homography)
    return cv2.remap(image, pixels[..., 0], pixels[..., 1], cv2.INTER_CUBIC).astype(np.float32)
