"""An SMTP server on loopback that keeps the messages it receives."""

import email
import email.policy
import re
import socketserver
from email.message import EmailMessage


class SmtpHandler(socketserver.StreamRequestHandler):
    server: "SmtpServer"

    def handle(self) -> None:
        if self.server.is_refusing:
            self.wfile.write(b"421 Service not available\r\n")
            return
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.wfile.write(b"221 Bye\r\n")
                return
            if command == b"DATA":
                self.wfile.write(b"354 Go ahead\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(data, policy=email.policy.default)
                self.server.messages.append(message)
            self.wfile.write(b"502 Not implemented\r\n" if command == b"STAR" else b"250 OK\r\n")


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.messages: list[EmailMessage] = []
        self.is_refusing = False

    def read_latest_code(self) -> str:
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]
