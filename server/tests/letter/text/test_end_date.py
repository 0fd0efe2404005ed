from datetime import date

import pytest

from tests.letter.text.letters import (
    get_evidence_texts,
    read_facts,
    read_facts_with_doubtful_word,
    read_texts,
    write_letter,
)


@pytest.mark.parametrize(
    "body",
    [
        "wir kündigen das bestehende Arbeitsverhältnis zum 31.\nMärz 2027.",
        "wir kündigen das bestehende Arbeitsverhältnis zum 31. März\n2027.",
        "wir kündigen das bestehende Arbeitsverhältnis zum 31\nMärz 2027",
        "das bestehende Arbeitsverhältnis müssen wir leider kün-\ndigen, und zwar zum 31.3.27.",
        "wir kundigen das Arbeitsverhaltnis gemaB & 622 BGB zurn 3l.O3.2027",
        "wir kündigen fristgerecht zum\n\n\t31. März 2027",
    ],
)
def test_end_date_survives_line_breaks_and_misread_characters(body):
    assert read_facts(body).effective_date == date(2027, 3, 31)


@pytest.mark.parametrize(
    "other_sentence",
    [
        "Wir stellen Sie zum 31.01.2027 frei.",
        "Bitte geben Sie den Schlüssel zum 31.01.2027 zurück.",
        "Gegen die Kündigung können Sie bis zum 02.02.2027 klagen.",
        "Ihre Probezeit endet am 31.01.2027.",
        "Die Kündigungsfrist beginnt am 15.01.2027.",
        "Der Vertrag mit der Stadt endet am 31.03.2027.",
        "Unser Vermieter hat uns zum 31.03.2027 gekündigt.",
        "Der Betriebsrat hat der Kündigung am 14.01.2027 zugestimmt.",
        "Grund der Kündigung ist die Schließung der Filiale zum 31.01.2027.",
    ],
)
def test_next_possible_date_takes_no_unrelated_date(other_sentence):
    facts = read_facts(f"wir kündigen zum nächstmöglichen Zeitpunkt. {other_sentence}")

    assert (facts.effective_date, facts.mentions_next_possible_date) == (None, True)


@pytest.mark.parametrize("printed_date", ["31.03.2021", "31.03.2037", "31.04.2027"])
def test_implausible_date_is_dropped(printed_date):
    assert read_facts(f"wir kündigen zum {printed_date}.").effective_date is None


def test_precautionary_date_does_not_replace_an_unreadable_main_date():
    assert read_facts("wir kündigen zum 38.02.2027, hilfsweise zum 31.03.2027.").effective_date is None


def test_date_of_the_cause_is_no_end_date():
    facts = read_facts("da ein Großabnehmer zum 31.03.2027 aussteigt, kündigen wir Ihnen fristgerecht.")

    assert facts.effective_date is None


@pytest.mark.parametrize(
    "body",
    [
        "wir kündigen zum 13.01.2027, hilfsweise zum 31.03.2027.",
        "wir kündigen fristlos. Ihr Vertrag endet am 13.01.2027. Hilfsweise kündigen wir zum 31.03.2027.",
    ],
)
def test_end_of_the_immediate_dismissal_does_not_replace_the_fallback_date(body):
    assert read_facts(body, subject="Fristlose Kündigung").effective_date == date(2027, 3, 31)


def test_unusual_day_with_a_low_confidence_is_dropped():
    text = write_letter("wir kündigen zum 21.03.2027.")

    assert read_facts_with_doubtful_word(text, "21.03.2027.", confidence=40).effective_date is None


def test_evidence_is_the_date_with_its_preposition_on_each_line():
    findings = read_texts(
        write_letter("wir kündigen das Arbeitsverhältnis zum 28.\nFebruar 2027 und danken.")
    )

    assert get_evidence_texts(findings, "effective_date") == ["zum 28.", "Februar 2027"]
