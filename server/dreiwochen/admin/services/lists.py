"""Searching and paging, as all of the console's lists do it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import product
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Session

from dreiwochen.core.database import AnyRow, AnySelect
from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.pagination import PagedQuery
from dreiwochen.core.schemas import SingleLineText
from dreiwochen.core.search import build_search_condition, build_search_patterns

PAGE_SIZE = 25

# The conditions must exclude each other, since each is both a filter and a branch of the status column.
StatusConditions = Mapping[str, ColumnElement[bool]]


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


class ListQuery:
    """The statements of one list, built once for each status, with and without a search."""

    def __init__(
        self,
        query: AnySelect,
        status_conditions: StatusConditions,
        searched_columns: Sequence[SQLColumnExpression[Any]],
        sort_keys: Sequence[SQLColumnExpression[Any]],
        *,
        is_descending: bool = False,
    ) -> None:
        self._statements: dict[tuple[str, bool], tuple[PagedQuery, Select[int]]] = {}
        for status, has_search in product(["", *status_conditions], (False, True)):
            filtered_query = query.where(status_conditions[status]) if status else query
            if has_search:
                filtered_query = filtered_query.where(build_search_condition(searched_columns))
            self._statements[status, has_search] = (
                PagedQuery(filtered_query, sort_keys, is_descending=is_descending),
                select_row_count(filtered_query),
            )

    def fetch_page(self, session: Session, list_filter: ListFilter) -> ListPage:
        """Each search word must occur in one of searched_columns. An unknown status gives an empty page."""
        patterns = build_search_patterns(list_filter.search)
        statements = self._statements.get((list_filter.status, bool(patterns)))
        if statements is None:
            return ListPage([], 0, None, list_filter)
        paged_query, count_query = statements
        rows, next_cursor = paged_query.fetch_page(
            session, list_filter.cursor, PAGE_SIZE, search_patterns=patterns
        )
        if list_filter.cursor is None and next_cursor is None:
            return ListPage(rows, len(rows), None, list_filter)
        total_count = session.execute(count_query, {"search_patterns": patterns}).scalar_one()
        return ListPage(rows, total_count, next_cursor, list_filter)


def build_status_column(status_conditions: StatusConditions) -> ColumnElement[str]:
    return case(*((condition, status) for status, condition in status_conditions.items())).label("status")


def select_row_count(query: AnySelect) -> Select[int]:
    return select(func.count()).select_from(query.subquery())


def get_row(session: Session, query: AnySelect, row_id: UUID, kind: str) -> AnyRow:
    """`query` must have the parameter `id`."""
    row = session.execute(query, {"id": row_id}).one_or_none()
    if row is None:
        raise NotFoundError(f"{kind} {row_id} does not exist")
    return row
