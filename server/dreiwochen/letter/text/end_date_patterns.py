"""The wording around an end date, and around the dates that are not one."""

from dreiwochen.letter.text.dismissal_kind import FALLBACK, IMMEDIATE, ORDINARY, PHASE_OUT
from dreiwochen.letter.text.other_contracts import OTHER_CONTRACT
from dreiwochen.letter.text.patterns import CONTRACT, compile_phrases

# Directly before or after the date

_WEEKDAY = r"(?:(?:\w+tag|mittwoch|\w+day) (?:de[mn] )?)?"
END_PREPOSITION = compile_phrases(
    rf"(?:mit (?:wirkung|ablauf) (?:zum|vom|des|am)|(?:zum )?(?:ablauf|ende) des|bis (?:\w+ )?zum)"
    rf" {_WEEKDAY}$",
    rf"(?:zum|zu?|per|auf den|hilfsweise|am|de[rmn]|mit|bis|also|somit|mithin|d ?h) {_WEEKDAY}$",
    rf"(?:with effect from|effective(?: as of| on| from)?|as (?:of|at)|on|is|be|at the|to|i ?e) {_WEEKDAY}$",
    r"\w*(?:datum|termin|zeitpunkt|ende|austritt|arbeitstag|date) $|zum$",
)
# The date is a start, or is named only to be denied.
OTHER_PREPOSITION = compile_phrases(
    r"(?:seit|ab|vor|nach) (?:dem )?$|\w*beginn (?:zum|am) $",
    r"(?:nicht|statt) (?:bereits |schon )?(?:zum|am) $",
    # Both the letter's own date and the end date go by this label.
    r"kündigungsdatum $",
)
RETROACTIVE = compile_phrases(r"rückwirkend (?:\w+ ){0,4}$")
# "Das zum 1. April 2019 begonnene Arbeitsverhältnis"
_PARTIES = r"(?:(?:mit|zwischen|bei|ihnen|dir|uns|und) ){0,4}"
START_PARTICIPLE = compile_phrases(
    rf"{_PARTIES}(?:begonnen|begründet|bestehend|\w*geschlossen|eingegangen|unterzeichnet|angeboten"
    r"|vereinbart)e"
)
# "Der bis zum 31. Dezember laufende Vertrag"
FIXED_TERM_PARTICIPLE = compile_phrases(rf"{_PARTIES}(?:befristet|laufend|dauernd|verlängert)e")

# "Bis zum" mostly sets a time limit, and gives an end date only after a duration.
LIMIT_PREPOSITION = compile_phrases(r"(?:bis|to)\b")
DURATION = compile_phrases(r"(?:kündigungs|auslauf)frist|läuft|besteht|gelten|gilt|notice period")

# These date any event: "Die Kündigung wurde am ... übergeben".
PLAIN_PREPOSITION = compile_phrases(r"(?:am|bis|de[rmn]|on|is|be|to)\b")

# The sentence

NOTICE_VERB = compile_phrases(r"(?:ge)?kündig(?:en|e|t)\b|beenden?\b|entlassen?\b|terminate")
NOTICE_TOPIC = compile_phrases(
    r"\w*kündig|ordentlich|fristgerecht|fristgemäß|hilfsweise|auslauffrist|terminat|notice", NOTICE_VERB
)
END_STATEMENT = compile_phrases(
    rf"{CONTRACT} … (?:endet|enden|beendet|ende\b|läuft|aufgelöst|ends?\b|expires?\b|cease|terminat)",
    rf"(?:endet|beenden?|läuft|ende des|beendigung des) … {CONTRACT}",
    r"(?:e[rs]|sie|dieses?) (?:endet|läuft)|endet es (?:demnach|somit|damit|daher|also|folglich)",
    r"(?:kündigungs|auslauf)?frist\b … (?:endet|läuft)",
    r"kündigung\b … (?:wirksam|wirkt|erfolgt|gilt)",
    r"(?:beendigungs|austritts|kündigungs|end)(?:datum|termin|zeitpunkt)|vertragsende|^austritt",
    r"bisherigen \w*bedingungen … (?:gelten|enden)",
    r"scheide\w+ … aus\b|trennen?\b",
    r"(?:termination|end) date|notice period … (?:end|expire)",
)
# An end that the employee may choose instead.
OPTIONAL_END = compile_phrases(r"in diesem falle? endet")
# Spells out the date of the sentence before it: "Das ist nach unserer Berechnung der ...".
CALCULATION = compile_phrases(
    r"(?:dies|das|dieser|es) (?:ist|wäre|dürfte|entspricht|fällt)|(?:ist|wäre) (?:dies|das)\b",
    r"(?:unsere[rn]|meiner) (?:be)?rechnung|ergibt sich|errechnet|wird … wirksam",
    r"dass (?:dies|das|es) der \d",
    r"our calculation|this is|this will be|that is",
)
BACK_REFERENCE = compile_phrases(
    r"(?:zu diesem|zum selben|zum gleichen|zu demselben) (?:datum|zeitpunkt|termin|tag)"
)
LAST_DAY = compile_phrases(r"letzte[rn]? (?:arbeits|beschäftigungs)?tag|last (?:working )?day")
# Leave or a release may follow the last working day, which is then not the end of the job.
_LEAVE = r"\w*urlaubs?\b|freigestellt|freistellung|frei\W*$"
LEAVE = compile_phrases(_LEAVE)
LEAVE_AFTERWARDS = compile_phrases(
    r"(?:danach|anschließend|im anschluss|ab dann) (?:sind|bist|werden|stellen?|nehmen|nimmst|haben|hast)\b"
    rf" … (?:{_LEAVE})"
)
END_NOUN = compile_phrases(LAST_DAY, r"kündigungsfrist|beendigung|ausscheiden|notice period")
FIXED_TERM_STATEMENT = compile_phrases(r"\w*befrist|verlänger", END_STATEMENT)

