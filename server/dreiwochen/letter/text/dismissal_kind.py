"""Whether a dismissal is ordinary, immediate, both, or comes with an offer of altered terms."""

from collections.abc import Sequence

from dreiwochen.letter.text.altered_terms import find_altered_terms
from dreiwochen.letter.text.declarations import DATED_NOTICE, is_threat
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mention_outside, find_mentions
from dreiwochen.letter.text.options import is_chosen
from dreiwochen.letter.text.patterns import CONTRACT, JOB_SEEKING_ADVICE, NEGATION, compile_phrases
from dreiwochen.letter.text.procedure import WINDING_UP
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind

IMMEDIATE = compile_phrases(
    r"fristlos\w*|626 (?:abs \d )?bgb|sofortige\w? kündigung",
    # "Außerordentlich" also means "very": "die außerordentlich hohen Kosten", "Ihr außerordentlicher Fleiß".
    r"(?<!\bde[mnrs]\s)(?<!\bdie\s)(?<!\beiner\s)außerordentlich\b(?! (?:bedauer|leid|schwer|dank))",
    r"außerordentliche\w?(?= (?:\w+ ){0,4}\w*(?:kündigung|beendigung)|\W*$)",
    r"ohne (?:einhalt\w+ (?:einer|der) )?(?:kündigungs)?frist",
    r"without notice|extraordinar|summar(?:y|ily)|for (?:good )?cause",
)
EARLIER_NOTICE = compile_phrases(r"(?:\w+ ){0,3}kündigung vom \d")
# Also said of a release from work or a power of attorney, so it counts only in a declaration.
IMMEDIATE_EFFECT = compile_phrases(
    r"mit sofortiger wirkung|(?:ab|per|zu|endet) sofort|ab heute|aus wichtigem grund",
    r"(?:mit dem|zum) heutigen tag|endet (?:\w+ )?mit (?:dem )?zugang|immediate effect|effective immediately",
)
RELEASE = compile_phrases(r"frei(?:gestellt|stell|\b)|released|leave")
DISMISSAL_WORD = compile_phrases(r"\w*kündig|beend|endet|entlass|terminat", CONTRACT)
PLAINLY_ORDINARY = compile_phrases(
    r"(?:ordentlich|fristgerecht|fristgemäß)(?:\b(?! unkündbar)|e kündigung\b)"
)
NEGATED_OR_PAST = compile_phrases(NEGATION, r"(?:bereits|schon|hatten?|weil|kündigung vom)\b")
ORDINARY = compile_phrases(
    r"ordentlich|fristgerecht|fristgemäß|nächst(?:en)? ?(?:möglich|zulässig|termin)",
    r"frühest(?:en)? ?(?:möglich|zulässig)",
    r"unter (?:einhaltung|wahrung)|mit (?:der )?(?:gesetzliche|vertragliche|tarifliche)\w \w*frist",
    r"ordinar|with (?:due )?notice|(?:next|earliest) (?:possible|permissible)|notice period",
)
FALLBACK = compile_phrases(
    r"hilfsweise|vorsorglich|ersatzweise|für den fall|sollte|falls|umgedeutet|zugleich|zusätzlich|jedenfalls",
    r"sicherheitshalber|zur sicherheit|und auch|sowie|gleichzeitig",
    r"spätestens|alternativ|precaution|in the event|should",
)
FALLBACK_END = compile_phrases(
    r".{0,160}?\b(?:(?:zum|per|mit ablauf des) (?:\d|ende|nächst)|mit (?:\w+ ){1,5}\w*frist\b)|\W*\d\d?\."
)
PHASE_OUT = compile_phrases(r"auslauffrist")
DISMISSAL_TOPIC = compile_phrases(r"\w*kündig|^hilfsweise|termination|dismissal", ORDINARY)


