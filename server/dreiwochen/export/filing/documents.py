"""Which documents a case can print, and their PDFs."""

from datetime import date

from dreiwochen.export.filing.claim import render_claim
from dreiwochen.export.filing.employer_letters import (
    render_authority_rejection,
    render_disability_notice,
    render_pregnancy_notice,
)
from dreiwochen.export.filing.forms import FilingForm, FilingKind
from dreiwochen.export.filing.validation import validate_form
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.facts import LetterFacts

FILE_NAMES: dict[FilingKind, str] = {
    "claim": "Klage-Arbeitsgericht.pdf",
    "authority_rejection": "Zurueckweisung-Kuendigung.pdf",
    "pregnancy_notice": "Mitteilung-Mutterschutz.pdf",
    "disability_notice": "Mitteilung-Schwerbehinderung.pdf",
}
# In the order of their deadlines.
_EMPLOYER_LETTER_KINDS: tuple[FilingKind, ...] = (
    "authority_rejection",
    "pregnancy_notice",
    "disability_notice",
)


def list_filing_kinds(answers: Answers, facts: LetterFacts | None) -> list[FilingKind]:
    """Return the documents that apply, most urgent first. The claim always applies.

    A letter that was not analysed, or was read as another kind of document, may still be a dismissal.
    """
    dismissal_facts = (facts or LetterFacts()).model_copy(update={"document_kind": "dismissal"})
    deadlines = compute_extra_deadlines(answers, dismissal_facts)
    return [*(kind for kind in _EMPLOYER_LETTER_KINDS if kind in deadlines), "claim"]


def render_filing_document(form: FilingForm, today: date) -> bytes:
    """Return the PDF, dated today. Raise InvalidFieldError if validate_form refuses a value."""
    validate_form(form, today)
    match form.kind:
        case "claim":
            return render_claim(form, today)
        case "authority_rejection":
            return render_authority_rejection(form, today)
        case "pregnancy_notice":
            return render_pregnancy_notice(form, today)
        case "disability_notice":
            return render_disability_notice(form, today)
