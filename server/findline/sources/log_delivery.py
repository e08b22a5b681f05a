"""Posts a log exactly once, however often and from however many processes it is requested."""

import asyncio
import math
from uuid import UUID, uuid4

from findline.context import AppContext
from findline.errors import ApiError, ErrorCode
from findline.sources.connections import StoredConnection, open_connection
from findline.sources.log_records import LogRecord, LogRecordStore
from findline.sources.log_schemas import LogContent, LogReceipt, LogRequest

IN_FLIGHT_RETRY_AFTER_SECONDS = 2


async def deliver_log(
    context: AppContext, session_id: UUID, user_id: UUID, source_id: str, log: LogRequest
) -> LogReceipt:
    store = LogRecordStore(context.pool, user_id, source_id, log)
    record = await store.load_record()
    if record is not None:
        if (record.source_id, record.content.cache_code) != (source_id, log.cache_code):
            raise ApiError(ErrorCode.INVALID_REQUEST, f"id {log.id} belongs to another cache's log")
        if record.remote_id is not None:
            return build_receipt(log, record.remote_id, record.content)

    async with open_connection(context, session_id, source_id) as connection:
        # An earlier attempt can be checked only through the account that made it.
        if log.account_id != connection.account_id or (
            record is not None and record.account_id != connection.account_id
        ):
            raise ApiError(ErrorCode.ACCOUNT_MISMATCH)

        if record and (remote_id := await resolve_earlier_attempt(store, connection, record)):
            receipt = build_receipt(log, remote_id, record.content)
        else:
            remote_id = await make_attempt(store, connection, record)
            receipt = build_receipt(log, remote_id, log.get_content())
    await store.mark_sent(receipt.remote_id)
    return receipt


def build_receipt(log: LogRequest, remote_id: str, posted: LogContent) -> LogReceipt:
    return LogReceipt(id=log.id, remote_id=remote_id, matches_request=posted == log.get_content())


async def resolve_earlier_attempt(
    store: LogRecordStore, connection: StoredConnection, record: LogRecord
) -> str | None:
    """Returns the remote id if the attempt took effect, and None if it no longer can."""
    lease_seconds = math.ceil(record.remaining_lease.total_seconds())
    if record.is_in_flight and lease_seconds > 0:
        raise ApiError(ErrorCode.LOG_IN_PROGRESS, retry_after_seconds=IN_FLIGHT_RETRY_AFTER_SECONDS)

    # The stored content is compared, because the user may have edited the log since.
    candidate_ids = await connection.provider.find_log_ids(connection, record.content)
    other_remote_ids = await store.load_other_remote_ids()
    for remote_id in candidate_ids:
        if remote_id not in other_remote_ids:
            return remote_id

    if lease_seconds > 0:
        raise ApiError(ErrorCode.LOG_IN_PROGRESS, retry_after_seconds=lease_seconds)
    return None


async def make_attempt(
    store: LogRecordStore, connection: StoredConnection, record: LogRecord | None
) -> str:
    attempt_id = uuid4()
    if not await store.claim_attempt(attempt_id, record.attempt_id if record else None):
        raise ApiError(ErrorCode.LOG_IN_PROGRESS, retry_after_seconds=IN_FLIGHT_RETRY_AFTER_SECONDS)

    try:
        return await connection.provider.submit_log(connection, store.log)
    except ApiError as error:
        if error.status < 500:
            await store.release_key(attempt_id)
        else:
            await store.mark_unknown(attempt_id)
        raise
    except asyncio.CancelledError:  # The upstream deadline passed.
        await store.mark_unknown(attempt_id)
        raise
