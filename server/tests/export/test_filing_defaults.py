from datetime import date

import pytest

from dreiwochen.export.filing.defaults import FilingDefaults, build_form_defaults
from dreiwochen.export.filing.documents import list_filing_kinds
from dreiwochen.export.filing.forms import ClaimForm
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.facts import LetterFacts

RECEIVED_DATE = date(2027, 1, 8)


def build_defaults(facts):
    answers = Answers(received_date=RECEIVED_DATE, employment_start=date(2019, 4, 1))
    return build_form_defaults(answers, facts, account_name="Anna Berger", account_postcode="22303")


def test_every_default_is_a_form_field():
    assert set(FilingDefaults.model_fields) <= set(ClaimForm.model_fields)


def test_defaults_combine_account_answers_and_letter():
    facts = LetterFacts(
        employer_name="Nordlicht GmbH", dismissal_kind="extraordinary", notice_date=date(2027, 1, 7)
    )

    assert build_defaults(facts).model_dump(exclude_none=True) == {
        "employee_name": "Anna Berger",
        "employee_postcode": "22303",
        "employer_name": "Nordlicht GmbH",
        "notice_date": date(2027, 1, 7),
        "received_date": date(2027, 1, 8),
        "dismissal_kind": "extraordinary",
        "employment_start": date(2019, 4, 1),
        "works_council": "unknown",
        "special_protections": (),
        "official_consent_mentioned": False,
    }


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("Hafenstraße 1, 20457 Hamburg", ("Hafenstraße 1", "20457", "Hamburg")),
        ("Haus 2, Am Ring 12 a D-06108 Halle (Saale)", ("Haus 2, Am Ring 12 a", "06108", "Halle (Saale)")),
        ("20457 Hamburg", (None, "20457", "Hamburg")),
        ("Ring 3, 1010 Wien", ("Ring 3, 1010 Wien", None, None)),
        (None, (None, None, None)),
    ],
)
def test_employer_address_is_split_into_its_fields(address, expected):
    defaults = build_defaults(LetterFacts(employer_address=address))

    assert (defaults.employer_street, defaults.employer_postcode, defaults.employer_city) == expected


@pytest.mark.parametrize(
    "facts", [None, LetterFacts(document_kind="warning", effective_date=date(2027, 2, 1))]
)
def test_kind_and_end_date_are_not_guessed_without_a_dismissal(facts):
    defaults = build_defaults(facts)

    assert (defaults.dismissal_kind, defaults.effective_date) == (None, None)


@pytest.mark.parametrize(
    ("answer_values", "facts", "expected"),
    [
        ({"signer_is_principal": "yes"}, LetterFacts(), ["claim"]),
        ({"signer_is_principal": "no"}, LetterFacts(power_of_attorney="enclosed"), ["claim"]),
        (
            {"signer_is_principal": "no"},
            LetterFacts(power_of_attorney="copy"),
            ["authority_rejection", "claim"],
        ),
        (
            {"special_protections": ("severe_disability", "pregnancy")},
            None,
            ["authority_rejection", "pregnancy_notice", "disability_notice", "claim"],
        ),
        (
            {"signer_is_principal": "yes", "special_protections": ("pregnancy",)},
            LetterFacts(document_kind="other"),
            ["pregnancy_notice", "claim"],
        ),
    ],
)
def test_documents_follow_the_case(answer_values, facts, expected):
    assert list_filing_kinds(Answers(received_date=RECEIVED_DATE, **answer_values), facts) == expected
