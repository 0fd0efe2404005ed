"""Reads the lines with a doubtful date again, because one wrong digit changes the verdict."""

import math
import re
from dataclasses import replace
from itertools import islice

from dreiwochen.letter.imaging.strips import cut_strip
from dreiwochen.letter.imaging.transcript import LineReading, Transcript, read_strips
from dreiwochen.letter.layout import Word

# Parts of 31.03.2027, 2027-03-31, 31. März and März 2027, also when a digit is misread.
DATE_PART = re.compile(r"\d[.,/-]\w{1,2}[.,/-]\w|^\d{1,2}[.,]$|^20\d\d\W?$")
MIN_TRUSTED_CONFIDENCE = 90
MIN_TRUSTED_SHARE = 0.9
# The confidence that a part of a date needs, by the number of readings that agree on it.
CONFIDENCES_BY_VOTES = {2: 60, 3: 0}
# On a blurred page all readings can make the same mistake, so agreement is not enough.
BLURRED_CONFIDENCES_BY_VOTES = {2: 85, 3: 75}
MAX_BLURRED_SHARE = 0.65
MAX_LINE_COUNT = 12
# Character widths for the further readings. Tesseract's errors change with them, its right readings do not.
STRETCHES = (0.9, 1.35)


def verify_dates(transcript: Transcript) -> Transcript:
    """Return the transcript with the best of three readings of each such line.

    A part of a date that the other readings do not confirm gets the confidence 0.
    """
    min_confidence = MIN_TRUSTED_CONFIDENCE if transcript.sure_share >= MIN_TRUSTED_SHARE else 100
    doubtful = [
        line
        for line in transcript.lines
        if any(word.confidence < min_confidence for word in _get_date_parts(line))
    ][:MAX_LINE_COUNT]
    strips = [
        cut_strip(transcript.ink, transcript.geometry, line.track, stretch)
        for line in doubtful
        for stretch in STRETCHES
    ]
    is_blurred = transcript.sure_share < MAX_BLURRED_SHARE
    min_confidences = BLURRED_CONFIDENCES_BY_VOTES if is_blurred else CONFIDENCES_BY_VOTES
    further_readings = iter(read_strips(strips))
    revised = {
        line: _vote([line, *islice(further_readings, len(STRETCHES))], min_confidences) for line in doubtful
    }
    return replace(transcript, lines=[revised.get(line, line) for line in transcript.lines])


def _get_date_parts(line: LineReading) -> list[Word]:
    return [word for word in line.words if DATE_PART.search(word.text)]


def _vote(readings: list[LineReading], min_confidences: dict[int, int]) -> LineReading:
    def count_votes(word: Word) -> int:
        pattern = r"\W*".join(filter(str.isalnum, word.text))
        return sum(bool(re.search(rf"(?<!\d){pattern}(?!\d)", reading.text)) for reading in readings)

    def rank_reading(reading: LineReading) -> tuple[int, float]:
        confirmation_count = sum(count_votes(word) - 1 for word in _get_date_parts(reading))
        return confirmation_count, sum(len(word.text) * word.confidence for word in reading.words)

    def is_confirmed(word: Word) -> bool:
        return word.confidence >= min_confidences.get(count_votes(word), math.inf)

    best = max(readings, key=rank_reading)
    unconfirmed = [word for word in _get_date_parts(best) if not is_confirmed(word)]
    return replace(
        best, words=tuple(replace(word, confidence=0) if word in unconfirmed else word for word in best.words)
    )
