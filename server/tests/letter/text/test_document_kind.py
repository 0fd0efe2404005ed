from datetime import date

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
        ("", "hiermit kündige ich meinen Arbeitsvertrag mit Frau Lang."),
        ("", "wir kündigen Ihnen zum 31.03.2027 und bieten Ihnen alternativ einen Aufhebungsvertrag an."),
        ("", "bitte melden Sie sich umgehend arbeitsuchend."),
    ],
)
def test_dismissal_wording_or_doubt_selects_a_dismissal(subject, body):
    assert read_facts(body, subject=subject).document_kind == "dismissal"


@pytest.mark.parametrize(
    ("subject", "body"),
    [
        (
            "Letzte Abmahnung",
            "es hat sich nichts gebessert. Wir beenden das Arbeitsverhältnis zum 31.03.2027.",
        ),
        ("Abmahnung", "Sie kamen wieder zu spät. Ihr letzter Arbeitstag ist der 28.02.2027."),
        ("Abmahnung", "nach dem gestrigen Tag müssen wir Ihnen leider kündigen."),
        ("Abmahnung und fristlose Kündigung", "der Text ist leider unleserlich."),
        ("", "wir hatten arbeitsrechtliche Schritte angedroht. Nun trennen wir uns von Ihnen."),
        ("Aufhebungsvertrag", "Sie haben unser Angebot abgelehnt. Ihr Vertrag endet nun am 31.03.2027."),
        ("Aufhebungsvertrag", "wir beenden Ihr Arbeitsverhältnis zum 31.03.2027."),
        ("", "Ihr Arbeitsverhältnis endet am 31.03.2027. Anbei erhalten Sie einen Abwicklungsvertrag."),
        ("Ablauf der Befristung", "Ihr befristeter Vertrag endet vorzeitig am 28.02.2027."),
        ("", "Ihr befristetes Arbeitsverhältnis endet in der Probezeit am 26.01.2027."),
        ("Kündigungsbestätigung", "wir bestätigen Ihnen unsere mündliche Kündigung zum 28.02.2027."),
        ("Bestätigung Ihrer Kündigung", "Ihr Arbeitsverhältnis endet betriebsbedingt am 28.02.2027."),
        ("Einladung zum Austrittsgespräch", "Ihr Arbeitsverhältnis endet am 28.02.2027."),
        ("Anhörung vom 05.01.2027", "Ihre Erklärung überzeugt nicht. Sie sind fristlos entlassen."),
    ],
)
def test_contradicting_sentence_outweighs_the_wording_of_another_kind(subject, body):
    assert read_facts(body, subject=subject).document_kind == "dismissal"


@pytest.mark.parametrize(
    "body",
    [
        "da mein Pachtvertrag ausläuft, kündige ich Ihnen zum 31.03.2027.",
        "wegen der Kündigung des Mietvertrags kündigen wir Ihnen zum 31.03.2027.",
        "wir kündigen Ihnen zum 31.03.2027. Ihr Zimmer kündigen wir zum 30.04.2027.",
        "wir kündigen Ihnen zum 31.03.2027. Ihre Mitgliedschaft endet am 30.06.2027.",
    ],
)
def test_other_contract_changes_neither_kind_nor_end_date(body):
    facts = read_facts(body)

    assert (facts.document_kind, facts.effective_date) == ("dismissal", date(2027, 3, 31))


@pytest.mark.parametrize(
    "body",
    ["ab März ist bei uns leider kein Platz mehr für Sie.", "den Lohn zahle ich bis Februar, das genügt."],
)
def test_letter_about_the_job_in_unknown_words_is_a_dismissal_in_doubt(body):
    assert read_facts(body).document_kind == "dismissal"


def test_letter_spaced_title_is_read_as_a_word():
    assert read_facts("Sie kamen zu spät.", subject="A B M A H N U N G").document_kind == "warning"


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
