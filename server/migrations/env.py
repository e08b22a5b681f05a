from alembic import context
from sqlalchemy import NullPool, create_engine

from findline.database import build_driver_url
from findline.settings import DatabaseSettings
from findline.tables import Base

# A caller of Alembic's Python API can pass the address instead of setting DATABASE_URL.
database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
