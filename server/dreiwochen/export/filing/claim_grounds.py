"""The grounds of the claim. What the employee did not confirm is disputed, never asserted."""

from dreiwochen.export.filing.forms import ClaimForm
from dreiwochen.export.pdf.letter import format_german_date
from dreiwochen.rules.answers import Answers, SpecialProtection
from dreiwochen.rules.service_length import WAITING_PERIOD_MONTHS, compute_service_months
from dreiwochen.rules.special_protection import get_protection_status
from dreiwochen.rules.statutory_notice import compute_earliest_end_date, get_notice_tier

# Each text covers every situation that the form groups under its item.
_PROTECTION_GROUNDS: dict[SpecialProtection, str] = {
    "pregnancy": (
        "Bei Zugang der Kündigung stand ich unter dem Kündigungsschutz für Schwangere und Mütter (§ 17 "
        "Abs. 1 MuSchG). Die Kündigung ist deshalb unwirksam, wenn die zuständige Behörde sie nicht vorab "
        "für zulässig erklärt hat (§ 17 Abs. 2 MuSchG)."
    ),
    "parental_leave": (
        "Bei Zugang der Kündigung befand ich mich in Elternzeit oder hatte sie verlangt. Ich berufe mich auf "
        "das Kündigungsverbot des § 18 BEEG, von dem nur die zuständige Behörde eine Ausnahme zulassen kann."
    ),
    "care_leave": (
        "Bei Zugang der Kündigung war ich zur Pflege eines nahen Angehörigen freigestellt oder hatte dies "
        "angekündigt. Ich berufe mich auf das Kündigungsverbot des § 5 PflegeZG, von dem nur die zuständige "
        "Behörde eine Ausnahme zulassen kann."
    ),
    "severe_disability": (
        "Bei Zugang der Kündigung war ich schwerbehindert oder schwerbehinderten Menschen gleichgestellt. "
        "Falls eine Schwerbehindertenvertretung besteht, bestreite ich ihre ordnungsgemäße Beteiligung mit "
        "Nichtwissen (§ 178 Abs. 2 SGB IX)."
    ),
    "works_council_member": (
        "Als gegenwärtiges oder früheres Mitglied des Betriebsrats oder aufgrund meiner Wahlbewerbung berufe "
        "ich mich auf den besonderen Kündigungsschutz nach § 15 KSchG. Ich bestreite, dass die "
        "Voraussetzungen einer Kündigung nach dieser Vorschrift und nach § 103 BetrVG erfüllt sind."
    ),
    "apprentice": (
        "Nach der Probezeit kann die beklagte Partei das Ausbildungsverhältnis nur aus wichtigem Grund, "
        "schriftlich und unter Angabe der Gründe kündigen (§ 22 Abs. 2 bis 4 BBiG). Ich bestreite, dass die "
        "Voraussetzungen des § 22 BBiG erfüllt sind."
    ),
}
_SERIOUS_CAUSE = (
    "Ich bestreite, dass ein wichtiger Grund für die außerordentliche Kündigung vorliegt (§ 626 Abs. 1 BGB) "
    "und dass die beklagte Partei die Erklärungsfrist von zwei Wochen eingehalten hat (§ 626 Abs. 2 BGB). "
    "Ich fordere sie auf, mir den Kündigungsgrund schriftlich mitzuteilen."
)
_WRITTEN_FORM = (
    "Die Schriftform ist nicht gewahrt (§§ 623, 126, 125 BGB). Ein eigenhändig unterschriebenes Original der "
    "Kündigung ist mir nicht zugegangen."
)


def list_grounds(form: ClaimForm) -> list[str]:
    service_months = compute_service_months(
        Answers(received_date=form.received_date, employment_start=form.employment_start)
    )
    grounds = [
        _WRITTEN_FORM if form.is_signed_original_missing else None,
        _describe_authority_rejection(form),
        *(_describe_protection(form, item, service_months) for item in form.special_protections),
        _describe_serious_cause(form),
        _describe_social_justification(form, service_months),
        _describe_works_council_hearing(form),
        _describe_short_notice(form, service_months),
    ]
    return [ground for ground in grounds if ground]


def _describe_authority_rejection(form: ClaimForm) -> str | None:
    if form.authority_rejection_date is None:
        return None
    return (
        f"Ich habe die Kündigung mit Schreiben vom {format_german_date(form.authority_rejection_date)} "
        "zurückgewiesen, weil keine Vollmachtsurkunde im Original vorgelegt wurde. Sie ist deshalb nach "
        "§ 174 Satz 1 BGB unwirksam."
    )


