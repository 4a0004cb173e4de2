import smtplib
import ssl
from contextlib import closing
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from uuid import uuid4

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from tests.support.smtp_sink import SmtpSink

from florula_server.models import Feedback
from florula_server.services.feedback_mailer import FeedbackMailer
from florula_server.settings import Settings

LOGIN = {"smtp_username": "relay", "smtp_password": "sink password"}


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP sink")
    alternative_name = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(alternative_name, critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "sink.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)
    return path


@pytest.fixture(params=["starttls", "tls"])
def smtp_security(request):
    return request.param


@pytest.fixture
def tls_sink(certificate_path, smtp_security):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    credentials = (LOGIN["smtp_username"], LOGIN["smtp_password"])
    with SmtpSink(
        context, has_implicit_tls=smtp_security == "tls", credentials=credentials
    ) as sink:
        yield sink.start()


@pytest.fixture
def send_mail(get_smtp_settings):
    def send(sink, message="A valid message.", reply_to=None, **overrides):
        feedback = Feedback(
            id=uuid4(), message=message, reply_to=reply_to, received_at=datetime.now(UTC)
        )
        with closing(FeedbackMailer(Settings(**get_smtp_settings(sink) | overrides))) as mailer:
            mailer.send_feedback(feedback)
        return sink.mails[-1]

    return send


def test_mails_only_the_owner(send_mail, sink):
    assert send_mail(sink, reply_to="a@example.org").recipients == ["owner@example.org"]


def test_replies_go_to_the_reply_address(send_mail, sink):
    assert send_mail(sink, reply_to="d'arc@example.org").message["Reply-To"] == "d'arc@example.org"


@pytest.mark.parametrize(
    "message",
    ["Gänseblümchen 🌼", "before\r\n.\r\nafter", "From the meadow", "ä" * 2000, "a=20b \r\nc"],
    ids=["non-ASCII", "lone dot", "From line", "long line", "quoted-printable syntax"],
)
def test_the_body_arrives_unchanged(send_mail, sink, message):
    assert send_mail(sink, message).message.get_content() == f"{message}\r\n"


def test_the_message_reaches_no_header(send_mail, sink):
    mail = send_mail(sink, "Bcc: other@example.org\r\nSubject: other\r\n\r\nText")
    header_block, _, _ = mail.data.partition(b"\r\n\r\n")
    assert b"other" not in header_block


def test_logs_in_over_tls(send_mail, tls_sink, smtp_security, certificate_path):
    mail = send_mail(tls_sink, smtp_security=smtp_security, smtp_ca_file=certificate_path, **LOGIN)
    assert mail.is_encrypted


def test_refuses_an_untrusted_certificate(send_mail, tls_sink, smtp_security):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(tls_sink, smtp_security=smtp_security, **LOGIN)


def test_reports_an_incorrect_password(send_mail, tls_sink, smtp_security, certificate_path):
    login = LOGIN | {"smtp_password": "incorrect"}
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_mail(tls_sink, smtp_security=smtp_security, smtp_ca_file=certificate_path, **login)


def test_does_not_fall_back_to_plain_text(send_mail, sink):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_mail(sink, smtp_security="starttls")


def test_times_out_on_a_server_that_sends_no_greeting(send_mail, stopped_sink):
    stopped_sink.server_activate()
    with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
        send_mail(stopped_sink, smtp_timeout_seconds=0.05)
