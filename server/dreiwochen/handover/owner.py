"""What the owner does: hand over, withdraw, leave a firm."""

from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from dreiwochen.accounts.consents import record_consent
from dreiwochen.accounts.profile import update_account
from dreiwochen.accounts.schemas import AccountChanges
from dreiwochen.cases.access import create_transition_error, get_case
from dreiwochen.core.context import Context
from dreiwochen.core.identity import Identity
from dreiwochen.documents.pages import copy_page_files, list_pages
from dreiwochen.firms.coverage import count_region_firms
from dreiwochen.handover.schemas import HandoverRequest

REGION_LENGTH = 2


def hand_over_case(
    session: Session, context: Context, owner: Identity, case_id: UUID, request: HandoverRequest
) -> UUID:
    """Put the case into the pool and return its id, which is a new one after "no mandate"."""
    successor_id: UUID | None = session.scalar(select(func.create_successor_case(case_id)))
    if successor_id:
        copy_page_files(context.storage, list_pages(session, case_id), successor_id)
    pooled_id = successor_id or case_id

    details = (request.name, request.postcode, request.phone, request.note or None)
    if not session.scalar(select(func.hand_over_case(pooled_id, *(cast(value, Text) for value in details)))):
        raise create_transition_error(session, case_id)
    record_consent(session, "handover", pooled_id)
    update_account(session, owner, AccountChanges(display_name=request.name, postcode=request.postcode))
    return pooled_id


def withdraw_handover(session: Session, case_id: UUID) -> None:
    if not session.scalar(select(func.withdraw_handover(case_id))):
        raise create_transition_error(session, case_id)


def leave_firm(session: Session, case_id: UUID) -> None:
    if not session.scalar(select(func.leave_firm(case_id))):
        raise create_transition_error(session, case_id)


def count_available_firms(session: Session, case_id: UUID, postcode: str) -> int:
    """Count the firms that would see the case if it were handed over with this postcode."""
    case = get_case(session, case_id)
    earlier_firm_ids = [firm_id for firm_id in (*case.excluded_firm_ids, case.accepted_firm_id) if firm_id]
    return count_region_firms(session, postcode[:REGION_LENGTH], earlier_firm_ids)