# The clause

END_TOPIC = compile_phrases(NOTICE_TOPIC, r"beend|letzte", CONTRACT)
JOB_TOPIC = compile_phrases(END_TOPIC, r"\w*beschäftig|arbeiten|trennen")
FIXED_TERM_TOPIC = compile_phrases(r"\w*befrist|endet|läuft|fixed|expire", CONTRACT)
# A clause on one of these subjects dates that subject, unless the dismissal is named nearer to the date.
OTHER_TOPIC = compile_phrases(
    r"\w*urlaub|freistell|freigestellt|stellen? (?:wir|ich)\b",
    r"zurück|rückgabe|herauszugeben|abzugeben|geben sie",
    r"betriebsrat|personalrat|mitarbeitervertretung|angehört|anhörung|zugestimmt|\w+amt\b|bescheid",
    r"angebot|annahme|annehmen|bieten|biete\b|fortzusetzen|neuen? (?:bedingungen|stelle)",
    r"\w*(?:still(?:ge)?leg|schließung)|schließen|eingestellt",
    r"einstell|einzustellen|entfällt|wegfall|aufgegeben",
    r"(?<!wir\s)melden|agentur|zeugnis|abfindung|gehalt|lohn",
    r"vergütung|abmahnung|abgemahnt|eröffnet|elternzeit",
    r"(?:die|ihre|deine) probezeit|probezeit (?:endet|läuft)|befrist|\w*vollmacht|auftrag|kunde",
    r"wettbewerb|\w*klage",
    r"return|leave|vacation|holiday|released|council|offer|severance|salary|clos(?:e|ing|ure)",
    OTHER_CONTRACT,
)
# "In der Probezeit, die am 31. März endet"
OTHER_RELATIVE_CLAUSE = compile_phrases(
    r"(?:probezeit|wartezeit|elternzeit|befristung|\w*urlaub) (?:d(?:er|ie)|welche) (?:noch |erst )?$"
)
# The clause's own verb comes after the date: "da der Standort zum 31. März geschlossen wird".
OTHER_VERB = compile_phrases(
    r"geschlossen|schließ|still(?:ge)?leg|eingestellt|einstellen|entfällt|wegfällt|frei(?:gestellt)?\b",
    r"zurück|abzugeben|räumen|verlager|aufge(?:ben|geben)|angehört|erschienen|fällig|gezahlt|ausgezahlt",
)
# "Da der Kunde zum 31. März kündigt, ...": up to the main clause, a date belongs to the cause.
CAUSAL_CLAUSE = compile_phrases(
    r"(?:da|weil|nachdem) (?:(?!kündigen? (?:wir|ich)|müssen wir|muss ich)[^,])*$"
)
# "Wegen der Schließung zum 31. März kündigen wir"
CAUSAL_OPENING = compile_phrases(r"(?:wegen|aufgrund|infolge) (?!.*frist)[^,]*$")
MAIN_VERB = compile_phrases(r"(?:kündigen?|müssen|muss|sehen?) (?:wir|ich)\b")
# "Ich gehe zum 31. März in Rente und kündige Ihnen daher"
_CONSEQUENCE = r"(?:weshalb|daher|deshalb|deswegen|darum|so ?dass)\b"
CONSEQUENT_NOTICE = compile_phrases(
    rf"{_CONSEQUENCE} … kündigen?\b", rf"kündigen? (?:\w+ ){{0,3}}{_CONSEQUENCE}"
)
OTHER_EVENT = compile_phrases(r"beginnt|begins|starts|zugegangen|findet\b … statt\b")
# The employee's own notice, or an earlier one.
OTHER_DISMISSAL = compile_phrases(
    r"(?:ihre|deine)r? (?:eigen)?kündigung … (?:erhalten|eingegangen)",
    r"kündigung vom \d … (?:zurück|unwirksam|gegenstandslos)",
    r"(?:hat(?! ihr| ihnen| dein| dir)|hatten?|hast|haben sie|sie haben)\b … gekündigt",
)
OPEN_DATE = compile_phrases(r"nächst|frühest|next possible")
IMMEDIATE_END = compile_phrases(IMMEDIATE, r"sofortiger wirkung|mit (?:dem )?zugang")
LATER_END = compile_phrases(FALLBACK, ORDINARY, PHASE_OUT, r"spätestens|und\b")
