"""Paragraphs and tables from plain text. Text is never interpreted as reportlab's markup."""

import re
from collections.abc import Sequence
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph, Table

from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.fonts import REGULAR_FONT, find_unsupported_characters, remove_format_characters

_SPACE_IN_CITATION = re.compile(r"(§|Abs\.|Satz|Nr\.) (?=\d)")


def create_paragraph(text: str, style: ParagraphStyle = styles.BODY, bullet: str | None = None) -> Paragraph:
    """Return text as a wrapping paragraph that keeps its line feeds.

    A character without a glyph prints as its code point, such as "[U+674E]", instead of a blank box.
    """
    replacements = {ord(char): f"[U+{ord(char):04X}]" for char in find_unsupported_characters(text)}
    printable_text = remove_format_characters(text).translate(replacements)
    printable_text = _SPACE_IN_CITATION.sub("\\1\N{NO-BREAK SPACE}", printable_text)
    return Paragraph(escape(printable_text).replace("\n", "<br/>"), style, bulletText=bullet)


def create_numbered_list(items: Sequence[str], style: ParagraphStyle = styles.LIST_ITEM) -> list[Paragraph]:
    """Return a paragraph for each item. A single item gets no number."""
    return [
        create_paragraph(item, style, bullet=f"{number}." if len(items) > 1 else None)
        for number, item in enumerate(items, start=1)
    ]


def create_key_value_table(rows: Sequence[tuple[str, str]]) -> Table:
    """Return a full-width table of at least one (label, value) row. A long value spans pages."""
    return Table(
        [[create_paragraph(key, styles.LABEL), create_paragraph(value, styles.LINE)] for key, value in rows],
        colWidths=["35%", "65%"],
        splitInRow=True,
        spaceAfter=styles.BODY.spaceAfter,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("LINEBELOW", (0, 0), (-1, -1), 0.25, styles.RULE_COLOR),
        ],
    )
