"""Input and output of the letter reader."""

from dataclasses import dataclass
from typing import Literal

from pydantic import BaseModel

from dreiwochen.rules.facts import LetterFacts

MAX_PAGE_COUNT = 6

PageProblem = Literal["blurred", "dark", "cut_off", "no_text"]
# x and y as fractions of the page image's width and height, after its EXIF orientation is applied.
Point = tuple[float, float]


@dataclass(frozen=True)
class PageSource:
    """A JPEG or PNG file, or the page at `pdf_page_index` of a PDF file."""

    content: bytes
    pdf_page_index: int | None = None


class Highlight(BaseModel):
    """A quadrilateral around one line of a passage, or around the signature area."""

    page_index: int
    corners: list[Point]


class PageReading(BaseModel):
    # Clockwise degrees (0, 90, 180 or 270) that turn the page image upright.
    rotation: int = 0
    problem: PageProblem | None = None


class LetterReading(BaseModel):
    facts: LetterFacts
    text: str
    # One entry for each PageSource, in input order.
    pages: list[PageReading]
    # The passages behind the facts, keyed by LetterFacts field name.
    evidence: dict[str, list[Highlight]]
