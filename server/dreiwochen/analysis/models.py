from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base


class Analysis(Base):
    __tablename__ = "analyses"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    # The pages that were read; the reading refers to them by index.
    page_ids: Mapped[list[UUID]]
    # A LetterReading, without the owner's corrections.
    reading: Mapped[dict[str, Any]]
    # An Assessment, or None for an unreadable letter.
    assessment: Mapped[dict[str, Any] | None]
    engine_version: Mapped[str]
    completed_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class AnalysisJob(Base):
    __tablename__ = "analysis_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), unique=True)
    attempt_count: Mapped[int]
    available_at: Mapped[datetime]
