"""The places where a letter may name the employer, each with a weight."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.addresses import RECIPIENT, find_address_in_text
from dreiwochen.letter.text.clients import find_clients
from dreiwochen.letter.text.company_names import (
    LEGAL_FORM,
    OWNER,
    TRADE,
    PrintedName,
    find_company_names,
    normalize_words,
    split_at_separators,
)
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_above, is_below
from dreiwochen.letter.text.spelling import remove_diacritics

CLIENT_WEIGHT = 20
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
# "Die Backstube GmbH", "Wohnen mit Herz gGmbH", "Müller, Schmidt & Partner GmbH"
NAME_PREFIX = re.compile(
    r"D(?:er|ie|as)|(?:[A-ZÄÖÜ][a-zäöüß]+ ){1,2}(?:mit|bei|of|for|the)|[A-ZÄÖÜ][a-zäöüß]+,"
)
# Lines of the head that name no sender.
NO_SENDER = compile_phrases(
    r"\w*kündigung|beendigung|abmahnung|einschreiben|\w+verhältnis",
    r"\w*vertrag|betreff|chef|fachbereich|\w*abteilung",
    r"^(?:ihre? |(?:meister|fach|innungs)betrieb (?:de[rs]|für|seit)\b)",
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
        for name in find_company_names(_get_words_with_wrapped_name(segment, document)):
            weight = _weigh_position(segment, document)
            is_other_company = OTHER_COMPANY.search(normalize_words(name.words_before + name.words))
            if weight > LOW_WEIGHT or not is_other_company:
                is_sender_line = _is_sender_line(segment, document)
                yield NameMention(_extend_to_line_start(name) if is_sender_line else name, segment, weight)


def _is_sender_line(segment: Segment, document: Document) -> bool:
    """A contract has no greeting, and names its parties in a sentence at the top."""
    has_address = segment in document.head and find_address_in_text(segment.line.text) is not None
    return document.greeting is not None and (has_address or segment in document.head[:1])


def _get_words_with_wrapped_name(segment: Segment, document: Document) -> tuple[Word, ...]:
    """A letterhead may put the legal form on a line of its own."""
    above = find_segment_above(segment, document.segments) if LEGAL_FORM.match(segment.line.text) else None
    return (above.line.words if above else ()) + segment.line.words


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
        for name in split_at_separators(segment.line.words):
            is_first_line = segment in document.head[:1] and document.is_letter
            if not _is_proper_name(name) or (OTHER_COMPANY.search(segment.text) and not is_first_line):
                continue
            starts_line = not name.words_before
            if starts_line and segment in document.head and find_address_in_text(segment.line.text):
                yield NameMention(name, segment, RETURN_ADDRESS_WEIGHT)
            elif TRADE.search(name.text):
                yield NameMention(name, segment, HEAD_WEIGHT if segment in document.head[:2] else LOW_WEIGHT)
            elif starts_line and is_first_line:
                yield NameMention(name, segment, LOW_WEIGHT)


def _is_proper_name(name: PrintedName) -> bool:
    text = normalize_words(name.words)
    if (
        len(name.words) < 2
        or re.search(r"[\d@]", text)
        or RECIPIENT.match(name.text)
        or OWNER.match(name.text)
        or LEGAL_FORM.search(name.text)
    ):
        return False
    capitalised_count = sum(word.text[0].isupper() for word in name.words)
    is_capitalised = name.text[0].isupper() and capitalised_count > len(name.words) / 2
    return is_capitalised and not NO_SENDER.search(text)
