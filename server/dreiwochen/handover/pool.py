"""The cases that wait for a firm in a lawyer's regions."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dreiwochen.core.errors import ConflictError, ForbiddenError
from dreiwochen.core.pagination import CursorPage, fetch_page
from dreiwochen.handover.models import pool_cases
from dreiwochen.handover.schemas import PoolCase


class VerificationRequiredError(ForbiddenError):
    code = "verification_required"


class AlreadyTakenError(ConflictError):
    code = "already_taken"


def list_pool_cases(
    session: Session, today: date, is_expired: bool, cursor: str | None, limit: int
) -> CursorPage[PoolCase]:
    """List running deadlines nearest first, or expired ones most recent first."""
    _require_verification(session)
    deadline_date = pool_cases.c.deadline_date
    query = select(pool_cases).where(deadline_date < today if is_expired else deadline_date >= today)
    sort_keys = (deadline_date, pool_cases.c.id)
    rows, next_cursor = fetch_page(session, query, sort_keys, cursor, limit, is_descending=is_expired)
    return CursorPage(items=[PoolCase.model_validate(row) for row in rows], next_cursor=next_cursor)


def accept_case(session: Session, case_id: UUID) -> None:
    """The error is the same for a case that was taken, was withdrawn or never existed."""
    _require_verification(session)
    if not session.scalar(select(func.accept_case(case_id))):
        raise AlreadyTakenError(f"case {case_id} is not in the pool")


def _require_verification(session: Session) -> None:
    if session.scalar(select(func.get_firm_id())) is None:
        raise VerificationRequiredError("the lawyer and the firm must be verified")
