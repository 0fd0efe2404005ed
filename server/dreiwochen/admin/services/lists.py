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
from dreiwochen.core.pagination import PagedQuery
from dreiwochen.core.schemas import SingleLineText
from dreiwochen.core.search import build_search_condition, split_search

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
    if search_words := split_search(list_filter.search):
        query = query.where(build_search_condition(searched_columns)).params(search_words=search_words)
    paged_query = PagedQuery(query, sort_keys, is_descending=is_descending)
    rows, next_cursor = paged_query.fetch_page(session, list_filter.cursor, PAGE_SIZE)
    return ListPage(rows, count_rows(session, query), next_cursor, list_filter)


def get_row(session: Session, query: AnySelect, description: str) -> AnyRow:
    row = session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError(f"{description} does not exist")
    return row
