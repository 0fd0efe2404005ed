"""Derived tables that keep the console fast. Triggers write them in the transaction of each change."""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base

ListName = Literal["firms", "lawyers", "reports"]


class ConsoleEntry(Base):
    """One firm, lawyer or report. The view computed_console_entries defines its columns."""

    __tablename__ = "console_entries"
    __table_args__ = (
        Index("ix_console_entries_order", "list_name", "sort_key", "id"),
        Index("ix_console_entries_status", "list_name", "status", "sort_key", "id"),
    )

    list_name: Mapped[ListName] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    firm_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[str]
    sort_key: Mapped[str]
    search_text: Mapped[str]


class RegionFirmCount(Base):
    """Counts only firms with a verified lawyer. A region without one has no row."""

    __tablename__ = "region_firm_counts"

    region: Mapped[str] = mapped_column(primary_key=True)
    firm_count: Mapped[int]


class PoolCountDelta(Base):
    """A summand of the view pool_counts: positive if cases entered the pool, negative if they left it."""

    __tablename__ = "pool_count_deltas"

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    region: Mapped[str]
    deadline_date: Mapped[date]
    is_claim_filed: Mapped[bool]
    case_count: Mapped[int]
