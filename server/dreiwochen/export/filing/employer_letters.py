"""The letters to the employer: the rejection under § 174 BGB and the notices of special protection."""

from collections.abc import Sequence
from datetime import date

from dreiwochen.export.filing.forms import (
    AuthorityRejectionForm,
    BaseFilingForm,
    DisabilityNoticeForm,
    DisabilityStatus,
    MaternityStatus,
    PregnancyNoticeForm,
)
from dreiwochen.export.filing.wording import describe_dismissal
from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.flowables import create_paragraph
from dreiwochen.export.pdf.letter import create_signature_block, format_german_date, render_letter

_MATERNITY_SUBJECTS: dict[MaternityStatus, str] = {
    "pregnant": "Mitteilung meiner Schwangerschaft",
    "gave_birth": "Mitteilung meiner Entbindung",
    "miscarriage": "Mitteilung einer Fehlgeburt",
}
_DISABILITY_SUBJECTS: dict[DisabilityStatus, str] = {
    "severely_disabled": "Mitteilung meiner Schwerbehinderung",
    "equal_status": "Mitteilung meiner Gleichstellung mit schwerbehinderten Menschen",
}
_DISABILITY_STATEMENTS: dict[DisabilityStatus, str] = {
    "severely_disabled": "schwerbehindert bin (§ 2 Abs. 2 SGB IX)",
    "equal_status": "schwerbehinderten Menschen gleichgestellt bin (§ 2 Abs. 3 SGB IX)",
}
_CLOSING_PARAGRAPH = (
    "Alle weiteren Einwendungen gegen die Kündigung behalte ich mir vor. Bitte bestätigen Sie mir "
    "schriftlich, an welchem Tag Sie dieses Schreiben erhalten haben."
)


def render_authority_rejection(form: AuthorityRejectionForm, today: date) -> bytes:
    signer = f" ({form.signer_name})" if form.signer_name else ""
    paragraphs = [
        f"hiermit weise ich die {describe_dismissal(form)}, nach § 174 Satz 1 BGB zurück, weil die Person, "
        f"die sie in Ihrem Namen erklärt hat{signer}, keine Vollmachtsurkunde im Original vorgelegt hat. "
        "Die Zurückweisung gilt für jede in dem Schreiben enthaltene Kündigung.",
        "Vorsorglich beanstande ich auch die Vertretungsmacht dieser Person (§ 180 BGB). Mit einer "
        "Kündigung ohne Vertretungsmacht bin ich nicht einverstanden.",
    ]
    return _render_employer_letter(form, "Zurückweisung der Kündigung nach § 174 BGB", paragraphs, today)


def render_pregnancy_notice(form: PregnancyNoticeForm, today: date) -> bytes:
    paragraphs = [
        _describe_maternity(form),
        "Ich berufe mich auf das Kündigungsverbot des § 17 Abs. 1 MuSchG. Sollte die zuständige Behörde die "
        "Kündigung vorab für zulässig erklärt haben (§ 17 Abs. 2 MuSchG), bitte ich um eine Kopie des "
        "Bescheids. Andernfalls fordere ich Sie auf, mir schriftlich zu bestätigen, dass Sie aus der "
        "Kündigung keine Rechte herleiten.",
        _describe_proof(form.is_proof_enclosed),
    ]
    subject = f"{_MATERNITY_SUBJECTS[form.maternity_status]} (§ 17 Abs. 1 MuSchG)"
    return _render_employer_letter(form, subject, paragraphs, today, form.is_proof_enclosed)


def render_disability_notice(form: DisabilityNoticeForm, today: date) -> bytes:
    paragraphs = [
        f"hiermit teile ich Ihnen mit, dass ich {_DISABILITY_STATEMENTS[form.disability_status]} und dies "
        "bereits bei Zugang der Kündigung war.",
        "Ich berufe mich auf den besonderen Kündigungsschutz nach §§ 168 ff. SGB IX. Sollte das "
        "Integrationsamt der Kündigung vorab zugestimmt haben, bitte ich um eine Kopie des Bescheids. "
        "Andernfalls fordere ich Sie auf, mir schriftlich zu bestätigen, dass Sie aus der Kündigung keine "
        "Rechte herleiten.",
        _describe_proof(form.is_proof_enclosed),
    ]
    subject = _DISABILITY_SUBJECTS[form.disability_status]
    return _render_employer_letter(form, subject, paragraphs, today, form.is_proof_enclosed)


def _describe_maternity(form: PregnancyNoticeForm) -> str:
    opening = "hiermit teile ich Ihnen mit, dass ich"
    day = format_german_date(form.maternity_date) if form.maternity_date else None
    if form.maternity_status == "pregnant":
        due_date = f" Der errechnete Entbindungstermin ist der {day}." if day else ""
        return f"{opening} bei Zugang der Kündigung bereits schwanger war.{due_date}"
    time = f"am {day}" if day else "vor Zugang der Kündigung"
    if form.maternity_status == "gave_birth":
        return f"{opening} {time} entbunden habe."
    return f"{opening} {time} eine Fehlgeburt nach der zwölften Schwangerschaftswoche erlitten habe."


def _describe_proof(is_enclosed: bool) -> str:
    return (
        "Einen Nachweis füge ich in Kopie bei."
        if is_enclosed
        else "Einen Nachweis reiche ich auf Wunsch nach."
    )


def _render_employer_letter(
    form: BaseFilingForm,
    subject: str,
    paragraphs: Sequence[str],
    today: date,
    is_proof_enclosed: bool = False,
) -> bytes:
    story = [
        create_paragraph(f"{subject}\nIhre {describe_dismissal(form)}", styles.SUBJECT),
        create_paragraph("Sehr geehrte Damen und Herren,"),
        *(create_paragraph(paragraph) for paragraph in [*paragraphs, _CLOSING_PARAGRAPH]),
        create_signature_block(
            "Mit freundlichen Grüßen", form.employee_name, ["Nachweis (Kopie)"] if is_proof_enclosed else []
        ),
    ]
    return render_letter(
        story, title=subject, sender=form.employee_address, recipient=form.employer_address, letter_date=today
    )
