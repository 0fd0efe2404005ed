"""The cases that a lawyer's firm has accepted."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dreiwochen.cases.models import Outcome
from dreiwochen.chat.read_markers import select_unread_count
from dreiwochen.core.errors import ConflictError, NotFoundError
from dreiwochen.core.identity import Identity
from dreiwochen.core.pagination import CursorPage, fetch_page
from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.core.search import apply_search
from dreiwochen.handover.models import DeletedCaseNotice, firm_cases
from dreiwochen.handover.schemas import DeletedCase, FirmCase

SELECT_FIRM_CASES = select(firm_cases, select_unread_count("lawyer", firm_cases.c.id).label("unread_count"))


class FirmCaseFilter(ApiModel):
    status: Literal["accepted", "closed"] = "accepted"
    is_mine: bool = False
    is_unread: bool = False
    # Each word must occur in the client's name, the employer's name or the reference.
    search: SingleLineText = ""


def list_firm_cases(
    session: Session, lawyer: Identity, case_filter: FirmCaseFilter, cursor: str | None, limit: int
) -> CursorPage[FirmCase]:
    """List open cases by nearest deadline, or closed ones by latest deadline."""
    columns = firm_cases.c
    query = SELECT_FIRM_CASES.where(columns.status == case_filter.status)
    if case_filter.is_mine:
        query = query.where(columns.accepted_by_user_id == lawyer.user_id)
    if case_filter.is_unread:
        query = query.where(query.selected_columns.unread_count > 0)
    searched_columns = (columns.client_name, columns.employer_name, func.format_case_reference(columns.id))
    query = apply_search(query, case_filter.search, searched_columns)
    sort_keys = (columns.deadline_date, columns.id)
    rows, next_cursor = fetch_page(
        session, query, sort_keys, cursor, limit, is_descending=case_filter.status == "closed"
    )
    return CursorPage(items=[FirmCase.model_validate(row) for row in rows], next_cursor=next_cursor)


def get_firm_case(session: Session, case_id: UUID) -> FirmCase:
    row = session.execute(SELECT_FIRM_CASES.where(firm_cases.c.id == case_id)).one_or_none()
    if row is None:
        raise NotFoundError(f"case {case_id} does not exist")
    return FirmCase.model_validate(row)


def count_unread_messages(session: Session) -> int:
    """Count the messages in the firm's open cases that this lawyer has not read."""
    open_cases = SELECT_FIRM_CASES.where(firm_cases.c.status == "accepted").subquery()
    return int(session.scalar(select(func.sum(open_cases.c.unread_count))) or 0)


def list_deleted_cases(session: Session, cursor: str | None, limit: int) -> CursorPage[DeletedCase]:
    sort_keys = (DeletedCaseNotice.deleted_at, DeletedCaseNotice.id)
    rows, next_cursor = fetch_page(
        session, select(DeletedCaseNotice), sort_keys, cursor, limit, is_descending=True
    )
    return CursorPage(items=[DeletedCase.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


def clear_conflict(session: Session, case_id: UUID) -> None:
    """Record that the firm has no conflict of interest, which opens the file to it."""
    if not session.scalar(select(func.clear_conflict(case_id))):
        raise ConflictError(f"status must be accepted, got {get_firm_case(session, case_id).status}")


def close_case(session: Session, case_id: UUID, outcome: Outcome) -> None:
    if not session.scalar(select(func.close_case(case_id, outcome))):
        status = get_firm_case(session, case_id).status
        raise ConflictError(f"the case cannot be closed with outcome {outcome} in status {status}")
