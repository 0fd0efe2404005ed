"""Cuts each printed line out of the photo as a straight strip of one size and contrast."""

from dataclasses import dataclass

import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, compute_weighted_median, sample_image
from dreiwochen.letter.imaging.lines import LineTrack
from dreiwochen.letter.imaging.perspective import PageGeometry
from dreiwochen.letter.layout import Box, Line, Word

STRIP_HEIGHT = 48
# Extents of a strip, in cap heights.
ABOVE_BASELINE = 1.5
BELOW_BASELINE = 0.6
SIDE_MARGIN = 0.25
MIN_CAP_HEIGHT = 7
MAX_PAPER_SHARE = 0.2
MIN_STEM_RATIO = 0.5


@dataclass(frozen=True)
class Strip:
    track: LineTrack
    # Dark text on white.
    image: ByteImage
    # Ink values of the ground and of the strokes.
    paper_level: float
    ink_level: float

    def resembles_print(self) -> bool:
        """Tell print from wood grain, fabric and edges, which have a rough ground or no upright strokes."""
        if self.track.cap_height < MIN_CAP_HEIGHT or self.paper_level > MAX_PAPER_SHARE * self.ink_level:
            return False
        rows = self.image[STRIP_HEIGHT // 5 : -STRIP_HEIGHT // 6].astype(np.int16)
        return bool(
            np.abs(np.diff(rows, axis=1)).sum() > MIN_STEM_RATIO * np.abs(np.diff(rows, axis=0)).sum()
        )

    def locate_words(self, words: list[Word]) -> Line:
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
        return Line(tuple(located))


def cut_strip(ink: ByteImage, geometry: PageGeometry, track: LineTrack, stretch: float = 1.1) -> Strip:
    """Sample the source's ink image along track. stretch widens the characters."""
    offsets = np.linspace(-ABOVE_BASELINE, BELOW_BASELINE, STRIP_HEIGHT) * track.cap_height
    xs = np.arange(*_get_column_range(track), (offsets[1] - offsets[0]) / stretch)
    ys = np.interp(xs, track.xs, track.ys) + offsets[:, None]
    samples = sample_image(ink, np.stack(np.broadcast_arrays(xs, ys), axis=-1), geometry.page_to_source)
    paper, full_ink = np.percentile(samples[:, ::3], [50, 98])
    darkness = np.clip((samples - paper) / max(full_ink - paper, 1), 0, 1)
    return Strip(track, (255 - 255 * darkness).astype(np.uint8), paper, full_ink)


def _get_column_range(track: LineTrack) -> tuple[float, float]:
    margin = SIDE_MARGIN * track.cap_height
    return track.xs[0] - margin, track.xs[-1] + margin


def select_printed_strips(strips: list[Strip]) -> list[Strip]:
    """Drop clutter, and print much fainter than the page's, such as the back showing through."""
    strips = [strip for strip in strips if strip.resembles_print()]
    if not strips:
        return []
    levels = np.array([strip.ink_level for strip in strips])
    typical_level = compute_weighted_median(levels, levels**2 * [strip.track.width for strip in strips])
    return [strip for strip in strips if strip.ink_level > 0.25 * typical_level]
