"""Decides whether a page was read well enough, and names the likely cause if not."""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, create_kernel, resize_by
from dreiwochen.letter.imaging.transcript import Transcript
from dreiwochen.letter.reading import PageProblem

# A page is legible if it reaches one of these pairs of sure characters and sure share. The share alone
# would accept a blurred page for its large letterhead, and refuse a sharp one for the clutter around it.
LEGIBLE_MINIMUMS = ((25, 0.6), (100, 0.35), (300, 0.2))
MIN_BRIGHTNESS = 60
MIN_LINE_COUNT = 3


def find_page_problem(gray: ByteImage, transcript: Transcript) -> PageProblem | None:
    count, share = transcript.sure_character_count, transcript.sure_share
    if any(count >= min_count and share >= min_share for min_count, min_share in LEGIBLE_MINIMUMS):
        return "cut_off" if _is_cut_off(transcript) else None
    thumbnail = resize_by(gray, min(1, 600 / max(gray.shape)))
    if np.percentile(thumbnail, 95) < MIN_BRIGHTNESS:
        return "dark"
    has_lines = sum(line.track.is_long for line in transcript.lines) >= MIN_LINE_COUNT
    return "blurred" if has_lines or _has_only_soft_edges(thumbnail) else "no_text"


def _is_cut_off(transcript: Transcript) -> bool:
    """Whether a good part of the long lines runs out of the image."""
    tracks = [line.track for line in transcript.lines if line.track.is_long and line.sure_character_count]
    cut_count = sum(any(track.find_cut_ends(transcript.geometry)) for track in tracks)
    return cut_count >= max(MIN_LINE_COUNT, 0.3 * len(tracks))


def _has_only_soft_edges(thumbnail: ByteImage) -> bool:
    narrow_step, wide_step = (
        np.percentile(cv2.morphologyEx(thumbnail, cv2.MORPH_GRADIENT, create_kernel(width)), 99.8)
        for width in (3, 15)
    )
    return bool(wide_step > 20 and narrow_step < 0.7 * wide_step)
