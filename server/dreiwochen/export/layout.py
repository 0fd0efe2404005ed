"""The parts that the PDFs of an export share."""

from collections.abc import Sequence
from datetime import date, datetime

from reportlab.platypus import Flowable

from dreiwochen.core.locale import Locale
from dreiwochen.export import texts
from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.document import render_pdf
from dreiwochen.export.pdf.flowables import create_key_value_table, create_paragraph
from dreiwochen.rules.texts.formatting import format_long_date, format_timestamp
from dreiwochen.rules.texts.text import Text

Value = Text | str | int | date | None
Row = tuple[Text | str, Value]


def render_export_pdf(title: str, story: list[Flowable], created_at: datetime, locale: Locale) -> bytes:
    origin = texts.ORIGIN.render(locale, time=format_timestamp(created_at, locale))
    header = [create_paragraph(title, styles.TITLE), create_paragraph(origin, styles.LABEL)]
    return render_pdf(header + story, title=title, locale=locale)


def create_heading(heading: Text, locale: Locale) -> Flowable:
    return create_paragraph(heading.render(locale), styles.SECTION)


def create_table_section(heading: Text, rows: Sequence[Row], locale: Locale) -> list[Flowable]:
    """Leave out rows whose value is None or empty, and the whole section if that is all of them."""
    cells = [
        (_format_value(label, locale), _format_value(value, locale))
        for label, value in rows
        if value not in (None, "")
    ]
    return [create_heading(heading, locale), create_key_value_table(cells)] if cells else []


def _format_value(value: Value, locale: Locale) -> str:
    match value:
        case Text():
            return value.render(locale)
        case datetime():
            return format_timestamp(value, locale)
        case date():
            return format_long_date(value, locale)
        case _:
            return str(value)
