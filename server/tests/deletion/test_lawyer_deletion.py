import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


@pytest.fixture
def colleague(scenario, lawyer):
    return scenario.create_lawyer(lawyer.firm_id, name="RA Max Kollege")


def test_case_and_chat_outlast_the_lawyer(scenario, employee, lawyer, colleague, purge_after):
    case_id = scenario.create_accepted_case(employee, lawyer)
    attachment_id = scenario.send_attachment(lawyer, case_id).attachment_id

    lawyer.delete("/account").raise_for_status()
    purge_after(days=2)

    assert colleague.get(f"/cases/{case_id}").json()["status"] == "accepted"
    assert len(employee.get(f"/cases/{case_id}/messages").json()["items"]) == 1
    assert employee.get(f"/cases/{case_id}/attachments/{attachment_id}").status_code == 200


def test_copies_of_the_name_are_cleared_at_once(scenario, employee, lawyer, colleague, dump_tables):
    scenario.send_attachment(lawyer, scenario.create_accepted_case(employee, lawyer))

    lawyer.delete("/account").raise_for_status()

    assert [name for name, rows in dump_tables().items() if "Erika" in rows] == []


def test_last_verified_lawyer_must_close_open_cases_first(scenario, employee, lawyer):
    scenario.create_lawyer(lawyer.firm_id, is_verified=False)
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert get_error(lawyer.delete("/account")) == (409, "firm_has_open_cases")
    assert lawyer.get(f"/cases/{case_id}").json()["status"] == "accepted"


def test_last_lawyer_may_leave_once_all_cases_are_closed(scenario, employee, lawyer):
    case_id = scenario.create_closed_case(employee, lawyer)

    assert lawyer.delete("/account").status_code == 204
    assert employee.get(f"/cases/{case_id}").json()["handover"]["outcome"] == "settled"


def test_unverified_lawyer_may_leave_a_firm_with_open_cases(scenario, employee, lawyer):
    scenario.create_accepted_case(employee, lawyer)

    assert scenario.create_lawyer(lawyer.firm_id, is_verified=False).delete("/account").status_code == 204


def test_one_of_two_lawyers_who_leave_at_once_stays(scenario, employee, lawyer, colleague):
    case_id = scenario.create_accepted_case(employee, lawyer)

    responses = run_concurrently([lambda: lawyer.delete("/account"), lambda: colleague.delete("/account")])

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert employee.get(f"/cases/{case_id}").json()["status"] == "accepted"
