import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, all_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

MAX_WORD_COUNT = 10


def build_search_condition(lowered_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Select the rows whose `lowered_text` matches every pattern in `search_patterns`, ignoring case."""
    pattern = func.unnest(bindparam("search_patterns", type_=ARRAY(Text))).column_valued()
    # PostgreSQL lowers both sides, since Python's case mapping differs from it. ILIKE would lower a row's
    # text again for each pattern.
    lowered_patterns = func.array(select(func.lower(pattern)).scalar_subquery())
    return lowered_text.like(all_(lowered_patterns))


def build_search_patterns(search: str) -> list[str]:
    """Return a LIKE pattern for each word. A wildcard in a word stands for itself."""
    words = re.sub(r"[\\%_]", r"\\\g<0>", search).split()
    return [f"%{word}%" for word in words[:MAX_WORD_COUNT]]
