"""What a dismissal says about the works council or an equivalent staff body."""

from collections.abc import Sequence

from dreiwochen.letter.text.findings import Flags
from dreiwochen.letter.text.mentions import (
    Mention,
    find_affirmed_mention,
    find_mention,
    find_mentions,
    mention_sentence,
)
from dreiwochen.letter.text.patterns import NEGATION, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

COUNCIL = compile_phrases(
    r"\w*(?:betriebs|personal)r[aä]t(?:e?s|e)?\b",
    r"(?:betriebsrats|personalrats)(?:anhörung|beteiligung)",
    r"(?:mitarbeiter|mitarbeitenden|personal|arbeitnehmer|betriebs)vertretung|mav\b|br\b|sprecherausschuss",
    r"102 (?:abs \d )?betrvg",
    r"(?:works|staff) council",
)
NO_COUNCIL = compile_phrases(
    r"kein\w{0,2} (?:\w+ )?(?:betriebsrat|personalrat|\w+vertretung)",
    r"mangels (?:\w+ )?betriebsrat|betriebsratslos",
    r"(?:\w+rat|\w+vertretung) (?:besteht|existiert|gibt es) (?:\w+ ){0,5}nicht",
    r"(?:\w+rat|\w+vertretung) haben wir nicht|nicht (?:eingerichtet|errichtet)",
    r"nicht (?:besteht|existiert|vorhanden|gebildet|gewählt)",
    r"keiner (?:\w+ )?(?:gewählt|besteht|existiert|vorhanden|gebildet)",
    r"no works council|not have a works council",
)
HEARING = compile_phrases(
    r"angehört|gehört\b|\w*anhörung|anzuhören|anhören|beteiligt|\w*beteiligung|einbezogen|mitgewirkt",
    r"mitbestimmung|mitwirkung|mitberatung|erörter|eingebunden|gewahrt|einvernehmen|benehmen|abgestimmt",
    r"beraten|befasst|vorgelegt|kenntnis (?:ge)?setz|mitgeteilt|102 (?:abs \d )?betrvg",
    r"verfahren … (?:durchgeführt|abgeschlossen|eingehalten)",
    r"unterricht|informier|information|heard|consult|hearing|informed",
)
# Any answer, silence included, shows that the council was asked.
RESPONSE = compile_phrases(
    r"zugestimmt|stimmte|zustimmung|widersproch|widerspr[ua]ch|bedenken|einwände|einwendungen|stellung",
    r"geäußert|äußerung|äußern|verstreichen|verstrichen|abgelaufen",
    r"einverstanden|gebilligt|kenntnis genommen|consent|agreed|approved|object",
)
OBJECTION = compile_phrases(r"widersproch|widerspr[ua]ch(?!slos|sfrist|srecht)|object(?:ed|ion)")
SILENCE = compile_phrases(r"verstr[ei]{1,2}chen|abgelaufen|verzichtet")
STILL_TO_COME = compile_phrases(
    r"nach(?:geholt|holen|träglich|zuholen)|holen wir",
    r"(?:wird|werden|soll) (?:\w+ ){0,10}(?:angehört|anhören|beteilig\w+"
    r"|informier\w+|unterricht\w+|erfolgen|eingeholt|setzen)"
    r"\b(?! worden)",
    r"erfolgt (?:noch|in kürze|zeitnah|umgehend|anschließend|parallel|im anschluss)|läuft noch",
    r"will be (?:\w+ )?(?:heard|consulted|informed)",
)
# Also said of the council's answer ("auf eine Stellungnahme verzichtet") and of the job.
OMISSION = compile_phrases(
    r"unterblieb|verzichtet|entbehrlich|entfällt|abgesehen|versäumt|steht (?:\w+ )?aus"
)
HELD = compile_phrases(r"angehört|gehört\b|beteiligt|unterrichtet|informiert|erfolgt\b")
# The employee was heard, or may turn to the council, or the council only gets a copy.
OTHER_ROLE = compile_phrases(
    r"(?:wurden sie|sie wurden|haben wir sie|wir haben sie)\b … (?:\w*gehört|informiert|unterrichtet)",
    r"ihrer? anhörung",
    r"wenden|einspruch|im beisein|in anwesenheit|erhält (?:\w+ )?(?:kopie|abschrift|durchschrift)",
)
CONTINUATION = compile_phrases(r"(?:er|sie hat|diese[r]?|das gremium|seine|ihre stellungnahme|it)\b")


def find_works_council_flags(sentences: Sequence[Sentence]) -> Flags:
    flags: Flags = {}
    follows_council = False
    for sentence in sentences:
        council = find_mention(COUNCIL, [sentence])
        is_about_council = council is not None or (follows_council and CONTINUATION.match(sentence.text))
        follows_council = council is not None
        if not is_about_council or sentence.contains(NO_COUNCIL):
            continue
        if council:
            flags.setdefault("mentions_works_council", council.passages)
        for field_name in _classify_statement(sentence):
            flags.setdefault(field_name, mention_sentence(sentence).passages)
    if "works_council_hearing_not_held" in flags:
        flags.pop("mentions_works_council_hearing", None)
    return flags


def _classify_statement(sentence: Sentence) -> list[str]:
    if sentence.contains(OTHER_ROLE):
        return []
    hearings = list(find_mentions(HEARING, [sentence]))
    is_denied = bool(hearings) and all(_is_hearing_denied(hearing) for hearing in hearings)
    is_omitted = sentence.contains(OMISSION) and not find_affirmed_mention(HELD, [sentence])
    if is_denied or is_omitted or sentence.contains(STILL_TO_COME):
        return ["works_council_hearing_not_held"]
    objection = find_affirmed_mention(OBJECTION, [sentence])
    if objection and not SILENCE.search(objection.clause):
        return ["mentions_works_council_hearing", "mentions_works_council_objection"]
    return ["mentions_works_council_hearing"] if hearings or sentence.contains(RESPONSE) else []


def _is_hearing_denied(hearing: Mention) -> bool:
    """In "hat in der Anhörung keine Bedenken geäußert" the negation belongs to the response."""
    return NEGATION.search(hearing.clause) is not None and RESPONSE.search(hearing.clause) is None
