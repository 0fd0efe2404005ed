"""Undoes camera shake and defocus by blind deconvolution.

Sharp print has two levels, paper and ink. The estimate alternates between the two-level image that best
explains a patch of the photo and the blur kernel that best turns that image into the patch.
"""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, resize_by
from dreiwochen.letter.imaging.glyphs import Glyphs

PATCH_SIDE = 256
KERNEL_RADIUS = 10
ITERATION_COUNT = 14
# Weight of the previous two-level image against the photo in each step.
PRIOR_WEIGHT = 0.01


def deblur_ink(ink: ByteImage, glyphs: Glyphs) -> ByteImage:
    """Apply the Wiener filter of the estimated blur, damped according to the noise."""
    patch = _select_densest_patch(ink, glyphs)
    # Noise lifts the ink value of blank paper in proportion to its amplitude.
    paper_level = np.percentile(cv2.blur(patch, (5, 5)), 25)
    shape = (64, 64)
    transfer = _compute_transfer(_estimate_kernel(patch - paper_level), shape)
    damping = 0.01 + 4 * (paper_level / glyphs.ink_level) ** 2
    inverse = transfer.conj() / (abs(transfer) ** 2 + damping * _compute_gradient_power(shape))
    # filter2D correlates, so the filter is mirrored.
    return cv2.filter2D(ink, -1, np.fft.fftshift(np.fft.irfft2(inverse.conj())))


def _select_densest_patch(ink: ByteImage, glyphs: Glyphs) -> FloatArray:
    step = 16
    density = cv2.blur(resize_by(glyphs.ink, 1 / step).astype(np.float32), (PATCH_SIDE // step,) * 2)
    column, row = cv2.minMaxLoc(density)[3]
    center = (column * step + 0.5, row * step + 0.5)
    return cv2.getRectSubPix(ink, (PATCH_SIDE, PATCH_SIDE), center).astype(np.float32)


def _estimate_kernel(patch: FloatArray) -> FloatArray:
    # Fading the borders keeps the Fourier transform from seeing edges there.
    ramp = np.minimum(1, np.minimum(np.arange(PATCH_SIDE), np.arange(PATCH_SIDE)[::-1]) / 24)
    blurred = sharp = np.fft.rfft2((patch * np.outer(ramp, ramp)).astype(np.float32))
    gradient_power = _compute_gradient_power(patch.shape)
    side = 2 * KERNEL_RADIUS + 1
    profile: FloatArray = cv2.getGaussianKernel(side, 1.5, cv2.CV_32F)
    kernel: FloatArray = profile @ profile.T
    for _ in range(ITERATION_COUNT):
        transfer = _compute_transfer(kernel, patch.shape)
        for _ in range(3):
            sharp = (transfer.conj() * blurred + PRIOR_WEIGHT * sharp) / (abs(transfer) ** 2 + PRIOR_WEIGHT)
            sharp = np.fft.rfft2(_push_to_two_levels(np.fft.irfft2(sharp)))
        power = abs(sharp) ** 2 * gradient_power
        kernel = np.fft.irfft2(sharp.conj() * blurred * gradient_power / (power + 0.02 * power.mean() + 1))
        kernel = np.roll(kernel, KERNEL_RADIUS, (0, 1))[:side, :side]
        kernel = np.where(kernel > 0.08 * kernel.max(), kernel, 0) + 1e-9
        kernel /= kernel.sum()
    return kernel


def _push_to_two_levels(image: FloatArray) -> FloatArray:
    ink_level = float(np.percentile(image[::3, ::3], 97))
    pushed: FloatArray = np.clip((image - 0.3 * ink_level) / 0.4, 0, ink_level)
    return pushed


def _compute_transfer(kernel: FloatArray, shape: tuple[int, ...]) -> FloatArray:
    padded = np.zeros(shape, np.float32)
    padded[: len(kernel), : len(kernel)] = kernel
    return np.fft.rfft2(np.roll(padded, -KERNEL_RADIUS, (0, 1)))


def _compute_gradient_power(shape: tuple[int, ...]) -> FloatArray:
    rows, columns = np.fft.fftfreq(shape[0])[:, None], np.fft.rfftfreq(shape[1])
    power: FloatArray = 4 * np.sin(np.pi * rows) ** 2 + 4 * np.sin(np.pi * columns) ** 2
    return power.astype(np.float32)
