from contextlib import AsyncExitStack, asynccontextmanager

import httpx2
import psycopg
import pytest

from dev.databases import create_temporary_database, migrate_database
from dev.environment import build_setting_values, generate_secrets
from dev.fakes.app import create_fake_app
from dev.fakes.state import FakeState
from dev.servers import get_listener_url, open_listener, serve_in_thread
from findline.main import create_app
from findline.settings import DatabaseSettings, Settings
from tests.support.database import Database
from tests.support.smtp import serve_smtp
from tests.support.user import EACH_KIND, sign_in

PUBLIC_URL = "https://api.findline.example"


@pytest.fixture(scope="session")
def postgresql_url():
    return DatabaseSettings().database_url.get_secret_value()


@pytest.fixture(scope="session")
def database_url(postgresql_url):
    with create_temporary_database(postgresql_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def smtp():
    with serve_smtp() as server:
        yield server


@pytest.fixture(scope="session")
def fakes():
    return FakeState()


@pytest.fixture(scope="session")
def fakes_url(fakes):
    with open_listener() as listener, serve_in_thread(create_fake_app(fakes, PUBLIC_URL), listener):
        yield get_listener_url(listener)


@pytest.fixture(scope="session")
def setting_values(database_url, fakes_url, smtp):
    values = build_setting_values(database_url, PUBLIC_URL, fakes_url, smtp.server_address[1])
    return values | generate_secrets()


@pytest.fixture(scope="session")
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield Database(connection)


@pytest.fixture(scope="session")
async def browser():
    async with httpx2.AsyncClient() as client:
        yield client


@asynccontextmanager
async def run_app(setting_values):
    app = create_app(Settings(_env_file=None, **setting_values))
    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url=PUBLIC_URL) as client,
    ):
        client.app = app
        yield client


@pytest.fixture(scope="session")
async def shared_client(setting_values):
    async with run_app(setting_values) as client:
        yield client


@pytest.fixture
def client(shared_client, database, fakes, smtp):
    """A client of the app with the default settings, with all state reset."""
    database.delete_all_rows()
    fakes.reset_all()
    smtp.messages.clear()
    smtp.failing_step = None
    return shared_client


@pytest.fixture
async def start_server(client, setting_values):
    """Returns a function that starts another app, with changed settings, on the same database."""
    async with AsyncExitStack() as stack:
        yield lambda **changes: stack.enter_async_context(run_app(setting_values | changes))


@pytest.fixture
async def user(client, browser, smtp):
    return await sign_in(client, browser, smtp, "first@example.com")


@pytest.fixture
async def other_user(client, browser, smtp):
    return await sign_in(client, browser, smtp, "second@example.com")


@pytest.fixture(params=EACH_KIND)
async def source_id(request, user):
    """The id of each kind of source in turn, which user has connected."""
    await user.connect_source(request.param)
    return request.param
