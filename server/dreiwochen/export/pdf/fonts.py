"""The embedded fonts. PDF's standard fonts lack most letters outside Western Europe."""

import unicodedata
from pathlib import Path

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "typeface"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-Bold"


def _register_font(font_name: str) -> frozenset[int]:
    """Register the font with reportlab and return the code points that it has glyphs for."""
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf")
    registerFont(font)
    return frozenset(code_point for code_point, glyph_id in font.face.charToGlyph.items() if glyph_id != 0)


_SUPPORTED_CODE_POINTS = _register_font(REGULAR_FONT) & _register_font(BOLD_FONT)


def remove_format_characters(text: str) -> str:
    """Remove the invisible characters that pasted text carries, such as direction marks and soft hyphens."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def find_unsupported_characters(text: str) -> list[str]:
    """Return the distinct visible characters of text that have no glyph, in order of appearance."""
    return [
        character
        for character in dict.fromkeys(remove_format_characters(text))
        if not character.isspace() and ord(character) not in _SUPPORTED_CODE_POINTS
    ]
