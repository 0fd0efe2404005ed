"""Decides whether a page was read well enough, and names the likely cause if not."""

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, compute_weighted_median, create_kernel, resize_by
from dreiwochen.letter.imaging.lines import LineTrack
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
    """Whether a good part of the running text leaves the image."""
    tracks = _select_body_tracks(transcript)
    cut_count = sum(any(track.find_cut_ends(transcript.geometry)) for track in tracks)
    return cut_count >= max(2, min(MIN_LINE_COUNT, len(tracks)), 0.3 * len(tracks))


def _select_body_tracks(transcript: Transcript) -> list[LineTrack]:
    """Leave out footers and margin columns, whose lines are smaller or shorter than the running text."""
    lines = [line for line in transcript.lines if line.track.is_long and line.sure_character_count]
    if not lines:
        return []
    cap_heights, prominences = np.array([(line.track.cap_height, line.strip.prominence) for line in lines]).T
    min_cap_height = 0.85 * compute_weighted_median(cap_heights, prominences)
    tracks = [line.track for line in lines if line.track.cap_height >= min_cap_height]
    max_width = max(track.width for track in tracks)
    return [track for track in tracks if track.width > 0.5 * max_width]


def _has_only_soft_edges(thumbnail: ByteImage) -> bool:
    narrow_step, wide_step = (
        np.percentile(cv2.morphologyEx(thumbnail, cv2.MORPH_GRADIENT, create_kernel(width)), 99.8)
        for width in (3, 15)
    )
    return bool(wide_step > 20 and narrow_step < 0.7 * wide_step)
