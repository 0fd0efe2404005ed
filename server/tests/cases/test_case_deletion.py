from dreiwochen.analysis.jobs import claim_job, run_job
from tests.support.doubles import create_letter_reader
from tests.support.responses import get_error
from tests.support.scenario import DEFAULT_ANSWERS


def test_deletion_removes_pages_and_analysis(scenario, employee, owner_connection):
    employee.delete(f"/cases/{scenario.create_analysed_case(employee)}")

    remaining_rows = owner_connection.execute("SELECT FROM pages UNION ALL SELECT FROM analyses").fetchall()

    assert remaining_rows == []


def test_deletion_removes_the_files(context, scenario, employee):
    employee.delete(f"/cases/{scenario.create_analysed_case(employee)}")

    assert list(context.storage.directory.iterdir()) == []


def test_repeated_deletion_succeeds(scenario, employee):
    case_id = scenario.create_draft_case(employee)
    employee.delete(f"/cases/{case_id}")

    assert employee.delete(f"/cases/{case_id}").status_code == 204


def test_other_employee_cannot_delete_the_files(context, scenario, employee):
    case_id = scenario.create_draft_case(employee)

    response = scenario.create_employee().delete(f"/cases/{case_id}")

    assert response.status_code == 404
    assert (context.storage.directory / case_id).exists()


def test_repeated_create_request_does_not_revive_the_case(scenario, employee):
    case_id = scenario.create_draft_case(employee)
    employee.delete(f"/cases/{case_id}")

    assert get_error(employee.post("/cases", json={"id": case_id, **DEFAULT_ANSWERS})) == (
        404,
        "case_deleted",
    )


def test_deletion_during_the_analysis_leaves_no_result(context, scenario, employee, owner_connection):
    case_id = scenario.create_analysing_case(employee)

    def delete_case_and_read_letter(sources):
        employee.delete(f"/cases/{case_id}")
        return create_letter_reader()(sources)

    run_job(context, claim_job(context), delete_case_and_read_letter)

    assert owner_connection.execute("SELECT FROM analyses").fetchall() == []


def test_firm_keeps_only_reference_and_dates(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    employee.delete(f"/cases/{case_id}")

    (notice,) = lawyer.get("/firm/deleted-cases").json()["items"]
    assert notice.keys() == {"id", "reference", "acceptedAt", "deadlineDate", "deletedAt"}
    assert notice["reference"] == case_id[:8].upper()
