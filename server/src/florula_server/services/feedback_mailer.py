"""Sends feedback to the owner's mailbox over one SMTP connection."""

import smtplib
import ssl
from contextlib import suppress
from datetime import UTC
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime

from florula_server.models import Feedback
from florula_server.settings import Settings


class FeedbackMailer:
    """Connects on the first message, and keeps the connection until `close`."""

    def __init__(self, settings: Settings) -> None:
        if not (settings.smtp_host and settings.feedback_sender and settings.feedback_recipient):
            raise ValueError("SMTP_HOST, FEEDBACK_SENDER and FEEDBACK_RECIPIENT must be set")
        self._settings = settings
        self._host = settings.smtp_host
        self._sender = settings.feedback_sender
        self._sender_domain = self._sender.partition("@")[2]
        self._recipient = settings.feedback_recipient
        self._connection: smtplib.SMTP | None = None

    def send_feedback(self, feedback: Feedback) -> None:
        """Send `feedback`. Network, TLS and SMTP failures all raise a subclass of `OSError`."""
        connection = self._connection or self._open_connection()
        # `send_message` would rewrite body lines that start with "From ".
        connection.sendmail(self._sender, self._recipient, self._build_mail(feedback).as_bytes())

    def close(self) -> None:
        connection, self._connection = self._connection, None
        if connection is not None:
            with suppress(OSError):
                connection.quit()
            connection.close()

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        address = (self._host, settings.smtp_port, self._sender_domain)
        timeout = settings.smtp_timeout_seconds
        if settings.smtp_security == "tls":
            self._connection = smtplib.SMTP_SSL(*address, timeout=timeout, context=tls_context)
        else:
            self._connection = smtplib.SMTP(*address, timeout=timeout)
        if settings.smtp_security == "starttls":
            self._connection.starttls(context=tls_context)
        if settings.smtp_username:
            self._connection.login(
                settings.smtp_username, settings.smtp_password.get_secret_value()
            )
        return self._connection

    def _build_mail(self, feedback: Feedback) -> EmailMessage:
        mail = EmailMessage(policy=policy.SMTP)
        mail["From"] = self._sender
        mail["To"] = self._recipient
        mail["Subject"] = f"Florula feedback {feedback.id}"
        mail["Date"] = format_datetime(feedback.received_at.astimezone(UTC))
        # The same on every attempt, so a mailbox can discard a repeat after a crash.
        mail["Message-ID"] = f"<{feedback.id}@{self._sender_domain}>"
        mail["Auto-Submitted"] = "auto-generated"
        if feedback.reply_to:
            # REPLY_ADDRESS_PATTERN admits one bare ASCII address and no header syntax.
            mail["Reply-To"] = feedback.reply_to
        mail.set_content(feedback.message, cte="quoted-printable")
        return mail
