"""Purges files that no row names, such as those of an upload whose transaction failed."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session, load_only

from dreiwochen.core.context import Context
from dreiwochen.deletion.storage_binding import bind_storage
from dreiwochen.documents.models import Attachment, Page
from dreiwochen.documents.storage_names import list_attachment_file_names, list_page_file_names

ORPHAN_RETENTION = timedelta(days=1)

logger = structlog.get_logger()


def purge_orphaned_files(context: Context) -> None:
    case_ids = context.storage.list_case_ids()
    if not bind_storage(context, case_ids):
        logger.error("file_purge_skipped", reason="STORAGE_DIRECTORY does not belong to DATABASE_URL")
        return
    for case_id in case_ids:
        try:
            _purge_case_directory(context, case_id)
        except OSError:
            logger.exception("file_purge_failed", case_id=str(case_id))


def _purge_case_directory(context: Context, case_id: UUID) -> None:
    directory = context.storage.get_case_directory(case_id)
    cutoff = (context.clock() - ORPHAN_RETENTION).timestamp()
    # FileNotFoundError means that the case's owner or another worker was faster.
    with context.database.open_service_session("app_maintenance") as session, suppress(FileNotFoundError):
        is_existing_case = session.scalar(select(func.lock_case_files(case_id)))
        used_names = _list_used_names(session, case_id)
        is_directory_expired = directory.stat().st_mtime < cutoff
        for path in _list_files_older_than(directory, cutoff):
            if path.name not in used_names:
                path.unlink()
        if not is_existing_case and is_directory_expired and not any(directory.iterdir()):
            directory.rmdir()


def _list_files_older_than(directory: Path, cutoff: float) -> list[Path]:
    return [path for path in directory.iterdir() if path.stat().st_mtime < cutoff]


def _list_used_names(session: Session, case_id: UUID) -> set[str]:
    pages = session.scalars(
        select(Page).options(load_only(Page.upload_id, Page.pdf_page_index)).where(Page.case_id == case_id)
    )
    attachments = session.scalars(
        select(Attachment).options(load_only(Attachment.id)).where(Attachment.case_id == case_id)
    )
    return set().union(*map(list_page_file_names, pages), *map(list_attachment_file_names, attachments))
