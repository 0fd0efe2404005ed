"""The tables that triggers derive for the console must equal a count from their sources."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg
import pytest

from dreiwochen.admin.services.overview import RegionSummary
from dreiwochen.admin.services.pool_count_deltas import compact_pool_count_deltas
from tests.support.concurrency import wait_until_blocked

EMAIL_CHANGE = "UPDATE users SET email = 'neu@example.com' WHERE role = 'employee'"


@pytest.fixture
def select_rows(owner_connection):
    return lambda table: owner_connection.execute(f"SELECT * FROM {table} ORDER BY 1, 2").fetchall()


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE firms SET name = 'Kanzlei Neu'",
        "UPDATE firms SET region_prefixes = '{80}'",
        "UPDATE firms SET revoked_at = now()",
        "UPDATE lawyer_profiles SET is_bar_admission_verified = false",
        "DELETE FROM lawyer_profiles",
        "UPDATE users SET display_name = 'RA Max Neu' WHERE role = 'lawyer'",
        "UPDATE users SET email = 'neu@example.com' WHERE role = 'lawyer'",
        EMAIL_CHANGE,
        "UPDATE reports SET resolved_at = now()",
        "DELETE FROM reports",
    ],
)
def test_entries_follow_a_change(reported_case_id, owner_connection, select_rows, statement):
    previous_entries = select_rows("console_entries")

    owner_connection.execute(statement)

    assert select_rows("console_entries") != previous_entries
    assert select_rows("console_entries") == select_rows("computed_console_entries")


def test_report_is_found_by_an_address_that_changed_at_the_same_time(
    console, scenario, employee, lawyer, database_url, owner_connection
):
    path = f"/cases/{scenario.create_accepted_case(employee, lawyer)}/reports"

    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        connection.execute("SET CONSTRAINTS ALL IMMEDIATE")
        connection.execute(EMAIL_CHANGE)
        executor.submit(employee.post, path, json={"id": str(uuid4()), "text": "Keine Antwort"})
        wait_until_blocked(owner_connection)

    assert "1 entry" in console.open_page("/reports?search=neu@example.com")


@pytest.mark.parametrize(
    ("statement", "expected_summaries"),
    [
        ("UPDATE firms SET region_prefixes = '{80}'", [RegionSummary("80", firm_count=1)]),
        ("UPDATE firms SET revoked_at = now()", []),
        ("UPDATE lawyer_profiles SET revoked_at = now()", []),
        ("DELETE FROM lawyer_profiles", []),
    ],
)
def test_firm_count_follows_a_change(lawyer, owner_connection, list_summaries, statement, expected_summaries):
    owner_connection.execute(statement)

    assert list_summaries() == expected_summaries


@pytest.mark.parametrize("path", ["/cases/{}/handover", "/cases/{}", "/account"])
def test_withdrawn_or_deleted_case_leaves_the_count(scenario, employee, list_summaries, path):
    case_id = scenario.create_pooled_case(employee)

    employee.delete(path.format(case_id)).raise_for_status()

    assert list_summaries() == []


def test_accepted_case_leaves_the_count(scenario, employee, lawyer, list_summaries):
    scenario.create_accepted_case(employee, lawyer)

    assert list_summaries() == [RegionSummary("20", firm_count=1)]


def test_corrected_case_counts_with_its_new_deadline(scenario, employee, list_summaries):
    case_id = scenario.create_pooled_case(employee, receivedDate="2025-02-21")

    employee.patch(f"/cases/{case_id}", json={"receivedDate": "2025-03-05"}).raise_for_status()

    assert list_summaries() == [RegionSummary("20", waiting_count=1, days_left=16)]


def test_compaction_leaves_one_row_for_each_deadline_with_cases(
    context, scenario, employee, owner_connection
):
    for _ in range(2):
        scenario.create_pooled_case(employee, receivedDate="2025-03-05")
    employee.delete(f"/cases/{scenario.create_pooled_case(employee, receivedDate='2025-02-21')}")

    compact_pool_count_deltas(context)

    rows = owner_connection.execute("SELECT region, deadline_date::text, case_count FROM pool_count_deltas")
    assert rows.fetchall() == [("20", "2025-03-26", 2)]
