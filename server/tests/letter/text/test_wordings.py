import pytest

from benchmarks.typesetting import typeset_page
from benchmarks.wordings import MAIN_FIELDS, Wording, load_letters, read_damaged, read_fixture
from dreiwochen.letter.text.extraction import extract_facts
from dreiwochen.rules.facts import LetterFacts

# The signature is read from the image; the wordings do not label whether its area is missing.
UNLABELLED_FIELDS = {"has_handwritten_signature", "is_signature_area_missing"}


def load_framed_wordings():
    """Return each subject and body inside its letterhead and closing, with all fields labelled."""
    frames = read_fixture("frames")
    wordings = []
    for entry in read_fixture("tuning")["wording"]:
        frame = frames[entry["frame"]]
        facts = frame["facts"] | entry["facts"]
        # The reader reports the signer's role only for dismissals, and no employer for unrelated documents.
        if "document_kind" in facts:
            facts |= {"signer_has_known_role": False}
        if facts.get("document_kind") == "other":
            facts |= {"employer_name": None, "employer_address": None}
        text = frame["text"].format(subject=entry["subject"], body=entry["body"])
        wordings.append(Wording(text, LetterFacts.model_validate(facts)))
    return wordings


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
