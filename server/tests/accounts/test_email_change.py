from tests.support.responses import get_error, get_field_errors

NEW_EMAIL = "neu@example.com"


def request_code(context, user, email=NEW_EMAIL):
    user.post("/account/email/code", json={"email": email}).raise_for_status()
    return context.mail_sender.get_last_code()


def confirm_code(user, code, email=NEW_EMAIL):
    return user.post("/account/email/verify", json={"email": email, "code": code})


def test_code_goes_only_to_the_new_address(context, employee):
    request_code(context, employee, " Neu@Example.com ")

    assert [mail.to for mail in context.mail_sender.mails] == [NEW_EMAIL]


def test_new_address_signs_in_to_the_same_account(context, scenario, employee):
    confirm_code(employee, request_code(context, employee)).raise_for_status()

    assert scenario.sign_in(NEW_EMAIL).identity.user_id == employee.identity.user_id


def test_change_ends_only_the_other_sessions(context, scenario, employee):
    other_phone = scenario.sign_in(employee.email)

    confirm_code(employee, request_code(context, employee))

    assert other_phone.get("/account").status_code == 401
    assert employee.get("/account").json()["email"] == NEW_EMAIL


def test_wrong_code_keeps_the_session_and_the_address(context, employee):
    request_code(context, employee)

    assert get_error(confirm_code(employee, "wrong")) == (401, "invalid_code")
    assert employee.get("/account").json()["email"] == employee.email


def test_another_user_can_neither_redeem_nor_exhaust_the_code(context, scenario, employee):
    code = request_code(context, employee)
    stranger = scenario.create_employee()

    errors = {get_error(confirm_code(stranger, code)) for _ in range(5)}

    assert errors == {(401, "invalid_code")}
    assert confirm_code(employee, code).status_code == 200


def test_code_does_not_sign_in(context, client, employee):
    code = request_code(context, employee)

    assert client.post("/auth/verify", json={"email": NEW_EMAIL, "code": code}).status_code == 401


def test_taken_address_is_revealed_only_after_its_code(context, scenario, employee):
    taken_email = scenario.create_employee().email

    code = request_code(context, employee, taken_email)

    assert get_error(confirm_code(employee, code, taken_email)) == (409, "email_in_use")


def test_current_address_is_refused(employee):
    response = employee.post("/account/email/code", json={"email": employee.email.upper()})

    assert get_field_errors(response) == {"email": "email_unchanged"}
