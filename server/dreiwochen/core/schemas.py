"""The base of every JSON body, and the text types that clients may send."""

import re
import unicodedata
from functools import cache
from typing import Annotated, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. Tab and line feed stay.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")


@cache
def get_alias(field_name: str) -> str:
    """Return the field's name in JSON."""
    return to_camel(field_name)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=get_alias,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_object(cls, source: object) -> Self:
        """Read a row or a model. Looking for each camelCase alias first would take most of the time."""
        return cls.model_validate(source, by_alias=False, by_name=True)


def clean_multiline_text(text: str) -> str:
    return unicodedata.normalize("NFC", _UNSTORABLE_CHARACTERS.sub("", text)).strip()


def clean_single_line_text(text: str) -> str:
    return " ".join(clean_multiline_text(text).split())


MultilineText = Annotated[
    str, BeforeValidator(lambda value: clean_multiline_text(value) if isinstance(value, str) else value)
]
SingleLineText = Annotated[
    str, BeforeValidator(lambda value: clean_single_line_text(value) if isinstance(value, str) else value)
]
