import pytest

from dreiwochen.letter.text.extraction import extract_facts
from tests.letter.text.letters import HEAD, read_facts, read_texts


@pytest.mark.parametrize(
    ("subject", "body"),
    [
        ("Kündigung nach Abmahnung", "der Text ist leider unleserlich."),
        ("Abmahnung", "wir mahnen Sie ab und kündigen zugleich zum 31.03.2027."),
        ("Kündigung", "bitte bestätigen Sie den Erhalt Ihrer Kündigung."),
        ("", "trotz der Abmahnung hat sich nichts geändert. Ihr Vertrag endet am 31.03.2027."),
        ("", "wir kündigen Ihnen, falls Sie noch Urlaub haben, nehmen Sie ihn bitte."),
        ("", "hiermit kündige ich meinen Arbeitsvertrag mit Ihnen."),
        ("", "wir kündigen Ihnen zum 31.03.2027 und bieten Ihnen alternativ einen Aufhebungsvertrag an."),
        ("", "bitte melden Sie sich umgehend arbeitsuchend."),
    ],
)
def test_dismissal_wording_or_doubt_selects_a_dismissal(subject, body):
    assert read_facts(body, subject=subject).document_kind == "dismissal"


def test_threat_without_a_full_stop_before_it_does_not_cancel_the_dismissal():
    facts = read_facts("wir kündigen Ihnen mit sofortiger Wirkung Sollten Sie Fragen haben rufen Sie an")

    assert facts.dismissal_kind == "extraordinary"


def test_past_tense_is_no_subjunctive():
    facts = read_facts("da Sie schon verwarnt wurden, kündigen wir mit sofortiger Wirkung.")

    assert facts.dismissal_kind == "extraordinary"


def test_words_in_the_letterhead_are_no_statements():
    facts = read_facts("wir kündigen zum 31.03.2027.", head=f"Insolvenzverwaltung Wohnung und Pacht\n{HEAD}")

    assert (facts.document_kind, facts.reason) == ("dismissal", "none")


def test_text_message_without_dismissal_wording_is_a_dismissal_in_doubt():
    assert read_texts("Deinen Spind habe ich ausgeräumt. 16:44").facts.document_kind == "dismissal"


def test_no_text_is_no_proof_of_another_kind():
    assert extract_facts([]).facts.document_kind == "dismissal"
