import json
import sys
from contextlib import suppress

import pytest
from alembic import command
from cryptography.fernet import Fernet
from pydantic import ValidationError
from sqlalchemy import delete

from dev.databases import SERVER_DIRECTORY, build_alembic_config, create_temporary_database
from dev.logins import GC_AUSTRALIA_CONSUMER_KEY, GC_LIVE_CLIENT_SECRET, PASSWORD
from dev.servers import open_listener
from findline.cleanup import delete_expired_rows
from findline.export_openapi import OPENAPI_PATH
from findline.main import create_api
from findline.rotate_keys import rotate_credentials
from findline.settings import Settings
from findline.tables import SessionRow
from tests.support.user import EACH_KIND, GC_AUSTRALIA, GC_LIVE, OPENCACHING, get_error, sign_in
from tests.support.waiting import wait_until


async def test_health_is_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_reports_an_unreachable_database(start_server):
    with open_listener() as listener:
        closed_port = listener.getsockname()[1]
    client = await start_server(database_url=f"postgresql://127.0.0.1:{closed_port}/findline")

    assert get_error(await client.get("/health")) == (503, "databaseUnavailable")


def test_migrations_upgrade_from_empty_without_drift(postgresql_url, capsys):
    with create_temporary_database(postgresql_url) as url:
        config = build_alembic_config(url)
        config.stdout = sys.stdout
        command.upgrade(config, "head")
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert "No new upgrade operations detected." in capsys.readouterr().out


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_api().openapi()


@pytest.mark.parametrize("name", ["secret_key", "encryption_keys", "smtp", "public_url"])
def test_missing_setting_is_refused(setting_values, name):
    values = {key: value for key, value in setting_values.items() if key != name}

    with pytest.raises(ValidationError, match=name):
        Settings(_env_file=None, **values)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "short-secret"),
        ("secret_key", "changeme" * 8),
        ("encryption_keys", "not-a-fernet-key"),
        ("encryption_keys", "A" * 43 + "="),
    ],
)
def test_weak_secret_is_refused_without_being_printed(setting_values, name, value):
    with pytest.raises(ValidationError, match=name) as raised:
        Settings(_env_file=None, **(setting_values | {name: value}))

    assert value not in str(raised.value)


def test_plain_http_to_a_public_host_is_refused(setting_values):
    with pytest.raises(ValidationError, match="must be an https URL"):
        Settings(_env_file=None, **(setting_values | {"public_url": "http://findline.example"}))


def test_site_keys_are_read_from_nested_variables(setting_values, monkeypatch):
    monkeypatch.setenv("OPENCACHING__DE__CONSUMER_KEY", "12345")
    monkeypatch.setenv("OPENCACHING__DE__CONSUMER_SECRET", "secret")
    values = {key: value for key, value in setting_values.items() if key != "opencaching"}

    assert Settings(_env_file=None, **values).opencaching["de"].consumer_key == "12345"


async def test_old_key_can_be_removed_after_rotation(user, start_server, setting_values):
    await user.connect_source(GC_LIVE)
    new_key = Fernet.generate_key().decode()
    client = await start_server(encryption_keys=f"{new_key},{setting_values['encryption_keys']}")
    await rotate_credentials(client.app.state.context.pool, client.app.state.context.keyring)

    user.client = await start_server(encryption_keys=new_key)

    assert (await user.search_caches(GC_LIVE)).status_code == 200


async def test_source_under_a_missing_key_is_in_error_but_not_erased(user, start_server):
    await user.connect_source(GC_LIVE)
    original_client = user.client
    user.client = await start_server(encryption_keys=Fernet.generate_key().decode())
    assert get_error(await user.search_caches(GC_LIVE)) == (401, "sourceRevoked")

    user.client = original_client

    assert (await user.search_caches(GC_LIVE)).status_code == 200


@pytest.fixture
async def rows_in_every_table(user):
    await user.connect_source(GC_LIVE)
    await user.submit_log(GC_LIVE, user.build_log(GC_LIVE))
    await user.start_oauth(OPENCACHING)
    await user.client.post("/auth/code", json={"email": "second@example.com"})


@pytest.mark.usefixtures("rows_in_every_table")
async def test_cleanup_removes_only_what_expires(client, database):
    database.advance_time(days=181)

    await delete_expired_rows(client.app.state.context.pool)

    remaining = {name for name, count in database.count_rows().items() if count}
    assert remaining == {"users", "sources", "log_submissions"}


@pytest.mark.usefixtures("rows_in_every_table")
async def test_cleanup_keeps_unexpired_rows(client, database):
    await delete_expired_rows(client.app.state.context.pool)

    assert 0 not in database.count_rows().values()


@pytest.mark.usefixtures("user")
async def test_cleanup_runs_periodically(start_server, database, monkeypatch):
    monkeypatch.setattr("findline.main.CLEANUP_INTERVAL_MINUTES", 0.01)
    database.advance_time(days=181)

    await start_server()
    await wait_until(lambda: not database.count_rows()["rate_limits"])

    assert database.count_rows()["sessions"] == 0


async def test_transaction_is_rolled_back_after_an_autocommit_use(user, database):
    pool = user.client.app.state.context.pool
    await user.client.get("/health")

    with suppress(RuntimeError):
        async with pool.begin() as connection:
            await connection.execute(delete(SessionRow))
            raise RuntimeError

    assert database.count_rows()["sessions"] == 1


def test_example_environment_needs_only_its_secrets(setting_values):
    secrets = {name: setting_values[name] for name in ("secret_key", "encryption_keys")}

    settings = Settings(_env_file=SERVER_DIRECTORY / ".env.example", **secrets)

    assert (settings.return_urls, settings.gc_live) == (["findline://connect"], None)


async def test_logs_are_json_and_hold_no_secret(start_server, browser, smtp, fakes, capsys):
    user = await sign_in(await start_server(log_level="DEBUG"), browser, smtp, "first@example.com")
    for source_id in EACH_KIND:
        await user.connect_source(source_id)
    completion_code = await user.obtain_completion_code(GC_LIVE)
    fakes.behaviour.failure = "unavailable"
    await user.search_caches(GC_AUSTRALIA)

    output = capsys.readouterr().err

    assert {"request", "upstream_fault"} <= {
        json.loads(line)["event"] for line in output.splitlines()
    }
    secrets = [
        f" {smtp.read_latest_code()}",
        user.session["sessionToken"],
        completion_code,
        PASSWORD,
        GC_LIVE_CLIENT_SECRET,
        GC_AUSTRALIA_CONSUMER_KEY,
        *fakes.grants,
    ]
    assert [secret for secret in secrets if secret in output] == []


@pytest.mark.parametrize(
    ("origins", "expected"), [([], None), (["http://localhost:1"], "http://localhost:1")]
)
async def test_cors_is_off_unless_configured(start_server, origins, expected):
    client = await start_server(cors_origins=origins)

    response = await client.get("/health", headers={"Origin": "http://localhost:1"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected
