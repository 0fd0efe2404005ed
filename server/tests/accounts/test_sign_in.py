import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_errors

EMAIL = "jana@example.com"


@pytest.fixture
def request_code(client, context):
    def request_code(email=EMAIL):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return context.mail_sender.get_last_code()

    return request_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_first_sign_in_creates_an_employee_without_consents(client, request_code):
    body = verify_code(client, request_code()).json()

    assert (body["role"], body["account"]["hasRequiredConsents"]) == ("employee", False)


def test_token_opens_the_account(client, request_code):
    token = verify_code(client, request_code()).json()["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_address_is_trimmed_and_case_insensitive(client, request_code):
    first_id = verify_code(client, request_code()).json()["account"]["id"]

    response = verify_code(client, request_code("  Jana@Example.COM "), "JANA@example.com")

    assert response.json()["account"]["id"] == first_id


def test_code_may_be_typed_with_spaces(client, request_code):
    code = request_code()

    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_malformed_address_names_its_field(client):
    assert get_field_errors(client.post("/auth/code", json={"email": "jana@"})) == {"email": "invalid"}


def test_mail_uses_the_requested_language(client, context):
    client.post("/auth/code", json={"email": EMAIL}, headers={"Accept-Language": "en-GB,en;q=0.9"})

    assert context.mail_sender.mails[0].subject == "Your Dreiwochen code"


def test_wrong_code_gets_401(client, request_code):
    request_code()

    assert get_error(verify_code(client, "wrong")) == (401, "invalid_code")


def test_code_expires_after_ten_minutes(client, context, request_code):
    code = request_code()
    context.clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_code_works_once_also_under_concurrency(client, request_code):
    code = request_code()

    statuses = run_concurrently([lambda: verify_code(client, code).status_code] * 8)

    assert sorted(statuses) == [200] + [401] * 7


def test_fifth_attempt_still_counts(client, request_code):
    code = request_code()
    for _ in range(4):
        verify_code(client, "wrong")

    assert verify_code(client, code).status_code == 200


def test_five_concurrent_failures_end_the_code(client, request_code):
    code = request_code()
    run_concurrently([lambda: verify_code(client, "wrong")] * 5)

    assert verify_code(client, code).status_code == 401


def test_new_code_ends_the_old_one(client, request_code):
    old_code = request_code()
    while request_code() == old_code:
        pass

    assert verify_code(client, old_code).status_code == 401


def test_sixth_request_in_an_hour_gets_429(client, request_code):
    for _ in range(5):
        request_code()

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (429, "too_many_code_requests")


def test_limit_lifts_after_an_hour(client, context, request_code):
    for _ in range(5):
        request_code()
    context.clock.advance(hours=1)

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204


def test_client_limit_spans_addresses(client, context, request_code):
    context.settings.codes_per_client_per_hour = 1
    request_code()

    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 429


def test_refused_request_leaves_the_current_code_valid(client, context, request_code):
    context.settings.codes_per_address_per_hour = 1
    code = request_code()
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_smtp_outage_gets_503(client, context):
    context.mail_sender.is_failing = True

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")


def test_smtp_outage_leaves_the_current_code_valid(client, context, request_code):
    code = request_code()
    context.mail_sender.is_failing = True
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_reply_does_not_show_whether_an_account_exists(client, employee):
    known, unknown = (client.post("/auth/code", json={"email": email}) for email in (employee.email, EMAIL))

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_database_holds_neither_code_nor_address(owner_connection, request_code):
    code = request_code()

    stored_values = owner_connection.execute("SELECT * FROM email_codes").fetchone()

    assert not {code, EMAIL} & set(stored_values)
