import ssl

import pytest
from pydantic import ValidationError

from findline.settings import Settings
from tests.support.certificates import generate_self_signed_pem
from tests.support.smtp import SMTP_PASSWORD, SMTP_USERNAME, serve_smtp
from tests.support.user import get_error, sign_in

EMAIL = "first@example.com"
MAIL_UNAVAILABLE = (503, "mailUnavailable")


async def request_code(client):
    return await client.post("/auth/code", json={"email": EMAIL})


@pytest.fixture
def tls_smtp(tmp_path, monkeypatch):
    """Has a trusted certificate for localhost, and requires a login."""
    pem_path = tmp_path / "localhost.pem"
    pem_path.write_bytes(generate_self_signed_pem("localhost"))
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(pem_path)
    with serve_smtp(tls_context) as server:
        yield server


@pytest.fixture
def tls_settings(setting_values, tls_smtp):
    return setting_values["smtp"] | {
        "port": tls_smtp.server_address[1],
        "security": "starttls",
        "username": SMTP_USERNAME,
        "password": SMTP_PASSWORD,
    }


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_sign_in_works_with_encryption_and_a_login(
    start_server, browser, tls_smtp, tls_settings, security
):
    tls_smtp.has_implicit_tls = security == "tls"
    client = await start_server(smtp=tls_settings | {"security": security})

    assert (await sign_in(client, browser, tls_smtp, EMAIL)).session["email"] == EMAIL


async def test_wrong_smtp_password_is_a_503(start_server, tls_settings):
    client = await start_server(smtp=tls_settings | {"password": "wrong"})

    assert get_error(await request_code(client)) == MAIL_UNAVAILABLE


async def test_untrusted_certificate_is_refused(start_server, tls_settings, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    client = await start_server(smtp=tls_settings)

    assert get_error(await request_code(client)) == MAIL_UNAVAILABLE


async def test_certificate_of_another_host_is_refused(start_server, tls_settings):
    client = await start_server(smtp=tls_settings | {"host": "127.0.0.1"})

    assert get_error(await request_code(client)) == MAIL_UNAVAILABLE


async def test_code_is_not_sent_in_clear_when_starttls_is_missing(
    start_server, setting_values, smtp
):
    client = await start_server(smtp=setting_values["smtp"] | {"security": "starttls"})

    assert get_error(await request_code(client)) == MAIL_UNAVAILABLE
    assert smtp.messages == []


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"password": "pässword"}, "must be ASCII"),
        ({"host": "mail.example.com", "username": "a"}, "must be starttls or tls"),
    ],
)
def test_unusable_smtp_login_is_refused_at_start_up(setting_values, changes, message):
    with pytest.raises(ValidationError, match=message):
        Settings(_env_file=None, **(setting_values | {"smtp": setting_values["smtp"] | changes}))


@pytest.mark.parametrize("step", ["CONNECT", "MAIL", "DATA", "MESSAGE"])
async def test_smtp_server_that_stops_is_a_503(client, smtp, step):
    smtp.failing_step = step

    assert get_error(await request_code(client)) == MAIL_UNAVAILABLE


async def test_code_can_be_requested_at_once_after_an_smtp_failure(client, smtp):
    smtp.failing_step = "MESSAGE"
    await request_code(client)
    smtp.failing_step = None

    assert (await request_code(client)).status_code == 202


async def test_code_works_when_the_smtp_server_stops_after_accepting_it(client, browser, smtp):
    smtp.failing_step = "QUIT"

    assert (await sign_in(client, browser, smtp, EMAIL)).session["email"] == EMAIL
