"""An SMTP server on loopback that keeps the messages it receives."""

import base64
import email
import email.policy
import re
import socketserver
import ssl
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from email.message import EmailMessage

SMTP_USERNAME = "findline"
SMTP_PASSWORD = "smtp-password"


class SmtpHandler(socketserver.StreamRequestHandler):
    """With a TLS context, accepts a message only after STARTTLS and AUTH PLAIN."""

    server: "SmtpServer"

    def handle(self) -> None:
        self.is_authenticated = self.server.tls_context is None
        with suppress(OSError):
            if self.server.has_implicit_tls:
                self.start_tls()
            line = b"CONNECT"
            while line and self.handle_command(*line.decode().split()):
                line = self.rfile.readline()

    def finish(self) -> None:
        super().finish()
        self.request.close()

    def handle_command(self, command: str, *arguments: str) -> bool:
        """Returns whether the connection stays open."""
        command = command.upper()
        is_encrypted = isinstance(self.request, ssl.SSLSocket)
        if command == self.server.failing_step:
            self.send_reply("421 Shutting down")
            return False
        match command:
            case "CONNECT":
                self.send_reply("220 Ready")
            case "EHLO" if self.server.tls_context:
                self.send_reply(f"250-Hello\r\n250 {'AUTH PLAIN' if is_encrypted else 'STARTTLS'}")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                login = base64.b64decode(arguments[1]).decode().split("\0")[1:]
                self.is_authenticated = login == [SMTP_USERNAME, SMTP_PASSWORD]
                self.send_reply("235 Accepted" if self.is_authenticated else "535 Refused")
            case "MAIL" if not self.is_authenticated:
                self.send_reply("530 Authentication required")
            case "DATA":
                return self.receive_message()
            case _:
                self.send_reply("221 Bye" if command == "QUIT" else "250 OK")
        return command != "QUIT"

    def receive_message(self) -> bool:
        self.send_reply("354 Go ahead")
        data = b"".join(iter(self.rfile.readline, b".\r\n"))
        if self.server.failing_step == "MESSAGE":
            return False
        self.server.messages.append(email.message_from_bytes(data, policy=email.policy.default))
        self.send_reply("250 OK")
        return True

    def start_tls(self) -> None:
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def send_reply(self, reply: str) -> None:
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, tls_context: ssl.SSLContext | None) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.tls_context = tls_context
        self.has_implicit_tls = False
        self.messages: list[EmailMessage] = []
        # CONNECT or a command is answered with 421. MESSAGE closes the socket with no reply.
        self.failing_step: str | None = None

    def read_latest_code(self) -> str:
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]


@contextmanager
def serve_smtp(tls_context: ssl.SSLContext | None = None) -> Iterator[SmtpServer]:
    with SmtpServer(tls_context) as server:
        threading.Thread(target=server.serve_forever, args=(0.02,), daemon=True).start()
        yield server
        server.shutdown()
