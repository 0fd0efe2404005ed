"""Turns a queued notification into a mail, from the state at the time of sending."""

from typing import get_args
from uuid import uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import User
from dreiwochen.cases.access import format_case_reference
from dreiwochen.core.database import AnyRow
from dreiwochen.core.mail import Mail
from dreiwochen.firms.models import verified_lawyers
from dreiwochen.handover.models import DeletedCaseNotice
from dreiwochen.notifications.models import Notification, NotificationKind, ReminderKind, case_states
from dreiwochen.notifications.texts import MAIL_TEXTS, OPT_OUT_FOOTER, REMINDER_FOOTER
from dreiwochen.rules.texts.formatting import format_long_date

# Reminders protect the claim, so they are sent even to someone who has turned e-mail off.
REMINDER_KINDS: tuple[NotificationKind, ...] = get_args(ReminderKind)
# The case must still have this status when the mail is sent.
REQUIRED_STATUSES: dict[NotificationKind, str] = {
    "case_pooled": "handed_over",
    "region_uncovered": "handed_over",
    "self_filing_urged": "handed_over",
    "case_accepted": "accepted",
    "case_corrected": "accepted",
    "deadline_near": "accepted",
    "deadline_imminent": "accepted",
}


def compose_mail(session: Session, notification: Notification) -> Mail | None:
    """Return None if the recipient may not or need no longer get the mail."""
    recipient = session.get_one(User, notification.recipient_id)
    is_reminder = notification.kind in REMINDER_KINDS
    if recipient.email is None or not (recipient.has_email_notifications or is_reminder):
        return None
    case = session.execute(select(case_states).where(case_states.c.id == notification.subject_id)).first()
    if recipient.role == "lawyer" and not _is_lawyer_entitled(session, notification, case):
        return None
    if not _is_current(notification.kind, case):
        return None

    locale = recipient.locale
    parameters = {}
    if case is not None:
        parameters["reference"] = format_case_reference(case.id)
        parameters["region"] = case.region
        parameters["deadline"] = format_long_date(case.deadline_date, locale)
    elif notification.kind == "case_deleted":
        parameters["reference"] = session.execute(
            select(DeletedCaseNotice.reference).where(DeletedCaseNotice.id == notification.subject_id)
        ).scalar_one()

    text = MAIL_TEXTS[recipient.role][notification.kind]
    paragraphs = [text.body.render(locale, **parameters)]
    if recipient.role != "admin":
        paragraphs.append((REMINDER_FOOTER if is_reminder else OPT_OUT_FOOTER).render(locale))
    body = "\n\n".join(paragraphs) + "\n"
    # A mailbox may drop a repeated Message-ID, so a retry with a corrected deadline needs a new one.
    mail_id = uuid5(notification.delivery_id, body).hex
    return Mail(to=recipient.email, subject=text.subject.render(locale), body=body, id=mail_id)


def _is_lawyer_entitled(session: Session, notification: Notification, case: AnyRow | None) -> bool:
    lawyer = session.execute(
        select(verified_lawyers).where(verified_lawyers.c.user_id == notification.recipient_id)
    ).first()
    if lawyer is None:
        return False
    if notification.kind == "case_pooled":
        return case is not None and case.region in lawyer.region_prefixes
    return True


def _is_current(kind: NotificationKind, case: AnyRow | None) -> bool:
    if kind not in REQUIRED_STATUSES:
        return True
    if case is None or case.status != REQUIRED_STATUSES[kind]:
        return False
    return kind not in REMINDER_KINDS or case.claim_filed_date is None
