"""The console's forms and their rules."""

from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, Field, ValidationError, field_validator
from pydantic_core import PydanticCustomError

from dreiwochen.accounts.schemas import EmailAddress, OneTimeCode
from dreiwochen.admin.texts import translate
from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import SingleLineText
from dreiwochen.firms.regions import InvalidRegionError, parse_regions

AccessChange = Literal["revoke", "restore"]

MAX_FIRM_NAME_LENGTH = 150

ERROR_KEYS_BY_PYDANTIC_TYPE = {
    "missing": "error.required",
    "string_too_short": "error.required",
    "too_short": "error.required",
    "string_too_long": "error.too_long",
    "too_long": "error.too_long",
    "invalid_region": "error.region",
}


class AddressForm(BaseModel):
    email: EmailAddress


class CodeForm(AddressForm):
    code: OneTimeCode


class InviteForm(BaseModel):
    locale: Locale = "de"
    email: Annotated[EmailAddress | None, BeforeValidator(lambda text: text.strip() or None)] = None


class FirmForm(BaseModel):
    name: SingleLineText = Field(min_length=1, max_length=MAX_FIRM_NAME_LENGTH)
    regions: list[str] = Field(min_length=1)

    @field_validator("regions", mode="before")
    @classmethod
    def parse_region_text(cls, text: str) -> list[str]:
        try:
            return parse_regions(text)
        except InvalidRegionError as error:
            raise PydanticCustomError("invalid_region", "invalid {entry}", {"entry": error.entry}) from error


def describe_errors(error: ValidationError, locale: Locale) -> dict[str, str]:
    """Return a sentence for each invalid field."""
    sentences = {}
    for detail in error.errors():
        field = str(detail["loc"][0])
        fallback_key = "error.email" if field == "email" else "error.invalid"
        parameters: dict[str, Any] = detail.get("ctx", {})
        sentences[field] = translate(
            locale, ERROR_KEYS_BY_PYDANTIC_TYPE.get(detail["type"], fallback_key), **parameters
        )
    return sentences
