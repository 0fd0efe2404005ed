"""Texts of the social selection check."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.texts.text import FindingText, Text

TITLE = Text(de="Sozialauswahl", en="Social selection")

FINDINGS: dict[ReasonCode, FindingText] = {
    "small_business_legacy_threshold": FindingText(
        summary=Text(de="Kündigungsschutzgesetz gilt nicht", en="Protection act not applicable"),
        explanation=Text(
            de="Bei bis zu 10 Beschäftigten ist keine Sozialauswahl nötig. Sie sind aber seit 2003 oder "
            "länger dabei. Sind noch mehr als 5 Beschäftigte aus der Zeit vor 2004 im Betrieb, schützt "
            "Sie das Gesetz doch.",
            en="With up to 10 staff no social selection is due. But you started in 2003 or earlier. If "
            "more than 5 staff from before 2004 remain, the act protects you after all.",
        ),
        legal_reference="§ 23 Abs. 1 KSchG",
    ),
    "small_business": FindingText(
        summary=Text(de="Kündigungsschutzgesetz gilt nicht", en="Protection act not applicable"),
        explanation=Text(
            de="Bei bis zu 10 Beschäftigten ist keine Sozialauswahl nötig. So wird gezählt: bis 20 "
            "Wochenstunden 0,5, bis 30 Wochenstunden 0,75, Auszubildende gar nicht.",
            en="With up to 10 staff no social selection is due. Staff with up to 20 hours a week count as "
            "0.5, with up to 30 hours as 0.75, and apprentices not at all.",
        ),
        legal_reference="§ 23 Abs. 1 KSchG",
    ),
    "employment_start_missing": FindingText(
        summary=Text(de="Ihr Eintrittsdatum fehlt", en="Your start date is missing"),
        explanation=Text(
            de="Das Kündigungsschutzgesetz gilt erst nach sechs Monaten im Betrieb. Tragen Sie Ihr "
            "Eintrittsdatum nach, dann prüfen wir das.",
            en="The dismissal protection act applies only after six months of service. Add your start date "
            "and we will check.",
        ),
        legal_reference="§ 1 Abs. 1 KSchG",
    ),
    "waiting_period_not_completed": FindingText(
        summary=Text(de="Kündigungsschutzgesetz gilt nicht", en="Protection act not applicable"),
        explanation=Text(
            de="Das Gesetz schützt erst nach sechs Monaten im Betrieb. So lange waren Sie bei Erhalt der "
            "Kündigung noch nicht dabei. Eine Sozialauswahl ist deshalb nicht nötig.",
            en="The act protects you only after six months of service. You had not been there that long "
            "when you received the dismissal, so no social selection is due.",
        ),
        legal_reference="§ 1 Abs. 1 KSchG",
    ),
    "operational_reason": FindingText(
        summary=Text(de="Betriebliche Gründe", en="Operational reasons"),
        explanation=Text(
            de="Bei betrieblichen Gründen muss Ihr Arbeitgeber unter vergleichbaren Beschäftigten sozial "
            "auswählen. Es zählen Jahre im Betrieb, Alter, Unterhaltspflichten und Schwerbehinderung. "
            "Ob das geschehen ist, zeigt das Schreiben nicht. Sie können die Gründe der Auswahl "
            "verlangen.",
            en="With operational reasons your employer must choose among comparable staff on social "
            "grounds. Years of service, age, dependants and severe disability count. The letter cannot "
            "show whether that was done. You can demand the reasons for the choice.",
        ),
        legal_reference="§ 1 Abs. 3 KSchG",
        fact_names=("reason",),
    ),
    "no_reason_stated": FindingText(
        summary=Text(de="Kein Grund genannt", en="No reason given"),
        explanation=Text(
            de="Das Schreiben muss meist keinen Grund nennen. Vor Gericht muss Ihr Arbeitgeber aber einen "
            "beweisen. Erst dann zeigt sich, ob eine Sozialauswahl nötig war.",
            en="The letter usually need not give a reason. In court your employer must prove one. Only "
            "then will it be clear whether a social selection was due.",
        ),
        legal_reference="§ 1 Abs. 2, 3 KSchG",
    ),
    "non_operational_reason": FindingText(
        summary=Text(de="Hier nicht nötig", en="Not required here"),
        explanation=Text(
            de="Das Schreiben nennt Gründe in Ihrem Verhalten oder Ihrer Person. Dafür ist keine "
            "Sozialauswahl nötig. Ob die Gründe ausreichen, haben wir nicht geprüft.",
            en="The letter gives reasons in your conduct or your person. These need no social selection. "
            "We did not test whether the reasons are sufficient.",
        ),
        legal_reference="§ 1 Abs. 2 KSchG",
        fact_names=("reason",),
    ),
}
