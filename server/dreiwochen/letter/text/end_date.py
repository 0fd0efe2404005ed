"""The day on which the employment ends, told apart from the other dates of a letter."""

from calendar import monthrange
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from dreiwochen.letter.text import end_date_patterns as patterns
from dreiwochen.letter.text.dates import DateMention, find_dates
from dreiwochen.letter.text.dismissal_kind import FALLBACK, PHASE_OUT
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.endings import AGREED_END
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import CLAUSE_BOUNDARY, Mention, find_mention
from dreiwochen.letter.text.other_contracts import names_only_other_contract
from dreiwochen.letter.text.patterns import Pattern
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind

# Collective agreements reach 12 months to the end of a quarter.
MAX_NOTICE_PERIOD = timedelta(days=550)
MIN_FALLBACK_PERIOD = timedelta(days=7)
# A notice that a fixed term ends comes this long before or after that end at most.
MAX_FIXED_TERM_DISTANCE = timedelta(days=200)
# Nearly all end dates are a 15th or a month's last day, so another day needs a clearer reading.
MIN_CONFIDENCE_FOR_USUAL_DAY = 15
MIN_CONFIDENCE_FOR_OTHER_DAY = 55

# A lower rank wins.
DECLARED, BESIDE_OTHER_TOPIC, IMPLIED = range(3)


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
    candidates = candidates or list(_find_referenced_candidates(sentences, declarations, notice_date))
    if kind == "extraordinary_with_ordinary_fallback":
        candidates = [each for each in candidates if not _is_too_early(each.value, notice_date)]
    best_rank = min((candidate.rank for candidate in candidates), default=DECLARED)
    best = [candidate for candidate in candidates if candidate.rank == best_rank]
    # A precautionary date ("hilfsweise zum ...") neither contradicts nor replaces the main date.
    main = [candidate for candidate in best if not FALLBACK.search(candidate.mention.text_before)]
    if kind == "extraordinary_with_ordinary_fallback" or not main:
        main = best[:1]
    return _select_unanimous([Finding(each.value, each.mention.passages) for each in main if each.value])


def find_fixed_term_end_date(sentences: Sequence[Sentence], notice_date: date | None) -> Finding[date] | None:
    """Return the agreed last day, which may lie before `notice_date`."""
    findings = []
    for sentence in sentences:
        if not sentence.contains(patterns.FIXED_TERM_STATEMENT):
            continue
        for date_mention, mention in _find_end_dates(sentence):
            value = date_mention.resolve(notice_date)
            if value is None or _is_other_topic(mention, patterns.FIXED_TERM_TOPIC):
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
    follows_notice = False
    for sentence in sentences:
        is_declaration = sentence in declaring_sentences
        if not is_declaration and names_only_other_contract(sentence):
            continue
        is_declared = is_declaration or (
            sentence.contains(patterns.END_STATEMENT) and not sentence.contains(AGREED_END)
        )
        is_declared = is_declared or (follows_notice and sentence.contains(patterns.CALCULATION))
        follows_notice = is_declared or sentence.contains(patterns.NOTICE_TOPIC)
        if not (follows_notice or sentence.contains(patterns.END_NOUN)):
            continue
        for date_mention, mention in _find_end_dates(sentence):
            rank = _rank_date(mention, is_declaration, is_declared)
            if rank is not None and not _is_past_event(date_mention, mention, notice_date):
                yield Candidate(rank, _resolve_plausible_date(date_mention, notice_date), mention)


def _find_referenced_candidates(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], notice_date: date | None
) -> Iterator[Candidate]:
    """Resolve "Wir schließen zum 30. April. Zu diesem Termin kündigen wir"."""
    referring = {each.sentence for each in declarations if each.sentence.contains(patterns.BACK_REFERENCE)}
    for previous, sentence in pairwise(sentences):
        if sentence in referring:
            for date_mention, mention in list(_find_end_dates(sentence)) or _find_end_dates(previous):
                yield Candidate(DECLARED, _resolve_plausible_date(date_mention, notice_date), mention)


