"""Firms, their lawyers and invites."""

from dreiwochen.rules.texts.text import Text

FIRM_TEXTS = {
    "firms.new": Text("Neue Kanzlei", "New firm"),
    "firms.search": Text("Name oder Region", "Name or region"),
    "firms.empty": Text(
        "Es gibt noch keine Kanzlei. Legen Sie die erste an.", "There is no firm yet. Create the first one."
    ),
    "firm.name": Text("Name der Kanzlei", "Name of the firm"),
    "firm.regions": Text("Regionen", "Regions"),
    "firm.regions_hint": Text(
        "Die ersten zwei Ziffern der Postleitzahl, zum Beispiel 20, 21, 22 oder 20-22.",
        "The first two digits of the postcode, for example 20, 21, 22 or 20-22.",
    ),
    "firm.region_list": Text("Regionen {regions}", "Regions {regions}"),
    "firm.region_list.1": Text("Region {regions}", "Region {regions}"),
    "firm.lawyer_count": Text("{count} geprüfte Zugänge", "{count} verified lawyers"),
    "firm.lawyer_count.0": Text("kein geprüfter Zugang", "no verified lawyer"),
    "firm.lawyer_count.1": Text("1 geprüfter Zugang", "1 verified lawyer"),
    "firm.case_count": Text("{count} offene Fälle", "{count} open cases"),
    "firm.case_count.0": Text("keine offenen Fälle", "no open cases"),
    "firm.case_count.1": Text("1 offener Fall", "1 open case"),
    "firm.edit": Text("Kanzlei bearbeiten", "Edit firm"),
    "firm.save": Text("Speichern", "Save"),
    "firm.open": Text("Kanzlei öffnen", "Open firm"),
    "firm.no_lawyers": Text(
        "Noch niemand ist beigetreten. Erstellen Sie eine Einladung.",
        "Nobody has joined yet. Issue an invite.",
    ),
    "lawyers.search": Text("Name, Adresse oder Kanzlei", "Name, address or firm"),
    "lawyers.empty": Text(
        "Noch niemand ist beigetreten. Einladungen erstellen Sie auf der Seite einer Kanzlei.",
        "Nobody has joined yet. You issue invites on a firm’s page.",
    ),
    "lawyer.joined": Text("beigetreten am {date}", "joined on {date}"),
    "verification.title": Text("Prüfung", "Verification"),
    "verification.footnote": Text(
        "Fälle sieht die Person erst, wenn alle drei Punkte geprüft sind. "
        "Zulassung und Titel stehen im Bundesweiten Amtlichen Anwaltsverzeichnis.",
        "The lawyer sees cases only once all three are verified. "
        "Admission and title are in the official register (Bundesweites Amtliches Anwaltsverzeichnis).",
    ),
    "verification.undo": Text("Zurücknehmen", "Undo"),
    "verification.firm": Text("Kanzlei", "Firm"),
    "verification.firm.action": Text("Kanzlei bestätigen", "Verify firm"),
    "verification.bar-admission": Text("Anwaltszulassung", "Bar admission"),
    "verification.bar-admission.action": Text("Zulassung bestätigen", "Verify bar admission"),
    "verification.specialist-title": Text(
        "Fachanwaltstitel für Arbeitsrecht", "Specialist title in employment law"
    ),
    "verification.specialist-title.action": Text("Titel bestätigen", "Verify specialist title"),
    "invites.title": Text("Offene Einladungen", "Open invites"),
    "invites.empty": Text("Es gibt keine offene Einladung.", "There is no open invite."),
    "invite.issue": Text("Einladung erstellen", "Issue invite"),
    "invite.lead": Text(
        "Der Code gibt einer Person Zugang für {name}.", "The code lets one person join {name}."
    ),
    "invite.email": Text("Per E-Mail senden an (optional)", "Send by e-mail to (optional)"),
    "invite.email_hint": Text(
        "Ohne Adresse geben Sie den Code selbst weiter.", "Without an address, you pass the code on yourself."
    ),
    "invite.language": Text("Sprache der E-Mail", "Language of the e-mail"),
    "invite.code": Text("Kanzlei-Code", "Law firm code"),
    "invite.shown_once": Text(
        "Sie sehen diesen Code nur jetzt. Kopieren Sie ihn, bevor Sie die Seite verlassen.",
        "You see this code only now. Copy it before you leave the page.",
    ),
    "invite.issued": Text("Vom {date}, {time} Uhr", "Issued {date}, {time}"),
    "invite.expires": Text("Gilt für eine Person, bis {date}", "Valid for one person, until {date}"),
    "invite.mailed": Text("Wir haben den Code an {email} gesendet.", "We have sent the code to {email}."),
    "invite.mail_failed": Text(
        "Die E-Mail an {email} konnte nicht gesendet werden. Bitte geben Sie den Code selbst weiter.",
        "The e-mail to {email} could not be sent. Please pass the code on yourself.",
    ),
    "invite.done": Text("Fertig", "Done"),
    "invite.cancel": Text("Zurückziehen", "Cancel invite"),
    "revoke.action": Text("Zugang sperren", "Revoke access"),
    "revoke.title": Text("{name} sperren?", "Revoke {name}?"),
    "revoke.firms": Text(
        "Alle Anwälte der Kanzlei verlieren sofort den Zugriff auf Pool und Akten.",
        "All lawyers of the firm lose access to the pool and their files at once.",
    ),
    "revoke.lawyers": Text(
        "Die Person verliert sofort den Zugriff auf Pool und Akten. "
        "Die Kanzlei behält ihre Fälle nur, wenn sie einen weiteren geprüften Zugang hat.",
        "The lawyer loses access to the pool and the files at once. "
        "The firm keeps its cases only if it has another verified lawyer.",
    ),
    "revoke.cases": Text(
        "Das schließt {count} offene Fälle endgültig. Die Betroffenen können sie neu übergeben.",
        "This closes {count} open cases for good. Their clients can hand them over again.",
    ),
    "revoke.cases.0": Text("Das schließt keinen offenen Fall.", "This closes no open case."),
    "revoke.cases.1": Text(
        "Das schließt 1 offenen Fall endgültig. Die betroffene Person kann ihn neu übergeben.",
        "This closes 1 open case for good. Its client can hand it over again.",
    ),
    "restore.action": Text("Sperre aufheben", "Restore access"),
    "restore.title": Text("Sperre für {name} aufheben?", "Restore {name}?"),
    "restore.lead": Text(
        "Die früheren Prüfungen gelten wieder. Geschlossene Fälle bleiben geschlossen.",
        "The earlier verifications apply again. Closed cases stay closed.",
    ),
}
