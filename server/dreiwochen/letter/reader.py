"""Reads a letter from its page images: its facts, and the evidence for each."""

from collections.abc import Sequence

from dreiwochen.letter.imaging.recognition import RecognizedPage
from dreiwochen.letter.imaging.signature import detect_handwriting, locate_signature_area
from dreiwochen.letter.layout import Box
from dreiwochen.letter.pages import read_pages
from dreiwochen.letter.reading import Highlight, LetterReading, PageReading, PageSource
from dreiwochen.letter.text.extraction import extract_facts
from dreiwochen.rules.facts import LetterFacts


def read_letter(sources: Sequence[PageSource]) -> LetterReading:
    """Raises RecognitionError if Tesseract fails, and an ApplicationError for a damaged source."""
    pages = read_pages(sources)
    page_readings = [
        PageReading(rotation=page.geometry.compute_rotation(), problem=page.problem) for page in pages
    ]
    text = "\n\n".join(page.text.text for page in pages)
    if all(page.problem for page in pages):
        facts = LetterFacts(document_kind="unreadable")
        return LetterReading(facts=facts, text=text, pages=page_readings, evidence={})
    findings = extract_facts([page.text for page in pages])
    evidence = {
        field: [_create_highlight(pages, passage.page_index, passage.line.box) for passage in passages]
        for field, passages in findings.evidence.items()
    }
    facts = findings.facts
    if closing := findings.closing:
        page = pages[closing.page_index]
        area = locate_signature_area(closing, page.text)
        facts = facts.model_copy(update={"has_handwritten_signature": detect_handwriting(page.ink, area)})
        evidence["has_handwritten_signature"] = [_create_highlight(pages, closing.page_index, area)]
    return LetterReading(facts=facts, text=text, pages=page_readings, evidence=evidence)


def _create_highlight(pages: Sequence[RecognizedPage], page_index: int, box: Box) -> Highlight:
    corners = [(box.left, box.top), (box.right, box.top), (box.right, box.bottom), (box.left, box.bottom)]
    return Highlight(page_index=page_index, corners=pages[page_index].geometry.map_to_source(corners))
