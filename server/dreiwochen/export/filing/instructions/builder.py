"""What the app shows beside a document. The printed letter carries none of it."""

from datetime import date

from dreiwochen.core.locale import Locale
from dreiwochen.export.filing.forms import FilingKind
from dreiwochen.export.filing.instructions import de, en
from dreiwochen.export.filing.instructions.schemas import (
    FilingInstructions,
    InstructionCatalog,
    InstructionItem,
    InstructionLink,
    StepCode,
    WarningCode,
)
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.filing_deadline import compute_late_admission_limit, compute_letter_deadline
from dreiwochen.rules.texts.formatting import format_long_date

# The directory of the Justizportal des Bundes und der Länder; North Rhine-Westphalia hosts it for all states.
COURT_FINDER_URL = "https://www.justizadressen.nrw.de/de/justiz/suche"

_CATALOGS: dict[Locale, InstructionCatalog] = {"de": de.CATALOG, "en": en.CATALOG}
_STEP_CODES: dict[FilingKind, tuple[StepCode, ...]] = {
    "claim": (
        "find_court",
        "check_claim",
        "sign_claim",
        "deliver_claim",
        "use_court_office",
        "attend_hearing",
    ),
    "authority_rejection": ("reject_immediately", "check_authority", "deliver_letter", "file_claim_too"),
    "pregnancy_notice": ("notify_of_pregnancy", "enclose_proof", "deliver_letter", "file_claim_too"),
    "disability_notice": ("notify_of_disability", "enclose_proof", "deliver_letter", "file_claim_too"),
}


def build_instructions(
    kind: FilingKind, answers: Answers, facts: LetterFacts | None, *, locale: Locale, filing_date: date
) -> FilingInstructions:
    """filing_date is the day on which the claim reached the court, or today if it has not."""
    catalog = _CATALOGS[locale]
    known_facts = facts or LetterFacts()
    deadline_date = compute_letter_deadline(answers, known_facts)
    late_admission_limit = format_long_date(compute_late_admission_limit(deadline_date), locale)
    warning_codes = _list_warning_codes(
        kind, answers, known_facts, is_deadline_passed=filing_date > deadline_date
    )
    title, summary = catalog.documents[kind]
    return FilingInstructions(
        kind=kind,
        title=title,
        summary=summary,
        warnings=[_create_item(catalog.warnings[code], late_admission_limit) for code in warning_codes],
        steps=[_create_item(catalog.steps[code], late_admission_limit) for code in _STEP_CODES[kind]],
        links=[InstructionLink(label=catalog.court_finder_label, url=COURT_FINDER_URL)]
        if kind == "claim"
        else [],
        notice=catalog.notice,
    )


def _list_warning_codes(
    kind: FilingKind, answers: Answers, facts: LetterFacts, *, is_deadline_passed: bool
) -> list[WarningCode]:
    is_claim = kind == "claim"
    conditions: dict[WarningCode, bool] = {
        "deadline_passed": is_deadline_passed,
        "other_document": facts.document_kind not in ("dismissal", "unreadable", "fixed_term_end"),
        "fixed_term": facts.document_kind == "fixed_term_end",
        "severance_offer": is_claim and facts.offers_severance_for_not_suing,
        "altered_terms": is_claim and facts.dismissal_kind == "altered_terms",
        "apprentice": is_claim and "apprentice" in answers.special_protections,
    }
    return [code for code, applies in conditions.items() if applies]


def _create_item(entry: tuple[str, str], late_admission_limit: str) -> InstructionItem:
    title, text = entry
    return InstructionItem(title=title, text=text.format(late_admission_limit=late_admission_limit))
