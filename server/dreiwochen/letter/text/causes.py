"""A reason in words that no pattern lists, recognised by its position and its grammatical subject."""

from collections.abc import Iterator, Sequence

from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.mentions import Mention, find_mentions, mention_sentence
from dreiwochen.letter.text.patterns import NEGATION, compile_phrases
from dreiwochen.letter.text.procedure import FORMALITY, WINDING_UP
from dreiwochen.letter.text.sentences import Sentence
from dreiwochen.rules.facts import DismissalReason

# Anything shorter is a stray piece of a line.
MIN_WORDS_IN_CAUSE = 4

CAUSAL_PHRASE = compile_phrases(
    r"(?:wegen|aufgrund|infolge|angesichts|weil|da|due to|because|nach(?= (?:ihre|deine)))\b.{3,160}?"
    r"(?=,|$| (?:kündig|müssen|muss|sehen|beenden?|zum \d))"
)
LEADING_CLAUSE = compile_phrases(r"^.{20,}?(?=[,;] (?:(?:wir|ich) kündig|(?:deshalb|daher|darum) ))")
NOTICE = compile_phrases(r"\w*kündig")
CONSEQUENCE = compile_phrases(r"(?:deshalb|daher|deswegen|darum|aus diesem grunde?|therefore)\b")
_PARTICIPLE = r"(?<!zu\s)(?:\w*ge\w{3,}(?:t|en)|(?:be|ver|ent|zer|unter)(?!zu)\w{3,}(?:t|en)|\w+iert)"
_SIMPLE_PAST = (
    r"(?:(?!\w*(?:halt|arbeit|tret|start|acht)en|bitten|sollten|möchten)\w{3,}ten"
    r"|\w*(?:ließ|fuhr|kam|ging|nahm|blieb|schlug|schien|gab|warf|trank|schlief)en)"
)
# After the declaration, only a stated cause, a past act or a cutback tells of a reason.
STATED_CAUSE = compile_phrases(
    r"(?:(?<!wichtigem\s)grund|anlass|hintergrund) (?:\w+ ){0,3}(?:ist|sind|war)\b"
)
PAST_ACT = compile_phrases(
    r"(?:sie (?:haben|sind|wurden)|(?:haben|sind|wurden) sie|du hast|hast du)\b"
    rf" … {_PARTICIPLE}(?:\W*$|,| und)",
    rf"^(?:am|gestern|letzte|vergangene)\w* (?:\S+\s){{0,6}}{_SIMPLE_PAST} sie\b",
    rf"(?:dass|weil|da|was|nachdem) (?:sie|du)\b … {_PARTICIPLE} (?:haben|hast)\b",
)
# Praise and what the employee merely knows.
HARMLESS_ACT = compile_phrases(r"gehört|wissen|bemerkt|mitbekommen|erfahren|mitgeteilt|(?:gut|super|toll)\b")
CUTBACK = compile_phrases(
    r"nicht mehr|kaum\b|fehl(?:t|en) uns|abge(?:sagt|sprungen)|halbiert|gekürzt|zu wenig|weniger",
    r"künftig|in zukunft|ersetzt|verstorben|gesunken|schlecht\b",
    r"wird ab\b … von\b|fällt\b … weg\b",
)
SALUTATION_CLAUSE = compile_phrases(
    r"(?:sehr geehrte|liebe|werte|hallo|guten|moin|servus|hi\b|dear)[^,!]*[,!]? ?"
)

