"""The cases that a lawyer's firm has accepted."""

from functools import cache
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.orm import Session

from dreiwochen.cases.access import CaseNotFoundError
from dreiwochen.cases.models import Outcome
from dreiwochen.chat.read_markers import select_unread_count
from dreiwochen.core.errors import ConflictError
from dreiwochen.core.pagination import CursorPage, PagedQuery
from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.core.search import build_search_condition, build_search_patterns
from dreiwochen.handover.models import DeletedCaseNotice, firm_cases
from dreiwochen.handover.schemas import DeletedCase, FirmCase, FirmCaseStatus

SELECT_FIRM_CASES = select(firm_cases, select_unread_count("lawyer", firm_cases.c.id).label("unread_count"))
SELECT_FIRM_CASE = SELECT_FIRM_CASES.where(firm_cases.c.id == bindparam("case_id"))
SELECT_UNREAD_COUNT = select(
    func.sum(SELECT_FIRM_CASES.where(firm_cases.c.status == "accepted").subquery().c.unread_count)
)
DELETED_CASES = PagedQuery(
    select(DeletedCaseNotice), (DeletedCaseNotice.deleted_at, DeletedCaseNotice.id), is_descending=True
)


class FirmCaseFilter(ApiModel):
    status: FirmCaseStatus = "accepted"
    is_mine: bool = False
    is_unread: bool = False
    # Each word must occur in the client's name, the employer's name or the reference.
    search: SingleLineText = ""


def list_firm_cases(
    session: Session, case_filter: FirmCaseFilter, cursor: str | None, limit: int
) -> CursorPage[FirmCase]:
    """List open cases by nearest deadline, filed claims last, or closed ones by latest deadline."""
    query = _build_list_query(case_filter.status, case_filter.is_mine, case_filter.is_unread)
    rows, next_cursor = query.fetch_page(
        session, cursor, limit, search_patterns=build_search_patterns(case_filter.search)
    )
    return CursorPage(items=[FirmCase.from_object(row) for row in rows], next_cursor=next_cursor)


def get_firm_case(session: Session, case_id: UUID) -> FirmCase:
    row = session.execute(SELECT_FIRM_CASE, {"case_id": case_id}).one_or_none()
    if row is None:
        raise CaseNotFoundError(case_id)
    return FirmCase.from_object(row)


def count_unread_messages(session: Session) -> int:
    """Count the messages in the firm's open cases that this lawyer has not read."""
    return int(session.scalar(SELECT_UNREAD_COUNT) or 0)


def list_deleted_cases(session: Session, cursor: str | None, limit: int) -> CursorPage[DeletedCase]:
    rows, next_cursor = DELETED_CASES.fetch_page(session, cursor, limit)
    return CursorPage(items=[DeletedCase.from_object(row[0]) for row in rows], next_cursor=next_cursor)


def clear_conflict(session: Session, case_id: UUID) -> None:
    """Record that the firm has no conflict of interest, which opens the file to it."""
    if not session.scalar(select(func.clear_conflict(case_id))):
        raise ConflictError(f"status must be accepted, got {get_firm_case(session, case_id).status}")


def close_case(session: Session, case_id: UUID, outcome: Outcome) -> None:
    if not session.scalar(select(func.close_case(case_id, outcome))):
        status = get_firm_case(session, case_id).status
        raise ConflictError(f"the case cannot be closed with outcome {outcome} in status {status}")


@cache
def _build_list_query(status: FirmCaseStatus, is_mine: bool, is_unread: bool) -> PagedQuery:
    columns = firm_cases.c
    searched_columns = (columns.client_name, columns.employer_name, func.format_case_reference(columns.id))
    search_text = func.lower(func.concat_ws(" ", *searched_columns))
    query = SELECT_FIRM_CASES.where(columns.status == status, build_search_condition(search_text))
    if is_mine:
        query = query.where(columns.accepted_by_user_id == func.get_user_id())
    if is_unread:
        query = query.where(query.selected_columns.unread_count > 0)
    if status == "closed":
        return PagedQuery(query, (columns.deadline_date, columns.id), is_descending=True)
    # A cursor holds only text, in which "false" sorts before "true".
    is_filed = cast(columns.claim_filed_date.is_not(None), Text)
    return PagedQuery(query, (is_filed, columns.deadline_date, columns.id))
