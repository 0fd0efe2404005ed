"""Texts of the steps that the user should take beside filing a claim."""

from dataclasses import dataclass
from typing import Literal

from dreiwochen.rules.extra_deadlines import ExtraDeadlineCode
from dreiwochen.rules.texts.text import Text

NextStepCode = Literal[ExtraDeadlineCode, "sign_nothing"]


@dataclass(frozen=True, kw_only=True)
class StepText:
    title: Text
    date_text: Text
    action: Text
    reason: Text
    legal_reference: str


# Replaces `date_text` after the date. Acting late can still help, so no step ever reads "too late".
PASSED_DATE_TEXT = Text(de="Überfällig: jetzt nachholen", en="Overdue: do it now anyway")

STEPS: dict[NextStepCode, StepText] = {
    "job_seeker_registration": StepText(
        title=Text(de="Arbeitsuchend melden", en="Register as job-seeking"),
        date_text=Text(
            de="Am besten heute, spätestens am {date}",
            en="Today if you can, by {date} at the latest",
        ),
        action=Text(
            de="Melden Sie sich bei der Agentur für Arbeit arbeitsuchend: online, am Telefon oder vor Ort. "
            "Das gilt auch, wenn Sie klagen.",
            en="Register as job-seeking with the employment agency (Agentur für Arbeit): online, by phone "
            "or in person. Do so even if you file a claim.",
        ),
        reason=Text(
            de="Wer sich zu spät meldet, kann eine Woche Arbeitslosengeld verlieren.",
            en="Registering late can cost you one week of unemployment benefit.",
        ),
        legal_reference="§ 38 Abs. 1, § 159 Abs. 6 SGB III",
    ),
    "unemployment_registration": StepText(
        title=Text(de="Arbeitslos melden", en="Register as unemployed"),
        date_text=Text(de="Spätestens am {date}", en="By {date} at the latest"),
        action=Text(
            de="Melden Sie sich spätestens am ersten Tag ohne Arbeit bei der Agentur für Arbeit "
            "arbeitslos, online oder vor Ort. Die Meldung als arbeitsuchend ersetzt das nicht.",
            en="Register as unemployed with the employment agency by your first day without work, online "
            "or in person. Registering as job-seeking does not replace this.",
        ),
        reason=Text(
            de="Arbeitslosengeld gibt es erst ab dieser Meldung.",
            en="Unemployment benefit is paid only from this registration on.",
        ),
        legal_reference="§ 141 SGB III",
    ),
    "authority_rejection": StepText(
        title=Text(
            de="Keine Vollmacht? Kündigung zurückweisen",
            en="No power of attorney? Reject the dismissal",
        ),
        date_text=Text(de="Sofort, spätestens am {date}", en="Immediately, by {date} at the latest"),
        action=Text(
            de="Haben weder Inhaber noch Geschäftsführung unterschrieben, und lag keine Vollmacht im "
            "Original bei? Dann weisen Sie die Kündigung schriftlich zurück. Nennen Sie das fehlende "
            "Original als Grund und unterschreiben Sie selbst. Ihr Brief muss bis dahin beim "
            "Arbeitgeber sein.",
            en="Did neither the owner nor a managing director sign, and was no original power of attorney "
            "enclosed? Then reject the dismissal in writing. Name the missing original as the reason "
            "and sign it yourself. Your letter must reach the employer by then.",
        ),
        reason=Text(
            de="Nur eine schnelle Zurückweisung kann die Kündigung aus diesem Grund unwirksam machen. Sie "
            "ersetzt die Klage nicht.",
            en="Only a prompt rejection can make the dismissal invalid for this reason. It does not "
            "replace the claim.",
        ),
        legal_reference="§ 174 BGB",
    ),
    "pregnancy_notice": StepText(
        title=Text(de="Schwangerschaft mitteilen", en="Report your pregnancy"),
        date_text=Text(de="Muss bis zum {date} ankommen", en="Must arrive by {date}"),
        action=Text(
            de="Wusste Ihr Arbeitgeber nichts von der Schwangerschaft, Geburt oder Fehlgeburt, teilen Sie "
            "es ihm schriftlich mit. Sorgen Sie für einen Nachweis, dass Ihr Brief angekommen ist.",
            en="If your employer did not know of the pregnancy, birth or miscarriage, tell them in "
            "writing. Make sure you can prove that your letter arrived.",
        ),
        reason=Text(
            de="Sonst können Sie den Kündigungsschutz verlieren. Haben Sie die Frist ohne Schuld versäumt, "
            "müssen Sie die Mitteilung sofort nachholen.",
            en="Otherwise you can lose your protection. If you missed the date through no fault of your "
            "own, you must tell your employer at once.",
        ),
        legal_reference="§ 17 Abs. 1 MuSchG",
    ),
    "disability_notice": StepText(
        title=Text(de="Schwerbehinderung mitteilen", en="Report your severe disability"),
        date_text=Text(de="Muss bis zum {date} ankommen", en="Must arrive by {date}"),
        action=Text(
            de="Wusste Ihr Arbeitgeber nichts von der Schwerbehinderung oder Gleichstellung, teilen Sie es "
            "ihm schriftlich mit. Sorgen Sie für einen Nachweis, dass Ihr Brief angekommen ist.",
            en="If your employer did not know of your severe disability or equal status, tell them in "
            "writing. Make sure you can prove that your letter arrived.",
        ),
        reason=Text(
            de="Sonst können Sie den besonderen Kündigungsschutz verlieren.",
            en="Otherwise you can forfeit your special protection.",
        ),
        legal_reference="§ 168 SGB IX, BAG 2 AZR 700/15",
    ),
    "altered_terms_reservation": StepText(
        title=Text(de="Über den Vorbehalt entscheiden", en="Decide whether to accept under reservation"),
        date_text=Text(de="Muss bis zum {date} ankommen", en="Must arrive by {date}"),
        action=Text(
            de="Wollen Sie die Stelle behalten und die Änderung prüfen lassen? Dann schreiben Sie Ihrem "
            "Arbeitgeber, dass Sie unter Vorbehalt annehmen. Soll die Änderung ohne Frist gelten, tun "
            "Sie das sofort.",
            en="Do you want to keep the job and have the change reviewed? Then write to your employer that "
            "you accept under reservation. If the change is to apply without notice, do so at once.",
        ),
        reason=Text(
            de="Mit dem Vorbehalt behalten Sie Ihre Stelle, auch wenn Sie vor Gericht verlieren. Ohne "
            "rechtzeitige Klage verfällt er.",
            en="With the reservation you keep your job even if you lose in court. It lapses without a "
            "timely claim.",
        ),
        legal_reference="§§ 2, 7 KSchG",
    ),
    "sign_nothing": StepText(
        title=Text(de="Nichts unterschreiben", en="Sign nothing"),
        date_text=Text(de="Ab sofort", en="From now on"),
        action=Text(
            de="Bestätigen Sie höchstens, dass Sie das Schreiben erhalten haben. Unterschreiben Sie keinen "
            "Aufhebungsvertrag und keinen Verzicht, bevor Sie beraten wurden.",
            en="At most, confirm that you received the letter. Sign no termination agreement and no waiver "
            "before you have taken advice.",
        ),
        reason=Text(
            de="Eine Unterschrift können Sie nicht widerrufen. Sie kann Sie die Klage und Arbeitslosengeld "
            "kosten.",
            en="You cannot withdraw a signature. It can cost you your claim and unemployment benefit.",
        ),
        legal_reference="§ 159 SGB III, BAG 6 AZR 75/18",
    ),
}
