from uuid import uuid4

import pytest


@pytest.fixture
def case_id(scenario, employee, lawyer):
    return scenario.create_accepted_case(employee, lawyer)


@pytest.fixture
def list_report_texts(owner_connection):
    return lambda: [text for (text,) in owner_connection.execute("SELECT text FROM reports ORDER BY text")]


def send_report(reporter, case_id, text="Keine Antwort", report_id=None):
    return reporter.post(f"/cases/{case_id}/reports", json={"id": str(report_id or uuid4()), "text": text})


def test_both_parties_can_report(employee, lawyer, case_id, list_report_texts):
    send_report(employee, case_id, "A")
    send_report(lawyer, case_id, "B")

    assert list_report_texts() == ["A", "B"]


def test_closed_case_can_be_reported(scenario, employee, lawyer):
    case_id = scenario.create_closed_case(employee, lawyer)

    assert send_report(employee, case_id).status_code == 204


def test_case_without_a_firm_cannot_be_reported(scenario, employee):
    assert send_report(employee, scenario.create_pooled_case(employee)).status_code == 409


def test_case_does_not_exist_for_other_users(scenario, case_id):
    other_users = [scenario.create_employee(), scenario.create_lawyer()]

    assert [send_report(user, case_id).status_code for user in other_users] == [404, 404]


def test_repeated_request_stores_and_counts_one_report(context, employee, case_id, list_report_texts):
    context.settings.reports_per_day = 1
    report_id = uuid4()

    responses = [send_report(employee, case_id, report_id=report_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_report_texts() == ["Keine Antwort"]


def test_report_beyond_the_daily_limit_is_refused(context, employee, case_id, list_report_texts):
    context.settings.reports_per_day = 1
    send_report(employee, case_id, "A")

    response = send_report(employee, case_id, "B")

    assert response.json()["code"] == "daily_limit_reached"
    assert list_report_texts() == ["A"]


@pytest.mark.parametrize(("text", "expected_code"), [(" \n", "required"), ("ä" * 2001, "too_long")])
def test_text_must_have_1_to_2000_characters(employee, case_id, text, expected_code):
    response = send_report(employee, case_id, text)

    assert response.json()["fieldErrors"][0]["code"] == expected_code


def test_report_outlives_its_case(employee, case_id, list_report_texts):
    send_report(employee, case_id)

    employee.delete(f"/cases/{case_id}").raise_for_status()

    assert list_report_texts() == ["Keine Antwort"]


def test_deleted_account_leaves_no_report_by_or_about_it(
    employee, lawyer, case_id, owner_connection, list_report_texts
):
    send_report(employee, case_id)
    send_report(lawyer, case_id)

    owner_connection.execute(
        "UPDATE users SET email = NULL, deleted_at = now() WHERE id = %s", [employee.identity.user_id]
    )

    assert list_report_texts() == []
