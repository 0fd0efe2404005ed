import pytest

from benchmarks.typesetting import typeset_page
from benchmarks.wordings import (
    MAIN_FIELDS,
    UNLABELLED_FIELDS,
    load_framed_wordings,
    load_letters,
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


@pytest.mark.parametrize("letter", LETTERS)
def test_letter_gives_its_main_facts(letter):
    facts = extract_facts([typeset_page(letter.text)]).facts

    assert facts.model_dump(include=set(MAIN_FIELDS)) == letter.expected.model_dump(include=set(MAIN_FIELDS))


def test_ocr_damage_never_turns_a_dismissal_into_another_kind():
    outcomes = read_damaged(select_dismissals(WORDINGS + LETTERS), seeds=[0])

    assert {actual.document_kind for _, actual in outcomes} == {"dismissal"}
