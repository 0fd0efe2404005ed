"""The date of the letter itself."""

import re
from collections.abc import Iterator, Sequence
from datetime import date

from dreiwochen.letter.text.dates import DateMention, find_dates
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.patterns import CONTRACT, compile_phrases
from dreiwochen.letter.text.segments import Segment, find_segment_above, find_segment_left
from dreiwochen.letter.text.sentences import join_segments
from dreiwochen.letter.text.signer import RECEIPT

MIN_CONFIDENCE = 20
EARLIEST_YEAR = 2015
MAX_WORDS_AFTER_DATE = 4

WEEKDAY = re.compile(
    r"\b(?:(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|[a-z]+day|mo|di|mi|do|fr|sa|so)\b\W*$"
)
DATE_LABEL = compile_phrases(r"(?:brief|rechnungs)?datum\W*$", r"(?:date|gesendet(?: am)?|sent)\W*$")
# "Hamburg, den", "Frankfurt am Main,"
PLACE = re.compile(r"[a-z)][,.](?: den| d\.| am)? ?$|[a-z] den ?$")
OTHER_DATE_LABEL = compile_phrases(
    r"(?:vom|zum|seit|bis|ab|(?<!,\s)am|per|des|dated|since|on|of|from|effective|az|nr|stand)\W*$",
    r"geb\b|geboren|geburts|eintritt|austritt|beginn|beendigung|eingang|eingegangen|erhalten|fällig|zeitraum",
    r"aktenzeichen\W*$|zeichen\W*$|ihre? (?:nachricht|schreiben)",
    r"(?:end|kündigungs)(?:datum|termin)|vertragsende|arbeitstag",
)
# On the date's own line, these words make it a part of the subject.
SUBJECT = compile_phrases(r"kündigung\b", CONTRACT)
OPEN_SUBJECT = compile_phrases(r"(?:vom|zum|per)$")

# A lower rank wins.
LABELLED, AFTER_PLACE, ALONE, AFTER_OTHER_WORDS, OUTSIDE_HEAD = range(5)


def find_notice_date(document: Document) -> Finding[date] | None:
    """Return the best-ranked date. Among equals it is the latest, since other dates in a head are past."""
    candidates = list(_find_candidates(document))
    if not candidates:
        return None
    return min(candidates, key=lambda candidate: (candidate[0], -candidate[1].value.toordinal()))[1]


def _find_candidates(document: Document) -> Iterator[tuple[int, Finding[date]]]:
    head = set(document.head)
    receipt = next((each for each in document.trailer if RECEIPT.search(each.text)), None)
    for segment in document.segments:
        if receipt and segment in document.trailer and segment.box.bottom > receipt.box.top:
            continue
        for date_mention in find_dates(join_segments([segment])):
            value = date_mention.resolve()
            if (
                value is None
                or value.year < EARLIEST_YEAR
                or date_mention.mention.confidence < MIN_CONFIDENCE
            ):
                continue
            if segment in head:
                rank = _rank_date(date_mention, segment, document.head)
            else:
                rank = OUTSIDE_HEAD if _is_dateline(date_mention, segment, bool(head)) else None
            if rank is not None:
                yield rank, Finding(value, date_mention.mention.passages)


def _get_text_before(date_mention: DateMention) -> str:
    return WEEKDAY.sub("", date_mention.mention.text_before)


def _rank_date(date_mention: DateMention, segment: Segment, head: Sequence[Segment]) -> int | None:
    text_before = _get_text_before(date_mention)
    if date_mention.day is None:
        return None
    labels = [text_before] if text_before else _list_neighbouring_labels(segment, head)
    if any(DATE_LABEL.search(label) for label in labels):
        return LABELLED
    if any(OTHER_DATE_LABEL.search(label) for label in labels):
        return None
    if PLACE.search(text_before):
        return AFTER_PLACE
    if SUBJECT.search(text_before):
        return None
    return AFTER_OTHER_WORDS if text_before else ALONE


def _list_neighbouring_labels(segment: Segment, head: Sequence[Segment]) -> list[str]:
    """A neighbour with digits is a value of its own, unless it is a subject that wraps before its date."""
    neighbours = (find_segment_left(segment, head), find_segment_above(segment, head, max_lines=1.5))
    texts = [neighbour.text for neighbour in neighbours if neighbour]
    return [text for text in texts if not re.search(r"\d", text) or OPEN_SUBJECT.search(text)]


def _is_dateline(date_mention: DateMention, segment: Segment, has_head: bool) -> bool:
    """Return whether a line outside the head holds only a place or label and the date."""
    text_before = _get_text_before(date_mention)
    words_after = date_mention.mention.text_after.split()
    if OTHER_DATE_LABEL.search(text_before) or len(words_after) > MAX_WORDS_AFTER_DATE:
        return False
    if not text_before:
        return not has_head and not segment.text.endswith(".")
    starts_with_capital = segment.line.text[0].isupper()
    is_place = starts_with_capital and len(text_before.split()) <= 4 and PLACE.search(text_before) is not None
    return DATE_LABEL.search(text_before) is not None or (is_place and not words_after)
