"""An SMTP server on loopback that keeps what it receives, with optional TLS and login."""

import ssl
from base64 import b64decode
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from socket import socket
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from typing import Self

CONNECTION_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    data: bytes
    is_encrypted: bool

    @property
    def message(self) -> EmailMessage:
        return message_from_bytes(self.data, policy=policy.default)


class SmtpSink(ThreadingTCPServer):
    """Holds its port from construction on, and refuses connections until `start`."""

    daemon_threads = True

    def __init__(
        self,
        tls_context: ssl.SSLContext | None = None,
        *,
        has_implicit_tls: bool = False,
        credentials: tuple[str, str] | None = None,
    ) -> None:
        super().__init__(("127.0.0.1", 0), SmtpSession, bind_and_activate=False)
        self.server_bind()
        self.port = self.server_address[1]
        self.tls_context = tls_context
        self.has_implicit_tls = has_implicit_tls
        self.credentials = credentials
        self.mails: list[ReceivedMail] = []
        self.refused_text: bytes | None = None
        self._thread = Thread(target=self.serve_forever, args=[0.01])

    def start(self) -> Self:
        self.server_activate()
        self._thread.start()
        return self

    def server_close(self) -> None:
        if self._thread.is_alive():
            self.shutdown()
        super().server_close()


class SmtpSession(BaseRequestHandler):
    server: SmtpSink
    request: socket

    def setup(self) -> None:
        self.request.settimeout(CONNECTION_TIMEOUT_SECONDS)
        self.reader = self.request.makefile("rb")
        self.is_authorized = self.server.credentials is None
        self.recipients: list[str] = []

    def handle(self) -> None:
        try:
            if self.server.has_implicit_tls:
                self.start_tls()
            self.send_reply("220 sink")
            while line := self.reader.readline():
                verb, _, argument = line.decode().strip().partition(" ")
                self.run_command(verb.upper(), argument)
        except OSError:
            # A client that refuses the certificate or is killed ends its session this way.
            return

    def finish(self) -> None:
        self.reader.close()
        self.request.close()

    def run_command(self, verb: str, argument: str) -> None:
        can_start_tls = self.server.tls_context is not None and not self.is_encrypted
        match verb:
            case "EHLO":
                self.send_reply(f"250-sink\r\n250 {'STARTTLS' if can_start_tls else 'AUTH PLAIN'}")
            case "STARTTLS" if can_start_tls:
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                _, username, password = b64decode(argument.split()[1]).decode().split("\0")
                self.is_authorized = (username, password) == self.server.credentials
                self.send_reply("235 accepted" if self.is_authorized else "535 wrong credentials")
            case "MAIL" | "RCPT" | "DATA" if not self.is_authorized:
                self.send_reply("530 authentication required")
            case "MAIL" | "RSET":
                self.recipients = []
                self.send_reply("250 ok")
            case "RCPT":
                self.recipients.append(argument.partition(":")[2].strip("<>"))
                self.send_reply("250 ok")
            case "DATA":
                self.receive_data()
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("502 not implemented")

    def receive_data(self) -> None:
        self.send_reply("354 continue")
        data = b""
        while (line := self.reader.readline()) != b".\r\n":
            if not line:
                raise ConnectionResetError("connection closed inside DATA")
            data += line.removeprefix(b".")
        if self.server.refused_text and self.server.refused_text in data:
            self.send_reply("554 message refused")
        else:
            self.server.mails.append(ReceivedMail(self.recipients, data, self.is_encrypted))
            self.send_reply("250 stored")

    def start_tls(self) -> None:
        assert self.server.tls_context is not None
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, reply: str) -> None:
        self.request.sendall(f"{reply}\r\n".encode())

    @property
    def is_encrypted(self) -> bool:
        return isinstance(self.request, ssl.SSLSocket)
