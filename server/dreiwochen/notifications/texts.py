"""The wording of each mail. An employee may read it at work, so theirs never mentions a dismissal."""

from dataclasses import dataclass

from dreiwochen.core.identity import UserRole
from dreiwochen.notifications.models import NotificationKind
from dreiwochen.rules.texts.text import Text


@dataclass(frozen=True)
class MailText:
    subject: Text
    # May use {reference}, {region} and {deadline}.
    body: Text


OPT_OUT_FOOTER = Text(
    "Sie können diese E-Mails in der App unter „Einstellungen“ abschalten.",
    "You can turn these e-mails off in the app under “Settings”.",
)
REMINDER_FOOTER = Text(
    "Hinweise auf eine Frist senden wir auch, wenn Sie E-Mails abgeschaltet haben.",
    "We send notices about a deadline even if you have turned e-mails off.",
)

_NEWS_SUBJECT = Text("Neuigkeiten bei Dreiwochen", "News from Dreiwochen")
_IMPORTANT_SUBJECT = Text("Wichtig: Bitte öffnen Sie Dreiwochen", "Important: please open Dreiwochen")
_URGENT_SUBJECT = Text("Dringend: Bitte öffnen Sie Dreiwochen", "Urgent: please open Dreiwochen")
_UNREAD_MESSAGES = MailText(
    Text("Neue Nachricht bei Dreiwochen", "New message in Dreiwochen"),
    Text(
        "Im Fall {reference} haben Sie ungelesene Nachrichten. Sie finden sie in der App.",
        "You have unread messages in case {reference}. You will find them in the app.",
    ),
)
_CLIENT_DEADLINE_BODY = Text(
    "Letzter Tag Ihrer Frist im Fall {reference}: {deadline}.\n\n"
    "Die Kanzlei hat noch nicht eingetragen, dass sie die Frist gewahrt hat. Bitte fragen Sie heute dort "
    "nach. Erreichen Sie niemanden, zeigt Ihnen die App, wie Sie selbst handeln können.",
    "The last day of your deadline in case {reference}: {deadline}.\n\n"
    "The law firm has not yet recorded that it has met the deadline. Please ask them today. "
    "If you cannot reach anyone, the app shows how you can act yourself.",
)
_FIRM_DEADLINE_BODY = Text(
    "Letzter Tag der Frist im Fall {reference}: {deadline}.\n\n"
    "Ein Eingang bei Gericht ist noch nicht eingetragen. Bitte prüfen Sie die Frist und tragen Sie den Tag "
    "des Eingangs in der App ein. Ihre Mandantschaft erhält ebenfalls einen Hinweis.",
    "The last day of the deadline in case {reference}: {deadline}.\n\n"
    "No filing has been recorded yet. Please check the deadline and record in the app the day on which "
    "the court received the claim. We are also notifying your client.",
)

_EMPLOYEE_TEXTS: dict[NotificationKind, MailText] = {
    "analysis_finished": MailText(
        _NEWS_SUBJECT,
        Text(
            "Die Prüfung hat länger gedauert und ist jetzt beendet. In der App sehen Sie, wie es weitergeht.",
            "The check took longer than usual and has now ended. The app shows what comes next.",
        ),
    ),
    "case_accepted": MailText(
        _NEWS_SUBJECT,
        Text(
            "Eine Kanzlei hat Ihren Fall {reference} angenommen. In der App können Sie ihr schreiben.",
            "A law firm has accepted your case {reference}. You can write to them in the app.",
        ),
    ),
    "case_closed": MailText(
        _IMPORTANT_SUBJECT,
        Text(
            "Ihr Fall {reference} wurde geschlossen. Bitte sehen Sie heute in der App nach, "
            "ob Ihre Frist noch läuft und ob Sie etwas tun müssen.",
            "Your case {reference} was closed. Please check in the app today "
            "whether your deadline is still running and whether you need to act.",
        ),
    ),
    "messages_unread": _UNREAD_MESSAGES,
    "self_filing_urged": MailText(
        _IMPORTANT_SUBJECT,
        Text(
            "Ihren Fall {reference} hat noch keine Kanzlei angenommen. Das Warten hält Ihre Frist nicht an. "
            "Ihr letzter Tag: {deadline}.\n\n"
            "Sie können auch ohne Kanzlei handeln. Die App bereitet das Schreiben dafür vor.",
            "No law firm has accepted your case {reference} yet. Waiting does not stop your deadline. "
            "Your last day: {deadline}.\n\n"
            "You can also act without a law firm. The app prepares the document for you.",
        ),
    ),
    "deadline_near": MailText(_IMPORTANT_SUBJECT, _CLIENT_DEADLINE_BODY),
    "deadline_imminent": MailText(_URGENT_SUBJECT, _CLIENT_DEADLINE_BODY),
}

