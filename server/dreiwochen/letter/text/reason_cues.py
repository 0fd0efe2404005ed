"""The word stems that point to each reason for a dismissal."""

from dataclasses import dataclass

from dreiwochen.letter.text.patterns import Pattern, compile_phrases


@dataclass(frozen=True)
class ReasonCues:
    # The legal category itself: "betriebsbedingt".
    name: Pattern
    # A word that means this reason wherever it stands: "Stellenabbau".
    term: Pattern
    # What a sentence is about ("Filiale") and what happens to it ("schließen"), in any order.
    topic: Pattern
    event: Pattern
    # The topics and events that are specific enough to count alone where the letter explains itself.
    hint: Pattern


_BUSINESS_FIGURES = (
    r"\w*(?:kosten|preise|umsatz|umsätze|auftrag(?:geber|s)|aufträge|nachfrage|verluste|mittel\b|budget)",
    r"\w*(?:auslast|belegung|finanzi|förder(?:ung|mittel)|zusch[uü]ss|ausschreibung|(?:pacht|miet)vertrag)",
    r"saison|kundschaft|gäste|wirtschaftlich|konzern|marktumfeld",
    r"nachfolger|\w+zahlen\b(?<!zuzahlen)(?<!bezahlen)",
    r"costs?\b|funding|economic|market|revenue",
)
_CUTBACKS = (
    r"\w*(?:rückläufig|rückgang|verkleiner|reduzier|verlager|zentralis|digitalis|zusammen(?:ge|zu)?leg)",
    r"spar(?:en|prog|kurs)|streich|gestrichen|ab(?:ge|zu)?bau|ab(?:ge|zu)?schaff|dicht\b|dichtmach",
    r"schließen|auf(?:ge|zu)?geben|aufhören|hören? (?:wir |ich )?auf\b|ruhestand|in rente|saniert|umbau",
    r"verkauf(?:t|en| de[rs]| unser\w+)\b|fusion|umstellung",
    r"künftig|nichts los|rentier|lohnt|läuft nicht|halten können",
)
OPERATIONAL = ReasonCues(
    name=compile_phrases(
        r"(?:betriebs|witterungs|saison|auftrags|insolvenz|konjunktur)bedingt|redundan",
        r"(?:\w*betrieb|\w*wirtschaft|organisator|finanz|struktur|unternehmer|konjunktur)\w+e[nr]? "
        r"(?:(?:und|oder|sowie) \w+ )?(?:gründe|erfordernis|umstände|veränderung|notwendigkeit)",
        r"(?:operational|business|economic) (?:reasons|requirements|grounds)",
    ),
    term=compile_phrases(
        r"\w*(?:still(?:ge|zu)?leg|schließung|verlagerung|aus(?:ge|zu)?(?:lager|glieder)|insolvenz|liquidat)",
        r"(?:geschäfts|betriebs|praxis)(?:aufgabe|einstellung|auflösung)|altersgründen|wegfall",
        r"(?:um|re|neu)(?:strukturier|organis|ausricht|ordnung)|rationalisier|automatisier|outsourc",
        r"(?:personal|stellen|arbeitsplatz)(?:abbau|reduz|streich|überhang|anpass)|fremdverg|überkapazität",
        r"ein(?:ge|zu)?spar|sparmaßnahm|kosten(?:gründ|druck|senk)|unrentab|defizitär|rote zahlen",
        r"sozialauswahl|sozialplan|interessenausgleich|unternehmerische\w? entscheidung",
        r"(?:auftrags|umsatz|absatz|markt|ertrags|geschäfts|arbeits)"
        r"(?:lage|mangel|rückg|einbr|einbuß|verlust|situat)",
        r"(?:wirtschaftlich|finanziell)e\w? (?:lage|situation|schwierigkeit|entwicklung)",
        r"\w*krise|\w*flaute|konjunktur|(?:folge|anschluss)(?:einsatz|auftrag|projekt)|einsatzende",
        r"(?:keine?|mangels|nicht genug|wenig) (?:\w+ )?(?:arbeit|\w*bedarf|verwendung|freie stelle)\b",
        r"(?:keine?|mangels) (?:\w+ ){0,2}(?:\w*beschäftigungs|einsatz)möglichkeit",
        r"(?:keine?|weniger|nicht mehr)\b (?:\w+ ){0,2}(?:benötig|gebraucht)|uns\b … nicht mehr leisten",
        r"(?:brauche|benötige)n? (?:wir|ich) (?:\w+ )?(?:kein|weniger|nicht)",
        r"hat (?:uns|mir|den \w*(?:vertrag|auftrag))\b … gekündigt|(?:uns|mir)\b … gekündigt hat\b",
        r"restructuring|reorgani[sz]ation|downsiz|closure|headcount|winding down",
    ),
    topic=compile_phrases(
        *_BUSINESS_FIGURES,
        r"\w*(?:betrieb|filiale|standort|abteilung|werk|werkstatt|laden|praxis|geschäft|niederlassung|lager"
        r"|produktion|fertigung|restaurant|lokal|café|salon|hotel|büro|bereich|sparte|firma|unternehmen"
        r"|einrichtung|station|küche|stelle|gesellschaft|haltung|team|gruppe|schicht|ebene|fuhrpark|haus"
        r"|redaktion|zentrale|kantine|\w+dienst|maschine|produkt|projekt|objekt"
        r"|linie|auftrag|kunde|position|funktion|tätigkeit)(?:e?[ns]|e)?\b",
        r"arbeitspl[aä]tz|markt|mandat|aufgabe|personal\b|\w*bedarf",
        r"rahmenvertrag|office|site\b|role|department|business",
    ),
    event=compile_phrases(
        *_CUTBACKS,
        r"schließ[et]\b(?!.* aus\W*$)|geschlossen\b(?! (?:\w*vertrag|haben))",
        r"ersetzt|schlecht\b|ein(?:ge|zu)?stell|auf(?:ge|zu)?lös|aufzuheben",
        r"entf[aä]ll|weg(?:ge)?f[aä]ll|(?:fällt|fallen)\b … weg\b|verlegt|verteilt|vergeben|extern",
        r"(?:geben?|lösen?)\b … auf(?:\W*$|,| und)|stell(?:en?|t)\b … ein(?:\W*$|,| und)|legen?\b … still\b",
        r"(?:läuft|laufen|bleib(?:en|t))\b … aus(?:\W*$|,| und)|aus(?:ge)?(?:lauf|bl[ei]{2}b)",
        r"übernomm|übernehm|übernimmt|übertragen|verloren|verlust|gescheitert|gestoppt|storniert",
        r"zurückge(?:gang|h)|zieh\w+ (?:sich|uns)\b … zurück|(?:ein|weg)gebrochen|gesunken|sink|senk|schwach",
        r"verschmolzen|gekürzt|halbiert|abgesprungen|abgemeldet|fehlend|mangels|leer\b|erliegen",
        r"(?:reich(?:en|t)|trägt sich)\b.{1,60}nicht|keine aufträge",
        r"nicht (?:mehr|weiter|wieder|fort|verlänger)(?!(?: im besitz| ?beschäftig))",
        r"gibt es nicht|(?:aufgabe|einstellung) (?:de|unser|mein)",
        r"clos(?:e|ing)|eliminat|no longer|moved|reduc|discontinu",
    ),
    hint=compile_phrases(*_BUSINESS_FIGURES, *_CUTBACKS),
)

