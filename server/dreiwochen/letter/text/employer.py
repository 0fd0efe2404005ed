"""The employer, chosen by agreement between letterhead, return address, closing and footer."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from rapidfuzz import fuzz

from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.addresses import find_address_after_name, find_address_in_text
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.employer_mentions import CLIENT_WEIGHT, NameMention, find_name_mentions
from dreiwochen.letter.text.findings import Finding, Passage
from dreiwochen.letter.text.name_spelling import repair_name

MIN_SIMILARITY = 85
MAX_MENTION_COUNT = 40


@dataclass(frozen=True)
class Employer:
    name: Finding[str]
    address: Finding[str] | None


def find_employer(document: Document) -> Employer | None:
    mentions = sorted(find_name_mentions(document), key=lambda mention: -mention.weight)[:MAX_MENTION_COUNT]
    if not mentions:
        return None
    groups = [[other for other in mentions if _is_same_name(mention, other)] for mention in mentions]
    group = max(groups, key=lambda members: sum(member.weight for member in members))
    best = max(group, key=lambda mention: _rate_spelling(mention, group))
    name = repair_name(best.name, [word for segment in document.segments for word in segment.line.words])
    return Employer(Finding(name, _get_passages(best)), _find_address(document, group))


def _is_same_name(first: NameMention, second: NameMention) -> bool:
    is_part = first.key in second.key or second.key in first.key
    return is_part or fuzz.ratio(first.key, second.key) >= MIN_SIMILARITY


def _rate_spelling(mention: NameMention, group: Sequence[NameMention]) -> tuple[int, bool, float]:
    """Prefer the spelling that most mentions support, then mixed case over a logo, then the clearest one."""
    is_extended = any(other.key.startswith(mention.key) and other.key != mention.key for other in group)
    repetition_count = 0 if is_extended else sum(other.key == mention.key for other in group)
    confidence = fmean(word.confidence for word in mention.name.words)
    return repetition_count, not mention.name.words[0].text.isupper(), confidence + len(mention.key)


def _get_passages(mention: NameMention) -> list[Passage]:
    """Return the name's words on the line where it ends."""
    boxes = {word.box for word in mention.name.words}
    words = tuple(word for word in mention.segment.line.words if word.box in boxes)
    return [Passage(mention.segment.page_index, Line(words))]


def _find_address(document: Document, group: Sequence[NameMention]) -> Finding[str] | None:
    addresses = [
        address
        for mention in group
        if (address := find_address_after_name(mention.name, mention.segment, document.segments))
    ]
    # A lawyer's letterhead does not show the employer's address.
    is_represented = group[0].weight == CLIENT_WEIGHT and all(
        each.segment not in document.head for each in group
    )
    if not addresses and not is_represented:
        # The recipient's address takes several lines, so an address on one line is the sender's.
        addresses = [
            Finding(text, [Passage(segment.page_index, segment.line)])
            for segment in document.head + document.trailer
            if (text := find_address_in_text(segment.line.text))
        ]
    return max(addresses, key=lambda address: _rate_address(address, addresses), default=None)


def _rate_address(address: Finding[str], addresses: Sequence[Finding[str]]) -> tuple[int, float]:
    repetition_count = sum(other.value == address.value for other in addresses)
    confidences = (word.confidence for passage in address.passages for word in passage.line.words)
    return repetition_count, fmean(confidences)
