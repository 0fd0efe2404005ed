"""Whether a document is a dismissal. Doubt selects a dismissal, because its deadline is running."""

from collections.abc import Sequence
from statistics import fmean

from dreiwochen.letter.text.declarations import is_explicit
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.patterns import EMPLOYMENT_CONTRACT, Pattern, compile_phrases
from dreiwochen.letter.text.sentences import Mention, Sentence, find_mention
from dreiwochen.rules.facts import DocumentKind

# Below this mean word confidence, missing dismissal wording proves nothing.
MIN_CONFIDENCE_FOR_OTHER = 75

EMPLOYMENT_CONTEXT = compile_phrases(
    EMPLOYMENT_CONTRACT,
    r"arbeits?suchend|agentur für arbeit|arbeitsagentur|arbeitszeugnis|resturlaub|probezeit",
)
OTHER_CONTRACT = compile_phrases(
    r"\w*miet(?:vertrag|verhältnis)|pacht|wohnung|eigenbedarf|abo(?:nnement)?\b|mitgliedschaft|mobilfunk",
    r"versicherungs(?:vertrag|schein)|girokonto|darlehen|\w*liefervertrag|tarif\b|kundennummer|tenancy|lease\b",
)
AGREEMENT_TITLE = compile_phrases(
    r"(?:aufhebungs|auflösungs|abwicklungs|beendigungs)(?:vertrag|vereinbarung)|einvernehmliche",
    r"(?:termination|separation|settlement) agreement",
)
AGREEMENT_STATEMENT = compile_phrases(
    r"(?:diese|folgende|beiliegende|beigefügte|anliegende)\w? (?:aufhebungs|auflösungs|abwicklungs)ver",
    r"(?:anbei|entwurf|bieten?|schlagen?)\b … (?:aufhebungs|auflösungs|abwicklungs)ver",
    r"(?:aufhebungs|auflösungs|abwicklungs)(?:vertrag|vereinbarung)\W*$",
    r"einvernehm\w+ … (?:end|beend|aufgehoben|aufgelöst|auflös|aufheb|aufzu)",
    r"(?:endet|beenden|lösen|heben)\b … einvernehm",
    r"(?:parteien|vertragspartner) (?:sind )?(?:sich )?(?:darüber )?einig",
    r"mutual (?:agreement|consent)|parties agree",
)
WARNING_TITLE = compile_phrases(
    r"abmahnung\b|ermahnung|verwarnung|(?:written|formal|final) warning|warning letter"
)
# A dismissal may recall a warning too, so the word alone is not enough in the body.
WARNING_STATEMENT = compile_phrases(
    r"abzumahnen|abmahnen|ermahnen?\b|mahnen? (?:wir|ich|sie|dich)\b … ab\b|hiermit … abgemahnt",
    r"(?:erteilen?|sprechen?|erhalten sie|bekommst|ist|als)\b … (?:abmahnung|ermahnung|verwarnung)\b",
    r"diese[r]? abmahnung|wiederholungsfall|arbeitsrechtliche\w? (?:konsequenzen|schritte|maßnahmen)",
    r"(?:written|formal|final) warning",
)
RESIGNATION = compile_phrases(
    r"eigenkündigung|kündigungsbestätigung",
    r"(?:bestätig\w+|eingang|erhalt) … (?:ihre|deine)r? (?:\w+ )?kündigung",
    r"(?:ihre|deine) (?:\w+ )?kündigung … (?:erhalten|eingegangen|zugegangen|bestätig|kenntnis)",
    r"(?:haben sie|sie haben|du hast|hast du) … gekündigt",
    r"your resignation",
)
FIXED_TERM_END = compile_phrases(
    r"\w*(?<!un)(?:befristet|befristung) … (?:endet|enden|läuft|ausl[aä]uf|ablauf|nicht verlänger)",
    r"(?:endet|läuft|ende|ablauf|auslaufen|beendigung) … (?:befristet|befristung|fristablauf|zeitablauf)",
    r"nichtverlängerung|zweckerreichung",
    r"\w*vertrag … nicht (?:\w+ )?verlänger",
    r"fixed term … (?:end|expire|not be)",
)
OTHER_TITLE = compile_phrases(
    r"(?:arbeits|zwischen|dienst)?zeugnis\W*$",
    r"(?:\w+)?(?:ab)?rechnung\b|arbeitsbescheinigung|arbeitsvertrag\W*$|einladung|bescheid|invoice",
)
OWN_RESIGNATION = compile_phrases(
    rf"kündige (?:\w+ ){{0,3}}meine?n? (?:\w+ ){{0,3}}(?:{EMPLOYMENT_CONTRACT})"
)
DISMISSAL_TITLE = compile_phrases(
    r"(?:betreff |betr |subject )?(?:\w+e ){0,3}(?:änderungs|probezeit)?kündigung\b(?! (?:\w+ )?(?:erhalten|bestätig))",
    r"(?:notice of )?(?:termination|dismissal)(?! agreement)",
)
DISMISSAL_HINT = compile_phrases(
    r"(?!an|ver|er|un)\w*kündig|entlass|gefeuert|terminat|dismiss",
    r"arbeits?suchend|trennen|nicht mehr (?:zu )?(?:kommen|beschäftigen)|letzter arbeitstag",
    rf"(?:{EMPLOYMENT_CONTRACT}) … (?:endet|beend)|beendigung",
)

