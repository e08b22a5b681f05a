"""Lists, saves and deletes a user's sources."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from findline.context import AppContext
from findline.providers.protocol import SignInResult
from findline.sources.catalog import SOURCE_DEFINITIONS, SourceDefinition
from findline.sources.connections import decrypt_credentials
from findline.sources.schemas import Capabilities, Source, SourceStatus, UpstreamAccount
from findline.tables import OAuthStateRow, SourceRow


def build_source(
    context: AppContext,
    definition: SourceDefinition,
    status: SourceStatus = SourceStatus.NOT_CONNECTED,
    account: UpstreamAccount | None = None,
    token_ref: UUID | None = None,
) -> Source:
    is_available = definition.id in context.providers
    return Source(
        id=definition.id,
        kind=definition.kind,
        site=definition.site,
        name=definition.name,
        available=is_available,
        capabilities=Capabilities(live_import=is_available, live_logging=is_available),
        connect_method=definition.connect_method,
        status=status,
        account=account,
        token_ref=str(token_ref) if token_ref else None,
    )


async def load_sources(context: AppContext, user_id: UUID) -> list[Source]:
    async with context.pool.connect() as database:
        result = await database.execute(select(SourceRow).where(SourceRow.user_id == user_id))
        rows = {row["source_id"]: row for row in result.mappings()}

    sources = []
    for definition in SOURCE_DEFINITIONS:
        row = rows.get(definition.id)
        if row is None:
            sources.append(build_source(context, definition))
            continue
        is_usable = decrypt_credentials(context, row["encrypted_credentials"]) is not None
        status = SourceStatus.CONNECTED if is_usable else SourceStatus.ERROR
        account = UpstreamAccount(id=row["account_id"], username=row["username"])
        sources.append(build_source(context, definition, status, account, row["token_ref"]))
    return sources


async def save_source(
    context: AppContext, user_id: UUID, definition: SourceDefinition, sign_in: SignInResult
) -> Source:
    token_ref = uuid4()
    values = {
        "token_ref": token_ref,
        "account_id": sign_in.account.id,
        "username": sign_in.account.username,
        "encrypted_credentials": context.keyring.encrypt_values(sign_in.credentials),
    }
    async with context.pool.begin() as database:
        await database.execute(
            insert(SourceRow)
            .values(user_id=user_id, source_id=definition.id, **values)
            .on_conflict_do_update(
                index_elements=[SourceRow.user_id, SourceRow.source_id], set_=values
            )
        )
    return build_source(context, definition, SourceStatus.CONNECTED, sign_in.account, token_ref)


async def delete_source(context: AppContext, user_id: UUID, source_id: str) -> None:
    """Keeps the log records, so that a log is not posted again after a reconnection."""
    async with context.pool.begin() as database:
        for table in (SourceRow, OAuthStateRow):
            await database.execute(
                delete(table).where(table.user_id == user_id, table.source_id == source_id)
            )
