"""Turns one page image into lines of words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np

from dreiwochen.core.pdf import PdfWord
from dreiwochen.letter.imaging.arrays import ByteImage, resize_by
from dreiwochen.letter.imaging.date_check import verify_dates
from dreiwochen.letter.imaging.geometry import PageGeometry
from dreiwochen.letter.imaging.glyphs import Glyphs, find_glyphs
from dreiwochen.letter.imaging.ink import extract_ink
from dreiwochen.letter.imaging.legibility import find_page_problem
from dreiwochen.letter.imaging.lines import find_line_tracks
from dreiwochen.letter.imaging.paper import PaperMasks, find_paper
from dreiwochen.letter.imaging.perspective import estimate_geometry
from dreiwochen.letter.imaging.reading_order import sort_lines
from dreiwochen.letter.imaging.strips import Strip, cut_strip, select_printed_strips
from dreiwochen.letter.imaging.text_layer import read_strips_with_text_layer
from dreiwochen.letter.imaging.transcript import LineReading, Transcript, read_strips
from dreiwochen.letter.layout import Line, TextPage, Word
from dreiwochen.letter.reading import PageProblem

# Larger print, as in a close-up, is reduced first.
MAX_GLYPH_SIZE = 26
# Below this sure share the ascenders may have misled, as in a text in capitals, and the page is turned over.
MIN_SHARE_FOR_UPRIGHT = 0.3
MIN_CONFIDENCES_BY_LENGTH = (100, 100, 90, 65, 35)
# What Tesseract makes of the remains of a fold or a rule.
STRAY_MARK = re.compile(r"[—_~.'‘\"]+")


@dataclass(frozen=True)
class RecognizedPage:
    text: TextPage
    geometry: PageGeometry
    # The source's ink image.
    ink: ByteImage
    problem: PageProblem | None


def recognize_page(gray: ByteImage, pdf_words: Sequence[PdfWord] = ()) -> RecognizedPage:
    transcript = _transcribe_page(gray, pdf_words)
    problem = find_page_problem(gray, transcript)
    if problem is None:
        transcript = verify_dates(transcript)
    geometry = transcript.geometry
    lines = [_convert_line(line, geometry) for line in transcript.lines if any(map(_is_text, line.words))]
    text = TextPage(sort_lines(lines), geometry.width, geometry.height)
    return RecognizedPage(text, geometry, transcript.ink, problem)


def _transcribe_page(gray: ByteImage, pdf_words: Sequence[PdfWord]) -> Transcript:
    ink = extract_ink(gray)
    paper = find_paper(gray, ink)
    ink = cv2.bitwise_and(ink, paper.possible)
    glyphs = find_glyphs(ink, paper.likely)
    if glyphs is None:
        height, width = gray.shape
        return Transcript(ink, PageGeometry(np.eye(3), width, height, width, height), [])
    if glyphs.size > MAX_GLYPH_SIZE:
        return _transcribe_page(resize_by(gray, 0.7 * MAX_GLYPH_SIZE / glyphs.size), pdf_words)

    geometry = estimate_geometry(glyphs)
    strips = _cut_strips(ink, glyphs, geometry)
    turned_geometry, turned_strips = geometry.rotate_half_turn(), None
    if sum(strip.track.ascender_excess * strip.contrast**2 for strip in strips) < 0:
        geometry, turned_geometry = turned_geometry, geometry
        strips, turned_strips = _cut_strips(ink, glyphs, geometry), strips
    lines = read_strips_with_text_layer(strips, geometry, pdf_words)
    transcript = _drop_table_pattern(Transcript(ink, geometry, lines), paper)
    if transcript.sure_share >= MIN_SHARE_FOR_UPRIGHT:
        return transcript
    if turned_strips is None:
        turned_strips = _cut_strips(ink, glyphs, turned_geometry)
    turned = _drop_table_pattern(Transcript(ink, turned_geometry, read_strips(turned_strips)), paper)
    return max(transcript, turned, key=lambda each: each.sure_character_count)


def _cut_strips(ink: ByteImage, glyphs: Glyphs, geometry: PageGeometry) -> list[Strip]:
    tracks = find_line_tracks(geometry.warp_image(ink), glyphs.ink_level)
    return select_printed_strips([cut_strip(ink, geometry, track) for track in tracks])


def _drop_table_pattern(transcript: Transcript, paper: PaperMasks) -> Transcript:
    """Drop the unread lines at the sheet's fringe, which would count against the page's legibility."""
    if paper.fringe is None:
        return transcript
    fringe = transcript.geometry.warp_image(paper.fringe)

    def is_pattern(line: LineReading) -> bool:
        point = (float(line.track.xs.mean()), float(line.track.ys.mean()))
        return not line.sure_character_count and bool(cv2.getRectSubPix(fringe, (1, 1), point).any())

    return replace(transcript, lines=[line for line in transcript.lines if not is_pattern(line)])


def _is_text(word: Word) -> bool:
    """Tesseract reads any mark as a few letters, so the shorter a word, the more confidence it needs."""
    length = min(sum(map(str.isalnum, word.text)), 4)
    return word.confidence > MIN_CONFIDENCES_BY_LENGTH[length] or sum(map(str.isdigit, word.text)) >= 4


def _convert_line(line: LineReading, geometry: PageGeometry) -> Line:
    words = list(line.words)
    # At the image's border, 31.03.2027 may have become 1.03.2027.
    for index, is_cut in zip((0, -1), line.track.find_cut_ends(geometry), strict=True):
        if is_cut:
            words[index] = replace(words[index], confidence=0)
    return Line(tuple(word for word in words if not STRAY_MARK.fullmatch(word.text)))
