"""The employer's name, chosen by agreement between letterhead, return address, closing and footer."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from statistics import fmean

from rapidfuzz import fuzz

from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.addresses import find_address_after_name, find_address_in_text
from dreiwochen.letter.text.company_names import (
    ORGANISATION,
    PrintedName,
    find_company_names,
    get_leading_name,
)
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding, Passage
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, is_below
from dreiwochen.letter.text.spelling import normalize_word, remove_diacritics

MIN_SIMILARITY = 85
MAX_CANDIDATE_COUNT = 40
# Votes by position.
CLIENT_VOTES, RETURN_ADDRESS_VOTES, HEAD_VOTES, CLOSING_VOTES, OTHER_VOTES = 20, 4, 3, 4, 1

# A law firm or insolvency administrator names the employer after these words.
CLIENT_INTRODUCTION = compile_phrases(
    r"(?:mandant\w*|mandantschaft|vermögen|namens|namen|vollmacht|auftrag|interessen|arbeitgeber\w*|client|behalf of)"
    r" (?:(?:der|die|des|von|firma|fa|your employer) )*$",
    r"(?:vertreten|vertrete|wir|ich|uns) (?:\w+ )?die (?:firma )?$",
    r"insolvenzverwalter\w* der $",
)
# A bank, a general partner or a parent company.
OTHER_COMPANY = compile_phrases(
    r"\w*bank\b|bankverbindung|sparkasse|iban|komplementär|haftende|phg\b|unternehmen der|mitglied der"
)
RECIPIENT = compile_phrases(r"(?:herrn?|frau|an|mr|ms|mrs)\b")


@dataclass(frozen=True)
class Occurrence:
    name: PrintedName
    segment: Segment
    votes: int

    @property
    def key(self) -> str:
        return re.sub(r"\W", "", remove_diacritics(self.name.text).lower())


@dataclass(frozen=True)
class Employer:
    name: Finding[str]
    # The segments in which the name stands, the most trusted first.
    segments: list[Segment]
    # Someone else writes for the employer, so the letterhead's address is not the employer's.
    is_represented: bool


def find_employer(document: Document) -> Employer | None:
    occurrences = list(_find_names_with_legal_form(document)) or list(
        _find_names_without_legal_form(document)
    )
    occurrences = sorted(occurrences, key=lambda occurrence: -occurrence.votes)[:MAX_CANDIDATE_COUNT]
    if not occurrences:
        return None
    groups = [[other for other in occurrences if _is_same_name(first, other)] for first in occurrences]
    group = max(groups, key=lambda members: sum(member.votes for member in members))
    best = max(group, key=lambda occurrence: _rate_spelling(occurrence, group))
    passage = Passage(best.segment.page_index, Line(best.name.words))
    return Employer(
        name=Finding(best.name.text, [passage]),
        segments=[occurrence.segment for occurrence in group],
        is_represented=all(occurrence.segment not in document.head for occurrence in group)
        and group[0].votes == CLIENT_VOTES,
    )


def _is_same_name(first: Occurrence, second: Occurrence) -> bool:
    is_suffix = first.key.endswith(second.key) or second.key.endswith(first.key)
    return is_suffix or fuzz.ratio(first.key, second.key) >= MIN_SIMILARITY


def _rate_spelling(occurrence: Occurrence, group: Sequence[Occurrence]) -> tuple[int, bool, float]:
    """Prefer a spelling that recurs, then mixed case over a logo's capitals, then the clearest reading."""
    repetition_count = sum(other.key == occurrence.key for other in group)
    confidence = fmean(word.confidence for word in occurrence.name.words)
    return repetition_count, not occurrence.name.words[0].text.isupper(), confidence + len(occurrence.key)


def _find_names_with_legal_form(document: Document) -> Iterator[Occurrence]:
    head = set(document.head)
    for segment in document.segments:
        for name in find_company_names(segment.line.words):
            if segment in head:
                votes = RETURN_ADDRESS_VOTES if find_address_in_text(segment.line.text) else HEAD_VOTES
            elif document.greeting and is_below(segment, document.greeting, max_lines=10):
                votes = CLOSING_VOTES
            elif _is_other_company(name, segment):
                continue
            else:
                votes = OTHER_VOTES
            yield Occurrence(name, segment, votes)
    yield from _find_clients(document)


def _is_other_company(name: PrintedName, segment: Segment) -> bool:
    words_to_name_end = segment.line.words[: name.start_index + len(name.words)]
    return OTHER_COMPANY.search(" ".join(normalize_word(word.text) for word in words_to_name_end)) is not None


def _find_clients(document: Document) -> Iterator[Occurrence]:
    for sentence in document.message_sentences:
        segments = list(dict.fromkeys(segment for token in sentence.tokens for segment, _ in token.sources))
        words = [word for segment in segments for word in segment.line.words]
        for name in find_company_names(words):
            text_before = "".join(f"{normalize_word(word.text)} " for word in words[: name.start_index][-8:])
            if CLIENT_INTRODUCTION.search(text_before):
                segment = next(segment for segment in segments if name.words[-1] in segment.line.words)
                yield Occurrence(name, segment, CLIENT_VOTES)


def _find_names_without_legal_form(document: Document) -> Iterator[Occurrence]:
    """A sole trader, a practice or a public body: the return address, or a line that names a trade."""
    below_greeting = [
        segment
        for segment in document.trailer
        if document.greeting and is_below(segment, document.greeting, 10)
    ]
    for segment in document.head + below_greeting:
        name = get_leading_name(segment.line.words)
        if not name.text[:1].isupper() or re.search(r"\d|@", name.text) or RECIPIENT.match(segment.text):
            continue
        if find_address_in_text(segment.line.text):
            yield Occurrence(name, segment, RETURN_ADDRESS_VOTES)
        elif ORGANISATION.search(name.text) and " " in name.text and not SUBJECT.search(segment.text):
            yield Occurrence(name, segment, HEAD_VOTES if segment is document.segments[0] else OTHER_VOTES)


SUBJECT = compile_phrases(r"\w*kündigung|beendigung|abmahnung|einschreiben|\w+verhältnis")


def find_employer_address(document: Document, employer: Employer) -> Finding[str] | None:
    for segment in employer.segments:
        if address := find_address_after_name(employer.name.value, segment, document.segments):
            return address
    if employer.is_represented:
        return None
    # The recipient's address takes several lines, so an address on one line is the sender's.
    for segment in document.head + document.trailer:
        if text := find_address_in_text(segment.line.text):
            return Finding(text, [Passage(segment.page_index, segment.line)])
    return None
