"""Queues an analysis at the owner's request."""

from uuid import UUID

from sqlalchemy import Uuid, cast, func, select
from sqlalchemy.orm import Session

from dreiwochen.accounts.usage import record_usage
from dreiwochen.analysis.assessment import update_assessment
from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.access import create_transition_error, get_case
from dreiwochen.core.errors import ConflictError, LimitReachedError
from dreiwochen.core.settings import Settings
from dreiwochen.documents.pages import list_pages

MAX_RETRIES_PER_DAY = 3


class NoPagesError(ConflictError):
    code = "no_pages"


class RetryLimitError(LimitReachedError):
    code = "retry_limit_reached"


def request_analysis(session: Session, settings: Settings, case_id: UUID, request_id: UUID | None) -> None:
    """Queue the case. Repeating a request_id does nothing, so a lost response uses up no retry."""
    case = get_case(session, case_id, lock=True)
    if request_id is not None and request_id == case.analysis_request_id:
        return
    if not list_pages(session, case_id):
        raise NoPagesError("page_count must be at least 1, got 0")
    retry_count = session.scalar(select(func.start_analysis(case_id, cast(request_id, Uuid))))
    if retry_count is None:
        raise create_transition_error(session, case_id)
    if retry_count > MAX_RETRIES_PER_DAY:
        raise RetryLimitError(f"retry_count must be at most {MAX_RETRIES_PER_DAY} a day")
    record_usage(session, "analysis", settings.analyses_per_day)
    if case.fact_corrections:
        # They describe the earlier pages; a confirmed fixed term would postpone a new letter's deadline.
        case.fact_corrections = {}
        update_assessment(case, session.get(Analysis, case_id))
