"""The sentences that state the end of the job without declaring a termination in the usual words."""

from collections.abc import Sequence

from dreiwochen.letter.text.declarations import is_threat
from dreiwochen.letter.text.mentions import Mention, find_mention
from dreiwochen.letter.text.patterns import CONTRACT, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

_EMPLOYEE = r"(?:sie|dich|ihnen|dir)\b"
ENDING = compile_phrases(
    rf"{CONTRACT} … (?:ende[tn]\b|beendet|beenden|(?:auf)?gelöst|vorbei|zu ende|auslaufen|ends?\b|cease)",
    r"^(?:er|es) endet\b|(?:beenden?|lösen?) (?:wir |ich )?(?:ihn|es)\b … (?:zum|am) \d",
    rf"(?:endet|beenden?|heben?|lösen?)\b … {CONTRACT}",
    rf"(?:uns|mich)\b … von {_EMPLOYEE} (?:\w+ )?trennen|trennen? (?:wir uns|ich mich|sich unsere)",
    r"(?:wir|ich) trennen? (?:uns|mich)|scheide(?:n sie|st du)\b … aus\b",
    rf"{_EMPLOYEE} … (?:nur noch bis|nicht (?:mehr|weiter|länger))\b(?: … )? ?\w*beschäftig",
    r"(?:brauchs?t?|brauchen|musst|müssen)\b … nicht (?:mehr|wieder) (?:\w+ ){0,3}\w*(?:kommen|erscheinen)",
    r"(?:ihr|dein) letzter (?:arbeits)?tag|your last (?:working )?day|let you go",
    r"(?:bist|sind sie|sie sind)\b … (?:raus|gefeuert)\b|ist\b … schluss\b",
    rf"melden? (?:wir |ich )?{_EMPLOYEE} zum\b … ab\b",
)
# Denied, or the contract is only cited: "Laut Arbeitsvertrag endet die Schicht um 16 Uhr".
NO_ENDING = compile_phrases(
    r"nicht (?:zu )?(?:beenden|trennen)", rf"(?:nach|laut|gemäß) (?:\w+ )?{CONTRACT} endet d"
)
# The end that the contract itself sets, which a dismissal may bring forward.
AGREED_END = compile_phrases(
    r"(?:durch|aufgrund|wegen) (?:\w+ )?(?:befristung|fristablauf|zeitablauf)",
    r"ohnehin|eigentlich|regulär|wuerde",
)


def find_endings(sentences: Sequence[Sentence]) -> list[Mention]:
    """Return one mention for each sentence that states an unconditional end other than the agreed one."""
    statements = (each for each in sentences if not is_threat(each) and not each.contains(AGREED_END))
    mentions = (find_mention(ENDING, [sentence]) for sentence in statements)
    return [mention for mention in mentions if mention and not NO_ENDING.search(mention.clause)]
