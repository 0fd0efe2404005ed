"""Creating a case from the form's answers, and changing them."""

from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.accounts.consents import has_required_consents, record_consent
from dreiwochen.accounts.usage import record_usage
from dreiwochen.cases.access import get_case
from dreiwochen.cases.deletion import require_not_deleted
from dreiwochen.cases.models import Case
from dreiwochen.cases.schemas import AnswerChanges, CaseAnswers, NewCase
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ForbiddenError, InvalidFieldError
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.filing_deadline import compute_filing_deadline

ANSWER_FIELDS = set(CaseAnswers.model_fields)
ONE_YEAR = relativedelta(years=1)
LONGEST_SERVICE = relativedelta(years=70)
PROTECTIONS_BY_STEP = {"pregnancy_notice": "pregnancy", "disability_notice": "severe_disability"}


class ConsentRequiredError(ForbiddenError):
    code = "consent_required"


def create_case(session: Session, context: Context, new_case: NewCase) -> None:
    """Create the case. A repeated request leaves the existing case unchanged."""
    if not has_required_consents(session):
        raise ConsentRequiredError("the terms and the disclaimer must be accepted first")
    is_created = session.scalar(
        insert(Case)
        .values(
            id=new_case.id,
            deadline_date=compute_filing_deadline(new_case.received_date),
            **new_case.model_dump(include=ANSWER_FIELDS),
        )
        .on_conflict_do_nothing()
        .returning(Case.id)
    )
    # Checked after the insert, which waits for a concurrent deletion to commit.
    require_not_deleted(session, new_case.id)
    case = get_case(session, new_case.id)
    if is_created:
        _validate_received_date(case.received_date, context.get_today())
        _validate_employment_start(case)
        if case.special_protections:
            _record_special_protection_consent(session, case, new_case.has_special_protection_consent)
        record_usage(session, "case", context.settings.cases_per_day)


def change_answers(session: Session, case: Case, changes: AnswerChanges, today: date) -> None:
    values = changes.model_dump(include=ANSWER_FIELDS, exclude_unset=True)
    for name, field in CaseAnswers.model_fields.items():
        if field.is_required() and name in values and values[name] is None:
            raise InvalidFieldError(field.alias or name, "required", f"{name} must not be null")
    if changes.received_date and changes.received_date != case.received_date:
        _validate_received_date(changes.received_date, today)
    if set(changes.special_protections) - set(case.special_protections):
        _record_special_protection_consent(session, case, changes.has_special_protection_consent)
    for name, value in values.items():
        setattr(case, name, value)
    _validate_employment_start(case)
    # Removing a protection withdraws the consent, and the done mark of its step would still reveal it.
    case.completed_steps = [
        step
        for step in case.completed_steps
        if step not in PROTECTIONS_BY_STEP or PROTECTIONS_BY_STEP[step] in case.special_protections
    ]


def get_displayed_answers(case: Case) -> dict[str, Any]:
    """Return the answers by field name. `employer_name` defaults to the name in the letter."""
    answers = {name: getattr(case, name) for name in ANSWER_FIELDS}
    return answers | {"employer_name": case.employer_name or case.letter_employer_name}


def get_rule_answers(case: Case) -> Answers:
    # Setting both the kind and the date is how the owner confirms the end of a fixed term.
    is_confirmed = {"document_kind", "fixed_term_end_date"} <= case.fact_corrections.keys()
    values = {name: getattr(case, name) for name in ANSWER_FIELDS & Answers.model_fields.keys()}
    return Answers(**values, is_fixed_term_end_confirmed=is_confirmed)


def _validate_received_date(received_date: date, today: date) -> None:
    if received_date > today:
        raise InvalidFieldError("receivedDate", "date_in_future", f"received_date must be at most {today}")
    if received_date < today - ONE_YEAR:
        raise InvalidFieldError(
            "receivedDate", "date_too_old", f"received_date must be at least {today - ONE_YEAR}"
        )


def _validate_employment_start(case: Case) -> None:
    # A dismissal can arrive before the first working day.
    earliest, latest = case.received_date - LONGEST_SERVICE, case.received_date + ONE_YEAR
    if case.employment_start and not earliest <= case.employment_start <= latest:
        raise InvalidFieldError(
            "employmentStart", "out_of_range", f"employment_start must be between {earliest} and {latest}"
        )


def _record_special_protection_consent(session: Session, case: Case, has_consent: bool) -> None:
    if not has_consent:
        raise InvalidFieldError(
            "hasSpecialProtectionConsent", "required", "special_protections needs explicit consent"
        )
    record_consent(session, "special_protection", case.id)
