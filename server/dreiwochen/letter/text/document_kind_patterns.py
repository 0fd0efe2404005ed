"""The wording of each kind of document. A title counts in the subject, a statement in the body."""

from dreiwochen.letter.text.endings import ENDING
from dreiwochen.letter.text.patterns import CONTRACT, EMPLOYMENT_CONTRACT, NEGATION, compile_phrases

DISMISSAL_TITLE = compile_phrases(
    r"(?:^(?:(?:betreff|betr|subject|re) )?|(?:und|sowie|hier) )"
    r"(?:(?!keine)\w+e (?:hilfsweise |und )?){0,3}\w*(?<!eigen)kündigung\b",
    r"^(?:(?:subject|re) )?(?:notice of )?(?:termination|dismissal)(?! agreement)",
)
# Any wording that a dismissal could use.
DISMISSAL_HINT = compile_phrases(
    r"(?!an|ver|er|un)\w*kündig(?!ungs(?:frist|schutz\b))|kündigungsfrist … (?:zum|am) \d",
    r"(?:einhaltung|wahrung) der|entlass|gefeuert|rausgeworfen|beend|ausscheiden|austritt\b",
    r"arbeits?suchend|arbeitslos|arbeitsamt|agentur für arbeit|letzte[rn] (?:arbeits)?tag|deine papiere",
    r"trennen|trennung|nicht (?:mehr|weiter|länger) (?:\w+ ){0,3}\w*(?:kommen|beschäftigen|erscheinen)",
    rf"(?:{CONTRACT}|stelle) … (?:endet|ende\b|beend|aufgelöst|auflös|vorbei|end\b|ends\b)",
    rf"endet\b … {CONTRACT}",
    r"brauch\w+ … nicht|ist (?:\w+ )?schluss|das war ?s|bist (?:du )?raus",
    r"jemand anderen|neuen job|andere stelle",
    r"terminat|dismiss|let you go|fired|last (?:working )?day",
    ENDING,
)
# What a letter says around a dismissal, whatever words it uses for the dismissal itself.
FAREWELL = compile_phrases(
    r"leider|bedauer|(?:tut|tat) (?:\w+ ){1,3}leid|schweren herzens|alles gute|zukunft|lebensweg|abschied",
    r"nicht mehr|nur noch|schlüssel|kündigungs(?:frist\b|schutz)|unfortunately|regret|sorry|no longer",
)
# The subjects of an employer's everyday mail.
ROUTINE_TITLE = compile_phrases(
    r"\w*(?:urlaub|ferien|zeugnis|bescheinigung|rechnung|bewerbung|jubiläum|elternzeit|arbeitszeit)",
    r"(?:dienst|schicht)plan|(?:gehalts|lohn)(?:anpassung|erhöhung)|weihnachts|bonus|prämie|beförderung",
    r"betriebsübergang|fortbildung|schulung|mutterschutz|\w+nachweis|bestandene|(?:vertrags|stellen)angebot",
)
CUSTOMER_TOPIC = compile_phrases(
    r"miete|nebenkosten|\w*rechnung\b|zahlungs|überweisen|bestellung|lieferung|beitrag|tarif\b|invoice"
)
ADDRESSEE = compile_phrases(r"(?:du|dich|dir|dein\w*|sie|ihnen|ihr\w*|your?)\b")

