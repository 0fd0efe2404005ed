"""Reads a letter from its page images: its facts, and the evidence for each."""

from collections.abc import Sequence
from dataclasses import replace

from dreiwochen.letter.imaging.recognition import RecognizedPage
from dreiwochen.letter.imaging.signature_area import find_signature, locate_signature_space
from dreiwochen.letter.layout import Box
from dreiwochen.letter.pages import read_pages
from dreiwochen.letter.reading import Highlight, LetterReading, PageReading, PageSource
from dreiwochen.letter.text.extraction import extract_facts
from dreiwochen.letter.text.findings import TextFindings
from dreiwochen.rules.facts import LetterFacts

# In pixels of the rectified page.
HIGHLIGHT_MARGIN = 4


def read_letter(sources: Sequence[PageSource]) -> LetterReading:
    """Raises RecognitionError if Tesseract fails, and an ApplicationError for a damaged source."""
    pages = read_pages(sources)
    findings = extract_facts([replace(page.text, lines=()) if page.problem else page.text for page in pages])
    if _is_readable(pages, findings):
        facts, evidence = _read_facts(pages, findings)
    else:
        facts, evidence = LetterFacts(document_kind="unreadable"), {}
    return LetterReading(
        facts=facts,
        text="\n\n".join(page.text.text for page in pages),
        pages=[
            PageReading(rotation=page.geometry.compute_rotation(), problem=page.problem) for page in pages
        ],
        evidence=evidence,
    )


def _is_readable(pages: Sequence[RecognizedPage], findings: TextFindings) -> bool:
    """Any page may hold the deciding sentence, except one outside a dismissal that was read in full."""
    if _are_legible(pages):
        return True
    closing, salutation_index = findings.closing, findings.salutation_page_index
    if findings.facts.document_kind != "dismissal" or closing is None or salutation_index is None:
        return False
    first_index, last_index = sorted((salutation_index, closing.page_index))
    return _are_legible(pages[first_index : last_index + 1])


def _are_legible(pages: Sequence[RecognizedPage]) -> bool:
    return {page.problem for page in pages} - {"no_text"} == {None}


def _read_facts(
    pages: Sequence[RecognizedPage], findings: TextFindings
) -> tuple[LetterFacts, dict[str, list[Highlight]]]:
    evidence = {
        field: [_create_highlight(pages, passage.page_index, passage.line.box) for passage in passages]
        for field, passages in findings.evidence.items()
    }
    closing = findings.closing
    if closing is None:
        return findings.facts, evidence
    signature = find_signature(pages[closing.page_index], closing)
    area = signature or locate_signature_space(closing)
    evidence["has_handwritten_signature"] = [_create_highlight(pages, closing.page_index, area)]
    return findings.facts.model_copy(update={"has_handwritten_signature": signature is not None}), evidence


def _create_highlight(pages: Sequence[RecognizedPage], page_index: int, box: Box) -> Highlight:
    left, right = box.left - HIGHLIGHT_MARGIN, box.right + HIGHLIGHT_MARGIN
    top, bottom = box.top - HIGHLIGHT_MARGIN, box.bottom + HIGHLIGHT_MARGIN
    corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
    return Highlight(page_index=page_index, corners=pages[page_index].geometry.map_to_source(corners))
