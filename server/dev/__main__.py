"""Serves the API and the fake listing services for development."""

import argparse
import signal
import sys
from contextlib import ExitStack

import psycopg
import uvicorn
from pydantic import ValidationError

from dev.databases import create_temporary_database, migrate_database
from dev.environment import build_setting_values, load_secrets
from dev.fakes.app import create_fake_app
from dev.fakes.state import FakeState
from dev.servers import open_listener, serve_in_thread
from findline.main import create_app
from findline.settings import DatabaseSettings, Settings


class DevOptions(DatabaseSettings):
    dev_host: str = "127.0.0.1"
    public_host: str = "localhost"
    server_port: int = 8000
    fake_services_port: int = 8001
    smtp_port: int = 1025
    preview_port: int = 8082


def build_settings(options: DevOptions, database_url: str) -> Settings:
    public_url = f"http://{options.public_host}:{options.server_port}"
    fakes_url = f"http://{options.public_host}:{options.fake_services_port}"
    preview_origins = [
        f"http://{host}:{options.preview_port}"
        for host in ("localhost", "127.0.0.1", options.public_host)
    ]
    values = build_setting_values(database_url, public_url, fakes_url, options.smtp_port)
    return Settings(
        **(values | load_secrets()),
        cors_origins=preview_origins,
        return_urls=["findline://connect", *(f"{url}/connect.html" for url in preview_origins)],
        # Every request comes from one client here.
        client_codes_per_hour=1000,
        client_guesses_per_hour=1000,
    )


def serve_all(options: DevOptions, use_temporary_database: bool) -> None:
    with ExitStack() as stack:
        database_url = options.database_url.get_secret_value()
        psycopg.connect(database_url).close()
        if use_temporary_database:
            database_url = stack.enter_context(create_temporary_database(database_url))
        migrate_database(database_url)

        settings = build_settings(options, database_url)
        listener = open_listener(options.dev_host, options.fake_services_port)
        fake_app = create_fake_app(FakeState(), settings.public_url)
        stack.enter_context(serve_in_thread(fake_app, listener))
        print(f"API: {settings.public_url}", flush=True)
        uvicorn.run(
            create_app(settings),
            host=options.dev_host,
            port=options.server_port,
            log_config=None,
            timeout_graceful_shutdown=1,
        )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="create a database on the DATABASE_URL server, and drop it on SIGINT or SIGTERM",
    )
    arguments = parser.parse_args()

    # uvicorn raises the signal again after shutting down. SystemExit lets the clean-up run.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    try:
        serve_all(DevOptions(), arguments.temporary_database)
    except ValidationError as error:
        first_error = error.errors()[0]
        sys.exit(f"{str(first_error['loc'][0]).upper()}: {first_error['msg']}")
    except psycopg.OperationalError as error:
        sys.exit(f"DATABASE_URL is not reachable: {str(error).splitlines()[0]}")


if __name__ == "__main__":
    main()