_LAWYER_TEXTS: dict[NotificationKind, MailText] = {
    "lawyer_verified": MailText(
        Text("Ihr Zugang zu Dreiwochen ist freigeschaltet", "Your access to Dreiwochen is ready"),
        Text(
            "Wir haben Ihre Angaben geprüft. In der App sehen Sie jetzt die offenen Fälle Ihrer Regionen.",
            "We have verified your details. The app now shows the open cases in your regions.",
        ),
    ),
    "case_pooled": MailText(
        Text("Neuer Fall in Ihrer Region", "New case in your region"),
        Text(
            "In Region {region} wartet ein neuer Fall. Sie können ihn in der App ansehen und annehmen.",
            "A new case is waiting in region {region}. You can view and accept it in the app.",
        ),
    ),
    "case_corrected": MailText(
        Text("Angaben in einem Fall wurden geändert", "Details of a case were changed"),
        Text(
            "Im Fall {reference} hat Ihre Mandantschaft Angaben geändert. "
            "Das kann die Frist verschieben. Bitte prüfen Sie die Akte in der App.",
            "Your client has changed details in case {reference}. "
            "This can move the deadline. Please check the file in the app.",
        ),
    ),
    "client_left": MailText(
        Text("Ein Fall wurde geschlossen", "A case was closed"),
        Text(
            "Ihre Mandantschaft hat im Fall {reference} die Zusammenarbeit über die App beendet.",
            "Your client has stopped working with you through the app in case {reference}.",
        ),
    ),
    "case_deleted": MailText(
        Text("Ein Fall wurde gelöscht", "A case was deleted"),
        Text(
            "Ihre Mandantschaft hat den Fall {reference} gelöscht. Akte und Chat sind nicht mehr in der App.",
            "Your client has deleted case {reference}. Its file and chat are no longer in the app.",
        ),
    ),
    "messages_unread": _UNREAD_MESSAGES,
    "deadline_near": MailText(_IMPORTANT_SUBJECT, _FIRM_DEADLINE_BODY),
    "deadline_imminent": MailText(_URGENT_SUBJECT, _FIRM_DEADLINE_BODY),
}

_OPERATOR_TEXTS: dict[NotificationKind, MailText] = {
    "lawyer_joined": MailText(
        Text("Dreiwochen: Ein Zugang wartet auf Prüfung", "Dreiwochen: a lawyer awaits verification"),
        Text(
            "Jemand hat eine Einladung eingelöst. Bitte prüfen Sie den Zugang in der Konsole.",
            "Someone has joined with an invite. Please verify them in the console.",
        ),
    ),
    "region_uncovered": MailText(
        Text("Dreiwochen: Region ohne Kanzlei", "Dreiwochen: region without a firm"),
        Text(
            "In Region {region} wartet ein Fall, den keine Kanzlei annehmen kann. "
            "Die Übersicht der Konsole zeigt, wie nah die Fristen sind.",
            "A case that no firm can accept is waiting in region {region}. "
            "The console’s overview shows how near the deadlines are.",
        ),
    ),
    "report_received": MailText(
        Text("Dreiwochen: Neue Meldung", "Dreiwochen: new report"),
        Text(
            "Jemand hat einen Chat gemeldet. Sie finden die Meldung in der Konsole.",
            "Someone has reported a chat. You will find the report in the console.",
        ),
    ),
}

MAIL_TEXTS: dict[UserRole, dict[NotificationKind, MailText]] = {
    "employee": _EMPLOYEE_TEXTS,
    "lawyer": _LAWYER_TEXTS,
    "admin": _OPERATOR_TEXTS,
}