def _find_end_dates(sentence: Sentence) -> Iterator[tuple[DateMention, Mention]]:
    """Yield each date that is worded as an end, with its mention extended by the preposition."""
    for date_mention in find_dates(sentence):
        mention = date_mention.mention
        if patterns.START_PREPOSITION.search(mention.text_before):
            continue
        if patterns.START_PARTICIPLE.match(mention.text_after):
            continue
        if preposition := patterns.END_PREPOSITION.search(mention.text_before):
            yield date_mention, Mention(sentence, preposition.start(), mention.end)
        elif date_mention.day is None or mention.text_before.endswith("("):
            yield date_mention, mention


def _rank_date(mention: Mention, is_declaration: bool, is_declared: bool) -> int | None:
    is_fixed_term = patterns.FIXED_TERM_PARTICIPLE.match(mention.text_after.lstrip())
    if is_fixed_term or _is_immediate_end(mention) or patterns.OTHER_DISMISSAL.search(mention.clause):
        return None
    if patterns.CAUSAL_CLAUSE.search(mention.text_before) or patterns.START_VERB.search(mention.clause):
        return None
    is_plain_date = patterns.PLAIN_PREPOSITION.match(mention.text)
    if is_plain_date and not is_declared and not patterns.END_NOUN.search(mention.text_before):
        return None
    if patterns.LIMIT_PREPOSITION.match(mention.text):
        is_end = is_declaration or patterns.DURATION.search(mention.clause)
        return IMPLIED if is_end and not _is_other_topic(mention, patterns.END_TOPIC) else None
    if not _is_other_topic(mention, patterns.END_TOPIC):
        return DECLARED if is_declared else IMPLIED
    # "Wir kündigen wegen der Auftragslage zum ...": the date belongs to the verb, if the verb has no other.
    has_verb = is_declaration and patterns.NOTICE_VERB.search(mention.clause)
    return BESIDE_OTHER_TOPIC if has_verb and not patterns.OPEN_DATE.search(mention.clause) else None


def _is_past_event(date_mention: DateMention, mention: Mention, notice_date: date | None) -> bool:
    value = date_mention.resolve(notice_date)
    return bool(
        value and notice_date and value <= notice_date and patterns.PLAIN_PREPOSITION.match(mention.text)
    )


def _is_immediate_end(mention: Mention) -> bool:
    """Return true for "fristlos zum 12. Januar", the end date of the immediate dismissal."""
    parts = patterns.IMMEDIATE_END.split(mention.text_before)
    return len(parts) > 1 and not patterns.LATER_END.search(parts[-1])


def _is_other_topic(mention: Mention, own_topic: Pattern) -> bool:
    """Return whether the subject named nearest to the date is something other than `own_topic`."""
    own_end = max((match.end() for match in own_topic.finditer(mention.text_before)), default=0)
    if patterns.OTHER_TOPIC.search(CLAUSE_BOUNDARY.split(mention.text_before[own_end:])[-1]):
        return True
    clause_after = CLAUSE_BOUNDARY.split(mention.text_after)[0]
    return patterns.OTHER_VERB.search(clause_after) is not None and own_topic.search(mention.clause) is None


def _resolve_plausible_date(date_mention: DateMention, notice_date: date | None) -> date | None:
    value = date_mention.resolve(notice_date)
    if value is None or (notice_date and not notice_date < value <= notice_date + MAX_NOTICE_PERIOD):
        return None
    is_usual_day = value.day in (15, monthrange(value.year, value.month)[1])
    min_confidence = MIN_CONFIDENCE_FOR_USUAL_DAY if is_usual_day else MIN_CONFIDENCE_FOR_OTHER_DAY
    return value if date_mention.mention.confidence >= min_confidence else None
