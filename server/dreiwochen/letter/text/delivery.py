"""How the letter was sent, and whether it claims to need no signature (§ 623 BGB)."""

import re

from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Flags, Passage
from dreiwochen.letter.text.mentions import Mention, find_mention_outside, find_mentions
from dreiwochen.letter.text.patterns import Pattern, compile_phrases
from dreiwochen.letter.text.sentences import join_segments

_CHANNEL = r"(?:e ?mail|mail|(?:tele)?fax|whats ?app|sms)\b"
_BY_CHANNEL = rf"(?:per|via|by|als|mit) {_CHANNEL}"
ADVANCE_COPY = compile_phrases(
    rf"(?:vorab|zusätzlich|in advance|advance copy) (?:\w+ ){{0,3}}{_BY_CHANNEL}",
    rf"{_BY_CHANNEL} (?:\w+ )?(?:vorab|voraus|in advance)",
    rf"{_BY_CHANNEL} (?:und|sowie|and) (?:\w+ ){{0,2}}(?:post|bote"
    r"|einschreiben|einwurf|brief|courier|registered)",
    rf"(?:post|boten?|einschreiben) (?:und|sowie) {_BY_CHANNEL}",
)
# In the head: "Per E-Mail an: ...".
DELIVERY_NOTE = compile_phrases(rf"(?:(?:nur|ausschließlich|versand|zustellung|sent|only) )*{_BY_CHANNEL}")
_ELECTRONICALLY = (
    rf"(?:{_BY_CHANNEL}|elektronisch\b|digital\b|electronically|über das \w*portal"
    r"|in (?:elektronischer|digitaler) form|auf (?:elektronischem|digitalem) wege?)"
)
_THIS_LETTER = (
    r"(?:(?:diese[s]?|die|das) (?:\w*schreiben|kündigung|dokument|mitteilung)|this (?:letter|notice))"
)
DELIVERY_STATEMENT = compile_phrases(
    rf"{_THIS_LETTER} … (?:nur|ausschließlich|allein|lediglich|only|solely) {_ELECTRONICALLY}",
    rf"{_THIS_LETTER} … {_ELECTRONICALLY} (?:zugestellt|übermittelt|versandt|versendet|zu\b|only)",
    rf"(?:zustellung|versand|übermittlung) (?:\w+ ){{0,3}}{_ELECTRONICALLY}",
    rf"(?:erhalten sie|sie erhalten) {_THIS_LETTER} (?:\w+ )?{_ELECTRONICALLY}",
    r"(?:mit )?dieser? (?:e ?mail|sms|whats ?app)|this e ?mail",
    r"von meinem \w+ (?:\w+ )?gesendet|gesendet (?:von|mit) |sent from my",
    r"kein\w? (?:\w+ )?(?:postversand|papierform|original per post)|no (?:hard|paper) copy",
)
# The clause is about a payslip, a reference or the employee's reply.
OTHER_DOCUMENT = compile_phrases(
    r"\w*(?:abrechnung|bescheinigung|zeugnis|daten\b)|agentur|(?:senden|schicken|bestätigen) sie\b"
)
MAIL_HEADER = re.compile(
    r"(?:von|an|cc|from|to)(?::| (?:mich|me)\b| .*@)|(?:gesendet|sent)\b.*\d:\d\d"
    r"|.*\b20\d\d,? (?:um |at )?\d?\d:\d\d"
)
MESSENGER_LABEL = re.compile(
    r"(?:online|zuletzt online.*|zul\. online.*|nachricht(?: schreiben)?"
    r"|imessage|sms|whatsapp|zugestellt|gelesen"
    r"|heute|gestern|posteingang|antworten|allen antworten|weiterleiten|inbox|reply|forward)"
)
# A message's time stands alone or at the end of its last line.
TIME_STAMP = re.compile(r"(?<!\bum )(?<!bis )(?<!- )(?<![\d:-])[0-2]?\d:[0-5]\d(?: \S{1,2})?$")
FAX_HEADER = compile_phrases(r"\d\d:\d\d … (?:fax\b|s \d+/\d+)", r"faxnachricht")
MIN_INTERFACE_SIGNS_IN_LETTER = 2

SIGNATURE_SUBSTITUTE = compile_phrases(
    r"ohne (?:\w+ )?unterschrift (?:\w+ )?(?:gültig|wirksam|rechts)|gültig ohne unterschrift",
    r"(?:bedarf|benötigt|trägt|enthält) (?:\w+ ){0,2}keiner? (?:\w+ )?unterschrift",
    r"unterschrift (?:\w+ ){0,2}nicht (?:erforderlich|notwendig|nötig)",
    r"(?:elektronisch|digital) (?:signiert|unterschrieben|unterzeichnet)",
    r"(?:elektronische|digitale)\w? signatur",
    r"maschinell erstellt|docusign|adobe sign",
    r"(?:electronically|digitally) signed|signed (?:electronically|digitally)|without (?:a )?signature",
)


def find_delivery_flags(document: Document) -> Flags:
    flags: Flags = {}
    advance_copy = _find_statement(ADVANCE_COPY, document)
    if advance_copy:
        flags["is_advance_electronic_copy"] = advance_copy.passages
    electronic = _find_interface(document) or ([] if advance_copy else _find_delivery_wording(document))
    if electronic:
        flags["is_electronic_delivery"] = electronic
    substitute = _find_statement(SIGNATURE_SUBSTITUTE, document)
    if substitute:
        flags["has_signature_substitute"] = substitute.passages
    return flags


def _find_interface(document: Document) -> list[Passage]:
    """Return the labels that a mail program, messenger or fax machine puts around a message."""
    signs = [
        segment
        for segment in document.segments
        if MAIL_HEADER.match(segment.text)
        or MESSENGER_LABEL.fullmatch(segment.text)
        or TIME_STAMP.search(segment.line.text)
    ]
    if len(signs) < (MIN_INTERFACE_SIGNS_IN_LETTER if document.is_letter else 1):
        signs = [segment for segment in document.head if FAX_HEADER.match(segment.text)]
    return [Passage(segment.page_index, segment.line) for segment in signs]


def _find_delivery_wording(document: Document) -> list[Passage]:
    for mention in find_mentions(DELIVERY_NOTE, (join_segments([segment]) for segment in document.head)):
        if mention.start == 0:
            return mention.passages
    statement = _find_statement(DELIVERY_STATEMENT, document)
    return statement.passages if statement else []


def _find_statement(pattern: Pattern, document: Document) -> Mention | None:
    return find_mention_outside(pattern, document.sentences, OTHER_DOCUMENT)