KindPatterns = dict[DocumentKind, Pattern]
# The first match wins.
BODY_KINDS: KindPatterns = {
    "termination_agreement": AGREEMENT_STATEMENT,
    "resignation_confirmation": RESIGNATION,
    "warning": WARNING_STATEMENT,
    "fixed_term_end": FIXED_TERM_END,
}
SUBJECT_KINDS: KindPatterns = BODY_KINDS | {
    "termination_agreement": AGREEMENT_TITLE,
    "warning": WARNING_TITLE,
}


def find_document_kind(document: Document, declarations: Sequence[Mention]) -> Finding[DocumentKind]:
    sentences = document.message_sentences
    is_other_contract = find_mention(OTHER_CONTRACT, sentences) and not find_mention(
        EMPLOYMENT_CONTEXT, sentences
    )
    if is_other_contract or find_mention(OWN_RESIGNATION, sentences):
        return Finding("other", [])
    # The subject outranks the body, where a dismissal may recall a warning or a declined agreement.
    subject_kind = _find_other_kind(document.head_sentences, SUBJECT_KINDS)
    if declarations and (subject_kind is None or any(map(is_explicit, declarations))):
        return Finding("dismissal", declarations[0].passages)
    if subject_kind:
        return subject_kind
    title = find_mention(DISMISSAL_TITLE, document.head_sentences)
    if title and not find_mention(RESIGNATION, sentences):
        return Finding("dismissal", title.passages)
    body_kind = _find_other_kind(document.body_sentences, BODY_KINDS)
    if body_kind:
        return body_kind

    if any(OTHER_TITLE.match(segment.text) for segment in document.head):
        return Finding("other", [])
    hint = find_mention(DISMISSAL_HINT, document.sentences + document.enclosure_sentences)
    if hint:
        return Finding("dismissal", hint.passages)
    return Finding("other" if _is_read_clearly(document) else "dismissal", [])


def _find_other_kind(sentences: Sequence[Sentence], kinds: KindPatterns) -> Finding[DocumentKind] | None:
    for kind, pattern in kinds.items():
        mention = find_mention(pattern, sentences)
        if mention:
            return Finding(kind, mention.passages)
    return None


def _is_read_clearly(document: Document) -> bool:
    confidences = [word.confidence for segment in document.segments for word in segment.line.words]
    return bool(confidences) and fmean(confidences) >= MIN_CONFIDENCE_FOR_OTHER
