import pytest

from benchmarks.wordings import read_fixture
from tests.letter.text.letters import BODY, read_facts

RECIPIENT = "Frau\nEva Lang\nParkweg 2\n22301 Hamburg\n"
FOOTER_GAP = "\n" * 12
BODY_TEMPLATES = {
    "before_declaration": "{} Wir kündigen das Arbeitsverhältnis zum 31.03.2027.",
    "with_declaration": "{}",
    "after_declaration": "wir kündigen das Arbeitsverhältnis zum 31.03.2027. {}",
}
REASONS = [
    (BODY_TEMPLATES[position].format(passage), reason)
    for position, passages_by_reason in read_fixture("reasons").items()
    for reason, passages in passages_by_reason.items()
    for passage in passages
]
DOCUMENT_KINDS = [
    (subject, body, kind)
    for kind, letters in read_fixture("document_kinds").items()
    for subject, body in letters
]


@pytest.mark.parametrize(("body", "expected"), REASONS)
def test_passage_gives_its_labelled_reason(body, expected):
    assert read_facts(body).reason == expected


@pytest.mark.parametrize(("subject", "body", "expected"), DOCUMENT_KINDS)
def test_subject_and_body_give_their_labelled_document_kind(subject, body, expected):
    assert read_facts(body, subject=subject).document_kind == expected


@pytest.mark.parametrize("statement", read_fixture("statements")["statement"])
def test_statement_gives_its_labelled_facts(statement):
    expected = statement["facts"] | dict.fromkeys(statement.get("absent", []))

    facts = read_facts(statement["body"], subject=statement.get("subject", ""))

    assert facts.model_dump(include=set(expected)) == expected


@pytest.mark.parametrize("letterhead", read_fixture("letterheads")["letterhead"])
def test_letterhead_gives_its_labelled_employer(letterhead):
    trailer = letterhead["signer"] + FOOTER_GAP + letterhead.get("footer", "")

    facts = read_facts(
        letterhead.get("body", BODY),
        head=f"{letterhead['head']}\n\n{RECIPIENT}",
        subject="Kündigung",
        closing=f"Mit freundlichen Grüßen\n\n{trailer}",
    )

    assert facts.employer_name == letterhead["employer_name"]
