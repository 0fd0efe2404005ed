"""Navigation, sign-in, lists, confirmations and errors."""

from dreiwochen.rules.texts.text import Text

COMMON_TEXTS = {
    "console": Text("Konsole", "Console"),
    "section.overview": Text("Übersicht", "Overview"),
    "section.firms": Text("Kanzleien", "Firms"),
    "section.lawyers": Text("Anwälte", "Lawyers"),
    "section.reports": Text("Meldungen", "Reports"),
    "cancel": Text("Abbrechen", "Cancel"),
    "email": Text("E-Mail-Adresse", "E-mail address"),
    "sign_out": Text("Abmelden", "Sign out"),
    "sign_in.title": Text("Anmelden", "Sign in"),
    "sign_in.lead": Text(
        "Die Konsole ist für den Betrieb von Dreiwochen. Wir senden Ihnen einen Code per E-Mail.",
        "The console is for the people who run Dreiwochen. We will e-mail you a code.",
    ),
    "sign_in.send_code": Text("Code senden", "Send code"),
    "code.title": Text("Code eingeben", "Enter the code"),
    "code.lead": Text(
        "Wir haben einen Code an {email} gesendet. Er gilt 10 Minuten.",
        "We have sent a code to {email}. It is valid for 10 minutes.",
    ),
    "code.label": Text("Sechsstelliger Code", "Six-digit code"),
    "code.restart": Text("Neuen Code anfordern", "Ask for a new code"),
    "list.search": Text("Suchen", "Search"),
    "list.status": Text("Status", "Status"),
    "list.count": Text("{count} Einträge", "{count} entries"),
    "list.count.1": Text("1 Eintrag", "1 entry"),
    "list.no_match": Text(
        "Nichts gefunden. Ändern Sie die Suche oder den Status.",
        "Nothing found. Change the search or the status.",
    ),
    "list.first_page": Text("Zum Anfang", "First page"),
    "list.next_page": Text("Nächste Seite", "Next page"),
    "status.all": Text("Alle", "All"),
    "status.pending": Text("Zu prüfen", "Pending"),
    "status.verified": Text("Geprüft", "Verified"),
    "status.revoked": Text("Gesperrt", "Revoked"),
    "status.open": Text("Offen", "Open"),
    "status.resolved": Text("Erledigt", "Resolved"),
    "notice.saved": Text("Die Kanzlei ist gespeichert.", "The firm is saved."),
    "notice.verified": Text("Die Prüfung ist gespeichert.", "The verification is saved."),
    "notice.undone": Text("Die Prüfung ist zurückgenommen.", "The verification is undone."),
    "notice.revoke_first": Text(
        "Die Person ist freigeschaltet. Sperren Sie zuerst ihren Zugang.",
        "The lawyer already has access. Revoke it first.",
    ),
    "notice.revoke": Text("Der Zugang ist gesperrt.", "Access is revoked."),
    "notice.restore": Text("Die Sperre ist aufgehoben.", "Access is restored."),
    "notice.invite_cancelled": Text("Die Einladung ist zurückgezogen.", "The invite is cancelled."),
    "notice.invite_used": Text(
        "Die Einladung wurde schon eingelöst. Sie können den neuen Zugang sperren.",
        "The invite has already been used. You can revoke the new lawyer.",
    ),
    "notice.resolve": Text("Die Meldung ist erledigt.", "The report is resolved."),
    "notice.reopen": Text("Die Meldung ist wieder offen.", "The report is open again."),
    "error.required": Text("Bitte füllen Sie dieses Feld aus.", "Please fill in this field."),
    "error.invalid": Text("Bitte prüfen Sie diese Angabe.", "Please check this entry."),
    "error.too_long": Text(
        "Bitte verwenden Sie höchstens {max_length} Zeichen.", "Please use at most {max_length} characters."
    ),
    "error.email": Text(
        "Bitte geben Sie eine gültige E-Mail-Adresse ein.", "Please enter a valid e-mail address."
    ),
    "error.region": Text(
        "„{entry}“ ist keine Region. Geben Sie zwei Ziffern wie 04 ein oder einen aufsteigenden Bereich "
        "wie 20-22.",
        "“{entry}” is not a region. Enter two digits such as 04, or an ascending range such as 20-22.",
    ),
    "error.invalid_code": Text("Der Code ist falsch oder abgelaufen.", "The code is wrong or has expired."),
    "error.forbidden": Text(
        "Diese Adresse hat keinen Zugang zur Konsole.", "This address has no access to the console."
    ),
    "error.too_many_code_requests": Text(
        "Sie haben zu viele Codes angefordert. Bitte versuchen Sie es in einer Stunde wieder.",
        "You have asked for too many codes. Please try again in an hour.",
    ),
    "error.mail_unavailable": Text(
        "Die E-Mail konnte nicht gesendet werden. Bitte versuchen Sie es gleich noch einmal.",
        "The e-mail could not be sent. Please try again in a moment.",
    ),
    "failure.expired.title": Text("Das Formular ist abgelaufen", "The form has expired"),
    "failure.expired.lead": Text(
        "Es wurde nichts geändert. Laden Sie die Seite mit dem Formular neu. "
        "Die Konsole braucht Cookies und HTTPS.",
        "Nothing was changed. Reload the page with the form. The console needs cookies and HTTPS.",
    ),
    "failure.not_found.title": Text("Seite nicht gefunden", "Page not found"),
    "failure.not_found.lead": Text(
        "Die Adresse ist falsch, oder der Eintrag wurde gelöscht.",
        "The address is wrong, or the entry was deleted.",
    ),
    "failure.failed.title": Text("Das hat nicht geklappt", "That did not work"),
    "failure.failed.lead": Text(
        "Bitte versuchen Sie es gleich noch einmal.", "Please try again in a moment."
    ),
    "failure.continue": Text("Zur Übersicht", "Go to the overview"),
}
