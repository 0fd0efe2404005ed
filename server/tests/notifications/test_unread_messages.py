import pytest

from dreiwochen.notifications.delivery import purge_sent_notifications


@pytest.fixture
def deliver_later(context, mailbox):
    def deliver_later():
        context.clock.advance(minutes=10)
        return mailbox.deliver_recipients()

    return deliver_later


def mark_read(reader, case_id, sequence):
    reader.put(f"/cases/{case_id}/read-marker", json={"sequence": sequence}).raise_for_status()


def test_several_messages_give_one_mail_after_ten_minutes(
    scenario, employee, lawyer, case_id, mailbox, deliver_later
):
    scenario.send_message(lawyer, case_id)
    scenario.send_message(lawyer, case_id)

    assert mailbox.deliver_mails() == []
    assert deliver_later() == [employee.email]


def test_each_lawyer_has_their_own_read_state(scenario, employee, lawyer, case_id, mailbox, deliver_later):
    colleague = scenario.create_lawyer(firm_id=lawyer.firm_id)
    mailbox.deliver_mails()
    scenario.send_message(employee, case_id)

    mark_read(lawyer, case_id, 1)

    assert deliver_later() == [colleague.email]


def test_no_second_mail_before_reading(scenario, context, lawyer, case_id, deliver_later):
    scenario.send_message(lawyer, case_id)
    deliver_later()
    context.clock.advance(days=2)
    purge_sent_notifications(context)

    scenario.send_message(lawyer, case_id)

    assert deliver_later() == []


def test_reading_allows_the_next_mail(scenario, employee, lawyer, case_id, deliver_later):
    scenario.send_message(lawyer, case_id)
    deliver_later()
    mark_read(employee, case_id, 1)

    scenario.send_message(lawyer, case_id)

    assert deliver_later() == [employee.email]


def test_message_that_arrives_while_reading_gets_a_mail(scenario, employee, lawyer, case_id, deliver_later):
    scenario.send_message(lawyer, case_id)
    deliver_later()
    scenario.send_message(lawyer, case_id)

    mark_read(employee, case_id, 1)

    assert deliver_later() == [employee.email]