EMPLOYMENT_CONTEXT = compile_phrases(
    EMPLOYMENT_CONTRACT,
    r"arbeits?suchend|agentur für arbeit|arbeits(?:agentur|amt|zeugnis|platz|tag|papiere)|resturlaub",
    r"probezeit|betriebsrat|betriebsbedingt|freigestellt|lohn|gehalt|beschäftig|anstellung",
)
OWN_RESIGNATION = compile_phrases(
    rf"kündige (?:(?:ich|hiermit) ){{0,2}}meine?n? (?:\w+ )?(?:{EMPLOYMENT_CONTRACT})\b"
    r"(?! mit (?:ihnen|dir|herrn|frau))"
)
OTHER_TITLE = compile_phrases(
    r"^(?:arbeits|zwischen|dienst)?zeugnis\W*$|^arbeitsvertrag\W*$|^arbeitsbescheinigung|^nachtrag",
    r"^(?:lohn|gehalts|entgelt)?(?:ab)?rechnung\b|^einladung|^kurzarbeit|^versetzung|^invoice",
    r"^(?:anordnung|einführung) (?:von|der) kurzarbeit",
    r"^gelegenheit zur|^(?:bestätigung (?:der|ihrer) )?elternzeit\W*$",
    r"^(?:betriebsrats)?anhörung|^(?:bewilligungs|sperrzeit|steuer|renten)bescheid",
    r"^(?:widerspruch|stellungnahme|zurückweisung|rücknahme|unterrichtung|ladung)\b",
)

_AGREEMENT = (
    r"(?:aufhebungs|auflösungs|abwicklungs|beendigungs|trennungs|ausscheidens)(?:vertrag|vereinbarung)"
)
AGREEMENT_TITLE = compile_phrases(
    _AGREEMENT,
    r"einvernehmliche|(?:vertrag|vereinbarung) (?:über die|zur) (?:aufhebung|auflösung|beendigung)",
    r"(?:termination|separation|settlement) agreement",
)
AGREEMENT_STATEMENT = compile_phrases(
    rf"(?:diese|folgende|beiliegende|beigefügte|anliegende)\w? {_AGREEMENT}|^{_AGREEMENT}\W*$",
    rf"(?:anbei|entwurf|bieten?|schlagen?)\b … {_AGREEMENT}",
    r"einvernehm\w+ … (?:end|beend|aufgehoben|aufgelöst|auflös|aufheb|aufzu)",
    r"(?:endet|beenden|lösen|heben)\b … (?:einvernehm|übereinstimmend|gemeinsam zum)",
    r"sind sich (?:\w+ )?einig",
    r"(?:\w*parteien|vertragspartner) (?:sind )?(?:sich )?(?:darüber )?(?:einig|heben|lösen|beenden)",
    r"mutual (?:agreement|consent)|parties agree",
)

WARNING_TITLE = compile_phrases(r"abmahnung\b|ermahnung|verwarnung|rüge\b|(?:written|formal|final) warning")
# A dismissal may recall a warning too, so the word alone is not enough in the body.
WARNING_STATEMENT = compile_phrases(
    r"abzumahnen|abmahnen|ermahnen?\b|mahnen? (?:wir|ich|sie|dich)\b … ab\b|hiermit … abgemahnt",
    r"(?:erteilen?|sprechen?|erhalten sie|bekommst|das ist"
    r"|dies ist)\b … (?:abmahnung|ermahnung|verwarnung)\b",
    r"(?:hiermit|wir|ich) (?:\w+ )?(?:rügen?|missbilligen?)\b",
    r"dieser? abmahnung|wiederholungsfall|arbeitsrechtliche\w? (?:konsequenzen|schritte|maßnahmen)",
    r"müssen sie\b … kündigung\b … rechnen|(?:kann|können)\b … kündigung\b … führen|gelbe karte",
    r"^(?:sollte\w*|falls|wenn|bei)\b … (?:wiederhol|erneut|weitere|noch (?:ein)?mal) … (?:kündig|beenden)",
    r"gefährde\w+ … (?:arbeitsverhältnis|ihren arbeitsplatz)|^ander\w*falls … (?:kündig|beenden)",
    r"(?:this|issu\w+) … (?:written|formal|final) warning",
)

