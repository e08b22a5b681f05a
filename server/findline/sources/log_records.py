"""The idempotency record of a log. Each method is one short transaction."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from findline.database import DatabasePool
from findline.sources.log_schemas import LogContent, LogRequest
from findline.tables import LogSubmissionRow

# Longer than any upstream deadline, and shorter than the app's first retry delay of one minute.
LEASE_DURATION = timedelta(seconds=50)


@dataclass(frozen=True)
class LogRecord:
    source_id: str
    account_id: str
    content: LogContent
    attempt_id: UUID
    is_in_flight: bool
    remaining_lease: timedelta
    remote_id: str | None


@dataclass(frozen=True)
class LogRecordStore:
    pool: DatabasePool
    user_id: UUID
    source_id: str
    log: LogRequest

    async def load_record(self) -> LogRecord | None:
        remaining_lease = (LogSubmissionRow.lease_expires_at - func.now()).label("remaining_lease")
        async with self.pool.connect() as database:
            result = await database.execute(
                select(LogSubmissionRow, remaining_lease).where(self._match_row())
            )
            row = result.mappings().first()
        if row is None:
            return None
        return LogRecord(
            source_id=row["source_id"],
            account_id=row["account_id"],
            content=LogContent.model_validate_json(row["payload"]),
            attempt_id=row["attempt_id"],
            is_in_flight=row["is_in_flight"],
            remaining_lease=row["remaining_lease"],
            remote_id=row["remote_id"],
        )

    async def claim_attempt(self, attempt_id: UUID, previous_attempt_id: UUID | None) -> bool:
        """Returns True for exactly one of the requests that saw the same previous_attempt_id."""
        values: dict[str, Any] = {
            "payload": self.log.get_content().model_dump_json(),
            "attempt_id": attempt_id,
            "is_in_flight": True,
            "lease_expires_at": func.now() + LEASE_DURATION,
        }
        statement = (
            insert(LogSubmissionRow)
            .values(
                user_id=self.user_id,
                log_id=self.log.id,
                source_id=self.source_id,
                account_id=self.log.account_id,
                cache_code=self.log.cache_code,
                **values,
            )
            .on_conflict_do_update(
                index_elements=[LogSubmissionRow.user_id, LogSubmissionRow.log_id],
                set_=values,
                where=(LogSubmissionRow.attempt_id == previous_attempt_id)
                & LogSubmissionRow.remote_id.is_(None),
            )
            .returning(LogSubmissionRow.attempt_id)
        )
        async with self.pool.begin() as database:
            return await database.scalar(statement) is not None

    async def mark_sent(self, remote_id: str) -> None:
        await self._execute_statement(
            update(LogSubmissionRow)
            .where(self._match_row())
            .values(remote_id=remote_id, is_in_flight=False)
        )

    async def mark_unknown(self, attempt_id: UUID) -> None:
        await self._execute_statement(
            update(LogSubmissionRow)
            .where(self._match_unsent_attempt(attempt_id))
            .values(is_in_flight=False)
        )

    async def release_key(self, attempt_id: UUID) -> None:
        await self._execute_statement(
            delete(LogSubmissionRow).where(self._match_unsent_attempt(attempt_id))
        )

    async def load_other_remote_ids(self) -> set[str | None]:
        """Returns the remote ids of the user's other logs on the same cache."""
        async with self.pool.connect() as database:
            remote_ids = await database.scalars(
                select(LogSubmissionRow.remote_id).where(
                    LogSubmissionRow.user_id == self.user_id,
                    LogSubmissionRow.source_id == self.source_id,
                    LogSubmissionRow.cache_code == self.log.cache_code,
                    LogSubmissionRow.log_id != self.log.id,
                )
            )
            return set(remote_ids)

    def _match_row(self) -> ColumnElement[bool]:
        return (LogSubmissionRow.user_id == self.user_id) & (LogSubmissionRow.log_id == self.log.id)

    def _match_unsent_attempt(self, attempt_id: UUID) -> ColumnElement[bool]:
        is_this_attempt = LogSubmissionRow.attempt_id == attempt_id
        return self._match_row() & is_this_attempt & LogSubmissionRow.remote_id.is_(None)

    async def _execute_statement(self, statement: Executable) -> None:
        async with self.pool.begin() as database:
            await database.execute(statement)
