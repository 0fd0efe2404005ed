"""Where the sender signs: below the greeting, or above the employer's caption in a contract."""

import re
from collections.abc import Sequence

from dreiwochen.letter.text.company_names import LEGAL_FORM
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Closing
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_above, is_below

# Handwriting that OCR takes for text has a low confidence.
MIN_PRINT_CONFIDENCE = 70
MAX_LINES_FROM_GREETING_TO_SIGNER = 12
MAX_WORDS_IN_CAPTION = 8
# Word heights that a signature takes above its caption.
SIGNATURE_HEIGHT = 4

RECEIPT = compile_phrases(
    r"empfangs(?:bestätigung|bekenntnis|quittung|vermerk)|erhalt(?:en)?\b|zur kenntnis|kenntnisnahme",
    r"(?:ich|hiermit) (?:bestätige|habe|nehme)|ausgehändigt|übergeben am|einverstanden|annahmeerklärung",
    r"acknowledg|received|receipt",
)
ENCLOSURE = compile_phrases(r"anlagen?\b|enclosures?\b|vollmacht\W*$|verteiler")
EMPLOYEE_CAPTION = compile_phrases(r"arbeitnehmer|mitarbeiter(?:in)?\b|auszubildende|empfänger|employee")
EMPLOYER_CAPTION = compile_phrases(
    r"arbeitgeber|dienstgeber|geschäftsführ|geschäftsleitung|inhaber|personalleit|prokurist|ppa\b|vorstand",
    r"employer|managing director",
)
FOOTER = compile_phrases(
    r"iban|bic\b|hr[ab]\b|amtsgericht|registergericht|ust\b|steuer|sitz\b|www|tel\b|telefon"
)
SIGNED_MARK = re.compile(r"\bgez(?:\.|eichnet|\b)")
# Printed beside the signature, not below it.
SIGNATURE_PREFIX = re.compile(r"(?:i\.? ?[va]\.?|ppa\.?|im auftrag|in vertretung)$")


def find_closing(document: Document) -> Closing | None:
    if document.greeting:
        return _describe_letter_closing(document.greeting, document.trailer)
    return _find_caption_closing(document)


def find_signer(greeting: Segment, trailer: Sequence[Segment]) -> Segment | None:
    """Return the first printed name or role below `greeting`. A company name above the signature is none."""
    for segment in sorted(trailer, key=lambda segment: segment.box.top):
        if not is_below(segment, greeting, MAX_LINES_FROM_GREETING_TO_SIGNER):
            continue
        if RECEIPT.search(segment.text) or ENCLOSURE.match(segment.text) or FOOTER.search(segment.text):
            return None
        is_company = LEGAL_FORM.search(segment.line.text) and is_below(segment, greeting, max_lines=2.5)
        is_directly_below = is_below(segment, greeting, max_lines=1.5)
        is_above_gap = is_directly_below and _has_signature_gap(segment, trailer)
        if _is_print(segment) and not (is_company or is_above_gap or SIGNATURE_PREFIX.match(segment.text)):
            return segment
    return None


def _has_signature_gap(segment: Segment, trailer: Sequence[Segment]) -> bool:
    """Return whether free space and then a name or role follow `segment`."""
    below = [
        other for other in trailer if _is_print(other) and is_below(other, segment, 2 * SIGNATURE_HEIGHT)
    ]
    nearest = min(below, key=lambda other: other.box.top, default=None)
    if nearest is None or is_below(nearest, segment, max_lines=2):
        return False
    return not (RECEIPT.search(nearest.text) or ENCLOSURE.match(nearest.text) or FOOTER.search(nearest.text))


def _is_print(segment: Segment) -> bool:
    return any(
        word.confidence >= MIN_PRINT_CONFIDENCE and sum(map(str.isalpha, word.text)) >= 3
        for word in segment.line.words
    )


def _describe_letter_closing(greeting: Segment, trailer: Sequence[Segment]) -> Closing:
    signer = find_signer(greeting, trailer)
    sections = [
        segment
        for segment in trailer
        if segment is not greeting
        and (
            RECEIPT.search(segment.text)
            or ENCLOSURE.match(segment.text)
            or EMPLOYEE_CAPTION.search(segment.text)
        )
    ]
    # The employee's column starts right of the greeting, and no lower than the signer's role.
    block_bottom = (signer or greeting).box.bottom + 2 * greeting.word_height
    beside = [
        segment
        for segment in sections
        if segment.box.left > greeting.box.right and segment.box.top < block_bottom
    ]
    below = [
        segment for segment in sections if segment not in beside and segment.box.top > greeting.box.bottom
    ]
    bottom_limit = min((_get_section_top(segment, signer or greeting) for segment in below), default=None)
    return Closing(
        page_index=greeting.page_index,
        greeting=greeting.line,
        signer=signer.line if signer else None,
        bottom_limit=bottom_limit,
        right_limit=min((segment.box.left for segment in beside), default=None),
        is_marked_as_signed=any(SIGNED_MARK.match(segment.text) for segment in trailer),
    )


def _get_section_top(segment: Segment, last_sender_line: Segment) -> int:
    """A caption stands below the employee's signature, a heading above it."""
    if not EMPLOYEE_CAPTION.search(segment.text):
        return segment.box.top
    return max(last_sender_line.box.bottom, round(segment.box.top - SIGNATURE_HEIGHT * segment.word_height))


def _find_caption_closing(document: Document) -> Closing | None:
    head = set(document.head)
    short_lines = [
        segment
        for segment in document.segments
        if segment not in head
        and segment.word_count <= MAX_WORDS_IN_CAPTION
        and not segment.text.endswith(".")
    ]
    captions = [segment for segment in short_lines if _is_employer_caption(segment, document.segments)]
    if not captions:
        return None
    caption = _find_top_of_block(captions[-1], document.segments)
    beside = [
        segment
        for segment in short_lines
        if segment.page_index == caption.page_index
        and EMPLOYEE_CAPTION.search(segment.text)
        and abs(segment.center_y - caption.center_y) <= SIGNATURE_HEIGHT * caption.word_height
    ]
    return Closing(
        page_index=caption.page_index,
        greeting=None,
        signer=caption.line,
        bottom_limit=round(caption.box.bottom + SIGNATURE_HEIGHT * caption.word_height),
        left_limit=max(
            (other.box.right for other in beside if other.box.right < caption.box.left), default=None
        ),
        right_limit=min(
            (other.box.left for other in beside if other.box.left > caption.box.right), default=None
        ),
        is_marked_as_signed=SIGNED_MARK.match(caption.text) is not None,
    )


def _is_employer_caption(segment: Segment, segments: Sequence[Segment]) -> bool:
    is_footer_entry = ":" in segment.text or any(
        FOOTER.search(other.text)
        for other in segments
        if other.page_index == segment.page_index
        and abs(other.center_y - segment.center_y) <= 3 * segment.word_height
    )
    is_party_definition = (
        "nachfolgend" in segment.text or "folgenden" in segment.text or "genannt" in segment.text
    )
    return (
        EMPLOYER_CAPTION.search(segment.text) is not None and not is_footer_entry and not is_party_definition
    )


def _find_top_of_block(caption: Segment, segments: Sequence[Segment]) -> Segment:
    """Return the printed name directly above a role, or `caption` itself."""
    above = find_segment_above(caption, segments, max_lines=1)
    return above if above and _is_print(above) and above.word_count <= MAX_WORDS_IN_CAPTION else caption
