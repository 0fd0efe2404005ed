"""The cases that wait for a firm in a lawyer's regions."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from dreiwochen.core.errors import ConflictError, ForbiddenError
from dreiwochen.core.pagination import CursorPage, PagedQuery
from dreiwochen.handover.models import pool_cases
from dreiwochen.handover.schemas import PoolCase

SELECT_FIRM_ID = select(func.get_firm_id())
SELECT_POOL = select(
    pool_cases.c.id,
    pool_cases.c.region,
    pool_cases.c.deadline_date,
    pool_cases.c.pool_summary.label("summary"),
)
SORT_KEYS = (pool_cases.c.deadline_date, pool_cases.c.id)
RUNNING_CASES = PagedQuery(SELECT_POOL.where(pool_cases.c.deadline_date >= bindparam("today")), SORT_KEYS)
EXPIRED_CASES = PagedQuery(
    SELECT_POOL.where(pool_cases.c.deadline_date < bindparam("today")), SORT_KEYS, is_descending=True
)


class VerificationRequiredError(ForbiddenError):
    code = "verification_required"


class AlreadyTakenError(ConflictError):
    code = "already_taken"


def list_pool_cases(
    session: Session, today: date, is_expired: bool, cursor: str | None, limit: int
) -> CursorPage[PoolCase]:
    """List running deadlines nearest first, or expired ones most recent first."""
    _require_verification(session)
    query = EXPIRED_CASES if is_expired else RUNNING_CASES
    rows, next_cursor = query.fetch_page(session, cursor, limit, today=today)
    return CursorPage(items=[PoolCase.from_object(row) for row in rows], next_cursor=next_cursor)


def accept_case(session: Session, case_id: UUID) -> None:
    """The error is the same for a case that was taken, was withdrawn or never existed."""
    _require_verification(session)
    if not session.scalar(select(func.accept_case(case_id))):
        raise AlreadyTakenError(f"case {case_id} is not in the pool")


def _require_verification(session: Session) -> None:
    if session.scalar(SELECT_FIRM_ID) is None:
        raise VerificationRequiredError("the lawyer and the firm must be verified")
