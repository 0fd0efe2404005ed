from dataclasses import replace
from datetime import date

import pytest

from benchmarks.typesetting import typeset_page
from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.extraction import extract_facts
from tests.letter.text.letters import read_facts, write_letter


@pytest.mark.parametrize(
    "dateline",
    [
        "Az. 70203311/14.12.2026\t11.12.2026",
        "Ihre Nachricht vom\tDatum\n14.12.2026\t11.12.2026",
        "\tAustritt:\t31.03.2027\n\tDatum:\t11.12.2026",
        "Eingang 14.12.2026\tHamburg, den 11. Dezember 2026",
        "Zustellung: 14.12.2026\t11.12.2026",
        "\tKündigungsdatum: 31.03.2027\n\t11.12.2026",
        "Betriebsferien 26.07.2027 - 13.08.2027\n\t11.12.2026",
    ],
)
def test_notice_date_is_told_from_a_later_date_beside_it(dateline):
    assert read_facts(dateline=dateline).notice_date == date(2026, 12, 11)


@pytest.mark.parametrize(
    "subject",
    [
        "Kündigung\nVertragsende: 31.03.2027",
        "Kündigung\nLetzter Arbeitstag: 31.03.2027",
        "Kündigung Ihres Arbeitsverhältnisses (31.03.2027)",
        "Kündigung des Arbeitsvertrages vom 01.03.2021 ordentlich und fristgerecht zum\n31.03.2027",
        "Ihr befristeter Arbeitsvertrag 01.07.2026 - 30.06.2027",
    ],
)
def test_date_in_the_subject_is_not_the_notice_date(subject):
    assert read_facts(dateline="", subject=subject).notice_date is None


def test_initials_after_the_notice_date_are_ignored():
    assert read_facts(dateline="\tHamburg, 11.12.2026/ml").notice_date == date(2026, 12, 11)


def test_labels_and_values_are_paired_when_ocr_returns_them_as_separate_blocks():
    page = typeset_page(write_letter(dateline="Datum:\t11.12.2026\nAustritt:\t31.03.2027"))
    columns = [
        Line(words)
        for is_right in (False, True)
        for line in page.lines
        if (words := tuple(word for word in line.words if (word.box.left >= 1000) == is_right))
    ]

    assert extract_facts([replace(page, lines=tuple(columns))]).facts.notice_date == date(2026, 12, 11)


def test_undated_letter_takes_no_date_from_its_body_or_receipt():
    closing = "Mit freundlichen Grüßen\n\n\nTim Berg\n\nEmpfangsbestätigung\nHamburg, den 14.01.2027"

    assert read_facts(dateline="", closing=closing).notice_date is None
