from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dreiwochen.accounts.schemas import Postcode
from dreiwochen.case_view.schemas import CaseView
from dreiwochen.case_view.views import get_case_view
from dreiwochen.core.schemas import ApiModel
from dreiwochen.handover import owner as owner_actions
from dreiwochen.handover.schemas import HandoverRequest
from dreiwochen.routers.dependencies import AppContext, CurrentEmployee, RequestLocale

router = APIRouter(prefix="/cases/{case_id}", tags=["handover"])


class FirmCoverage(ApiModel):
    firm_count: int


@router.get("/firm-coverage")
def get_firm_coverage(
    case_id: UUID, postcode: Annotated[Postcode, Query()], owner: CurrentEmployee, context: AppContext
) -> FirmCoverage:
    with context.database.open_session(owner) as session:
        return FirmCoverage(firm_count=owner_actions.count_available_firms(session, case_id, postcode))


@router.post("/handover")
def hand_over_case(
    case_id: UUID, body: HandoverRequest, owner: CurrentEmployee, context: AppContext, locale: RequestLocale
) -> CaseView:
    """After a closing with `no_mandate`, the response is a new case with another id."""
    with context.database.open_session(owner) as session:
        pooled_id = owner_actions.hand_over_case(session, context, owner, case_id, body)
        return get_case_view(session, owner, pooled_id, context.get_today(), locale)


@router.delete("/handover")
def withdraw_handover(
    case_id: UUID, owner: CurrentEmployee, context: AppContext, locale: RequestLocale
) -> CaseView:
    with context.database.open_session(owner) as session:
        owner_actions.withdraw_handover(session, case_id)
        return get_case_view(session, owner, case_id, context.get_today(), locale)


@router.post("/leave-firm")
def leave_firm(case_id: UUID, owner: CurrentEmployee, context: AppContext, locale: RequestLocale) -> CaseView:
    with context.database.open_session(owner) as session:
        owner_actions.leave_firm(session, case_id)
        return get_case_view(session, owner, case_id, context.get_today(), locale)
