"""A reason in words that no pattern lists, recognised by its position and its grammatical subject."""

from collections.abc import Iterator, Sequence

from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mentions
from dreiwochen.letter.text.patterns import NEGATION, compile_phrases
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalReason

# Anything shorter is a stray piece of a line.
MIN_WORDS_IN_CAUSE = 4

CAUSAL_PHRASE = compile_phrases(
    r"(?:wegen|aufgrund|infolge|angesichts|weil|da|due to|because)\b.{3,160}?"
    r"(?=,|$| (?:kündig|müssen|muss|sehen|beenden?|zum \d))"
)
CONSEQUENCE = compile_phrases(r"(?:deshalb|daher|deswegen|darum|aus diesem grunde?|therefore)\b")
SALUTATION_CLAUSE = compile_phrases(
    r"(?:sehr geehrte|liebe|werte|hallo|guten|moin|servus|hi\b|dear)[^,!]*[,!]? ?"
)

EMPLOYEE = compile_phrases(r"(?:sie|ihnen|du|dich|dir|you)\b")
EMPLOYEES_ACT = compile_phrases(
    r"(?:sie (?:haben|sind|wurden|waren|fehl|halten|kamen|kommen)|(?:haben|sind|wurden|kamen|kommen) sie\b)",
    r"du (?:hast|bist|warst|kommst)|(?:hast|bist|warst) du\b|(?:sie|du)\b … (?:haben|hast)$|you \w+ed\b",
)
# Something ends, shrinks or moves.
CHANGE = compile_phrases(
    NEGATION,
    r"zu wenig|weniger|künftig|in zukunft|ab (?:dem )?(?:\d|sofort|nächst)|(?:wird|werden)\b … \w+t\b",
    r"läuft\b … aus\b|endet\b|beenden|übern[ei]|cutting|is being",
)
# These sentences concern the procedure, a free decision or courtesy, not a reason under § 1 KSchG.
FORMALITY = compile_phrases(
    r"probezeit|wartezeit|\w*(?:kündig|frist|vollmacht|verhältnis)|(?:ihre?n?|deine?n?) \w*vertrag|bgb\b",
    r"(?:arbeits|aufhebungs|änderungs)vertrag|vertragsänderung|angebot|einigung|\w*rat\b|vertretung|wichtige",
    r"uns (?:\w+ ){0,3}(?:entschieden|entschlossen)|entscheidung|decided|regret|überlegt",
    r"leicht|schwer|leid\b",
    r"\w*(?:gespräch|gesprochen)|besprochen|erfahren|gebeten|schreiben|brief|passt|zusammenarbeit|erwartung",
    r"bei uns (?:\w+ )?(?:beschäftigt|tätig|angefangen)|bei uns\W*$|dank|treu|zeugnis|urlaub|freigestellt",
    r"\w+amt\b|zustimmung|zugestimmt|mandant|vertreten|trennen|trennung",
)


def classify_cause(
    sentences: Sequence[Sentence], declarations: Sequence[Mention]
) -> Finding[DismissalReason] | None:
    """A cause is conduct if the employee did it, and operational if it does not involve the employee."""
    for cause, is_linked in _find_causes(sentences, declarations):
        if FORMALITY.search(cause.text):
            continue
        if EMPLOYEES_ACT.search(cause.text):
            return Finding("conduct", cause.passages)
        if not EMPLOYEE.search(cause.text) and (is_linked or CHANGE.search(cause.text)):
            return Finding("operational", cause.passages)
    return None


def _find_causes(
    sentences: Sequence[Sentence], declarations: Sequence[Mention]
) -> Iterator[tuple[Mention, bool]]:
    """Yield each possible cause, nearest first, and whether a word like "weil" marks it as one."""
    if not declarations or declarations[0].sentence not in sentences:
        return
    declaration = declarations[0].sentence
    for phrase in find_mentions(CAUSAL_PHRASE, [declaration]):
        yield phrase, True
    for distance, sentence in enumerate(reversed(sentences[: sentences.index(declaration)])):
        salutation = SALUTATION_CLAUSE.match(sentence.text)
        cause = Mention(sentence, salutation.end() if salutation else 0, len(sentence.text))
        if len(cause.text.split()) >= MIN_WORDS_IN_CAUSE:
            yield cause, distance == 0 and declaration.contains(CONSEQUENCE)
