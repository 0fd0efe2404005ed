from reportlab.platypus import PageBreak

from dreiwochen.export.pdf.document import render_pdf
from dreiwochen.export.pdf.flowables import create_key_value_table, create_paragraph
from tests.export.pdf_text import extract_text


def render_story_text(*story, locale="en"):
    return extract_text(render_pdf(story, title="Summary", locale=locale))


def test_every_page_shows_its_number_and_the_total():
    text = render_story_text(create_paragraph("A"), PageBreak(), create_paragraph("B"), locale="de")

    assert text == "A Seite 1 von 2 B Seite 2 von 2"


def test_markup_stays_text():
    markup = '<img src="missing.png"/> <font size="90">&lt;'

    assert render_story_text(create_paragraph(markup)) == f"{markup} Page 1 of 1"


def test_character_without_a_glyph_prints_as_its_code_point():
    assert render_story_text(create_paragraph("Wei 李")) == "Wei [U+674E] Page 1 of 1"


def test_table_value_longer_than_a_page_is_printed_in_full():
    text = render_story_text(create_key_value_table([("Note", "Zeile\n" * 120), ("Name", "Anna")]))

    assert text.count("Zeile") == 120
    assert text.endswith("Name Anna Page 3 of 3")
