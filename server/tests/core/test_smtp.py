from dataclasses import replace

import pytest

from dev.smtp_server import run_smtp_server
from dreiwochen.core.mail import Mail, MailRefusedError, MailUnavailableError, SmtpMailSender
from dreiwochen.core.settings import SmtpSettings

MAIL = Mail(to="jana@example.com", subject="Ihr Code für Dreiwochen", body="Grüße\n")


def create_sender(server, **settings):
    return SmtpMailSender(
        SmtpSettings(host="127.0.0.1", port=server.port, sender="Dreiwochen <post@example.org>", **settings)
    )


def test_mail_arrives_with_its_umlauts():
    with run_smtp_server() as server:
        create_sender(server, security="none").send_mail(MAIL)

    (message,) = server.messages
    assert (message["To"], message["Subject"]) == ("jana@example.com", "Ihr Code für Dreiwochen")
    assert message.get_content().strip() == "Grüße"


def test_message_id_comes_from_the_mail():
    with run_smtp_server() as server:
        create_sender(server, security="none").send_mail(replace(MAIL, id="abc"))

    assert server.messages[0]["Message-ID"] == "<abc@example.org>"


def test_domain_with_an_umlaut_needs_no_smtputf8():
    with run_smtp_server() as server:
        create_sender(server, security="none").send_mail(replace(MAIL, to="jana@müller.example.com"))

    assert server.messages[0]["To"] == "jana@xn--mller-kva.example.com"


def test_default_sends_nothing_to_a_server_without_tls():
    with run_smtp_server() as server, pytest.raises(MailUnavailableError):
        create_sender(server).send_mail(MAIL)

    assert server.messages == []


def test_stopped_server_is_reported_as_unavailable():
    with run_smtp_server() as server:
        sender = create_sender(server, security="none")

    with pytest.raises(MailUnavailableError):
        sender.send_mail(MAIL)


@pytest.mark.parametrize(
    ("reply_code", "expected_type"),
    [
        (550, MailRefusedError),
        (452, MailRefusedError),
        (421, MailUnavailableError),
        (530, MailUnavailableError),
    ],
)
def test_refused_recipient_is_told_from_a_server_failure(reply_code, expected_type):
    with run_smtp_server(reply_code) as server, pytest.raises(MailUnavailableError) as raised:
        create_sender(server, security="none").send_mail(MAIL)

    assert raised.type is expected_type
