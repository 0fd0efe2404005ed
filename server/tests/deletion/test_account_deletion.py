from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from dreiwochen.accounts.profile import update_account
from dreiwochen.accounts.schemas import AccountChanges
from dreiwochen.analysis.jobs import run_analysis_jobs
from dreiwochen.cases.answers import create_case
from dreiwochen.cases.schemas import NewCase
from dreiwochen.core.errors import UnauthorizedError
from dreiwochen.notifications.reminders import queue_reminders
from tests.support.concurrency import run_concurrently, wait_until_blocked
from tests.support.doubles import create_letter_reader
from tests.support.files import create_image, create_pdf
from tests.support.responses import receive_frame
from tests.support.scenario import DEFAULT_ANSWERS

# The firm and its lawyer stay; these tables hold nothing else.
FIRM_TABLES = {
    "alembic_version",
    "storage_bindings",
    "firms",
    "invites",
    "lawyer_profiles",
    "region_firm_counts",
}
SHARED_TABLES = {"users", "consents", "login_sessions", "notifications", "console_entries"}


@pytest.fixture
def traces(context, scenario, employee, lawyer):
    """Gives the employee every kind of data, and returns the strings that identify it."""
    scenario.sign_in(employee.email)
    employee.post("/account/email/code", json={"email": "neu@example.com"}).raise_for_status()
    accepted_id = scenario.create_accepted_case(employee, lawyer, receivedDate="2025-02-20")
    scenario.send_attachment(employee, accepted_id)
    message = scenario.send_attachment(lawyer, accepted_id)
    employee.put(f"/cases/{accepted_id}/read-marker", json={"sequence": message.sequence}).raise_for_status()
    for reporter in (employee, lawyer):
        report = {"id": str(uuid4()), "text": "Unhöflich"}
        reporter.post(f"/cases/{accepted_id}/reports", json=report).raise_for_status()
    queue_reminders(context)
    closed_id = scenario.create_closed_case(employee, lawyer, "no_mandate")
    successor_id = scenario.hand_over_case(employee, closed_id).json()["id"]
    deleted_id = scenario.create_accepted_case(employee, lawyer)
    employee.delete(f"/cases/{deleted_id}").raise_for_status()
    draft_id = scenario.create_draft_case(
        employee, specialProtections=["pregnancy"], hasSpecialProtectionConsent=True
    )
    employee.upload(f"/cases/{draft_id}/pages", create_pdf(2)).raise_for_status()
    case_ids = [accepted_id, closed_id, successor_id, deleted_id, draft_id]
    case_ids.append(scenario.create_analysing_case(employee))
    return [str(employee.identity.user_id), employee.email, "Jana", "20257", "unhöflich", *case_ids]


def test_purged_account_leaves_no_trace(employee, traces, dump_tables, list_stored_paths, purge_after):
    assert {name for name, rows in dump_tables().items() if not rows} <= FIRM_TABLES

    employee.delete("/account").raise_for_status()
    purge_after(days=29)

    tables = dump_tables()
    assert {name for name, rows in tables.items() if rows} <= FIRM_TABLES | SHARED_TABLES
    assert [(name, trace) for name, rows in tables.items() for trace in traces if trace in rows] == []
    assert list_stored_paths() == set()


def test_content_and_identity_are_gone_before_any_purge(employee, traces, dump_tables, list_stored_paths):
    employee.delete("/account").raise_for_status()

    tables = dump_tables()
    assert [tables[name] for name in ("cases", "messages", "reports", "email_codes")] == [""] * 4
    assert [trace for trace in (employee.email, "Jana", "20257") if trace in tables["users"]] == []
    assert list_stored_paths() == set()


def test_address_signs_in_again_to_an_empty_account(scenario, employee):
    scenario.create_draft_case(employee)
    employee.delete("/account")

    successor = scenario.sign_in(employee.email)

    assert successor.identity.user_id != employee.identity.user_id
    assert successor.get("/cases").json()["items"] == []


def test_deletion_ends_sessions_and_sockets(scenario, employee):
    other_phone = scenario.sign_in(employee.email)

    with other_phone.open_socket() as socket:
        employee.delete("/account")
        with pytest.raises(WebSocketDisconnect) as disconnect:
            receive_frame(socket, "none")

    assert disconnect.value.code == 4401
    assert other_phone.get("/account").status_code == 401


def test_other_accounts_keep_their_cases(scenario, employee, purge_after):
    neighbour = scenario.create_employee()
    case_id = scenario.create_draft_case(neighbour)

    employee.delete("/account")
    purge_after(days=2)

    page_id = neighbour.get(f"/cases/{case_id}").json()["pages"][0]["id"]
    assert neighbour.get(f"/cases/{case_id}/pages/{page_id}").status_code == 200


def test_firm_is_told_that_the_case_was_deleted(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    employee.delete("/account")

    notices = lawyer.get("/firm/deleted-cases").json()["items"]
    assert [notice["reference"] for notice in notices] == [case_id[:8].upper()]


def test_deletion_during_an_analysis_leaves_nothing(context, scenario, employee, dump_tables):
    scenario.create_analysing_case(employee)

    def delete_and_read(sources):
        employee.delete("/account").raise_for_status()
        return create_letter_reader()(sources)

    run_analysis_jobs(context, delete_and_read)

    assert [dump_tables()[name] for name in ("cases", "analyses", "analysis_jobs")] == [""] * 3


def test_deletion_during_uploads_leaves_no_file(scenario, employee, list_stored_paths):
    case_id = scenario.create_draft_case(employee)

    responses = run_concurrently(
        [
            lambda: employee.upload(f"/cases/{case_id}/pages", create_image()),
            lambda: employee.upload(f"/cases/{case_id}/attachments", create_image()),
            lambda: employee.delete("/account"),
        ]
    )

    assert {response.status_code for response in responses} <= {200, 201, 204, 401}
    assert list_stored_paths() == set()


def test_deletion_waits_for_a_case_that_is_being_created(context, owner_connection, employee, dump_tables):
    with ThreadPoolExecutor() as executor, context.database.open_session(employee.identity) as session:
        create_case(session, context, NewCase(id=uuid4(), **DEFAULT_ANSWERS))
        deletion = executor.submit(employee.delete, "/account")
        wait_until_blocked(owner_connection)

    assert deletion.result().status_code == 204
    assert dump_tables()["cases"] == ""


def test_request_authenticated_before_the_deletion_writes_nothing(context, employee):
    employee.delete("/account")

    with pytest.raises(UnauthorizedError), context.database.open_session(employee.identity) as session:
        update_account(session, employee.identity, AccountChanges(display_name="Jana"))
