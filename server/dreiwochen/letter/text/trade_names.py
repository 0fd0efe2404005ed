"""Names without a legal form: a sole trader, a practice or a public body."""

import re

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.addresses import RECIPIENT, find_address_in_text
from dreiwochen.letter.text.company_names import (
    LEGAL_FORM,
    OWNER,
    PARTICLE,
    TRADE,
    PrintedName,
    normalize_words,
    split_at_separators,
)
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment

# Subjects, departments and descriptions of a business.
NO_SENDER = compile_phrases(
    r"\w*kündigung|beendigung|abmahnung|einschreiben|\w+verhältnis",
    r"\w*vertrag|betreff|chef|fachbereich|\w*abteilung|personalamt",
    r"^(?:ihre? |(?:meister|fach|innungs)betrieb (?:de[rs]|für|seit)\b)",
    r"^(?:groß und einzelhandel|apothekerin|fach(?:arzt|ärzt))",
)
# An e-mail address, a street, a date or a telephone number. "Studio 54 Fitness" is a name.
CONTACT_DETAIL = re.compile(r"@|\d{3}|\d\W*$|^\d")


def find_trade_names(segment: Segment, is_first_line: bool) -> list[PrintedName]:
    """Return the parts of `segment` that are written like a name."""
    parts = split_at_separators(_get_words_before_address(segment))
    return [name for name in parts if _is_long_enough(name, is_first_line) and _is_proper_name(name)]


def _get_words_before_address(segment: Segment) -> tuple[Word, ...]:
    """OCR often loses the dot between a name and its street."""
    words = segment.line.words
    address = find_address_in_text(segment.line.text)
    indexes = [index for index, word in enumerate(words) if address and word.text == address.split()[0]]
    return words[: indexes[-1]] if indexes and indexes[-1] > 0 else words


def _is_long_enough(name: PrintedName, is_first_line: bool) -> bool:
    """A single word is a logo or a speck, unless it reads like "Löwen-Apotheke"."""
    return len(name.words) > 1 or (is_first_line and "-" in name.text and TRADE.search(name.text) is not None)


def _is_proper_name(name: PrintedName) -> bool:
    text = normalize_words(name.words)
    if CONTACT_DETAIL.search(text) or NO_SENDER.search(text) or LEGAL_FORM.search(name.text):
        return False
    if RECIPIENT.match(name.text) or OWNER.match(name.text):
        return False
    initials = [word.text[0] for word in name.words if not PARTICLE.fullmatch(word.text)]
    return name.text[0].isupper() and sum(map(str.isupper, initials)) > len(initials) / 2
