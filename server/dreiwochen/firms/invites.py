"""Single-use codes with which a lawyer joins a firm."""

import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.orm import Session

from dreiwochen.core.context import Context
from dreiwochen.core.digests import compute_digest
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.firms.models import Invite, LawyerProfile

INVITE_LIFETIME = timedelta(days=14)
# Without 0, 1, I, L and O, which are confused when typed.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
IS_OPEN = Invite.used_at.is_(None) & (Invite.expires_at > func.get_now())


class InvalidInviteError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("inviteCode", "invalid_invite", "the invite is unknown, used or expired")


def issue_invite(session: Session, context: Context, firm_id: UUID) -> str:
    """Return the new code; only its digest is stored."""
    code = "-".join("".join(secrets.choice(INVITE_ALPHABET) for _ in range(4)) for _ in range(4))
    expires_at = context.clock() + INVITE_LIFETIME
    session.add(Invite(firm_id=firm_id, code_digest=_digest_code(context, code), expires_at=expires_at))
    return code


def get_open_invite_id(context: Context, code: str) -> UUID:
    with context.database.open_service_session("app_auth") as session:
        invite_id = session.scalar(
            select(Invite.id).where(Invite.code_digest == _digest_code(context, code), IS_OPEN)
        )
    if invite_id is None:
        raise InvalidInviteError
    return invite_id


def redeem_invite(session: Session, invite_id: UUID, lawyer_id: UUID) -> None:
    firm_id = session.scalar(
        update(Invite)
        .where(Invite.id == invite_id, IS_OPEN)
        .values(used_at=func.get_now())
        .returning(Invite.firm_id)
    )
    if firm_id is None:
        raise InvalidInviteError
    session.execute(insert(LawyerProfile).values(user_id=lawyer_id, firm_id=firm_id))


def _digest_code(context: Context, code: str) -> str:
    return compute_digest(context.settings, re.sub(r"[^0-9A-Z]", "", code.upper()))
