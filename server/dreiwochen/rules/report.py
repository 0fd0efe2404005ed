"""Renders a stored assessment for one day and one language."""

from collections.abc import Sequence
from datetime import date
from typing import get_args

from dreiwochen.core.locale import Locale
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import Assessment
from dreiwochen.rules.attack_points import FurtherPointCode
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.facts import LetterFacts, get_dismissal_kind
from dreiwochen.rules.filing_deadline import compute_late_admission_limit, is_received_date_plausible
from dreiwochen.rules.notes import NoteCode
from dreiwochen.rules.report_findings import render_attack_point, render_check
from dreiwochen.rules.report_schemas import Report, ReportAttackPoint, ReportKind, ReportNote
from dreiwochen.rules.severance import compute_severance_years
from dreiwochen.rules.texts import estimate, kinds, notes
from dreiwochen.rules.texts.formatting import format_duration, format_euros, format_long_date

__all__ = ["Report", "render_report"]


def render_report(
    answers: Answers, facts: LetterFacts, assessment: Assessment, today: date, locale: Locale
) -> Report:
    """Render `assessment`, which must be the result of `assess_letter(answers, facts)`."""
    checks = [render_check(check, answers, facts, assessment, locale) for check in assessment.checks]
    attack_points = [render_attack_point(point, checks, locale) for point in assessment.attack_points]
    note_codes = [*_list_overdue_notes(answers, facts, assessment, today), *assessment.note_codes]
    success_estimate = assessment.success_estimate
    return Report(
        kind=_render_kind(answers, facts, assessment.deadline_date, locale),
        checks=checks,
        success_estimate=success_estimate,
        estimate_label=estimate.LABELS[success_estimate].render(locale) if success_estimate else None,
        severance_min=assessment.severance_min,
        severance_max=assessment.severance_max,
        severance_basis=_render_severance_basis(answers, facts, assessment.service_months, locale),
        earliest_end_date=assessment.earliest_end_date,
        attack_points=attack_points,
        notes=_render_notes(note_codes, assessment, attack_points, locale),
        received_date_question=_render_received_date_question(
            answers.received_date, facts.notice_date, locale
        ),
        disclaimer=notes.DISCLAIMER.render(locale),
    )


def _render_kind(answers: Answers, facts: LetterFacts, deadline_date: date, locale: Locale) -> ReportKind:
    dismissal_kind = get_dismissal_kind(facts)
    text = kinds.KINDS[dismissal_kind or facts.document_kind]
    explanation = text.explanation.render(locale)
    if dismissal_kind is None:
        deadline_text = kinds.DEADLINE_IF_DISMISSAL
        if facts.document_kind == "fixed_term_end":
            is_confirmed = answers.is_fixed_term_end_confirmed and facts.fixed_term_end_date is not None
            deadline_text = (
                kinds.FIXED_TERM_DEADLINE if is_confirmed else kinds.UNCONFIRMED_FIXED_TERM_DEADLINE
            )
        explanation += "\n\n" + deadline_text.render(locale, date=format_long_date(deadline_date, locale))
    return ReportKind(
        document_kind=facts.document_kind,
        dismissal_kind=dismissal_kind,
        title=text.title.render(locale),
        explanation=explanation,
    )


def _render_severance_basis(
    answers: Answers, facts: LetterFacts, service_months: int | None, locale: Locale
) -> str:
    if facts.document_kind != "dismissal":
        return estimate.SEVERANCE_NEEDS_DISMISSAL.render(locale)
    if service_months is None:
        return (
            estimate.SEVERANCE_NEEDS_START if answers.monthly_gross else estimate.SEVERANCE_NEEDS_BOTH
        ).render(locale)
    severance_years = compute_severance_years(service_months)
    if severance_years == 0:
        return estimate.SEVERANCE_SERVICE_TOO_SHORT.render(locale)
    if not answers.monthly_gross:
        return estimate.SEVERANCE_NEEDS_SALARY.render(locale)
    return estimate.SEVERANCE_FORMULA.render(
        locale,
        monthly_gross=format_euros(answers.monthly_gross, locale),
        years=format_duration(severance_years, "year", locale),
    )


def _list_overdue_notes(
    answers: Answers, facts: LetterFacts, assessment: Assessment, today: date
) -> list[NoteCode]:
    is_deadline_passed = assessment.deadline_date < today
    has_authority_issue = any(point.check_code == "authority" for point in assessment.attack_points)
    is_rejection_passed = (
        has_authority_issue and compute_extra_deadlines(answers, facts)["authority_rejection"] < today
    )

    note_codes: list[NoteCode] = []
    if is_deadline_passed:
        note_codes.append("late_admission")
    if assessment.success_estimate is not None and (is_deadline_passed or is_rejection_passed):
        note_codes.append("estimate_assumes_timely_action")
    return note_codes


def _render_notes(
    note_codes: Sequence[NoteCode],
    assessment: Assessment,
    attack_points: Sequence[ReportAttackPoint],
    locale: Locale,
) -> list[ReportNote]:
    parameters = {
        "late_admission_limit": format_long_date(
            compute_late_admission_limit(assessment.deadline_date), locale
        ),
        "further_points": ", ".join(
            point.title for point in attack_points if point.code in get_args(FurtherPointCode)
        ),
    }
    texts = {code: notes.NOTES[code].render(locale, **parameters) for code in note_codes}
    if assessment.success_estimate == "low" and "reason_not_checked" in texts:
        texts["reason_not_checked"] += " " + notes.LOW_ESTIMATE_REMINDER.render(locale)
    return [ReportNote(code=code, text=text) for code, text in texts.items()]


def _render_received_date_question(
    received_date: date, notice_date: date | None, locale: Locale
) -> str | None:
    if notice_date is None or is_received_date_plausible(received_date, notice_date):
        return None
    return notes.RECEIVED_DATE_QUESTION.render(
        locale,
        notice_date=format_long_date(notice_date, locale),
        received_date=format_long_date(received_date, locale),
    )
