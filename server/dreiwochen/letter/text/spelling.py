"""Normalises recognised words, so that patterns need one spelling: lower case, no diacritics, repaired."""

import re
import unicodedata
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from dreiwochen.letter.text.vocabulary import KEYWORDS

MAX_WORD_LENGTH = 60
# A keyword of at least this length tolerates this edit distance.
EDIT_DISTANCE_BY_LENGTH = {13: 2, 7: 1}

# Character sequences that OCR or a keyboard without umlauts exchanges, each with its representative.
CONFUSIONS = {"ii": "u", "ue": "u", "ae": "a", "oe": "o", "rn": "m", "l": "i", "1": "i", "0": "o", "5": "s"}
CONFUSION = re.compile("|".join(CONFUSIONS))
DIGIT_BY_LETTER = str.maketrans("OoDQIl|!iSsBZz", "00001111155822")
# A number or numeric date in which letters may stand for digits: "3l.O3.2O27".
DAMAGED_NUMBER = re.compile(r"(?=.*\d)(?:[\dOoDQIl|!iSsBZz]{1,2}[.,]){1,2}[\dOoDQIl|!iSsBZz]{0,4}|2[Oo0]\w\w")
SHARP_S_AS_B = re.compile(r"(?<=[a-zäöü])B")
STRAY_CHARACTERS = "\"'`´‘’‚„“”«»‹›*_~|\\^°<>[]{}=•·—–-"  # noqa: RUF001
LETTER_RUN = re.compile(r"[a-z0-9]*[a-z][a-z0-9]*")


def remove_diacritics(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.replace("ß", "ss").replace("’", "'"))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


@lru_cache(maxsize=8192)
def normalize_word(text: str) -> str:
    """Return the spelling that patterns match, or "" if `text` holds only stray punctuation."""
    word = text[:MAX_WORD_LENGTH].strip(STRAY_CHARACTERS)
    if not any(character.isalnum() for character in word):
        return ""
    number = word.strip("(),;:").removesuffix(".") if len(word) > 3 else word
    if DAMAGED_NUMBER.fullmatch(number):
        return word.replace(number, number.translate(DIGIT_BY_LETTER)).lower()
    word = remove_diacritics(SHARP_S_AS_B.sub("ss", word)).lower()
    return LETTER_RUN.sub(lambda match: _repair_keyword(match.group()), word)


def _reduce_confusions(word: str) -> str:
    return CONFUSION.sub(lambda match: CONFUSIONS[match.group()], word)


_KEYWORD_BY_REDUCED_FORM = {
    _reduce_confusions(keyword): keyword for keyword in map(remove_diacritics, KEYWORDS)
}


def _repair_keyword(word: str) -> str:
    reduced_form = _reduce_confusions(word)
    if reduced_form in _KEYWORD_BY_REDUCED_FORM:
        return _KEYWORD_BY_REDUCED_FORM[reduced_form]
    nearest = process.extractOne(
        reduced_form, _KEYWORD_BY_REDUCED_FORM.keys(), scorer=Levenshtein.distance, score_cutoff=2
    )
    if nearest is None:
        return word
    keyword_form, distance, _ = nearest
    keyword = _KEYWORD_BY_REDUCED_FORM[keyword_form]
    is_inflection = reduced_form.startswith(keyword_form)
    is_near = any(
        len(keyword) >= length and distance <= limit for length, limit in EDIT_DISTANCE_BY_LENGTH.items()
    )
    return keyword if is_near and not is_inflection else word
