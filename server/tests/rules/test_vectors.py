"""The worked cases in fixtures/rule-vectors.json, which the app's tests share."""

import json
from datetime import date
from pathlib import Path

import pytest

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import assess_letter
from dreiwochen.rules.estimate import estimate_success
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.filing_deadline import (
    compute_days_left,
    compute_filing_deadline,
    compute_late_admission_limit,
    get_deadline_status,
)
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS, compute_service_months
from dreiwochen.rules.severance import compute_severance_years
from dreiwochen.rules.special_protection import get_protection_status
from tests.rules.builders import split_fields

VECTOR_FILE = Path(__file__).parents[1] / "fixtures" / "rule-vectors.json"
VECTORS = json.loads(VECTOR_FILE.read_text(encoding="utf-8"))["vectors"]


def parametrize_vectors(rule):
    parameters = [
        pytest.param(vector["input"], vector["expected"], id=vector["id"])
        for vector in VECTORS
        if vector["rule"] == rule
    ]
    assert parameters
    return pytest.mark.parametrize(("inputs", "expected"), parameters)


@parametrize_vectors("filing_deadline")
def test_filing_deadline(inputs, expected):
    deadline_date = compute_filing_deadline(date.fromisoformat(inputs["received_date"]))
    days_left = compute_days_left(deadline_date, date.fromisoformat(inputs["today"]))

    assert expected == {
        "deadline_date": deadline_date.isoformat(),
        "days_left": days_left,
        "deadline_status": get_deadline_status(days_left),
        "late_admission_limit_date": compute_late_admission_limit(deadline_date).isoformat(),
    }


@parametrize_vectors("service_length")
def test_service_length(inputs, expected):
    service_months = compute_service_months(Answers(**inputs))

    assert expected == {
        "service_months": service_months,
        "service_years": service_months // 12,
        "waiting_period_completed": service_months >= WAITING_PERIOD_MONTHS,
        "severance_years": compute_severance_years(service_months),
    }


@parametrize_vectors("earliest_end_date")
def test_earliest_end_date(inputs, expected):
    assessment = assess_letter(*split_fields(inputs)).model_dump(mode="json")

    assert expected == {
        "notice_tier": assessment["notice_tier"],
        "earliest_end_date": assessment["earliest_end_date"],
        "verdict": assessment["checks"][0]["verdict"],
        "reason_code": assessment["checks"][0]["reason_code"],
    }


@parametrize_vectors("severance")
def test_severance(inputs, expected):
    assessment = assess_letter(*split_fields(inputs)).model_dump(mode="json")

    assert assessment["severance_min"] == expected["severance_min"]
    assert assessment["severance_max"] == expected["severance_max"]


@parametrize_vectors("extra_deadlines")
def test_extra_deadlines(inputs, expected):
    deadlines = compute_extra_deadlines(*split_fields(inputs))

    assert deadlines == {code: date.fromisoformat(day) for code, day in expected.items() if day}


@parametrize_vectors("success_estimate")
def test_success_estimate(inputs, expected):
    statuses = [
        get_protection_status(protection, inputs["service_months"], inputs["official_consent_mentioned"])
        for protection in inputs["special_protections"]
    ]

    estimate = estimate_success(list(inputs["verdicts"].values()), "applies" in statuses)

    assert estimate == expected["success_estimate"]
