from uuid import UUID

from sqlalchemy import delete, exists, insert, select
from sqlalchemy.orm import Session

from dreiwochen.cases.access import CaseNotFoundError
from dreiwochen.cases.models import Case, DeletedCaseId
from dreiwochen.core.context import Context
from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.identity import Identity


class CaseDeletedError(NotFoundError):
    code = "case_deleted"


def delete_case(context: Context, owner: Identity, case_id: UUID) -> None:
    """Delete the rows by cascade, then the files. Repeating the request succeeds."""
    with context.database.open_session(owner) as session:
        if session.scalar(delete(Case).where(Case.id == case_id).returning(Case.id)):
            session.execute(insert(DeletedCaseId).values(case_id=case_id))
        elif not _is_deleted(session, case_id):
            raise CaseNotFoundError(case_id)
    context.storage.delete_case_files(case_id)


def require_not_deleted(session: Session, case_id: UUID) -> None:
    if _is_deleted(session, case_id):
        raise CaseDeletedError(f"case {case_id} was deleted")


def _is_deleted(session: Session, case_id: UUID) -> bool:
    return session.execute(select(exists().where(DeletedCaseId.case_id == case_id))).scalar_one()
