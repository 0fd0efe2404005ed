from dev.sample_letter import draw_sample_letter
from dreiwochen.analysis.jobs import claim_job, run_analysis_jobs, run_job
from dreiwochen.letter.reader import read_letter
from tests.support.concurrency import run_concurrently
from tests.support.doubles import SAMPLE_FACTS, UNREADABLE_FACTS, create_letter_reader
from tests.support.responses import receive_frame


def get_case(owner, case_id, **options):
    return owner.get(f"/cases/{case_id}", **options).json()


def fail_to_read_letter(sources):
    raise RuntimeError("the reader crashed")


def test_uploaded_letter_is_read_and_assessed(context, scenario, employee):
    case_id = scenario.create_draft_case(employee)
    employee.delete(f"/cases/{case_id}/pages/{get_case(employee, case_id)['pages'][0]['id']}")
    letter = draw_sample_letter("Nordlicht GmbH", SAMPLE_FACTS.notice_date, SAMPLE_FACTS.effective_date)
    employee.upload(f"/cases/{case_id}/pages", letter)
    employee.post(f"/cases/{case_id}/analyse")

    run_analysis_jobs(context, read_letter)

    assert {
        check["code"]: check["reasonCode"] for check in get_case(employee, case_id)["analysis"]["checks"]
    } == {
        "notice_period": "notice_too_short",
        "authority": "power_of_attorney_missing",
        "social_selection": "operational_reason",
        "works_council": "hearing_mentioned",
        "written_form": "signature_detected",
    }


def test_blank_page_fails_and_is_named(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)

    run_analysis_jobs(context, read_letter)

    case = get_case(employee, case_id)
    assert (case["status"], case["analysis"]) == ("analysis_failed", None)
    assert case["pages"][0]["problem"] is not None


def test_result_is_rendered_in_the_requests_language(scenario, employee):
    case = get_case(employee, scenario.create_analysed_case(employee), headers={"Accept-Language": "en"})

    assert case["analysis"]["checks"][0]["title"] == "Notice period"


def test_employer_name_comes_from_the_letter_unless_entered(scenario, employee):
    case_ids = [scenario.create_analysed_case(employee, employerName=name) for name in (None, "Meine Firma")]

    names = [get_case(employee, case_id)["employerName"] for case_id in case_ids]

    assert names == ["Nordlicht Logistik GmbH", "Meine Firma"]


def test_owner_is_told_over_the_socket(scenario, employee):
    case_id = scenario.create_analysing_case(employee)
    with employee.open_socket() as socket:
        scenario.run_worker()

        assert receive_frame(socket, "case:updated")["caseId"] == case_id


def test_answer_changed_during_the_reading_counts(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)

    def change_answer_and_read_letter(sources):
        employee.patch(f"/cases/{case_id}", json={"monthlyGross": "1000"})
        return create_letter_reader()(sources)

    run_analysis_jobs(context, change_answer_and_read_letter)

    assert get_case(employee, case_id)["analysis"]["severanceMax"] == "9000.00"


def test_concurrent_workers_claim_a_job_once(context, scenario, employee):
    scenario.create_analysing_case(employee)

    jobs = run_concurrently([lambda: claim_job(context)] * 5)

    assert sum(job is not None for job in jobs) == 1


def test_job_of_a_dead_worker_is_finished_after_its_lease(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)
    claim_job(context)
    context.clock.advance(seconds=101)

    scenario.run_worker()

    assert get_case(employee, case_id)["status"] == "analysed"


def test_result_of_an_overtaken_worker_is_discarded(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)
    overtaken_job = claim_job(context)
    context.clock.advance(seconds=101)
    claim_job(context)

    run_job(context, overtaken_job, create_letter_reader())

    assert get_case(employee, case_id)["status"] == "analysing"


def test_crash_of_the_reader_is_retried(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)
    run_analysis_jobs(context, fail_to_read_letter)
    context.clock.advance(seconds=2)

    scenario.run_worker()

    assert get_case(employee, case_id)["status"] == "analysed"


def test_three_crashes_fail_the_analysis(context, scenario, employee):
    case_id = scenario.create_analysing_case(employee)

    for _ in range(4):
        run_analysis_jobs(context, fail_to_read_letter)
        context.clock.advance(seconds=2)

    assert get_case(employee, case_id)["status"] == "analysis_failed"


def test_unreadable_rescan_shows_no_stale_result(scenario, employee):
    case_id = scenario.create_analysed_case(employee)
    employee.post(f"/cases/{case_id}/analyse")

    scenario.run_worker(UNREADABLE_FACTS)

    assert get_case(employee, case_id)["analysis"] is None
