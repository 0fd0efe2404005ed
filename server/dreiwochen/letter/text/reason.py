"""The reason that a dismissal names or describes."""

import re
from collections.abc import Sequence

from dreiwochen.letter.text.findings import Finding
from dreiwochen.letter.text.patterns import Pattern, compile_phrases
from dreiwochen.letter.text.sentences import (
    Mention,
    Sentence,
    find_mention,
    find_mentions,
    mention_sentence,
    reject_sentences,
)
from dreiwochen.rules.facts import DismissalKind, DismissalReason

NAMED_OPERATIONAL = compile_phrases(
    r"betriebsbedingt|witterungsbedingt|saisonbedingt|auftragsbedingt|insolvenzbedingt",
    r"(?:\w*betriebliche|\w*wirtschaftliche|organisatorische|finanzielle|strukturelle|unternehmerische)\w? "
    r"(?:(?:und|oder|sowie) \w+ )?(?:gründe|erfordernis|umstände|veränderung|notwendigkeit)",
    r"(?:operational|business|economic) (?:reasons|requirements|grounds)|redundan",
)
NAMED_CONDUCT = compile_phrases(
    r"verhaltensbedingt|in (?:ihrem|deinem) verhalten|misconduct|conduct related|your conduct"
)
NAMED_PERSONAL = compile_phrases(
    r"personenbedingt|krankheitsbedingt|in (?:ihrer|deiner) person\b|gesundheitlichen gründen",
    r"personal (?:reasons|grounds)",
)

_UNIT = (
    r"\w*(?:betrieb|filiale|standort|abteilung|werk|werkstatt|laden|praxis|geschäft|niederlassung|produktion"
    r"|fertigung|lager|restaurant|café|salon|hotel|büro|bereich|sparte|firma|einrichtung|station|pflege|küche)"
)
_JOB = r"(?:arbeitsplatz|arbeitsplätze|stelle\b|position|aufgaben|tätigkeit|funktion|beschäftigungsbedarf)"
_BUSINESS = r"\w*(?:auftrag|aufträge|umsatz|umsätze|kunde|nachfrage|förder|finanzierung|auslastung|projekt)"
CLOSURE = (
    r"\w*(?:stilllegung|stillgelegt|stillzulegen|schließung|verlagerung|auslagerung|ausgliederung)",
    r"(?:geschäfts|betriebs|praxis)(?:aufgabe|einstellung|auflösung)|insolvenz|liquidation",
    rf"{_UNIT}\b(?! (?:bleibt|ist vom|war)) … (?:schließ(?:en|e|t)\b|geschlossen\b(?! \w*vertrag)|eingestellt|einstellen|einzustellen)",
    rf"{_UNIT}\b … (?:aufge(?:ben|geben)|aufzugeben|verlager|aufgelöst|aufzulösen|zusammengelegt|verkleiner)",
    rf"(?:schließen?|schließt|geben?|einstellung|aufgabe|auflösung) (?:wir |ich )?(?:unser|mein|d)\w+ {_UNIT}",
    rf"geben? (?:wir |ich )?(?:unser|mein|d)\w* {_UNIT}|zusammenlegung|aus altersgründen",
    r"closure|clos(?:e|ing) (?:down )?(?:our|the)",
)
JOB_LOSS = (
    rf"{_JOB} … (?:entfällt|entfallen|weg(?:ge)?fall|wegfällt|gestrichen|fällt|abgebaut|nicht mehr (?:be|gibt))",
    rf"{_JOB} … (?:gibt es nicht|übernommen|übertragen|automatisiert|extern|vergeben|verteilt|eingespart)",
    rf"(?:entfällt|entfallen|fällt) … {_JOB}|wegfall",
    r"keine? (?:\w+ ){0,2}(?:\w*beschäftigungs|einsatz)(?:möglichkeit|bedarf)|keine (?:\w+ )?freie stelle",
    r"(?:um|re)strukturier|(?:neu|re|um)organisation|neuausrichtung|neuordnung|rationalisier|automatisierung",
    r"(?:personal|stellen)(?:abbau|reduzier|streichung)|(?:personal|stellen) … (?:abbauen|abzubauen|reduzier)",
    r"fremdvergabe|ausgelagert|outsourc|externen dienstleister|einspar|sparmaßnahm|kostengründ|kostendruck",
    r"sozialauswahl|sozialplan|interessenausgleich|unternehmerische\w? entscheidung",
    r"restructuring|reorgani[sz]ation|downsiz|(?:position|role) … (?:eliminated|no longer)",
)
LACK_OF_WORK = (
    r"auftrags(?:lage|mangel|rückg|einbr|verlust|situation)|umsatz(?:rückg|einbr|einbuß|verlust)|arbeitsmangel",
    rf"(?:keine?|wenig|fehlend|ausbleibend|mangels|rückläufig|sinkend|gesunken|rückgang|verlust|nicht genug)\w* "
    rf"(?:\w+ )?(?:{_BUSINESS}|arbeit\b|gäste)",
    rf"{_BUSINESS} … (?:verloren|zurückgegangen|eingebrochen|weggebrochen|gesunken|ausgelaufen|gestoppt)",
    r"(?:wirtschaftlich|finanziell)e\w? (?:lage|situation|schwierigkeit|entwicklung)",
)
DESCRIBED_OPERATIONAL = compile_phrases(*CLOSURE, *JOB_LOSS, *LACK_OF_WORK)
DESCRIBED_CONDUCT = compile_phrases(
    r"abmahnung|abgemahnt|ermahnung|fehlverhalten|(?:ihres|deines) verhaltens|(?:ihr|dein) verhalten (?:am|ist)",
    r"\w*(?:pflicht|vertrags)(?:verletzung|verst|widrig)|\w*pflicht\w* … verletzt|verstoß|vorfall|vorfälle",
    r"unentschuldigt|ohne entschuldigung|ferngeblieben|fernbleiben|nicht (?:\w+ ){0,3}(?:erschienen|gekommen|angetreten)|eingeräumt",
    r"verspät|zu spät|unpünktlich|\w*verweiger|geweigert|eigenmächtig|selbstbeurlaub|missachte|unerlaubt|unbefugt",
    r"\w*diebstahl|gestohlen|entwendet|\w*betrug|unterschlag|untreue|manipul|fälsch|gefälscht|vorgetäuscht",
    r"straftat|aus der kasse|falsch (?:\w+ )?(?:erfasst|abgerechnet|gestempelt|eingetragen|angegeben)",
    r"beleidig|beschimpf|bedroh|tätlich|geschlagen|angeschrien|belästig|mobbing|betriebsfrieden",
    r"alkohol|betrunken|drogen|konkurrenztätigkeit|(?:vertraulich|geheim)\w* … weitergegeben",
    r"vertrauens(?:bruch|verhältnis|verlust|basis|grundlage)|schlechtleistung|verdachts?(?:kündigung| de[rs])",
    r"breach of|theft|fraud|(?:written|prior|previous) warning|unexcused|violat",
)
DESCRIBED_PERSONAL = compile_phrases(
    r"\w*erkrankung|krankheits(?:zeiten|tage|ausfälle)|(?:gesundheits|zukunfts)prognose|gesundheitszustand",
    r"(?<!unentschuldigten\s)(?<!unentschuldigte\s)(?<!unentschuldigter\s)fehlzeiten|eingliederungsmanagement",
    r"(?:dauer|lang|durchgehend|ununterbrochen|häufig|anhaltend)\w* (?:\w+ )?(?:arbeitsunfähig|krank|erkrankt)",
    r"(?:betriebs|amts)ärztlich\w+ … nicht mehr|gesundheitlich\w* … nicht mehr|leistungsunfähig",
    r"(?:entzug|entziehung|verlust|ablauf) … (?:fahrerlaubnis|führerschein|approbation|zulassung|lizenz)",
    r"(?:fahrerlaubnis|führerschein|arbeitserlaubnis|aufenthaltstitel|aufenthaltserlaubnis)"
    r" … (?:entzogen|verloren|abgelaufen|erloschen|nicht|kein)",
    r"(?:fehlende|mangelnde)\w? (?:\w+ )?(?:eignung|arbeitserlaubnis)|freiheitsstrafe|inhaftier|haftstrafe",
    r"long term (?:illness|sickness)|work permit",
)

