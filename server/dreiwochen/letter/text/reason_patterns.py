"""The wording of the reasons for a dismissal: named, described, or only suggested by its topic."""

import re

from dreiwochen.letter.text.patterns import compile_phrases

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
    r"|fertigung|lager|restaurant|café|salon|hotel|büro|bereich"
    r"|sparte|firma|einrichtung|station|pflege|küche|stelle|gesellschaft|haltung|team|gruppe)"
)
_JOB = r"(?:arbeitsplatz|arbeitsplätze|stelle\b|position|aufgaben|tätigkeit|funktion|beschäftigungsbedarf)"
_BUSINESS = r"\w*(?:auftrag|aufträge|umsatz|umsätze|kunde|nachfrage|förder|finanzierung|auslastung|projekt)"
CLOSURE = (
    r"\w*(?:stilllegung|stillgelegt|stillzulegen|schließung|verlagerung|auslagerung|ausgliederung)",
    r"(?:geschäfts|betriebs|praxis)(?:aufgabe|einstellung|auflösung)|insolvenz|liquidat",
    rf"{_UNIT}\b(?! (?:bleibt|ist vom|war)) … (?:schließ(?:en|e|t)\b"
    r"|geschlossen\b(?! \w*vertrag)|eingestellt|einstellen|einzustellen)",
    rf"{_UNIT}\b … (?:aufge(?:ben|geben)|aufzugeben|verlager|aufgelöst|aufzulösen|zusammengelegt|verkleiner)",
    rf"{_UNIT}\b … (?:aufzuheben|abgeschafft|abzuschaffen|verlegt|zu streichen|nicht (?:weiter|fort)\w*führ)",
    r"(?:schließen?|schließt|geben?|einstellung|aufgabe"
    rf"|auflösung) (?:wir |ich )?(?:unser|mein|d)\w+ {_UNIT}",
    rf"geben? (?:wir |ich )?(?:unser|mein|d)\w* {_UNIT}|zusammenlegung"
    r"|stellen? (?:wir |ich )?(?:den|unseren|meinen) betrieb|aus altersgründen",
    rf"legen? (?:wir |ich )?\w+ {_UNIT}\b.{{0,40}} still\b",
    r"closure|clos(?:e|ing) (?:down )?(?:our|the)|is closing",
)
JOB_LOSS = (
    rf"{_JOB} … (?:entfällt|entfallen|weg(?:ge)?fall|wegfällt"
    r"|gestrichen|fällt|abgebaut|nicht mehr (?:be|gibt))",
    rf"{_JOB} … (?:gibt es nicht|übernommen|übertragen|automatisiert|extern|vergeben|verteilt|eingespart)",
    rf"(?:entfällt|entfallen|fällt|fallen\b) … {_JOB}|wegfall",
    r"(?:keine?|mangels) (?:\w+ ){0,2}(?:\w*beschäftigungs|einsatz)(?:möglichkeit|bedarf)"
    r"|keine (?:\w+ )?freie stelle",
    r"(?:folge|anschluss)(?:einsatz|auftrag|projekt)|einsatzende",
    r"kein\w? (?:bedarf|verwendung)|(?:arbeitsplatz|stelle) (?:existiert|besteht)\b … nicht mehr",
    r"(?:um|re)strukturier|(?:neu|re|um)organisation|neuausrichtung|neuordnung|rationalisier|automatisierung",
    r"(?:personal|stellen)(?:abbau|reduzier|streichung)"
    r"|(?:personal|stellen) … (?:abbauen|abzubauen|reduzier)",
    r"fremdvergabe|ausgelagert|outsourc|externen dienstleister|einspar|sparmaßnahm|kostengründ|kostendruck",
    r"sozialauswahl|sozialplan|interessenausgleich|unternehmerische\w? entscheidung",
    r"restructuring|reorgani[sz]ation|downsiz|(?:position|role) … (?:eliminated|no longer)",
)
LACK_OF_WORK = (
    r"auftrags(?:lage|mangel|rückg|einbr|verlust|situation)"
    r"|umsatz(?:rückg|einbr|einbuß|verlust)|arbeitsmangel",
    r"(?:keine?|wenig|fehlend|ausbleibend|mangels|rückläufig"
    r"|sinkend|gesunken|rückgang|verlust|nicht genug)\w* "
    rf"(?:\w+ )?(?:{_BUSINESS}|arbeit\b|gäste)",
    rf"{_BUSINESS} … (?:verloren|zurückgegangen|eingebrochen|weggebrochen|gesunken|ausgelaufen|gestoppt)",
    rf"{_BUSINESS} … (?:reich(?:en|t)\b … nicht|abgesprungen|storniert|ausbleib|ausgeblieben|abgemeldet)",
    r"(?:wirtschaftlich|finanziell)e\w? (?:lage|situation|schwierigkeit|entwicklung)",
)
DESCRIBED_OPERATIONAL = compile_phrases(*CLOSURE, *JOB_LOSS, *LACK_OF_WORK)
DESCRIBED_CONDUCT = compile_phrases(
    r"abmahnung|abgemahnt|ermahnung|fehlverhalten|(?:ihres|deines) verhaltens",
    r"(?:ihr|dein) verhalten (?:am|ist)",
    r"\w*(?:pflicht|vertrags)(?:verletzung|verst|widrig)|\w*pflicht\w* … verletzt|verstoß|vorfall|vorfälle",
    r"unentschuldigt|ohne entschuldigung|ferngeblieben|fernbleiben",
    r"nicht (?:\w+ ){0,3}(?:erschienen|gekommen|angetreten)|eingeräumt",
    r"verspät|zu spät|unpünktlich|\w*verweiger|geweigert|eigenmächtig",
    r"selbstbeurlaub|missachte|unerlaubt|unbefugt",
    r"\w*diebstahl|gestohlen|entwendet|\w*betrug|unterschlag|untreue|manipul|fälsch|gefälscht|vorgetäuscht",
    r"straftat|aus der kasse|falsch (?:\w+ )?(?:erfasst|abgerechnet|gestempelt|eingetragen|angegeben)",
    r"beleidig|beschimpf|bedroh|tätlich|geschlagen|angeschrien|belästig|mobbing|betriebsfrieden",
    r"alkohol|[a-z]{2}trunken|drogen|konkurrenztätigkeit|(?:vertraulich|geheim)\w* … weitergegeben",
    r"vertrauens(?:bruch|verhältnis|verlust|basis|grundlage)",
    r"schlechtleistung|verdachts?(?:kündigung| de[rs])",
    r"breach of|theft|fraud|(?:written|prior|previous) warning|unexcused|violat",
)
DESCRIBED_PERSONAL = compile_phrases(
    r"\w*erkrankung|krankheits(?:zeiten|tage|ausfälle)|(?:gesundheits|zukunfts)prognose|gesundheitszustand",
    r"(?<!unentschuldigten\s)(?<!unentschuldigte\s)(?<!unentschuldigter\s)fehlzeiten",
    r"eingliederungsmanagement|seit (?:\S+ ){1,4}(?:arbeitsunfähig|krank\b|krankgeschrieben|erkrankt)",
    r"keinen? (?:gültigen? )?(?:führerschein|fahrerlaubnis|arbeitserlaubnis|aufenthaltstitel)",
    r"(?:dauer|lang|durchgehend|ununterbrochen|häufig"
    r"|anhaltend)\w* (?:\w+ )?(?:arbeitsunfähig|krank\b|krankgeschrieben|erkrankt)",
    r"(?:betriebs|amts)ärztlich\w+ … nicht mehr|gesundheitlich\w* … nicht mehr|leistungsunfähig",
    r"(?:entzug|entziehung|verlust|ablauf) … (?:fahrerlaubnis|führerschein|approbation|zulassung|lizenz)",
    r"(?:fahrerlaubnis|führerschein|arbeitserlaubnis|aufenthaltstitel|aufenthaltserlaubnis)"
    r" … (?:entzogen|verloren|abgelaufen|erloschen|nicht|kein)",
    r"(?:fehlende|mangelnde)\w? (?:\w+ )?(?:eignung|arbeitserlaubnis)|freiheitsstrafe|inhaftier|haftstrafe",
    r"persönlichen voraussetzungen|exmatrikul|(?:untersuchungs|straf)haft|berufsverbot|tätigkeitsverbot",
    r"long term (?:illness|sickness)|work permit",
)

