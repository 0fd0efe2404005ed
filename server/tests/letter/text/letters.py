"""Builds a letter of 12 January 2027 around the part that a test is about."""

from benchmarks.typesetting import typeset_page
from dreiwochen.letter.text.extraction import extract_facts

HEAD = """Nordwind Bau GmbH · Hafenstraße 1 · 20457 Hamburg

Frau Eva Lang
Parkweg 2
22301 Hamburg
"""
DATELINE = "\tHamburg, 12.01.2027"
BODY = "wir kündigen das Arbeitsverhältnis zum 31.03.2027."
CLOSING = "Mit freundlichen Grüßen\n\n\n\nTim Berg\nGeschäftsführer"


def write_letter(body=BODY, *, head=HEAD, dateline=DATELINE, subject="", closing=CLOSING):
    return f"{head}\n{dateline}\n\n{subject}\n\nSehr geehrte Frau Lang,\n\n{body}\n\n{closing}"


def read_texts(*page_texts):
    return extract_facts([typeset_page(text) for text in page_texts])


def read_facts(body=BODY, **parts):
    return read_texts(write_letter(body, **parts)).facts


def get_evidence_texts(findings, field_name):
    return [passage.line.text for passage in findings.evidence[field_name]]
