"""The mapping between a source image and its rectified page."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage, FloatArray, transform_points
from dreiwochen.letter.layout import Box
from dreiwochen.letter.reading import Point

# Glyph size in pixels on the rectified page.
PAGE_GLYPH_SIZE = 12


@dataclass(frozen=True)
class PageGeometry:
    """Relates the rectified page, of width by height pixels, to the source image."""

    page_to_source: FloatArray
    width: int
    height: int
    source_width: int
    source_height: int

    def map_to_source(self, points: Sequence[Point]) -> list[Point]:
        """Return points of the rectified page as fractions of the source image's width and height."""
        pixels = transform_points(np.array(points), self.page_to_source)
        fractions = np.clip(pixels / (self.source_width, self.source_height), 0, 1).round(4)
        return [(x, y) for x, y in fractions.tolist()]

    def is_inside_source(self, point: Point) -> bool:
        return all(0 < fraction < 1 for fraction in self.map_to_source([point])[0])

    def warp_image(self, image: ByteImage) -> ByteImage:
        flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
        return cv2.warpPerspective(image, self.page_to_source, (self.width, self.height), flags=flags)

    def crop(self, box: Box, scale: float) -> "PageGeometry":
        """Return the geometry of a part of the page, enlarged by scale."""
        to_page = np.array([[1 / scale, 0, box.left], [0, 1 / scale, box.top], [0, 0, 1]])
        width, height = round(box.width * scale), round(box.height * scale)
        return replace(self, page_to_source=self.page_to_source @ to_page, width=width, height=height)

    def rotate_half_turn(self) -> "PageGeometry":
        half_turn = np.array([[-1, 0, self.width - 1], [0, -1, self.height - 1], [0, 0, 1]])
        return replace(self, page_to_source=self.page_to_source @ half_turn)

    def compute_rotation(self) -> int:
        """Return the clockwise degrees (0, 90, 180 or 270) that turn the source image upright."""
        middle_row = np.array([[0, self.height / 2], [self.width, self.height / 2]])
        start, end = transform_points(middle_row, self.page_to_source)
        return round(-math.degrees(math.atan2(end[1] - start[1], end[0] - start[0])) / 90) % 4 * 90