EMPLOYEE = compile_phrases(r"(?:sie|ihnen|du|dich|dir|you)\b")
EMPLOYEES_OWN = compile_phrases(r"(?:nach|wegen|aufgrund|in|bei) (?:ihre|deine)[mrs]?\b")
EMPLOYEE_AS_SUBJECT = compile_phrases(
    r"(?:sie (?:haben|sind|wurden|waren|fehl|halten|kamen|kommen)|(?:haben|sind|wurden|kamen|kommen) sie\b)",
    r"du (?:hast|bist|warst|kommst)|(?:hast|bist|warst) du\b|(?:sie|du)\b … (?:haben|hast)$|you \w+ed\b",
)
# Something ends, shrinks or moves.
CHANGE = compile_phrases(
    NEGATION,
    r"ab (?:dem )?(?:\d|sofort|nächst)|(?:wird|werden)\b … \w+t\b",
    r"läuft\b … aus\b|endet\b|beenden|übern[ei]|cutting|is being",
)
# These sentences concern the procedure, a free decision or courtesy, not a reason under § 1 KSchG.
NO_CAUSE = compile_phrases(
    FORMALITY,
    r"\w*(?:kündig|frist|verhältnis)|(?:ihre?n?|deine?n?) \w*vertrag|bgb\b",
    r"(?:arbeits|änderungs)vertrag|einigung|\w*(?:betriebs|personal)rat|vertretung|wichtige|ordentliche",
    r"uns (?:\w+ ){0,3}(?:entschieden|entschlossen)|entscheidung|decided|regret|überlegt",
    r"leicht|schwer|leid\b",
    r"\w*(?:gespräch|gesprochen)|besprochen|erfahren|gebeten|schreiben|brief",
    r"(?:ge)?passt|zusammenarbeit|erwartung",
    r"bei uns (?:\w+ ){0,3}(?:beschäftigt|tätig|angefangen)|bei uns\W*$|treu|urlaub|zeugnis|freigestellt",
    r"\w+amt\b|zustimmung|mandant|vertreten|trennen|trennung",
    r"möglichkeit|recht\b|informiert|hingewiesen|sie sind (?:\w+ )?seit\b … in unser",
)


def classify_cause(
    sentences: Sequence[Sentence], declarations: Sequence[Mention], is_immediate: bool
) -> Finding[DismissalReason] | None:
    """A cause is conduct if the employee did it, and operational if it does not involve the employee."""
    for cause, is_linked in _find_causes(sentences, declarations):
        if not cause.text or NO_CAUSE.search(cause.text):
            continue
        # Two of these make an accusation, whatever the grammar: "wegen Ihres Wutausbruchs".
        is_accusation = sum([is_immediate, is_linked, bool(EMPLOYEES_OWN.search(cause.text))]) >= 2
        is_act = PAST_ACT.search(cause.text) or EMPLOYEE_AS_SUBJECT.search(cause.text)
        if (is_accusation or is_act) and not HARMLESS_ACT.search(cause.text):
            return Finding("conduct", cause.passages)
        is_change = is_linked or CHANGE.search(cause.text) or CUTBACK.search(cause.text)
        if is_change and not (EMPLOYEE.search(cause.text) or EMPLOYEES_OWN.search(cause.text)):
            return Finding("operational", cause.passages)
    return None


def is_employees_act(text: str) -> bool:
    return PAST_ACT.search(text) is not None and not HARMLESS_ACT.search(text)


def _skip_salutation(sentence: Sentence, end: int) -> Mention:
    salutation = SALUTATION_CLAUSE.match(sentence.text, endpos=end)
    return Mention(sentence, salutation.end() if salutation else 0, end)


def _find_causes(
    sentences: Sequence[Sentence], declarations: Sequence[Mention]
) -> Iterator[tuple[Mention, bool]]:
    """Yield each possible cause, nearest first, and whether a word like "weil" marks it as one."""
    declared = (each.sentence for each in declarations)
    declaration = next(declared, None) or next((each for each in sentences if each.contains(NOTICE)), None)
    if declaration is None or declaration not in sentences:
        return
    for phrase in find_mentions(CAUSAL_PHRASE, [declaration]):
        yield phrase, True
    if declaration.contains(CONSEQUENCE) and (clause := LEADING_CLAUSE.match(declaration.text)):
        yield _skip_salutation(declaration, clause.end()), True
    for distance, sentence in enumerate(reversed(sentences[: sentences.index(declaration)])):
        cause = _skip_salutation(sentence, len(sentence.text))
        if len(cause.text.split()) >= MIN_WORDS_IN_CAUSE:
            yield cause, distance == 0 and declaration.contains(CONSEQUENCE)
    for distance, sentence in enumerate(sentences[sentences.index(declaration) + 1 :]):
        if sentence.contains(WINDING_UP):
            continue
        if sentence.contains(STATED_CAUSE):
            yield mention_sentence(sentence), True
        elif is_employees_act(sentence.text) or (distance == 0 and sentence.contains(CUTBACK)):
            yield mention_sentence(sentence), False
