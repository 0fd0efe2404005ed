"""Test logins and sample cases. The cases go through the same services as a user's."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete

from dev.accounts import create_account, create_firm, create_lawyer
from dev.sample_letter import draw_sample_letter
from dreiwochen.accounts.sign_in import find_user
from dreiwochen.analysis.jobs import run_analysis_jobs
from dreiwochen.analysis.requests import request_analysis
from dreiwochen.cases.answers import create_case
from dreiwochen.cases.schemas import NewCase
from dreiwochen.chat.messages import send_message
from dreiwochen.chat.schemas import NewMessage
from dreiwochen.core.context import Context
from dreiwochen.core.identity import Identity
from dreiwochen.documents.pages import add_pages
from dreiwochen.handover.firm import clear_conflict
from dreiwochen.handover.owner import hand_over_case
from dreiwochen.handover.pool import accept_case
from dreiwochen.handover.schemas import HandoverRequest
from dreiwochen.letter.reader import read_letter
from dreiwochen.notifications.models import Notification

TEST_LOGINS = {
    "employee@example.com": "employee with three sample cases",
    "lawyer-a@example.com": "lawyer, regions 20 to 22 (Hamburg)",
    "lawyer-b@example.com": "lawyer of a second firm in the same regions",
    "lawyer-c@example.com": "lawyer, regions 80 and 81 (Munich)",
    "operator@example.com": "operator, signs in at /admin",
}


def seed_database(context: Context) -> None:
    """Do nothing if the database was seeded before."""
    with context.database.open_service_session("app_auth") as session:
        if find_user(session, "operator@example.com"):
            return
    operator = create_account(context, "operator@example.com", "admin")
    lawyers = [
        create_lawyer(context, operator, create_firm(context, operator, firm_name, regions), email, name)
        for firm_name, regions, email, name in [
            ("Kanzlei Muster & Partner", ["20", "21", "22"], "lawyer-a@example.com", "RAin Erika Muster"),
            ("Kanzlei am Hafen", ["20", "21", "22"], "lawyer-b@example.com", "RA Max Probe"),
            ("Kanzlei an der Isar", ["80", "81"], "lawyer-c@example.com", "RAin Maria Exempel"),
        ]
    ]
    employee = create_account(context, "employee@example.com", "employee")
    accepted_id = _create_analysed_case(context, employee, "Elbtal Software AG", days_since_receipt=17)
    pooled_id = _create_analysed_case(context, employee, "Bäckerei Sonnenkorn GmbH", days_since_receipt=7)
    _create_analysed_case(context, employee, "Nordlicht Logistik GmbH", days_since_receipt=2)

    request = HandoverRequest(name="Jana Beispiel", postcode="20257", has_consent=True)
    with context.database.open_session(employee) as session:
        hand_over_case(session, context, employee, pooled_id, request)
        hand_over_case(session, context, employee, accepted_id, request)
    _start_chat(context, employee, lawyers[0], accepted_id)
    # The mail about these steps would bury the addresses and logins that the terminal shows.
    with context.database.open_service_session("app_maintenance") as session:
        session.execute(delete(Notification))


def _create_analysed_case(
    context: Context, owner: Identity, employer_name: str, days_since_receipt: int
) -> UUID:
    received_date = context.get_today() - timedelta(days=days_since_receipt)
    new_case = NewCase(
        id=uuid4(),
        received_date=received_date,
        employment_start=date(received_date.year - 10, 3, 1),
        employer_size="over_20",
        works_council="yes",
        signer_is_principal="no",
        monthly_gross=Decimal(4200),
        age=41,
    )
    with context.database.open_session(owner) as session:
        create_case(session, context, new_case)
    end_of_next_month = received_date + relativedelta(months=1, day=31)
    letter = draw_sample_letter(employer_name, received_date - timedelta(days=1), end_of_next_month)
    add_pages(context, owner, new_case.id, uuid4(), letter)
    with context.database.open_session(owner) as session:
        request_analysis(session, context.settings, new_case.id, request_id=None)
    run_analysis_jobs(context, read_letter)
    return new_case.id


def _start_chat(context: Context, employee: Identity, lawyer: Identity, case_id: UUID) -> None:
    with context.database.open_session(lawyer) as session:
        accept_case(session, case_id)
        clear_conflict(session, case_id)
    greeting = (
        "Guten Tag Frau Beispiel, ich habe Ihr Schreiben gelesen. Haben Sie eine Rechtsschutzversicherung?"
    )
    for sender, message in [
        (lawyer, NewMessage(id=uuid4(), case_id=case_id, body=greeting)),
        (employee, NewMessage(id=uuid4(), case_id=case_id, body="Ja, seit 2021.")),
        (lawyer, NewMessage(id=uuid4(), case_id=case_id, kind="document_request", body="Arbeitsvertrag")),
    ]:
        with context.database.open_session(sender) as session:
            send_message(session, context, sender, message)
