"""The claim for the labour court (§ 4 KSchG, § 253 ZPO): parties, requests and facts."""

from datetime import date

from babel.numbers import format_currency
from reportlab.platypus import Flowable

from dreiwochen.export.filing.claim_grounds import list_grounds
from dreiwochen.export.filing.forms import ClaimForm
from dreiwochen.export.filing.wording import describe_dismissal
from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.flowables import create_numbered_list, create_paragraph
from dreiwochen.export.pdf.letter import create_signature_block, format_german_date, render_letter
from dreiwochen.rules.answers import EmployerSize

_HEADCOUNTS: dict[EmployerSize, str] = {
    "up_to_10": "nach meiner Kenntnis in der Regel bis zu zehn",
    "11_to_20": "in der Regel mehr als zehn",
    "over_20": "in der Regel mehr als 20",
}


def render_claim(form: ClaimForm, today: date) -> bytes:
    title = "Änderungsschutzklage" if form.contests_only_altered_terms else "Kündigungsschutzklage"
    story = [
        create_paragraph(title, styles.TITLE),
        *_create_parties(form),
        create_paragraph("erhebe ich Klage und werde beantragen:", styles.INTRODUCTION),
        *create_numbered_list(_list_requests(form), styles.BOLD_LIST_ITEM),
        create_paragraph("Begründung", styles.CENTERED_HEADING),
        create_paragraph("I. Sachverhalt", styles.HEADING),
        create_paragraph(_describe_employment(form)),
        create_paragraph(_describe_notice(form)),
        create_paragraph("Beweis: Kündigungsschreiben, in Kopie als Anlage K 1", styles.LIST_ITEM),
        create_paragraph("II. Unwirksamkeit der Kündigung", styles.HEADING),
        *create_numbered_list(list_grounds(form)),
        create_signature_block(
            "Ich behalte mir vor, weitere Unwirksamkeitsgründe geltend zu machen (§ 6 KSchG), und bitte um "
            "einen Hinweis, falls das Gericht weiteren Vortrag für erforderlich hält. Ich bitte, einen "
            "Termin zur Güteverhandlung zu bestimmen.",
            form.employee_name,
            ["K 1: Kündigungsschreiben (Kopie)"],
        ),
    ]
    return render_letter(
        story, title=title, sender=form.employee_address, recipient=form.court_address, letter_date=today
    )


def _create_parties(form: ClaimForm) -> list[Flowable]:
    defendant = ", ".join(form.employer_address.lines)
    if form.employer_representative:
        defendant += f",\ngesetzlich vertreten durch: {form.employer_representative}"
    return [
        create_paragraph("In dem Rechtsstreit"),
        create_paragraph(", ".join(form.employee_address.lines), styles.LINE),
        create_paragraph("– klagende Partei –", styles.RIGHT_LINE),
        create_paragraph("gegen"),
        create_paragraph(defendant, styles.LINE),
        create_paragraph("– beklagte Partei –", styles.RIGHT_LINE),
    ]


def _list_requests(form: ClaimForm) -> list[str]:
    """Return one request for each dismissal in the letter."""
    if form.contests_only_altered_terms:
        return [
            "Es wird festgestellt, dass die Änderung der Arbeitsbedingungen durch die "
            f"{describe_dismissal(form)}, sozial ungerechtfertigt oder sonst unwirksam ist."
        ]
    nouns = {
        # No adjective, so that the request also covers a dismissal that the employee classified wrongly.
        "ordinary": ["Kündigung"],
        "extraordinary": ["außerordentliche Kündigung"],
        "extraordinary_with_ordinary_fallback": [
            "außerordentliche Kündigung",
            "hilfsweise erklärte ordentliche Kündigung",
        ],
        "altered_terms": ["Änderungskündigung"],
    }[form.dismissal_kind]
    return [
        f"Es wird festgestellt, dass die {describe_dismissal(form, noun)}, das {_get_relationship(form)} "
        "der Parteien nicht aufgelöst hat."
        for noun in nouns
    ]


def _get_relationship(form: ClaimForm) -> str:
    return "Ausbildungsverhältnis" if form.is_apprentice else "Arbeitsverhältnis"


def _describe_employment(form: ClaimForm) -> str:
    start = format_german_date(form.employment_start) if form.employment_start else None
    if form.employment_start and form.employment_start > form.received_date:
        sentences = [f"Die beklagte Partei hat mich zum {start} als {form.job_title} eingestellt."]
    else:
        since = f"seit dem {start} " if start else ""
        status = "in der Ausbildung als {}" if form.is_apprentice else "als {} beschäftigt"
        sentences = [f"Ich bin {since}bei der beklagten Partei {status.format(form.job_title)}."]
    if form.monthly_gross:
        amount = format_currency(form.monthly_gross, "EUR", locale="de")
        sentences.append(f"Meine monatliche Vergütung beträgt {amount} brutto.")
    if form.employer_size:
        sentences.append(f"Im Betrieb sind {_HEADCOUNTS[form.employer_size]} Arbeitnehmer beschäftigt.")
    if form.works_council == "yes":
        sentences.append("Es besteht ein Betriebsrat.")
    return " ".join(sentences)


def _describe_notice(form: ClaimForm) -> str:
    end = f" zum {format_german_date(form.effective_date)}" if form.effective_date else ""
    manner = {
        "ordinary": f"ordentlich{end}",
        "extraordinary": f"außerordentlich{end or ' und fristlos'}",
        "extraordinary_with_ordinary_fallback": f"außerordentlich, hilfsweise ordentlich{end}",
        "altered_terms": f"{end} und bot mir zugleich an, es zu geänderten Bedingungen fortzusetzen".strip(),
    }[form.dismissal_kind]
    letter = (
        f"Mit Schreiben vom {format_german_date(form.notice_date)}"
        if form.notice_date
        else "Mit dem beigefügten Schreiben"
    )
    sentences = [
        f"{letter}, mir zugegangen am {format_german_date(form.received_date)}, kündigte die beklagte "
        f"Partei das {_get_relationship(form)} {manner}."
    ]
    if form.contests_only_altered_terms:
        sentences.append(
            "Ich habe das Angebot unter dem Vorbehalt angenommen, dass die Änderung der Arbeitsbedingungen "
            "nicht sozial ungerechtfertigt ist (§ 2 KSchG)."
        )
    return " ".join(sentences)
