"""Loads cases. Row-level security decides which exist for the caller."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import ForeignKeyViolation, InsufficientPrivilege
from sqlalchemy import bindparam, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from dreiwochen.cases.models import Case, CaseStatus
from dreiwochen.core.errors import ConflictError, NotFoundError

# A transition changes the row behind the session's back, hence populate_existing.
SELECT_CASE = select(Case).where(Case.id == bindparam("case_id")).execution_options(populate_existing=True)
SELECT_CASE_ID = select(Case.id).where(Case.id == bindparam("case_id"))


class CaseNotFoundError(NotFoundError):
    def __init__(self, case_id: UUID) -> None:
        super().__init__(f"case {case_id} does not exist")


def get_case(session: Session, case_id: UUID, *, lock: bool = False) -> Case:
    case = session.scalar(SELECT_CASE.with_for_update() if lock else SELECT_CASE, {"case_id": case_id})
    if case is None:
        raise CaseNotFoundError(case_id)
    return case


def require_case(session: Session, case_id: UUID) -> None:
    """Raise unless the caller can see the case."""
    if session.scalar(SELECT_CASE_ID, {"case_id": case_id}) is None:
        raise CaseNotFoundError(case_id)


@contextmanager
def translate_lost_case_errors(case_id: UUID) -> Iterator[None]:
    """Wrap an insert under a case that is not locked: it can be deleted, or the lawyer revoked, meanwhile."""
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, ForeignKeyViolation | InsufficientPrivilege):
            raise CaseNotFoundError(case_id) from error
        raise


def require_status(case: Case, allowed_statuses: Collection[CaseStatus]) -> None:
    if case.status not in allowed_statuses:
        raise ConflictError(f"status must be one of {', '.join(allowed_statuses)}, got {case.status}")


def create_transition_error(session: Session, case_id: UUID) -> ConflictError:
    """Describe a transition that the database refused. Raises NotFoundError for an invisible case."""
    return ConflictError(f"this action is not possible in status {get_case(session, case_id).status}")


def format_case_reference(case_id: UUID) -> str:
    """Return the short reference that both parties see; the SQL function of this name matches it."""
    return case_id.hex[:8].upper()
