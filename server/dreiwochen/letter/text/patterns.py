"""How patterns are written, and the patterns that several subjects share."""

import re

from dreiwochen.letter.text.spelling import remove_diacritics

Pattern = re.Pattern[str]


# What OCR, or a keyboard without umlauts, makes of a letter.
LETTER_VARIANTS = {
    "ä": "ae?",
    "ö": "[o0]e?",
    "ü": "(?:ue?|ii)",
    "ß": "(?:ss|b)",
    "e": "[ec]",
    "i": "[il1]",
    "l": "[il1]",
    "m": "(?:m|rn)",
    "o": "[o0]",
}
SPACING = {" … ": r".{1,160}?\b", " ?": r"\W{0,3}", " ": r"\W{1,3}"}
REPLACEMENTS = LETTER_VARIANTS | SPACING
# Escapes, character classes and lookbehinds are matched whole, so that they stay as they are.
PHRASE_ELEMENT = re.compile(r"\\.|\[[^]]*]|\(\?<[=!][^)]*\)| … | \??|.")


def compile_phrases(*phrases: str | Pattern) -> Pattern:
    """Return a pattern that finds any of `phrases` at the start of a word in normalised text.

    A phrase is a compiled pattern, or a lower-case regular expression in German spelling. In the latter, a
    letter also matches its misreadings, a space also matches punctuation, and " … " skips up to 160
    characters. Repeat `\\S+` only with `\\s` as separator: with a space it backtracks on a row of dots.
    """
    sources = (_translate_phrase(phrase) if isinstance(phrase, str) else phrase.pattern for phrase in phrases)
    return re.compile(rf"(?<![a-z0-9])(?:{'|'.join(sources)})")


def _translate_phrase(phrase: str) -> str:
    source = PHRASE_ELEMENT.sub(lambda match: _translate_element(match.group()), phrase)
    return remove_diacritics(source)


def _translate_element(element: str) -> str:
    return f"(?:{REPLACEMENTS[element]})" if element in REPLACEMENTS else element


EMPLOYMENT_CONTRACT = (
    r"(?:\w*arbeits(?:rechts)?|werkstudenten|anstellungs|dienst"
    r"|beschäftigungs|\w*ausbildungs|angestellten|aushilfs)"
    r"(?:verhältnis|vertrag(?!lich))\w*|employment|minijob"
)
CONTRACT = (
    rf"(?:{EMPLOYMENT_CONTRACT}|(?:jahres|zeit|saison|teilzeit)?vertrag"
    r"|job\b|beschäftigung|anstellung|zusammenarbeit|contract)"
)
POSTCODE = re.compile(r"\b\d{5} [a-z]")
JOB_SEEKING_ADVICE = compile_phrases(
    r"sperrzeit|arbeitslosengeld|meldepflicht|meldung\b(?! des)",
    r"arbeits?suchend|agentur für arbeit|arbeitsagentur",
)
NEGATION = compile_phrases(r"(?:nicht|kein\w{0,2}|ohne|weder|nie|not|no|without|never)\b", r"\w+n't")
# A condition, threat or reservation: the sentence declares nothing yet.
CONDITION = compile_phrases(
    r"(?:sollte\w{0,2}|falls|wenn|sofern|andernfalls|anderenfalls"
    r"|ansonsten|sonst|wuerden?|muessten?|waeren?)\b",
    r"(?<!um\seinen\s)wiederholung|zuwiderhandlung|nichtbeachtung|^(?:verstoßen|verletzen) sie\b",
    r"^(?:wiederholt|passiert|geschieht|kommt|ändert) (?:sich|das|dies|es|so)\b",
    r"(?:im|für den) falle?\b",
    r"beim? (?:einem |einer )?(?:weitere|erneute|nochmalige|nächste|fortsetzung|fortgesetzt)",
    r"nächste[sn]? mal",
    r"noch (?:ein)?mal\b|(?:nochmals|wieder|erneut) vor\b",
    r"behalten? (?:wir |ich )?(?:uns|mir)",
    r"(?:if|should|unless|otherwise|may|could)\b(?! \d)",
)
