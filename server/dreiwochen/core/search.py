from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, exists, func
from sqlalchemy.dialects.postgresql import ARRAY

MAX_WORD_COUNT = 10


def build_search_condition(columns: Sequence[SQLColumnExpression[Any]]) -> ColumnElement[bool]:
    """Match the rows in which each of the parameter `search_words` occurs in `columns`, ignoring case."""
    word = func.unnest(bindparam("search_words", type_=ARRAY(Text))).column_valued()
    text = func.lower(func.concat_ws(" ", *columns))
    return ~exists().where(func.strpos(text, func.lower(word)) == 0).correlate_except(word.table)


def split_search(search: str) -> list[str]:
    return search.split()[:MAX_WORD_COUNT]
