from contextlib import contextmanager

import psycopg
import pytest
from psycopg import sql

from benchmarks.processes import WORKER_COMMAND, run_process, wait_until
from tests.support.responses import get_error, receive_frame


@pytest.fixture
def stop_database(database_url, owner_connection):
    """Return a context manager that drops all connections and refuses new ones, as a restart does."""

    @contextmanager
    def stop_database():
        name = sql.Identifier(owner_connection.info.dbname)
        with psycopg.connect(database_url, dbname="postgres", autocommit=True) as cluster_connection:
            cluster_connection.execute(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false").format(name))
            try:
                owner_connection.execute(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND usename = current_user"
                    " AND pid <> pg_backend_pid()"
                )
                yield
            finally:
                cluster_connection.execute(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true").format(name))

    return stop_database


def test_requests_get_503_during_the_outage(client, employee, stop_database):
    with stop_database():
        errors = [get_error(response) for response in (employee.get("/cases"), client.get("/health"))]

    assert errors == [(503, "unavailable")] * 2


def test_first_request_after_the_outage_succeeds(employee, stop_database):
    with stop_database():
        pass

    assert employee.get("/cases").status_code == 200


def test_queued_analysis_finishes_after_the_outage(scenario, employee, stop_database):
    case_id = scenario.create_analysing_case(employee)
    with stop_database():
        pass

    scenario.run_worker()

    assert employee.get(f"/cases/{case_id}").json()["status"] == "analysed"


@pytest.mark.usefixtures("use_system_time")
def test_worker_process_resumes_after_the_outage(
    context, scenario, employee, stop_database, environment, log_path
):
    case_id = scenario.create_draft_case(employee, receivedDate=str(context.get_today()))
    with run_process(WORKER_COMMAND, environment, log_path):
        with stop_database():
            wait_until(lambda: "OperationalError" in log_path.read_text())

        employee.post(f"/cases/{case_id}/analyse").raise_for_status()

        wait_until(lambda: employee.get(f"/cases/{case_id}").json()["status"] != "analysing")

    assert "analysis_finished" in log_path.read_text()


def test_open_socket_resyncs_and_receives_again_after_the_outage(scenario, employee, lawyer, stop_database):
    case_id = scenario.create_accepted_case(employee, lawyer)
    with lawyer.open_socket() as socket:
        with stop_database():
            pass
        receive_frame(socket, "resync")

        scenario.send_message(employee, case_id, "Wieder da")

        assert receive_frame(socket, "message:new")["message"]["body"] == "Wieder da"
