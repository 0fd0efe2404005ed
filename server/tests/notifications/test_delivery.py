from concurrent.futures import ThreadPoolExecutor
from typing import get_args

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from dreiwochen.core.mail import MailRefusedError
from dreiwochen.notifications.delivery import purge_sent_notifications, send_notifications
from dreiwochen.notifications.models import NotificationKind
from dreiwochen.notifications.texts import MAIL_TEXTS
from tests.support.doubles import RecordingMailSender


class RefusingMailSender(RecordingMailSender):
    def __init__(self, refused_email):
        super().__init__()
        self.refusal_count = 0
        self._refused_email = refused_email

    def send_mail(self, mail):
        if mail.to == self._refused_email:
            self.refusal_count += 1
            raise MailRefusedError
        super().send_mail(mail)


class CrashingMailSender(RecordingMailSender):
    """The worker dies after the SMTP server has taken the mail."""

    def send_mail(self, mail):
        super().send_mail(mail)
        raise SystemExit


def crash_while_sending(context):
    """Return the mail that went out before the crash."""
    context.mail_sender = CrashingMailSender()
    with pytest.raises(SystemExit):
        send_notifications(context)
    (mail,) = context.mail_sender.mails
    context.mail_sender = RecordingMailSender()
    return mail


@pytest.fixture
def count_rows(owner_connection):
    return lambda: owner_connection.execute("SELECT count(*) FROM notifications").fetchone()[0]


@pytest.fixture
def closed_case_id(lawyer, case_id):
    """One mail to the employee is queued."""
    lawyer.post(f"/cases/{case_id}/close", json={"outcome": "settled"}).raise_for_status()
    return case_id


def test_long_outage_loses_no_mail(context, employee, closed_case_id, mailbox):
    context.mail_sender.is_failing = True
    for _ in range(15):
        mailbox.deliver_mails()
        context.clock.advance(days=1)

    context.mail_sender.is_failing = False

    assert mailbox.deliver_recipients() == [employee.email]


def test_failed_mail_waits_before_the_next_attempt(context, employee, closed_case_id, mailbox):
    context.mail_sender.is_failing = True
    mailbox.deliver_mails()
    context.mail_sender.is_failing = False

    assert mailbox.deliver_mails() == []
    context.clock.advance(seconds=30)
    assert mailbox.deliver_recipients() == [employee.email]


def test_refused_recipient_blocks_nobody(scenario, context, employee, lawyer, closed_case_id, mailbox):
    context.mail_sender = RefusingMailSender(employee.email)
    scenario.create_pooled_case(employee)

    assert mailbox.deliver_recipients() == [lawyer.email]


def test_refused_mail_is_abandoned_after_seven_attempts(context, employee, closed_case_id, mailbox):
    context.mail_sender = RefusingMailSender(employee.email)

    for _ in range(10):
        mailbox.deliver_mails()
        context.clock.advance(days=1)

    assert context.mail_sender.refusal_count == 7


def test_mail_of_a_crashed_worker_is_sent_after_its_lease(context, employee, closed_case_id, mailbox):
    crash_while_sending(context)

    assert mailbox.deliver_mails() == []
    context.clock.advance(minutes=5)
    assert mailbox.deliver_recipients() == [employee.email]


def test_repeated_mail_keeps_its_id(context, closed_case_id, mailbox):
    first_mail = crash_while_sending(context)
    context.clock.advance(minutes=5)

    assert [mail.id for mail in mailbox.deliver_mails()] == [first_mail.id]


def test_repeated_mail_with_another_text_gets_a_new_id(context, employee, closed_case_id, mailbox):
    first_mail = crash_while_sending(context)
    employee.patch("/account", json={"locale": "en"}).raise_for_status()
    context.clock.advance(minutes=5)

    (second_mail,) = mailbox.deliver_mails()

    assert second_mail.id != first_mail.id


def test_same_mail_for_a_later_event_gets_a_new_id(context, employee, case_id, mailbox):
    mails = []

    for age in (42, 43):
        employee.patch(f"/cases/{case_id}", json={"age": age}).raise_for_status()
        context.clock.advance(minutes=11)
        mails += mailbox.deliver_mails()

    assert len({mail.id for mail in mails}) == 2


def test_concurrent_workers_send_each_mail_once(scenario, context, lawyer, mailbox):
    context.mail_sender.mails.clear()
    for _ in range(10):
        scenario.create_lawyer(firm_id=lawyer.firm_id, is_verified=False)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(send_notifications, [context] * 6))

    assert len(context.mail_sender.mails) == 10


def test_sent_rows_are_purged_after_a_day(context, case_id, count_rows):
    context.clock.advance(days=1, seconds=1)

    purge_sent_notifications(context)

    assert count_rows() == 0


def test_deleted_account_leaves_no_queued_mail(employee, closed_case_id, owner_connection):
    user_id = employee.identity.user_id

    owner_connection.execute("UPDATE users SET email = NULL, deleted_at = now() WHERE id = %s", [user_id])

    rows = owner_connection.execute("SELECT kind FROM notifications WHERE recipient_id = %s", [user_id])
    assert rows.fetchall() == []


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT employer_name FROM cases",
        "SELECT special_protections FROM cases",
        "SELECT body FROM messages",
        "SELECT reading FROM analyses",
        "SELECT text FROM reports",
    ],
)
@pytest.mark.parametrize("role", ["app_maintenance", "app_operator"])
def test_role_cannot_read_case_content(context, role, statement):
    with (
        pytest.raises(ProgrammingError, match="permission denied"),
        context.database.open_service_session(role) as session,
    ):
        session.execute(text(statement))


def test_every_kind_has_a_text():
    assert {kind for texts in MAIL_TEXTS.values() for kind in texts} == set(get_args(NotificationKind))


@pytest.mark.parametrize("locale", ["de", "en"])
def test_no_mail_mentions_a_dismissal_or_needs_more_than_reference_region_and_deadline(locale):
    parameters = {"reference": "1A2B3C4D", "region": "20", "deadline": "26.03.2025"}

    wording = " ".join(
        mail_text.subject.render(locale) + mail_text.body.render(locale, **parameters)
        for texts in MAIL_TEXTS.values()
        for mail_text in texts.values()
    ).lower()

    assert "kündigung" not in wording
    assert "dismiss" not in wording
