"""What the words around a date say about it: the end of the job, or the date of something else."""

from collections.abc import Iterator

from dreiwochen.letter.text import end_date_patterns as patterns
from dreiwochen.letter.text.dates import DateMention, find_dates
from dreiwochen.letter.text.mentions import CLAUSE_BOUNDARY, Mention
from dreiwochen.letter.text.patterns import Pattern
from dreiwochen.letter.text.sentences import Sentence

# A lower rank wins.
DECLARED, BESIDE_OTHER_TOPIC, IMPLIED = range(3)


def find_end_dates(sentence: Sentence) -> Iterator[tuple[DateMention, Mention]]:
    """Yield each date that is worded as an end, with its mention extended by the preposition."""
    for date_mention in find_dates(sentence):
        mention = date_mention.mention
        if patterns.OTHER_PREPOSITION.search(mention.text_before):
            continue
        if patterns.START_PARTICIPLE.match(mention.text_after.lstrip()):
            continue
        if preposition := patterns.END_PREPOSITION.search(mention.text_before):
            yield date_mention, Mention(sentence, preposition.start(), mention.end)
        elif date_mention.day is None or mention.text_before.endswith("("):
            yield date_mention, mention


def rank_date(mention: Mention, is_declaration: bool, is_declared: bool) -> int | None:
    """Return how surely `mention` is the end of the job, or None if it is not."""
    if _is_other_date(mention):
        return None
    is_plain_date = patterns.PLAIN_PREPOSITION.match(mention.text)
    if is_plain_date and not is_declared and not patterns.END_NOUN.search(mention.text_before):
        return None
    if patterns.LIMIT_PREPOSITION.match(mention.text):
        is_about_job = is_declaration and patterns.JOB_TOPIC.search(mention.clause)
        is_end = is_about_job or patterns.DURATION.search(mention.clause)
        return IMPLIED if is_end and not is_other_topic(mention, patterns.END_TOPIC) else None
    if not is_other_topic(mention, patterns.END_TOPIC):
        return DECLARED if is_declared else IMPLIED
    # "Wir kündigen wegen der Auftragslage zum ...": the date belongs to the verb, if the verb has no other.
    has_verb = is_declaration and patterns.NOTICE_VERB.search(mention.clause)
    return BESIDE_OTHER_TOPIC if has_verb and not patterns.OPEN_DATE.search(mention.clause) else None


def _is_immediate_end(mention: Mention) -> bool:
    """Return true for "fristlos zum 12. Januar", the end date of the immediate dismissal."""
    parts = patterns.IMMEDIATE_END.split(mention.text_before)
    return len(parts) > 1 and not patterns.LATER_END.search(parts[-1])


def is_other_topic(mention: Mention, own_topic: Pattern) -> bool:
    """Return whether the subject named nearest to the date is something other than `own_topic`."""
    own_end = max((match.end() for match in own_topic.finditer(mention.text_before)), default=0)
    if patterns.OTHER_TOPIC.search(CLAUSE_BOUNDARY.split(mention.text_before[own_end:])[-1]):
        return True
    clause_after = CLAUSE_BOUNDARY.split(mention.text_after)[0]
    return patterns.OTHER_VERB.search(clause_after) is not None and own_topic.search(mention.clause) is None


def _is_other_date(mention: Mention) -> bool:
    """Return true for the date of a fixed term, of another dismissal, of another event or of the cause."""
    return bool(
        patterns.FIXED_TERM_PARTICIPLE.match(mention.text_after.lstrip())
        or patterns.OTHER_RELATIVE_CLAUSE.search(mention.text_before)
        or patterns.OTHER_DISMISSAL.search(mention.clause)
        or patterns.OTHER_EVENT.search(mention.clause)
        or _is_immediate_end(mention)
        or _is_date_of_cause(mention)
    )


def _is_date_of_cause(mention: Mention) -> bool:
    text_before, text_after = mention.text_before, mention.text_after.lstrip()
    return bool(
        patterns.CAUSAL_CLAUSE.search(text_before)
        or (patterns.CAUSAL_OPENING.search(text_before) and patterns.MAIN_VERB.match(text_after))
        or (patterns.CONSEQUENT_NOTICE.search(text_after) and not patterns.JOB_TOPIC.search(mention.clause))
    )
