"""Checks and attack points in the user's language."""

from collections.abc import Sequence

from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import get_alias
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import Assessment
from dreiwochen.rules.attack_points import AttackPoint
from dreiwochen.rules.checks.result import Check, CheckCode, ReasonCode
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.report_notice_period import render_notice_comparison, render_notice_parameters
from dreiwochen.rules.report_schemas import ReportAttackPoint, ReportCheck
from dreiwochen.rules.texts import (
    authority,
    further_points,
    notice_period,
    social_selection,
    special_protection,
    statutory_notice,
    works_council,
    written_form,
)
from dreiwochen.rules.texts.text import FindingText, Text

CHECK_TEXTS: dict[CheckCode, tuple[Text, dict[ReasonCode, FindingText]]] = {
    "notice_period": (notice_period.TITLE, notice_period.FINDINGS),
    "authority": (authority.TITLE, authority.FINDINGS),
    "social_selection": (social_selection.TITLE, social_selection.FINDINGS),
    "works_council": (works_council.TITLE, works_council.FINDINGS),
    "written_form": (written_form.TITLE, written_form.FINDINGS),
}
OTHER_POINT_TEXTS = special_protection.FINDINGS | further_points.FINDINGS


def render_check(
    check: Check, answers: Answers, facts: LetterFacts, assessment: Assessment, locale: Locale
) -> ReportCheck:
    title, findings = CHECK_TEXTS[check.code]
    text = findings[check.reason_code]
    parameters, comparison, caveats = {}, [], []
    if check.code == "notice_period":
        parameters = render_notice_parameters(answers, facts, assessment, locale)
        comparison = render_notice_comparison(answers, facts, assessment, locale)
        caveats = [statutory_notice.CAVEAT.render(locale)]
    return ReportCheck(
        code=check.code,
        verdict=check.verdict,
        reason_code=check.reason_code,
        title=title.render(locale),
        summary=text.summary.render(locale, **parameters),
        explanation="\n\n".join([text.explanation.render(locale, **parameters), *caveats]),
        legal_reference=text.legal_reference,
        fact_names=[get_alias(name) for name in text.fact_names],
        comparison=comparison,
    )


def render_attack_point(
    point: AttackPoint, checks: Sequence[ReportCheck], locale: Locale
) -> ReportAttackPoint:
    """Render `point`. One that stems from a check repeats that check's text under its own title."""
    if point.check_code is not None:
        check = next(check for check in checks if check.code == point.check_code)
        _, findings = CHECK_TEXTS[check.code]
        text = findings[check.reason_code]
        summary, explanation = check.summary, check.explanation
    else:
        text = OTHER_POINT_TEXTS[point.code]
        summary, explanation = text.summary.render(locale), text.explanation.render(locale)

    if point.protection_status is not None and point.protection_status != "applies":
        summary = special_protection.EXCLUSION_SUMMARIES[point.protection_status].render(locale)
        explanation += "\n\n" + special_protection.EXCLUSION_EXPLANATIONS[point.protection_status].render(
            locale
        )

    return ReportAttackPoint(
        code=point.code,
        check_code=point.check_code,
        title=(text.title or text.summary).render(locale),
        summary=summary,
        explanation=explanation,
        legal_reference=text.legal_reference,
        fact_names=[get_alias(name) for name in text.fact_names],
    )
