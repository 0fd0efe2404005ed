"""Texts of the caveats beside a result."""

from dreiwochen.rules.notes import NoteCode
from dreiwochen.rules.texts.text import Text

NOTES: dict[NoteCode, Text] = {
    "late_admission": Text(
        de="Die Klagefrist ist abgelaufen. Waren Sie ohne Schuld an der Klage gehindert, kann das Gericht "
        "sie nachträglich zulassen. Beantragen Sie das binnen zwei Wochen, nachdem das Hindernis "
        "weggefallen ist, spätestens am {late_admission_limit} (§ 5 KSchG).\n\nDie Frist kann auch noch "
        "laufen: nach einem Feiertag Ihres Bundeslandes, ohne unterschriebenes Original oder wenn Ihnen "
        "eine nötige Entscheidung einer Behörde nicht mitgeteilt wurde (§ 4 Satz 4 KSchG). Lassen Sie "
        "das sofort anwaltlich prüfen.",
        en="The filing deadline has passed. If you were kept from filing through no fault of your own, the "
        "court can admit a late claim. Request that within two weeks after the obstacle ends, and by "
        "{late_admission_limit} at the latest (§ 5 KSchG).\n\nThe period may also still be running: after "
        "a holiday in your federal state, without a signed original, or if a required official decision "
        "was not notified to you (§ 4 Satz 4 KSchG). Have a lawyer check this at once.",
    ),
    "estimate_assumes_timely_action": Text(
        de="Die Einschätzung setzt voraus, dass Sie rechtzeitig gehandelt haben. Sonst können Punkte schon "
        "verloren sein, etwa eine fehlende Vollmacht nach einer Woche.",
        en="The estimate assumes that you acted in time. Otherwise points may already be lost, such as a "
        "missing power of attorney after one week.",
    ),
    "severance_offer_at_risk": Text(
        de="Das Schreiben bietet eine Abfindung an, wenn Sie nicht klagen. Mit einer Klage verlieren Sie "
        "dieses Angebot (§ 1a KSchG). Lassen Sie sich vor Ablauf der Frist beraten.",
        en="The letter offers severance if you do not file a claim. Filing forfeits that offer (§ 1a "
        "KSchG). Take advice before the deadline.",
    ),
    "reason_not_checked": Text(
        de="Meist entscheidet der Kündigungsgrund den Fall. Ihr Arbeitgeber muss ihn beweisen. Wir haben "
        "ihn nicht geprüft.",
        en="The reason for the dismissal usually decides the case. Your employer must prove it. We did not "
        "test it.",
    ),
    "severance_not_guaranteed": Text(
        de="Die Abfindung ist eine Faustformel, brutto. Einen Anspruch gibt es nur in Sonderfällen, etwa "
        "durch Sozialplan, Vereinbarung oder nach §§ 1a, 9 KSchG. Gilt das Kündigungsschutzgesetz "
        "nicht, wird selten gezahlt.",
        en="The severance is a rule of thumb, before tax. You are entitled to it only in special cases, "
        "such as a social plan, an agreement or §§ 1a, 9 KSchG. If the dismissal protection act does "
        "not apply, a payment is rare.",
    ),
    "further_attack_point": Text(
        de="Nicht in die Einschätzung eingerechnet, aber eine Prüfung wert: {further_points}.",
        en="Not counted in the estimate, but worth a review: {further_points}.",
    ),
    "costs": Text(
        de="Die App ist kostenlos, die Kanzlei nicht. In der ersten Instanz zahlt jede Seite ihren Anwalt "
        "selbst, auch wenn sie gewinnt (§ 12a ArbGG). Helfen können Rechtsschutzversicherung, "
        "Gewerkschaft oder Prozesskostenhilfe (§§ 11, 11a ArbGG).",
        en="The app is free, the lawyer is not. At first instance each side pays its own lawyer, even "
        "after winning (§ 12a ArbGG). Legal expense insurance, a union or legal aid may help (§§ 11, "
        "11a ArbGG).",
    ),
}

# Follows the note reason_not_checked if the estimate is low.
LOW_ESTIMATE_REMINDER = Text(
    de="Auch eine geringe Einschätzung ist kein Grund, die Frist verstreichen zu lassen.",
    en="Even a low estimate is no reason to let the deadline pass.",
)
RECEIVED_DATE_QUESTION = Text(
    de="Das Schreiben trägt das Datum {notice_date}. Haben Sie es wirklich am {received_date} erhalten? Es "
    "zählt der Tag der Übergabe oder der Tag, an dem es im Briefkasten lag, auch bei Urlaub oder "
    "Krankheit. Wählen Sie im Zweifel den früheren Tag.",
    en="The letter is dated {notice_date}. Did you really receive it on {received_date}? What counts is "
    "the day it was handed over or was in your letterbox, even during holiday or illness. If in doubt, "
    "choose the earlier day.",
)
DISCLAIMER = Text(
    de="Unverbindliche, automatische Ersteinschätzung, keine Rechtsberatung. Rechtlich prüfen und beraten "
    "kann nur eine beauftragte Kanzlei.",
    en="A non-binding automated first assessment, not legal advice. Only a law firm that you engage gives "
    "legal review and advice.",
)
