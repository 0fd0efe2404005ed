"""The day on which the employment ends, told apart from the other dates of a letter."""

from calendar import monthrange
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from dreiwochen.letter.text import end_date_patterns as patterns
from dreiwochen.letter.text.dates import DateMention
from dreiwochen.letter.text.dismissal_kind import FALLBACK, PHASE_OUT
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.end_date_context import DECLARED, find_end_dates, is_other_topic, rank_date
from dreiwochen.letter.text.endings import AGREED_END
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mention
from dreiwochen.letter.text.other_contracts import names_only_other_contract
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind

# Collective agreements reach 12 months to the end of a quarter.
MAX_NOTICE_PERIOD = timedelta(days=550)
MIN_FALLBACK_PERIOD = timedelta(days=7)
MAX_RETROACTIVE_PERIOD = timedelta(days=100)
# A notice that a fixed term ends comes this long before or after that end at most.
MAX_FIXED_TERM_DISTANCE = timedelta(days=200)
# Nearly all end dates are a 15th or a month's last day, so another day needs a clearer reading.
MIN_CONFIDENCE_FOR_USUAL_DAY = 15
MIN_CONFIDENCE_FOR_OTHER_DAY = 55


@dataclass(frozen=True)
class Candidate:
    rank: int
    # None if the date does not exist, is implausible or was not read clearly.
    value: date | None
    mention: Mention


def find_effective_date(
    document: Document, declarations: Sequence[Mention], kind: DismissalKind, notice_date: date | None
) -> Finding[date] | None:
    """Return the stated ordinary end date, or None if it is absent, implausible or contradicted."""
    sentences = document.message_sentences
    if kind == "extraordinary" and not find_mention(PHASE_OUT, sentences):
        return None
    candidates = list(_find_candidates(sentences, declarations, notice_date))
    if all(_is_precautionary(candidate.mention) for candidate in candidates):
        referenced = _find_referenced_candidates(sentences, declarations, notice_date)
        candidates = [each for each in referenced if each.value] or candidates
    if kind == "extraordinary_with_ordinary_fallback":
        candidates = [each for each in candidates if not _is_too_early(each.value, notice_date)]
    best_rank = min((candidate.rank for candidate in candidates), default=DECLARED)
    best = [candidate for candidate in candidates if candidate.rank == best_rank]
    main = [candidate for candidate in best if not _is_precautionary(candidate.mention)]
    if kind == "extraordinary_with_ordinary_fallback" or not main:
        main = best[:1]
    return _select_unanimous([Finding(each.value, each.mention.passages) for each in main if each.value])


def find_fixed_term_end_date(sentences: Sequence[Sentence], notice_date: date | None) -> Finding[date] | None:
    """Return the agreed last day, which may lie before `notice_date`."""
    findings = []
    for sentence in sentences:
        if not sentence.contains(patterns.FIXED_TERM_STATEMENT):
            continue
        for date_mention, mention in find_end_dates(sentence):
            value = date_mention.resolve(notice_date)
            if value is None or is_other_topic(mention, patterns.FIXED_TERM_TOPIC):
                continue
            if notice_date is None or abs(value - notice_date) <= MAX_FIXED_TERM_DISTANCE:
                findings.append(Finding(value, mention.passages))
    return _select_unanimous(findings)


def _is_too_early(value: date | None, notice_date: date | None) -> bool:
    """Return true for the end of the immediate dismissal, which no notice period precedes."""
    return value is not None and notice_date is not None and value < notice_date + MIN_FALLBACK_PERIOD


def _select_unanimous(findings: Sequence[Finding[date]]) -> Finding[date] | None:
    return findings[0] if len({finding.value for finding in findings}) == 1 else None


def _find_candidates(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], notice_date: date | None
) -> Iterator[Candidate]:
    declaring_sentences = {declaration.sentence for declaration in declarations}
    is_leave_last = find_mention(patterns.LEAVE_AFTERWARDS, sentences) is not None
    follows_notice = False
    for sentence in sentences:
        is_declaration = sentence in declaring_sentences
        if not is_declaration and (
            names_only_other_contract(sentence) or sentence.contains(patterns.OPTIONAL_END)
        ):
            continue
        is_declared = is_declaration or (
            sentence.contains(patterns.END_STATEMENT) and not sentence.contains(AGREED_END)
        )
        is_declared = is_declared or (follows_notice and sentence.contains(patterns.CALCULATION))
        follows_notice = is_declared or sentence.contains(patterns.NOTICE_TOPIC)
        if not (follows_notice or sentence.contains(patterns.END_NOUN)):
            continue
        is_last_working_day = not is_declared and sentence.contains(patterns.LAST_DAY)
        if is_last_working_day and (is_leave_last or sentence.contains(patterns.LEAVE)):
            continue
        for date_mention, mention in find_end_dates(sentence):
            rank = rank_date(mention, is_declaration, is_declared)
            if rank is not None and not _is_past_event(date_mention, mention, notice_date):
                yield Candidate(rank, _resolve_plausible_date(date_mention, notice_date), mention)


def _find_referenced_candidates(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], notice_date: date | None
) -> Iterator[Candidate]:
    """Resolve "Wir schließen zum 30. April. Zu diesem Termin kündigen wir"."""
    reference = find_mention(patterns.BACK_REFERENCE, (each.sentence for each in declarations))
    if reference is None:
        return
    dates = [each for each in find_end_dates(reference.sentence) if not _is_precautionary(each[1])]
    if not dates and (index := sentences.index(reference.sentence)) > 0:
        dates = list(find_end_dates(sentences[index - 1]))
    for date_mention, mention in dates:
        yield Candidate(DECLARED, _resolve_plausible_date(date_mention, notice_date), mention)


def _is_precautionary(mention: Mention) -> bool:
    """Return true for "hilfsweise zum ...", which neither contradicts nor replaces the main date."""
    return FALLBACK.search(mention.text_before) is not None


def _is_past_event(date_mention: DateMention, mention: Mention, notice_date: date | None) -> bool:
    value = date_mention.resolve(notice_date)
    return bool(
        value and notice_date and value <= notice_date and patterns.PLAIN_PREPOSITION.match(mention.text)
    )


def _resolve_plausible_date(date_mention: DateMention, notice_date: date | None) -> date | None:
    value = date_mention.resolve(notice_date)
    is_retroactive = patterns.RETROACTIVE.search(date_mention.mention.text_before)
    min_period = -MAX_RETROACTIVE_PERIOD if is_retroactive else timedelta(days=1)
    if value is None or (notice_date and not min_period <= value - notice_date <= MAX_NOTICE_PERIOD):
        return None
    is_usual_day = value.day in (15, monthrange(value.year, value.month)[1])
    min_confidence = MIN_CONFIDENCE_FOR_USUAL_DAY if is_usual_day else MIN_CONFIDENCE_FOR_OTHER_DAY
    return value if date_mention.mention.confidence >= min_confidence else None
