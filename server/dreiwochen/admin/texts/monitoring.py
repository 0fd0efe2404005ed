"""The overview and reports."""

from dreiwochen.rules.texts.text import Text

MONITORING_TEXTS = {
    "overview.lead": Text(
        "Sie sehen nur Zahlen. Den Inhalt eines Falls kann hier niemand lesen.",
        "You see only counts. Nobody can read a case here.",
    ),
    "overview.waiting_total": Text("Fälle warten auf eine Kanzlei", "cases are waiting for a firm"),
    "overview.waiting_total.1": Text("Fall wartet auf eine Kanzlei", "case is waiting for a firm"),
    "overview.urgent_total": Text("davon mit höchstens 5 Tagen", "of them with 5 days or fewer"),
    "overview.pending_lawyers": Text("Zugänge zu prüfen", "lawyers to verify"),
    "overview.pending_lawyers.1": Text("Zugang zu prüfen", "lawyer to verify"),
    "overview.open_reports": Text("offene Meldungen", "open reports"),
    "overview.open_reports.1": Text("offene Meldung", "open report"),
    "overview.regions": Text("Regionen", "Regions"),
    "overview.region": Text("Region", "Region"),
    "overview.waiting": Text("Wartend", "Waiting"),
    "overview.urgent": Text("Höchstens 5 Tage", "5 days or fewer"),
    "overview.passed": Text("Frist abgelaufen", "Deadline passed"),
    "overview.next_deadline": Text("Nächste Frist", "Next deadline"),
    "overview.days_left": Text("Noch {count} Tage", "{count} days left"),
    "overview.days_left.0": Text("Heute", "Today"),
    "overview.days_left.1": Text("Noch 1 Tag", "1 day left"),
    "overview.no_firm": Text("Keine Kanzlei", "No firm"),
    "overview.footnote": Text(
        "Eine Kanzlei zählt, sobald sie einen geprüften Zugang hat. "
        "Fälle mit eingereichter Klage zählen nicht zu den Fristen.",
        "A firm counts once it has a verified lawyer. The deadlines leave out cases with a filed claim.",
    ),
    "overview.empty": Text(
        "Noch deckt keine Kanzlei eine Region ab. Legen Sie eine an und laden Sie ihre Anwälte ein.",
        "No firm covers a region yet. Create one and invite its lawyers.",
    ),
    "reports.lead": Text(
        "Sie sehen, was die Person Ihnen schreibt, aber nicht den Chat.",
        "You see what the person writes to you, but not the chat.",
    ),
    "reports.search": Text("Text, Kanzlei, Adresse oder Fall", "Text, firm, address or case"),
    "reports.empty": Text("Es gibt keine offenen Meldungen.", "There are no open reports."),
    "reports.title": Text("Fall {reference}", "Case {reference}"),
    "reports.from.employee": Text("Von der Mandantschaft", "From the client"),
    "reports.from.lawyer": Text("Von der Kanzlei", "From the firm"),
    "reports.reply": Text("Antworten", "Reply"),
    "reports.resolve": Text("Als erledigt markieren", "Mark as resolved"),
    "reports.reopen": Text("Wieder öffnen", "Reopen"),
}
