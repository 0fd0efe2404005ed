from typing import Annotated
from uuid import UUID

from pydantic import Field

from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.rules.answers import EmployerSize, MonthlyGross, SpecialProtections, YesNoUnknown
from dreiwochen.rules.dates import CalendarDate

MAX_EMPLOYER_NAME_LENGTH = 200

EmployerName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_EMPLOYER_NAME_LENGTH)]
Age = Annotated[int, Field(ge=14, le=100)]


class OptionalAnswers(ApiModel):
    employer_name: EmployerName | None = None
    employment_start: CalendarDate | None = None
    works_council: YesNoUnknown = "unknown"
    signer_is_principal: YesNoUnknown = "unknown"
    monthly_gross: MonthlyGross | None = None
    age: Age | None = None
    special_protections: SpecialProtections = []  # noqa: RUF012
    has_legal_insurance: YesNoUnknown = "unknown"


class CaseAnswers(OptionalAnswers):
    received_date: CalendarDate
    employer_size: EmployerSize


class NewCase(CaseAnswers):
    id: UUID
    # Explicit consent (Art. 9 GDPR); required with any special protection.
    has_special_protection_consent: bool = False


class AnswerChanges(OptionalAnswers):
    """An omitted field keeps its value."""

    received_date: CalendarDate | None = None
    employer_size: EmployerSize | None = None
    # Required when a special protection is added.
    has_special_protection_consent: bool = False
