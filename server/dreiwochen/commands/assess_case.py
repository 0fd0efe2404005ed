"""`assess-case`: runs the legal rules on JSON lines, without a database or settings."""

import json
import sys
from datetime import date
from decimal import Decimal
from typing import Any

import typer
from pydantic import BaseModel, ConfigDict, ValidationError

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import assess_letter
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.filing_deadline import compute_days_left, get_deadline_status

INVALID_INPUT_EXIT_CODE = 2
# `read-letter` prints these keys beside the facts.
_READING_KEYS = {"text", "pages", "evidence"}


class _CaseInput(BaseModel):
    model_config = ConfigDict(extra="forbid")

    today: date
    answers: Answers
    facts: LetterFacts = LetterFacts()


def _omit_unused_keys(json_object: dict[str, Any]) -> dict[str, Any]:
    """Drop nulls, which mean the same as an omitted key, and `_READING_KEYS`."""
    return {
        key: value for key, value in json_object.items() if value is not None and key not in _READING_KEYS
    }


def _parse_case(line: str) -> _CaseInput:
    return _CaseInput.model_validate(json.loads(line, parse_float=Decimal, object_hook=_omit_unused_keys))


def _describe_error(error: ValueError) -> str:
    if not isinstance(error, ValidationError):
        return f"invalid UTF-8 JSON: {error}"
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" if detail["loc"] else "expected a JSON object"
        for detail in error.errors()
    )


def _assess_case(case: _CaseInput) -> dict[str, object]:
    assessment = assess_letter(case.answers, case.facts)
    days_left = compute_days_left(assessment.deadline_date, case.today)
    extra_deadlines = compute_extra_deadlines(case.answers, case.facts)
    return {
        "deadline_date": assessment.deadline_date,
        "days_left": days_left,
        "deadline_status": get_deadline_status(days_left),
        "earliest_end_date": assessment.earliest_end_date,
        "checks": [check.model_dump() for check in assessment.checks],
        "success_estimate": assessment.success_estimate,
        "severance_min": assessment.severance_min,
        "severance_max": assessment.severance_max,
        "extra_deadlines": [{"code": code, "date": day} for code, day in extra_deadlines.items()],
    }


def assess_case_command() -> None:
    """Read one {"today", "answers", "facts"} object a line from stdin and print one assessment a line.

    The first invalid line ends the run with exit code 2.
    """
    for line_number, encoded_line in enumerate(sys.stdin.buffer, start=1):
        try:
            line = encoded_line.decode("utf-8-sig").strip()
            if not line:
                continue
            case = _parse_case(line)
        except ValueError as error:
            typer.echo(f"line {line_number}: {_describe_error(error)}", err=True)
            raise typer.Exit(INVALID_INPUT_EXIT_CODE) from error
        typer.echo(json.dumps(_assess_case(case), default=str))
