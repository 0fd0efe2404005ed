"""How patterns are written, and the patterns that several subjects share."""

import re

from dreiwochen.letter.text.spelling import remove_diacritics

Pattern = re.Pattern[str]


def compile_phrases(*phrases: str) -> Pattern:
    r"""Return a pattern that finds any of `phrases` at the start of a word in normalised text.

    A phrase is a lower-case regular expression and may hold umlauts. A space also matches punctuation
    between two words, so character classes and lookbehinds must use `\s`. " … " skips up to 160 characters.
    """
    source = remove_diacritics("|".join(phrases).replace(" … ", r".{1,160}?\b"))
    source = source.replace(" ?", r"\W{0,3}").replace(" ", r"\W{1,3}")
    return re.compile(rf"(?<![a-z0-9])(?:{source})")


EMPLOYMENT_CONTRACT = (
    r"(?:\w*arbeits|anstellungs|dienst|beschäftigungs|\w*ausbildungs|angestellten|aushilfs)"
    r"(?:verhältnis|vertrag)\w*|employment|minijob"
)
CONTRACT = rf"(?:{EMPLOYMENT_CONTRACT}|\w*vertrag|beschäftigung|anstellung|zusammenarbeit|contract)"
NEGATION = compile_phrases(r"(?:nicht|kein\w{0,2}|ohne|weder|nie|not|no|without|never)\b", r"\w+n't")
# A condition, threat or reservation: the sentence declares nothing yet.
CONDITION = compile_phrases(
    r"(?:sollte\w{0,2}|falls|wenn|sofern|andernfalls|anderenfalls|ansonsten|sonst|würden?|müssten?|wären?)\b",
    r"wiederholung",
    r"(?:im|für den) falle?\b",
    r"bei (?:einem |einer )?(?:weitere|erneute|nochmalige|nächste)",
    r"(?:beim|das) nächsten? mal",
    r"noch (?:ein)?mal\b",
    r"behalten? (?:wir |ich )?(?:uns|mir)",
    r"(?:if|should|unless|otherwise|may|could)\b(?! \d)",
)
