import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from typing import Protocol
from uuid import uuid4

from email_validator import validate_email

from dreiwochen.core.errors import UnavailableError
from dreiwochen.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10
# Shutting down, local error, and TLS or authentication trouble: not the fault of one mail.
SERVER_FAILURE_CODES = frozenset({421, 451, 454, 530})


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class MailRefusedError(MailUnavailableError):
    """The SMTP server works, but does not take this recipient or this mail."""


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str
    # The part of the Message-ID before the sender's domain.
    id: str = field(default_factory=lambda: uuid4().hex)


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver the mail or raise MailUnavailableError, of which MailRefusedError is a kind."""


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
                _submit_message(connection, self._build_message(mail))
        except OSError as error:
            # The SMTP server's reply can quote the recipient, so only the error's type is passed on.
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.sender)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.sender
        # Not every relay supports SMTPUTF8, which only a local part outside ASCII needs.
        message["To"] = validate_email(mail.to, check_deliverability=False).ascii_email or mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
        message.set_content(mail.body, cte="quoted-printable")
        return message


def _submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError, smtplib.SMTPNotSupportedError) as error:
        if _get_reply_code(error) in SERVER_FAILURE_CODES:
            raise
        raise MailRefusedError(f"the SMTP server refused the mail with {type(error).__name__}") from None


def _get_reply_code(error: smtplib.SMTPException) -> int | None:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return next(code for code, _ in error.recipients.values())
    return error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None
