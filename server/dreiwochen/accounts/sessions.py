"""Session tokens. A token only names a session row, so deleting the row ends it at once."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import LoginSession, User
from dreiwochen.core.context import Context
from dreiwochen.core.database import execute_first_statement
from dreiwochen.core.errors import UnauthorizedError
from dreiwochen.core.identity import Identity
from dreiwochen.core.locale import Locale
from dreiwochen.core.settings import Settings

IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, which keeps reads free of writes.
LAST_USE_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"
# A token has no expiry claim, so what it decodes to never changes.
DECODED_TOKEN_CACHE_SIZE = 4096

SELECT_SESSION = (
    select(User.id, User.role, User.locale, LoginSession.last_used_at)
    .join(LoginSession)
    .where(LoginSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Login:
    identity: Identity
    # The language that the user has chosen.
    locale: Locale


def create_session(session: Session, user: User) -> Identity:
    session_id = session.execute(
        insert(LoginSession).values(user_id=user.id).returning(LoginSession.id)
    ).scalar_one()
    return Identity(user_id=user.id, role=user.role, session_id=session_id)


def encode_token(settings: Settings, identity: Identity) -> str:
    claims = {"sid": str(identity.session_id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(context: Context, token: str) -> Identity:
    return load_login(context, token).identity


def load_login(context: Context, token: str) -> Login:
    session_id = _decode_session_id(context.settings.secret_key, token)
    now = context.clock()
    with context.database.authentication_engine.connect() as connection:
        row = execute_first_statement(connection, SELECT_SESSION, {"session_id": session_id}).one_or_none()
        if row is None or now - row.last_used_at > IDLE_TIMEOUT:
            raise UnauthorizedError("the session has ended")
        if now - row.last_used_at > LAST_USE_RESOLUTION:
            connection.execute(
                update(LoginSession).where(LoginSession.id == session_id).values(last_used_at=now)
            )
    return Login(Identity(user_id=row.id, role=row.role, session_id=session_id), row.locale)


def end_session(context: Context, identity: Identity) -> None:
    with context.database.open_service_session("app_auth") as session:
        session.execute(delete(LoginSession).where(LoginSession.id == identity.session_id))


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def _decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("the token is invalid") from error
    return UUID(claims["sid"])
