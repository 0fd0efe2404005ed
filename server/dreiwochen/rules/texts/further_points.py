"""Texts of the attack points that do not count in the estimate."""

from dreiwochen.rules.attack_points import AttackPointCode
from dreiwochen.rules.texts.text import FindingText, Text

FINDINGS: dict[AttackPointCode, FindingText] = {
    "business_transfer": FindingText(
        title=Text(de="Betriebsübergang", en="Business transfer"),
        summary=Text(de="Allein kein Kündigungsgrund", en="No reason for dismissal in itself"),
        explanation=Text(
            de="Das Schreiben erwähnt einen Betriebsübergang. Eine Kündigung wegen des Übergangs ist "
            "unwirksam. Aus anderen Gründen bleibt sie möglich.",
            en="The letter mentions a transfer of the business. A dismissal because of the transfer is "
            "invalid. It remains possible for other reasons.",
        ),
        legal_reference="§ 613a Abs. 4 BGB",
        fact_names=("mentions_business_transfer",),
    ),
    "mass_dismissal": FindingText(
        title=Text(de="Massenentlassung", en="Mass dismissal"),
        summary=Text(de="Muss vorher angezeigt werden", en="Must be reported first"),
        explanation=Text(
            de="Das Schreiben deutet auf viele Entlassungen hin. Dann muss Ihr Arbeitgeber sie vorher der "
            "Agentur für Arbeit anzeigen und mit einem Betriebsrat beraten. Fehler dabei können die "
            "Kündigung unwirksam machen.",
            en="The letter points to many dismissals. Your employer must then report them to the "
            "employment agency first and consult any works council. Mistakes there can make the "
            "dismissal invalid.",
        ),
        legal_reference="§ 17 KSchG",
        fact_names=("mentions_mass_dismissal",),
    ),
    "fixed_term": FindingText(
        title=Text(de="Befristeter Vertrag", en="Fixed-term contract"),
        summary=Text(de="Nicht immer vorzeitig kündbar", en="Cannot always be ended early"),
        explanation=Text(
            de="Ein befristeter Vertrag ist nur dann vorzeitig mit Frist kündbar, wenn Vertrag oder "
            "Tarifvertrag das erlauben. Sehen Sie in Ihrem Vertrag nach.",
            en="A fixed-term contract can be ended early with notice only if the contract or a collective "
            "agreement allows it. Check your contract.",
        ),
        legal_reference="§ 15 Abs. 4 TzBfG",
        fact_names=("mentions_fixed_term",),
    ),
}
