"""The names of a case's files in storage."""

from typing import Literal
from uuid import UUID

from dreiwochen.documents.models import Attachment, Page

FileVariant = Literal["full", "thumbnail"]


def get_page_image_name(page_id: UUID, variant: FileVariant) -> str:
    return f"page-{page_id}-{variant}"


def get_page_source_name(page: Page) -> str:
    """Return the file that the letter reader gets: the photo, or the original PDF with its text layer."""
    if page.pdf_page_index is None:
        return get_page_image_name(page.id, "full")
    return f"pdf-{page.upload_id}"


def get_attachment_name(attachment_id: UUID, variant: FileVariant) -> str:
    return f"attachment-{attachment_id}-{variant}"


def list_page_file_names(page: Page) -> set[str]:
    return {
        get_page_image_name(page.id, "full"),
        get_page_image_name(page.id, "thumbnail"),
        get_page_source_name(page),
    }


def list_attachment_file_names(attachment: Attachment) -> set[str]:
    return {get_attachment_name(attachment.id, "full"), get_attachment_name(attachment.id, "thumbnail")}
