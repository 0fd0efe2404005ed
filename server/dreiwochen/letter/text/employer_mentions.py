"""The places where a letter may name the employer, each with a weight."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dreiwochen.letter.text.addresses import find_address_in_text
from dreiwochen.letter.text.clients import find_clients
from dreiwochen.letter.text.company_names import TRADE, PrintedName, find_company_names, normalize_words
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_below, is_below
from dreiwochen.letter.text.spelling import remove_diacritics
from dreiwochen.letter.text.trade_names import find_trade_names
from dreiwochen.letter.text.wrapped_names import get_words_with_wrapped_name

CLIENT_WEIGHT = 20
OPERATOR_WEIGHT = 5
RETURN_ADDRESS_WEIGHT = 4
CLOSING_WEIGHT = 4
HEAD_WEIGHT = 3
LOW_WEIGHT = 1
MAX_LINES_IN_CLOSING = 10
LINES_IN_CHAT_HEADER = 3
MIN_CONFIDENCE_FOR_PREFIX = 85

# A bank, a general partner or a parent company.
OTHER_COMPANY = compile_phrases(
    r"\w*bank\b|bankverbindung|sparkasse|iban|komplementär|haftende|phg\b|unternehmen der|mitglied der"
)
_NOUN = r"[A-ZÄÖÜ][\w.-]+"
NAME_PREFIX = re.compile(
    r"D(?:er|ie|as)"  # "Die Backstube GmbH"
    rf"|(?:{_NOUN} ){{1,2}}(?:mit|bei|of|for|the)"  # "Wohnen mit Herz gGmbH"
    rf"|(?:{_NOUN} ){{1,2}}(?:für|zu[mr]) (?:\S+ ){{0,2}}[a-zäöüß]+e[nr]?"  # "Verein für neue Medien e.V."
    rf"|(?:Dr\. )?{_NOUN},|(?:{_NOUN} )?(?:{_NOUN}, ){{1,2}}{_NOUN},"  # "Meyer Heizung, Sanitär, Klima GmbH"
)
# "Hotel Seeblick ist ein Betrieb der …"
OPERATOR = compile_phrases(
    r"(?:betrieb|einrichtung|marke|angebot) der $|(?:betreiber|träger|inhaber)(?:in)? $"
)


@dataclass(frozen=True)
class NameMention:
    name: PrintedName
    segment: Segment
    weight: int

    @property
    def key(self) -> str:
        """The name without case, diacritics, spaces and punctuation."""
        return re.sub(r"\W", "", remove_diacritics(self.name.text).lower())


def find_name_mentions(document: Document) -> list[NameMention]:
    companies = [NameMention(name, segment, CLIENT_WEIGHT) for name, segment in find_clients(document)]
    companies += _find_companies(document)
    if any(company.weight >= HEAD_WEIGHT for company in companies):
        return companies
    # A logo that shortens a company's name in the footer is no second candidate.
    return companies + [
        mention
        for mention in _find_names_without_legal_form(document)
        if not any(mention.key in company.key for company in companies)
    ]


def _find_companies(document: Document) -> Iterator[NameMention]:
    for segment in document.segments:
        for name in find_company_names(get_words_with_wrapped_name(segment, document)):
            is_operator = OPERATOR.search(normalize_words(name.words_before))
            weight = OPERATOR_WEIGHT if is_operator else _weigh_position(segment, document)
            is_other_company = OTHER_COMPANY.search(normalize_words(name.words_before + name.words))
            if weight > LOW_WEIGHT or not is_other_company:
                # A contract has no greeting, and names its parties in a sentence at the top.
                is_sender_line = weight > LOW_WEIGHT and document.greeting is not None
                yield NameMention(_extend_to_line_start(name) if is_sender_line else name, segment, weight)


def _weigh_position(segment: Segment, document: Document) -> int:
    if segment in document.head:
        return RETURN_ADDRESS_WEIGHT if find_address_in_text(segment.line.text) else HEAD_WEIGHT
    if document.greeting and is_below(segment, document.greeting, MAX_LINES_IN_CLOSING):
        return CLOSING_WEIGHT
    return LOW_WEIGHT


def _extend_to_line_start(name: PrintedName) -> PrintedName:
    """On the sender's own line, a name includes the words that would end it in a sentence."""
    prefix = " ".join(word.text for word in name.words_before)
    is_clear = all(word.confidence >= MIN_CONFIDENCE_FOR_PREFIX for word in name.words_before)
    if not (is_clear and NAME_PREFIX.fullmatch(prefix)):
        return name
    return PrintedName(f"{prefix} {name.text}", name.words_before + name.words, ())


def _find_names_without_legal_form(document: Document) -> Iterator[NameMention]:
    """A sole trader, a practice or a public body: the name before the sender's address, or a trade."""
    # The top of a chat shows the name under which the employee saved the contact.
    for segment in document.segments[0 if document.is_letter else LINES_IN_CHAT_HEADER :]:
        is_first_line = segment in document.head[:1] and document.is_letter
        if OTHER_COMPANY.search(segment.text) and not is_first_line:
            continue
        for name in find_trade_names(segment, is_first_line):
            starts_line = not name.words_before
            if starts_line and segment in document.head and find_address_in_text(segment.line.text):
                yield NameMention(name, segment, RETURN_ADDRESS_WEIGHT)
            elif TRADE.search(name.text):
                yield NameMention(name, segment, HEAD_WEIGHT if segment in document.head[:2] else LOW_WEIGHT)
            elif starts_line and (is_first_line or _is_above_address_in_signature(segment, document)):
                yield NameMention(name, segment, LOW_WEIGHT)


def _is_above_address_in_signature(segment: Segment, document: Document) -> bool:
    if segment not in document.trailer:
        return False
    below = find_segment_below(segment, document.trailer, max_lines=1.3)
    return below is not None and find_address_in_text(below.line.text) is not None
