from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from dreiwochen.core.locale import Locale
from dreiwochen.core.mail import Mail
from dreiwochen.firms.invites import INVITE_LIFETIME, IS_OPEN
from dreiwochen.firms.models import Invite
from dreiwochen.rules.texts.text import Text

MAIL_SUBJECT = Text("Ihre Einladung zu Dreiwochen", "Your invitation to Dreiwochen")
MAIL_BODY = Text(
    "Wir laden Sie ein, Dreiwochen für {firm_name} zu nutzen. Ihr Kanzlei-Code:\n\n{code}\n\n"
    "Öffnen Sie die App, wählen Sie „Ich habe einen Kanzlei-Code“ und geben Sie ihn mit Ihrer "
    "E-Mail-Adresse ein. Er gilt {day_count} Tage und für eine Person.",
    "We invite you to use Dreiwochen for {firm_name}. Your law firm code:\n\n{code}\n\n"
    "Open the app, choose “I have a law firm code” and enter it with your e-mail address. "
    "It is valid for {day_count} days and for one person.",
)
SELECT_OPEN_INVITES = (
    select(Invite).where(Invite.firm_id == bindparam("firm_id"), IS_OPEN).order_by(Invite.created_at.desc())
)


def list_open_invites(session: Session, firm_id: UUID) -> Sequence[Invite]:
    return session.scalars(SELECT_OPEN_INVITES, {"firm_id": firm_id}).all()


def cancel_invite(session: Session, invite_id: UUID) -> bool:
    """Return false if the invite was used in the meantime."""
    session.execute(delete(Invite).where(Invite.id == invite_id, Invite.used_at.is_(None)))
    return session.get(Invite, invite_id) is None


def compose_invite_mail(email: str, firm_name: str, code: str, locale: Locale) -> Mail:
    body = MAIL_BODY.render(locale, firm_name=firm_name, code=code, day_count=str(INVITE_LIFETIME.days))
    return Mail(to=email, subject=MAIL_SUBJECT.render(locale), body=body + "\n")
