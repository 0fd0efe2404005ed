"""Keyset pagination behind an opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.orm import Session

from dreiwochen.core.database import AnyRow, AnySelect
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.core.schemas import ApiModel

Item = TypeVar("Item")

# PostgreSQL rejects a null character in text.
CURSOR_VALUES = TypeAdapter(list[Annotated[str, Field(pattern=r"^[^\x00]*$")]])


class CursorPage(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PagedQuery:
    """`query` in the order of `sort_keys`, which must identify a row."""

    def __init__(
        self, query: AnySelect, sort_keys: Sequence[SQLColumnExpression[Any]], *, is_descending: bool = False
    ) -> None:
        self._key_columns: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        ordering = [key.desc() if is_descending else key.asc() for key in sort_keys]
        self._first_page_query = (
            query.add_columns(*self._key_columns).order_by(*ordering).limit(bindparam("row_limit"))
        )
        position = tuple_(*(bindparam(column.name, type_=column.type) for column in self._key_columns))
        self._next_page_query = self._first_page_query.where(
            tuple_(*sort_keys) < position if is_descending else tuple_(*sort_keys) > position
        )

    def fetch_page(
        self, session: Session, cursor: str | None, limit: int, **parameters: Any
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return up to `limit` rows after `cursor`, and the next cursor."""
        query = self._first_page_query
        if cursor is not None:
            query = self._next_page_query
            parameters |= self._decode_cursor(cursor)
        rows = session.execute(query, {**parameters, "row_limit": limit + 1}).all()
        if len(rows) <= limit:
            return rows, None
        last_keys = rows[limit - 1][-len(self._key_columns) :]
        return rows[:limit], urlsafe_b64encode(to_json(last_keys)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = CURSOR_VALUES.validate_json(urlsafe_b64decode(cursor))
            return {
                column.name: TypeAdapter(column.type.python_type).validate_python(value)
                for column, value in zip(self._key_columns, values, strict=True)
            }
        except ValueError as error:
            raise InvalidFieldError("cursor", "invalid", "cursor must come from a previous page") from error
