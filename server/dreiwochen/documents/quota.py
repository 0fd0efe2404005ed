from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dreiwochen.cases.models import Case
from dreiwochen.core.errors import LimitReachedError
from dreiwochen.core.settings import Settings
from dreiwochen.documents.models import Attachment, Page


class StorageLimitError(LimitReachedError):
    code = "storage_limit_reached"


def enforce_storage_limit(session: Session, settings: Settings) -> None:
    """Refuse the transaction if the employee's uploads, with its new rows, exceed the limit."""
    page_bytes = select(func.coalesce(func.sum(Page.size_bytes), 0)).join(Case)
    attachment_bytes = select(func.coalesce(func.sum(Attachment.size_bytes), 0)).where(
        Attachment.uploader_id == func.get_user_id()
    )
    used_bytes = session.execute(
        select(page_bytes.scalar_subquery() + attachment_bytes.scalar_subquery())
    ).scalar_one()
    if used_bytes > settings.storage_bytes_per_employee:
        raise StorageLimitError(
            f"stored bytes must be at most {settings.storage_bytes_per_employee}, got {used_bytes}"
        )
