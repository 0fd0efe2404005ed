"""The API and the worker as real processes, with real SMTP, OCR and the system clock."""

import re
import signal
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from uuid import uuid4

import httpx2
import pytest

from benchmarks.processes import API_COMMAND, WORKER_COMMAND, run_api, run_process, wait_until
from dev.sample_letter import draw_sample_letter
from tests.support.files import create_image
from tests.support.scenario import DEFAULT_HANDOVER

LETTER = draw_sample_letter("Nordlicht Logistik GmbH", date(2025, 3, 4), date(2025, 4, 30))

pytestmark = pytest.mark.usefixtures("use_system_time")


@pytest.fixture
def case_id(context, scenario, employee):
    return scenario.create_draft_case(employee, receivedDate=str(context.get_today()), monthlyGross="4321.98")


def get_case(owner, case_id):
    return owner.get(f"/cases/{case_id}").json()


def get_headers(user):
    return {"Authorization": f"Bearer {user.token}"}


@pytest.mark.parametrize(
    ("command", "variable"),
    [(API_COMMAND, "SECRET_KEY"), (API_COMMAND, "SMTP_HOST"), (WORKER_COMMAND, "DATABASE_URL")],
)
def test_entry_refuses_to_start_and_names_the_missing_setting(
    environment, log_path, monkeypatch, command, variable
):
    monkeypatch.delenv(variable, raising=False)
    del environment[variable]

    with run_process(command, environment, log_path) as process:
        exit_code = process.wait(timeout=60)

    assert exit_code != 0
    assert variable in log_path.read_text()


def test_logs_hold_no_personal_data(environment, log_path, smtp_server, owner_connection, employee, case_id):
    case_path = f"/cases/{case_id}"
    with (
        run_process(WORKER_COMMAND, environment, log_path),
        run_api(environment, log_path) as (base_url, _),
        httpx2.Client(base_url=base_url, headers=get_headers(employee), timeout=60) as client,
    ):
        client.post("/auth/code", json={"email": employee.email})
        code = re.search(r"\d{6}", smtp_server.messages[0].get_content())[0]
        client.post("/auth/verify", json={"email": employee.email, "code": code}).raise_for_status()
        client.post(f"{case_path}/pages", files={"file": ("Beispiel.pdf", LETTER)}).raise_for_status()
        client.post(f"{case_path}/analyse")
        wait_until(lambda: client.get(case_path).json()["status"] != "analysing")
        client.post(f"{case_path}/handover", json=DEFAULT_HANDOVER).raise_for_status()
        client.get(f"{case_path}/firm-coverage", params={"postcode": "20257"})
        # The validation error of a corrupt row quotes that row.
        owner_connection.execute("""UPDATE cases SET fact_corrections = '{"reason": "Schwangerschaft"}'""")
        client.get(case_path)

    log = log_path.read_text()
    assert "ValidationError" in log
    secrets = [
        employee.email,
        employee.token,
        "Beispiel",
        "Nordlicht",
        "4321.98",
        "postcode=",
        "Schwangerschaft",
    ]
    assert [secret for secret in secrets if secret in log] == []


def test_analysis_survives_a_killed_worker(environment, log_path, owner_connection, employee, case_id):
    employee.upload(f"/cases/{case_id}/pages", LETTER)
    employee.post(f"/cases/{case_id}/analyse")
    with run_process(WORKER_COMMAND, environment, log_path) as worker:
        wait_until(lambda: get_case(employee, case_id)["analysisStage"] != "queued")
        worker.kill()
    owner_connection.execute("UPDATE analysis_jobs SET available_at = now()")  # The lease ends.

    with run_process(WORKER_COMMAND, environment, log_path):
        wait_until(lambda: get_case(employee, case_id)["status"] != "analysing")

    assert get_case(employee, case_id)["status"] == "analysed"


def test_worker_finishes_its_analysis_after_two_stop_signals(environment, log_path, employee, case_id):
    employee.upload(f"/cases/{case_id}/pages", LETTER)
    employee.post(f"/cases/{case_id}/analyse")

    with run_process(WORKER_COMMAND, environment, log_path) as worker:
        wait_until(lambda: get_case(employee, case_id)["analysisStage"] != "queued")
        worker.send_signal(signal.SIGINT)
        worker.send_signal(signal.SIGTERM)
        exit_code = worker.wait(timeout=60)

    assert (exit_code, get_case(employee, case_id)["status"]) == (0, "analysed")


def test_upload_repeated_after_a_killed_api_is_stored_once(context, environment, log_path, employee, case_id):
    upload_id, photo = uuid4(), create_image(size=(3000, 3000))
    with run_api(environment, log_path) as (base_url, api), ThreadPoolExecutor() as executor:
        executor.submit(
            httpx2.post,
            f"{base_url}/cases/{case_id}/pages",
            headers=get_headers(employee),
            data={"id": str(upload_id)},
            files={"file": ("brief.jpg", photo)},
        )
        wait_until(lambda: list(context.storage.directory.glob(f"*/page-{upload_id}-*")))
        api.kill()

    employee.upload(f"/cases/{case_id}/pages", photo, upload_id=upload_id).raise_for_status()

    assert len(get_case(employee, case_id)["pages"]) == 2
    assert employee.get(f"/cases/{case_id}/pages/{upload_id}?variant=thumbnail").status_code == 200
