from dataclasses import replace

import pytest

from benchmarks.typesetting import DAMAGED_CONFIDENCE, typeset_page
from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.extraction import extract_facts
from tests.letter.text.letters import write_letter

RECIPIENT = "Frau Eva Lang\nParkweg 2\n22301 Hamburg\n"


def read_employer_name(head, doubtful_text):
    page = typeset_page(write_letter(head=f"{head}\n\n{RECIPIENT}"))
    lines = tuple(
        Line(
            tuple(
                replace(word, confidence=DAMAGED_CONFIDENCE) if word.text == doubtful_text else word
                for word in line.words
            )
        )
        for line in page.lines
    )
    return extract_facts([replace(page, lines=lines)]).facts.employer_name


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
