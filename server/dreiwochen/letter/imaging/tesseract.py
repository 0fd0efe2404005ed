"""Runs Tesseract on single lines. Images and text pass through pipes and never touch the disk."""

import os
import subprocess
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

import cv2

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.layout import Box, Word

TIMEOUT_SECONDS = 30
# Mode 13 takes each image as one line and skips Tesseract's own binarisation and layout analysis.
COMMAND = (
    *("tesseract", "stdin", "stdout", "-l", "deu", "--psm", "13", "--dpi", "300"),
    *("-c", "tessedit_do_invert=0", "-c", "tessedit_create_tsv=1"),
)
WORD_LEVEL = "5"
# A second process costs the CPU time of about four lines, which only a long page justifies.
MIN_LINE_COUNT_FOR_TWO_PROCESSES = 25


class RecognitionError(Exception):
    """Tesseract is missing, failed or timed out; the page itself may be fine."""


def recognize_lines(images: Sequence[ByteImage]) -> list[list[Word]]:
    """Return the words of each line image, with boxes in that image's pixels."""
    if len(images) < MIN_LINE_COUNT_FOR_TWO_PROCESSES:
        return _recognize_batch(images)
    lines: list[list[Word]] = [[] for _ in images]
    # Neighbouring lines are about equally long, so alternating gives both processes the same work.
    with ThreadPoolExecutor(2) as executor:
        lines[0::2], lines[1::2] = executor.map(_recognize_batch, (images[0::2], images[1::2]))
    return lines


def _recognize_batch(images: Sequence[ByteImage]) -> list[list[Word]]:
    if not images:
        return []
    _, tiff = cv2.imencodemulti(".tiff", images, [cv2.IMWRITE_TIFF_COMPRESSION, 1])
    lines: list[list[Word]] = [[] for _ in images]
    for row in _run_tesseract(tiff.tobytes()).splitlines():
        level, image_number, _, _, _, _, *box, confidence, text = row.split("\t")
        if level == WORD_LEVEL and text.strip():
            left, top, width, height = map(int, box)
            word = Word(text.strip(), Box(left, top, left + width, top + height), float(confidence))
            lines[int(image_number) - 1].append(word)
    return lines


def _run_tesseract(tiff: bytes) -> str:
    environment = {**os.environ, "OMP_THREAD_LIMIT": "1"}
    try:
        process = subprocess.run(
            COMMAND, input=tiff, capture_output=True, check=True, timeout=TIMEOUT_SECONDS, env=environment
        )
    except (OSError, subprocess.SubprocessError) as error:
        raise RecognitionError(f"tesseract with German data (deu) did not run: {error}") from error
    return process.stdout.decode()
