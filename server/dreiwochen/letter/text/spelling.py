"""Normalises recognised words, so that patterns need one spelling: lower case, no diacritics, repaired."""

import re
import unicodedata

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from dreiwochen.letter.text.vocabulary import KEYWORDS, LOOKALIKES

MAX_WORD_LENGTH = 60
# A keyword of at least this length tolerates this edit distance.
EDIT_DISTANCE_BY_LENGTH = {13: 2, 7: 1}

# Character sequences that OCR or a keyboard without umlauts exchanges, each with its representative.
CONFUSIONS = {"ii": "u", "ue": "u", "ae": "a", "oe": "o", "rn": "m", "l": "i", "1": "i", "0": "o", "c": "e"}
CONFUSION = re.compile("|".join(CONFUSIONS))

DIGIT_BY_LETTER = str.maketrans("OoDQIl|!iSsBZz", "00001111155822")
_DIGIT = r"[\dOoDQIl|!iSsBZz]"
# A date, day, year or postcode in which letters may stand for digits: "3l.O3.2O27".
DAMAGED_NUMBER = re.compile(
    rf"(?=.*\d)(?:(?:{_DIGIT}{{1,2}}[.,]){{1,2}}{_DIGIT}{{0,4}}"
    rf"|[lI]\d|[123][lO]|2[Oo0]{_DIGIT}{{2}}|[\dOlI]{{5}})"
)
# "StraBe", "Pf1ege"
MISREAD_LETTERS = (
    (re.compile(r"(?<=[aeiouäöü])B(?=(?:en?)?\b)"), "ß"),
    (re.compile(r"(?<=[^\W\d_])1(?=[a-zäöü]{2})"), "l"),
)
# Quotes, rules and specks at either end of a word. Punctuation, brackets and a final hyphen carry meaning.
STRAY_MARKS = re.compile(r"^(?:[^\w(&+]|_)+|(?:[^\w\s().,:;!?&+=¬-]|_)+(?=[.,:;-]?$)")
# Without its umlaut a subjunctive reads as a past tense ("würde", "wurde"), so it keeps it as a digraph.
SUBJUNCTIVE_STEMS = {"würde": "wuerde", "wäre": "waere", "hätte": "haette", "müsste": "muesste"}
SUBJUNCTIVE_STEM = re.compile(f"^(?:{'|'.join(SUBJUNCTIVE_STEMS)})")
LETTER_RUN = re.compile(r"[a-z0-9]*[a-z][a-z0-9]*")


def remove_diacritics(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.replace("ß", "ss").replace("’", "'"))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def clean_printed_word(text: str) -> str:
    """Return `text` without stray marks and misread letters. A mark that stands alone is kept."""
    word = STRAY_MARKS.sub("", text[:MAX_WORD_LENGTH]) or text[:1]
    for pattern, letter in MISREAD_LETTERS:
        word = pattern.sub(letter, word)
    return word


def repair_digits(word: str) -> str:
    number = word.strip("(),;:")
    if DAMAGED_NUMBER.fullmatch(number) or DAMAGED_NUMBER.fullmatch(number.removesuffix(".")):
        return word.replace(number, number.translate(DIGIT_BY_LETTER))
    return word


def normalize_word(text: str) -> str:
    """Return the spelling that patterns match, or "" if `text` holds only punctuation."""
    word = repair_digits(clean_printed_word(text))
    if word != "&" and not any(character.isalnum() for character in word):
        return ""
    word = SUBJUNCTIVE_STEM.sub(lambda match: SUBJUNCTIVE_STEMS[match.group()], word.lower())
    # Decomposition can produce a space, which would split the word.
    word = remove_diacritics(word).lower().replace(" ", "")
    return LETTER_RUN.sub(lambda match: _repair_keyword(match.group()), word)


def reduce_confusions(word: str) -> str:
    return CONFUSION.sub(lambda match: CONFUSIONS[match.group()], word)


_LOOKALIKE_FORMS = frozenset(map(remove_diacritics, LOOKALIKES))
_KEYWORD_BY_REDUCED_FORM = {
    reduce_confusions(keyword): keyword for keyword in map(remove_diacritics, KEYWORDS)
}


def _repair_keyword(word: str) -> str:
    if word in _LOOKALIKE_FORMS:
        return word
    reduced_form = reduce_confusions(word)
    if reduced_form in _KEYWORD_BY_REDUCED_FORM:
        return _KEYWORD_BY_REDUCED_FORM[reduced_form]
    nearest = process.extractOne(
        reduced_form, _KEYWORD_BY_REDUCED_FORM.keys(), scorer=Levenshtein.distance, score_cutoff=2
    )
    if nearest is None:
        return word
    keyword_form, distance, _ = nearest
    keyword = _KEYWORD_BY_REDUCED_FORM[keyword_form]
    is_inflection = reduced_form.startswith(keyword_form) or keyword_form == f"{reduced_form}n"
    is_near = any(
        len(keyword) >= length and distance <= limit for length, limit in EDIT_DISTANCE_BY_LENGTH.items()
    )
    return keyword if is_near and not is_inflection else word
