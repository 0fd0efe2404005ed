from uuid import uuid4

from tests.support.responses import get_error
from tests.support.scenario import DEFAULT_ANSWERS


def retry_analysis(scenario, owner, case_id, count):
    for _ in range(count):
        owner.post(f"/cases/{case_id}/analyse").raise_for_status()
        scenario.run_worker()


def test_request_queues_the_case(scenario, employee):
    case = employee.post(f"/cases/{scenario.create_draft_case(employee)}/analyse").json()

    assert (case["status"], case["analysisStage"]) == ("analysing", "queued")


def test_case_without_pages_is_refused(employee):
    case_id = employee.post("/cases", json={"id": str(uuid4()), **DEFAULT_ANSWERS}).json()["id"]

    assert get_error(employee.post(f"/cases/{case_id}/analyse")) == (409, "no_pages")


def test_running_analysis_is_not_started_again(scenario, employee):
    assert employee.post(f"/cases/{scenario.create_analysing_case(employee)}/analyse").status_code == 409


def test_repeated_request_id_starts_nothing(scenario, employee):
    case_id, body = scenario.create_draft_case(employee), {"requestId": str(uuid4())}
    employee.post(f"/cases/{case_id}/analyse", json=body)
    scenario.run_worker()

    assert employee.post(f"/cases/{case_id}/analyse", json=body).json()["status"] == "analysed"


def test_fourth_retry_in_a_day_gets_429(scenario, employee):
    case_id = scenario.create_failed_case(employee)
    retry_analysis(scenario, employee, case_id, count=3)

    assert get_error(employee.post(f"/cases/{case_id}/analyse")) == (429, "retry_limit_reached")


def test_refused_retry_keeps_the_result(scenario, employee):
    case_id = scenario.create_failed_case(employee)
    retry_analysis(scenario, employee, case_id, count=3)

    employee.post(f"/cases/{case_id}/analyse")

    assert employee.get(f"/cases/{case_id}").json()["status"] == "analysed"


def test_retries_return_at_midnight_in_berlin(context, scenario, employee):
    case_id = scenario.create_failed_case(employee)
    retry_analysis(scenario, employee, case_id, count=3)
    context.clock.advance(hours=14)

    assert employee.post(f"/cases/{case_id}/analyse").status_code == 202


def test_daily_limit_spans_cases(context, scenario, employee):
    context.settings.analyses_per_day = 1
    scenario.create_analysed_case(employee)

    response = employee.post(f"/cases/{scenario.create_draft_case(employee)}/analyse")

    assert get_error(response) == (429, "daily_limit_reached")
