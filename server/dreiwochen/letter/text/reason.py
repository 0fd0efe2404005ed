"""The reason that a dismissal names, describes or suggests."""

from collections.abc import Sequence

from dreiwochen.letter.text import reason_patterns as patterns
from dreiwochen.letter.text.causes import classify_cause
from dreiwochen.letter.text.declarations import is_threat
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mentions, reject_sentences
from dreiwochen.letter.text.patterns import Pattern
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind, DismissalReason

# The first match wins.
ReasonPatterns = Sequence[tuple[DismissalReason, Pattern]]
STATED_REASONS: ReasonPatterns = (
    ("operational", patterns.NAMED_OPERATIONAL),
    ("conduct", patterns.NAMED_CONDUCT),
    ("personal", patterns.NAMED_PERSONAL),
    # Before the operational reason: such a letter also says that no other job is free.
    ("personal", patterns.DESCRIBED_PERSONAL),
    ("operational", patterns.DESCRIBED_OPERATIONAL),
    ("conduct", patterns.DESCRIBED_CONDUCT),
)
SUGGESTED_ORDINARY_REASONS: ReasonPatterns = (
    ("personal", patterns.SUGGESTED_PERSONAL),
    ("operational", patterns.SUGGESTED_OPERATIONAL),
    ("conduct", patterns.SUGGESTED_CONDUCT),
)
SUGGESTED_IMMEDIATE_REASONS: ReasonPatterns = (
    ("conduct", patterns.SUGGESTED_CONDUCT),
    ("conduct", patterns.ACCUSATION),
    ("personal", patterns.SUGGESTED_PERSONAL),
)


def find_reason(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], kind: DismissalKind
) -> Finding[DismissalReason] | None:
    statements = [each for each in reject_sentences(patterns.ADVICE, sentences) if not _is_hypothetical(each)]
    suggested = (
        SUGGESTED_IMMEDIATE_REASONS if kind.startswith("extraordinary") else SUGGESTED_ORDINARY_REASONS
    )
    return (
        _match_reason(STATED_REASONS, statements)
        or _match_reason(suggested, _select_explanations(statements, declarations))
        or classify_cause(statements, declarations)
    )


def _is_hypothetical(sentence: Sentence) -> bool:
    return patterns.HYPOTHESIS.match(sentence.text) is not None and is_threat(sentence)


def _select_explanations(sentences: Sequence[Sentence], declarations: Sequence[Mention]) -> list[Sentence]:
    """A letter explains itself up to its declaration. What follows is procedure, unless it says "Grund"."""
    declared = {declaration.sentence for declaration in declarations}
    last_index = next(
        (index for index, sentence in enumerate(sentences) if sentence in declared), len(sentences)
    )
    return [
        sentence
        for index, sentence in enumerate(sentences)
        if index <= last_index or sentence.contains(patterns.EXPLANATION)
    ]


def _match_reason(reasons: ReasonPatterns, sentences: Sequence[Sentence]) -> Finding[DismissalReason] | None:
    for reason, pattern in reasons:
        for mention in find_mentions(pattern, sentences):
            if not _is_denied(mention):
                return Finding(reason, mention.passages)
    return None


def _is_denied(mention: Mention) -> bool:
    return bool(
        patterns.DENIAL.search(mention.text_before)
        or patterns.DENIED_CLOSURE.search(mention.text)
        or patterns.TRAILING_DENIAL.match(mention.text_after)
    )
