"""Texts of the special protections."""

from dreiwochen.rules.attack_points import AttackPointCode
from dreiwochen.rules.special_protection import ProtectionStatus
from dreiwochen.rules.texts.text import FindingText, Text

FINDINGS: dict[AttackPointCode, FindingText] = {
    "pregnancy": FindingText(
        title=Text(de="Mutterschutz", en="Maternity protection"),
        summary=Text(
            de="Nur mit Erlaubnis der Behörde kündbar",
            en="Dismissal needs official permission",
        ),
        explanation=Text(
            de="In der Schwangerschaft und mindestens vier Monate nach der Geburt braucht eine Kündigung "
            "die Erlaubnis der Landesbehörde. Das gilt auch vier Monate nach einer Fehlgeburt nach der "
            "zwölften Woche. Wusste Ihr Arbeitgeber nichts davon, teilen Sie es ihm binnen zwei Wochen "
            "nach Erhalt der Kündigung mit.",
            en="During pregnancy and for at least four months after the birth, a dismissal needs the state "
            "authority’s permission. The same holds for four months after a miscarriage past the "
            "twelfth week. If your employer did not know, tell them within two weeks of receiving the "
            "dismissal.",
        ),
        legal_reference="§ 17 MuSchG",
        fact_names=("official_consent_mentioned",),
    ),
    "parental_leave": FindingText(
        title=Text(de="Schutz in der Elternzeit", en="Protection during parental leave"),
        summary=Text(
            de="Nur mit Erlaubnis der Behörde kündbar",
            en="Dismissal needs official permission",
        ),
        explanation=Text(
            de="Vom Antrag bis zum Ende der Elternzeit braucht eine Kündigung die Erlaubnis der "
            "Landesbehörde. Der Schutz beginnt frühestens acht Wochen vor der Elternzeit, bei Kindern "
            "von 3 bis 7 Jahren 14 Wochen vorher.",
            en="From your request until the end of parental leave, a dismissal needs the state authority’s "
            "permission. Protection starts at most eight weeks before the leave, or 14 weeks for a "
            "child aged 3 to 7.",
        ),
        legal_reference="§ 18 BEEG",
        fact_names=("official_consent_mentioned",),
    ),
    "care_leave": FindingText(
        title=Text(de="Schutz in der Pflegezeit", en="Protection during care leave"),
        summary=Text(
            de="Nur mit Erlaubnis der Behörde kündbar",
            en="Dismissal needs official permission",
        ),
        explanation=Text(
            de="Von der Ankündigung bis zum Ende der Pflegezeit braucht eine Kündigung die Erlaubnis der "
            "Landesbehörde. Der Schutz beginnt frühestens zwölf Wochen vor der Pflegezeit.",
            en="From your announcement until the end of care leave, a dismissal needs the state "
            "authority’s permission. Protection starts at most twelve weeks before the leave.",
        ),
        legal_reference="§ 5 PflegeZG",
        fact_names=("official_consent_mentioned",),
    ),
    "severe_disability": FindingText(
        title=Text(de="Schutz bei Schwerbehinderung", en="Protection for severe disability"),
        summary=Text(de="Integrationsamt muss zustimmen", en="Integration office must consent"),
        explanation=Text(
            de="Ab einem Grad der Behinderung von 50 oder bei Gleichstellung muss das Integrationsamt "
            "vorher zustimmen. Das gilt nach sechs Monaten im Betrieb. Gibt es eine "
            "Schwerbehindertenvertretung, muss auch sie angehört werden.",
            en="With a degree of disability of 50 or more, or equal status, the integration office "
            "(Integrationsamt) must consent first. This applies after six months of service. Any "
            "disability representatives must be heard too.",
        ),
        legal_reference="§§ 168, 173, 178 Abs. 2 SGB IX",
        fact_names=("official_consent_mentioned",),
    ),
    "works_council_member": FindingText(
        title=Text(de="Schutz als Betriebsratsmitglied", en="Protection as a works council member"),
        summary=Text(de="Nur aus wichtigem Grund kündbar", en="Dismissal needs a serious cause"),
        explanation=Text(
            de="Im Amt und ein Jahr danach darf Ihnen nur aus wichtigem Grund gekündigt werden. Im Amt "
            "muss außerdem der Betriebsrat zustimmen. Wer kandidiert hat, ist sechs Monate ab dem "
            "Wahlergebnis geschützt. Ausnahmen gelten bei einer Stilllegung.",
            en="In office and for one year after, you can be dismissed only for serious cause. While in "
            "office the works council must also consent. Candidates are protected for six months after "
            "the election result. Exceptions apply to closures.",
        ),
        legal_reference="§ 15 KSchG, § 103 BetrVG",
        fact_names=("official_consent_mentioned",),
    ),
    "apprentice": FindingText(
        title=Text(de="Schutz in der Ausbildung", en="Protection as an apprentice"),
        summary=Text(de="Nur aus wichtigem Grund kündbar", en="Dismissal needs a serious cause"),
        explanation=Text(
            de="Nach der Probezeit von einem bis vier Monaten darf der Betrieb nur aus wichtigem Grund "
            "kündigen. Der Grund muss im Schreiben stehen. Hat Ihre Kammer einen Schlichtungsausschuss, "
            "müssen Sie ihn vor einer Klage anrufen. Fragen Sie dort sofort nach.",
            en="After one to four months of probation the employer may dismiss you only for serious "
            "cause. The letter must state that cause. If your chamber has a conciliation committee, you "
            "must go there before the court. Ask the chamber at once.",
        ),
        legal_reference="§§ 20, 22 BBiG, § 111 Abs. 2 ArbGG",
        fact_names=("reason",),
    ),
}

# For a protection that does not count: the summary is replaced and the explanation is extended.
EXCLUSION_SUMMARIES: dict[ProtectionStatus, Text] = {
    "service_too_short": Text(de="Greift wahrscheinlich noch nicht", en="Probably does not apply yet"),
    "consent_mentioned": Text(
        de="Laut Schreiben liegt die Erlaubnis vor", en="Permission given, the letter says"
    ),
}
EXCLUSION_EXPLANATIONS: dict[ProtectionStatus, Text] = {
    "service_too_short": Text(
        de="Sie sind dafür wahrscheinlich noch nicht lange genug im Betrieb. Der Punkt zählt deshalb nicht "
        "in die Einschätzung.",
        en="You have probably not been there long enough yet, so this point does not count in the estimate.",
    ),
    "consent_mentioned": Text(
        de="Laut Schreiben liegt die nötige Erlaubnis vor. Der Punkt zählt deshalb nicht in die "
        "Einschätzung. Lassen Sie sich die Entscheidung zeigen.",
        en="The letter says that the required permission was given, so this point does not count in the "
        "estimate. Ask to see the decision.",
    ),
}
