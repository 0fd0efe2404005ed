from uuid import uuid4

import pytest

from dreiwochen.admin.services.firms import set_firm_revocation
from dreiwochen.admin.services.lawyers import set_lawyer_revocation, verify_credential
from tests.support.scenario import DEFAULT_ANSWERS


def test_new_case_is_announced_only_in_its_region(scenario, employee, lawyer, mailbox):
    scenario.create_lawyer(regions=["80"])
    scenario.create_lawyer(firm_id=lawyer.firm_id, is_verified=False)
    mailbox.deliver_mails()

    scenario.create_pooled_case(employee)

    assert mailbox.deliver_recipients() == [lawyer.email]


def test_new_case_is_not_announced_to_the_earlier_firm(scenario, employee, lawyer, mailbox):
    other_lawyer = scenario.create_lawyer()
    case_id = scenario.create_closed_case(employee, lawyer, "no_mandate")
    mailbox.deliver_mails()

    scenario.hand_over_case(employee, case_id).raise_for_status()

    assert mailbox.deliver_recipients() == [other_lawyer.email]


def test_withdrawn_case_is_not_announced(scenario, employee, mailbox):
    employee.delete(f"/cases/{scenario.create_pooled_case(employee)}/handover").raise_for_status()

    assert mailbox.deliver_mails() == []


def test_repeated_handover_is_announced_after_an_hour(scenario, context, employee, lawyer, mailbox):
    case_id = scenario.create_pooled_case(employee)
    mailbox.deliver_mails()
    employee.delete(f"/cases/{case_id}/handover").raise_for_status()
    scenario.hand_over_case(employee, case_id).raise_for_status()

    assert mailbox.deliver_mails() == []
    context.clock.advance(hours=1)
    assert mailbox.deliver_recipients() == [lawyer.email]


def test_handover_without_a_firm_tells_the_operator(scenario, employee, mailbox):
    scenario.hand_over_case(employee, scenario.create_analysed_case(employee), postcode="04109")

    assert mailbox.deliver_subjects(scenario.operator) == ["Dreiwochen: Region ohne Kanzlei"]


def test_acceptance_tells_the_client(scenario, employee, lawyer, mailbox):
    case_id = scenario.create_accepted_case(employee, lawyer)

    [mail] = mailbox.deliver_mails()

    assert mail.to == employee.email
    assert f"Ihren Fall {case_id[:8].upper()} angenommen" in mail.body


def test_closing_by_the_firm_tells_the_client(employee, lawyer, case_id, mailbox):
    lawyer.post(f"/cases/{case_id}/close", json={"outcome": "settled"}).raise_for_status()

    assert mailbox.deliver_recipients() == [employee.email]


def test_leaving_tells_the_firm(employee, lawyer, case_id, mailbox):
    employee.post(f"/cases/{case_id}/leave-firm").raise_for_status()

    assert mailbox.deliver_recipients() == [lawyer.email]


def test_revocation_tells_the_client(scenario, context, employee, lawyer, case_id, mailbox):
    with context.database.open_session(scenario.operator.identity) as session:
        set_firm_revocation(session, lawyer.firm_id, is_revoked=True)

    assert mailbox.deliver_recipients() == [employee.email]


def test_deletion_tells_the_firm_and_cancels_other_mail(
    scenario, context, employee, lawyer, case_id, mailbox
):
    scenario.send_message(employee, case_id)
    employee.delete(f"/cases/{case_id}").raise_for_status()
    context.clock.advance(minutes=10)

    [mail] = mailbox.deliver_mails()

    assert mail.to == lawyer.email
    assert f"den Fall {case_id[:8].upper()} gelöscht" in mail.body


def test_corrections_are_batched(context, employee, lawyer, case_id, mailbox):
    for age in (42, 43):
        employee.patch(f"/cases/{case_id}", json={"age": age}).raise_for_status()

    assert mailbox.deliver_mails() == []
    context.clock.advance(minutes=10)
    assert mailbox.deliver_subjects(lawyer) == ["Angaben in einem Fall wurden geändert"]


@pytest.mark.parametrize(("seconds", "expected_count"), [(119, 0), (121, 1)])
def test_only_a_delayed_analysis_is_announced(scenario, context, employee, mailbox, seconds, expected_count):
    scenario.create_analysing_case(employee)
    context.clock.advance(seconds=seconds)

    scenario.run_worker()

    assert len(mailbox.deliver_subjects(employee)) == expected_count


def test_report_tells_the_operator(scenario, employee, case_id, mailbox):
    employee.post(f"/cases/{case_id}/reports", json={"id": str(uuid4()), "text": "Keine Antwort"})

    assert mailbox.deliver_subjects(scenario.operator) == ["Dreiwochen: Neue Meldung"]


def test_new_lawyer_tells_the_operator(scenario, mailbox):
    scenario.create_lawyer(is_verified=False)

    assert mailbox.deliver_recipients() == [scenario.operator.email]


def test_only_the_last_verification_tells_the_lawyer(scenario, context, mailbox):
    new_lawyer = scenario.create_lawyer(is_verified=False)
    mail_counts = []

    for credential in ("bar-admission", "specialist-title", "specialist-title"):
        with context.database.open_session(scenario.operator.identity) as session:
            verify_credential(session, new_lawyer.identity.user_id, credential)
        mail_counts.append(len(mailbox.deliver_subjects(new_lawyer)))

    assert mail_counts == [0, 1, 0]


def test_restoring_a_firm_tells_its_lawyers(scenario, context, lawyer, mailbox):
    with context.database.open_session(scenario.operator.identity) as session:
        set_firm_revocation(session, lawyer.firm_id, is_revoked=True)
        set_firm_revocation(session, lawyer.firm_id, is_revoked=False)

    assert mailbox.deliver_subjects(lawyer) == ["Ihr Zugang zu Dreiwochen ist freigeschaltet"]


def test_lawyer_revoked_after_the_event_gets_no_mail(scenario, context, employee, lawyer, mailbox):
    scenario.create_pooled_case(employee)
    with context.database.open_session(scenario.operator.identity) as session:
        set_lawyer_revocation(session, lawyer.identity.user_id, is_revoked=True)

    assert mailbox.deliver_subjects(lawyer) == []


def test_mail_is_in_the_recipients_language(scenario, employee, lawyer, mailbox):
    lawyer.patch("/account", json={"locale": "en"}).raise_for_status()

    scenario.create_pooled_case(employee)

    assert mailbox.deliver_subjects(lawyer) == ["New case in your region"]


def test_recipient_can_turn_mail_off(scenario, employee, lawyer, mailbox):
    lawyer.patch("/account", json={"hasEmailNotifications": False}).raise_for_status()

    scenario.create_pooled_case(employee)

    assert mailbox.deliver_mails() == []


def test_deleting_a_case_with_the_id_of_a_user_keeps_that_users_mail(scenario, employee, lawyer, mailbox):
    scenario.create_pooled_case(employee)
    case_id = str(lawyer.identity.user_id)
    employee.post("/cases", json={"id": case_id, **DEFAULT_ANSWERS}).raise_for_status()

    employee.delete(f"/cases/{case_id}").raise_for_status()

    assert mailbox.deliver_recipients() == [lawyer.email]
