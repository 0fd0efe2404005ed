import pytest

from benchmarks.typesetting import typeset_page
from benchmarks.wordings import UNLABELLED_FIELDS, load_wordings, read_damaged
from dreiwochen.letter.text.extraction import extract_facts

WORDINGS = load_wordings("tuning")


@pytest.mark.parametrize("wording", WORDINGS)
def test_wording_gives_its_labelled_facts(wording):
    facts = extract_facts([typeset_page(wording.text)]).facts

    assert facts.model_dump(exclude=UNLABELLED_FIELDS) == wording.expected.model_dump(
        exclude=UNLABELLED_FIELDS
    )


def test_ocr_damage_never_turns_a_dismissal_into_another_kind():
    dismissals = [wording for wording in WORDINGS if wording.expected.document_kind == "dismissal"]

    outcomes = read_damaged(dismissals, seeds=[0])

    assert {actual.document_kind for _, actual in outcomes} == {"dismissal"}
