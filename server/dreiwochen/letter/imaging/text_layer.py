"""Takes a PDF's own text for the printed lines that it covers, in place of OCR.

Lines are always found in the rendered image. Text that does not show is thus ignored, and a letterhead that
is only a picture is still read.
"""

from collections.abc import Sequence

import numpy as np
from rapidfuzz import fuzz

from dreiwochen.core.pdf import PdfWord
from dreiwochen.letter.imaging.arrays import transform_points
from dreiwochen.letter.imaging.geometry import PageGeometry
from dreiwochen.letter.imaging.strips import Strip
from dreiwochen.letter.imaging.transcript import LineReading, read_strips
from dreiwochen.letter.layout import Box, Word

MIN_COVERED_SHARE = 0.7
SAMPLE_LINE_COUNT = 2
MIN_SAMPLE_SIMILARITY = 90


def read_strips_with_text_layer(
    strips: list[Strip], geometry: PageGeometry, pdf_words: Sequence[PdfWord]
) -> list[LineReading]:
    words = [_locate_word(word, geometry) for word in pdf_words]
    matches = [_match_words(strip, words) for strip in strips]
    covered = [line for line in matches if _is_covered(line)]
    # A font without a usable character map yields wrong letters, so OCR checks the longest lines.
    samples = sorted(covered, key=lambda line: -len(line.text))[:SAMPLE_LINE_COUNT]
    readings = read_strips(
        [line.strip for line in samples + [line for line in matches if line not in covered]]
    )
    is_layer_right = all(
        fuzz.ratio(sample.text, reading.text) >= MIN_SAMPLE_SIMILARITY
        for sample, reading in zip(samples, readings, strict=False)
    )
    uncovered = readings[len(samples) :]
    return uncovered + (covered if is_layer_right else read_strips([line.strip for line in covered]))


def _locate_word(word: PdfWord, geometry: PageGeometry) -> Word:
    pixels = np.array(word.corners) * (geometry.source_width, geometry.source_height)
    corners = transform_points(pixels, np.linalg.inv(geometry.page_to_source)).round().astype(int)
    return Word(word.text, Box(*corners.min(axis=0).tolist(), *corners.max(axis=0).tolist()))


def _match_words(strip: Strip, words: list[Word]) -> LineReading:
    track = strip.track
    matches = []
    for word in words:
        box = word.box
        if box.right > track.xs[0] - track.cap_height / 2 and box.left < track.xs[-1] + track.cap_height / 2:
            middle = np.interp(box.left, track.xs, track.ys) - track.cap_height / 3
            if box.top < middle < box.bottom:
                matches.append(word)
    return LineReading(strip, tuple(sorted(matches, key=lambda word: word.box.left)))


def _is_covered(line: LineReading) -> bool:
    """Too much width means a second, hidden text in the same place."""
    covered_share = sum(word.box.width for word in line.words) / line.track.width
    return MIN_COVERED_SHARE < covered_share < 1.2 and line.text.isprintable()
