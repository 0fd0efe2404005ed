"""Whether a document is a dismissal. Doubt selects a dismissal, because its deadline is running."""

from collections.abc import Sequence
from statistics import fmean

from dreiwochen.letter.text import document_kind_patterns as patterns
from dreiwochen.letter.text.declarations import is_explicit
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mentions
from dreiwochen.letter.text.patterns import Pattern
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DocumentKind

# Below this mean word confidence, missing dismissal wording proves nothing.
MIN_CONFIDENCE_FOR_OTHER = 75

# The first match wins.
KindPatterns = dict[DocumentKind, Pattern]
BODY_KINDS: KindPatterns = {
    "termination_agreement": patterns.AGREEMENT_STATEMENT,
    "resignation_confirmation": patterns.RESIGNATION,
    "warning": patterns.WARNING_STATEMENT,
    "fixed_term_end": patterns.FIXED_TERM_END,
}
SUBJECT_KINDS: KindPatterns = BODY_KINDS | {
    "termination_agreement": patterns.AGREEMENT_TITLE,
    "warning": patterns.WARNING_TITLE,
    "other": patterns.OTHER_TITLE,
}


def find_document_kind(document: Document, declarations: Sequence[Mention]) -> Finding[DocumentKind]:
    if _ends_other_contract(document.message_sentences):
        return Finding("other", [])

    titles = find_mentions(patterns.DISMISSAL_TITLE, document.subject_sentences)
    title = next((mention for mention in titles if mention.start == 0), None)
    # The subject outranks the body, where a dismissal may recall a warning or a declined agreement.
    subject_kind = None if title else _find_other_kind(document.subject_sentences, SUBJECT_KINDS)
    if declarations and (subject_kind is None or any(map(is_explicit, declarations))):
        return Finding("dismissal", declarations[0].passages)
    if subject_kind:
        return subject_kind
    if title and not find_mention(patterns.RESIGNATION, document.message_sentences):
        return Finding("dismissal", title.passages)
    return _find_other_kind(document.body_sentences, BODY_KINDS) or _resolve_doubt(document)


def _ends_other_contract(sentences: Sequence[Sentence]) -> bool:
    """Return true for the end of a lease or subscription, and for the employee's own notice."""
    if find_mention(patterns.OWN_RESIGNATION, sentences):
        return True
    terminations = [sentence for sentence in sentences if sentence.contains(patterns.DISMISSAL_HINT)]
    names_other_contract = find_mention(patterns.OTHER_CONTRACT, terminations) is not None
    return names_other_contract and not find_mention(patterns.EMPLOYMENT_CONTEXT, sentences)


def _find_other_kind(sentences: Sequence[Sentence], kinds: KindPatterns) -> Finding[DocumentKind] | None:
    for kind, pattern in kinds.items():
        if mention := find_mention(pattern, sentences):
            return Finding(kind, mention.passages)
    return None


def _resolve_doubt(document: Document) -> Finding[DocumentKind]:
    if hint := find_mention(patterns.DISMISSAL_HINT, document.sentences + document.enclosure_sentences):
        return Finding("dismissal", hint.passages)
    if _is_personal_message(document):
        return Finding("dismissal", [])
    confidences = [word.confidence for segment in document.segments for word in segment.line.words]
    is_read_clearly = bool(confidences) and fmean(confidences) >= MIN_CONFIDENCE_FOR_OTHER
    return Finding("other" if is_read_clearly else "dismissal", [])


def _is_personal_message(document: Document) -> bool:
    """A text message can dismiss in any words, so their absence proves nothing."""
    return not document.is_letter and find_mention(patterns.ADDRESSEE, document.sentences) is not None
