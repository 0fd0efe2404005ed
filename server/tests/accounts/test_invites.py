import pytest

from dreiwochen.firms.invites import issue_invite
from tests.support.responses import get_error, get_field_errors

INVALID_INVITE = {"inviteCode": "invalid_invite"}


@pytest.fixture
def invite_code(context, scenario, lawyer):
    with context.database.open_session(scenario.operator.identity) as session:
        return issue_invite(session, context, lawyer.firm_id)


def request_code(client, email, invite_code):
    return client.post("/auth/code", json={"email": email, "inviteCode": invite_code})


def join_firm(client, context, email, invite_code):
    request_code(client, email, invite_code).raise_for_status()
    return client.post("/auth/verify", json={"email": email, "code": context.mail_sender.get_last_code()})


def test_invite_creates_a_lawyer_who_awaits_verification(client, context, invite_code):
    body = join_firm(client, context, "new@example.com", invite_code).json()

    assert (body["role"], body["account"]["firm"]["verificationStatus"]) == ("lawyer", "pending")


def test_invite_may_be_typed_in_lower_case_with_spaces(client, invite_code):
    assert request_code(client, "new@example.com", invite_code.lower().replace("-", " ")).status_code == 204


def test_unknown_invite_is_refused(client):
    assert get_field_errors(request_code(client, "new@example.com", "AAAA-BBBB")) == INVALID_INVITE


def test_invite_expires_after_14_days(client, context, invite_code):
    context.clock.advance(days=14)

    assert get_field_errors(request_code(client, "new@example.com", invite_code)) == INVALID_INVITE


def test_invite_admits_only_the_first_of_two_who_entered_it(client, context, invite_code):
    request_code(client, "second@example.com", invite_code)
    second_code = context.mail_sender.get_last_code()
    join_firm(client, context, "first@example.com", invite_code)

    response = client.post("/auth/verify", json={"email": "second@example.com", "code": second_code})

    assert get_field_errors(response) == INVALID_INVITE


def test_invite_does_not_turn_an_employee_into_a_lawyer(client, context, employee, invite_code):
    assert get_error(join_firm(client, context, employee.email, invite_code)) == (409, "email_in_use")
