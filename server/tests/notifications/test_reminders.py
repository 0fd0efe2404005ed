from concurrent.futures import ThreadPoolExecutor

from dreiwochen.notifications.delivery import purge_sent_notifications, send_notifications
from dreiwochen.notifications.reminders import queue_reminders

IMPORTANT = "Wichtig: Bitte öffnen Sie Dreiwochen"
URGENT = "Dringend: Bitte öffnen Sie Dreiwochen"


def collect_daily_subjects(context, mailbox, recipient, day_count):
    """Return the recipient's mail by day of March, from the 10th on."""
    subjects_by_day = {}
    for _ in range(day_count):
        if subjects := mailbox.deliver_subjects(recipient):
            subjects_by_day[context.get_today().day] = subjects
        context.clock.advance(days=1)
        purge_sent_notifications(context)
    return subjects_by_day


def test_self_filing_is_urged_once_after_two_working_days(scenario, context, employee, mailbox):
    scenario.create_pooled_case(employee)

    assert collect_daily_subjects(context, mailbox, employee, 18) == {12: [IMPORTANT]}


def test_self_filing_is_urged_as_the_second_working_day_begins(scenario, context, employee, mailbox):
    context.clock.advance(hours=13, minutes=59)  # 23:59 in Berlin.
    scenario.create_pooled_case(employee)

    context.clock.advance(days=1, minutes=1)

    assert mailbox.deliver_subjects(employee) == [IMPORTANT]


def test_self_filing_is_urged_at_once_without_a_firm(scenario, employee, mailbox):
    scenario.hand_over_case(employee, scenario.create_analysed_case(employee), postcode="04109")

    assert mailbox.deliver_subjects(employee) == [IMPORTANT]


def test_self_filing_is_urged_at_once_if_the_only_firm_is_excluded(scenario, employee, lawyer, mailbox):
    case_id = scenario.create_closed_case(employee, lawyer, "no_mandate")
    mailbox.deliver_mails()

    scenario.hand_over_case(employee, case_id)

    assert mailbox.deliver_subjects(employee) == [IMPORTANT]


def test_self_filing_is_urged_at_once_with_few_days_left(scenario, employee, mailbox):
    scenario.create_pooled_case(employee, receivedDate="2025-02-21")

    assert mailbox.deliver_subjects(employee) == [IMPORTANT]


def test_client_is_warned_at_five_days_and_at_one_day(context, employee, case_id, mailbox):
    assert collect_daily_subjects(context, mailbox, employee, 19) == {21: [IMPORTANT], 25: [URGENT]}


def test_warning_reaches_both_parties_with_mail_turned_off(context, employee, lawyer, case_id, mailbox):
    for party in (employee, lawyer):
        party.patch("/account", json={"hasEmailNotifications": False}).raise_for_status()
    context.clock.advance(days=11)

    mails = mailbox.deliver_mails()

    assert {mail.to for mail in mails} == {employee.email, lawyer.email}
    assert all("26. März 2025" in mail.body for mail in mails)


def test_case_accepted_after_its_deadline_gets_one_warning(scenario, employee, lawyer, mailbox):
    scenario.create_accepted_case(employee, lawyer, receivedDate="2025-02-10")

    assert mailbox.deliver_subjects(lawyer) == [URGENT]


def test_filed_claim_cancels_a_queued_warning(context, lawyer, case_id, mailbox):
    context.clock.advance(days=11)
    queue_reminders(context)

    lawyer.put(f"/cases/{case_id}/claim-filing", json={"filedDate": "2025-03-20"}).raise_for_status()

    assert mailbox.deliver_mails() == []


def test_corrected_deadline_rearms_the_warning(context, employee, case_id, mailbox):
    context.clock.advance(days=11)
    mailbox.deliver_mails()

    employee.patch(f"/cases/{case_id}", json={"receivedDate": "2025-03-04"}).raise_for_status()

    [mail] = [mail for mail in mailbox.deliver_mails() if mail.to == employee.email]
    assert "25. März 2025" in mail.body


def test_concurrent_workers_warn_each_party_once(context, employee, lawyer, case_id):
    context.clock.advance(days=11)
    context.mail_sender.mails.clear()

    def run_jobs(_):
        queue_reminders(context)
        send_notifications(context)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_jobs, range(6)))

    assert sorted(mail.to for mail in context.mail_sender.mails) == sorted([employee.email, lawyer.email])