def _describe_protection(form: ClaimForm, protection: SpecialProtection, service_months: int | None) -> str:
    sentences = [_PROTECTION_GROUNDS[protection]]
    status = get_protection_status(protection, service_months, form.official_consent_mentioned)
    if status == "service_too_short" or protection == "apprentice":
        return sentences[0]
    if protection == "severe_disability":
        sentences.append(
            "Ich berufe mich auf das Erfordernis der Zustimmung des Integrationsamts (§ 168 SGB IX)."
        )
    if status == "consent_mentioned":
        sentences.append(
            "Einwendungen gegen die im Kündigungsschreiben angeführte Zustimmung behalte ich mir vor."
        )
    elif protection != "works_council_member":
        sentences.append("Dass eine solche Entscheidung der Behörde vorlag, bestreite ich vorsorglich.")
    return " ".join(sentences)


def _describe_serious_cause(form: ClaimForm) -> str | None:
    # § 22 BBiG replaces § 626 BGB for apprentices.
    if form.is_apprentice or form.dismissal_kind in ("ordinary", "altered_terms"):
        return None
    if form.dismissal_kind == "extraordinary":
        return f"{_SERIOUS_CAUSE} Auch gegen eine Umdeutung in eine ordentliche Kündigung wende ich mich."
    return _SERIOUS_CAUSE


def _describe_social_justification(form: ClaimForm, service_months: int | None) -> str | None:
    if form.is_apprentice:
        return None
    subject = {
        "ordinary": "die Kündigung",
        "extraordinary": "eine ordentliche Kündigung",
        "extraordinary_with_ordinary_fallback": "die hilfsweise erklärte ordentliche Kündigung",
        "altered_terms": "die Änderung der Arbeitsbedingungen",
    }[form.dismissal_kind]
    dispute = (
        f"dass {subject} durch Gründe in meiner Person, in meinem Verhalten oder durch dringende "
        "betriebliche Erfordernisse sozial gerechtfertigt ist (§ 1 Abs. 2 KSchG). Für den Fall, dass sich "
        "die beklagte Partei auf betriebliche Gründe beruft, rüge ich die Sozialauswahl und fordere sie auf, "
        "die Gründe für ihre Auswahl anzugeben (§ 1 Abs. 3 KSchG)."
    )
    has_completed_waiting_period = service_months is not None and service_months >= WAITING_PERIOD_MONTHS
    if has_completed_waiting_period and form.employer_size in ("11_to_20", "over_20"):
        return (
            "Das Kündigungsschutzgesetz ist nach der Dauer des Arbeitsverhältnisses und der Betriebsgröße "
            f"anwendbar (§ 1 Abs. 1, § 23 Abs. 1 KSchG). Ich bestreite, {dispute}"
        )
    return (
        f"Soweit das Kündigungsschutzgesetz anwendbar ist, bestreite ich, {dispute} Im Übrigen bitte ich, "
        "die Kündigung am Maßstab der §§ 138, 242 und 612a BGB zu prüfen."
    )


def _describe_works_council_hearing(form: ClaimForm) -> str | None:
    return {
        "yes": (
            "Die ordnungsgemäße Anhörung des Betriebsrats bestreite ich mit Nichtwissen "
            "(§ 102 Abs. 1 BetrVG)."
        ),
        "unknown": (
            "Falls ein Betriebsrat besteht, bestreite ich seine ordnungsgemäße Anhörung mit Nichtwissen "
            "(§ 102 Abs. 1 BetrVG)."
        ),
        "no": None,
    }[form.works_council]


def _describe_short_notice(form: ClaimForm, service_months: int | None) -> str | None:
    if form.is_apprentice or form.dismissal_kind == "extraordinary":
        return None
    if service_months is None or form.effective_date is None:
        return None
    earliest_end_date = compute_earliest_end_date(form.received_date, get_notice_tier(service_months))
    if form.effective_date >= earliest_end_date:
        return None
    return (
        "Hilfsweise rüge ich, dass die Kündigungsfrist nicht eingehalten ist. Nach § 622 BGB konnte die "
        f"beklagte Partei ordentlich nicht zum {format_german_date(form.effective_date)}, sondern frühestens "
        f"zum {format_german_date(earliest_end_date)} kündigen. Ich behalte mir vor, eine längere "
        "vertragliche oder tarifliche Frist geltend zu machen."
    )
