"""Texts of the notice period check."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.texts.text import FindingText, Text

TITLE = Text(de="Kündigungsfrist", en="Notice period")

# {statutory_period} is empty if the earliest end date is unknown.
FINDINGS: dict[ReasonCode, FindingText] = {
    "apprentice_rules_apply": FindingText(
        summary=Text(de="Eigene Regeln in der Ausbildung", en="Special rules for apprentices"),
        explanation=Text(
            de="In der Ausbildung gelten die üblichen Fristen nicht. Nach der Probezeit darf der Betrieb "
            "nur aus wichtigem Grund kündigen.",
            en="The usual notice periods do not apply to apprentices. After probation the employer may "
            "dismiss you only for serious cause.",
        ),
        legal_reference="§ 22 BBiG",
        fact_names=("effective_date",),
    ),
    "extraordinary_with_phase_out": FindingText(
        summary=Text(de="Außerordentlich mit Auslauffrist", en="For cause, with a phase-out period"),
        explanation=Text(
            de="Die Kündigung ist außerordentlich, lässt Ihnen aber Zeit bis zum {effective_date}. Ihr "
            "Arbeitgeber braucht trotzdem einen wichtigen Grund. Ob er einen hat, haben wir nicht "
            "geprüft.",
            en="The dismissal is for cause but gives you until {effective_date}. Your employer still needs "
            "a serious cause. We did not test whether there is one.",
        ),
        legal_reference="§ 626 BGB",
        fact_names=("dismissal_kind", "effective_date"),
    ),
    "no_notice_given": FindingText(
        title=Text(de="Fristlos gekündigt", en="Dismissed without notice"),
        summary=Text(de="Braucht einen wichtigen Grund", en="Needs a serious cause"),
        explanation=Text(
            de="Ohne Frist darf Ihr Arbeitgeber nur aus wichtigem Grund kündigen. Diesen Grund muss er "
            "beweisen. {statutory_period}",
            en="Your employer may dismiss you without notice only for serious cause, and must prove that "
            "cause. {statutory_period}",
        ),
        legal_reference="§ 626 BGB",
        fact_names=("dismissal_kind", "effective_date"),
    ),
    "no_notice_and_alternative_too_short": FindingText(
        title=Text(de="Fristlos gekündigt", en="Dismissed without notice"),
        summary=Text(de="Auch der Ersatztermin ist zu früh", en="The fallback date is too early as well"),
        explanation=Text(
            de="Ohne Frist darf Ihr Arbeitgeber nur aus wichtigem Grund kündigen. Diesen Grund muss er "
            "beweisen. Ersatzweise kündigt er zum {effective_date}. Auch das ist zu früh. "
            "{statutory_period}",
            en="Your employer may dismiss you without notice only for serious cause, and must prove that "
            "cause. As a fallback the letter names {effective_date}. That is too early as well. "
            "{statutory_period}",
        ),
        legal_reference="§§ 622, 626 BGB",
        fact_names=("dismissal_kind", "effective_date"),
    ),
    "no_notice_with_alternative": FindingText(
        title=Text(de="Fristlos gekündigt", en="Dismissed without notice"),
        summary=Text(de="Braucht einen wichtigen Grund", en="Needs a serious cause"),
        explanation=Text(
            de="Ohne Frist darf Ihr Arbeitgeber nur aus wichtigem Grund kündigen. Diesen Grund muss er "
            "beweisen. Gelingt das nicht, soll ersatzweise eine Kündigung mit Frist gelten. "
            "{statutory_period}",
            en="Your employer may dismiss you without notice only for serious cause, and must prove that "
            "cause. Failing that, a dismissal with notice is meant to apply. {statutory_period}",
        ),
        legal_reference="§ 626 BGB",
        fact_names=("dismissal_kind", "effective_date"),
    ),
    "next_possible_date_only": FindingText(
        summary=Text(de="Kein festes Enddatum", en="No fixed end date"),
        explanation=Text(
            de="Das Schreiben nennt nur den nächstmöglichen Zeitpunkt. Das ist erlaubt, wenn Sie das "
            "Datum selbst ermitteln können. {statutory_period}",
            en="The letter names no date, only the next possible one. That is allowed if you can "
            "work out the date yourself. {statutory_period}",
        ),
        legal_reference="§ 622 BGB",
        fact_names=("mentions_next_possible_date",),
    ),
    "effective_date_missing": FindingText(
        summary=Text(de="Kein Enddatum erkannt", en="No end date found"),
        explanation=Text(
            de="Wir haben im Schreiben kein Enddatum gefunden. Steht dort eines, tragen Sie es bitte nach. "
            "{statutory_period}",
            en="We found no end date in the letter. If it names one, please add it. {statutory_period}",
        ),
        legal_reference="§ 622 BGB",
    ),
    "employment_start_missing": FindingText(
        summary=Text(de="Ihr Eintrittsdatum fehlt", en="Your start date is missing"),
        explanation=Text(
            de="Die Frist hängt davon ab, wie lange Sie schon im Betrieb sind. Tragen Sie Ihr "
            "Eintrittsdatum nach, dann rechnen wir sie aus.",
            en="The period depends on how long you have worked there. Add your start date and we will work "
            "it out.",
        ),
        legal_reference="§ 622 BGB",
        fact_names=("effective_date",),
    ),
    "notice_too_short_with_fallback": FindingText(
        title=Text(de="Frist zu kurz", en="Notice too short"),
        summary=Text(de="{shortfall} zu früh", en="{shortfall} too early"),
        explanation=Text(
            de="{statutory_period} Das Schreiben nennt den {effective_date}, ersatzweise den "
            "nächstmöglichen Termin. Ihr Arbeitsverhältnis endet deshalb wahrscheinlich zum richtigen, "
            "späteren Datum.",
            en="{statutory_period} The letter names {effective_date}, or else the next possible date. Your "
            "job therefore probably ends on the correct, later date.",
        ),
        legal_reference="§ 622 BGB",
        fact_names=("effective_date", "mentions_next_possible_date"),
    ),
    "notice_too_short": FindingText(
        title=Text(de="Frist zu kurz", en="Notice too short"),
        summary=Text(de="{shortfall} zu früh", en="{shortfall} too early"),
        explanation=Text(
            de="{statutory_period} Das Schreiben nennt schon den {effective_date}. Meist verschiebt das "
            "nur das Ende. Ohne rechtzeitige Klage können Sie aber auch diese Zeit verlieren.",
            en="{statutory_period} The letter names {effective_date} instead. Usually this only moves the "
            "end date. Without a timely claim you can lose even that time.",
        ),
        legal_reference="§ 622 BGB",
        fact_names=("effective_date",),
    ),
    "probation_notice_kept": FindingText(
        summary=Text(de="Probezeitfrist eingehalten", en="Probation notice kept"),
        explanation=Text(
            de="Das Schreiben nennt den {effective_date}. Die Frist für die Probezeit ist damit "
            "eingehalten. Sehen Sie im Vertrag nach, ob eine Probezeit vereinbart ist und noch läuft. "
            "{statutory_period}",
            en="The letter names {effective_date}. That keeps the notice period for probation. Check in "
            "your contract that probation was agreed and is still running. {statutory_period}",
        ),
        legal_reference="§ 622 Abs. 3 BGB",
        fact_names=("effective_date",),
    ),
    "notice_kept": FindingText(
        summary=Text(de="Gesetzliche Frist eingehalten", en="Statutory period kept"),
        explanation=Text(
            de="{statutory_period} Das Schreiben nennt den {effective_date} und hält die Frist ein.",
            en="{statutory_period} The letter names {effective_date} and keeps the period.",
        ),
        legal_reference="§ 622 Abs. 1, 2 BGB",
        fact_names=("effective_date",),
    ),
}
