from collections.abc import Sequence
from typing import Any

from sqlalchemy import SQLColumnExpression, or_

from dreiwochen.core.database import AnySelect

MAX_WORD_COUNT = 10


def apply_search(query: AnySelect, search: str, columns: Sequence[SQLColumnExpression[Any]]) -> AnySelect:
    """Keep the rows in which each word of `search` occurs in one of `columns`, ignoring case."""
    for word in search.split()[:MAX_WORD_COUNT]:
        query = query.where(or_(*(column.icontains(word, autoescape=True) for column in columns)))
    return query
