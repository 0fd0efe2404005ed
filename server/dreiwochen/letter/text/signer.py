"""The printed name or role that stands below the sender's signature."""

import re
from collections.abc import Sequence

from dreiwochen.letter.text.company_names import LEGAL_FORM
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_above, find_segment_below, is_below

# OCR gives a low confidence to handwriting that it takes for text.
MIN_PRINT_CONFIDENCE = 70
MAX_WORDS_IN_CAPTION = 8
# Distances in word heights.
SIGNATURE_HEIGHT = 4
MIN_SIGNATURE_GAP = 2
MAX_GREETING_DISTANCE = 12
MAX_INDENT = 3

RECEIPT = compile_phrases(
    r"empfang(?:s(?:bestätigung|bekenntnis|quittung|vermerk))?\b|erhalt(?:en)?\b|zur kenntnis|kenntnisnahme",
    r"(?:ich|hiermit) (?:bestätige|habe|nehme)|ausgehändigt|übergeben am|einverstanden|annahmeerklärung",
    r"acknowledg|received|receipt",
)
ENCLOSURE = compile_phrases(r"anlagen?\b|enclosures?\b|vollmacht\W*$|verteiler")
EMPLOYEE_CAPTION = compile_phrases(r"arbeitnehmer|mitarbeiter(?:in)?\b|auszubildende|employee")
EMPLOYER_CAPTION = compile_phrases(
    r"arbeitgeber|dienstgeber|geschäftsführ|geschäftsleitung|inhaber|personalleit|prokurist|ppa\b|vorstand",
    r"employer|managing director",
)
PARTY_DEFINITION = compile_phrases(r"nachfolgend|im folgenden|genannt|vertreten durch")
FOOTER = compile_phrases(r"iban|bic\b|hr[ab]\b|amtsgericht|register|ust\b|steuer|sitz\b|www|tel\b|telefon")
# Printed beside or above the signature, not below it.
SIGNATURE_PREFIX = compile_phrases(r"(?:i ?[va]|ppa|im auftrag|in vertretung)\W*$")
PERSON_NAME = re.compile(r"(?:(?:i\. ?[VA]\.|ppa\.|gez\.) )?\(?(?:[A-ZÄÖÜ][^\s\d]*,? ?){2,4}")


def find_signer(document: Document) -> Segment | None:
    if document.greeting:
        return _find_signer_below(document.greeting, document.trailer)
    head = set(document.head)
    lines = [segment for segment in document.segments if segment not in head and _is_print(segment)]
    return _find_captioned_signer(lines) or _find_name_below_gap(lines)


def starts_other_section(segment: Segment) -> bool:
    """Return whether `segment` belongs to the employee's receipt or to the enclosures."""
    text = segment.text
    return bool(RECEIPT.search(text) or ENCLOSURE.match(text) or EMPLOYEE_CAPTION.search(text))


def _find_signer_below(greeting: Segment, trailer: Sequence[Segment]) -> Segment | None:
    column = [
        segment
        for segment in sorted(trailer, key=lambda segment: segment.box.top)
        if is_below(segment, greeting, MAX_GREETING_DISTANCE) and _is_print(segment)
    ]
    candidates = []
    for segment in column:
        if starts_other_section(segment) or FOOTER.search(segment.text) or segment.is_prose:
            break
        # A stamp is indented and holds the company's name and address.
        is_stamp = LEGAL_FORM.search(segment.line.text) or re.search(r"\d", segment.text)
        if not is_stamp and not SIGNATURE_PREFIX.match(segment.text):
            candidates.append(segment)
    aligned = [
        each for each in candidates if each.box.left - greeting.box.left <= MAX_INDENT * each.word_height
    ]
    candidates = aligned or candidates
    # A line directly below the greeting is the firm's name, if a gap and another line follow.
    below_gap = (
        each
        for each in candidates
        if not find_segment_above(each, [greeting, *candidates], MIN_SIGNATURE_GAP)
    )
    return next(below_gap, candidates[0] if candidates else None)


def _find_captioned_signer(lines: Sequence[Segment]) -> Segment | None:
    """Return the last caption such as "Arbeitgeber", or the name directly above it."""
    for segment in reversed(lines):
        is_caption = segment.word_count <= MAX_WORDS_IN_CAPTION and EMPLOYER_CAPTION.search(segment.text)
        if not is_caption or segment.text.endswith(".") or PARTY_DEFINITION.search(segment.text):
            continue
        if not _is_in_footer(segment, lines):
            above = find_segment_above(segment, lines, max_lines=1)
            return above if above and above.word_count <= MAX_WORDS_IN_CAPTION else segment
    return None


def _find_name_below_gap(lines: Sequence[Segment]) -> Segment | None:
    """Return the first name that has room for a signature above it and is no heading."""
    for segment in lines:
        if RECEIPT.match(segment.text) and not segment.is_prose:
            return None
        if not PERSON_NAME.fullmatch(segment.line.text) or _is_in_footer(segment, lines):
            continue
        below = find_segment_below(segment, lines, max_lines=3)
        has_gap = find_segment_above(segment, lines, MIN_SIGNATURE_GAP) is None
        follows_text = find_segment_above(segment, lines, MAX_GREETING_DISTANCE) is not None
        if has_gap and follows_text and not (below and below.is_prose):
            return segment
    return None


def _is_in_footer(segment: Segment, lines: Sequence[Segment]) -> bool:
    return ":" in segment.text or any(
        other.page_index == segment.page_index
        and abs(other.center_y - segment.center_y) <= 3 * segment.word_height
        and FOOTER.search(other.text)
        for other in lines
    )


def _is_print(segment: Segment) -> bool:
    return any(
        word.confidence >= MIN_PRINT_CONFIDENCE and sum(map(str.isalpha, word.text)) >= 3
        for word in segment.line.words
    )
