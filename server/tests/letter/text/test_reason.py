import pytest

from tests.letter.text.letters import BODY, read_facts

DECLARATION = BODY.replace("wir", "Wir")


@pytest.mark.parametrize(
    ("cause", "expected"),
    [
        ("wir haben die Ausschreibung für die Linie 12 nicht gewonnen.", "operational"),
        ("die Buchhaltung erledigt in Zukunft unser Steuerberater.", "operational"),
        ("Sie haben von einem Lieferanten Geld angenommen.", "conduct"),
        ("am Freitag sind Sie einfach nach Hause gegangen.", "conduct"),
        ("Sie haben die Tür zum Lager nicht geschlossen.", "conduct"),
        ("Sie haben keinen Führerschein mehr.", "personal"),
        ("Sie haben uns viele Jahre treu begleitet.", "none"),
        ("Sie haben die Probezeit nicht bestanden.", "none"),
        ("Sie sind seit dem 01.03.2020 bei uns beschäftigt.", "none"),
    ],
)
def test_sentence_before_the_declaration_gives_the_reason(cause, expected):
    assert read_facts(f"{cause} {DECLARATION}").reason == expected


@pytest.mark.parametrize(
    "instruction",
    [
        "Im Fall einer Erkrankung legen Sie ein Attest vor.",
        "Ihre Aufgaben werden Sie bitte an Frau Roth übertragen.",
        "Eine verspätete Anzeige bei der Arbeitsagentur hat Nachteile.",
    ],
)
def test_instruction_is_no_reason(instruction):
    assert read_facts(f"{BODY} {instruction}").reason == "none"
