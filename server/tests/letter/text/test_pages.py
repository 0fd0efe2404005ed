from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.letter.text.letters import BODY, CLOSING, read_texts, write_letter

FIRST_PAGE = write_letter(closing="")
LAST_PAGE = f"Seite 2\n\nDer Betriebsrat wurde vor der Kündigung in aller Form angehört.\n\n{CLOSING}"
POWER_OF_ATTORNEY = (
    "Vollmacht\n\nHerr Berg darf für uns auch fristlos und aus wichtigem Grund kündigen.\n\n"
    "Hamburg, 04.01.2027\n\nMit freundlichen Grüßen\n\n\nUte Nord"
)


def test_page_order_does_not_change_the_facts():
    assert read_texts(LAST_PAGE, FIRST_PAGE).facts == read_texts(FIRST_PAGE, LAST_PAGE).facts


def test_page_indexes_refer_to_the_input_order():
    findings = read_texts(LAST_PAGE, "", FIRST_PAGE)

    assert (findings.closing.page_index, findings.evidence["effective_date"][0].page_index) == (0, 2)


def test_missing_last_page_is_reported():
    assert read_texts(FIRST_PAGE).facts.is_signature_area_missing


def test_scanned_power_of_attorney_counts_as_enclosed():
    assert read_texts(write_letter(), POWER_OF_ATTORNEY).facts.power_of_attorney == "enclosed"


def test_enclosure_supplies_no_kind_date_or_closing():
    findings = read_texts(POWER_OF_ATTORNEY, FIRST_PAGE)

    assert findings.facts.dismissal_kind == "ordinary"
    assert findings.facts.notice_date == date(2027, 1, 12)
    assert findings.closing is None


@pytest.mark.parametrize(
    "repeated_text",
    ["wir kündigen zum 1.1. ", "a" * 100 + " ", "Nord GmbH ", "\t1\n", "-\n", "Name" + "." * 56 + "\n"],
)
def test_page_of_repeated_text_has_no_end_date(repeated_text):
    assert read_texts(repeated_text * 300).facts.effective_date is None


def test_dotted_line_to_fill_in_does_not_stall_the_reader():
    letter = write_letter(f"{BODY}\n\nAm{'.' * 58} erhalten.")

    assert read_texts(letter).facts.effective_date == date(2027, 3, 31)


@given(st.text(st.characters(exclude_characters="\t"), max_size=30), st.integers(0, len(write_letter())))
def test_evidence_consists_of_printed_words_whatever_is_inserted(inserted_text, index):
    text = write_letter()[:index] + inserted_text + write_letter()[index:]

    evidence = read_texts(text).evidence

    lines = [passage.line for passages in evidence.values() for passage in passages]
    assert all(line.words and all(word.text in text for word in line.words) for line in lines)
