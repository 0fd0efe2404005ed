"""Builds a letter of 12 January 2027 around the part that a test is about."""

from dataclasses import replace

from benchmarks.typesetting import typeset_page
from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.extraction import extract_facts

RECIPIENT = "Frau Eva Lang\nParkweg 2\n22301 Hamburg\n"
HEAD = f"Nordwind Bau GmbH · Hafenstraße 1 · 20457 Hamburg\n\n{RECIPIENT}"
DATELINE = "\tHamburg, 12.01.2027"
BODY = "wir kündigen das Arbeitsverhältnis zum 31.03.2027."
CLOSING = "Mit freundlichen Grüßen\n\n\n\nTim Berg\nGeschäftsführer"


def write_letter(body=BODY, *, head=HEAD, dateline=DATELINE, subject="", closing=CLOSING):
    return f"{head}\n{dateline}\n\n{subject}\n\nSehr geehrte Frau Lang,\n\n{body}\n\n{closing}"


def read_texts(*page_texts):
    return extract_facts([typeset_page(text) for text in page_texts])


def read_facts(body=BODY, **parts):
    return read_texts(write_letter(body, **parts)).facts


def read_facts_with_doubtful_word(text, doubtful_text, confidence):
    def set_confidence(word):
        return replace(word, confidence=confidence) if word.text == doubtful_text else word

    page = typeset_page(text)
    lines = tuple(Line(tuple(map(set_confidence, line.words))) for line in page.lines)
    return extract_facts([replace(page, lines=lines)]).facts


def get_evidence_texts(findings, field_name):
    return [passage.line.text for passage in findings.evidence[field_name]]
