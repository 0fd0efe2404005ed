"""Repairs the misread words of a name."""

import re
from collections.abc import Sequence

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.company_names import PrintedName
from dreiwochen.letter.text.spelling import clean_printed_word, reduce_confusions, remove_diacritics

# A word with at least this confidence stays as it was read.
MIN_CLEAR_CONFIDENCE = 80

_CONSONANT = "[bdfghklmnprstvwzß]"
# Letter sequences that names do not have, each with its repair. "Logistics" and "McFit" stay as they are.
IMPOSSIBLE_SPELLINGS = (
    (re.compile(r"^(?!Mc[A-Z]|Sc)([BDFGHKLMNPRTVWZ][hlrw]?)c(?![hk])"), r"\1e"),
    (re.compile(rf"(?<={_CONSONANT})(?<!s)c(?=[bdfgmnpw]|[lr]{_CONSONANT}|r$)"), "e"),
    (re.compile(rf"(?<={_CONSONANT})ii(?=[a-z])", re.IGNORECASE), "ü"),
    (re.compile(r"(?<=^[A-Z])I(?=[aeiouäöü])|(?<=[a-z]{2})1(?=[a-z]|$)"), "l"),
    (re.compile(rf"(?<={_CONSONANT})(?<!h)rn|(?<=^[ai])rn$"), "m"),
)


def repair_name(name: PrintedName, page_words: Sequence[Word]) -> str:
    """Return `name` with each doubtful word as the letter spells it elsewhere, or in a possible spelling."""
    text = name.text
    for word in name.words:
        if word.confidence < MIN_CLEAR_CONFIDENCE:
            printed = _strip_punctuation(word)
            repaired = _find_clear_spelling(printed, page_words) or _repair_letters(printed)
            text = text.replace(printed, repaired, 1)
    return text


def _find_clear_spelling(printed: str, page_words: Sequence[Word]) -> str | None:
    key = _compute_key(printed)
    spellings = (_strip_punctuation(word) for word in page_words if word.confidence >= MIN_CLEAR_CONFIDENCE)
    for spelling in spellings:
        if _compute_key(spelling) == key:
            # A logo gives the letters of a word, but not their case.
            if spelling.isupper() and not printed.isupper() and printed.istitle():
                return spelling.title()
            if (spelling.isupper(), spelling.islower()) == (printed.isupper(), printed.islower()):
                return spelling
    return None


def _repair_letters(printed: str) -> str:
    for pattern, replacement in IMPOSSIBLE_SPELLINGS:
        printed = pattern.sub(replacement, printed)
    return printed


def _strip_punctuation(word: Word) -> str:
    return clean_printed_word(word.text).strip(".,:;()")


def _compute_key(text: str) -> str:
    """Return one value for the spellings that OCR confuses. "ß" differs from a logo's "SS"."""
    return reduce_confusions(remove_diacritics(text.replace("ß", "#")).lower())