# An accusation, whatever its subject: "Am 7. Januar haben Sie ...".
INCIDENT = compile_phrases(r"am \d\S* (?:\w+ ){0,2}(?:haben sie|hast du)|(?:sie haben|du hast) am \d")

# "Nicht aus verhaltensbedingten Gründen", "Verhaltensbedingte Gründe liegen nicht vor"
DENIAL = compile_phrases(r"(?:nicht|nichts|kein\w{0,2}|weder|not|no) (?:(?:aus|auf|mit|in|an|wegen) )?$")
TRAILING_DENIAL = re.compile(
    r"\w* (?:\w+ )?(?:liegen|liegt|spielen|spielt|bestehen) (?:\w+ ){0,2}(?:nicht|keine)"
)
# Standard advice that uses the words of a reason: "Ein Verstoß gegen die Meldepflicht ...".
ADVICE = compile_phrases(
    r"sperrzeit|arbeitslosengeld|meldepflicht|meldung|agentur für arbeit|stillschweigen|verschwiegenheit"
)

# The first match wins: a named reason outranks a described one.
REASONS: tuple[tuple[DismissalReason, Pattern], ...] = (
    ("operational", NAMED_OPERATIONAL),
    ("conduct", NAMED_CONDUCT),
    ("personal", NAMED_PERSONAL),
    # Before the operational reason: such a letter also says that no other job is free.
    ("personal", DESCRIBED_PERSONAL),
    ("operational", DESCRIBED_OPERATIONAL),
    ("conduct", DESCRIBED_CONDUCT),
)


def find_reason(sentences: Sequence[Sentence], kind: DismissalKind) -> Finding[DismissalReason] | None:
    statements = reject_sentences(ADVICE, sentences)
    for reason, pattern in REASONS:
        for mention in find_mentions(pattern, statements):
            if not _is_denied(mention):
                return Finding(reason, mention.passages)
    incident = find_mention(INCIDENT, statements) if kind.startswith("extraordinary") else None
    return Finding("conduct", mention_sentence(incident.sentence).passages) if incident else None


def _is_denied(mention: Mention) -> bool:
    return bool(DENIAL.search(mention.text_before) or TRAILING_DENIAL.match(mention.text_after))
