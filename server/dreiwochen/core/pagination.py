"""Keyset pagination behind an opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from dreiwochen.core.database import AnyRow, AnySelect
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.core.schemas import ApiModel

Item = TypeVar("Item")


class CursorPage(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def fetch_page(
    session: Session,
    query: AnySelect,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    limit: int,
    *,
    is_descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return up to `limit` rows after `cursor`, and the next cursor. sort_keys must identify a row."""
    key_columns: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    if cursor is not None:
        position = tuple_(*_decode_cursor(cursor, [column.type.python_type for column in key_columns]))
        query = query.where(tuple_(*sort_keys) < position if is_descending else tuple_(*sort_keys) > position)
    ordering = [key.desc() if is_descending else key.asc() for key in sort_keys]
    rows = session.execute(query.add_columns(*key_columns).order_by(*ordering).limit(limit + 1)).all()
    if len(rows) <= limit:
        return rows, None
    last_keys = rows[limit - 1][-len(sort_keys) :]
    return rows[:limit], urlsafe_b64encode(to_json(last_keys)).decode()


def _decode_cursor(cursor: str, key_types: list[type]) -> list[Any]:
    try:
        values = TypeAdapter(list[str]).validate_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(kind).validate_python(value) for kind, value in zip(key_types, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid", "cursor must come from a previous page") from error
