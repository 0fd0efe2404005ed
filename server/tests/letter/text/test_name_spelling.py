import pytest

from benchmarks.typesetting import DAMAGED_CONFIDENCE
from tests.letter.text.letters import RECIPIENT, read_facts_with_doubtful_word, write_letter


def read_employer_name(head, doubtful_text):
    text = write_letter(head=f"{head}\n\n{RECIPIENT}")
    return read_facts_with_doubtful_word(text, doubtful_text, DAMAGED_CONFIDENCE).employer_name


def test_doubtful_word_is_spelt_as_in_the_logo():
    assert read_employer_name("KAMINSKI\n\nKamlnski Bau GmbH", "Kamlnski") == "Kaminski Bau GmbH"


@pytest.mark.parametrize(
    ("misread", "expected"),
    [("Wcser", "Weser"), ("Siid", "Süd"), ("FIughafen", "Flughafen"), ("Hartrnann", "Hartmann")],
)
def test_impossible_spelling_of_a_doubtful_word_is_repaired(misread, expected):
    assert read_employer_name(f"{misread} Bau GmbH", misread) == f"{expected} Bau GmbH"


@pytest.mark.parametrize(
    "word", ["Logistics", "Nordic", "McKay", "Scala", "Hawaii", "Ahrndt", "Kern", "Marc"]
)
def test_possible_spelling_of_a_doubtful_word_is_kept(word):
    assert read_employer_name(f"{word} Bau GmbH", word) == f"{word} Bau GmbH"


def test_clearly_read_word_is_kept():
    assert read_employer_name("Wcser Bau GmbH", doubtful_text=None) == "Wcser Bau GmbH"
