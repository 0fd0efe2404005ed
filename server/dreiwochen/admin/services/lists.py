"""Searching and paging, as all of the console's lists do it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Query
from pydantic import BaseModel
from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from dreiwochen.core.database import AnyRow, AnySelect
from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.pagination import fetch_page
from dreiwochen.core.schemas import SingleLineText
from dreiwochen.core.search import apply_search

PAGE_SIZE = 25


class ListFilter(BaseModel):
    search: SingleLineText = ""
    # Empty for every status.
    status: SingleLineText = ""
    cursor: str | None = None


ListFilterQuery = Annotated[ListFilter, Query()]


@dataclass(frozen=True)
class ListPage:
    rows: Sequence[AnyRow]
    total_count: int
    next_cursor: str | None
    list_filter: ListFilter


def count_rows(session: Session, query: AnySelect) -> int:
    return session.execute(select(func.count()).select_from(query.subquery())).scalar_one()


def fetch_list_page(
    session: Session,
    query: AnySelect,
    list_filter: ListFilter,
    searched_columns: Sequence[SQLColumnExpression[Any]],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = False,
) -> ListPage:
    """`query` must select a `status`. Each search word must occur in one of searched_columns."""
    if list_filter.status:
        query = query.where(query.selected_columns.status == list_filter.status)
    query = apply_search(query, list_filter.search, searched_columns)
    rows, next_cursor = fetch_page(
        session, query, sort_keys, list_filter.cursor, PAGE_SIZE, is_descending=is_descending
    )
    return ListPage(rows, count_rows(session, query), next_cursor, list_filter)


def get_row(session: Session, query: AnySelect, description: str) -> AnyRow:
    row = session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError(f"{description} does not exist")
    return row
