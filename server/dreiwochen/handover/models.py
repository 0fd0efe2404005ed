from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, DateTime, ForeignKey, Index, Text, Uuid, column, table
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base

# Views, defined by the migrations.
pool_cases = table(
    "pool_cases",
    column("id", Uuid),
    column("region", Text),
    column("deadline_date", Date),
    column("pool_summary", JSONB),
)
firm_cases = table(
    "firm_cases",
    column("id", Uuid),
    column("status", Text),
    column("client_name", Text),
    column("employer_name", Text),
    column("deadline_date", Date),
    column("claim_filed_date", Date),
    column("accepted_at", DateTime(timezone=True)),
    column("accepted_by_user_id", Uuid),
    column("accepted_by_name", Text),
    column("conflict_cleared_at", DateTime(timezone=True)),
    column("closed_at", DateTime(timezone=True)),
    column("outcome", Text),
)


class DeletedCaseNotice(Base):
    __tablename__ = "deleted_case_notices"
    __table_args__ = (Index("ix_deleted_case_notices_firm", "firm_id", "deleted_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    reference: Mapped[str]
    accepted_at: Mapped[datetime]
    deadline_date: Mapped[date]
    deleted_at: Mapped[datetime]
