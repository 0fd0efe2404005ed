import pytest

from tests.letter.text.letters import CLOSING, HEAD, RECIPIENT, read_facts


def test_spelling_that_recurs_wins_over_a_misread_one():
    facts = read_facts(head=f"Nordwlnd Bau GmbH\n\n{HEAD}", closing=f"{CLOSING}\n\n\nNordwind Bau GmbH")

    assert facts.employer_name == "Nordwind Bau GmbH"


@pytest.mark.parametrize(
    "name",
    [
        "MedInvest ImmoBerlin GmbH",
        "Kessler & Voigt PartG mbB",
        "4Sun Solar AG",
        "Die Backstube GmbH",
        "Wohnen mit Herz gGmbH",
        "Müller, Schmidt & Partner GmbH",
        "Kunz smart solutions GmbH",
    ],
)
def test_unusual_name_is_kept_as_printed(name):
    assert read_facts(head=f"{name}\n\n{RECIPIENT}").employer_name == name


def test_legal_form_on_its_own_line_belongs_to_the_name_above():
    facts = read_facts(head=f"Nordwind Bau\nGmbH & Co. KG\n\n{RECIPIENT}")

    assert facts.employer_name == "Nordwind Bau GmbH & Co. KG"


def test_bank_in_the_footer_is_no_employer():
    assert read_facts(head=RECIPIENT, closing=f"{CLOSING}\n\n\n\n\n\n\nCommerzbank AG").employer_name is None


def test_recipients_address_is_not_the_employers():
    assert read_facts(head=f"Nordwind Bau GmbH\n{RECIPIENT}").employer_address is None


def test_law_firms_client_has_the_address_from_the_body():
    facts = read_facts("namens der Südwerk AG, Am Deich 4, 28199 Bremen, kündigen wir Ihnen.")

    assert (facts.employer_name, facts.employer_address) == ("Südwerk AG", "Am Deich 4, 28199 Bremen")


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("wir kündigen Ihr Arbeitsverhältnis bei der Südwerk AG.", "Südwerk AG"),
        ("wir kündigen Ihr Arbeitsverhältnis mit dem Freistaat Bayern.", "Freistaat Bayern"),
        ("namens meiner Mandantin, der Bäckerei Kunz, kündige ich Ihnen.", "Bäckerei Kunz"),
        ("der Auftrag der Südwerk AG ist beendet. Wir kündigen Ihnen.", "Nordwind Bau GmbH"),
    ],
)
def test_body_outvotes_the_letterhead_only_if_it_names_the_employer(body, expected):
    assert read_facts(body).employer_name == expected
