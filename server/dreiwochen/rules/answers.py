"""What the employee enters in the form. An omitted answer is unknown."""

from decimal import Decimal
from typing import Annotated, Literal, get_args

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from dreiwochen.rules.dates import CalendarDate

EmployerSize = Literal["up_to_10", "11_to_20", "over_20"]
YesNoUnknown = Literal["yes", "no", "unknown"]
SpecialProtection = Literal[
    "pregnancy", "parental_leave", "care_leave", "severe_disability", "works_council_member", "apprentice"
]

CENT = Decimal("0.01")


def _normalise_amount(amount: Decimal) -> Decimal:
    """Return `amount` with two decimals. Reject "4.200", which is 4200 in German and 4.2 in JSON."""
    if int(amount.as_tuple().exponent) < -2:
        raise ValueError(f"expected at most 2 decimal places and no thousands separator, got {amount}")
    return amount.quantize(CENT)


MonthlyGross = Annotated[Decimal, Field(ge=0, le=100_000), AfterValidator(_normalise_amount)]
# Distinct and sorted, so that equal selections compare equal.
SpecialProtections = Annotated[
    list[SpecialProtection],
    Field(max_length=len(get_args(SpecialProtection))),
    AfterValidator(lambda items: sorted(set(items))),
]


class Answers(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    received_date: CalendarDate
    employment_start: CalendarDate | None = None
    employer_size: EmployerSize | None = None
    works_council: YesNoUnknown = "unknown"
    signer_is_principal: YesNoUnknown = "unknown"
    monthly_gross: MonthlyGross | None = None
    age: int | None = None
    special_protections: tuple[SpecialProtection, ...] = ()
    # The employee confirmed that the letter ends a fixed term, and its end date.
    is_fixed_term_end_confirmed: bool = False
