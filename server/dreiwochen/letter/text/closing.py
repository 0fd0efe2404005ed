"""Where the sender signs: below the greeting or, without one, above the signer's name or caption."""

from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Closing
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment
from dreiwochen.letter.text.signer import (
    EMPLOYEE_CAPTION,
    SIGNATURE_HEIGHT,
    find_signer,
    starts_other_section,
)

GREETING_END = compile_phrases(r"grüßen?|gruß|hochachtungsvoll|regards|sincerely")


def find_closing(document: Document) -> Closing | None:
    greeting, signer = document.greeting, find_signer(document)
    anchor = signer or greeting
    if anchor is None:
        return None
    top = greeting.box.top if greeting else anchor.box.top - 2 * SIGNATURE_HEIGHT * anchor.word_height
    block = [
        each for each in document.segments if each.page_index == anchor.page_index and each.box.top >= top
    ]
    sections = [each for each in block if each is not greeting and starts_other_section(each)]

    # The employee's column lies beside the sender's, and starts no lower than the signer's role.
    column = greeting or anchor
    beside = [each for each in sections if each.box.top < anchor.box.bottom + 2 * anchor.word_height]
    to_the_left = [each for each in beside if each.box.right < column.box.left]
    to_the_right = [each for each in beside if each.box.left > column.box.right]
    below = [
        each
        for each in sections
        if each not in to_the_left + to_the_right and each.center_y > anchor.box.bottom
    ]
    return Closing(
        page_index=anchor.page_index,
        greeting=_trim_greeting(greeting) if greeting else None,
        signer=signer.line if signer else None,
        bottom_limit=min((_get_section_top(each, anchor) for each in below), default=None),
        left_limit=max((each.box.right for each in to_the_left), default=None),
        right_limit=min((each.box.left for each in to_the_right), default=None),
    )


def _trim_greeting(greeting: Segment) -> Line:
    """Cut off a stamp that OCR has joined to the greeting's line."""
    match = GREETING_END.search(greeting.text)
    return (
        Line(greeting.line.words[: greeting.text.count(" ", 0, match.end()) + 1]) if match else greeting.line
    )


def _get_section_top(segment: Segment, last_sender_line: Segment) -> int:
    """A caption stands below the employee's signature, a heading above it."""
    if not EMPLOYEE_CAPTION.search(segment.text):
        return segment.box.top
    return max(last_sender_line.box.bottom, round(segment.box.top - SIGNATURE_HEIGHT * segment.word_height))
