"""Regions, which are the first two digits of a postcode, as people type and read them."""

import re
from collections.abc import Iterable
from itertools import groupby

_RANGE_SEPARATOR = re.compile(r"\s*(?:[-\u2010-\u2015\u2212]|\bbis\b|\bto\b)\s*")
_ENTRY = re.compile(r"([0-9]{2})(?:-([0-9]{2}))?")


class InvalidRegionError(ValueError):
    def __init__(self, entry: str) -> None:
        super().__init__(f"entry must be two digits or an ascending range of them, got {entry!r}")
        self.entry = entry


def parse_regions(text: str) -> list[str]:
    """Return the sorted, distinct regions of a list such as `20, 21 22` or `20-22; 25`."""
    numbers: set[int] = set()
    for entry in re.findall(r"[^\s,;]+", _RANGE_SEPARATOR.sub("-", text)):
        match = _ENTRY.fullmatch(entry)
        if match is None:
            raise InvalidRegionError(entry)
        first, last = int(match[1]), int(match[2] or match[1])
        if first > last:
            raise InvalidRegionError(entry)
        numbers.update(range(first, last + 1))
    return [f"{number:02d}" for number in sorted(numbers)]


def format_regions(regions: Iterable[str]) -> str:
    """Join consecutive regions into ranges. parse_regions reads the result."""
    entries = []
    for _, pairs in groupby(enumerate(sorted(regions)), key=lambda pair: int(pair[1]) - pair[0]):
        first, *others = (region for _, region in pairs)
        entries.append(f"{first}–{others[-1]}" if others else first)
    return ", ".join(entries)
