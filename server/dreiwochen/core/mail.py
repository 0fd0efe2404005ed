import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from dreiwochen.core.errors import UnavailableError
from dreiwochen.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver the mail or raise MailUnavailableError."""


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(self._build_message(mail))
        except OSError as error:
            # The SMTP server's reply can quote the recipient, so only the error's type is passed on.
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._settings.sender)[1].rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message
