from uuid import UUID

from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import Consent, ConsentKind

REQUIRED_CONSENT_KINDS: frozenset[ConsentKind] = frozenset({"terms", "disclaimer"})
SELECT_ACCOUNT_CONSENT_KINDS = select(Consent.kind).where(Consent.case_id.is_(None))


def record_consent(session: Session, kind: ConsentKind, case_id: UUID | None = None) -> None:
    session.execute(insert(Consent).values(user_id=func.get_user_id(), kind=kind, case_id=case_id))


def list_account_consent_kinds(session: Session) -> set[ConsentKind]:
    return set(session.scalars(SELECT_ACCOUNT_CONSENT_KINDS))


def record_account_consents(session: Session, kinds: set[ConsentKind]) -> None:
    for kind in kinds - list_account_consent_kinds(session):
        record_consent(session, kind)


def has_required_consents(session: Session) -> bool:
    return list_account_consent_kinds(session) >= REQUIRED_CONSENT_KINDS
