"""What the employee confirms for each document. A document states nothing that is not in its form."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.export.pdf.letter import Address
from dreiwochen.rules.answers import EmployerSize, MonthlyGross, SpecialProtections, YesNoUnknown
from dreiwochen.rules.facts import DismissalKind

FilingKind = Literal["claim", "authority_rejection", "pregnancy_notice", "disability_notice"]
MaternityStatus = Literal["pregnant", "gave_birth", "miscarriage"]
DisabilityStatus = Literal["severely_disabled", "equal_status"]

Name = Annotated[SingleLineText, Field(min_length=1, max_length=150)]
OptionalName = Annotated[SingleLineText, Field(max_length=150)]
Street = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
# Not limited to five digits: a commuter or an employer can have an address abroad.
Postcode = Annotated[SingleLineText, Field(min_length=1, max_length=10)]
City = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
CalendarDate = Annotated[date, Field(ge=date(1940, 1, 1), le=date(2099, 12, 31))]


class BaseFilingForm(ApiModel):
    employee_name: Name
    employee_street: Street
    employee_postcode: Postcode
    employee_city: City
    employer_name: Name
    employer_street: Street
    employer_postcode: Postcode
    employer_city: City
    # The date on the dismissal letter; None if it has none.
    notice_date: CalendarDate | None = None
    received_date: CalendarDate

    @property
    def employee_address(self) -> Address:
        return Address(self.employee_name, self.employee_street, self.employee_postcode, self.employee_city)

    @property
    def employer_address(self) -> Address:
        return Address(self.employer_name, self.employer_street, self.employer_postcode, self.employer_city)


class ClaimForm(BaseFilingForm):
    kind: Literal["claim"]
    # Role and name, such as "Geschäftsführerin Eva Lang". Empty if the employer is a natural person.
    employer_representative: OptionalName = ""
    court_name: Name
    court_street: Street
    court_postcode: Postcode
    court_city: City

    dismissal_kind: DismissalKind
    # Required for dismissal_kind "altered_terms" and ignored otherwise.
    is_accepted_under_reservation: bool | None = None
    # For "extraordinary_with_ordinary_fallback", the end date of the ordinary dismissal.
    effective_date: CalendarDate | None = None

    job_title: Name
    employment_start: CalendarDate | None = None
    monthly_gross: MonthlyGross | None = None
    employer_size: EmployerSize | None = None
    works_council: YesNoUnknown = "unknown"

    special_protections: SpecialProtections = []  # noqa: RUF012
    official_consent_mentioned: bool = False
    is_signed_original_missing: bool = False
    # The date of the rejection under § 174 BGB; None unless the employee sent one.
    authority_rejection_date: CalendarDate | None = None

    @property
    def court_address(self) -> Address:
        return Address(self.court_name, self.court_street, self.court_postcode, self.court_city)

    @property
    def is_apprentice(self) -> bool:
        return "apprentice" in self.special_protections

    @property
    def contests_only_altered_terms(self) -> bool:
        return self.dismissal_kind == "altered_terms" and bool(self.is_accepted_under_reservation)


class AuthorityRejectionForm(BaseFilingForm):
    kind: Literal["authority_rejection"]
    signer_name: OptionalName = ""
    # The letter rests on this fact, so the employee has to confirm it.
    is_original_power_of_attorney_missing: Literal[True]


class PregnancyNoticeForm(BaseFilingForm):
    kind: Literal["pregnancy_notice"]
    maternity_status: MaternityStatus
    # The due date if "pregnant", otherwise the day of the birth or miscarriage.
    maternity_date: CalendarDate | None = None
    is_proof_enclosed: bool = False


class DisabilityNoticeForm(BaseFilingForm):
    kind: Literal["disability_notice"]
    disability_status: DisabilityStatus
    is_proof_enclosed: bool = False


FilingForm = Annotated[
    ClaimForm | AuthorityRejectionForm | PregnancyNoticeForm | DisabilityNoticeForm,
    Field(discriminator="kind"),
]
