"""What has been done about a case: next steps, and the claim."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, cast, func, select
from sqlalchemy.orm import Session

from dreiwochen.cases.access import create_transition_error, get_case
from dreiwochen.core.clock import to_berlin_date
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.rules.filing_deadline import (
    add_working_days,
    compute_days_left,
    get_deadline_status,
)
from dreiwochen.rules.next_steps import NextStepCode

MAX_POOL_WORKING_DAYS = 2


def set_step_completion(session: Session, case_id: UUID, code: NextStepCode, is_done: bool) -> None:
    case = get_case(session, case_id, lock=True)
    other_steps = [step for step in case.completed_steps if step != code]
    case.completed_steps = [*other_steps, code] if is_done else other_steps


def record_claim_filing(session: Session, case_id: UUID, filed_date: date | None, today: date) -> None:
    """Record the day on which the claim arrived at the court; None undoes it."""
    case = get_case(session, case_id)
    if filed_date and filed_date > today:
        raise InvalidFieldError("filedDate", "date_in_future", f"filed_date must be at most {today}")
    if filed_date and filed_date < case.received_date:
        raise InvalidFieldError(
            "filedDate", "before_receipt", f"filed_date must be at least {case.received_date}"
        )
    if not session.scalar(select(func.record_claim_filing(case_id, cast(filed_date, Date)))):
        raise create_transition_error(session, case_id)


def is_waiting_risky(handed_over_at: datetime, deadline_date: date, firm_count: int, today: date) -> bool:
    """Return whether the owner of a case in the pool should be urged to file the claim alone."""
    return (
        firm_count == 0
        or today >= add_working_days(to_berlin_date(handed_over_at), MAX_POOL_WORKING_DAYS)
        or get_deadline_status(compute_days_left(deadline_date, today)) != "open"
    )
