"""Texts of the check of the signer's authority."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.texts.text import FindingText, Text

TITLE = Text(de="Vollmacht", en="Authority to sign")

FINDINGS: dict[ReasonCode, FindingText] = {
    "signed_by_principal": FindingText(
        summary=Text(de="Keine Vollmacht nötig", en="No power of attorney needed"),
        explanation=Text(
            de="Inhaber und Geschäftsführung brauchen keine Vollmacht. Ob eine zweite Person mit "
            "unterschreiben musste, haben wir nicht geprüft.",
            en="Owners and managing directors need no power of attorney. We did not test whether a second "
            "person had to sign as well.",
        ),
        legal_reference="§§ 174, 180 BGB",
        fact_names=("has_handwritten_signature",),
    ),
    "signer_unknown": FindingText(
        summary=Text(de="Offen, wer unterschrieben hat", en="Not known who signed"),
        explanation=Text(
            de="Klären Sie schnell, ob Inhaber oder Geschäftsführung unterschrieben haben. Andere brauchen "
            "meist eine Vollmacht im Original. Fehlt sie, können Sie die Kündigung zurückweisen, aber "
            "nur sofort.",
            en="Find out quickly whether the owner or a managing director signed. Anyone else usually "
            "needs an original power of attorney. If it is missing you can reject the dismissal, but "
            "only at once.",
        ),
        legal_reference="§ 174 BGB",
        fact_names=("has_handwritten_signature", "power_of_attorney"),
    ),
    "power_of_attorney_enclosed": FindingText(
        summary=Text(de="Liegt laut Schreiben bei", en="Enclosed, the letter says"),
        explanation=Text(
            de="Laut Schreiben liegt eine Vollmacht bei. Prüfen Sie, ob es ein von Hand unterschriebenes "
            "Original ist. Eine Kopie reicht nicht.",
            en="The letter says that a power of attorney is enclosed. Check that it is an original signed "
            "in ink. A copy is not enough.",
        ),
        legal_reference="§ 174 BGB",
        fact_names=("power_of_attorney",),
    ),
    "power_of_attorney_mentioned": FindingText(
        summary=Text(de="Nur erwähnt", en="Only mentioned"),
        explanation=Text(
            de="Das Schreiben erwähnt eine Vollmacht. Es zählt aber nur ein Original, das Sie mit der "
            "Kündigung bekommen haben. Lag keines bei, können Sie die Kündigung zurückweisen, aber nur "
            "sofort.",
            en="The letter mentions a power of attorney. Only an original that came with the dismissal "
            "counts. If there was none you can reject the dismissal, but only at once.",
        ),
        legal_reference="§ 174 BGB",
        fact_names=("power_of_attorney",),
    ),
    "power_of_attorney_copy_only": FindingText(
        title=Text(de="Original der Vollmacht fehlt", en="Original power of attorney missing"),
        summary=Text(de="Nur als Kopie beigelegt", en="Only a copy enclosed"),
        explanation=Text(
            de="Eine Kopie der Vollmacht reicht nicht, nötig ist das Original. Das hilft Ihnen nur, wenn "
            "Sie die Kündigung deshalb sofort zurückweisen.",
            en="A copy of the power of attorney is not enough; it must be the original. This helps you "
            "only if you reject the dismissal for that reason at once.",
        ),
        legal_reference="§ 174 BGB",
        fact_names=("power_of_attorney",),
    ),
    "power_of_attorney_missing_known_role": FindingText(
        title=Text(de="Vollmacht fehlt", en="Power of attorney missing"),
        summary=Text(
            de="Keine erwähnt, oft aber entbehrlich", en="No power of attorney, but often not needed"
        ),
        explanation=Text(
            de="Das Schreiben nennt keine Vollmacht. Unterschrieben hat aber jemand mit Prokura oder die "
            "Personalleitung. Deren Befugnis gilt oft als bekannt, und dann scheitert eine "
            "Zurückweisung. Wenn Sie es versuchen, dann sofort.",
            en="The letter names no power of attorney. But the signer is an authorised officer (Prokurist) "
            "or the head of HR. Their authority often counts as known, and then a rejection fails. If "
            "you try, do it at once.",
        ),
        legal_reference="§ 174 Satz 2 BGB",
        fact_names=("signer_has_known_role",),
    ),
    "power_of_attorney_missing": FindingText(
        title=Text(de="Vollmacht fehlt", en="Power of attorney missing"),
        summary=Text(de="Keine erwähnt", en="No power of attorney mentioned"),
        explanation=Text(
            de="Wer für den Arbeitgeber kündigt, muss eine Vollmacht im Original vorlegen. Das Schreiben "
            "nennt keine. Das hilft Ihnen nur, wenn Sie die Kündigung sofort zurückweisen und Ihnen die "
            "Befugnis nicht schon mitgeteilt wurde.",
            en="Anyone who dismisses you on the employer’s behalf must present an original power of "
            "attorney. The letter names none. This helps you only if you reject the dismissal at once "
            "and were not told of that authority before.",
        ),
        legal_reference="§ 174 BGB",
        fact_names=("has_handwritten_signature",),
    ),
}
