from datetime import date

import pytest

from dreiwochen.rules.next_steps import list_next_steps
from tests.rules.builders import RECEIVED_DATE, build_case


def build_steps(today=RECEIVED_DATE, locale="de", **overrides):
    return {step.code: step for step in list_next_steps(*build_case(**overrides), today, locale)}


def test_steps_are_sorted_by_date_with_the_undated_one_last():
    steps = build_steps(
        dismissal_kind="altered_terms",
        signer_is_principal="no",
        special_protections=["severe_disability", "pregnancy"],
    )

    assert [(code, step.date) for code, step in steps.items()] == [
        ("authority_rejection", date(2027, 1, 15)),
        ("pregnancy_notice", date(2027, 1, 22)),
        ("disability_notice", date(2027, 1, 29)),
        ("altered_terms_reservation", date(2027, 1, 29)),
        ("job_seeker_registration", date(2027, 1, 31)),
        ("unemployment_registration", date(2027, 5, 1)),
        ("sign_nothing", None),
    ]


def test_step_is_still_due_on_its_date():
    step = build_steps(today=date(2027, 1, 15), signer_is_principal="no")["authority_rejection"]

    assert (step.is_passed, step.date_text) == (False, "Sofort, spätestens am 15. Januar 2027")


def test_passed_step_says_to_act_anyway():
    step = build_steps(today=date(2027, 1, 16), signer_is_principal="no")["authority_rejection"]

    assert (step.is_passed, step.date_text) == (True, "Überfällig: jetzt nachholen")


def test_job_seeker_step_advises_today():
    step = build_steps(locale="en")["job_seeker_registration"]

    assert step.date_text == "Today if you can, by 31 January 2027 at the latest"


def test_steps_that_follow_from_the_answers_need_no_analysis():
    answers, _ = build_case(special_protections=["pregnancy"])

    steps = list_next_steps(answers, None, RECEIVED_DATE, "de")

    assert [step.code for step in steps] == ["job_seeker_registration", "pregnancy_notice", "sign_nothing"]


def test_unreadable_letter_hides_no_deadline():
    steps = build_steps(document_kind="unreadable", effective_date=None, signer_is_principal="no")

    assert list(steps) == ["job_seeker_registration", "authority_rejection", "sign_nothing"]


def test_fixed_term_registrations_count_from_the_agreed_end():
    steps = build_steps(
        document_kind="fixed_term_end", fixed_term_end_date="2027-06-30", signer_is_principal="no"
    )

    assert {code: step.date for code, step in steps.items()} == {
        "job_seeker_registration": date(2027, 3, 31),
        "unemployment_registration": date(2027, 7, 1),
        "sign_nothing": None,
    }


@pytest.mark.parametrize(
    "document_kind", ["termination_agreement", "warning", "resignation_confirmation", "other"]
)
def test_other_document_has_no_dated_step(document_kind):
    assert list(build_steps(document_kind=document_kind, signer_is_principal="no")) == ["sign_nothing"]