_MISBEHAVIOUR = (
    r"verhalten|auftreten|benehmen|(?:an)?weisung|beschwer[dt]",
    r"vorw[uü]rf|äußerung|bemerkung|(?:umgangs)?ton\b",
    r"wiederholt|schon wieder|mehrfach|mehrmals|trotz(?! (?:\w+ ){0,2}(?:bemüh|anstreng))",
    r"fehler|beschädig|schädig|schaden\b|verdacht",
    r"hinnehm|dulde[nt]?\b|\w*tragbar",
    r"ohne (?:\w+ ){0,3}(?:erlaubnis|genehmigung|absprache|ab(?:zu)?meld|aufsicht|nachricht)",
    r"behaviou?r|repeated|despite|complain",
)
CONDUCT = ReasonCues(
    name=compile_phrases(
        r"verhaltensbedingt|in (?:ihrem|deinem) verhalten|misconduct|conduct related|your conduct"
    ),
    term=compile_phrases(
        r"(?:krank|arbeitsunfähig|attest)\w* … nicht (?:\w+ )?(?:angezeigt|gemeldet|vorgelegt)",
        r"keine? (?:ärztliche\w? )?(?:\w*bescheinigung|attest|krankmeldung) … (?:vorgelegt|eingereicht)",
        r"krank zu werden|krankfeier",
        r"abmahnung|abgemahnt|ermahn|verwarn|gewarnt|fehlverhalten|(?:ihres|deines) verhaltens",
        r"\w*(?:pflicht|vertrags)(?:verletz|verst|widrig)|\w*pflicht\w* … verletzt|verstoß|vorf[aä]ll",
        r"unentschuldigt|ohne entschuldigung|fern(?:ge)?bl[ei]{2}b|verschlafen|schwänz|geschwänzt",
        r"nicht (?:\w+ ){0,3}(?:erschienen|angetreten)|nicht zur arbeit",
        r"verspät|zu spät|unpünktlich|unzuverlässig|nachlässig",
        r"\w*weiger|eigenmächtig|selbstbeurlaub|missachte|ignorier|unerlaubt|unbefugt|heimlich|vorsätzlich",
        r"\w*(?:diebstahl|betrug|verrat|fälsch|täusch(?<!enttäusch))",
        r"gestohlen|geklaut|entwend|unterschl[au]g",
        r"untreue|veruntreu|manipul|gelogen|bestech|straftat|strafanzeige|aus der kasse|fehlbetr|fahrlässig",
        r"beleidig|beschimpf|bedroh|gedroht|tätlich|handgreif|schlägerei|geschlagen|angeschrien|\w*pöbel",
        r"belästig|mobbing|gemobbt|rassist|sexuell|sexist|respektlos|betriebsfrieden|konkurrenztätigkeit",
        r"alkohol(?!abh|krank|erkrank|sucht)|promille|[a-z]{2}trunken|drogen(?!abh|sucht)|schlechtleistung",
        r"vertrauens(?:bruch|verhältnis|verlust|basis|grundlage)|verdachtskündigung|werfen? (?:wir )?ihnen",
        r"breach|theft|fraud|falsif|harass|(?:written|prior|previous) warning|unexcused|violat",
    ),
    topic=compile_phrases(
        r"sie (?:haben|hatten|sind|wurden|waren|\w+ sich|\w+ten)\b",
        r"(?:haben|hatten|sind|wurden|waren|fehlen|halten) sie\b",
        r"(?:weil|da|dass|wie|nachdem) (?:sie|du)\b|^(?:sie|du|you)\b|(?:hast|bist|warst) du\b|that you\b",
        r"(?:in|bei|über|durch|wegen|gegen|von) (?:ihr|dein|ihnen|dir\b|sie\b)|^(?:ihr|dein)e?\b",
    ),
    event=compile_phrases(
        *_MISBEHAVIOUR,
        r"erneut|regelmäßig|ständig|immer wieder|täglich|beharrlich|grob|falsch|unwahr|privat|nebenher",
        r"(?:nicht|nie) (?:\w+ )?(?:rechtzeitig|pünktlich|an d|ge\w+|\w+ge\w+t\b|erbracht|befolgt|erklär)",
        r"ohne\b … zu \w+en",
        r"eingeräumt|zugegeben|angetroffen|erwischt|beobachtet|gesehen|gefunden|fand\b|entdeckt|fehlte",
        r"verboten|absichtlich|eingesteckt|mitgenommen|weitergegeben",
        r"weitergeleitet|geraucht|\w*stempel|[uü]berz[io]",
        r"failed to|false|competitor|refus",
    ),
    hint=compile_phrases(*_MISBEHAVIOUR),
)

