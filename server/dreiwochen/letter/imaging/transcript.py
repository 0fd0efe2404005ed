"""One attempt at reading the lines of a page."""

from dataclasses import dataclass

import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.geometry import PageGeometry
from dreiwochen.letter.imaging.lines import LineTrack
from dreiwochen.letter.imaging.strips import Strip
from dreiwochen.letter.imaging.tesseract import recognize_lines
from dreiwochen.letter.layout import Word

MIN_SURE_CONFIDENCE = 70


@dataclass(frozen=True, eq=False)
class LineReading:
    strip: Strip
    # With boxes on the rectified page; empty if nothing was recognised.
    words: tuple[Word, ...]

    @property
    def track(self) -> LineTrack:
        return self.strip.track

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def sure_character_count(self) -> int:
        return sum(len(word.text) for word in self.words if is_sure(word))

    @property
    def sure_share(self) -> float:
        sure_count = sum(len(word.text) for word in self.words if word.confidence >= MIN_SURE_CONFIDENCE)
        return sure_count / max(1, sum(len(word.text) for word in self.words))


@dataclass(frozen=True)
class Transcript:
    # The source's ink image that the lines were cut from.
    ink: ByteImage
    geometry: PageGeometry
    lines: list[LineReading]

    @property
    def sure_character_count(self) -> int:
        return sum(line.sure_character_count for line in self.lines)

    @property
    def sure_share(self) -> float:
        """The share of all that looks like print which was read with confidence."""
        return _average_sure_share(self.lines)

    @property
    def sharpness(self) -> float:
        """The sure share of the lines that are certainly text. Clutter around the page does not lower it."""
        return _average_sure_share([line for line in self.lines if line.sure_character_count])


def _average_sure_share(lines: list[LineReading]) -> float:
    """Small and faint lines, such as a footer, count little."""
    lines = [line for line in lines if line.track.is_long]
    weights = [line.strip.prominence * line.track.cap_height for line in lines]
    return float(np.average([line.sure_share for line in lines], weights=weights)) if lines else 0


def is_sure(word: Word) -> bool:
    """Short words do not count, since Tesseract confidently reads one or two letters into any mark."""
    return word.confidence >= MIN_SURE_CONFIDENCE and sum(map(str.isalnum, word.text)) >= 3


def read_strips(strips: list[Strip]) -> list[LineReading]:
    readings = recognize_lines([strip.image for strip in strips])
    return [
        LineReading(strip, strip.locate_words(words)) for strip, words in zip(strips, readings, strict=True)
    ]
