"""Creates signed-in accounts without the e-mail round trip, for the seed and for tests."""

from uuid import UUID

from sqlalchemy import insert, update

from dreiwochen.accounts.consents import REQUIRED_CONSENT_KINDS, record_account_consents
from dreiwochen.accounts.profile import update_account
from dreiwochen.accounts.schemas import AccountChanges
from dreiwochen.accounts.sessions import create_session
from dreiwochen.accounts.sign_in import create_user
from dreiwochen.core.context import Context
from dreiwochen.core.identity import Identity, UserRole
from dreiwochen.firms.models import Firm, LawyerProfile


def create_account(context: Context, email: str, role: UserRole) -> Identity:
    with context.database.open_service_session("app_auth") as session:
        identity = create_session(session, create_user(session, email, role, "de"))
    with context.database.open_session(identity) as session:
        record_account_consents(session, set(REQUIRED_CONSENT_KINDS))
    return identity


def create_firm(context: Context, operator: Identity, name: str, region_prefixes: list[str]) -> UUID:
    firm = Firm(name=name, region_prefixes=region_prefixes, is_verified=True)
    with context.database.open_session(operator) as session:
        session.add(firm)
    return firm.id


def create_lawyer(
    context: Context, operator: Identity, firm_id: UUID, email: str, name: str, *, is_verified: bool = True
) -> Identity:
    lawyer = create_account(context, email, "lawyer")
    with context.database.open_service_session("app_auth") as session:
        session.execute(insert(LawyerProfile).values(user_id=lawyer.user_id, firm_id=firm_id))
    with context.database.open_session(lawyer) as session:
        update_account(session, lawyer, AccountChanges(display_name=name))
    with context.database.open_session(operator) as session:
        session.execute(
            update(LawyerProfile)
            .where(LawyerProfile.user_id == lawyer.user_id)
            .values(is_bar_admission_verified=is_verified, is_specialist_title_verified=is_verified)
        )
    return lawyer
