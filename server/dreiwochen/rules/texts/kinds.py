"""Texts that say what kind of document the letter is."""

from dataclasses import dataclass

from dreiwochen.rules.facts import DismissalKind, DocumentKind
from dreiwochen.rules.texts.text import Text


@dataclass(frozen=True, kw_only=True)
class KindText:
    title: Text
    explanation: Text


_EXTRAORDINARY_EXPLANATION = Text(
    de="Auch hier haben Sie drei Wochen für die Klage. Ohne Frist endet Ihr Lohn sofort. Ihr Arbeitgeber "
    "braucht einen wichtigen Grund und muss binnen zwei Wochen kündigen, nachdem er davon erfahren hat. "
    "Auf Verlangen muss er den Grund nennen (§ 626 BGB). Beim Arbeitslosengeld droht eine Sperre von "
    "zwölf Wochen, wie nach jeder Kündigung wegen Verhaltens (§ 159 SGB III).",
    en="You have the same three weeks to file a claim. Without notice, pay stops at once. Your employer "
    "needs a serious cause and must act within two weeks of learning of it. On request they must state "
    "the cause (§ 626 BGB). Unemployment benefit can be suspended for twelve weeks, as after any "
    "dismissal for conduct (§ 159 SGB III).",
)

# A dismissal is keyed by its DismissalKind, any other document by its DocumentKind.
KINDS: dict[DismissalKind | DocumentKind, KindText] = {
    "ordinary": KindText(
        title=Text(de="Ordentliche Kündigung", en="Dismissal with notice"),
        explanation=Text(
            de="Die Klagefrist läuft ab Erhalt des Schreibens, nicht ab Ihrem letzten Arbeitstag. "
            "Unterschreiben Sie höchstens, dass Sie es erhalten haben.",
            en="The filing deadline runs from the day you received the letter, not from your last working "
            "day. Sign nothing beyond a receipt.",
        ),
    ),
    "extraordinary": KindText(
        title=Text(de="Außerordentliche Kündigung", en="Dismissal for cause"),
        explanation=_EXTRAORDINARY_EXPLANATION,
    ),
    "extraordinary_with_ordinary_fallback": KindText(
        title=Text(
            de="Fristlose, hilfsweise ordentliche Kündigung",
            en="Dismissal without notice, or else with notice",
        ),
        explanation=Text(
            de=f"Das sind zwei Kündigungen. Eine Klage sollte beide nennen. {_EXTRAORDINARY_EXPLANATION.de}",
            en=f"These are two dismissals. A claim should name both. {_EXTRAORDINARY_EXPLANATION.en}",
        ),
    ),
    "altered_terms": KindText(
        title=Text(de="Änderungskündigung", en="Dismissal with an offer of new terms"),
        explanation=Text(
            de="Sie können die neuen Bedingungen annehmen, ablehnen oder unter Vorbehalt annehmen und "
            "klagen. Mit dem Vorbehalt behalten Sie Ihre Stelle, egal wie die Klage ausgeht. Ohne "
            "rechtzeitige Klage verfällt er (§§ 2, 4, 7 KSchG).",
            en="You can accept the new terms, refuse them, or accept under reservation and file a claim. "
            "With the reservation you keep your job whatever the outcome. It lapses without a timely "
            "claim (§§ 2, 4, 7 KSchG).",
        ),
    ),
    "termination_agreement": KindText(
        title=Text(de="Aufhebungsvertrag", en="Termination agreement"),
        explanation=Text(
            de="Lassen Sie sich beraten, bevor Sie unterschreiben. Ein Widerrufsrecht gibt es nicht. Ihr "
            "Arbeitslosengeld kann ruhen oder gesperrt werden (§§ 158, 159 SGB III). Ein "
            "Abwicklungsvertrag folgt auf eine Kündigung, deren Klagefrist schon läuft.",
            en="Take advice before you sign. There is no right of withdrawal. Your unemployment benefit "
            "can be suspended (§§ 158, 159 SGB III). A settlement agreement (Abwicklungsvertrag) "
            "follows a dismissal whose filing deadline is already running.",
        ),
    ),
    "warning": KindText(
        title=Text(de="Abmahnung", en="Written warning"),
        explanation=Text(
            de="Ihr Arbeitsverhältnis geht weiter. Für eine Abmahnung gibt es keine Klagefrist. Sie können "
            "schriftlich antworten und die Antwort zur Personalakte geben.",
            en="Your job continues. A warning has no filing deadline. You can reply in writing and have "
            "the reply added to your personnel file.",
        ),
    ),
    "resignation_confirmation": KindText(
        title=Text(de="Bestätigung Ihrer Kündigung", en="Confirmation of your resignation"),
        explanation=Text(
            de="Laut Schreiben haben Sie selbst gekündigt. Das geht nur auf Papier mit Ihrer Unterschrift "
            "(§ 623 BGB). Haben Sie nichts unterschrieben, widersprechen Sie sofort und lassen Sie sich "
            "beraten. Beim Arbeitslosengeld droht eine Sperre (§ 159 SGB III).",
            en="The letter says that you resigned. That needs your signature on paper (§ 623 BGB). If you "
            "signed nothing, object and take advice at once. Your unemployment benefit can be suspended "
            "(§ 159 SGB III).",
        ),
    ),
    "fixed_term_end": KindText(
        title=Text(de="Ende einer Befristung", en="End of a fixed term"),
        explanation=Text(
            de="Laut Schreiben läuft Ihr befristeter Vertrag aus. Gegen die Befristung können Sie bis drei "
            "Wochen nach dem vereinbarten Ende klagen (§ 17 TzBfG). Melden Sie sich arbeitsuchend.",
            en="The letter says that your fixed-term contract is running out. You can challenge the fixed "
            "term up to three weeks after the agreed end (§ 17 TzBfG). Register as job-seeking.",
        ),
    ),
    "other": KindText(
        title=Text(de="Wohl keine Kündigung", en="Probably not a dismissal"),
        explanation=Text(
            de="Dieses Schreiben sieht nicht wie eine Kündigung aus. Scannen Sie es neu, oder geben Sie "
            "an, dass es doch eine ist.",
            en="This does not look like a dismissal. Scan it again, or tell us that it is one.",
        ),
    ),
    "unreadable": KindText(
        title=Text(de="Schreiben nicht lesbar", en="Letter not readable"),
        explanation=Text(
            de="Wir konnten das Schreiben nicht lesen. Bitte scannen Sie es noch einmal bei gutem Licht.",
            en="We could not read the letter. Please scan it again in good light.",
        ),
    ),
}

DEADLINE_IF_DISMISSAL = Text(
    de="Falls es eine Kündigung ist, läuft die Klagefrist bis zum {date}.",
    en="If this is a dismissal, the filing deadline is {date}.",
)
FIXED_TERM_DEADLINE = Text(de="Die Klagefrist läuft bis zum {date}.", en="The filing deadline is {date}.")
UNCONFIRMED_FIXED_TERM_DEADLINE = Text(
    de="Bis Sie die Befristung und ihr Enddatum bestätigen, zeigen wir vorsichtshalber die frühere "
    "Klagefrist: {date}.",
    en="Until you confirm the fixed term and its end date, we show the earlier filing deadline to be safe: "
    "{date}.",
)