# Single words that suggest a reason only where the letter explains itself.
SUGGESTED_OPERATIONAL = compile_phrases(
    r"\w*(?:kosten|preise|umsatz|umsätze|auftrag(?:geber|s)"
    r"|aufträge|nachfrage|verluste|mittel\b|budget|krise)",
    r"sparen|rückläufig|rückgang|verkleiner|reduzier|streichen|gestrichen|abbau|dicht\b|schließen|aufgeben",
    r"ruhestand|in rente|saniert|umbau|nachfolger|verkauft|verkauf\b|fusion|konzern",
    r"zentral|künftig|bedarf\b|saison|auslast|konjunktur",
    r"kundschaft|gäste|nichts los|hören? (?:wir |ich )?auf\b|aufhören|\w*(?:pacht|miet)vertrag|halten können",
    r"wirtschaftlich|finanzi|digitalisier|umstellung|überkapazität|unrentabel|rentier|lohnt|läuft nicht",
    r"costs?\b|funding|economic|market|headcount|revenue",
)
SUGGESTED_PERSONAL = compile_phrases(
    r"\w*(?:ärztlich|arzt\b|allergie|eignung|tauglich)|attest|gesundheit|krankheit|krank\b",
    r"ausfallzeit|genesung|leidensgerecht|seit (?:ihrem|deinem) \w*unfall|\w+kenntnisse|qualifikation",
    r"führerschein|fahrerlaubnis|fahrverbot|visum|sicherheitsüberprüfung",
    r"\w*erlaubnis … (?:entzogen|widerrufen)",
    r"krankgeschrieben|erkrankt\b|arbeitsunfähig(?!keitsbesch)|erwerbsminder",
    r"(?:können sie|kannst du|sie können) … nicht mehr … (?:arbeiten|ausüben|heben|fahren)",
    r"zuverlässigkeit|\w*prüfung … nicht bestanden|dürfen (?:wir )?sie nicht",
    r"nicht (?:mehr )?(?:einsetzen dürfen|in der lage)|illness|health",
)
SUGGESTED_CONDUCT = compile_phrases(
    r"verhalten|(?:an)?weisung|beschwer[dt]|vorw[uü]rf|verschlafen",
    r"schon wieder|wiederholt|trotz (?:mehr|aller)|fehler",
    r"ohne (?:\w+ )?(?:erlaubnis|genehmigung|absprache|abmeldung)|beschädig|gelogen|täusch|äußerungen",
    r"hinnehmbar|hinnehmen|dulden|umgangston",
    r"behaviou?r|falsif|repeated",
)
# Before an immediate dismissal, any account of what the employee did is an accusation.
ACCUSATION = compile_phrases(
    r"(?:haben sie|sie haben|hast du|du hast|(?:weil|da|dass) (?:sie|du)|you \w+ed)\b",
    r"(?:sind sie|sie sind|sie wurden|du bist) (?:am \d|heute|gestern)",
    r"am \d\S* (?:\w+ ){0,2}(?:sind sie|bist du)",
    r"wegen\b(?! (?:eines )?wichtige)|(?:nach|aufgrund) (?:ihre|deine)(?!r anhörung)",
    r"(?:in|bei) (?:ihre[rm]|deine[rm]|ihnen|dir)\b … (?:gefunden|festgestellt|entdeckt)",
    r"(?:anlass|grund) (?:\w+ )?(?:ist|sind|war)\b",
)
EXPLANATION = compile_phrases(r"(?<!wichtigem\s)grund\b|gründe\b|anlass|hintergrund|begründ|ursache|reason")

# "Nicht aus verhaltensbedingten Gründen", "Verhaltensbedingte Gründe liegen nicht vor"
DENIAL = compile_phrases(r"(?:nicht|nichts|kein\w{0,2}|weder|not|no) (?:(?:aus|auf|mit|in|an|wegen) )?$")
DENIED_CLOSURE = compile_phrases(r"nicht (?:geschlossen|eingestellt)$")
TRAILING_DENIAL = re.compile(
    r"\w* (?:\w+ )?(?:liegen|liegt|spielen|spielt|bestehen|hat) (?:\w+ ){0,2}(?:nicht|keine)"
)
HYPOTHESIS = compile_phrases(r"(?:sollte\w*|falls|wenn|sofern|(?:im|für den) falle?|if|should)\b")
# Standard advice that uses the words of a reason: "Ein Verstoß gegen die Meldepflicht ...".
ADVICE = compile_phrases(
    r"sperrzeit|arbeitslosengeld|meldepflicht|meldung|agentur für arbeit|stillschweigen|verschwiegenheit",
    r"arbeitsagentur|geschäftsgeheimnisse\w* … (?:bleib|verboten|untersagt)|^bitte\b|(?:sie|du) bitte\b",
)
