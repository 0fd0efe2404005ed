from sqlalchemy import update
from sqlalchemy.orm import Session

from dreiwochen.accounts.consents import has_required_consents
from dreiwochen.accounts.models import User
from dreiwochen.accounts.schemas import Account, AccountChanges
from dreiwochen.core.errors import UnauthorizedError
from dreiwochen.core.identity import Identity
from dreiwochen.firms.membership import get_firm_membership


def get_account(session: Session, identity: Identity) -> Account:
    user = session.get(User, identity.user_id)
    if user is None or user.email is None:
        raise UnauthorizedError("the account was deleted")
    return Account(
        id=user.id,
        email=user.email,
        role=user.role,
        display_name=user.display_name,
        postcode=user.postcode,
        locale=user.locale,
        has_email_notifications=user.has_email_notifications,
        has_required_consents=has_required_consents(session),
        firm=get_firm_membership(session) if user.role == "lawyer" else None,
    )


def update_account(session: Session, identity: Identity, changes: AccountChanges) -> None:
    if values := changes.model_dump(exclude_unset=True):
        session.execute(update(User).where(User.id == identity.user_id).values(values))
