from uuid import UUID

import structlog
from sqlalchemy import func, select

from dreiwochen.accounts.codes import delete_codes
from dreiwochen.accounts.models import User
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError
from dreiwochen.core.identity import Identity

logger = structlog.get_logger()


class OpenCasesError(ConflictError):
    code = "firm_has_open_cases"


def delete_account(context: Context, user: Identity) -> None:
    """Delete the rows, then the files. The purge removes the anonymous user row and its consents."""
    # A service session, because a session of the user would itself hold the account's lock.
    with context.database.open_service_session("app_auth") as session:
        email = session.scalar(select(User.email).where(User.id == user.user_id))
        case_ids: list[UUID] | None = session.scalar(select(func.delete_account(user.user_id)))
        if case_ids is None:
            raise OpenCasesError("the last verified lawyer of a firm must close its open cases first")
        if email:
            delete_codes(session, context, email)

    for case_id in case_ids:
        try:
            context.storage.delete_case_files(case_id)
        except OSError:
            # The session has ended, so the client cannot retry. The purge deletes the files.
            logger.exception("case_file_deletion_failed", case_id=str(case_id))
