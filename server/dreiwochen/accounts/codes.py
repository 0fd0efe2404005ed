"""One-time codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.accounts.code_mail import compose_code_mail
from dreiwochen.accounts.models import CodePurpose, CodeRequest, EmailCode
from dreiwochen.core.context import Context
from dreiwochen.core.database import acquire_transaction_lock
from dreiwochen.core.digests import compute_digest
from dreiwochen.core.errors import LimitReachedError, UnauthorizedError
from dreiwochen.core.locale import Locale

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


class CodeLimitError(LimitReachedError):
    code = "too_many_code_requests"


def send_code(
    context: Context,
    email: str,
    purpose: CodePurpose,
    locale: Locale,
    client_address: str,
    invite_id: UUID | None = None,
    user_id: UUID | None = None,
) -> None:
    """Mail a new code. It replaces the previous one only once the mail is out."""
    email_digest = compute_digest(context.settings, email)
    with context.database.open_service_session("app_auth") as session:
        _record_request(session, context, email_digest, compute_digest(context.settings, client_address))

    code = f"{secrets.randbelow(1_000_000):06d}"
    # Sent directly, because the mail queue would store the code in plain text.
    context.mail_sender.send_mail(compose_code_mail(email, code, purpose, locale))

    values = {
        "code_digest": compute_digest(context.settings, email, code),
        "attempt_count": 0,
        "expires_at": context.clock() + CODE_LIFETIME,
        "invite_id": invite_id,
        "user_id": user_id,
    }
    with context.database.open_service_session("app_auth") as session:
        session.execute(
            insert(EmailCode)
            .values(email_digest=email_digest, purpose=purpose, **values)
            .on_conflict_do_update(index_elements=[EmailCode.email_digest, EmailCode.purpose], set_=values)
        )


def consume_code(
    context: Context, email: str, purpose: CodePurpose, code: str, user_id: UUID | None = None
) -> EmailCode:
    """Use up the code, or count a failed attempt and raise InvalidCodeError."""
    with context.database.open_service_session("app_auth") as session:
        stored = session.get(
            EmailCode, (compute_digest(context.settings, email), purpose), with_for_update=True
        )
        if (
            stored
            and stored.user_id == user_id
            and stored.expires_at > context.clock()
            and stored.attempt_count < MAX_ATTEMPT_COUNT
        ):
            if hmac.compare_digest(stored.code_digest, compute_digest(context.settings, email, code)):
                session.delete(stored)
                return stored
            stored.attempt_count += 1
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidCodeError("the code is wrong or has expired")


def delete_codes(session: Session, context: Context, email: str) -> None:
    """Delete the pending codes of the address and the record of its requests."""
    email_digest = compute_digest(context.settings, email)
    session.execute(delete(EmailCode).where(EmailCode.email_digest == email_digest))
    session.execute(delete(CodeRequest).where(CodeRequest.email_digest == email_digest))


def _record_request(session: Session, context: Context, email_digest: str, client_digest: str) -> None:
    window_start = context.clock() - RATE_LIMIT_WINDOW
    for column, digest, limit in (
        (CodeRequest.email_digest, email_digest, context.settings.codes_per_address_per_hour),
        (CodeRequest.client_digest, client_digest, context.settings.codes_per_client_per_hour),
    ):
        acquire_transaction_lock(session, digest)
        request_count = session.execute(
            select(func.count()).where(column == digest, CodeRequest.requested_at > window_start)
        ).scalar_one()
        if request_count >= limit:
            raise CodeLimitError(f"code request count must be at most {limit} an hour")
    session.add(CodeRequest(email_digest=email_digest, client_digest=client_digest))
