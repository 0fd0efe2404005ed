"""Separates ink from paper, whatever the lighting.

An ink image is 0 on paper and grows to 255 with the share of the light that the ink absorbs.
"""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, create_kernel, resize_by, resize_like

# Strokes are narrower than this share of the image's longer side; shadows and colour bands are wider.
MAX_STROKE_SHARE = 0.008
MIN_CONTRAST = 10
NOISE_FACTOR = 3.2


def extract_ink(gray: ByteImage) -> ByteImage:
    """Return dark print, and also light print on a colour band or in a dark-mode screenshot."""
    kernel = create_kernel(max(9, max(gray.shape) * MAX_STROKE_SHARE))
    smooth = cv2.GaussianBlur(gray, (5, 5), 0)
    light_level = cv2.morphologyEx(smooth, cv2.MORPH_CLOSE, kernel)
    dark_level = cv2.morphologyEx(smooth, cv2.MORPH_OPEN, kernel)
    ink = cv2.subtract(light_level, gray)
    cv2.copyTo(cv2.subtract(gray, dark_level), _find_light_print(smooth, light_level, dark_level), ink)
    # The lower bound keeps the sensor noise of a dark table from being amplified into ink.
    min_level = max(30.0, 0.35 * float(np.percentile(light_level[::16, ::16], 95)))
    return cv2.divide(ink, np.maximum(light_level, np.uint8(min_level)), scale=255)


def binarize_ink(ink: ByteImage, min_threshold: float = 0) -> ByteImage:
    """Return 255 where the ink is near its local peak and well above the local noise or texture."""
    smooth = cv2.GaussianBlur(ink, (3, 3), 0)
    peak = cv2.blur(cv2.dilate(smooth[::2, ::2], create_kernel(9)), (5, 5))
    noise = cv2.blur(cv2.erode(resize_by(smooth, 1 / 8), create_kernel(9)), (7, 7))
    noise_limit = resize_like(cv2.convertScaleAbs(noise, alpha=NOISE_FACTOR, beta=MIN_CONTRAST), peak)
    threshold = cv2.max(cv2.convertScaleAbs(peak, alpha=0.5), noise_limit)
    threshold = np.maximum(threshold, np.uint8(min_threshold))
    return cv2.compare(smooth, resize_like(threshold, smooth), cv2.CMP_GT)


def _find_light_print(gray: ByteImage, light_level: ByteImage, dark_level: ByteImage) -> ByteImage:
    """Return a mask of the print whose ground, the local median, is the darker of its two levels."""
    step = max(1, max(gray.shape) // 300)
    light, dark = (level[::step, ::step].astype(np.int16) for level in (light_level, dark_level))
    # The dilation keeps dark print beside a shadow's edge from taking the shadow for its ground.
    ground = cv2.dilate(cv2.medianBlur(gray[::step, ::step], 13), create_kernel(5))
    is_light_print = (light - ground > 3 * np.abs(ground - dark)) & (light - ground > 0.2 * light + 10)
    return resize_like(cv2.dilate(is_light_print.astype(np.uint8), create_kernel(7)), gray)
