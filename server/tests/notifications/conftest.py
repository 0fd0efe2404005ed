import pytest

from dreiwochen.notifications.delivery import send_notifications
from dreiwochen.notifications.reminders import queue_reminders


class Mailbox:
    """Runs the worker's mail jobs and reports what they send."""

    def __init__(self, context):
        self._context = context

    def deliver_mails(self):
        self._context.mail_sender.mails.clear()
        queue_reminders(self._context)
        send_notifications(self._context)
        return list(self._context.mail_sender.mails)

    def deliver_subjects(self, recipient):
        return [mail.subject for mail in self.deliver_mails() if mail.to == recipient.email]

    def deliver_recipients(self):
        return sorted(mail.to for mail in self.deliver_mails())


@pytest.fixture
def mailbox(context, employee, lawyer):
    """The mail that setting up `lawyer` causes is already sent."""
    mailbox = Mailbox(context)
    mailbox.deliver_mails()
    return mailbox


@pytest.fixture
def case_id(scenario, employee, lawyer, mailbox):
    """An accepted case with its deadline on 26 March, whose mail is already sent."""
    case_id = scenario.create_accepted_case(employee, lawyer)
    mailbox.deliver_mails()
    return case_id
