"""Each pytest process has its own database, which is emptied before each test that uses it."""

import os

import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from dev.context import create_dev_settings
from dev.database import create_database, drop_database, migrate_database
from dreiwochen.core.context import Context
from dreiwochen.main import create_app
from dreiwochen.models import Base
from tests.support.doubles import AdjustableClock, RecordingMailSender
from tests.support.scenario import Scenario

# Every run of a property-based test tries the same examples, however busy the machine is.
hypothesis_settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url(worker_id):
    base_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///dreiwochen_test"))
    url = base_url.set(database=f"{base_url.database}_{worker_id}").render_as_string(hide_password=False)
    drop_database(url)
    create_database(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def owner_connection(database_url):
    """A connection as the tables' owner, which row-level security does not restrict."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def shared_context(database_url, tmp_path_factory):
    settings = create_dev_settings(database_url, tmp_path_factory.mktemp("storage"))
    context = Context(settings, AdjustableClock(), RecordingMailSender())
    yield context
    context.database.engine.dispose()
    context.database.authentication_engine.dispose()


@pytest.fixture
def context(shared_context, database_url, owner_connection, tmp_path):
    """The clock starts on Monday, 10 March 2025. A test may change `context.settings`."""
    # Deleting a case leaves a notice and mail behind, so a second pass removes what the triggers wrote.
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    owner_connection.execute(";".join(statements * 2))
    shared_context.settings = create_dev_settings(database_url, tmp_path / "storage")
    shared_context.storage.directory = shared_context.settings.storage_directory
    shared_context.clock.reset()
    shared_context.mail_sender = RecordingMailSender()
    return shared_context


@pytest.fixture(scope="session")
def shared_client(shared_context):
    with TestClient(create_app(shared_context)) as client:
        yield client


@pytest.fixture
def client(shared_client, context):
    """A client without a token."""
    shared_client.cookies.clear()
    return shared_client


@pytest.fixture
def scenario(context, client):
    return Scenario(context, client)


@pytest.fixture
def employee(scenario):
    return scenario.create_employee()


@pytest.fixture
def lawyer(scenario):
    """A verified lawyer whose firm covers the postcode of Scenario.hand_over_case."""
    return scenario.create_lawyer()
