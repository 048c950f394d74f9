"""A minimal SMTP server on the loopback interface, which keeps the messages that it receives."""

import base64
import re
import socketserver
import ssl
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    message: EmailMessage
    is_encrypted: bool
    credentials: tuple[str, ...] | None

    @property
    def text(self):
        return self.message.get_body(("plain",)).get_content()

    @property
    def html(self):
        return self.message.get_body(("html",)).get_content()

    @property
    def token(self):
        return re.search(r"ambertill://[a-z-]+\?token=([\w-]+)", self.text).group(1)


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.recipients = []
        self.credentials = None
        self.reader = self.request.makefile("rb")
        # A client that rejects the certificate drops the connection.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.server.on_connect()
            if self.server.is_available:
                self.send_reply("220 ready")
                self.handle_commands()
            else:
                self.send_reply("421 service unavailable")
        self.reader.close()
        self.request.close()

    def handle_commands(self):
        while line := self.reader.readline():
            command, _, argument = line.decode().strip().partition(" ")
            match command.upper():
                case "EHLO":
                    starttls = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                    self.send_reply(f"250-localhost\r\n{starttls}250 AUTH PLAIN")
                case "STARTTLS":
                    self.send_reply("220 ready")
                    self.start_tls()
                case "AUTH":
                    decoded = base64.b64decode(argument.split()[1]).decode()
                    self.credentials = tuple(decoded.split("\0")[1:])
                    self.send_reply("235 authenticated")
                case "RCPT":
                    self.recipients.append(re.search("<(.*)>", argument).group(1))
                    self.send_reply("250 ok")
                case "DATA":
                    self.send_reply("354 continue")
                    self.receive_message()
                    self.send_reply("250 queued")
                case "QUIT":
                    self.send_reply("221 closing")
                case _:
                    self.send_reply("250 ok")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def receive_message(self):
        lines = [line.removeprefix(b".") for line in iter(self.reader.readline, b".\r\n")]
        message = message_from_bytes(b"".join(lines), policy=policy.default)
        is_encrypted = isinstance(self.request, ssl.SSLSocket)
        self.server.inbox.append(
            ReceivedMail(self.recipients, message, is_encrypted, self.credentials)
        )


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, security, tls_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.security = security
        self.tls_context = tls_context
        self.is_available = True
        self.on_connect = lambda: None
        self.inbox = []

    @property
    def settings(self):
        """The API settings that point at this server."""
        host, port = self.server_address
        return {"smtp_host": host, "smtp_port": port, "smtp_security": self.security}

    def get_mail_to(self, address):
        return [mail for mail in self.inbox if address in mail.recipients]

    def get_latest_token(self, address):
        return self.get_mail_to(address)[-1].token


@contextmanager
def run_smtp_server(security="none", tls_context=None):
    with SmtpServer(security, tls_context) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
