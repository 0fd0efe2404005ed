"""Searching and paging, as all of the console's lists do it."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel
from sqlalchemy import ARRAY, SQLColumnExpression, Uuid, any_, bindparam, func, select
from sqlalchemy.orm import Session

from dreiwochen.admin.models import ConsoleEntry, ListName
from dreiwochen.core.database import AnyRow, AnySelect
from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.pagination import PagedQuery
from dreiwochen.core.schemas import SingleLineText
from dreiwochen.core.search import build_search_condition, build_search_patterns

PAGE_SIZE = 25

SELECT_ENTRY_COUNT = select(func.count()).where(
    ConsoleEntry.list_name == bindparam("list_name"), ConsoleEntry.status == bindparam("status")
)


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
    """Finds a page's ids in console_entries, then loads those rows with `query`, a result of add_status."""

    def __init__(self, list_name: ListName, query: AnySelect, *, is_descending: bool = False) -> None:
        sort_keys = (ConsoleEntry.sort_key, ConsoleEntry.id)
        is_on_page = ConsoleEntry.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
        ordering = [key.desc() if is_descending else key.asc() for key in sort_keys]
        self._select_rows = query.where(is_on_page).order_by(*ordering)
        self._entry_queries = {
            (has_status, has_search): _build_entry_query(list_name, has_status, has_search, is_descending)
            for has_status, has_search in product((False, True), repeat=2)
        }

    def fetch_page(self, session: Session, list_filter: ListFilter) -> ListPage:
        """Each search word must occur in an entry's search_text. An unknown status gives an empty page."""
        status, patterns = list_filter.status, build_search_patterns(list_filter.search)
        entries, next_cursor = self._entry_queries[bool(status), bool(patterns)].fetch_page(
            session, list_filter.cursor, PAGE_SIZE, status=status, search_patterns=patterns
        )
        if not entries:
            return ListPage([], 0, None, list_filter)
        rows = session.execute(self._select_rows, {"ids": [entry.id for entry in entries]}).all()
        return ListPage(rows, entries[0].total_count, next_cursor, list_filter)


def _build_entry_query(
    list_name: ListName, has_status: bool, has_search: bool, is_descending: bool
) -> PagedQuery:
    entries = select(ConsoleEntry.id, ConsoleEntry.sort_key).where(ConsoleEntry.list_name == list_name)
    if has_status:
        entries = entries.where(ConsoleEntry.status == bindparam("status"))
    if has_search:
        entries = entries.where(build_search_condition(ConsoleEntry.search_text))
    # A search scans the list once for both page and total. Without one, each of them reads an index.
    matches = entries.cte().prefix_with("MATERIALIZED" if has_search else "NOT MATERIALIZED")
    total_count = select(func.count()).select_from(matches).correlate(None).label("total_count")
    return PagedQuery(
        select(matches.c.id, total_count), (matches.c.sort_key, matches.c.id), is_descending=is_descending
    )


def add_status(query: AnySelect, list_name: ListName, id_column: SQLColumnExpression[UUID]) -> AnySelect:
    is_own_entry = (ConsoleEntry.list_name == list_name) & (ConsoleEntry.id == id_column)
    return query.join(ConsoleEntry, is_own_entry).add_columns(ConsoleEntry.status)


def count_entries(session: Session, list_name: ListName, status: str) -> int:
    return session.execute(SELECT_ENTRY_COUNT, {"list_name": list_name, "status": status}).scalar_one()


def get_row(session: Session, query: AnySelect, row_id: UUID, kind: str) -> AnyRow:
    """`query` must have the parameter `id`."""
    row = session.execute(query, {"id": row_id}).one_or_none()
    if row is None:
        raise NotFoundError(f"{kind} {row_id} does not exist")
    return row
