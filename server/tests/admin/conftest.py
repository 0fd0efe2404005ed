import html
import re
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dreiwochen.admin.security import SESSION_COOKIE
from dreiwochen.admin.services.overview import list_region_summaries


class Browser:
    """Keeps cookies, follows redirects, and sends the CSRF token of the page that it last saw."""

    def __init__(self, app):
        self.client = TestClient(app, base_url="https://testserver", headers={"Accept-Language": "en"})
        self.response = None

    def open_page(self, path):
        self.response = self.client.get(f"/admin{path}")
        return self.get_text()

    def open_next_page(self):
        return self.open_page(self.find_match(r'href="/admin([^"]*)">Next page'))

    def submit_form(self, path, **values):
        csrf_token = self.find_match(r'name="csrf_token" value="(\w+)"')
        self.response = self.client.post(f"/admin{path}", data={"csrf_token": csrf_token, **values})
        return self.get_text()

    def find_match(self, pattern):
        return html.unescape(re.search(pattern, self.response.text)[1])

    def get_text(self):
        return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", self.response.text)).split())


@pytest.fixture
def browser(client):
    """Signed out, on the sign-in page."""
    browser = Browser(client.app)
    browser.open_page("/sign-in")
    return browser


@pytest.fixture
def console(browser, scenario):
    """Signed in as an operator who reads English."""
    scenario.operator.patch("/account", json={"locale": "en"}).raise_for_status()
    browser.client.cookies.set(SESSION_COOKIE, scenario.operator.token)
    browser.open_page("/")
    return browser


@pytest.fixture
def list_summaries(scenario, context):
    def list_summaries():
        with context.database.open_session(scenario.operator.identity) as session:
            return list_region_summaries(session)

    return list_summaries


@pytest.fixture
def reported_case_id(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer, employerName="Nordlicht Logistik GmbH")
    scenario.send_message(lawyer, case_id, "Vertraulich")
    employee.post(f"/cases/{case_id}/reports", json={"id": str(uuid4()), "text": "<i>Keine</i> Antwort"})
    return case_id
