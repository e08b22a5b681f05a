from datetime import timedelta
from typing import Any

import psycopg

from findline.tables import Base


class Database:
    """Reads and backdates rows directly, outside the server's connection pool."""

    def __init__(self, connection: psycopg.Connection) -> None:
        self.connection = connection

    def select_values(self, query: str) -> list[Any]:
        return [row[0] for row in self.connection.execute(query)]

    def count_rows(self) -> dict[str, int]:
        return {
            name: self.select_values(f"SELECT count(*) FROM {name}")[0]
            for name in Base.metadata.tables
        }

    def dump_rows(self) -> str:
        return repr(
            [
                self.connection.execute(f"SELECT * FROM {name}").fetchall()
                for name in Base.metadata.tables
            ]
        )

    def delete_all_rows(self) -> None:
        for name in Base.metadata.tables:
            self.connection.execute(f"DELETE FROM {name}")

    def advance_time(self, **duration: float) -> None:
        """Moves every deadline closer by duration, given as arguments of timedelta."""
        for table in Base.metadata.tables.values():
            for column in table.columns:
                if column.name.endswith("expires_at"):
                    self.connection.execute(
                        f"UPDATE {table.name} SET {column.name} = {column.name} - %s",
                        [timedelta(**duration)],
                    )
