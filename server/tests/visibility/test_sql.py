"""Unfiltered SQL, run as each reader: what comes back is decided by the database alone."""

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

CASE_TABLES = ("cases", "pages", "analyses", "attachments", "messages", "read_markers")


def has_rows(session_manager, statement):
    try:
        with session_manager as session:
            return session.execute(text(statement)).first() is not None
    except ProgrammingError as error:
        if isinstance(error.orig, InsufficientPrivilege):
            return False
        raise


def find_readers(context, case, statement):
    return {
        name
        for name, reader in case.readers.items()
        if has_rows(context.database.open_session(reader.identity), statement)
    }


def test_rows_of_a_case_are_visible_only_to_its_parties(context, owner_connection, case):
    filled_tables = [
        table for table in CASE_TABLES if owner_connection.execute(f"SELECT FROM {table}").rowcount
    ]

    readers_by_table = {
        table: find_readers(context, case, f"SELECT 1 FROM {table}") for table in filled_tables
    }

    assert readers_by_table == dict.fromkeys(filled_tables, case.case_readers)


def test_views_are_visible_only_to_the_region_and_the_firm(context, case):
    assert find_readers(context, case, "SELECT 1 FROM pool_cases") == case.pool_readers
    assert find_readers(context, case, "SELECT 1 FROM firm_cases") == case.firm_list_readers


@pytest.mark.parametrize("table", ["console_entries", "region_firm_counts"])
@pytest.mark.parametrize("case", ["accepted"], indirect=True)
def test_console_table_is_visible_only_to_the_operator(context, case, table):
    assert find_readers(context, case, f"SELECT 1 FROM {table}") == {"operator"}


def test_only_the_owner_writes_to_the_case(context, case):
    assert find_readers(context, case, "UPDATE cases SET age = 50 RETURNING 1") == {"owner"}


def test_worker_sees_a_case_only_during_its_analysis(context, case):
    is_visible = has_rows(context.database.open_service_session("app_worker"), "SELECT 1 FROM pages")

    assert is_visible == (case.state == "analysing")


@pytest.mark.parametrize("role", ["app_auth", "app_maintenance"])
def test_service_roles_read_no_case_content(context, scenario, employee, lawyer, role):
    scenario.send_message(employee, scenario.create_accepted_case(employee, lawyer))
    statements = [
        "SELECT client_name FROM cases",
        "SELECT reading FROM analyses",
        "SELECT body FROM messages",
    ]

    assert not any(has_rows(context.database.open_service_session(role), sql) for sql in statements)


@pytest.mark.parametrize(
    "assignment", ["status = 'accepted'", "owner_id = gen_random_uuid()", "retry_count = 0"]
)
def test_owner_cannot_bypass_a_transition(context, scenario, employee, assignment):
    scenario.create_draft_case(employee)

    assert not has_rows(
        context.database.open_session(employee.identity), f"UPDATE cases SET {assignment} RETURNING 1"
    )


def test_lawyer_cannot_verify_themselves(context, scenario):
    lawyer = scenario.create_lawyer(is_verified=False)
    statement = "UPDATE lawyer_profiles SET is_bar_admission_verified = true RETURNING 1"

    assert not has_rows(context.database.open_session(lawyer.identity), statement)


def test_connection_without_a_role_reads_nothing(context, scenario, employee):
    scenario.create_draft_case(employee)

    assert not has_rows(context.database.engine.connect(), "SELECT 1 FROM cases")


def test_every_table_has_row_level_security_and_a_policy(owner_connection):
    unprotected_tables = owner_connection.execute(
        """
        SELECT relname FROM pg_class
        WHERE relkind IN ('r', 'p') AND relnamespace = 'public'::regnamespace AND relname <> 'alembic_version'
            AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))
        """
    ).fetchall()

    assert unprotected_tables == []


def test_views_are_granted_only_to_their_readers(owner_connection):
    """A view reads with its owner's rights, so no row-level security protects it."""
    grants = owner_connection.execute(
        """
        SELECT viewname, array_agg(rolname::text ORDER BY rolname) FROM pg_views, pg_roles
        WHERE schemaname = 'public' AND starts_with(rolname, 'app_')
            AND has_any_column_privilege(rolname, format('public.%I', viewname), 'SELECT')
        GROUP BY viewname
        """
    ).fetchall()

    assert dict(grants) == {
        "case_states": ["app_maintenance"],
        "firm_case_counts": ["app_operator"],
        "firm_cases": ["app_lawyer"],
        "operator_reports": ["app_operator"],
        "pool_cases": ["app_lawyer"],
        "pool_counts": ["app_operator"],
        "verified_lawyers": ["app_maintenance", "app_operator"],
    }


def test_privileged_functions_fix_their_search_path_and_are_not_public(owner_connection):
    unsafe_functions = owner_connection.execute(
        """
        SELECT proname FROM pg_proc
        WHERE prosecdef AND pronamespace = 'public'::regnamespace
            AND (proconfig IS NULL OR has_function_privilege('app_none', oid, 'EXECUTE'))
        """
    ).fetchall()

    assert unsafe_functions == []
