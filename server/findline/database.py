import asyncio
import select
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from findline.errors import ApiError, ErrorCode
from findline.settings import DatabaseSettings

TIMEOUT_SECONDS = 10


def build_driver_url(database_url: str) -> URL:
    """Selects psycopg 3 for a plain postgresql:// or postgres:// address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Makes the pool reconnect after a restart, without the round trip of pool_pre_ping.

    The socket of an idle connection is readable only when PostgreSQL has closed it.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError


class DatabasePool:
    """Hands out connections in order of arrival.

    SQLAlchemy's pool lets a new request overtake a waiting one, so that under load a few requests
    time out while the rest are served.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url.get_secret_value()),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            connect_args={
                "connect_timeout": TIMEOUT_SECONDS,
                # Without these, a query to a host that has vanished waits for many minutes.
                "tcp_user_timeout": TIMEOUT_SECONDS * 1000,
                "keepalives_idle": TIMEOUT_SECONDS,
                "keepalives_interval": 1,
            },
            isolation_level="AUTOCOMMIT",
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "checkout", reject_closed_connection)
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """For single statements: each commits by itself, with no round trip for BEGIN."""
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE) from error
        try:
            async with self.engine.connect() as connection:
                yield connection
        finally:
            self._semaphore.release()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncConnection]:
        """One transaction, committed unless the block raises."""
        async with self.connect() as connection:
            await connection.execution_options(isolation_level="READ COMMITTED")
            async with connection.begin():
                yield connection
