"""Whether a document is a dismissal. Doubt selects a dismissal, because its deadline is running."""

from collections.abc import Sequence
from statistics import fmean

from dreiwochen.letter.text import document_kind_patterns as patterns
from dreiwochen.letter.text.declarations import is_explicit, is_threat
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.endings import find_endings
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.fixed_terms import find_early_end, find_expiry
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mention_outside, reject_sentences
from dreiwochen.letter.text.other_contracts import is_about_other_contract, names_only_other_contract
from dreiwochen.letter.text.patterns import JOB_SEEKING_ADVICE, Pattern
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
    "other": patterns.CONTINUATION,
}
SUBJECT_KINDS: KindPatterns = BODY_KINDS | {
    "termination_agreement": patterns.AGREEMENT_TITLE,
    "warning": patterns.WARNING_TITLE,
    "other": patterns.OTHER_TITLE,
}
# A kind tolerates a terminating sentence only with this wording.
EXPLANATIONS: KindPatterns = {
    "termination_agreement": patterns.MUTUAL,
    "resignation_confirmation": patterns.OWN_WISH,
    "warning": patterns.THREAT,
    "fixed_term_end": patterns.FIXED_TERM_END,
    "other": patterns.THIRD_PERSON,
}
EXCLUSIONS: KindPatterns = {
    "termination_agreement": patterns.DECLINED_AGREEMENT,
    "resignation_confirmation": patterns.EMPLOYERS_NOTICE,
    "fixed_term_end": patterns.EARLY_END,
}
KINDS_THAT_CITE_A_NOTICE = ("resignation_confirmation", "other")


def find_document_kind(document: Document, declarations: Sequence[Mention]) -> Finding[DocumentKind]:
    """Return another kind only if the document has its wording and no sentence contradicts it."""
    is_own_resignation = find_mention(patterns.OWN_RESIGNATION, document.message_sentences) is not None
    if is_own_resignation or is_about_other_contract(document, declarations):
        return Finding("other", [])

    title = find_mention(patterns.DISMISSAL_TITLE, document.subject_sentences)
    other_kind = _find_claimed_kind(document, has_dismissal_title=title is not None)
    if other_kind is None:
        evidence = next(iter(declarations), title)
        return Finding("dismissal", evidence.passages) if evidence else _resolve_doubt(document)
    contradiction = _find_contradiction(other_kind.value, document, declarations)
    return Finding("dismissal", contradiction.passages) if contradiction else other_kind


def _find_claimed_kind(document: Document, has_dismissal_title: bool) -> Finding[DocumentKind] | None:
    if has_dismissal_title:
        # An employer's confirmation often repeats the subject of the employee's notice.
        return _match_kind(document.message_sentences, {"resignation_confirmation": patterns.RESIGNATION})
    # The subject outranks the body, which may recall a warning or a declined agreement.
    # The lease that is not renewed is no fixed term of the job.
    body = _reject_other_objects(document.body_sentences)
    if kind := _match_kind(document.subject_sentences, SUBJECT_KINDS) or _match_kind(body, BODY_KINDS):
        return kind
    expiry = find_expiry(body)
    return Finding("fixed_term_end", expiry.passages) if expiry else None


def _match_kind(sentences: Sequence[Sentence], kinds: KindPatterns) -> Finding[DocumentKind] | None:
    for kind, pattern in kinds.items():
        if mention := find_mention(pattern, sentences):
            return Finding(kind, mention.passages)
    return None


def _find_contradiction(
    kind: DocumentKind, document: Document, declarations: Sequence[Mention]
) -> Mention | None:
    """Return wording that a document of `kind` would not contain, but a dismissal would."""
    has_title = _has_title(document, SUBJECT_KINDS[kind])
    for declaration in declarations:
        if not has_title or is_explicit(declaration) or not declaration.sentence.contains(EXPLANATIONS[kind]):
            return declaration

    for ending in find_endings(document.body_sentences):
        if not _is_ending_expected(ending, kind, document):
            return ending

    statements = [
        sentence
        for sentence in reject_sentences(JOB_SEEKING_ADVICE, document.body_sentences)
        if not is_threat(sentence)
    ]
    if kind == "fixed_term_end" and (early_end := find_early_end(statements)):
        return early_end
    job_statements = _reject_other_objects(statements)
    dated = find_mention_outside(patterns.DATED_DISMISSAL, job_statements, patterns.AVOIDED_DISMISSAL)
    if dated and kind not in KINDS_THAT_CITE_A_NOTICE:
        return dated
    if kind in EXCLUSIONS:
        return find_mention(EXCLUSIONS[kind], statements)
    return None if has_title else find_mention(patterns.CUTOFF_DATE, job_statements)


def _reject_other_objects(sentences: Sequence[Sentence]) -> list[Sentence]:
    return [sentence for sentence in sentences if not names_only_other_contract(sentence)]


def _has_title(document: Document, title: Pattern) -> bool:
    return find_mention(title, document.subject_sentences) is not None


def _is_ending_expected(ending: Mention, kind: DocumentKind, document: Document) -> bool:
    if kind in ("resignation_confirmation", "fixed_term_end"):
        return True
    if kind == "other":
        return _has_title(document, patterns.REFERENCE_TITLE)
    # A dismissal may offer an agreement in passing, so only a title makes any end an agreed one.
    is_contract = kind == "termination_agreement" and _has_title(document, patterns.AGREEMENT_TITLE)
    return is_contract or ending.sentence.contains(EXPLANATIONS[kind])


def _resolve_doubt(document: Document) -> Finding[DocumentKind]:
    if hint := find_mention(patterns.DISMISSAL_HINT, document.sentences + document.enclosure_sentences):
        return Finding("dismissal", hint.passages)
    confidences = [word.confidence for segment in document.segments for word in segment.line.words]
    is_read_clearly = bool(confidences) and fmean(confidences) >= MIN_CONFIDENCE_FOR_OTHER
    return Finding("other" if is_read_clearly and _has_other_purpose(document) else "dismissal", [])


def _has_other_purpose(document: Document) -> bool:
    """An employer can dismiss in any words, so the absence of the known ones is not enough."""
    if not document.is_letter:
        return find_mention(patterns.ADDRESSEE, document.sentences) is None
    if _has_title(document, patterns.ROUTINE_TITLE):
        return True
    sentences = document.message_sentences
    if find_mention(patterns.EMPLOYMENT_CONTEXT, sentences):
        return False
    return bool(find_mention(patterns.CUSTOMER_TOPIC, sentences)) or not find_mention(
        patterns.FAREWELL, sentences
    )
