"""Splits recognised lines into columns, and finds a segment's neighbours on the page."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby, pairwise
from statistics import median

from dreiwochen.letter.layout import Box, Line, TextPage, Word, enclose_boxes
from dreiwochen.letter.text.spelling import normalize_word

# A gap wider than this many word heights separates two columns.
COLUMN_GAP = 2.5
# Bounds that keep neighbour searches linear in the page count. A dense page has 150 segments.
MAX_SEGMENTS_PER_PAGE = 400
MAX_WORDS_PER_SEGMENT = 60
MIN_WORDS_IN_PROSE = 7
MIN_LOWER_CASE_WORDS_IN_PROSE = 4
# OCR reads the grain of a table as a few letters with a confidence below this.
NOISE_CONFIDENCE = 65
MAX_NOISE_LENGTH = 4
MIN_SPACED_LETTER_COUNT = 5


@dataclass(frozen=True, eq=False)
class Segment:
    """The words of one line that belong to one column."""

    page_index: int
    line: Line
    box: Box
    word_height: float
    # One entry for each word of `line`; "" for punctuation.
    normalized_words: tuple[str, ...]

    @cached_property
    def text(self) -> str:
        """Normalised; `line.text` is the printed spelling."""
        return " ".join(filter(None, self.normalized_words))

    @property
    def word_count(self) -> int:
        return len(self.text.split())

    @property
    def center_y(self) -> float:
        return (self.box.top + self.box.bottom) / 2

    @property
    def is_prose(self) -> bool:
        """A letterhead line is long too, but has few lower-case words."""
        lower_case_count = sum(word.text.isalpha() and word.text.islower() for word in self.line.words)
        return self.word_count >= MIN_WORDS_IN_PROSE and lower_case_count >= MIN_LOWER_CASE_WORDS_IN_PROSE


def split_segments(page: TextPage, page_index: int) -> list[Segment]:
    lines = [line for line in page.lines if line.words and not _is_noise(line)][:MAX_SEGMENTS_PER_PAGE]
    segments = []
    for line in _join_fragments(lines):
        for words in map(_join_spaced_letters, _split_columns(line)):
            texts = tuple(normalize_word(word.text) for word in words)
            if any(texts):
                column = Line(tuple(words))
                segments.append(Segment(page_index, column, column.box, _get_word_height(column), texts))
    return segments[:MAX_SEGMENTS_PER_PAGE]


def find_segment_below(segment: Segment, others: Iterable[Segment], max_lines: float = 2) -> Segment | None:
    below = [other for other in others if is_below(other, segment, max_lines)]
    return min(below, key=lambda other: other.box.top, default=None)


def find_segment_above(segment: Segment, others: Iterable[Segment], max_lines: float = 2) -> Segment | None:
    above = [other for other in others if is_below(segment, other, max_lines)]
    return max(above, key=lambda other: other.box.top, default=None)


def find_segment_left(segment: Segment, others: Iterable[Segment]) -> Segment | None:
    left = [other for other in others if is_same_row(other, segment) and other.box.right <= segment.box.left]
    return max(left, key=lambda other: other.box.right, default=None)


def is_same_row(first: Segment, second: Segment) -> bool:
    tolerance = 0.6 * max(first.word_height, second.word_height)
    return first.page_index == second.page_index and abs(first.center_y - second.center_y) <= tolerance


def is_below(lower: Segment, upper: Segment, max_lines: float) -> bool:
    """Return whether `lower` is in the column of `upper`, at most `max_lines` word heights below it."""
    return (
        lower.page_index == upper.page_index
        and lower.center_y > upper.center_y
        and not is_same_row(lower, upper)
        and lower.box.top - upper.box.bottom <= max_lines * max(lower.word_height, upper.word_height)
        and lower.box.left < upper.box.right
        and upper.box.left < lower.box.right
    )


def _get_word_height(line: Line) -> float:
    return max(1, median(word.box.height for word in line.words))


def _is_noise(line: Line) -> bool:
    return len(line.text) <= MAX_NOISE_LENGTH and all(
        word.confidence < NOISE_CONFIDENCE for word in line.words
    )


def _join_fragments(lines: Sequence[Line]) -> list[Line]:
    """Append a piece of a line that OCR returned as a block of its own to the line that it continues."""
    joined: list[Line] = []
    for line in lines:
        index = next((index for index, other in enumerate(joined) if _is_continued_by(other, line)), None)
        if index is None:
            joined.append(line)
        else:
            joined[index] = Line(joined[index].words + line.words)
    return joined


def _is_continued_by(line: Line, fragment: Line) -> bool:
    last_box, first_box = line.words[-1].box, fragment.words[0].box
    height = max(last_box.height, first_box.height)
    overlap = min(last_box.bottom, first_box.bottom) - max(last_box.top, first_box.top)
    gap = first_box.left - last_box.right
    if overlap < height / 2 or gap < 0:
        return False
    # Two long lines side by side are the columns of a bilingual letter.
    is_line_end = len(fragment.words) < MIN_WORDS_IN_PROSE <= len(line.words)
    return is_line_end or gap <= height


def _split_columns(line: Line) -> Iterator[list[Word]]:
    max_gap = COLUMN_GAP * _get_word_height(line)
    column = [line.words[0]]
    for previous, word in pairwise(line.words):
        if word.box.left - previous.box.right > max_gap or len(column) == MAX_WORDS_PER_SEGMENT:
            yield column
            column = []
        column.append(word)
    yield column


def _join_spaced_letters(words: Sequence[Word]) -> list[Word]:
    """Read a letter-spaced title ("K Ü N D I G U N G") as one word."""
    joined: list[Word] = []
    for is_letter, group in groupby(words, key=lambda word: len(word.text) == 1 and word.text.isalpha()):
        run = list(group)
        if is_letter and len(run) >= MIN_SPACED_LETTER_COUNT:
            box = enclose_boxes([word.box for word in run])
            run = [Word("".join(word.text for word in run), box, min(word.confidence for word in run))]
        joined += run
    return joined
