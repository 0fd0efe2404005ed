from datetime import date
from typing import get_args

import pytest

from dreiwochen.export.filing.forms import FilingKind
from dreiwochen.export.filing.instructions import de, en
from dreiwochen.export.filing.instructions.builder import build_instructions
from dreiwochen.export.filing.instructions.schemas import StepCode, WarningCode
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.facts import LetterFacts

ANSWERS = Answers(received_date=date(2027, 1, 8))
LAST_DAY = date(2027, 1, 29)


@pytest.mark.parametrize("catalog", [de.CATALOG, en.CATALOG])
def test_catalog_has_a_text_for_every_code(catalog):
    assert set(catalog.documents) == set(get_args(FilingKind))
    assert set(catalog.warnings) == set(get_args(WarningCode))
    assert set(catalog.steps) == set(get_args(StepCode))


@pytest.mark.parametrize("kind", get_args(FilingKind))
@pytest.mark.parametrize(
    ("locale", "expected"),
    [("de", "Vorlage und keine Rechtsberatung"), ("en", "template and not legal advice")],
)
def test_every_document_is_called_a_template(kind, locale, expected):
    assert expected in build_instructions(kind, ANSWERS, None, locale=locale, filing_date=LAST_DAY).notice


def test_claim_instructions_explain_filing():
    instructions = build_instructions("claim", ANSWERS, None, locale="en", filing_date=LAST_DAY)

    assert {
        "Print three copies and sign them",
        "Only arrival at the court counts",
        "No printer? Use the Rechtsantragstelle",
    } <= {step.title for step in instructions.steps}
    assert [link.url for link in instructions.links] == ["https://www.justizadressen.nrw.de/de/justiz/suche"]


def test_last_day_has_no_late_admission_warning():
    assert build_instructions("claim", ANSWERS, None, locale="en", filing_date=LAST_DAY).warnings == []


@pytest.mark.parametrize(("locale", "expected"), [("de", "am 29. Juli 2027"), ("en", "by 29 July 2027")])
def test_passed_deadline_names_the_limit_of_late_admission(locale, expected):
    instructions = build_instructions("claim", ANSWERS, None, locale=locale, filing_date=date(2027, 1, 30))

    assert expected in instructions.warnings[0].text


@pytest.mark.parametrize(
    ("special_protections", "facts", "expected_title"),
    [
        ((), LetterFacts(document_kind="warning"), "Only for a dismissal"),
        ((), LetterFacts(document_kind="fixed_term_end"), "Not for the end of a fixed term"),
        ((), LetterFacts(offers_severance_for_not_suing=True), "Filing forfeits the severance offer"),
        ((), LetterFacts(dismissal_kind="altered_terms"), "Declare your reservation to the employer"),
        (("apprentice",), None, "Apprentices: ask your chamber first"),
    ],
)
def test_claim_warns_of_the_risk_in_the_case(special_protections, facts, expected_title):
    answers = ANSWERS.model_copy(update={"special_protections": special_protections})

    instructions = build_instructions("claim", answers, facts, locale="en", filing_date=LAST_DAY)

    assert [warning.title for warning in instructions.warnings] == [expected_title]
