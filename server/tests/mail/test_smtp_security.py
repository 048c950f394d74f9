import ssl
import subprocess
import threading

import pytest
from pydantic import SecretStr

from tests.support.mail import invite_staff, list_outbox_messages
from tests.support.smtp import run_smtp_server

pytestmark = pytest.mark.usefixtures("empty_outbox")

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1"
    " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture(params=["starttls", "tls"])
def tls_smtp(request, certificate_directory, override_settings):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    with run_smtp_server(request.param, tls_context) as smtp_server:
        override_settings(**smtp_server.settings)
        yield smtp_server


def test_mail_and_credentials_travel_over_tls(
    cafe, tls_smtp, certificate_directory, override_settings, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    override_settings(smtp_username="mailer", smtp_password=SecretStr("secret"))

    invite_staff(cafe)

    [mail] = tls_smtp.inbox
    assert (mail.is_encrypted, mail.credentials) == (True, ("mailer", "secret"))


def test_nothing_is_sent_to_an_untrusted_certificate(cafe, tls_smtp, caplog):
    invite_staff(cafe)

    assert tls_smtp.inbox == []
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


def test_starttls_never_falls_back_to_plain_text(cafe, smtp, override_settings, caplog):
    override_settings(smtp_security="starttls")

    invite_staff(cafe)

    assert smtp.inbox == []
    assert "STARTTLS extension not supported" in caplog.text


def test_a_silent_server_times_out_and_the_message_is_kept(server, cafe, smtp, monkeypatch):
    monkeypatch.setattr("ambertill.mail.smtp.SMTP_TIMEOUT_SECONDS", 0.05)
    test_finished = threading.Event()
    smtp.on_connect = test_finished.wait

    invite_staff(cafe)
    test_finished.set()

    assert [message.attempt_count for message in list_outbox_messages(server)] == [1]
