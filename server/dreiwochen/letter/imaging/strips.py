"""Cuts each printed line out of the photo as a straight strip of one size and contrast."""

from dataclasses import dataclass

import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, sample_image
from dreiwochen.letter.imaging.lines import LineTrack
from dreiwochen.letter.imaging.perspective import PageGeometry
from dreiwochen.letter.layout import Box, Line, Word

STRIP_HEIGHT = 48
# Extents of a strip, in cap heights.
ABOVE_BASELINE = 1.5
BELOW_BASELINE = 0.6
SIDE_MARGIN = 0.25


@dataclass(frozen=True)
class Strip:
    track: LineTrack
    # Dark text on white.
    image: ByteImage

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
    return Strip(track, (255 - 255 * darkness).astype(np.uint8))


def _get_column_range(track: LineTrack) -> tuple[float, float]:
    margin = SIDE_MARGIN * track.cap_height
    return track.xs[0] - margin, track.xs[-1] + margin
