"""The sentences in which the sender terminates a contract here and now."""

from collections.abc import Sequence

from dreiwochen.letter.text.mentions import Mention, find_mentions
from dreiwochen.letter.text.patterns import CONDITION, CONTRACT, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

# "Wir kündigen an" announces something.
_NO_ANNOUNCEMENT = r"\b(?! (?:\w+ ){0,8}an[.,:])"
_COMPELLED = r"(?:müssen|muss|gezwungen|veranlasst|entschieden|entschlossen|beschlossen|bleibt|bedauern)\b"
# "Gilt dieses Schreiben als Kündigung zum ...", "Die Folge: Kündigung zum ..."
_NOMINAL_NOTICE = r"(?:als |(?<=:\s))(?:\w+ )?kündigung zum \d"
DECLARATION = compile_phrases(
    _NOMINAL_NOTICE,
    rf"(?:(?:wir|ich) )?(?:(?:auf(?:zu)?)?kündig(?:en|e|t)|entlassen?)(?: (?:wir|ich))?{_NO_ANNOUNCEMENT}",
    r"(?:dass|weshalb) (?:wir|ich)\b … beenden?\b",
    r"(?:die|unsere) (?:\w+ ){0,2}kündigung (?:\w+ ){0,3}(?:erfolgt|wird zum \d)",
    r"(?:wird|werden|bist|sind|ist)\b … (?:gekündigt|entlassen|gefeuert)\b",
    r"(?:sprechen?|erklären?|erteilen?) (?:wir|ich|ihnen|dir|hiermit)\b … \w*kündigung\b",
    r"\w*kündigung (?:\w+ ){0,3}(?:aussprechen|auszusprechen)",
    r"(?:erhalten sie|erhältst du|bekommst du) (?:\w+ ){0,3}(?:die|ihre|deine) (?:\w+ )?kündigung",
    rf"(?:beenden?|lösen?) (?:wir|ich)\b … {CONTRACT}",
    rf"{CONTRACT} … (?:beenden?|lösen?) (?:wir|ich)\b",
    rf"(?:wir|ich|und) (?:beenden?|lösen?)\b … {CONTRACT}",
    rf"{_COMPELLED} … {CONTRACT} … (?:beenden|aufzulösen|auflösen)",
    rf"{CONTRACT} … (?:sofort|fristlos|hiermit|von uns|arbeitgeberseitig) … (?:beendet|\w*gelöst)",
    r"(?:dies|brief|schreiben)\w* (?:\w+ ){0,2}(?:als|ist) (?:\w+ ){0,2}kündigung\b",
    r"hiermit (?:\w+ ){0,3}kündigung\b|kündigungsrecht … gebrauch",
    r"(?:we|i|hereby) (?:\w+ ){0,5}terminat(?:e|ing)\b",
    r"(?:is|are|will be) (?:\w+ ){0,2}(?:terminated|dismissed)",
    r"(?:give|giving|serve|serves as|constitutes) (?:\w+ ){0,3}notice",
    r"decided to end your|will terminate on",
)
# These words make a conditional sentence a declaration all the same.
PRECAUTION = compile_phrases(r"hilfsweise|vorsorglich(?! weise)|unwirksam|nicht bereits|precaution")
IMMEDIACY = compile_phrases(r"hiermit|hereby")
DATED_NOTICE = compile_phrases(
    r"(?:ge)?kündig(?:en|e|t)\b … zum (?:\d|ende|nächst)|zum \d … (?:ge)?kündig(?:en|e|t)\b", _NOMINAL_NOTICE
)
PRESENT_NOTICE = compile_phrases(
    r"^(?:wir|ich) kündigen?\b|(?:daher|deshalb|nun|nunmehr|zugleich|außerdem) kündigen?\b"
)
SUBJUNCTIVE = compile_phrases(r"(?:wuerden?|muessten?|haetten?|waeren?|werden wir|werde ich)\b")
# Mutual, planned, possible, past or denied: no declaration by this letter.
NO_DECLARATION = compile_phrases(
    r"einvernehm(?!en mit de)|mutual|beabsichtig|erwägen|um\b … zu vermeiden|ob (?:wir|ich)\b",
    r"kündigen sie\b|hiermit (?:\w+ ){0,3}(?:ihre|deine)r? kündigung|bestätige\w* … kündigung",
    r"(?:kann|können|könnten?|berechtigt) … (?:gekündigt|kündigen|beenden)",
    r"mit de[mr] (?:sie|du)\b … kündigen\W*$",
    r"gekündigt (?:haben|hast|hat|worden)|(?:haben sie|sie haben|hast|hat|hatten?)\b … gekündigt",
    r"(?:nicht|keine|not) (?:\w+ ){0,2}(?:\w*kündig|terminat)|kündigen? (?:\w+ ){0,4}nicht\W*$",
)
INTENTION = compile_phrases(r"(?:beabsichtig|erwägen|planen)\w* … zu kündigen$")
# "Hiermit erteile ich Ihnen eine Abmahnung und ..."
OTHER_ACT = compile_phrases(
    r"(?:hiermit|hereby) (?:\w+ ){0,4}(?:abmahnung|ab\b|warn|darauf (?:hin|aufmerksam))"
)


def find_declarations(sentences: Sequence[Sentence]) -> list[Mention]:
    """Return one mention for each sentence that declares a termination."""
    declarations: dict[Sentence, Mention] = {}
    for mention in find_mentions(DECLARATION, sentences):
        is_planned = INTENTION.search(mention.text_before + mention.text) is not None
        if not (is_planned or is_threat(mention.sentence) or NO_DECLARATION.search(mention.clause)):
            declarations.setdefault(mention.sentence, mention)
    return list(declarations.values())


def is_threat(sentence: Sentence) -> bool:
    """Return whether `sentence` depends on a condition, so that it terminates nothing yet."""
    is_immediate = sentence.contains(IMMEDIACY) and not sentence.contains(OTHER_ACT)
    is_dated = sentence.contains(DATED_NOTICE) and not sentence.contains(SUBJUNCTIVE)
    return sentence.contains(CONDITION) and not (is_immediate or is_dated or sentence.contains(PRECAUTION))


def is_explicit(declaration: Mention) -> bool:
    """Return whether `declaration` is a dismissal even under a heading that announces something else."""
    sentence = declaration.sentence
    return any(
        sentence.contains(pattern) for pattern in (IMMEDIACY, PRECAUTION, DATED_NOTICE, PRESENT_NOTICE)
    )
