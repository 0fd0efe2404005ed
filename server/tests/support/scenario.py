"""Builds users and cases in any state, through the API wherever it has a route."""

from contextlib import contextmanager
from functools import cached_property, partialmethod
from uuid import uuid4

from dev import accounts
from dreiwochen.accounts.sessions import authenticate_token, encode_token
from dreiwochen.analysis.jobs import run_analysis_jobs
from dreiwochen.chat.messages import send_message
from dreiwochen.chat.schemas import NewMessage
from dreiwochen.firms.models import LawyerProfile
from tests.support.doubles import SAMPLE_FACTS, UNREADABLE_FACTS, create_letter_reader
from tests.support.files import create_image

DEFAULT_ANSWERS = {
    "receivedDate": "2025-03-05",
    "employmentStart": "2016-01-01",
    "employerSize": "over_20",
    "worksCouncil": "yes",
    "signerIsPrincipal": "no",
    "monthlyGross": "4200",
    "age": 41,
}
DEFAULT_HANDOVER = {"name": "Jana Beispiel", "postcode": "20257", "hasConsent": True}


class ApiUser:
    """A signed-in user; its request methods send its token."""

    def __init__(self, client, context, identity, email, firm_id=None):
        self._client = client
        self.identity = identity
        self.email = email
        self.firm_id = firm_id
        self.token = encode_token(context.settings, identity)

    def request(self, method, path, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self._client.request(method, path, headers=all_headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def upload(self, path, content, file_name="brief.jpg", upload_id=None):
        return self.post(path, data={"id": str(upload_id or uuid4())}, files={"file": (file_name, content)})

    @contextmanager
    def open_socket(self):
        with self._client.websocket_connect("/events") as socket:
            socket.send_json({"token": self.token})
            assert socket.receive_json() == {"event": "ready"}
            yield socket


class Scenario:
    """The methods that create a case return its id."""

    def __init__(self, context, client):
        self._context = context
        self._client = client

    @cached_property
    def operator(self):
        return self._create_user("admin")

    def create_employee(self):
        return self._create_user("employee")

    def create_lawyer(self, firm_id=None, regions=("20",), is_verified=True, name="RAin Erika Muster"):
        """Without firm_id the lawyer gets a new, verified firm."""
        context, operator = self._context, self.operator.identity
        firm_id = firm_id or accounts.create_firm(context, operator, "Kanzlei Muster", list(regions))
        email = f"{uuid4().hex}@example.com"
        identity = accounts.create_lawyer(context, operator, firm_id, email, name, is_verified=is_verified)
        return ApiUser(self._client, context, identity, email, firm_id)

    def sign_in(self, email):
        """Start a further session, or the first one of a new employee, with a mailed code."""
        self._client.post("/auth/code", json={"email": email}).raise_for_status()
        body = {"email": email, "code": self._context.mail_sender.get_last_code()}
        token = self._client.post("/auth/verify", json=body).json()["token"]
        return ApiUser(self._client, self._context, authenticate_token(self._context, token), email)

    def revoke_lawyer(self, lawyer):
        with self._context.database.open_session(self.operator.identity) as session:
            session.get(LawyerProfile, lawyer.identity.user_id).revoked_at = self._context.clock()

    def create_draft_case(self, owner, **answers):
        """The case has one page. `answers` are camelCase."""
        case_id = str(uuid4())
        owner.post("/cases", json={"id": case_id, **DEFAULT_ANSWERS, **answers}).raise_for_status()
        owner.upload(f"/cases/{case_id}/pages", create_image()).raise_for_status()
        return case_id

    def create_analysing_case(self, owner, **answers):
        case_id = self.create_draft_case(owner, **answers)
        owner.post(f"/cases/{case_id}/analyse").raise_for_status()
        return case_id

    def create_analysed_case(self, owner, facts=SAMPLE_FACTS, **answers):
        case_id = self.create_analysing_case(owner, **answers)
        self.run_worker(facts)
        return case_id

    def create_failed_case(self, owner, **answers):
        return self.create_analysed_case(owner, UNREADABLE_FACTS, **answers)

    def create_pooled_case(self, owner, **answers):
        case_id = self.create_analysed_case(owner, **answers)
        self.hand_over_case(owner, case_id).raise_for_status()
        return case_id

    def create_accepted_case(self, owner, lawyer, **answers):
        """The firm has ruled out a conflict of interest."""
        case_id = self.create_pooled_case(owner, **answers)
        lawyer.post(f"/cases/{case_id}/accept").raise_for_status()
        lawyer.post(f"/cases/{case_id}/clear-conflict").raise_for_status()
        return case_id

    def create_closed_case(self, owner, lawyer, outcome="settled", **answers):
        case_id = self.create_accepted_case(owner, lawyer, **answers)
        lawyer.post(f"/cases/{case_id}/close", json={"outcome": outcome}).raise_for_status()
        return case_id

    def send_attachment(self, sender, case_id, file_name="Vertrag.jpg", content=None):
        response = sender.upload(f"/cases/{case_id}/attachments", content or create_image(), file_name)
        return self.send_message(sender, case_id, "", attachment_id=response.raise_for_status().json()["id"])

    def hand_over_case(self, owner, case_id, **fields):
        return owner.post(f"/cases/{case_id}/handover", json=DEFAULT_HANDOVER | fields)

    def run_worker(self, facts=SAMPLE_FACTS):
        run_analysis_jobs(self._context, create_letter_reader(facts))

    def send_message(self, sender, case_id, body="Guten Tag", **fields):
        """`fields` are snake_case fields of NewMessage."""
        new_message = NewMessage(**{"id": uuid4(), "case_id": case_id, "body": body, **fields})
        with self._context.database.open_session(sender.identity) as session:
            return send_message(session, self._context, sender.identity, new_message)

    def _create_user(self, role):
        email = f"{uuid4().hex}@example.com"
        return ApiUser(
            self._client, self._context, accounts.create_account(self._context, email, role), email
        )
