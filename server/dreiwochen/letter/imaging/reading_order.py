"""Orders lines by block, so that a side column does not interrupt the sentences beside it."""

from collections.abc import Sequence
from itertools import combinations

from dreiwochen.letter.layout import Box, Line


def sort_lines(lines: Sequence[Line]) -> tuple[Line, ...]:
    """Return the blocks from top to bottom, with the pieces of one row of a block joined."""
    lines = sorted(lines, key=lambda line: line.box.top)
    boxes = [line.box for line in lines]
    block_indexes = list(range(len(lines)))
    for upper, lower in combinations(range(len(lines)), 2):
        if _are_in_one_block(boxes[upper], boxes[lower]):
            kept, replaced = sorted((block_indexes[upper], block_indexes[lower]))
            block_indexes = [kept if index == replaced else index for index in block_indexes]
    blocks = [
        _join_rows([line for line, index in zip(lines, block_indexes, strict=True) if index == block_index])
        for block_index in sorted(set(block_indexes))
    ]
    rows_of_blocks = _group_by_row([block[0] for block in blocks])
    blocks_by_first_line = {block[0]: block for block in blocks}
    return tuple(line for row in rows_of_blocks for first in row for line in blocks_by_first_line[first])


def _are_in_one_block(upper: Box, lower: Box) -> bool:
    overlaps_horizontally = upper.left < lower.right and lower.left < upper.right
    return overlaps_horizontally and lower.top - upper.bottom < 0.9 * min(upper.height, lower.height)


def _join_rows(lines: Sequence[Line]) -> list[Line]:
    return [Line(tuple(word for line in row for word in line.words)) for row in _group_by_row(lines)]


def _group_by_row(lines: Sequence[Line]) -> list[list[Line]]:
    """Group lines, which are sorted from top to bottom, into rows that are sorted from left to right."""
    rows: list[list[Line]] = []
    for line in lines:
        if rows and all(_are_side_by_side(line, other) for other in rows[-1]):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [sorted(row, key=lambda line: line.box.left) for row in rows]


def _are_side_by_side(first: Line, second: Line) -> bool:
    # The facing words decide, because the box of a sloping line is taller than its print.
    left_line, right_line = sorted((first, second), key=lambda line: line.box.left)
    left, right = left_line.words[-1].box, right_line.words[0].box
    overlap = min(left.bottom, right.bottom) - max(left.top, right.top)
    return left.right < right.left + right.height and overlap > 0.5 * min(left.height, right.height)
