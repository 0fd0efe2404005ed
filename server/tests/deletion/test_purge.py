from uuid import UUID, uuid4

import pytest

from dreiwochen.firms.invites import issue_invite
from tests.support.files import create_pdf


@pytest.fixture
def case_id(scenario, employee):
    return UUID(scenario.create_draft_case(employee))


@pytest.mark.parametrize(
    ("table", "kept_after", "purged_after"),
    [
        ("email_codes", {"minutes": 9}, {"minutes": 2}),
        ("code_requests", {"minutes": 59}, {"minutes": 2}),
        ("daily_usage", {"hours": 13}, {"hours": 2}),
        ("invites", {"days": 20}, {"days": 2}),
        ("deleted_case_notices", {"days": 27}, {"days": 2}),
        ("login_sessions", {"days": 89}, {"days": 2}),
    ],
)
def test_row_is_purged_only_after_its_retention(
    context, client, scenario, employee, lawyer, dump_tables, purge_after, table, kept_after, purged_after
):
    client.post("/auth/code", json={"email": employee.email})
    employee.delete(f"/cases/{scenario.create_accepted_case(employee, lawyer)}")
    with context.database.open_session(scenario.operator.identity) as session:
        issue_invite(session, context, lawyer.firm_id)

    purge_after(**kept_after)
    assert dump_tables()[table] != ""
    purge_after(**purged_after)
    assert dump_tables()[table] == ""


def test_only_orphaned_files_are_purged(context, employee, case_id, list_stored_paths, purge_after):
    employee.upload(f"/cases/{case_id}/pages", create_pdf(2)).raise_for_status()
    employee.upload(f"/cases/{case_id}/attachments", create_pdf()).raise_for_status()
    expected_paths = list_stored_paths()
    context.storage.write_file(case_id, f"page-{uuid4()}-full", b"of a failed upload")
    context.storage.write_file(uuid4(), f"page-{uuid4()}-full", b"of a failed handover")

    purge_after(hours=25)

    assert list_stored_paths() == expected_paths


def test_orphan_younger_than_a_day_stays(context, case_id, purge_after):
    context.storage.write_file(case_id, "orphan", b"content")

    purge_after(hours=23)

    assert context.storage.read_file(case_id, "orphan") == b"content"


def test_empty_database_purges_no_file(owner_connection, case_id, list_stored_paths, purge_after):
    expected_paths = list_stored_paths()
    owner_connection.execute("DELETE FROM users")

    purge_after(days=2)

    assert list_stored_paths() == expected_paths


def test_other_database_with_a_case_of_its_own_purges_no_file(
    owner_connection, scenario, case_id, list_stored_paths, purge_after
):
    purge_after(hours=1)
    owner_connection.execute("DELETE FROM users; DELETE FROM storage_bindings")
    scenario.create_draft_case(scenario.create_employee())
    expected_paths = list_stored_paths()

    purge_after(days=2)

    assert list_stored_paths() == expected_paths


def test_purge_deletes_files_that_the_account_deletion_could_not(
    context, monkeypatch, employee, case_id, list_stored_paths, purge_after
):
    def fail_deletion(_case_id):
        raise PermissionError

    purge_after(hours=1)
    monkeypatch.setattr(context.storage, "delete_case_files", fail_deletion)
    employee.delete("/account").raise_for_status()

    purge_after(days=2)

    assert list_stored_paths() == set()
