"""Turns one page image into lines of words."""

from dataclasses import dataclass

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.glyphs import find_glyphs
from dreiwochen.letter.imaging.ink import (
    MIN_LIGHT_INK_CONTRAST,
    binarize_ink,
    extract_dark_ink,
    extract_light_ink,
)
from dreiwochen.letter.imaging.lines import find_line_tracks
from dreiwochen.letter.imaging.perspective import PageGeometry, estimate_geometry
from dreiwochen.letter.imaging.reading_order import sort_lines
from dreiwochen.letter.imaging.strips import Strip, cut_strip, select_printed_strips
from dreiwochen.letter.imaging.tesseract import recognize_lines
from dreiwochen.letter.layout import Line, TextPage
from dreiwochen.letter.reading import PageProblem


@dataclass(frozen=True)
class RecognizedPage:
    text: TextPage
    geometry: PageGeometry
    # The rectified page's ink image.
    ink: ByteImage
    problem: PageProblem | None


def recognize_page(gray: ByteImage) -> RecognizedPage:
    height, width = gray.shape
    dark_ink, light_ink = extract_dark_ink(gray), extract_light_ink(gray)
    glyphs = find_glyphs(dark_ink, binarize_ink(dark_ink))
    if glyphs is None:
        return RecognizedPage(
            TextPage((), width, height),
            PageGeometry(np.eye(3), width, height, width, height),
            dark_ink,
            "no_text",
        )
    geometry = estimate_geometry(glyphs)
    mask = binarize_ink(geometry.warp_image(dark_ink))
    tracks = find_line_tracks(mask)
    if sum(track.ascender_excess for track in tracks) < 0:
        geometry = geometry.rotate_half_turn()
        tracks = find_line_tracks(cv2.flip(mask, -1))
    light_tracks = find_line_tracks(binarize_ink(geometry.warp_image(light_ink), MIN_LIGHT_INK_CONTRAST))
    strips = [cut_strip(dark_ink, geometry, track) for track in tracks]
    strips += [cut_strip(light_ink, geometry, track) for track in light_tracks]
    text = TextPage(sort_lines(_read_strips(select_printed_strips(strips))), geometry.width, geometry.height)
    return RecognizedPage(
        text, geometry, geometry.warp_image(dark_ink), None if len(text.text) > 40 else "blurred"
    )


def _read_strips(strips: list[Strip]) -> list[Line]:
    readings = recognize_lines([strip.image for strip in strips])
    lines = [strip.locate_words(words) for strip, words in zip(strips, readings, strict=True) if words]
    return [line for line in lines if any(w.confidence > 50 and len(w.text) > 2 for w in line.words)]
