"""A company's name that a letterhead prints on two lines."""

import re

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.addresses import find_address_in_text
from dreiwochen.letter.text.company_names import LEGAL_FORM, PARTICLE
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.segments import Segment, find_segment_above

# A first line that needs a second one: "Rheinische Papier- und", "Raiffeisenbank"
NAME_START = re.compile(
    r"(?:-|&|\b(?:und|für)|gesellschaft|genossenschaft)$|^\w*(?:bank|klinikum|werke|haus|fabrik|zentrum)$",
    re.IGNORECASE,
)
# A second line that is too general to be a whole name: "Kreisverband Eder e. V.", "Tiefbau GmbH"
NAME_END = re.compile(
    r"(?:Kreis|Orts|Landes|Bezirks|Regional)ver(?:band|ein)"
    r"|(?:\w+- (?:und|&) )?\w*(?:bau|technik|handels?|service|logistik|spedition|gesellschaft|betriebs"
    r"|vertriebs?|verwaltungs?|unternehm\w+|dienst\w*|systeme|reinigung|fabrik)-? "
    r"(?:g?GmbH|mbH|AG|KG|OHG|UG)",
    re.IGNORECASE,
)


def get_words_with_wrapped_name(segment: Segment, document: Document) -> tuple[Word, ...]:
    """Return the words of `segment`, after those of the line above if its name starts there."""
    above = find_segment_above(segment, document.segments) if LEGAL_FORM.search(segment.line.text) else None
    if above and _is_name_wrapped(above, segment, document):
        return above.line.words + segment.line.words
    return segment.line.words


def _is_name_wrapped(above: Segment, segment: Segment, document: Document) -> bool:
    """`above` may also be a logo, a slogan or another company."""
    if LEGAL_FORM.match(segment.line.text):
        return True
    if segment not in document.head or LEGAL_FORM.search(above.line.text):
        return False
    is_logo = above.text.partition(" ")[0] in segment.text
    if is_logo or find_address_in_text(segment.line.text):
        return False
    is_repeated = any(f"{above.text} {segment.text}" in other.text for other in document.segments)
    is_open = NAME_START.search(above.line.text) or PARTICLE.fullmatch(segment.line.words[0].text)
    is_completed = not _is_slogan(above) and NAME_END.match(segment.line.text)
    return is_repeated or bool(is_open or is_completed)


def _is_slogan(segment: Segment) -> bool:
    has_lower_case_word = any(word.text[0].islower() for word in segment.line.words)
    return has_lower_case_word or not segment.line.text[-1].isalpha()
