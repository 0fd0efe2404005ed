import re
from uuid import UUID, uuid4

import pytest

from dreiwochen.admin.app import ROUTERS
from dreiwochen.admin.security import SESSION_COOKIE


def list_paths(method):
    """List the paths behind the sign-in, with valid values for their parameters."""
    values = {"credential": "bar-admission", "change": "revoke", "locale": "en"}
    return [
        re.sub(r"{(\w+)}", lambda match: values.get(match[1], str(uuid4())), route.path)
        for router in ROUTERS
        for route in router.routes
        if method in route.methods and not route.path.startswith("/sign-in")
    ]


def sign_in(browser, context, email):
    browser.submit_form("/sign-in", email=email)
    return browser.submit_form("/sign-in/code", email=email, code=context.mail_sender.get_last_code())


def test_operator_signs_in_and_reads_their_own_language(browser, context, scenario):
    text = sign_in(browser, context, f" {scenario.operator.email.upper()} ")

    assert "Fälle warten auf eine Kanzlei" in text


def test_session_cookie_is_secure(browser, context, scenario):
    sign_in(browser, context, scenario.operator.email)

    attributes = set(browser.response.history[0].headers["Set-Cookie"].split("; "))
    assert attributes >= {"Secure", "HttpOnly", "SameSite=lax"}


def test_wrong_code_is_refused(browser, scenario):
    browser.submit_form("/sign-in", email=scenario.operator.email)

    text = browser.submit_form("/sign-in/code", email=scenario.operator.email, code="wrong")

    assert "The code is wrong or has expired." in text


def test_reply_does_not_show_who_is_an_operator(browser, scenario):
    emails = [scenario.operator.email, "nobody@example.com"]

    texts = {browser.submit_form("/sign-in", email=email).replace(email, "") for email in emails}

    assert len(texts) == 1


def test_sign_in_creates_no_account(browser, context, owner_connection):
    text = sign_in(browser, context, "nobody@example.com")

    assert "This address has no access to the console." in text
    assert owner_connection.execute("SELECT id FROM users").fetchall() == []


def test_employee_cannot_sign_in(browser, context, employee):
    assert "This address has no access" in sign_in(browser, context, employee.email)


def test_mail_outage_is_shown(browser, context):
    context.mail_sender.is_failing = True

    assert "could not be sent" in browser.submit_form("/sign-in", email="nobody@example.com")


@pytest.mark.parametrize("has_lawyer_token", [False, True])
def test_every_route_needs_an_operator(browser, lawyer, has_lawyer_token):
    if has_lawyer_token:
        browser.client.cookies.set(SESSION_COOKIE, lawyer.token)
    final_paths = set()

    for send_request, method in ((browser.open_page, "GET"), (browser.submit_form, "POST")):
        for path in list_paths(method):
            send_request(path)
            final_paths.add(browser.response.url.path)

    assert final_paths == {"/admin/sign-in"}


@pytest.mark.parametrize("form", [{}, {"csrf_token": "ä"}])
def test_every_form_needs_the_csrf_token(console, form):
    paths = [*list_paths("POST"), "/sign-in", "/sign-in/code"]

    assert {console.client.post(f"/admin{path}", data=form).status_code for path in paths} == {403}


def test_csrf_token_from_before_the_sign_in_is_refused(browser, scenario):
    browser.client.cookies.set(SESSION_COOKIE, scenario.operator.token)

    assert "The form has expired" in browser.submit_form("/language/en")


def test_sign_out_ends_the_session(console, scenario):
    console.submit_form("/sign-out")

    assert scenario.operator.get("/account").status_code == 401


def test_operator_changes_their_language(console):
    assert "Übersicht" in console.submit_form("/language/de")


def test_pages_cannot_be_framed_scripted_or_cached(console):
    headers = console.response.headers

    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/unknown", "/firms/1", f"/lawyers/{UUID(int=1)}", "/firms?cursor=x"])
def test_wrong_address_shows_a_page(console, path):
    assert "Page not found" in console.open_page(path)


@pytest.mark.parametrize("path", ["theme.css", "fonts/Inter-Regular.ttf"])
def test_styles_and_fonts_may_be_cached(browser, path):
    assert browser.client.get(f"/admin/static/{path}").headers["Cache-Control"] == "no-cache"


def test_oversized_form_is_refused(browser):
    assert browser.client.post("/admin/sign-in", data={"email": "a" * 70_000}).status_code == 413


def test_console_is_not_in_the_openapi_document(client):
    assert [path for path in client.app.openapi()["paths"] if path.startswith("/admin")] == []
