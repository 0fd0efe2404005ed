"""Street addresses in printed text."""

import re
from collections.abc import Sequence

from dreiwochen.letter.text.company_names import PrintedName
from dreiwochen.letter.text.findings import Finding, Passage
from dreiwochen.letter.text.segments import Segment, find_segment_below
from dreiwochen.letter.text.spelling import clean_printed_word, repair_digits

MAX_LINES_FROM_NAME_TO_TOWN = 4

_WORD = r"[A-ZÄÖÜ][\w.'-]{1,40}"
_STREET_PREPOSITION = r"(?:Am|An|Auf|Im|In|Zum|Zur|Bei|Hinter|Unter|Vor)(?: de[rmn])?"
_STREET_ADJECTIVE = r"(?:Alte|Neue|Große|Kleine|Obere|Untere|Lange|Hohe)r?"
_STREET_TYPE = r"(?:Straße|Strasse|Str\.|Weg|Allee|Platz|Ring|Damm|Chaussee|Landstraße|Gasse|Ufer|Markt|Tor)"
_STREET_NAME = (
    rf"(?:{_STREET_PREPOSITION} (?:{_WORD} )?{_WORD}|(?:{_STREET_ADJECTIVE} )?{_WORD}(?: {_STREET_TYPE})?)"
)
_HOUSE_NUMBER = r"\d{1,4}(?: ?[a-z]\b)?(?: ?[-–/] ?\d{1,4})?"
_TOWN = (
    r"(?:(?:Bad|St\.|Sankt|Königs|Schwäbisch|Bergisch) )?[A-ZÄÖÜ][\w-]{1,40}"
    rf"(?: (?:am|an der|im|ob der|a\. ?d\.) {_WORD}| \((?!Arbeit){_WORD}\))?"
)
# OCR reads the dot between street and postcode as any mark, or as "e" or "c".
ADDRESS = re.compile(
    rf"\b(?P<street>{_STREET_NAME}(?<!Postfach) ?{_HOUSE_NUMBER})(?:\W{{1,5}}"
    rf"| [ce] )(?:D-)?(?P<town>\d{{5}} {_TOWN})"
)
RECIPIENT = re.compile(r"(?:Her(?:rn?|m)|Frau|An|Mrs?|Ms)\b(?! de[rm])")


def find_address_in_text(printed_text: str) -> str | None:
    match = ADDRESS.search(" ".join(repair_digits(clean_printed_word(word)) for word in printed_text.split()))
    return f"{match['street']}, {match['town']}" if match else None


def find_address_after_name(
    name: PrintedName, segment: Segment, segments: Sequence[Segment]
) -> Finding[str] | None:
    """Return the address that follows `name`, which ends in `segment`, on that line or directly below it."""
    block = [segment]
    text = " ".join(word.text for word in segment.line.words if word.box.left >= name.words[-1].box.right)
    for _ in range(MAX_LINES_FROM_NAME_TO_TOWN):
        if address := find_address_in_text(text):
            return Finding(address, [Passage(member.page_index, member.line) for member in block[-2:]])
        below = find_segment_below(block[-1], segments, max_lines=1.3)
        if below is None or RECIPIENT.match(below.line.text):
            return None
        block.append(below)
        # Running text may wrap inside the address; the lines of a block are separate fields.
        text += f" {below.line.text}" if segment.is_prose else f", {below.line.text}"
    return None
