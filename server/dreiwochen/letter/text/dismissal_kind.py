"""Whether a dismissal is ordinary, immediate, both, or comes with an offer of altered terms."""

from collections.abc import Sequence

from dreiwochen.letter.text.declarations import is_threat
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mentions
from dreiwochen.letter.text.patterns import Pattern, compile_phrases
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalKind

IMMEDIATE = compile_phrases(
    r"fristlos\w*|626 (?:abs \d )?bgb",
    r"außerordentlich\w*\b(?! (?:bedauer|leid|schwer|einsatz|engag|leistung|dank))",
    r"ohne (?:einhaltung (?:einer|der) )?(?:kündigungs)?frist",
    r"without notice|extraordinar|summar(?:y|ily)|for (?:good )?cause",
)
# Also said of a release from work, so it counts only in a declaration.
IMMEDIATE_EFFECT = compile_phrases(
    r"mit sofortiger wirkung|(?:ab|per|endet) sofort|aus wichtigem grund|(?:mit dem|zum) heutigen tag",
    r"immediate effect|effective immediately",
)
RELEASE = compile_phrases(r"frei(?:gestellt|stell|\b)|released|leave")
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
FALLBACK_DATE = compile_phrases(r".{0,160}?\b(?:zum|per|mit ablauf des) (?:\d|ende)|\W*\d\d?\.")
PHASE_OUT = compile_phrases(r"auslauffrist")
ALTERED_TERMS = compile_phrases(
    r"änderungskündigung|änderungsangebot",
    r"(?:biete|angebot) … (?:geänderten|neuen|veränderten|folgenden|anderen) \w*(?:bedingungen|konditionen)",
    r"(?:biete|angebot) … (?:fortzusetzen|fortzuführen|fortsetzung|weiter(?:zu)?(?:beschäftig|arbeiten))",
    r"(?:mit|zu) (?:den )?(?:ver|ge)änderten \w*bedingungen",
    r"angebot … unter (?:dem )?vorbehalt|unter (?:dem )?vorbehalt … (?:annehmen|anzunehmen)",
    r"biete … neuen (?:arbeits)?vertrag",
    r"offer … (?:continue|amended|altered|changed|new terms)",
)
DISMISSAL_TOPIC = compile_phrases(r"\w*kündig|^hilfsweise|termination|dismissal", ORDINARY)

# The letter names an option only to waive, reserve or deny it.
WAIVER = compile_phrases(
    r"abgesehen|absehen|sehen?\b … ab[.,]|verzicht|vorbehalten|behalten? (?:wir|ich|uns|mir)",
    r"rechtfertig|obwohl|anstelle|statt\b|(?:waeren?|sind|bin)\b … berechtigt|haetten?\b|könnten?\b",
    r"bedauer\w+ (?:dies|das|es)\w* (?:\w+ )?außerordentlich",
)
DENIAL_BEFORE = compile_phrases(r"(?:nicht|keine|not|no) (?:\w+ )?$")
DENIAL_IN_CLAUSE = compile_phrases(
    r"(?:nicht|keine?) (?:\w+ ){0,3}(?:möglich|in betracht|anbieten)|abgelehnt|nicht angenommen",
    r"scheidet (?:\w+ )?aus|ausgeschlossen|besteht (?:\w+ )?nicht",
)


def find_dismissal_kind(document: Document, declarations: Sequence[Mention]) -> Finding[DismissalKind]:
    altered_terms = _find_chosen_option(ALTERED_TERMS, document.message_sentences)
    if altered_terms:
        return Finding("altered_terms", altered_terms.passages)

    declared = [mention.sentence for mention in declarations]
    on_topic = declared + [each for each in document.message_sentences if each.contains(DISMISSAL_TOPIC)]
    # Beside a declaration, "sonst kündigen wir fristlos" is only a threat.
    statements = [sentence for sentence in on_topic if not (declared and is_threat(sentence))]
    immediate = _find_chosen_option(IMMEDIATE, statements) or _find_immediate_effect(declared)
    if immediate is None:
        ordinary = find_mention(ORDINARY, on_topic)
        return Finding("ordinary", ordinary.passages if ordinary else [])

    fallback = _find_fallback(on_topic)
    if fallback:
        return Finding("extraordinary_with_ordinary_fallback", immediate.passages + fallback.passages)
    return Finding("extraordinary", immediate.passages)


def _find_chosen_option(pattern: Pattern, sentences: Sequence[Sentence]) -> Mention | None:
    for mention in find_mentions(pattern, sentences):
        is_denied = DENIAL_BEFORE.search(mention.text_before) or DENIAL_IN_CLAUSE.search(mention.clause)
        if not is_denied and not WAIVER.search(mention.clause):
            return mention
    return None


def _find_immediate_effect(declared: Sequence[Sentence]) -> Mention | None:
    mentions = find_mentions(IMMEDIATE_EFFECT, declared)
    return next((mention for mention in mentions if not RELEASE.search(mention.clause)), None)


def _find_fallback(sentences: Sequence[Sentence]) -> Mention | None:
    """Return the words with which an immediate dismissal adds an ordinary one."""
    for mention in find_mentions(FALLBACK, sentences):
        option = ORDINARY.search(mention.text_after) or FALLBACK_DATE.match(mention.text_after.lstrip())
        if option and not PHASE_OUT.search(mention.text_after[: option.end()]):
            return Mention(mention.sentence, mention.start, mention.end + option.end())
    return None
