"""Loads a user's stored connection and keeps its credentials current."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import Update, and_, bindparam, select, update
from sqlalchemy.exc import DBAPIError
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from findline.context import AppContext
from findline.errors import ApiError, ErrorCode
from findline.providers.protocol import Credentials, Exchange, Provider
from findline.providers.transport import limit_upstream_time
from findline.tables import SessionRow, SourceRow

STORE_RETRY_SECONDS = 300


# One query authenticates the session and loads its user's source.
SELECT_SOURCE_OF_SESSION = (
    select(SourceRow.token_ref, SourceRow.account_id, SourceRow.encrypted_credentials)
    .select_from(SessionRow)
    .outerjoin(
        SourceRow,
        and_(
            SourceRow.user_id == SessionRow.user_id, SourceRow.source_id == bindparam("source_id")
        ),
    )
    .where(SessionRow.id == bindparam("session_id"))
)


def get_provider(context: AppContext, source_id: str) -> Provider:
    if source_id not in context.providers:
        raise ApiError(ErrorCode.SOURCE_UNAVAILABLE)
    return context.providers[source_id]


def decrypt_credentials(context: AppContext, ciphertext: bytes | None) -> Credentials | None:
    """Returns None when the connection was revoked, or its key is no longer configured."""
    try:
        return None if ciphertext is None else context.keyring.decrypt_values(ciphertext)
    except InvalidToken:
        return None


@dataclass
class StoredConnection:
    context: AppContext = field(repr=False)
    provider: Provider
    token_ref: UUID
    account_id: str
    credentials: Credentials = field(repr=False)

    async def refresh_credentials(self, exchange: Exchange) -> None:
        await self.context.refresh_semaphore.acquire()
        refresh = asyncio.create_task(self._exchange_and_store(exchange))
        refresh.add_done_callback(lambda _: self.context.refresh_semaphore.release())
        # The service invalidates the old refresh token at once. The shield lets the new token be
        # stored even when the request's deadline passes first.
        credentials = await asyncio.shield(refresh)
        if credentials is None:
            raise ApiError(ErrorCode.SOURCE_REVOKED)
        self.credentials = credentials

    async def mark_revoked(self) -> None:
        async with self.context.pool.begin() as database:
            await database.execute(self._build_update(None))

    async def _exchange_and_store(self, exchange: Exchange) -> Credentials | None:
        new_credentials = None
        try:
            async with self.context.pool.begin() as database:
                ciphertext = await database.scalar(
                    select(SourceRow.encrypted_credentials)
                    .where(SourceRow.token_ref == self.token_ref)
                    .with_for_update()
                )
                stored_credentials = decrypt_credentials(self.context, ciphertext)
                if stored_credentials != self.credentials:
                    return stored_credentials  # Another request held the lock first.
                new_credentials = await exchange(self.credentials)
                await database.execute(self._build_update(new_credentials))
        except DBAPIError:
            if new_credentials is None:
                raise
            # The database failed after the exchange, and this is the only valid refresh token.
            await self._store_with_retry(new_credentials)
        return new_credentials

    @retry(
        retry=retry_if_exception_type((DBAPIError, ApiError)),
        stop=stop_after_delay(STORE_RETRY_SECONDS),
        wait=wait_exponential(multiplier=0.1, max=5),
        reraise=True,
    )
    async def _store_with_retry(self, credentials: Credentials) -> None:
        async with self.context.pool.connect() as database:
            await database.execute(self._build_update(credentials))

    def _build_update(self, credentials: Credentials | None) -> Update:
        ciphertext = self.context.keyring.encrypt_values(credentials) if credentials else None
        return (
            update(SourceRow)
            .where(SourceRow.token_ref == self.token_ref)
            .values(encrypted_credentials=ciphertext)
        )


async def load_connection(
    context: AppContext, session_id: UUID, source_id: str
) -> StoredConnection:
    async with context.pool.connect() as database:
        result = await database.execute(
            SELECT_SOURCE_OF_SESSION, {"session_id": session_id, "source_id": source_id}
        )
        row = result.first()
    if row is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    provider = get_provider(context, source_id)
    if row.token_ref is None:
        raise ApiError(ErrorCode.SOURCE_NOT_CONNECTED)
    credentials = decrypt_credentials(context, row.encrypted_credentials)
    if credentials is None:
        raise ApiError(ErrorCode.SOURCE_REVOKED)
    return StoredConnection(context, provider, row.token_ref, row.account_id, credentials)


@asynccontextmanager
async def open_connection(
    context: AppContext, session_id: UUID, source_id: str
) -> AsyncIterator[StoredConnection]:
    """Applies the upstream deadline and records a revocation. Holds no database connection."""
    connection = await load_connection(context, session_id, source_id)
    try:
        async with limit_upstream_time(context.settings.upstream_timeout_seconds):
            yield connection
    except ApiError as error:
        if error.code is ErrorCode.SOURCE_REVOKED:
            await connection.mark_revoked()
        raise
