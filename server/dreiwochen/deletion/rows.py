"""Purges rows that are past their retention. The privacy notice states these periods."""

from datetime import timedelta

from sqlalchemy import delete

from dreiwochen.accounts.codes import RATE_LIMIT_WINDOW
from dreiwochen.accounts.models import CodeRequest, DailyUsage, EmailCode, LoginSession, User
from dreiwochen.accounts.sessions import IDLE_TIMEOUT
from dreiwochen.core.context import Context
from dreiwochen.firms.models import Invite
from dreiwochen.handover.models import DeletedCaseNotice

# Outlasts the requests that were authenticated before the deletion; the user row refuses them.
DELETED_ACCOUNT_RETENTION = timedelta(days=1)
# Longer than a lawyer's holiday, and shorter than the 30 days within which all traces must go.
DELETION_NOTICE_RETENTION = timedelta(days=28)
EXPIRED_INVITE_RETENTION = timedelta(days=7)


def purge_expired_rows(context: Context) -> None:
    now = context.clock()
    statements = (
        delete(User).where(User.deleted_at < now - DELETED_ACCOUNT_RETENTION),
        delete(DeletedCaseNotice).where(DeletedCaseNotice.deleted_at < now - DELETION_NOTICE_RETENTION),
        delete(EmailCode).where(EmailCode.expires_at < now),
        delete(CodeRequest).where(CodeRequest.requested_at < now - RATE_LIMIT_WINDOW),
        delete(LoginSession).where(LoginSession.last_used_at < now - IDLE_TIMEOUT),
        delete(DailyUsage).where(DailyUsage.day < context.get_today()),
        delete(Invite).where(Invite.expires_at < now - EXPIRED_INVITE_RETENTION),
    )
    for statement in statements:
        with context.database.open_service_session("app_maintenance") as session:
            session.execute(statement)
