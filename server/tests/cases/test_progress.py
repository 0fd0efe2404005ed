from datetime import UTC, date, datetime

import pytest

from dreiwochen.cases.progress import is_waiting_risky
from tests.support.responses import get_field_errors


def record_filing(party, case_id, filed_date):
    return party.put(f"/cases/{case_id}/claim-filing", json={"filedDate": filed_date})


def set_step(owner, case_id, code, is_done):
    steps = owner.put(f"/cases/{case_id}/steps/{code}", json={"isDone": is_done}).json()["nextSteps"]
    return [step["code"] for step in steps if step["isDone"]]


def test_step_can_be_marked_done(scenario, employee):
    case_id = scenario.create_analysed_case(employee)

    assert set_step(employee, case_id, "job_seeker_registration", True) == ["job_seeker_registration"]


def test_done_mark_can_be_removed(scenario, employee):
    case_id = scenario.create_analysed_case(employee)
    set_step(employee, case_id, "job_seeker_registration", True)

    assert set_step(employee, case_id, "job_seeker_registration", False) == []


def test_owner_records_a_claim_filed_alone(scenario, employee):
    case_id = scenario.create_pooled_case(employee)

    assert record_filing(employee, case_id, "2025-03-10").json()["claimFiledDate"] == "2025-03-10"


def test_firm_records_the_claim_of_an_accepted_case(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    record_filing(lawyer, case_id, "2025-03-07")

    assert employee.get(f"/cases/{case_id}").json()["claimFiledDate"] == "2025-03-07"


def test_owner_cannot_record_the_claim_while_a_firm_holds_the_case(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert record_filing(employee, case_id, "2025-03-07").status_code == 409


def test_filing_can_be_undone(scenario, employee):
    case_id = scenario.create_analysed_case(employee)
    record_filing(employee, case_id, "2025-03-10")

    assert record_filing(employee, case_id, None).json()["claimFiledDate"] is None


@pytest.mark.parametrize(
    ("filed_date", "expected_code"), [("2025-03-11", "date_in_future"), ("2025-03-04", "before_receipt")]
)
def test_impossible_filing_date_is_refused(scenario, employee, filed_date, expected_code):
    case_id = scenario.create_analysed_case(employee)

    assert get_field_errors(record_filing(employee, case_id, filed_date)) == {"filedDate": expected_code}


@pytest.mark.parametrize(
    ("today", "deadline_date", "firm_count", "expected"),
    [
        pytest.param(date(2025, 3, 10), date(2025, 3, 26), 2, False, id="one working day"),
        pytest.param(date(2025, 3, 11), date(2025, 3, 26), 2, True, id="two working days"),
        pytest.param(date(2025, 3, 7), date(2025, 3, 26), 0, True, id="no firm"),
        pytest.param(date(2025, 3, 7), date(2025, 3, 13), 2, False, id="six days left"),
        pytest.param(date(2025, 3, 7), date(2025, 3, 12), 2, True, id="five days left"),
    ],
)
def test_waiting_risk_after_a_handover_on_friday(today, deadline_date, firm_count, expected):
    handed_over_at = datetime(2025, 3, 7, 12, tzinfo=UTC)

    assert is_waiting_risky(handed_over_at, deadline_date, firm_count, today) is expected


def test_removed_protection_leaves_no_done_mark_in_the_database(scenario, employee, owner_connection):
    case_id = scenario.create_analysed_case(
        employee, specialProtections=["pregnancy", "severe_disability"], hasSpecialProtectionConsent=True
    )
    for code in ("pregnancy_notice", "disability_notice"):
        set_step(employee, case_id, code, True)

    employee.patch(f"/cases/{case_id}", json={"specialProtections": ["severe_disability"]})

    assert owner_connection.execute("SELECT completed_steps FROM cases").fetchone() == (
        ["disability_notice"],
    )
