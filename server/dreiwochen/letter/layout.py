"""Recognised words and their positions, in pixels of the upright page."""

from collections.abc import Iterable
from dataclasses import dataclass


@dataclass(frozen=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top


@dataclass(frozen=True)
class Word:
    text: str
    box: Box
    # Tesseract's scale, 0 to 100.
    confidence: float = 100


@dataclass(frozen=True)
class Line:
    """At least one word, from left to right."""

    words: tuple[Word, ...]

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def box(self) -> Box:
        return enclose_boxes(word.box for word in self.words)


@dataclass(frozen=True)
class TextPage:
    """The lines of one page, in Tesseract's reading order."""

    lines: tuple[Line, ...]
    width: int
    height: int

    @property
    def text(self) -> str:
        return "\n".join(line.text for line in self.lines)


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    """Return the smallest box around `boxes`, which must not be empty."""
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