_HEALTH = (
    r"\w*(?:ärzt|arzt\b|allergi|leiden\b|leidens|unfall\b)|gesundheit|\w*krankheit|krank\b|krankgeschrieben",
    r"erkrankt\b|arbeitsunfähig(?!keitsbesch)|arbeitsfähig|genesung",
    r"reha\b|therapie|gutachten|körperlich|medizinisch|leistungsfähig",
    r"illness|health|sick\b|medical",
)
_QUALIFICATION = (
    r"führerschein|fahrerlaubnis|(?:arbeits|aufenthalts|beschäftigungs|lehr)(?:erlaubnis|titel|genehmigung)",
    r"visum|blaue karte|ausländerbehörde|mpu\b|hochschule|duldung|approbation",
    r"\w*lizenz|(?:waffen|\w*beförderungs|stapler)schein",
    r"sicherheitsüberprüf|zuverlässigkeit",
    r"\w*(?:eignung|kenntnisse|qualifikation|befähigung)|licen[cs]e|visa\b",
)
PERSONAL = ReasonCues(
    name=compile_phrases(
        r"personenbedingt|krankheitsbedingt|in (?:ihrer|deiner) person\b|gesundheitlichen gründen",
        r"personal (?:reasons|grounds)",
    ),
    term=compile_phrases(
        r"\w*erkrankung|krankheits(?:zeit|tag|ausf)|ausfallzeit|\w*prognose\b(?<!umsatzprognose)",
        r"(?<!unentschuldigten\s)(?<!unentschuldigte\s)(?<!unentschuldigter\s)fehlzeiten",
        r"gesundheitszustand|\w*eingliederung|bem\b|leidensgerecht|erwerbs(?:minder|gemindert|unfähig)",
        r"(?:leistungs|berufs|dienst)unfähig|\w*tauglich|ungeeignet|(?:alkohol|drogen)(?:abh|krank|sucht)",
        r"freiheitsstrafe|inhaftier|haftstrafe|(?:untersuchungs|straf)?haft\b|jva\b|exmatrikul",
        r"(?:berufs|tätigkeits|fahr)verbot|persönlichen voraussetzungen|nicht (?:mehr )?gewachsen",
        r"(?:können sie|kannst du|sie können|du kannst)\b … nicht mehr … (?:arbeiten"
        r"|ausüben|heben|fahren|steigen|stehen)",
        r"nicht (?:mehr )?(?:in der lage|einsetzen dürfen)|dürfen wir sie nicht|work permit|unfit|incapacit",
    ),
    topic=compile_phrases(
        *_HEALTH,
        *_QUALIFICATION,
        r"\w*prüfung|examen|untersuchung|abschluss\b|(?<!ohne\s)anerkennung|zulassung",
        r"studium|führungszeugnis|erwerbstätigkeit|anforderungen",
        r"rückkehr|besserung|entgeltfortzahlung|ausfälle",
    ),
    event=compile_phrases(
        r"entzog|entzug|entziehung|verl[ou](?:ren|st)|abgelaufen",
        r"ablauf\b|erloschen|eintrag|widerruf|untersagt|ruht",
        r"verneint|abgesprochen|negativ|fehl(?:t|en)|mangel|ohne\b|nicht|nie\b|kein|abgelehnt|durchgefallen",
        r"seit\b|dauer|lang|durchgehend|ununterbrochen|häufig|anhaltend|(?:\w*tagen|wochen|monaten|jahren)\b",
        r"no\b|not\b|lost|expired|revoked|long term|months",
    ),
    hint=compile_phrases(*_HEALTH, *_QUALIFICATION),
)
