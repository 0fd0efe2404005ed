from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dreiwochen.accounts.codes import consume_code, send_code
from dreiwochen.accounts.models import User
from dreiwochen.accounts.sessions import create_session
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError, ForbiddenError
from dreiwochen.core.identity import Identity, UserRole
from dreiwochen.core.locale import Locale
from dreiwochen.firms.invites import get_open_invite_id, redeem_invite


class EmailInUseError(ConflictError):
    code = "email_in_use"


def request_sign_in_code(
    context: Context, email: str, invite_code: str | None, locale: Locale, client_address: str
) -> None:
    """Behaves the same whether or not the address has an account."""
    invite_id = get_open_invite_id(context, invite_code) if invite_code else None
    send_code(context, email, "sign_in", locale, client_address, invite_id)


def sign_in(context: Context, email: str, code: str, locale: Locale) -> Identity:
    """Start a session. The first sign-in creates an employee or, with an invite, a lawyer."""
    invite_id = consume_code(context, email, "sign_in", code).invite_id
    with context.database.open_service_session("app_auth") as session:
        user = find_user(session, email)
        if user is None:
            user = _register_user(session, email, locale, invite_id)
        elif invite_id and user.role != "lawyer":
            raise EmailInUseError(f"an invite needs a new address, got an account with role {user.role}")
        return create_session(session, user)


def sign_in_operator(context: Context, email: str, code: str) -> Identity:
    """Start a session of an existing operator; never creates an account."""
    consume_code(context, email, "sign_in", code)
    with context.database.open_service_session("app_auth") as session:
        user = find_user(session, email)
        if user is None or user.role != "admin":
            raise ForbiddenError("the address belongs to no operator")
        return create_session(session, user)


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(session: Session, email: str, role: UserRole, locale: Locale) -> User:
    user = User(email=email, role=role, locale=locale)
    session.add(user)
    session.flush()
    return user


def _register_user(session: Session, email: str, locale: Locale, invite_id: UUID | None) -> User:
    if invite_id is None:
        return create_user(session, email, "employee", locale)
    lawyer = create_user(session, email, "lawyer", locale)
    redeem_invite(session, invite_id, lawyer.id)
    return lawyer
