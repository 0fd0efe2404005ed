"""The headings, labels and file names of an export."""

from dreiwochen.accounts.models import ConsentKind
from dreiwochen.cases.models import CaseStatus, Outcome
from dreiwochen.core.identity import PartyRole
from dreiwochen.core.locale import Locale
from dreiwochen.rules.answers import EmployerSize, SpecialProtection, YesNoUnknown
from dreiwochen.rules.checks.result import Verdict
from dreiwochen.rules.texts.text import Text

# These are also file and directory names.
ACCOUNT = Text("Konto", "Account")
CASE = Text("Fall", "Case")
SUMMARY = Text("Zusammenfassung", "Summary")
LETTER = Text("Schreiben", "Letter")
PAGE = Text("Seite", "Page")
ATTACHMENTS = Text("Dokumente", "Documents")
MISSING_FILES = Text("Fehlende Dateien", "Missing files")

ORIGIN = Text("Aus Dreiwochen, Stand: {time} Uhr", "From Dreiwochen, as of {time} German time")
PROFILE = Text("Profil", "Profile")
CONSENTS = Text("Einwilligungen und Bestätigungen", "Consents and confirmations")
REPORTS = Text("Ihre Meldungen", "Your reports")
OVERVIEW = Text("Überblick", "Overview")
FURTHER_DEADLINES = Text("Weitere Fristen", "Further deadlines")
MARKED_DONE = Text("Als erledigt markiert", "Marked as done")
HANDOVER = Text("Übergabe", "Handover")
ANSWERS = Text("Angaben zum Arbeitsverhältnis", "Details of the employment")
ASSESSMENT = Text("Automatische Ersteinschätzung", "Automated first assessment")
CHECKS = Text("Die fünf Prüfungen", "The five checks")
FURTHER_POINTS = Text("Weitere Angriffspunkte", "Further points of attack")
NOTES = Text("Hinweise", "Notes")
DOCUMENTS = Text("Unterlagen", "Documents")
DOCUMENT_REQUEST = Text("Dokument angefordert", "Document requested")

NAME = Text("Name", "Name")
POSTCODE = Text("Postleitzahl", "Postcode")
FIRM = Text("Kanzlei", "Law firm")

ACCOUNT_LABELS = {
    "email": Text("E-Mail-Adresse", "E-mail address"),
    "language": Text("Sprache", "Language"),
    "mail": Text("Hinweise per E-Mail", "E-mail notifications"),
    "registered": Text("Konto angelegt", "Account created"),
    "case_count": Text("Fälle (je ein Ordner)", "Cases (a folder each)"),
}
CASE_LABELS = {
    "employer": Text("Arbeitgeber", "Employer"),
    "received": Text("Schreiben erhalten am", "Letter received on"),
    "deadline": Text("Klagefrist endet am", "Filing deadline"),
    "claim_filed": Text("Klage eingegangen am", "Claim reached the court on"),
    "status": Text("Stand", "Status"),
    "corrected": Text("Nach Annahme geändert", "Changed after acceptance"),
    "phone": Text("Telefon", "Phone"),
    "note": Text("Nachricht an die Kanzlei", "Note to the firm"),
    "handed_over": Text("Übergeben", "Handed over"),
    "accepted": Text("Angenommen", "Accepted"),
    "accepted_by": Text("Angenommen von", "Accepted by"),
    "closed": Text("Geschlossen", "Closed"),
    "outcome": Text("Ausgang", "Outcome"),
    "employment_start": Text("Beschäftigt seit", "Employed since"),
    "employer_size": Text("Beschäftigte im Betrieb", "People at the workplace"),
    "works_council": Text("Betriebsrat", "Works council"),
    "signer": Text("Von Inhaber oder Geschäftsführung unterschrieben", "Signed by the owner or a director"),
    "salary": Text("Monatsbrutto", "Monthly gross salary"),
    "age": Text("Alter", "Age"),
    "protections": Text("Besonderer Schutz", "Special protection"),
    "insurance": Text("Rechtsschutzversicherung", "Legal expense insurance"),
    "kind": Text("Art des Schreibens", "Kind of letter"),
    "notice_date": Text("Datum des Schreibens", "Date of the letter"),
    "effective_date": Text("Ende laut Schreiben", "End according to the letter"),
    "earliest_end": Text("Frühestes gesetzliches Ende", "Earliest statutory end"),
    "corrected_facts": Text("Von Hand gesetzte Angaben", "Facts set by hand"),
    "estimate": Text("Erfolgsaussicht", "Chances of success"),
    "severance": Text("Mögliche Abfindung", "Possible severance"),
    "page_count": Text("Seiten des Schreibens", "Pages of the letter"),
}

LANGUAGES: dict[Locale, Text] = {"de": Text("Deutsch", "German"), "en": Text("Englisch", "English")}
PARTIES: dict[PartyRole, Text] = {"employee": Text("Mandantschaft", "Client"), "lawyer": FIRM}
YES_NO: dict[YesNoUnknown, Text] = {
    "yes": Text("Ja", "Yes"),
    "no": Text("Nein", "No"),
    "unknown": Text("Unbekannt", "Unknown"),
}
CONSENT_KINDS: dict[ConsentKind, Text] = {
    "terms": Text("Nutzungsbedingungen akzeptiert", "Accepted the terms of use"),
    "disclaimer": Text("Bestätigt: keine Rechtsberatung", "Confirmed: no legal advice"),
    "handover": Text("Übergabe von Fall {reference}", "Handover of case {reference}"),
    "special_protection": Text(
        "Angaben zum besonderen Schutz in Fall {reference}", "Special protection details in case {reference}"
    ),
}
STATUSES: dict[CaseStatus, Text] = {
    "draft": Text("Entwurf", "Draft"),
    "analysing": Text("Wird geprüft", "Being checked"),
    "analysed": Text("Geprüft", "Checked"),
    "analysis_failed": Text("Schreiben nicht gelesen", "Letter not read"),
    "handed_over": Text("Wartet auf eine Kanzlei", "Waiting for a firm"),
    "accepted": Text("Von einer Kanzlei angenommen", "Accepted by a firm"),
    "closed": Text("Geschlossen", "Closed"),
}
OUTCOMES: dict[Outcome, Text] = {
    "settled": Text("Vergleich", "Settled"),
    "court": Text("Gericht", "Court"),
    "withdrawn": Text("Zurückgenommen", "Withdrawn"),
    "no_mandate": Text("Kein Mandat", "No mandate"),
}
EMPLOYER_SIZES: dict[EmployerSize, Text] = {
    "up_to_10": Text("bis 10", "up to 10"),
    "11_to_20": Text("11 bis 20", "11 to 20"),
    "over_20": Text("über 20", "over 20"),
}
PROTECTIONS: dict[SpecialProtection, Text] = {
    "pregnancy": Text("Schwangerschaft", "Pregnancy"),
    "parental_leave": Text("Elternzeit", "Parental leave"),
    "care_leave": Text("Pflegezeit", "Care leave"),
    "severe_disability": Text("Schwerbehinderung", "Severe disability"),
    "works_council_member": Text("Im Betriebsrat", "On the works council"),
    "apprentice": Text("Ausbildung", "Apprenticeship"),
}
VERDICTS: dict[Verdict, Text] = {
    "pass": Text("in Ordnung", "in order"),
    "issue": Text("angreifbar", "open to challenge"),
    "unclear": Text("unklar", "unclear"),
}
