"""Texts of the works council check."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.texts.text import FindingText, Text

TITLE = Text(de="Betriebsrat", en="Works council")

FINDINGS: dict[ReasonCode, FindingText] = {
    "no_works_council_but_mentioned": FindingText(
        summary=Text(
            de="Laut Ihnen gibt es keinen, das Schreiben erwähnt ihn aber",
            en="You said there is none, but the letter mentions one",
        ),
        explanation=Text(
            de="Nach Ihrer Angabe gibt es keinen Betriebsrat. Das Schreiben erwähnt aber einen. Bitte "
            "prüfen Sie Ihre Angabe, denn sie kann das Ergebnis ändern.",
            en="You said that there is no works council, but the letter mentions one. Please check your "
            "answer, as it can change the result.",
        ),
        legal_reference="§ 102 BetrVG",
        fact_names=(
            "mentions_works_council",
            "mentions_works_council_hearing",
            "mentions_works_council_objection",
            "works_council_hearing_not_held",
        ),
    ),
    "no_works_council": FindingText(
        summary=Text(de="Nicht vorhanden", en="Not applicable"),
        explanation=Text(
            de="Ohne Betriebsrat ist keine Anhörung nötig.",
            en="Without a works council no hearing is required.",
        ),
        legal_reference="§ 102 BetrVG",
    ),
    "works_council_unknown": FindingText(
        summary=Text(de="Offen, ob es einen gibt", en="Not known if there is one"),
        explanation=Text(
            de="Gibt es einen Betriebsrat, muss er vor jeder Kündigung angehört werden. Sonst ist sie "
            "unwirksam. Fragen Sie im Betrieb nach und ergänzen Sie Ihre Angabe.",
            en="If there is a works council, it must be heard before every dismissal. Otherwise the "
            "dismissal is invalid. Ask at work and update your answer.",
        ),
        legal_reference="§ 102 BetrVG",
        fact_names=("mentions_works_council", "mentions_works_council_hearing"),
    ),
    "hearing_not_held": FindingText(
        title=Text(de="Betriebsrat nicht angehört", en="Works council not heard"),
        summary=Text(de="Laut Schreiben nicht vorher angehört", en="Not heard first, the letter says"),
        explanation=Text(
            de="Laut Schreiben wurde der Betriebsrat nicht oder noch nicht angehört. Die Anhörung muss vor "
            "der Kündigung stattfinden. Nachholen lässt sie sich nicht.",
            en="The letter says that the works council was not heard, or not yet. The hearing must come "
            "before the dismissal. It cannot be held afterwards.",
        ),
        legal_reference="§ 102 Abs. 1 BetrVG",
        fact_names=("works_council_hearing_not_held",),
    ),
    "works_council_objected": FindingText(
        title=Text(de="Betriebsrat hat widersprochen", en="Works council objected"),
        summary=Text(de="Angehört, mit Widerspruch", en="Heard, and it objected"),
        explanation=Text(
            de="Der Betriebsrat wurde angehört und hat widersprochen. Seine Gründe können Ihre Klage "
            "stützen. Möglicherweise dürfen Sie während des Verfahrens weiterarbeiten.",
            en="The works council was heard and objected. Its reasons can support your claim. You may have "
            "a right to keep working during the case.",
        ),
        legal_reference="§ 102 Abs. 3 bis 5 BetrVG",
        fact_names=("mentions_works_council_objection",),
    ),
    "hearing_mentioned": FindingText(
        summary=Text(de="Anhörung erwähnt", en="Hearing mentioned"),
        explanation=Text(
            de="Laut Schreiben wurde der Betriebsrat angehört. Ob die Anhörung vollständig und richtig "
            "war, haben wir nicht geprüft.",
            en="The letter says that the works council was heard. We did not test whether the hearing was "
            "complete and correct.",
        ),
        legal_reference="§ 102 Abs. 1 BetrVG",
        fact_names=("mentions_works_council_hearing",),
    ),
    "hearing_not_mentioned": FindingText(
        title=Text(de="Betriebsrat vielleicht übergangen", en="Works council may not have been heard"),
        summary=Text(de="Keine Anhörung erwähnt", en="No hearing mentioned"),
        explanation=Text(
            de="Ohne vorherige Anhörung des Betriebsrats ist eine Kündigung unwirksam. Das Schreiben "
            "erwähnt keine. Das muss es auch nicht, es beweist also nichts. Fragen Sie beim Betriebsrat "
            "nach.",
            en="A dismissal is invalid unless the works council was heard first. The letter mentions no "
            "hearing. It does not have to, so this proves nothing. Ask the works council.",
        ),
        legal_reference="§ 102 Abs. 1 BetrVG",
        fact_names=("mentions_works_council",),
    ),
}