# "Bestätigen Sie den Erhalt" and "Ihre Kündigung erhalten Sie" are addressed to a dismissed employee.
_OWN_NOTICE = r"(?:ihre?|deine?)[rs]? (?:\w+ )?kündigung(?:sschreibens?)?\b"
RESIGNATION = compile_phrases(
    r"eigenkündigung|kündigungsbestätigung|your resignation",
    rf"(?:akzeptieren?|danken? (?:\w+ )?für) (?:wir |ich )?{_OWN_NOTICE}",
    r"von (?:ihnen|dir) (?:\w+ ){0,3}(?:ausgesprochene|erklärte|eingereichte)n? kündigung",
    r"bestätigen?\b … auf (?:ihren )?eigenen wunsch|endet (?:wunschgemäß|auf ihren wunsch)",
    r"(?:ihren?|deinen?) (?:entschluss|entscheidung)\b … (?:uns|unternehmen) zu verlassen",
    rf"(?:wir bestätigen|bestätigen wir|ich bestätige|bestätige ich|bestätigung|^eingang)\b … {_OWN_NOTICE}",
    rf"{_OWN_NOTICE} … (?:(?:wir|ich)\b … (?:erhalten|kenntnis|an\.)|(?:uns|mir) … (?:ein|zu)gegangen)",
    rf"(?:wir haben|haben wir|ich habe|habe ich) {_OWN_NOTICE} … (?:erhalten|kenntnis)",
    rf"{_OWN_NOTICE} … (?:eingegangen|angekommen)",
    r"(?:haben sie|sie haben|du hast|hast du) … gekündigt(?! (?:hat|wurde|worden)\b)",
    r"(?:dem|der) (?:sie|du)\b … gekündigt ha",
    r"mit de[mr] sie\b … kündigen\W*$",
)

FIXED_TERM_END = compile_phrases(
    r"\w*(?<!un)(?:befristet|befristung) … (?:endet|enden|läuft|ausl[aä]uf|ablauf|nicht verlänger)",
    r"(?:endet|läuft|ende|ablauf|auslaufen|beendigung) … (?:befristet|befristung|fristablauf|zeitablauf)",
    r"zeitvertrag\w* … (?:endet|läuft)|nichtverlängerung|zweckerreichung|ohne dass es einer kündigung bedarf",
    r"(?:\w*vertrag|ihn)\b … nicht (?:\w+ )?verlänger",
    r"\w*vertrag … endet (?:\w+ )?(?:automatisch|planmäßig)|^auslaufen (?:ihres|des) \w*vertr",
    r"endet (?:\w+ ){0,2}(?:wie vereinbart|(?:vereinbarungs|vertrags)gemäß)",
    r"wie im \w*vertrag vereinbart endet",
    r"endet\b … (?:(?:regel)?altersgrenze|bestehen der abschlussprüfung)",
    r"(?:ihr|dein) (?:\w+ )?\w*vertrag\b … (?:läuft\b … aus\b|ausläuft)",
    r"läuft (?:ihr|dein) \w*vertrag\b … aus\b",
    r"entfrist\w* … nicht|(?:nicht|keine) entfrist",
    r"vereinbarte (?:vertrags)?(?:laufzeit|dauer) (?:endet|läuft)|15 abs\S* [12] tzbfg",
    r"(?:zweck (?:ihrer|der) (?:beschäftigung|vertretung)|sachgrund|befristungsgrund)\b … (?:erreicht|entf)",
    r"^einer? (?:\w+ )?kündigung (?:bedarf es|ist) (?:\w+ )?nicht(?: erforderlich| nötig| notwendig|\W*$)",
    r"fixed term … (?:end|expire|not be)|contract (?:expires|will expire|will not be (?:renewed|extended))",
)
# The job goes on, or the letter says that it is no dismissal.
CONTINUATION = compile_phrases(
    rf"^(?:\w+ ){{0,2}}(?:{EMPLOYMENT_CONTRACT}) (?:bleibt|besteht|ist|wird|ruht)\b (?:(?!bis)\w+ ){{0,3}}"
    r"(?:unverändert|unberührt|nicht berührt|ungekündigt|fort\b)(?!.*\bbis\b)",
    r"(?:dies|das|schreiben) (?:ist|stellt) (?:\w+ )?keine kündigung(?:\W*$|, sondern)",
    r"kündigung(?:en)? (?:ist|sind) (?:\w+ ){0,2}nicht (?:verbunden|ausgesprochen|geplant|beabsichtigt)",
    r"(?:wir verlängern|verlängern wir) (?:\w+ )?(?:ihren|den)\b … \w*vertrag (?:um|bis)\b(?!.*nicht)",
    r"bevor wir über (?:eine|die) (?:\w+ )?kündigung",
)

