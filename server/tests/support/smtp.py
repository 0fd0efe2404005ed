import email
import email.policy
import socketserver
import threading
from contextlib import contextmanager


class SmtpHandler(socketserver.StreamRequestHandler):
    """Speaks just enough SMTP for smtplib, without TLS."""

    def handle(self):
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
def run_smtp_server(recipient_reply_code=250):
    """Yield a server on a free loopback port; `messages` holds what it received."""
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        server.recipient_reply_code = recipient_reply_code
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
