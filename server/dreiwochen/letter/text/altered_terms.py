"""The offer to go on working on other terms, which makes a dismissal an Änderungskündigung (§ 2 KSchG)."""

from collections.abc import Sequence

from dreiwochen.letter.text.mentions import Mention, find_mentions, reject_sentences
from dreiwochen.letter.text.options import DENIAL, is_chosen
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.sentences import Sentence

ALTERED_TERMS = compile_phrases(
    r"änderungskündigung|änderungsangebot|mit (?:der|dieser) \w*änderung einverstanden",
    r"(?:biete|angebot) … (?:geänderten|neuen|veränderten|folgenden|anderen) \w*(?:bedingungen|konditionen)",
    r"(?:biete|angebot) … (?:fortzusetzen|fortzuführen|fortsetzung|weiter(?:zu)?(?:beschäftig|arbeiten))",
    r"(?:mit|zu) (?:den )?(?:ver|ge)änderten \w*bedingungen",
    r"angebot … unter (?:dem )?vorbehalt|unter (?:dem )?vorbehalt … (?:annehmen|anzunehmen)",
    r"biete … (?:neuen (?:arbeits)?vertrag|(?:einen?|die) (?:tätigkeit|stelle|position|arbeitsplatz) als\b)",
    r"offer … (?:continue|amended|altered|changed|new terms)",
)
# What is offered is not the job with this employer after the notice period.
OTHER_OFFER = compile_phrases(
    r"transfergesellschaft|erwerber|biete … bis dahin",
    r"(?:biete\w*|angebot) … an (?:\w+ ){1,2}(?:altersv[eo]r|\w*versicherung\b)",
)
QUESTION = compile_phrases(r"ob (?:wir|ich|eine?)\b[^,]*$")
REFUSAL = compile_phrases(DENIAL, r"gibt es (?:\w+ ){0,2}nicht|ausgeschlagen|geprüft")
SUBORDINATE_CLAUSE = compile_phrases(r"(?:weil|da|wenn|falls|sofern|sollte\w*|wird)\b")


def find_altered_terms(sentences: Sequence[Sentence]) -> Mention | None:
    mentions = find_mentions(ALTERED_TERMS, reject_sentences(OTHER_OFFER, sentences))
    return next((mention for mention in mentions if is_chosen(mention) and not _is_ruled_out(mention)), None)


def _is_ruled_out(offer: Mention) -> bool:
    """Return true for "Eine Möglichkeit, Sie zu geänderten Bedingungen zu beschäftigen, besteht nicht"."""
    refusal = REFUSAL.search(offer.text_after)
    is_refused = refusal is not None and not SUBORDINATE_CLAUSE.search(offer.text_after[: refusal.start()])
    return is_refused or QUESTION.search(offer.text_before) is not None
