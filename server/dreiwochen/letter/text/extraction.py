"""Reads the facts of a letter from its recognised text."""

from collections.abc import Sequence
from datetime import date

from dreiwochen.letter.layout import TextPage
from dreiwochen.letter.text.authority import find_known_role, find_power_of_attorney
from dreiwochen.letter.text.circumstances import find_circumstance_flags
from dreiwochen.letter.text.closing import find_closing
from dreiwochen.letter.text.declarations import find_declarations
from dreiwochen.letter.text.delivery import find_delivery_flags
from dreiwochen.letter.text.dismissal_kind import find_dismissal_kind
from dreiwochen.letter.text.document import Document, parse_document
from dreiwochen.letter.text.document_kind import find_document_kind
from dreiwochen.letter.text.employer import find_employer
from dreiwochen.letter.text.end_date import find_effective_date, find_fixed_term_end_date
from dreiwochen.letter.text.endings import find_endings
from dreiwochen.letter.text.findings import Finding, Flags, TextFindings
from dreiwochen.letter.text.mentions import Mention
from dreiwochen.letter.text.notice_date import find_notice_date
from dreiwochen.letter.text.other_contracts import has_other_object
from dreiwochen.letter.text.reason import find_reason
from dreiwochen.letter.text.works_council import find_works_council_flags
from dreiwochen.rules.facts import LetterFacts

# Keyed by LetterFacts field name.
Findings = dict[str, Finding[object] | None]


def extract_facts(pages: Sequence[TextPage]) -> TextFindings:
    """Return the facts of `pages`, which may be in any order. Page indexes refer to `pages`."""
    document = parse_document(pages)
    declarations = find_declarations(document.message_sentences)
    document_kind = find_document_kind(document, declarations)
    notice = find_notice_date(document)
    notice_date = notice.value if notice else None
    closing = find_closing(document)

    findings: Findings = {"document_kind": document_kind, "notice_date": notice}
    findings |= _convert_flags(find_delivery_flags(document))
    if closing is None and "is_electronic_delivery" not in findings:
        findings["is_signature_area_missing"] = Finding(True, [])
    if document_kind.value != "other" and (employer := find_employer(document)):
        findings["employer_name"] = employer.name
        findings["employer_address"] = employer.address
    if document_kind.value == "dismissal":
        findings |= _find_dismissal_facts(document, declarations, notice_date)
    if document_kind.value == "fixed_term_end":
        findings["fixed_term_end_date"] = find_fixed_term_end_date(document.message_sentences, notice_date)

    found = {field_name: finding for field_name, finding in findings.items() if finding}
    return TextFindings(
        facts=LetterFacts.model_validate(
            {field_name: finding.value for field_name, finding in found.items()}
        ),
        evidence={field_name: finding.passages for field_name, finding in found.items() if finding.passages},
        closing=closing,
        salutation_page_index=document.salutation.page_index if document.salutation else None,
    )


def _find_dismissal_facts(
    document: Document, declarations: Sequence[Mention], notice_date: date | None
) -> Findings:
    sentences = document.message_sentences
    declarations = [each for each in declarations if not has_other_object(each)] or find_endings(sentences)
    dismissal_kind = find_dismissal_kind(document, declarations)
    return {
        "dismissal_kind": dismissal_kind,
        "effective_date": find_effective_date(document, declarations, dismissal_kind.value, notice_date),
        "reason": find_reason(sentences, declarations, dismissal_kind.value),
        "power_of_attorney": find_power_of_attorney(document),
        "signer_has_known_role": find_known_role(document),
        **_convert_flags(find_works_council_flags(document.sentences)),
        **_convert_flags(find_circumstance_flags(sentences)),
    }


def _convert_flags(flags: Flags) -> Findings:
    return {field_name: Finding(True, passages) for field_name, passages in flags.items()}
