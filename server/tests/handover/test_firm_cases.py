import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from sqlalchemy import func, update

from dreiwochen.firms.models import Firm
from tests.support.responses import get_field_errors, get_item_ids, list_paged_ids


def accept_without_conflict_check(scenario, employee, lawyer):
    case_id = scenario.create_pooled_case(employee)
    lawyer.post(f"/cases/{case_id}/accept")
    return case_id


def close_case(lawyer, case_id, outcome):
    return lawyer.post(f"/cases/{case_id}/close", json={"outcome": outcome})


def get_outcome(owner, case_id):
    return owner.get(f"/cases/{case_id}").json()["handover"]["outcome"]


def test_conflict_check_names_the_two_parties(scenario, employee, lawyer):
    case = lawyer.get(f"/firm/cases/{accept_without_conflict_check(scenario, employee, lawyer)}").json()

    assert (case["clientName"], case["employerName"]) == ("Jana Beispiel", "Nordlicht Logistik GmbH")


def test_firm_with_a_conflict_never_sees_the_file(scenario, employee, lawyer):
    case_id = accept_without_conflict_check(scenario, employee, lawyer)
    close_case(lawyer, case_id, "no_mandate").raise_for_status()

    assert lawyer.post(f"/cases/{case_id}/clear-conflict").status_code == 409
    assert lawyer.get(f"/cases/{case_id}").status_code == 404


def test_unopened_case_cannot_be_closed_as_settled(scenario, employee, lawyer):
    assert (
        close_case(lawyer, accept_without_conflict_check(scenario, employee, lawyer), "settled").status_code
        == 409
    )


@pytest.mark.parametrize("outcome", ["settled", "court", "withdrawn", "no_mandate"])
def test_owner_sees_the_outcome(scenario, employee, lawyer, outcome):
    assert get_outcome(employee, scenario.create_closed_case(employee, lawyer, outcome)) == outcome


def test_another_firm_cannot_close_the_case(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert close_case(scenario.create_lawyer(), case_id, "no_mandate").status_code == 404


def test_open_cases_are_sorted_by_deadline(scenario, employee, lawyer):
    later_id = scenario.create_accepted_case(employee, lawyer, receivedDate="2025-03-06")
    sooner_id = scenario.create_accepted_case(employee, lawyer, receivedDate="2025-03-04")
    scenario.create_closed_case(employee, lawyer)

    assert get_item_ids(lawyer.get("/firm/cases")) == [sooner_id, later_id]


def test_filed_claim_is_listed_after_running_deadlines(scenario, employee, lawyer):
    running_id = scenario.create_accepted_case(employee, lawyer, receivedDate="2025-03-06")
    filed_id = scenario.create_accepted_case(employee, lawyer, receivedDate="2025-03-04")
    lawyer.put(f"/cases/{filed_id}/claim-filing", json={"filedDate": "2025-03-10"}).raise_for_status()

    assert list_paged_ids(lawyer, "/firm/cases") == [running_id, filed_id]


def test_closed_cases_page_by_latest_deadline(scenario, employee, lawyer):
    sooner_id, later_id = (
        scenario.create_closed_case(employee, lawyer, receivedDate=day)
        for day in ("2025-03-04", "2025-03-06")
    )

    assert list_paged_ids(lawyer, "/firm/cases", status="closed") == [later_id, sooner_id]


def test_cases_deleted_at_the_same_time_are_each_listed_once(scenario, employee, lawyer):
    for _ in range(2):
        employee.delete(f"/cases/{scenario.create_accepted_case(employee, lawyer)}").raise_for_status()

    first_id, second_id = list_paged_ids(lawyer, "/firm/deleted-cases")

    assert first_id != second_id


def test_cursor_with_a_null_character_is_invalid(lawyer):
    cursor = urlsafe_b64encode(json.dumps(["\0", "2025-03-26", str(uuid4())]).encode()).decode()

    assert get_field_errors(lawyer.get("/firm/cases", params={"cursor": cursor})) == {"cursor": "invalid"}


def test_mine_filter_leaves_out_a_colleagues_case(scenario, employee, lawyer):
    own_id = scenario.create_accepted_case(employee, lawyer)
    scenario.create_accepted_case(employee, scenario.create_lawyer(firm_id=lawyer.firm_id))

    assert get_item_ids(lawyer.get("/firm/cases", params={"mine": True})) == [own_id]


def test_unread_filter_lists_only_cases_with_unread_messages(scenario, employee, lawyer):
    unread_id, answered_id = (scenario.create_accepted_case(employee, lawyer) for _ in range(2))
    scenario.send_message(employee, unread_id)
    scenario.send_message(lawyer, answered_id)

    assert get_item_ids(lawyer.get("/firm/cases", params={"unread": True})) == [unread_id]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("beispiel JANA", 1), ("jana müller", 1), ("MÜLLER", 1), ("schmidt", 0), ("%", 0), ("\0", 1)],
)
def test_search_matches_each_word_as_text(scenario, employee, lawyer, search, expected_count):
    scenario.create_accepted_case(employee, lawyer, employerName="Müller & Söhne KG")

    assert len(get_item_ids(lawyer.get("/firm/cases", params={"search": search}))) == expected_count


@pytest.mark.parametrize(
    ("search", "expected_count"), [("100%", 1), ("a_b\\", 1), ("1_0", 0), ("100%b", 0), ("\\a", 0)]
)
def test_search_takes_wildcards_literally(scenario, employee, lawyer, search, expected_count):
    scenario.create_accepted_case(employee, lawyer, employerName="100% A_B\\C")

    response = lawyer.get("/firm/cases", params={"search": f"beispiel {search}"})

    assert len(get_item_ids(response)) == expected_count


def test_search_finds_the_reference(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert get_item_ids(lawyer.get("/firm/cases", params={"search": case_id[:8]})) == [case_id]


def test_revoking_the_firm_sets_its_clients_free(context, scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    with context.database.open_session(scenario.operator.identity) as session:
        session.execute(update(Firm).values(revoked_at=func.get_now()))

    assert get_outcome(employee, case_id) == "no_mandate"


def test_revoking_the_last_lawyer_sets_the_clients_free(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    scenario.revoke_lawyer(lawyer)

    assert get_outcome(employee, case_id) == "no_mandate"


def test_case_stays_with_the_colleague_of_a_revoked_lawyer(scenario, employee, lawyer):
    colleague = scenario.create_lawyer(firm_id=lawyer.firm_id)
    case_id = scenario.create_accepted_case(employee, lawyer)

    scenario.revoke_lawyer(lawyer)

    assert get_item_ids(colleague.get("/firm/cases")) == [case_id]
