"""The worker's side of the mail queue.

A mail is claimed with a lease and sent outside any transaction, so a slow SMTP server holds no lock.
If the worker dies in between, the mail is sent again when its lease ends, with the same Message-ID.
"""

from datetime import timedelta
from typing import Any
from uuid import uuid4

import structlog
from sqlalchemy import ColumnElement, delete, func, select, update

from dreiwochen.core.context import Context
from dreiwochen.core.mail import Mail, MailRefusedError, MailUnavailableError
from dreiwochen.notifications.composition import compose_mail
from dreiwochen.notifications.models import Notification

LEASE_DURATION = timedelta(minutes=5)
OUTAGE_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (30, 60, 120, 300, 600))
# A misconfigured relay refuses every recipient, so even a permanent refusal is retried for two days.
REFUSAL_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (5, 30, 120, 360, 900, 1440))
SENT_RETENTION = timedelta(days=1)

logger = structlog.get_logger()


def send_notifications(context: Context) -> None:
    """Work until no mail is due or the SMTP server is down."""
    while claim := _claim_notification(context):
        mail = _compose_or_discard_mail(context, claim)
        if mail and not _deliver_mail(context, claim, mail):
            return


def purge_sent_notifications(context: Context) -> None:
    # A sent messages_unread row holds back the next mail until the recipient has read.
    with context.database.open_service_session("app_maintenance") as session:
        session.execute(
            delete(Notification).where(
                Notification.sent_at < context.clock() - SENT_RETENTION,
                Notification.kind != "messages_unread",
            )
        )


def _claim_notification(context: Context) -> Notification | None:
    with context.database.open_service_session("app_maintenance") as session:
        notification = session.scalar(
            select(Notification)
            .where(Notification.sent_at.is_(None), Notification.available_at <= func.get_now())
            .order_by(Notification.available_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if notification:
            if notification.attempt_count == 0:
                notification.delivery_id = uuid4()
            notification.attempt_count += 1
            notification.available_at = context.clock() + LEASE_DURATION
    return notification


def _compose_or_discard_mail(context: Context, claim: Notification) -> Mail | None:
    with context.database.open_service_session("app_maintenance") as session:
        # The lock keeps a new event from being merged into a row that is about to be discarded.
        notification = session.scalar(select(Notification).where(_is_claim_current(claim)).with_for_update())
        if notification is None:
            return None
        mail = compose_mail(session, notification)
        if mail is None:
            session.delete(notification)
    return mail


def _deliver_mail(context: Context, notification: Notification, mail: Mail) -> bool:
    """Send the mail and record the result. Return whether the SMTP server is up."""
    log = logger.bind(notification_id=str(notification.id), kind=notification.kind)
    try:
        context.mail_sender.send_mail(mail)
    except MailRefusedError as error:
        is_abandoned = notification.refusal_count >= len(REFUSAL_DELAYS)
        log.warning("mail_refused", reason=str(error), is_abandoned=is_abandoned)
        if is_abandoned:
            _update_claim(context, notification, sent_at=context.clock())
        else:
            _update_claim(
                context,
                notification,
                refusal_count=notification.refusal_count + 1,
                available_at=context.clock() + REFUSAL_DELAYS[notification.refusal_count],
            )
    except MailUnavailableError as error:
        log.error("mail_unavailable", reason=str(error))
        delay = OUTAGE_DELAYS[min(notification.attempt_count, len(OUTAGE_DELAYS)) - 1]
        _update_claim(context, notification, available_at=context.clock() + delay)
        return False
    else:
        _update_claim(context, notification, sent_at=context.clock())
    return True


def _update_claim(context: Context, claim: Notification, **values: Any) -> None:
    with context.database.open_service_session("app_maintenance") as session:
        session.execute(update(Notification).where(_is_claim_current(claim)).values(values))


def _is_claim_current(claim: Notification) -> ColumnElement[bool]:
    """False once another worker or a new event has taken the row over."""
    return (Notification.id == claim.id) & (Notification.attempt_count == claim.attempt_count)
