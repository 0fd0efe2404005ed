import pytest

from benchmarks.typesetting import typeset_page
from benchmarks.wordings import (
    MAIN_FIELDS,
    UNLABELLED_FIELDS,
    load_framed_wordings,
    load_letters,
    read_clean,
    read_damaged,
)
from dreiwochen.letter.text.extraction import extract_facts

WORDINGS = load_framed_wordings()
LETTERS = load_letters("tuning")


def select_dismissals(wordings):
    return [wording for wording in wordings if wording.expected.document_kind == "dismissal"]


@pytest.mark.parametrize("wording", WORDINGS)
def test_wording_gives_its_labelled_facts(wording):
    facts = extract_facts([typeset_page(wording.text)]).facts

    assert facts.model_dump(exclude=UNLABELLED_FIELDS) == wording.expected.model_dump(
        exclude=UNLABELLED_FIELDS
    )


@pytest.mark.parametrize("letter", select_dismissals(LETTERS))
def test_dismissal_letter_gives_its_main_facts(letter):
    facts = extract_facts([typeset_page(letter.text)]).facts

    assert facts.model_dump(include=set(MAIN_FIELDS)) == letter.expected.model_dump(include=set(MAIN_FIELDS))


def test_only_an_insurers_notice_that_names_the_job_is_a_dismissal_in_doubt():
    letters = [letter for letter in LETTERS if letter.expected.document_kind != "dismissal"]

    misread = [
        actual for expected, actual in read_clean(letters) if actual.document_kind != expected.document_kind
    ]

    assert [(facts.document_kind, facts.employer_name) for facts in misread] == [
        ("dismissal", "Nordstern Versicherung AG")
    ]


def test_ocr_damage_never_turns_a_dismissal_into_another_kind():
    outcomes = read_damaged(select_dismissals(WORDINGS + LETTERS), seeds=[0])

    assert {actual.document_kind for _, actual in outcomes} == {"dismissal"}
