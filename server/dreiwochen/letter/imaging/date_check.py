"""Reads the lines with a doubtful date again, because one wrong digit changes the verdict."""

import re
from dataclasses import replace
from itertools import islice

import numpy as np

from dreiwochen.letter.imaging.strips import cut_strip
from dreiwochen.letter.imaging.transcript import LineReading, Transcript, read_strips
from dreiwochen.letter.layout import Word

# Parts of 31.03.2027, 2027-03-31, 31. März and März 2027, also when a digit is misread.
DATE_PART = re.compile(r"\d[.,/-]\w{1,2}[.,/-]\w|^\d{1,2}[.,]$|^20\d\d\W?$")
MIN_TRUSTED_CONFIDENCE = 90
MIN_TRUSTED_SHARPNESS = 0.9
# The confidence that a part of a date needs if only two of the three readings agree on it.
MIN_MAJORITY_CONFIDENCE = 60
# On a blurred page all readings can make the same mistake, so the confidence that they need together
# rises as the sharpness falls.
SHARPNESS_RANGE = (0.55, 1)
MIN_AGREED_CONFIDENCES = (95, 0)
MAX_LINE_COUNT = 12
# Character widths for the further readings. Tesseract's errors change with them, its right readings do not.
STRETCHES = (0.9, 1.35)


def verify_dates(transcript: Transcript) -> Transcript:
    """Return the transcript with the best of three readings of each such line.

    A part of a date that the other readings do not confirm gets the confidence 0.
    """
    trusted_confidence = MIN_TRUSTED_CONFIDENCE if transcript.sharpness >= MIN_TRUSTED_SHARPNESS else 100
    doubtful = [
        line
        for line in transcript.lines
        if any(word.confidence < trusted_confidence for word in _get_date_parts(line))
    ][:MAX_LINE_COUNT]
    strips = [
        cut_strip(transcript.ink, transcript.geometry, line.track, stretch)
        for line in doubtful
        for stretch in STRETCHES
    ]
    min_confidence = float(np.interp(transcript.sharpness, SHARPNESS_RANGE, MIN_AGREED_CONFIDENCES))
    further_readings = iter(read_strips(strips))
    revised = {
        line: _select_reading([line, *islice(further_readings, len(STRETCHES))], min_confidence)
        for line in doubtful
    }
    return replace(transcript, lines=[revised.get(line, line) for line in transcript.lines])


def _get_date_parts(line: LineReading) -> list[Word]:
    return [word for word in line.words if DATE_PART.search(word.text)]


def _select_reading(readings: list[LineReading], min_confidence: float) -> LineReading:
    def count_votes(word: Word) -> int:
        pattern = r"\W*".join(filter(str.isalnum, word.text))
        return sum(bool(re.search(rf"(?<!\d){pattern}(?!\d)", reading.text)) for reading in readings)

    def rank_reading(reading: LineReading) -> tuple[int, float]:
        confirmation_count = sum(count_votes(word) - 1 for word in _get_date_parts(reading))
        return confirmation_count, sum(len(word.text) * word.confidence for word in reading.words)

    def is_confirmed(word: Word) -> bool:
        min_vote_count = 2 if word.confidence >= MIN_MAJORITY_CONFIDENCE else len(readings)
        return word.confidence >= min_confidence and count_votes(word) >= min_vote_count

    best = max(readings, key=rank_reading)
    unconfirmed = [word for word in _get_date_parts(best) if not is_confirmed(word)]
    return replace(
        best, words=tuple(replace(word, confidence=0) if word in unconfirmed else word for word in best.words)
    )
