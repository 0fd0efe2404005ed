import pytest

from tests.letter.text.letters import read_facts, read_texts, write_letter

GREETING = "Mit freundlichen Grüßen"


def read_closing(closing):
    return read_texts(write_letter(closing=closing)).closing


@pytest.mark.parametrize(
    "closing",
    [
        f"{GREETING}\n\n\n\nTim Berg\nGeschäftsführer",
        f"{GREETING}\nNordwind Bau GmbH\n\n\n\nTim Berg",
        f"{GREETING}\nTischlerei Nordwind\n\n\n\nTim Berg",
        f"{GREETING}\nIm Auftrag\n\n\n\nTim Berg",
        f"{GREETING}\nTim Berg",
        "ndlichen Grüßen\n\n\n\nTim Berg",
        "\n\n\nTim Berg",
    ],
)
def test_signer_is_the_name_below_the_signature(closing):
    assert read_closing(closing).signer.text == "Tim Berg"


def test_stamp_is_cut_off_the_greeting():
    assert read_closing(f"{GREETING} wind Bau GmbH\n\n\nTim Berg").greeting.text == GREETING


@pytest.mark.parametrize("section", ["Empfangsbestätigung", "Erhalten am:", "Anlage: Vollmacht"])
def test_area_ends_where_another_section_begins(section):
    closing = read_closing(f"{GREETING}\n\n\nTim Berg\n\n{section}")

    assert closing.bottom_limit == closing.signer.box.top + 72


def test_receipt_is_no_signer():
    assert read_closing(f"{GREETING}\n\n\nErhalten am:\n\n\nEva Lang").signer is None


def test_employee_column_beside_the_sender_is_left_out():
    assert read_closing(f"{GREETING}\tErhalten:\n\n\nTim Berg\tEva Lang").right_limit == 1000


def test_contract_is_signed_on_the_employers_side():
    closing = read_closing("\n\nArbeitnehmerin\tArbeitgeberin")

    assert (closing.signer.text, closing.left_limit) == ("Arbeitgeberin", 360)


def test_prokurist_in_the_footer_is_not_the_signer():
    closing = f"{GREETING}\n\n\nTim Berg\n\n\n\n\n\nProkurist: Udo Lang"

    assert not read_facts(closing=closing).signer_has_known_role


@pytest.mark.parametrize(
    ("enclosures", "expected"),
    [
        ("Anlage: Vollmacht", "enclosed"),
        ("Anlagen\n- Merkblatt\n- Vollmacht", "enclosed"),
        ("Anlagen: Stellungnahme (Kopie), Vollmacht (Original)", "enclosed"),
        ("Anlagen: Vollmacht, Kopie der Stellungnahme", "enclosed"),
        ("Anlage: Vollmacht (Kopie)", "copy"),
        ("Anlage: Kopie der Originalvollmacht", "copy"),
    ],
)
def test_list_of_enclosures_gives_the_power_of_attorney(enclosures, expected):
    assert read_facts(closing=f"{GREETING}\n\n\nTim Berg\n\n{enclosures}").power_of_attorney == expected
