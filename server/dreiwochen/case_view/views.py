from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from dreiwochen.analysis.assessment import get_corrected_facts
from dreiwochen.case_view.analysis_view import build_case_analysis, build_case_pages
from dreiwochen.case_view.queries import CASE_ROWS, SELECT_CASE_ROW, SELECT_PAGES
from dreiwochen.case_view.schemas import CaseStep, CaseView, Handover
from dreiwochen.cases.access import CaseNotFoundError, format_case_reference
from dreiwochen.cases.answers import get_displayed_answers, get_rule_answers
from dreiwochen.cases.models import Case
from dreiwochen.cases.progress import is_waiting_risky
from dreiwochen.core.database import AnyRow
from dreiwochen.core.identity import Identity
from dreiwochen.core.locale import Locale
from dreiwochen.core.pagination import CursorPage
from dreiwochen.core.schemas import get_alias
from dreiwochen.documents.models import Page
from dreiwochen.documents.pages import count_omitted_pages
from dreiwochen.rules.filing_deadline import compute_days_left, get_deadline_status
from dreiwochen.rules.next_steps import list_next_steps


def get_case_view(session: Session, reader: Identity, case_id: UUID, today: date, locale: Locale) -> CaseView:
    row = session.execute(SELECT_CASE_ROW, {"case_id": case_id, "reader_role": reader.role}).one_or_none()
    if row is None:
        raise CaseNotFoundError(case_id)
    return _build_views(session, reader, [row], today, locale)[0]


def list_case_views(
    session: Session, reader: Identity, today: date, locale: Locale, cursor: str | None, limit: int
) -> CursorPage[CaseView]:
    """List the reader's cases, newest first."""
    rows, next_cursor = CASE_ROWS.fetch_page(session, cursor, limit, reader_role=reader.role)
    return CursorPage(items=_build_views(session, reader, rows, today, locale), next_cursor=next_cursor)


def _build_views(
    session: Session, reader: Identity, rows: Sequence[AnyRow], today: date, locale: Locale
) -> list[CaseView]:
    pages_by_case_id = defaultdict(list)
    for page in session.scalars(SELECT_PAGES, {"case_ids": [row.Case.id for row in rows]}):
        pages_by_case_id[page.case_id].append(page)
    return [_build_view(reader, row, pages_by_case_id[row.Case.id], today, locale) for row in rows]


def _build_view(reader: Identity, row: AnyRow, pages: list[Page], today: date, locale: Locale) -> CaseView:
    case: Case = row.Case
    analysis = row.Analysis if row.Analysis and row.Analysis.assessment else None
    facts = get_corrected_facts(case, analysis) if analysis else None
    days_left = compute_days_left(case.deadline_date, today)
    return CaseView(
        **get_displayed_answers(case),
        id=case.id,
        reference=format_case_reference(case.id),
        status=case.status,
        created_at=case.created_at,
        deadline_date=case.deadline_date,
        days_left=days_left,
        deadline_status=get_deadline_status(days_left),
        claim_filed_date=case.claim_filed_date,
        corrected_at=case.corrected_at,
        corrected_answer_names=[get_alias(name) for name in case.corrected_answer_names],
        analysis_stage=case.analysis_stage,
        analysis_requested_at=case.analysis_requested_at,
        pages=build_case_pages(pages, row.Analysis),
        omitted_page_count=count_omitted_pages(pages),
        analysis=build_case_analysis(case, analysis, facts, today, locale) if analysis and facts else None,
        next_steps=[
            CaseStep(**dict(step), is_done=step.code in case.completed_steps)
            for step in list_next_steps(get_rule_answers(case), facts, today, locale)
        ],
        handover=_build_handover(reader, case, row.firm_name, row.firm_count, today),
        unread_count=row.unread_count,
    )


def _build_handover(
    reader: Identity, case: Case, firm_name: str | None, firm_count: int | None, today: date
) -> Handover | None:
    if case.handed_over_at is None:
        return None
    is_self_filing_urged = (
        firm_count is not None
        and case.claim_filed_date is None
        and is_waiting_risky(case.handed_over_at, case.deadline_date, firm_count, today)
    )
    return Handover(
        handed_over_at=case.handed_over_at,
        client_name=case.client_name,
        client_postcode=case.client_postcode,
        client_phone=case.client_phone,
        handover_note=case.handover_note,
        firm_count=firm_count,
        is_self_filing_urged=is_self_filing_urged,
        firm_name=firm_name,
        accepted_at=case.accepted_at,
        accepted_by_name=case.accepted_by_name,
        closed_at=case.closed_at,
        outcome=case.outcome,
        successor_case_id=case.successor_case_id if reader.role == "employee" else None,
    )
