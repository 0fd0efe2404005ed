from datetime import datetime
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base
from dreiwochen.core.identity import PartyRole
from dreiwochen.core.media_types import MediaType


class Page(Base):
    """One page of the letter. A photo is one page; the pages of a PDF share their upload_id."""

    __tablename__ = "pages"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID]
    position: Mapped[int]
    pdf_page_index: Mapped[int | None]
    upload_page_count: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class Attachment(Base):
    __tablename__ = "attachments"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    uploader_role: Mapped[PartyRole]
    uploader_name: Mapped[str | None]
    file_name: Mapped[str]
    mime: Mapped[MediaType]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
