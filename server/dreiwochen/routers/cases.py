from uuid import UUID

from fastapi import APIRouter

from dreiwochen.analysis.corrections import CaseChanges, correct_case
from dreiwochen.analysis.requests import request_analysis
from dreiwochen.case_view.schemas import CaseView
from dreiwochen.case_view.views import get_case_view, list_case_views
from dreiwochen.cases import answers, deletion, progress
from dreiwochen.cases.schemas import NewCase
from dreiwochen.core.pagination import CursorPage
from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.dependencies import (
    AppContext,
    CurrentEmployee,
    CurrentParty,
    Cursor,
    PageLimit,
    RequestLocale,
)
from dreiwochen.rules.dates import CalendarDate
from dreiwochen.rules.next_steps import NextStepCode

router = APIRouter(prefix="/cases", tags=["cases"])


class AnalysisRequest(ApiModel):
    # Chosen by the client; repeating it starts nothing twice.
    request_id: UUID | None = None


class StepCompletion(ApiModel):
    is_done: bool


class ClaimFiling(ApiModel):
    filed_date: CalendarDate | None


@router.get("")
def list_cases(
    reader: CurrentParty,
    context: AppContext,
    locale: RequestLocale,
    cursor: Cursor = None,
    limit: PageLimit = 10,
) -> CursorPage[CaseView]:
    with context.database.open_session(reader) as session:
        return list_case_views(session, reader, context.get_today(), locale, cursor, limit)


@router.post("", status_code=201)
def create_case(
    new_case: NewCase, owner: CurrentEmployee, context: AppContext, locale: RequestLocale
) -> CaseView:
    with context.database.open_session(owner) as session:
        answers.create_case(session, context, new_case)
        return get_case_view(session, owner, new_case.id, context.get_today(), locale)


@router.get("/{case_id}")
def get_case(case_id: UUID, reader: CurrentParty, context: AppContext, locale: RequestLocale) -> CaseView:
    with context.database.open_session(reader) as session:
        return get_case_view(session, reader, case_id, context.get_today(), locale)


@router.patch("/{case_id}")
def update_case(
    case_id: UUID, changes: CaseChanges, owner: CurrentEmployee, context: AppContext, locale: RequestLocale
) -> CaseView:
    with context.database.open_session(owner) as session:
        correct_case(session, context, case_id, changes)
        return get_case_view(session, owner, case_id, context.get_today(), locale)


@router.delete("/{case_id}", status_code=204)
def delete_case(case_id: UUID, owner: CurrentEmployee, context: AppContext) -> None:
    deletion.delete_case(context, owner, case_id)


@router.post("/{case_id}/analyse", status_code=202)
def analyse_case(
    case_id: UUID,
    owner: CurrentEmployee,
    context: AppContext,
    locale: RequestLocale,
    body: AnalysisRequest | None = None,
) -> CaseView:
    with context.database.open_session(owner) as session:
        request_analysis(session, context.settings, case_id, body.request_id if body else None)
        return get_case_view(session, owner, case_id, context.get_today(), locale)


@router.put("/{case_id}/steps/{code}")
def set_step_completion(
    case_id: UUID,
    code: NextStepCode,
    body: StepCompletion,
    owner: CurrentEmployee,
    context: AppContext,
    locale: RequestLocale,
) -> CaseView:
    with context.database.open_session(owner) as session:
        progress.set_step_completion(session, case_id, code, body.is_done)
        return get_case_view(session, owner, case_id, context.get_today(), locale)


@router.put("/{case_id}/claim-filing")
def record_claim_filing(
    case_id: UUID, body: ClaimFiling, party: CurrentParty, context: AppContext, locale: RequestLocale
) -> CaseView:
    with context.database.open_session(party) as session:
        progress.record_claim_filing(session, case_id, body.filed_date, context.get_today())
        return get_case_view(session, party, case_id, context.get_today(), locale)
