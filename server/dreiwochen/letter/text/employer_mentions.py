"""The places where a letter may name the employer, each with a weight."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.addresses import RECIPIENT, find_address_in_text
from dreiwochen.letter.text.company_names import (
    LEGAL_FORM,
    TRADE,
    PrintedName,
    find_company_names,
    split_at_separators,
)
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_above, find_segment_below, is_below
from dreiwochen.letter.text.spelling import normalize_word, remove_diacritics

CLIENT_WEIGHT = 20
RETURN_ADDRESS_WEIGHT = 4
CLOSING_WEIGHT = 4
HEAD_WEIGHT = 3
LOW_WEIGHT = 1
MAX_LINES_IN_CLOSING = 10
LINES_IN_CHAT_HEADER = 3

# A law firm or an insolvency administrator names the employer after these words.
CLIENT_INTRODUCTION = compile_phrases(
    r"(?:mandant\w*|vermögen|namens?|vollmacht|auftrag|interessen|arbeitgeber\w*|insolvenzverwalter\w*|client"
    r"|behalf of) (?:(?:der|die|des|von|firma|fa|your employer) )*$",
    r"(?:wir sind|ich bin|sind wir) von (?:der )?(?:firma )?$|(?:wir|ich) für die $",
    r"(?:vertreten?|wir|ich|uns) (?:\w+ )?die (?:firma )?$",
)
LAWYER = compile_phrases(r"rechtsanw[aä]lt|fachanw[aä]lt|insolvenzverwalt")
# A bank, a general partner or a parent company.
OTHER_COMPANY = compile_phrases(
    r"\w*bank\b|bankverbindung|sparkasse|iban|komplementär|haftende|phg\b|unternehmen der|mitglied der"
)
# Lines of the head that name no sender.
NO_SENDER = compile_phrases(
    r"\w*kündigung|beendigung|abmahnung|einschreiben|\w+verhältnis",
    r"\w*vertrag|betreff|chef|fachbereich|\w*abteilung",
)
STREET = re.compile(r"\D+ \d{1,4}\w?")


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
    companies = [*_find_clients(document), *_find_companies(document)]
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
            is_other_company = OTHER_COMPANY.search(_normalize_words(name.words_before + name.words))
            if weight > LOW_WEIGHT or not is_other_company:
                yield NameMention(name, segment, weight)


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


def _find_clients(document: Document) -> Iterator[NameMention]:
    is_from_lawyer = any(LAWYER.search(segment.text) for segment in document.head + document.trailer)
    for sentence in document.message_sentences:
        for name in find_company_names([token.printed_word for token in sentence.tokens]):
            is_other_company = is_from_lawyer and not LAWYER.search(_normalize_words(name.words))
            if is_other_company or CLIENT_INTRODUCTION.search(_normalize_words(name.words_before)):
                last_token = sentence.tokens[len(name.words_before) + len(name.words) - 1]
                yield NameMention(name, last_token.sources[-1][0], CLIENT_WEIGHT)


def _find_names_without_legal_form(document: Document) -> Iterator[NameMention]:
    """A sole trader, a practice or a public body: the name before the sender's address, or a trade."""
    # The top of a chat shows the name under which the employee saved the contact.
    for segment in document.segments[0 if document.is_letter else LINES_IN_CHAT_HEADER :]:
        for name in split_at_separators(segment.line.words):
            if not _is_proper_name(name):
                continue
            starts_line = not name.words_before
            if starts_line and segment in document.head and find_address_in_text(segment.line.text):
                yield NameMention(name, segment, RETURN_ADDRESS_WEIGHT)
            elif TRADE.search(name.text):
                yield NameMention(name, segment, HEAD_WEIGHT if segment in document.head[:2] else LOW_WEIGHT)
            elif starts_line and _is_above_sender_address(segment, document):
                yield NameMention(name, segment, LOW_WEIGHT)


def _is_proper_name(name: PrintedName) -> bool:
    text = _normalize_words(name.words)
    if (
        len(name.words) < 2
        or re.search(r"[\d@]", text)
        or RECIPIENT.match(name.text)
        or LEGAL_FORM.search(name.text)
    ):
        return False
    capitalised_count = sum(word.text[0].isupper() for word in name.words)
    is_capitalised = name.text[0].isupper() and capitalised_count > len(name.words) / 2
    return is_capitalised and not NO_SENDER.search(text) and not OTHER_COMPANY.search(text)


def _is_above_sender_address(segment: Segment, document: Document) -> bool:
    """A private letter starts with the sender's name and street."""
    below = find_segment_below(segment, document.head) if segment in document.head[:1] else None
    return below is not None and STREET.fullmatch(below.text) is not None


def _normalize_words(words: tuple[Word, ...]) -> str:
    return "".join(f"{normalize_word(word.text)} " for word in words)
