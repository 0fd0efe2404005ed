from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from dreiwochen.core.identity import UserRole
from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import ApiModel, SingleLineText
from dreiwochen.firms.membership import FirmMembership

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
# People copy the code with spaces in or around it.
OneTimeCode = Annotated[
    SingleLineText, Field(max_length=20), AfterValidator(lambda code: code.replace(" ", ""))
]
PersonName = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
Postcode = Annotated[str, Field(pattern=r"^[0-9]{5}$")]


class Account(ApiModel):
    id: UUID
    email: str
    role: UserRole
    display_name: str | None
    postcode: str | None
    locale: Locale
    has_email_notifications: bool
    has_required_consents: bool
    firm: FirmMembership | None


class AccountChanges(ApiModel):
    """An omitted field keeps its value."""

    display_name: PersonName | None = None
    postcode: Postcode | None = None
    locale: Locale = "de"
    has_email_notifications: bool = True
