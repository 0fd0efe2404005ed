"""Texts of the written form check."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.texts.text import FindingText, Text

TITLE = Text(de="Schriftform", en="Written form")

FINDINGS: dict[ReasonCode, FindingText] = {
    "advance_electronic_copy": FindingText(
        summary=Text(de="Vorab elektronisch gesendet", en="Sent electronically in advance"),
        explanation=Text(
            de="Das Schreiben ist als Vorab-Kopie gekennzeichnet. Die Form ist erst gewahrt, wenn das "
            "unterschriebene Papier bei Ihnen ankommt. Halten Sie sich trotzdem an die angezeigte "
            "Klagefrist.",
            en="The letter is marked as an advance copy. The form is kept only once the signed paper "
            "reaches you. Keep to the filing deadline shown anyway.",
        ),
        legal_reference="§ 623 BGB",
        fact_names=("is_advance_electronic_copy", "has_handwritten_signature"),
    ),
    "electronic_delivery": FindingText(
        title=Text(de="Nicht auf Papier gekündigt", en="Not dismissed on paper"),
        summary=Text(de="Elektronisch übermittelt", en="Sent electronically"),
        explanation=Text(
            de="E-Mail, Messenger oder Fax reichen für eine Kündigung nicht. Haben Sie kein "
            "unterschriebenes Original bekommen, ist sie unwirksam. Halten Sie die Klagefrist trotzdem "
            "ein.",
            en="E-mail, messenger or fax is not enough for a dismissal. If no signed original reached you, "
            "it is void. Keep the filing deadline anyway.",
        ),
        legal_reference="§§ 623, 125 BGB",
        fact_names=("is_electronic_delivery",),
    ),
    "signature_substitute": FindingText(
        title=Text(de="Unterschrift ersetzt", en="Signature replaced"),
        summary=Text(de="Nicht von Hand unterschrieben", en="Not signed by hand"),
        explanation=Text(
            de="Eine Kündigung muss von Hand unterschrieben sein. Eine elektronische Signatur oder der "
            "Hinweis „ohne Unterschrift gültig“ reicht nicht. Halten Sie die Klagefrist trotzdem ein.",
            en="A dismissal must be signed by hand. An electronic signature or a note such as “valid "
            "without signature” is not enough. Keep the filing deadline anyway.",
        ),
        legal_reference="§§ 623, 126 BGB",
        fact_names=("has_signature_substitute",),
    ),
    "signature_area_missing": FindingText(
        summary=Text(de="Ende des Schreibens fehlt", en="End of the letter is missing"),
        explanation=Text(
            de="Die Stelle für die Unterschrift fehlt auf Ihren Seiten oder ist nicht lesbar. Bitte "
            "scannen Sie das Ende des Schreibens noch einmal.",
            en="The place for the signature is missing from your pages or is unreadable. Please scan the "
            "end of the letter again.",
        ),
        legal_reference="§ 126 BGB",
    ),
    "signature_not_detected": FindingText(
        title=Text(de="Unterschrift fehlt offenbar", en="Signature appears to be missing"),
        summary=Text(de="Keine Unterschrift erkannt", en="No signature found"),
        explanation=Text(
            de="Eine Kündigung muss von Hand unterschrieben sein. Wir haben keine Unterschrift erkannt. "
            "Bitte sehen Sie auf dem Papier nach. Halten Sie die Klagefrist in jedem Fall ein.",
            en="A dismissal must be signed by hand. We found no signature. Please check the paper. Keep "
            "the filing deadline in any case.",
        ),
        legal_reference="§§ 623, 126 BGB",
        fact_names=("has_handwritten_signature",),
    ),
    "signature_detected": FindingText(
        summary=Text(de="Unterschrift erkannt", en="Signature found"),
        explanation=Text(
            de="Wir haben eine Unterschrift erkannt. Ein Foto zeigt nicht, ob sie echt oder aufgedruckt "
            "ist. Sehen Sie auf dem Papier nach: Eine gedruckte Unterschrift reicht nicht.",
            en="We found a signature. A photo cannot tell ink from print. Check the paper: a printed "
            "signature is not enough.",
        ),
        legal_reference="§§ 623, 126 BGB",
        fact_names=("has_handwritten_signature",),
    ),
}
