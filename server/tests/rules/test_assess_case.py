import json

import pytest
import typer
from typer.testing import CliRunner

from dreiwochen.commands.assess_case import assess_case_command
from dreiwochen.letter.reading import LetterReading, PageReading
from dreiwochen.rules.facts import LetterFacts

ANSWERS = {
    "received_date": "2025-01-10",
    "employment_start": "2016-01-01",
    "employer_size": "over_20",
    "works_council": "no",
    "signer_is_principal": "no",
    "monthly_gross": "4000.00",
}
FACTS = {"effective_date": "2025-02-28", "reason": "operational", "has_handwritten_signature": True}


def build_line(answers=ANSWERS, facts=FACTS):
    return json.dumps({"today": "2025-01-27", "answers": answers, "facts": facts})


def run_command(standard_input):
    app = typer.Typer()
    app.command()(assess_case_command)
    return CliRunner().invoke(app, input=standard_input)


def assess_lines(standard_input):
    result = run_command(standard_input)
    assert result.exit_code == 0, result.output
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_prints_the_assessment_as_one_json_line():
    assert assess_lines(build_line()) == [
        {
            "deadline_date": "2025-01-31",
            "days_left": 4,
            "deadline_status": "urgent",
            "earliest_end_date": "2025-04-30",
            "checks": [
                {"code": "notice_period", "verdict": "issue", "reason_code": "notice_too_short"},
                {"code": "authority", "verdict": "issue", "reason_code": "power_of_attorney_missing"},
                {"code": "social_selection", "verdict": "unclear", "reason_code": "operational_reason"},
                {"code": "works_council", "verdict": "pass", "reason_code": "no_works_council"},
                {"code": "written_form", "verdict": "pass", "reason_code": "signature_detected"},
            ],
            "success_estimate": "high",
            "severance_min": "18000.00",
            "severance_max": "36000.00",
            "extra_deadlines": [
                {"code": "job_seeker_registration", "date": "2025-01-13"},
                {"code": "authority_rejection", "date": "2025-01-17"},
                {"code": "unemployment_registration", "date": "2025-03-01"},
            ],
        }
    ]


def test_accepts_a_byte_order_mark_crlf_and_blank_lines():
    outputs = assess_lines(f"\ufeff{build_line()}\r\n\r\n  \r\n{build_line()}\r\n".encode())

    assert [output["deadline_date"] for output in outputs] == ["2025-01-31", "2025-01-31"]


def test_null_means_the_same_as_an_omitted_key():
    answers = {"received_date": "2025-01-10"}
    null_answers = answers | dict.fromkeys(["works_council", "special_protections", "monthly_gross"])
    null_facts = dict.fromkeys(LetterFacts.model_fields)

    assert assess_lines(build_line(null_answers, null_facts)) == assess_lines(build_line(answers, None))


@pytest.mark.parametrize(
    ("amount", "expected"), [(2500.01, "11250.05"), ("2500.01", "11250.05"), (2500, "11250.00")]
)
def test_amount_is_a_number_or_a_string(amount, expected):
    (output,) = assess_lines(build_line(ANSWERS | {"monthly_gross": amount}))

    assert output["severance_min"] == expected


def test_accepts_facts_as_read_letter_prints_them():
    reading = LetterReading(facts=LetterFacts(**FACTS), text="Kündigung", pages=[PageReading()], evidence={})
    printed = reading.model_dump(mode="json")
    printed |= printed.pop("facts")

    assert assess_lines(build_line(facts=printed)) == assess_lines(build_line())


@pytest.mark.parametrize(
    ("invalid_line", "expected_message"),
    [
        (build_line({}), "line 3: answers.received_date: Field required"),
        (build_line(ANSWERS | {"received_date": "10.01.2025"}), "line 3: answers.received_date:"),
        (build_line(ANSWERS | {"received_date": "9999-12-31"}), "line 3: answers.received_date:"),
        (build_line(ANSWERS | {"monthly_gross": "4.200"}), "no thousands separator, got 4.200"),
        (build_line(ANSWERS | {"monthly_gross": -1}), "line 3: answers.monthly_gross:"),
        (build_line(facts={"efective_date": "2025-02-28"}), "line 3: facts.efective_date:"),
        (build_line(facts={"reason": "economic"}), "line 3: facts.reason:"),
        ("[]", "line 3: expected a JSON object"),
        ('{"today":', "line 3: invalid UTF-8 JSON"),
    ],
)
def test_invalid_line_is_named_with_its_field(invalid_line, expected_message):
    result = run_command(f"{build_line()}\n\n{invalid_line}\n")

    assert result.exit_code == 2
    assert expected_message in result.stderr


def test_other_encoding_is_refused():
    result = run_command(build_line().encode("utf-16"))

    assert result.exit_code == 2
    assert "line 1: invalid UTF-8 JSON" in result.stderr
