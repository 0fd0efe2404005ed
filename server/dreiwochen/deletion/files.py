"""Purges files that no row names, such as those of an upload whose transaction failed."""

from collections import defaultdict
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
BATCH_SIZE = 500

logger = structlog.get_logger()


def purge_orphaned_files(context: Context) -> None:
    case_ids = context.storage.list_case_ids()
    if not bind_storage(context, case_ids):
        logger.error("file_purge_skipped", reason="STORAGE_DIRECTORY does not belong to DATABASE_URL")
        return
    for offset in range(0, len(case_ids), BATCH_SIZE):
        _purge_batch(context, case_ids[offset : offset + BATCH_SIZE])


def _purge_batch(context: Context, case_ids: list[UUID]) -> None:
    """Lock only the cases whose directory is empty or holds a file that no row names."""
    with context.database.open_service_session("app_maintenance") as session:
        used_names_by_case_id = _map_used_names(session, case_ids)
    for case_id in case_ids:
        try:
            # FileNotFoundError means that the case's owner or another worker was faster.
            with suppress(FileNotFoundError):
                names = {path.name for path in context.storage.get_case_directory(case_id).iterdir()}
                if not names or names - used_names_by_case_id[case_id]:
                    _purge_case_directory(context, case_id)
        except OSError:
            logger.exception("file_purge_failed", case_id=str(case_id))


def _purge_case_directory(context: Context, case_id: UUID) -> None:
    directory = context.storage.get_case_directory(case_id)
    cutoff = (context.clock() - ORPHAN_RETENTION).timestamp()
    with context.database.open_service_session("app_maintenance") as session:
        is_existing_case = session.scalar(select(func.lock_case_files(case_id)))
        used_names = _map_used_names(session, [case_id])[case_id]
        is_directory_expired = directory.stat().st_mtime < cutoff
        for path in _list_files_older_than(directory, cutoff):
            if path.name not in used_names:
                path.unlink()
        if not is_existing_case and is_directory_expired and not any(directory.iterdir()):
            directory.rmdir()


def _list_files_older_than(directory: Path, cutoff: float) -> list[Path]:
    return [path for path in directory.iterdir() if path.stat().st_mtime < cutoff]


def _map_used_names(session: Session, case_ids: list[UUID]) -> defaultdict[UUID, set[str]]:
    pages = select(Page).options(load_only(Page.upload_id, Page.pdf_page_index))
    attachments = select(Attachment).options(load_only(Attachment.id))
    names_by_case_id: defaultdict[UUID, set[str]] = defaultdict(set)
    for page in session.scalars(pages.where(Page.case_id.in_(case_ids))):
        names_by_case_id[page.case_id] |= list_page_file_names(page)
    for attachment in session.scalars(attachments.where(Attachment.case_id.in_(case_ids))):
        names_by_case_id[attachment.case_id] |= list_attachment_file_names(attachment)
    return names_by_case_id
