from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from dreiwochen.accounts.schemas import PersonName, Postcode
from dreiwochen.analysis.assessment import PoolSummary
from dreiwochen.cases.access import format_case_reference
from dreiwochen.cases.models import Outcome
from dreiwochen.core.schemas import ApiModel, MultilineText, SingleLineText

PhoneNumber = Annotated[SingleLineText, Field(pattern=r"^[+(]?[0-9][0-9 ()/.\-–+]{4,29}$")]
FirmCaseStatus = Literal["accepted", "closed"]
HandoverNote = Annotated[MultilineText, Field(max_length=1000)]


class HandoverRequest(ApiModel):
    name: PersonName
    postcode: Postcode
    phone: PhoneNumber | None = None
    note: HandoverNote | None = None
    has_consent: Literal[True]


class PoolCase(ApiModel):
    id: UUID
    region: str
    deadline_date: date
    # None when the letter could not be read.
    summary: PoolSummary | None


class FirmCase(ApiModel):
    """A case in the firm's list. This much is visible before the conflict check."""

    id: UUID
    status: FirmCaseStatus
    client_name: str
    employer_name: str | None
    deadline_date: date
    claim_filed_date: date | None
    accepted_at: datetime
    accepted_by_user_id: UUID | None
    accepted_by_name: str | None
    conflict_cleared_at: datetime | None
    closed_at: datetime | None
    outcome: Outcome | None
    unread_count: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def reference(self) -> str:
        return format_case_reference(self.id)


class DeletedCase(ApiModel):
    id: UUID
    reference: str
    accepted_at: datetime
    deadline_date: date
    deleted_at: datetime
