from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from findline.settings import DatabaseSettings

TIMEOUT_SECONDS = 10


def build_driver_url(database_url: str) -> URL:
    """Selects psycopg 3 for a plain postgresql:// or postgres:// address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url.get_secret_value()),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        connect_args={"connect_timeout": TIMEOUT_SECONDS},
        hide_parameters=True,
    )
