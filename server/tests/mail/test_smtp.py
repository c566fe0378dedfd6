import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from covewatch.mail.sender import MailDeliveryError, MailMessage
from covewatch.mail.smtp import SmtpMailSender
from covewatch.settings import SmtpSettings
from tests.mail.smtp_server import REFUSED_RECIPIENT, run_smtp_server

SENDER = "Covewatch <codes@example.com>"
CREDENTIALS = {"username": "covewatch", "password": "correct"}


async def send_message(*, to="boater@example.com", security="none", **options):
    settings = SmtpSettings(_env_file=None, host="127.0.0.1", sender=SENDER, security=security, **options)
    await SmtpMailSender(settings).send_message(MailMessage(to=to, subject="Your code", body="Lac Mégantic: 123456"))


def authenticate_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=tuple(login) == (b"covewatch", b"correct"), handled=False)


def create_tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_tls_context(tmp_path, monkeypatch):
    certificate_authority = trustme.CA()
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return create_tls_context(certificate_authority)


@pytest.fixture
def starttls_server(trusted_tls_context):
    options = {"require_starttls": True, "auth_required": True, "authenticator": authenticate_login}
    with run_smtp_server(tls_context=trusted_tls_context, **options) as server:
        yield server


async def test_message_arrives_intact():
    with run_smtp_server() as server:
        await send_message(port=server.port)

    (message,) = server.handler.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, "boater@example.com", "Your code")
    assert message.get_content().strip() == "Lac Mégantic: 123456"


async def test_message_is_delivered_with_starttls_and_a_login(starttls_server):
    await send_message(port=starttls_server.port, security="starttls", **CREDENTIALS)

    assert len(starttls_server.handler.messages) == 1


async def test_message_is_delivered_over_implicit_tls(trusted_tls_context):
    with run_smtp_server(ssl_context=trusted_tls_context) as server:
        await send_message(port=server.port, security="tls")

    assert len(server.handler.messages) == 1


async def test_wrong_password_is_a_delivery_error(starttls_server):
    with pytest.raises(MailDeliveryError):
        await send_message(port=starttls_server.port, security="starttls", **CREDENTIALS | {"password": "wrong"})


async def test_untrusted_certificate_is_a_delivery_error():
    with run_smtp_server(tls_context=create_tls_context(trustme.CA())) as server, pytest.raises(MailDeliveryError):
        await send_message(port=server.port, security="starttls")


async def test_starttls_does_not_fall_back_to_plain_text():
    with run_smtp_server() as server, pytest.raises(MailDeliveryError):
        await send_message(port=server.port, security="starttls")


async def test_refused_recipient_is_a_delivery_error():
    with run_smtp_server() as server, pytest.raises(MailDeliveryError):
        await send_message(port=server.port, to=REFUSED_RECIPIENT)


async def test_refused_connection_is_a_delivery_error(closed_port):
    with pytest.raises(MailDeliveryError):
        await send_message(port=closed_port)


async def test_unresponsive_server_is_a_delivery_error():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryError):
        await send_message(port=listener.getsockname()[1], timeout_seconds=0.05)
