from typing import Literal

from fastapi import APIRouter

from dreiwochen.accounts import consents, profile
from dreiwochen.accounts.schemas import Account, AccountChanges
from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.dependencies import AppContext, CurrentUser

router = APIRouter(prefix="/account", tags=["account"])


class ConsentRequest(ApiModel):
    kinds: list[Literal["terms", "disclaimer"]]


@router.get("")
def get_account(user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        return profile.get_account(session, user)


@router.patch("")
def update_account(changes: AccountChanges, user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        profile.update_account(session, user, changes)
        return profile.get_account(session, user)


@router.post("/consents")
def record_consents(body: ConsentRequest, user: CurrentUser, context: AppContext) -> Account:
    with context.database.open_session(user) as session:
        consents.record_account_consents(session, set(body.kinds))
        return profile.get_account(session, user)
