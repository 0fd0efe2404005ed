from datetime import date

from dreiwochen.rules.facts import LetterFacts
from tests.support.responses import get_field_errors

FIXED_TERM_FACTS = LetterFacts(document_kind="fixed_term_end", fixed_term_end_date=date(2025, 4, 30))


def correct_facts(owner, case_id, **facts):
    return owner.patch(f"/cases/{case_id}", json={"factCorrections": facts})


def get_notice_verdict(response):
    return response.json()["analysis"]["checks"][0]["verdict"]


def test_corrected_end_date_changes_the_verdict(scenario, employee):
    case_id = scenario.create_analysed_case(employee)

    assert get_notice_verdict(correct_facts(employee, case_id, effectiveDate="2025-06-30")) == "pass"


def test_date_can_be_corrected_to_none(scenario, employee):
    case_id = scenario.create_analysed_case(employee)

    assert get_notice_verdict(correct_facts(employee, case_id, effectiveDate=None)) == "unclear"


def test_empty_corrections_restore_what_was_read(scenario, employee):
    case_id = scenario.create_analysed_case(employee)
    correct_facts(employee, case_id, effectiveDate="2025-06-30")

    assert get_notice_verdict(correct_facts(employee, case_id)) == "issue"


def test_corrected_received_date_moves_the_deadline(scenario, employee):
    response = employee.patch(
        f"/cases/{scenario.create_analysed_case(employee)}", json={"receivedDate": "2025-03-08"}
    )

    assert response.json()["deadlineDate"] == "2025-03-31"


def test_received_date_of_a_failed_analysis_moves_the_deadline(scenario, employee):
    response = employee.patch(
        f"/cases/{scenario.create_failed_case(employee)}", json={"receivedDate": "2025-03-04"}
    )

    assert response.json()["deadlineDate"] == "2025-03-25"


def test_required_answer_cannot_be_removed(scenario, employee):
    response = employee.patch(f"/cases/{scenario.create_draft_case(employee)}", json={"receivedDate": None})

    assert get_field_errors(response) == {"receivedDate": "required"}


def test_unchanged_received_date_may_be_older_than_a_year(context, scenario, employee):
    case_id = scenario.create_draft_case(employee, receivedDate="2024-03-10")
    context.clock.advance(days=5)

    assert employee.patch(f"/cases/{case_id}", json={"receivedDate": "2024-03-10"}).status_code == 200


def test_added_special_protection_needs_consent(scenario, employee):
    case_id = scenario.create_analysed_case(employee)

    response = employee.patch(f"/cases/{case_id}", json={"specialProtections": ["severe_disability"]})

    assert get_field_errors(response) == {"hasSpecialProtectionConsent": "required"}


def test_fixed_term_moves_the_deadline_only_once_confirmed(scenario, employee):
    case_id = scenario.create_analysed_case(employee, FIXED_TERM_FACTS)
    unconfirmed_case = employee.get(f"/cases/{case_id}").json()

    confirmed_case = correct_facts(
        employee, case_id, documentKind="fixed_term_end", fixedTermEndDate="2025-04-30"
    ).json()

    assert (unconfirmed_case["deadlineDate"], confirmed_case["deadlineDate"]) == ("2025-03-26", "2025-05-21")


def test_new_analysis_discards_the_corrections_of_the_earlier_pages(scenario, employee):
    case_id = scenario.create_analysed_case(employee, FIXED_TERM_FACTS)
    correct_facts(employee, case_id, documentKind="fixed_term_end", fixedTermEndDate="2025-04-30")

    case = employee.post(f"/cases/{case_id}/analyse").json()

    assert (case["analysis"]["correctedFactNames"], case["deadlineDate"]) == ([], "2025-03-26")


def test_firm_sees_which_facts_were_corrected(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    correct_facts(employee, case_id, effectiveDate="2025-06-30")

    analysis = lawyer.get(f"/cases/{case_id}").json()["analysis"]

    assert analysis["correctedFactNames"] == ["effectiveDate"]
    assert analysis["readFacts"]["effectiveDate"] == "2025-04-30"


def test_only_a_real_change_is_marked_for_the_firm(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    unchanged_case, changed_case = (
        employee.patch(f"/cases/{case_id}", json={"age": age}).json() for age in (41, 42)
    )

    assert unchanged_case["correctedAt"] is None
    assert changed_case["correctedAt"] is not None


def test_added_special_protection_is_marked_for_the_firm(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    changes = {"specialProtections": ["pregnancy"], "hasSpecialProtectionConsent": True}

    assert employee.patch(f"/cases/{case_id}", json=changes).json()["correctedAt"] is not None


def test_firm_sees_every_answer_that_changed_after_acceptance(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    employee.patch(f"/cases/{case_id}", json={"receivedDate": "2025-03-06", "age": 41})
    employee.patch(f"/cases/{case_id}", json={"monthlyGross": "5100"})

    names = lawyer.get(f"/cases/{case_id}").json()["correctedAnswerNames"]

    assert names == ["monthlyGross", "receivedDate"]


def test_answer_that_changed_before_acceptance_is_not_marked(scenario, employee):
    case_id = scenario.create_pooled_case(employee)

    assert employee.patch(f"/cases/{case_id}", json={"age": 42}).json()["correctedAnswerNames"] == []


def test_saving_the_displayed_employer_name_marks_no_answer(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    changes = {"employerName": employee.get(f"/cases/{case_id}").json()["employerName"]}

    assert employee.patch(f"/cases/{case_id}", json=changes).json()["correctedAnswerNames"] == []


def test_removed_special_protection_leaves_no_mark(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    for protections in (["pregnancy"], []):
        changes = {"specialProtections": protections, "hasSpecialProtectionConsent": True}
        employee.patch(f"/cases/{case_id}", json=changes)

    assert lawyer.get(f"/cases/{case_id}").json()["correctedAnswerNames"] == []


def test_correction_reaches_the_pool(scenario, employee, lawyer):
    correct_facts(employee, scenario.create_pooled_case(employee), effectiveDate="2025-06-30")

    assert lawyer.get("/pool").json()["items"][0]["summary"]["successEstimate"] == "medium"


def test_unreadable_letter_has_no_facts_to_correct(scenario, employee):
    assert (
        correct_facts(employee, scenario.create_failed_case(employee), documentKind="dismissal").status_code
        == 409
    )


def test_closed_case_cannot_be_corrected(scenario, employee, lawyer):
    case_id = scenario.create_closed_case(employee, lawyer)

    assert employee.patch(f"/cases/{case_id}", json={"age": 50}).status_code == 409