# How each kind of document speaks of a termination without being one. A sentence that ends the job and
# lacks such wording makes the document a dismissal.
THREAT = compile_phrases(
    r"\w*droh|rechnen|gefähr|gefahr|führen|folge\b|bis hin|nächste[rn]? (?:schritt|gelegenheit)|künftig",
    r"(?:weitere|erneute|gleichartige|ähnliche|vergleichbare|nochmalige)\w? \w*(?:verst|vorf|verletz|fehl)",
    r"(?:kann|können|könnte\w?|will|may)\b|(?:kündigen|beenden|entlassen) (?:werden?|müssen|muss)\b",
)
MUTUAL = compile_phrases(
    AGREEMENT_STATEMENT,
    r"einvernehm|beiderseit|gegenseitig|\w*parteien|vereinbar|vermeid|bieten?\b|schlagen?\b|vorschlag|mutual",
    r"(?:der|die) (?:arbeitnehmer|mitarbeiter|beschäftigte)|the employee|kündigung vom",
)
OWN_WISH = compile_phrases(RESIGNATION, r"wunsch|requested")
THIRD_PERSON = compile_phrases(r"(?:mit|von) (?:herrn|frau)\b|(?:arbeitnehmer|arbeitgeber)\w*|parteien")
REFERENCE_TITLE = compile_phrases(r"^\w*zeugnis")

# Wording that rules a kind out.
# Without a title, a day from which something applies may be the end of the job in unknown words.
CUTOFF_DATE = compile_phrases(r"(?<!bis\s)(?:zum|per|nach dem|mit ablauf des) (?:\d+\. ?\w|ende)")
# Warnings threaten a dismissal, but give it no date.
DATED_DISMISSAL = compile_phrases(r"kündigung (?:(?:ihres|deines|des) \w+ )?zum (?:\d|ende)")
AVOIDED_DISMISSAL = compile_phrases(NEGATION, r"vermeid|anstelle|statt\b|beabsichtig|zurück")
DECLINED_AGREEMENT = compile_phrases(
    r"nicht (?:\w+ )?(?:zustande|angenommen|unterzeichnet|unterschrieben)",
    r"abgelehnt|ausgeschlagen|gescheitert|keine einigung|declined|rejected",
)
EMPLOYERS_NOTICE = compile_phrases(
    r"unsererseits|meinerseits|arbeitgeberseitig|(?:unsere|meine)r? (?:\w+ )?kündigung",
    r"kündigung durch (?!sie\b|dich\b)",
    r"von (?:uns|mir|unser\w+) … ausgesprochen|(?:betriebs|verhaltens|personen|krankheits)bedingt",
)
EARLY_END = compile_phrases(
    r"vorzeitig|vor (?:dem )?(?:ablauf|ende) (?:de[rs] )?(?:befrist|vereinbart|vertrag|laufzeit)",
    r"(?:bereits|schon) (?:am|zum|mit ablauf)\b … (?:endet|enden|beend)|endet … (?:bereits|schon) (?:am|zum)",
    r"fristgerecht|fristgemäß|fristlos|ordentlich|sofortiger wirkung|kündigungs(?:frist|recht)",
    r"mit (?:einer|der) (?:\w+ )?frist\b",
    r"(?:ihr|dein)\w{0,2} unbefristete|probezeit(?! (?:\w+ ){0,2}(?:gut|erfolgreich) bestanden)",
)
