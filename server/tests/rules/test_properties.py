"""Invariants over generated answers and facts."""

from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import Assessment, assess_letter
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.facts import DocumentKind, LetterFacts
from dreiwochen.rules.filing_deadline import compute_filing_deadline
from dreiwochen.rules.next_steps import list_next_steps
from dreiwochen.rules.report import render_report

RECENT_DATES = st.dates(date(2025, 1, 1), date(2030, 12, 31))
START_DATES = st.dates(date(1980, 1, 1), date(2030, 12, 31))
ESTIMATES = [None, "low", "medium", "high"]
ANSWERS = st.builds(
    Answers,
    received_date=RECENT_DATES,
    employment_start=st.none() | START_DATES,
    monthly_gross=st.none() | st.decimals(0, 100_000, places=2),
    employer_size=...,
    works_council=...,
    signer_is_principal=...,
    special_protections=...,
    is_fixed_term_end_confirmed=...,
)
FACTS = st.builds(
    LetterFacts,
    document_kind=st.just("dismissal") | st.from_type(DocumentKind),
    dismissal_kind=...,
    reason=...,
    power_of_attorney=...,
    **dict.fromkeys(["notice_date", "effective_date", "fixed_term_end_date"], st.none() | RECENT_DATES),
    **{name: st.booleans() for name, field in LetterFacts.model_fields.items() if field.annotation is bool},
)


@given(ANSWERS, FACTS)
def test_only_a_confirmed_fixed_term_gives_a_later_deadline_than_a_dismissal(answers, facts):
    is_confirmed = facts.document_kind == "fixed_term_end" and answers.is_fixed_term_end_confirmed

    deadline_date = assess_letter(answers, facts).deadline_date

    assert is_confirmed or deadline_date <= compute_filing_deadline(answers.received_date)


@given(ANSWERS, FACTS)
def test_no_extra_deadline_precedes_receipt(answers, facts):
    deadlines = compute_extra_deadlines(answers, facts)

    assert [day for day in deadlines.values() if day < answers.received_date] == []


@given(ANSWERS, FACTS)
def test_special_protection_never_lowers_the_estimate(answers, facts):
    unprotected, protected = (
        assess_letter(answers.model_copy(update={"special_protections": protections}), facts)
        for protections in ((), ("pregnancy",))
    )

    assert ESTIMATES.index(protected.success_estimate) >= ESTIMATES.index(unprotected.success_estimate)


@given(START_DATES, RECENT_DATES, st.integers(1, 400))
def test_later_receipt_never_gives_an_earlier_end_date(employment_start, received_date, delay_days):
    earlier, later = (
        assess_letter(Answers(employment_start=employment_start, received_date=day), LetterFacts())
        for day in (received_date, received_date + timedelta(days=delay_days))
    )

    assert earlier.earliest_end_date <= later.earliest_end_date


@given(ANSWERS, FACTS)
def test_assessment_round_trips_through_json(answers, facts):
    assessment = assess_letter(answers, facts)

    assert Assessment.model_validate_json(assessment.model_dump_json()) == assessment


@given(ANSWERS, FACTS, RECENT_DATES, st.sampled_from(["de", "en"]))
def test_any_case_renders_without_a_leftover_placeholder(answers, facts, today, locale):
    report = render_report(answers, facts, assess_letter(answers, facts), today, locale)
    steps = list_next_steps(answers, facts, today, locale)

    rendered_texts = [
        *(finding.summary + finding.explanation for finding in [*report.checks, *report.attack_points]),
        *(note.text for note in report.notes),
        *(step.date_text + step.action for step in steps),
        report.kind.explanation,
    ]

    assert [text for text in rendered_texts if "{" in text or "  " in text] == []
