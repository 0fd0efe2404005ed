"""Street addresses in printed text."""

import re
from collections.abc import Sequence

from dreiwochen.letter.text.findings import Finding, Passage
from dreiwochen.letter.text.segments import Segment, find_segment_below

MAX_LINES_FROM_NAME_TO_TOWN = 4

_WORD = r"[A-ZÄÖÜ][\w.'-]{1,40}"
_STREET_PREFIX = r"(?:Am|An|Auf|Im|In|Zum|Zur|Bei|Hinter|Unter|Vor)(?: de[rmn])?"
_STREET_TYPE = (
    r"(?:Stra(?:ß|ss|B)e|Str\.|Weg|Allee|Platz|Ring|Damm|Chaussee|Landstraße|Gasse|Ufer|Markt|Tor|Berg)"
)
_STREET = (
    rf"(?P<street>(?:{_STREET_PREFIX} (?:{_WORD} )?{_WORD}|(?:Alte[r]? )?{_WORD} {_STREET_TYPE}"
    rf"|(?:(?:Alte|Neue|Große|Kleine|Obere|Untere)r? )?{_WORD})(?<!Postfach) ?\d{{1,4}}(?: ?[a-z]\b)?(?: ?[-–/] ?\d{{1,4}})?)"
)
_TOWN = (
    rf"(?:D-)?(?P<town>\d{{5}} (?:(?:Bad|St\.|Sankt|Königs|Schwäbisch|Bergisch) )?[A-ZÄÖÜ][\w-]{{1,40}}"
    rf"(?: (?:am|an der|im|ob der|a\. ?d\.) {_WORD}| \({_WORD}\))?)"
)
ADDRESS = re.compile(rf"\b{_STREET}(?:\W{{1,5}}| [ce] ){_TOWN}")


def find_address_in_text(text: str) -> str | None:
    match = ADDRESS.search(text)
    return f"{match['street']}, {match['town']}" if match else None


def find_address_after_name(name: str, segment: Segment, segments: Sequence[Segment]) -> Finding[str] | None:
    """Return the address that follows `name` in `segment` or on the lines directly below it."""
    block = [segment]
    text = segment.line.text.rpartition(name.split()[-1])[2]
    for _ in range(MAX_LINES_FROM_NAME_TO_TOWN):
        if address := find_address_in_text(text):
            return Finding(address, [Passage(member.page_index, member.line) for member in block[-2:]])
        below = find_segment_below(block[-1], segments, max_lines=1.3)
        if below is None or RECIPIENT.match(below.line.text):
            return None
        block.append(below)
        text += f", {below.line.text}"
    return None


RECIPIENT = re.compile(r"(?:Herrn?|Frau|An|Mr|Mr?s)\b(?! der)")
