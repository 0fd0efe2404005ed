"""The pages of a dismissal letter."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from dreiwochen.cases.access import get_case, require_status
from dreiwochen.cases.models import CaseStatus
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError, InvalidFieldError, NotFoundError
from dreiwochen.core.identity import Identity
from dreiwochen.core.storage import FileStorage
from dreiwochen.documents.conversion import LetterFile, convert_letter_file
from dreiwochen.documents.models import Page
from dreiwochen.documents.quota import enforce_storage_limit
from dreiwochen.documents.storage_names import (
    FileVariant,
    get_page_image_name,
    get_page_source_name,
    list_page_file_names,
)
from dreiwochen.letter.reading import MAX_PAGE_COUNT

EDITABLE_STATUSES: tuple[CaseStatus, ...] = ("draft", "analysed", "analysis_failed")


class PageLimitError(ConflictError):
    code = "page_limit_reached"


def list_pages(session: Session, case_id: UUID) -> Sequence[Page]:
    return session.scalars(select(Page).where(Page.case_id == case_id).order_by(Page.position)).all()


def add_pages(
    context: Context, owner: Identity, case_id: UUID, upload_id: UUID, content: bytes
) -> list[Page]:
    """Append a photo, or as many pages of a PDF as fit. A repeated upload returns the existing pages."""
    letter_file = convert_letter_file(content)
    with context.database.open_session(owner) as session:
        # The lock also holds off a deletion of the case until the files are written.
        case = get_case(session, case_id, lock=True)
        existing_pages = list_pages(session, case_id)
        if repeated_pages := [page for page in existing_pages if upload_id in (page.upload_id, page.id)]:
            return repeated_pages
        require_status(case, EDITABLE_STATUSES)
        new_pages = _build_pages(case_id, upload_id, letter_file, existing_pages)
        session.add_all(new_pages)
        enforce_storage_limit(session, context.settings)
        _write_page_files(context.storage, new_pages, letter_file)
        return new_pages


def reorder_pages(session: Session, case_id: UUID, page_ids: list[UUID]) -> None:
    case = get_case(session, case_id, lock=True)
    pages = list_pages(session, case_id)
    if page_ids == [page.id for page in pages]:
        return
    require_status(case, EDITABLE_STATUSES)
    if sorted(page_ids) != sorted(page.id for page in pages):
        raise InvalidFieldError("pageIds", "invalid", "page_ids must name each page of the case once")
    for page in pages:
        page.position = page_ids.index(page.id)


def delete_page(context: Context, owner: Identity, case_id: UUID, page_id: UUID) -> None:
    """Repeating the request succeeds."""
    with context.database.open_session(owner) as session:
        require_status(get_case(session, case_id, lock=True), EDITABLE_STATUSES)
        page = session.get(Page, (case_id, page_id))
        if page is None:
            return
        session.delete(page)
        used_names = {get_page_source_name(other_page) for other_page in list_pages(session, case_id)}
    for name in list_page_file_names(page) - used_names:
        context.storage.delete_file(case_id, name)


def read_page_image(
    context: Context, reader: Identity, case_id: UUID, page_id: UUID, variant: FileVariant
) -> bytes:
    with context.database.open_session(reader) as session:
        if session.get(Page, (case_id, page_id)) is None:
            raise NotFoundError(f"page {page_id} does not exist")
    return context.storage.read_file(case_id, get_page_image_name(page_id, variant))


def copy_page_files(storage: FileStorage, pages: Sequence[Page], target_case_id: UUID) -> None:
    for source_case_id, name in {
        (page.case_id, name) for page in pages for name in list_page_file_names(page)
    }:
        storage.write_file(target_case_id, name, storage.read_file(source_case_id, name))


def count_omitted_pages(pages: Sequence[Page]) -> int:
    """Return how many pages of the uploaded PDFs are not part of the letter."""
    return sum({page.upload_id: page.upload_page_count for page in pages}.values()) - len(pages)


def _build_pages(
    case_id: UUID, upload_id: UUID, letter_file: LetterFile, existing_pages: Sequence[Page]
) -> list[Page]:
    free_page_count = MAX_PAGE_COUNT - len(existing_pages)
    if free_page_count == 0:
        raise PageLimitError(f"page_count must be at most {MAX_PAGE_COUNT}")
    first_position = existing_pages[-1].position + 1 if existing_pages else 0
    images = letter_file.images[:free_page_count]
    pdf_bytes_per_page = len(letter_file.pdf or b"") // len(images)
    return [
        Page(
            case_id=case_id,
            id=upload_id if index == 0 else uuid5(upload_id, str(index)),
            upload_id=upload_id,
            position=first_position + index,
            pdf_page_index=index if letter_file.pdf else None,
            upload_page_count=letter_file.page_count,
            width=image.width,
            height=image.height,
            size_bytes=len(image.content) + pdf_bytes_per_page,
        )
        for index, image in enumerate(images)
    ]


def _write_page_files(storage: FileStorage, pages: list[Page], letter_file: LetterFile) -> None:
    case_id = pages[0].case_id
    if letter_file.pdf:
        storage.write_file(case_id, get_page_source_name(pages[0]), letter_file.pdf)
    for page, image in zip(pages, letter_file.images, strict=False):
        storage.write_file(case_id, get_page_image_name(page.id, "full"), image.content)
        storage.write_file(case_id, get_page_image_name(page.id, "thumbnail"), image.thumbnail)