def find_dismissal_kind(document: Document, declarations: Sequence[Mention]) -> Finding[DismissalKind]:
    if altered_terms := find_altered_terms(document.message_sentences):
        return Finding("altered_terms", altered_terms.passages)

    declared = [mention.sentence for mention in declarations]
    on_topic = declared + [
        sentence
        for sentence in document.message_sentences
        if sentence.contains(DISMISSAL_TOPIC) and not sentence.contains(JOB_SEEKING_ADVICE)
    ]
    titles = [sentence for sentence in on_topic if sentence in document.subject_sentences]
    immediate = _find_immediacy(declared, titles, on_topic)
    if immediate is None:
        ordinary = find_mention(ORDINARY, on_topic)
        return Finding("ordinary", ordinary.passages if ordinary else [])

    fallback = _find_fallback(on_topic) or _find_second_dismissal(declared)
    if fallback:
        return Finding("extraordinary_with_ordinary_fallback", immediate.passages + fallback.passages)
    return Finding("extraordinary", immediate.passages)


def _find_immediacy(
    declared: Sequence[Sentence], titles: Sequence[Sentence], on_topic: Sequence[Sentence]
) -> Mention | None:
    if _find_ordinary_wording(declared) and not find_mention(FALLBACK, declared):
        # A letter that dismisses "ordentlich" may well discuss the immediate dismissal elsewhere.
        on_topic = [*declared, *titles]
    # Beside a declaration, "sonst kündigen wir fristlos" is only a threat.
    statements = [sentence for sentence in on_topic if not (declared and is_threat(sentence))]
    for mention in find_mentions(IMMEDIATE, statements):
        is_recalled = mention.sentence not in titles and EARLIER_NOTICE.match(mention.text_after.lstrip())
        if is_chosen(mention) and not (declared and is_recalled):
            return mention
    sentences = [*declared, *titles]
    effects = find_mentions(IMMEDIATE_EFFECT, sentences)
    return next((effect for effect in effects if _is_effect_of_dismissal(effect, sentences)), None)


def _is_effect_of_dismissal(effect: Mention, sentences: Sequence[Sentence]) -> bool:
    """Return false for "Wir kündigen zum 31. März und widerrufen ab sofort Ihre Prokura"."""
    rest = IMMEDIATE_EFFECT.sub("", effect.clause).removeprefix("und zwar")
    if RELEASE.search(rest) or (PLAINLY_ORDINARY.search(rest) and not FALLBACK.search(rest)):
        return False
    if FALLBACK.match(effect.text_after.lstrip(" ,")):
        return True
    others = list(sentences[: sentences.index(effect.sentence)])
    if len(rest.split()) > 1 and not DISMISSAL_WORD.search(rest):
        others.append(effect.sentence)
    return not (_find_ordinary_wording(others) or find_mention(DATED_NOTICE, others))


def _find_ordinary_wording(declared: Sequence[Sentence]) -> Mention | None:
    mention = find_mention_outside(PLAINLY_ORDINARY, declared, NEGATED_OR_PAST)
    return mention if mention and is_chosen(mention) else None


def _find_second_dismissal(declared: Sequence[Sentence]) -> Mention | None:
    """Return the ordinary dismissal of "Wir kündigen fristlos und fristgerecht zum 31. März"."""
    mention = _find_ordinary_wording(declared)
    return mention if mention and FALLBACK_END.match(mention.text_after.lstrip()) else None


def _find_fallback(sentences: Sequence[Sentence]) -> Mention | None:
    """Return the words with which an immediate dismissal adds an ordinary one."""
    for mention in find_mentions(FALLBACK, sentences):
        # "Urlaub sowie Gehalt rechnen wir zum 31. Januar ab"
        if WINDING_UP.search(mention.text_before) and not DISMISSAL_WORD.search(mention.text_before):
            continue
        option = ORDINARY.search(mention.text_after) or FALLBACK_END.match(mention.text_after.lstrip())
        if option and not PHASE_OUT.search(mention.text_after[: option.end() + 1]):
            return Mention(mention.sentence, mention.start, mention.end + option.end())
    return None
