"""Everything that an export needs of one case, loaded in one short transaction."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import select

from dreiwochen.case_view.schemas import CaseView
from dreiwochen.case_view.views import get_case_view
from dreiwochen.chat.models import Message
from dreiwochen.chat.schemas import ChatMessage
from dreiwochen.core.context import Context
from dreiwochen.core.identity import Identity
from dreiwochen.core.locale import Locale
from dreiwochen.documents.models import Attachment, Page
from dreiwochen.documents.pages import list_pages
from dreiwochen.documents.schemas import AttachmentInfo
from dreiwochen.documents.storage_names import get_attachment_name, get_page_image_name, get_page_source_name
from dreiwochen.export import texts

# File systems limit a name to 255 bytes, and Windows a whole path to 260 characters.
MAX_STEM_BYTES = 100


class ExportedAttachment(AttachmentInfo):
    # Relative to the case's directory in the archive.
    path: str


@dataclass(frozen=True)
class CaseFile:
    view: CaseView
    messages: list[ChatMessage]
    attachments: list[ExportedAttachment]
    storage_names_by_path: dict[str, str]
    created_at: datetime


def load_case_file(context: Context, reader: Identity, case_id: UUID, locale: Locale) -> CaseFile:
    with context.database.open_session(reader) as session:
        view = get_case_view(session, reader, case_id, context.get_today(), locale)
        pages = list(list_pages(session, case_id))
        # Read before the attachments, so that each message's attachment is among them.
        messages = session.scalars(
            select(Message).where(Message.case_id == case_id).order_by(Message.sequence)
        ).all()
        attachment_rows = session.scalars(
            select(Attachment).where(Attachment.case_id == case_id).order_by(Attachment.created_at)
        ).all()

    attachments = [
        _describe_attachment(row, number, locale) for number, row in enumerate(attachment_rows, start=1)
    ]
    return CaseFile(
        view=view,
        messages=[ChatMessage.from_object(message) for message in messages],
        attachments=attachments,
        storage_names_by_path=_map_page_paths(pages, reader, locale)
        | {attachment.path: get_attachment_name(attachment.id, "full") for attachment in attachments},
        created_at=context.clock(),
    )


def _describe_attachment(attachment: Attachment, number: int, locale: Locale) -> ExportedAttachment:
    """The leading number makes the path unique, and keeps it from being a device name such as CON."""
    name = PurePosixPath(attachment.file_name)
    stem = name.stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    path = f"{texts.ATTACHMENTS.render(locale)}/{number:03d} {stem}{name.suffix}"
    return ExportedAttachment(**dict(AttachmentInfo.from_object(attachment)), path=path)


def _map_page_paths(pages: list[Page], reader: Identity, locale: Locale) -> dict[str, str]:
    """Map each page image, and each uploaded PDF once, to its name in storage."""
    directory = texts.LETTER.render(locale)
    page_counts = Counter(page.upload_id for page in pages)
    pdf_names = dict.fromkeys(
        get_page_source_name(page)
        for page in pages
        if page.pdf_page_index is not None
        # A PDF still holds the pages that are not part of the letter, which were never handed over.
        and (reader.role == "employee" or page_counts[page.upload_id] == page.upload_page_count)
    )
    return {
        f"{directory}/{texts.PAGE.render(locale)} {number}.jpg": get_page_image_name(page.id, "full")
        for number, page in enumerate(pages, start=1)
    } | {f"{directory}/Original {number}.pdf": name for number, name in enumerate(pdf_names, start=1)}
