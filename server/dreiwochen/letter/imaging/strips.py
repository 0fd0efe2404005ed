"""Cuts each printed line out of the photo as a straight strip of one size and contrast."""

from dataclasses import dataclass

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import (
    ByteImage,
    FloatArray,
    compute_weighted_median,
    create_kernel,
    sample_image,
)
from dreiwochen.letter.imaging.geometry import PageGeometry
from dreiwochen.letter.imaging.lines import MIN_CAP_HEIGHT, LineTrack
from dreiwochen.letter.layout import Box, Word

STRIP_HEIGHT = 48
# Extents of a strip, in cap heights.
ABOVE_BASELINE = 1.5
BELOW_BASELINE = 0.6
SIDE_MARGIN = 0.25
MAX_GROUND_SHARE = 0.45
MIN_RELATIVE_CONTRAST = 0.2
MIN_STEM_RATIO = 0.5


@dataclass(frozen=True)
class Strip:
    track: LineTrack
    # Dark text on white.
    image: ByteImage
    # Mean ink values beside the line and between its baseline and x-height. Blur hardly changes them.
    ground_level: float
    body_level: float

    @property
    def contrast(self) -> float:
        return self.body_level - self.ground_level

    @property
    def prominence(self) -> float:
        return self.contrast**2 * self.track.width

    def resembles_print(self) -> bool:
        """Tell print from wood grain, fabric and edges, which have a rough ground or no upright strokes."""
        if self.track.cap_height < MIN_CAP_HEIGHT or self.ground_level >= MAX_GROUND_SHARE * self.body_level:
            return False
        rows = self.image[STRIP_HEIGHT // 5 : -STRIP_HEIGHT // 6].astype(np.int16)
        return bool(
            np.abs(np.diff(rows, axis=1)).sum() > MIN_STEM_RATIO * np.abs(np.diff(rows, axis=0)).sum()
        )

    def locate_words(self, words: list[Word]) -> tuple[Word, ...]:
        """Return the words with their boxes moved from the strip to the rectified page."""
        start, end = _get_column_range(self.track)
        step = (end - start) / self.image.shape[1]
        located = []
        for word in words:
            left = max(start + word.box.left * step, self.track.xs[0])
            right = max(left + 1, min(start + word.box.right * step, self.track.xs[-1]))
            baseline = float(np.interp((left + right) / 2, self.track.xs, self.track.ys))
            top, bottom = baseline - self.track.cap_height, baseline + 0.25 * self.track.cap_height
            box = Box(round(left), round(top), round(right), round(bottom))
            located.append(Word(word.text, box, word.confidence))
        return tuple(located)


def cut_strip(ink: ByteImage, geometry: PageGeometry, track: LineTrack, stretch: float = 1.05) -> Strip:
    """Sample the source's ink image along track. stretch widens the characters."""
    offsets = np.linspace(-ABOVE_BASELINE, BELOW_BASELINE, STRIP_HEIGHT) * track.cap_height
    xs = np.arange(*_get_column_range(track), (offsets[1] - offsets[0]) / stretch)
    ys = np.interp(xs, track.xs, track.ys) + offsets[:, None]
    points = np.stack(np.broadcast_arrays(xs, ys), axis=-1, dtype=np.float32)
    samples = sample_image(ink, points, geometry.page_to_source)
    row_levels = samples.mean(axis=1)
    body_level = float(row_levels[(offsets < 0) & (offsets > -0.7 * track.cap_height)].mean())
    ground_level = float(np.sort(row_levels)[STRIP_HEIGHT // 5])
    return Strip(track, _enhance_samples(samples), ground_level, body_level)


def _enhance_samples(samples: FloatArray) -> ByteImage:
    """Suppress noise finer than a stroke, sharpen, and stretch the contrast to black on white."""
    samples = _subtract_rules(samples)
    filtered = 1.8 * cv2.GaussianBlur(samples, (5, 5), 1) - 0.8 * cv2.GaussianBlur(samples, (15, 15), 3.5)
    paper, full_ink = np.percentile(filtered[::2, ::3], [50, 97]).tolist()
    darkness = np.clip((filtered - paper) / max(full_ink - paper, 1), 0, 1)
    image: ByteImage = (255 - 255 * darkness).astype(np.uint8)
    return image


def _subtract_rules(samples: FloatArray) -> FloatArray:
    """Remove a fold or an underline. The runs of blurred print are as long, but thicker or fainter."""
    long_runs = cv2.morphologyEx(samples, cv2.MORPH_OPEN, create_kernel(2 * STRIP_HEIGHT, 1))
    rules = cv2.morphologyEx(long_runs, cv2.MORPH_TOPHAT, create_kernel(1, STRIP_HEIGHT // 4))
    return samples - rules if rules.max() > 0.25 * samples.max() else samples


def _get_column_range(track: LineTrack) -> tuple[float, float]:
    margin = SIDE_MARGIN * track.cap_height
    return track.xs[0] - margin, track.xs[-1] + margin


def select_printed_strips(strips: list[Strip]) -> list[Strip]:
    """Drop clutter, and print much fainter than the page's, such as the back showing through."""
    strips = [strip for strip in strips if strip.resembles_print()]
    if not strips:
        return []
    contrasts, prominences = np.array([(strip.contrast, strip.prominence) for strip in strips]).T
    min_contrast = MIN_RELATIVE_CONTRAST * compute_weighted_median(contrasts, prominences)
    return [strip for strip in strips if strip.contrast > min_contrast]
