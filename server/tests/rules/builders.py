"""A flawless dismissal, received on Friday, 8 January 2027 after nine years. Tests override single fields."""

from datetime import date

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.assessment import assess_letter
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.report import render_report

RECEIVED_DATE = date(2027, 1, 8)
DEFAULT_ANSWERS = {
    "received_date": RECEIVED_DATE,
    "employment_start": "2018-01-01",
    "employer_size": "over_20",
    "works_council": "no",
    "signer_is_principal": "yes",
    "monthly_gross": "4200.00",
}
DEFAULT_FACTS = {"effective_date": "2027-04-30", "reason": "conduct", "has_handwritten_signature": True}


def split_fields(fields):
    answers = {key: value for key, value in fields.items() if key in Answers.model_fields}
    facts = {key: value for key, value in fields.items() if key not in answers}
    return Answers(**answers), LetterFacts(**facts)


def build_case(**overrides):
    return split_fields(DEFAULT_ANSWERS | DEFAULT_FACTS | overrides)


def build_assessment(**overrides):
    return assess_letter(*build_case(**overrides))


def build_report(today=RECEIVED_DATE, locale="en", **overrides):
    answers, facts = build_case(**overrides)
    return render_report(answers, facts, assess_letter(answers, facts), today, locale)
