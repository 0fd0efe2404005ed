from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_field_errors, get_item_ids
from tests.support.scenario import DEFAULT_ANSWERS


def create_case(owner, **fields):
    return owner.post("/cases", json={"id": str(uuid4()), **DEFAULT_ANSWERS, **fields})


def test_new_case_is_a_draft_with_its_deadline(employee):
    case = create_case(employee, receivedDate="2025-03-05").json()

    assert (case["status"], case["deadlineDate"], case["daysLeft"]) == ("draft", "2025-03-26", 16)


def test_today_is_the_date_in_berlin(context, employee):
    context.clock.advance(hours=14, minutes=30)  # 23:30 UTC is 00:30 on 11 March in Berlin.

    assert create_case(employee, receivedDate="2025-03-11").json()["daysLeft"] == 21


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("receivedDate", "2025-03-11", "date_in_future"),
        ("receivedDate", "2024-03-09", "date_too_old"),
        ("receivedDate", "2025-02-30", "invalid"),
        ("employmentStart", "2071-01-01", "out_of_range"),
        ("employerSize", "huge", "invalid"),
        ("monthlyGross", "100000.01", "out_of_range"),
        ("monthlyGross", "-1", "out_of_range"),
        ("monthlyGross", "4.200", "invalid"),
        ("specialProtections", ["unknown"] * 1000, "too_long"),
        ("age", 7, "out_of_range"),
        ("employerName", "x" * 201, "too_long"),
    ],
)
def test_invalid_answer_names_its_field(employee, field, value, expected_code):
    assert get_field_errors(create_case(employee, **{field: value})) == {field: expected_code}


def test_salary_with_an_exponent_beyond_the_database_is_stored_in_cents(employee):
    assert create_case(employee, monthlyGross="0e99999999999").json()["monthlyGross"] == "0.00"


def test_letter_received_a_year_ago_is_accepted(employee):
    assert create_case(employee, receivedDate="2024-03-10").json()["deadlineStatus"] == "passed"


def test_refused_case_is_not_stored(employee):
    create_case(employee, receivedDate="2025-03-11")

    assert get_item_ids(employee.get("/cases")) == []


def test_repeated_request_creates_one_case(employee):
    case_id = create_case(employee).json()["id"]

    create_case(employee, id=case_id).raise_for_status()

    assert get_item_ids(employee.get("/cases")) == [case_id]


def test_id_of_another_users_case_gets_404(scenario, employee):
    case_id = scenario.create_draft_case(scenario.create_employee())

    assert get_error(create_case(employee, id=case_id)) == (404, "not_found")


def test_case_needs_the_onboarding_consents(employee, owner_connection):
    owner_connection.execute("DELETE FROM consents")

    assert get_error(create_case(employee)) == (403, "consent_required")


def test_special_protection_needs_explicit_consent(employee):
    response = create_case(employee, specialProtections=["pregnancy"])

    assert get_field_errors(response) == {"hasSpecialProtectionConsent": "required"}


def test_special_protection_consent_is_recorded(employee, owner_connection):
    create_case(employee, specialProtections=["pregnancy"], hasSpecialProtectionConsent=True)

    kinds = owner_connection.execute("SELECT kind FROM consents WHERE case_id IS NOT NULL").fetchall()

    assert kinds == [("special_protection",)]


def test_daily_limit_counts_deleted_cases(context, employee):
    context.settings.cases_per_day = 1
    employee.delete(f"/cases/{create_case(employee).json()['id']}")

    assert get_error(create_case(employee)) == (429, "daily_limit_reached")


def test_list_pages_from_newest_to_oldest(employee):
    case_ids = [create_case(employee).json()["id"] for _ in range(3)]

    first_page = employee.get("/cases", params={"limit": 2})
    last_page = employee.get("/cases", params={"limit": 2, "cursor": first_page.json()["nextCursor"]})

    assert get_item_ids(first_page) + get_item_ids(last_page) == case_ids[::-1]
    assert last_page.json()["nextCursor"] is None


def test_malformed_cursor_names_its_field(employee):
    assert get_field_errors(employee.get("/cases", params={"cursor": "ü"})) == {"cursor": "invalid"}
