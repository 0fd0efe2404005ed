import pytest

from tests.letter.text.letters import BODY, HEAD, read_facts


@pytest.mark.parametrize("note", ["Per E-Mail: eva@mail.example", "Nur per Telefax", "Zustellung per E-Mail"])
def test_delivery_note_in_the_head_is_electronic_delivery(note):
    assert read_facts(head=f"{HEAD}{note}").is_electronic_delivery


@pytest.mark.parametrize(
    "line",
    ["E-Mail: info@nordwind.example", "Telefax 040 555-99", "Telefax", "Mo-Fr 8:00 - 16:00\nSa 9:00 - 12:00"],
)
def test_contact_details_are_no_electronic_delivery(line):
    assert not read_facts(head=f"{line}\n{HEAD}").is_electronic_delivery


@pytest.mark.parametrize("note", ["Vorab per E-Mail", "Per Boten und per E-Mail", "Per Fax vorab"])
def test_advance_copy_is_no_electronic_delivery(note):
    facts = read_facts(head=f"{HEAD}{note}")

    assert (facts.is_advance_electronic_copy, facts.is_electronic_delivery) == (True, False)


def test_other_document_sent_in_advance_is_no_advance_copy():
    assert not read_facts(f"{BODY} Ihr Zeugnis senden wir vorab per E-Mail.").is_advance_electronic_copy
