"""Separates ink from paper, whatever the lighting.

An ink image is 0 on paper and grows to 255 with the share of the light that the ink absorbs.
"""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, create_kernel, resize_by, resize_like

# Strokes are narrower than this share of the image's longer side; shadows and colour bands are wider.
MAX_STROKE_SHARE = 0.008
MIN_CONTRAST = 14
MIN_LIGHT_INK_CONTRAST = 50


def extract_dark_ink(gray: ByteImage, max_stroke_width: float | None = None) -> ByteImage:
    kernel = create_kernel(max(9, max_stroke_width or max(gray.shape) * MAX_STROKE_SHARE))
    paper = cv2.morphologyEx(cv2.GaussianBlur(gray, (5, 5), 0), cv2.MORPH_CLOSE, kernel)
    return _divide_by_brightness(cv2.subtract(paper, gray), paper)


def extract_light_ink(gray: ByteImage) -> ByteImage:
    """Return print that is lighter than its ground, as on a letterhead's colour band or in dark mode."""
    ground = resize_like(cv2.medianBlur(resize_by(gray, 300 / max(gray.shape)), 11), gray)
    kernel = create_kernel(max(9, max(gray.shape) * MAX_STROKE_SHARE))
    ground = cv2.max(ground, cv2.morphologyEx(gray, cv2.MORPH_OPEN, kernel))
    return _divide_by_brightness(cv2.subtract(gray, ground), gray)


def binarize_ink(ink: ByteImage, min_contrast: int = MIN_CONTRAST) -> ByteImage:
    """Return 255 where the ink is near its local peak and well above the local noise or texture."""
    smooth = cv2.GaussianBlur(ink, (3, 3), 0)
    peak = cv2.blur(cv2.dilate(smooth[::2, ::2], create_kernel(9)), (5, 5))
    noise = cv2.blur(cv2.erode(resize_by(smooth, 1 / 8), create_kernel(5)), (7, 7))
    noise_limit = resize_like(cv2.convertScaleAbs(noise, alpha=4, beta=min_contrast), peak)
    threshold = cv2.max(cv2.convertScaleAbs(peak, alpha=0.55), noise_limit)
    return cv2.compare(smooth, resize_like(threshold, smooth), cv2.CMP_GT)


def _divide_by_brightness(difference: ByteImage, brightness: ByteImage) -> ByteImage:
    # The lower bound keeps the sensor noise of a dark table from being amplified into ink.
    min_brightness = max(30.0, 0.35 * float(np.percentile(brightness[::16, ::16], 95)))
    return cv2.divide(difference, np.maximum(brightness, np.uint8(min_brightness)), scale=255)
