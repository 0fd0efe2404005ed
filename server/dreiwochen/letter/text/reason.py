"""The reason that a dismissal names, or else the one whose cues weigh most."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from dreiwochen.letter.text.causes import classify_cause, is_employees_act
from dreiwochen.letter.text.declarations import is_threat
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mentions, mention_sentence, reject_sentences
from dreiwochen.letter.text.other_contracts import EMPLOYMENT
from dreiwochen.letter.text.patterns import Pattern, compile_phrases
from dreiwochen.letter.text.procedure import ADVICE, FORMALITY, WINDING_UP
from dreiwochen.letter.text.reason_cues import CONDUCT, OPERATIONAL, PERSONAL, ReasonCues
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind, DismissalReason

TERM_WEIGHT = 3
TOPIC_AND_EVENT_WEIGHT = 2
HINT_WEIGHT = 1

# Of several named reasons, the first wins.
CUES: dict[DismissalReason, ReasonCues] = {
    "operational": OPERATIONAL,
    "conduct": CONDUCT,
    "personal": PERSONAL,
}
# The reason that wins a tie comes first. A letter about an illness also says that no other job is free.
ORDINARY_PRIORITY: Sequence[DismissalReason] = ("personal", "operational", "conduct")
IMMEDIATE_PRIORITY: Sequence[DismissalReason] = ("conduct", "personal", "operational")

EXPLANATION = compile_phrases(
    r"(?<!wichtigem\s)grund\b|gründe\b|anlass|hintergrund|begründ|ursache|beruht|reason"
)
CAUSAL_WORD = compile_phrases(r"(?:wegen|aufgrund|infolge|mangels|weil|da|nachdem|daher|deshalb|sodass)\b")
HYPOTHESIS = compile_phrases(r"(?:sollte\w*|falls|wenn|sofern|(?:im|für den) falle?|if|should)\b")
SENDER = compile_phrases(r"(?:ich|meine?[mnrs]?|inhaber\w*)\b")
ADDRESSEE_PRONOUN = compile_phrases(r"(?:sie|ihnen|ihre?[mnrs]?|du|dich|dir|deine?[mnrs]?)\b")
DISMISSING_CLAUSE = compile_phrases(r"(?:kündigen?|beenden?) (?:wir|ich)\b.*")

# "Als Ärztin", "als Verkäuferin im Verkauf"
JOB_TITLE = compile_phrases(r"\w*(?:verhältnis|vertrag|anstellung) als (?:\w+ ){0,2}$")

# "Nicht aus verhaltensbedingten Gründen", "Verhaltensbedingte Gründe liegen nicht vor"
DENIAL = compile_phrases(
    r"(?:nicht|nichts|kein\w{0,2}|weder|not|no) (?:(?:aus|auf|mit|in|an|wegen) (?:ihre[mr] |your )?)?$",
    r"(?:nichts mit|weder) (?:\w+ ){1,2}(?:oder|noch) (?:\w+ ){0,2}$",
)
LACK = compile_phrases(r"kein\w{0,2} $")
TRAILING_DENIAL = re.compile(
    r"\w* (?:\w+ )?(?:liegen|liegt|spielen|spielt|bestehen|hat) (?:\w+ ){0,2}(?:nicht|keine)"
)


@dataclass(frozen=True)
class Cue:
    mention: Mention
    weight: int


def find_reason(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], kind: DismissalKind
) -> Finding[DismissalReason] | None:
    statements = [each for each in reject_sentences(ADVICE, sentences) if not _is_hypothetical(each)]
    is_immediate = kind.startswith("extraordinary")
    explanations = _select_explanations(statements, declarations)
    return (
        _find_named_reason(statements)
        or _weigh_cues(statements, explanations, IMMEDIATE_PRIORITY if is_immediate else ORDINARY_PRIORITY)
        or classify_cause(statements, declarations, is_immediate)
    )


def _is_hypothetical(sentence: Sentence) -> bool:
    return HYPOTHESIS.match(sentence.text) is not None and is_threat(sentence)


def _select_explanations(sentences: Sequence[Sentence], declarations: Sequence[Mention]) -> list[Sentence]:
    """A letter explains itself up to its declaration, and later where it says "Grund"."""
    declared = {declaration.sentence for declaration in declarations}
    last_index = next(
        (index for index, sentence in enumerate(sentences) if sentence in declared), len(sentences)
    )
    return [
        sentence
        for index, sentence in enumerate(sentences)
        if index <= last_index or sentence.contains(EXPLANATION)
    ]


def _find_named_reason(sentences: Sequence[Sentence]) -> Finding[DismissalReason] | None:
    for reason, cues in CUES.items():
        for sentence in sentences:
            if _is_applicable(reason, sentence) and (mention := _find_cue_word(cues.name, sentence)):
                return Finding(reason, mention.passages)
    return None


def _weigh_cues(
    sentences: Sequence[Sentence], explanations: Sequence[Sentence], priority: Sequence[DismissalReason]
) -> Finding[DismissalReason] | None:
    cues_by_reason = {
        reason: [
            cue
            for sentence in sentences
            if _is_applicable(reason, sentence)
            for cue in _find_cues(CUES[reason], sentence, is_explanation=sentence in explanations)
        ]
        for reason in priority
    }
    reason = max(priority, key=lambda each: sum(cue.weight for cue in cues_by_reason[each]))
    strongest = max(cues_by_reason[reason], key=lambda cue: cue.weight, default=None)
    return Finding(reason, strongest.mention.passages) if strongest else None


def _find_cues(cues: ReasonCues, sentence: Sentence, is_explanation: bool) -> Iterator[Cue]:
    if term := _find_cue_word(cues.term, sentence):
        yield Cue(term, TERM_WEIGHT)
    if sentence.contains(FORMALITY) or (sentence.contains(WINDING_UP) and not is_explanation):
        return
    # "Sie haben die Filiale zu früh geschlossen" tells of no closure.
    if cues is OPERATIONAL and is_employees_act(sentence.text):
        return
    event = _find_cue_word(cues.event, sentence)
    if event and _has_topic(cues.topic, sentence) and not _is_about_contract(event):
        yield Cue(mention_sentence(sentence), TOPIC_AND_EVENT_WEIGHT)
    if is_explanation and (hint := _find_cue_word(cues.hint, sentence)):
        yield Cue(hint, HINT_WEIGHT)


def _has_topic(topic: Pattern, sentence: Sentence) -> bool:
    """The phrase "kein Fehlverhalten" denies a term, but "kein Führerschein" states a lack."""
    is_lacking = any(LACK.search(mention.text_before) for mention in find_mentions(topic, [sentence]))
    return is_lacking or _find_cue_word(topic, sentence) is not None


def _is_about_contract(event: Mention) -> bool:
    """Return true for "Ihr Arbeitsverhältnis mit unserer Firma wird aufgelöst"."""
    return EMPLOYMENT.search(event.clause) is not None and not CAUSAL_WORD.search(event.clause)


def _is_applicable(reason: DismissalReason, sentence: Sentence) -> bool:
    """The employer's own illness is no reason in the employee's person."""
    cause = DISMISSING_CLAUSE.sub("", sentence.text)
    return reason != "personal" or bool(ADDRESSEE_PRONOUN.search(cause)) or not SENDER.search(cause)


def _find_cue_word(pattern: Pattern, sentence: Sentence) -> Mention | None:
    for mention in find_mentions(pattern, [sentence]):
        is_denied = DENIAL.search(mention.text_before) or TRAILING_DENIAL.match(mention.text_after)
        if not (is_denied or JOB_TITLE.search(mention.text_before)):
            return mention
    return None
