"""Just enough SMTP for smtplib, without TLS, for tests and benchmarks of the production entries."""

import email
import email.policy
import socketserver
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage


class SmtpServer(socketserver.ThreadingTCPServer):
    def __init__(self, recipient_reply_code: int) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.recipient_reply_code = recipient_reply_code
        self.port = self.server_address[1]
        self.messages: list[EmailMessage] = []


class SmtpHandler(socketserver.StreamRequestHandler):
    server: SmtpServer

    def handle(self) -> None:
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line.strip().upper()
            if command == b"QUIT":
                self.wfile.write(b"221 bye\r\n")
                return
            if command.startswith(b"RCPT"):
                self.wfile.write(b"%d recipient\r\n" % self.server.recipient_reply_code)
                continue
            if command == b"DATA":
                self.wfile.write(b"354 go on\r\n")
                content = b"".join(line.removeprefix(b".") for line in iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            self.wfile.write(b"250 ok\r\n")


@contextmanager
def run_smtp_server(recipient_reply_code: int = 250) -> Iterator[SmtpServer]:
    with SmtpServer(recipient_reply_code) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
