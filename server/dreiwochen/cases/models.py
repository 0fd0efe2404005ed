from datetime import date, datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Computed, FetchedValue, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base
from dreiwochen.rules.answers import EmployerSize, YesNoUnknown

CaseStatus = Literal["draft", "analysing", "analysed", "analysis_failed", "handed_over", "accepted", "closed"]
AnalysisStage = Literal["queued", "reading"]
Outcome = Literal["settled", "court", "withdrawn", "no_mandate"]


class Case(Base):
    __tablename__ = "cases"
    __table_args__ = (
        Index("ix_cases_owner", "owner_id", "created_at", "id"),
        Index("ix_cases_firm", "accepted_firm_id", "deadline_date", "id"),
        Index(
            "ix_cases_pool",
            "region",
            "deadline_date",
            "id",
            postgresql_include=["excluded_firm_ids", "pool_summary"],
            postgresql_where=text("status = 'handed_over'"),
        ),
        Index(
            "ix_cases_unfiled",
            "status",
            "deadline_date",
            postgresql_where=text("status IN ('handed_over', 'accepted') AND claim_filed_date IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[CaseStatus]
    created_at: Mapped[datetime]

    employer_name: Mapped[str | None]
    received_date: Mapped[date]
    employment_start: Mapped[date | None]
    employer_size: Mapped[EmployerSize]
    works_council: Mapped[YesNoUnknown]
    signer_is_principal: Mapped[YesNoUnknown]
    monthly_gross: Mapped[Decimal | None] = mapped_column(Numeric(8, 2))
    age: Mapped[int | None]
    special_protections: Mapped[list[str]]
    has_legal_insurance: Mapped[YesNoUnknown]
    # LetterFacts fields that the owner overrides, as JSON values.
    fact_corrections: Mapped[dict[str, Any]]
    # The last correction after a firm accepted the case.
    corrected_at: Mapped[datetime | None]
    # CaseAnswers fields that the owner has changed since a firm accepted the case.
    corrected_answer_names: Mapped[list[str]]
    completed_steps: Mapped[list[str]]
    deadline_date: Mapped[date]
    claim_filed_date: Mapped[date | None]

    letter_employer_name: Mapped[str | None]
    pool_summary: Mapped[dict[str, Any] | None]

    analysis_request_id: Mapped[UUID | None]
    analysis_requested_at: Mapped[datetime | None]
    analysis_stage: Mapped[AnalysisStage | None]
    # Retries on the Berlin day of analysis_requested_at.
    retry_count: Mapped[int]

    status_before_handover: Mapped[CaseStatus | None]
    handed_over_at: Mapped[datetime | None]
    client_name: Mapped[str | None]
    client_postcode: Mapped[str | None]
    client_phone: Mapped[str | None]
    handover_note: Mapped[str | None]
    region: Mapped[str | None] = mapped_column(Computed('"left"(client_postcode, 2)'))
    excluded_firm_ids: Mapped[list[UUID]]
    accepted_at: Mapped[datetime | None]
    accepted_firm_id: Mapped[UUID | None] = mapped_column(ForeignKey("firms.id"))
    accepted_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    accepted_by_name: Mapped[str | None]
    conflict_cleared_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    outcome: Mapped[Outcome | None]
    successor_case_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cases.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[int]


class DeletedCaseId(Base):
    __tablename__ = "deleted_case_ids"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, server_default=FetchedValue()
    )
    case_id: Mapped[UUID] = mapped_column(primary_key=True)
