import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, make_url

from dev.database import ALEMBIC_INI, create_database, drop_database, migrate_database
from dreiwochen.models import Base
from dreiwochen.routers import health
from tests.support.responses import get_error

INSERT_CASE = """
INSERT INTO cases (id, owner_id, received_date, deadline_date, employer_size, works_council,
    signer_is_principal, special_protections, has_legal_insurance)
SELECT id, id, '2025-03-05', '2025-03-26', 'over_20', 'no', 'no', '{}', 'no' FROM users
"""
INSERT_VERIFIED_FIRM = """
INSERT INTO firms (name, region_prefixes, is_verified) VALUES ('Recht', '{20}', true);
INSERT INTO users (email, role, locale) VALUES ('ra@example.com', 'lawyer', 'de');
INSERT INTO lawyer_profiles (user_id, firm_id, is_bar_admission_verified, is_specialist_title_verified)
SELECT users.id, firms.id, true, true FROM users, firms WHERE role = 'lawyer'
"""


def test_models_match_the_migrated_schema(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_api_is_healthy_on_the_newest_schema(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_api_is_unhealthy_on_the_schema_of_another_release(client, monkeypatch):
    monkeypatch.setattr(health, "SCHEMA_REVISION", "9999")

    assert get_error(client.get("/health")) == (503, "unavailable")


@pytest.fixture
def empty_database_url(database_url):
    base_url = make_url(database_url)
    url = base_url.set(database=f"{base_url.database}_upgrade").render_as_string(hide_password=False)
    drop_database(url)
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def first_release_connection(empty_database_url):
    """A connection to a database with the schema of 1.0.0 and one employee."""
    command.upgrade(Config(ALEMBIC_INI, attributes={"database_url": empty_database_url}), "0008")
    with psycopg.connect(empty_database_url, autocommit=True) as connection:
        connection.execute(
            "INSERT INTO users (email, role, locale) VALUES ('jana@example.com', 'employee', 'de')"
        )
        yield connection


def test_mail_queued_by_the_first_release_gets_a_delivery_id(empty_database_url, first_release_connection):
    first_release_connection.execute("SELECT queue_notifications(ARRAY[id], 'case_closed', id) FROM users")

    migrate_database(empty_database_url)

    rows = first_release_connection.execute(
        "SELECT kind, delivery_id IS NOT NULL FROM notifications"
    ).fetchall()
    assert rows == [("case_closed", True)]


def test_case_of_the_first_release_has_no_corrected_answers(empty_database_url, first_release_connection):
    first_release_connection.execute(INSERT_CASE)

    migrate_database(empty_database_url)

    rows = first_release_connection.execute("SELECT corrected_answer_names FROM cases").fetchall()
    assert rows == [([],)]


def test_waiting_case_of_the_first_release_is_counted(empty_database_url, first_release_connection):
    first_release_connection.execute(INSERT_CASE)
    first_release_connection.execute("UPDATE cases SET status = 'handed_over', client_postcode = '20257'")

    migrate_database(empty_database_url)

    rows = first_release_connection.execute("SELECT region, case_count FROM pool_counts").fetchall()
    assert rows == [("20", 1)]


def test_firm_of_the_first_release_is_listed(empty_database_url, first_release_connection):
    first_release_connection.execute(INSERT_VERIFIED_FIRM)

    migrate_database(empty_database_url)

    rows = first_release_connection.execute("SELECT list_name, status, search_text FROM console_entries")
    assert sorted(rows) == [
        ("firms", "verified", "recht 20"),
        ("lawyers", "verified", "ra@example.com recht"),
    ]


def test_firm_of_the_first_release_covers_its_region(empty_database_url, first_release_connection):
    first_release_connection.execute(INSERT_VERIFIED_FIRM)

    migrate_database(empty_database_url)

    assert first_release_connection.execute("SELECT * FROM region_firm_counts").fetchall() == [("20", 1)]
