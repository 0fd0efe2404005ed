"""Further documents of a case, from the owner or the firm."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.cases.access import get_case, require_case, translate_lost_case_errors
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError, NotFoundError
from dreiwochen.core.identity import Identity
from dreiwochen.core.pagination import CursorPage, PagedQuery
from dreiwochen.documents.conversion import convert_attachment_file
from dreiwochen.documents.file_names import clean_file_name
from dreiwochen.documents.models import Attachment
from dreiwochen.documents.quota import enforce_storage_limit
from dreiwochen.documents.schemas import AttachmentInfo
from dreiwochen.documents.storage_names import FileVariant, get_attachment_name, list_attachment_file_names

CASE_ATTACHMENTS = PagedQuery(
    select(Attachment).where(Attachment.case_id == bindparam("case_id")),
    (Attachment.created_at, Attachment.id),
    is_descending=True,
)


def get_attachment(session: Session, case_id: UUID, attachment_id: UUID) -> Attachment:
    attachment = session.get(Attachment, (case_id, attachment_id))
    if attachment is None:
        raise NotFoundError(f"attachment {attachment_id} does not exist")
    return attachment


def list_attachments(
    session: Session, case_id: UUID, cursor: str | None, limit: int
) -> CursorPage[AttachmentInfo]:
    require_case(session, case_id)
    rows, next_cursor = CASE_ATTACHMENTS.fetch_page(session, cursor, limit, case_id=case_id)
    return CursorPage(items=[AttachmentInfo.from_object(row[0]) for row in rows], next_cursor=next_cursor)


def add_attachment(
    context: Context, uploader: Identity, case_id: UUID, attachment_id: UUID, file_name: str, content: bytes
) -> Attachment:
    """Store the file. A repeated upload returns the existing attachment."""
    file = convert_attachment_file(content)
    with context.database.open_session(uploader) as session:
        if get_case(session, case_id).status == "closed":
            raise ConflictError("a closed case takes no attachments")
        with translate_lost_case_errors(case_id):
            # The foreign key's lock holds off a deletion of the case until the files are written.
            is_created = session.scalar(
                insert(Attachment)
                .values(
                    case_id=case_id,
                    id=attachment_id,
                    file_name=clean_file_name(file_name, file.media_type),
                    mime=file.media_type,
                    size_bytes=len(file.content),
                )
                .on_conflict_do_nothing()
                .returning(Attachment.id)
            )
        if is_created:
            if uploader.role == "employee":
                enforce_storage_limit(session, context.settings)
            context.storage.write_file(case_id, get_attachment_name(attachment_id, "full"), file.content)
            context.storage.write_file(
                case_id, get_attachment_name(attachment_id, "thumbnail"), file.thumbnail
            )
        return get_attachment(session, case_id, attachment_id)


def read_attachment(
    context: Context, reader: Identity, case_id: UUID, attachment_id: UUID, variant: FileVariant
) -> tuple[Attachment, bytes]:
    with context.database.open_session(reader) as session:
        attachment = get_attachment(session, case_id, attachment_id)
    return attachment, context.storage.read_file(case_id, get_attachment_name(attachment_id, variant))


def delete_attachment(context: Context, owner: Identity, case_id: UUID, attachment_id: UUID) -> None:
    with context.database.open_session(owner) as session:
        attachment = get_attachment(session, case_id, attachment_id)
        is_deleted = session.scalar(
            delete(Attachment)
            .where(Attachment.case_id == case_id, Attachment.id == attachment_id)
            .returning(Attachment.id)
        )
        if not is_deleted:
            raise ConflictError("an attachment cannot be deleted once a firm has accepted the case")
    for name in list_attachment_file_names(attachment):
        context.storage.delete_file(case_id, name)
