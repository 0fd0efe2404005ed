"""The dates behind the notice period check, as text parameters and comparison rows."""

from datetime import date

from dreiwochen.core.locale import Locale
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import Assessment
from dreiwochen.rules.dates import is_month_end
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.report_schemas import ComparisonRow
from dreiwochen.rules.statutory_notice import compute_earliest_end_date
from dreiwochen.rules.texts import statutory_notice as texts
from dreiwochen.rules.texts.formatting import format_duration, format_long_date
from dreiwochen.rules.texts.text import Text


def render_notice_parameters(
    answers: Answers, facts: LetterFacts, assessment: Assessment, locale: Locale
) -> dict[str, str]:
    """Return the template parameters of texts.notice_period; one whose inputs are unknown is omitted."""
    parameters = {"statutory_period": _render_statutory_period(answers, assessment, locale)}
    if facts.effective_date is not None:
        parameters["effective_date"] = format_long_date(facts.effective_date, locale)
        if assessment.earliest_end_date is not None:
            parameters["shortfall"] = _render_shortfall(
                facts.effective_date, assessment.earliest_end_date, locale
            )
    return parameters


def render_notice_comparison(
    answers: Answers, facts: LetterFacts, assessment: Assessment, locale: Locale
) -> list[ComparisonRow]:
    rows = _list_letter_rows(facts, locale)
    if assessment.earliest_end_date is not None:
        rows.append((texts.EARLIEST_LABEL, format_long_date(assessment.earliest_end_date, locale)))
    if assessment.notice_tier == "two_weeks":
        rows.append((texts.WITHOUT_PROBATION_LABEL, _render_end_without_probation(answers, locale)))
    return [ComparisonRow(label=label.render(locale), value=value) for label, value in rows]


def _list_letter_rows(facts: LetterFacts, locale: Locale) -> list[tuple[Text, str]]:
    stated_end = None
    if facts.effective_date is not None:
        stated_end = format_long_date(facts.effective_date, locale)
    elif facts.mentions_next_possible_date:
        stated_end = texts.NEXT_POSSIBLE_DATE_VALUE.render(locale)

    no_notice_row = (texts.LETTER_LABEL, texts.NO_NOTICE_VALUE.render(locale))
    if facts.dismissal_kind == "extraordinary_with_ordinary_fallback":
        return [no_notice_row, (texts.FALLBACK_LABEL, stated_end)] if stated_end else [no_notice_row]
    if facts.dismissal_kind == "extraordinary" and facts.effective_date is None:
        return [no_notice_row]
    return [(texts.LETTER_LABEL, stated_end)] if stated_end else []


def _render_statutory_period(answers: Answers, assessment: Assessment, locale: Locale) -> str:
    if assessment.notice_tier is None or assessment.earliest_end_date is None:
        return ""
    sentences = [
        texts.PERIODS[assessment.notice_tier].render(locale),
        texts.EARLIEST_END.render(locale, date=format_long_date(assessment.earliest_end_date, locale)),
    ]
    if assessment.notice_tier == "two_weeks":
        end_without_probation = _render_end_without_probation(answers, locale)
        sentences.append(texts.EARLIEST_END_WITHOUT_PROBATION.render(locale, date=end_without_probation))
    return " ".join(sentences)


def _render_end_without_probation(answers: Answers, locale: Locale) -> str:
    return format_long_date(compute_earliest_end_date(answers.received_date, "four_weeks"), locale)


def _render_shortfall(effective_date: date, earliest_end_date: date, locale: Locale) -> str:
    """Return the difference in months if both dates are month ends, otherwise in days."""
    if is_month_end(effective_date) and is_month_end(earliest_end_date):
        year_count = earliest_end_date.year - effective_date.year
        return format_duration(
            12 * year_count + earliest_end_date.month - effective_date.month, "month", locale
        )
    return format_duration((earliest_end_date - effective_date).days, "day", locale)
