"""Connects a source, by password or by OAuth.

The OAuth callback only records the service's grant and hands the browser a one-time code. The
grant is exchanged when the user who started the flow presents that code, so a forwarded
authorisation link cannot attach its recipient's upstream account to the sender.
"""

import secrets
from datetime import timedelta
from uuid import UUID

from authlib.common.urls import add_params_to_uri
from cryptography.fernet import InvalidToken
from sqlalchemy import delete, func, insert, select, update

from findline.context import AppContext
from findline.errors import ApiError, ErrorCode
from findline.providers.protocol import OAuthSignIn, PasswordSignIn
from findline.providers.transport import limit_upstream_time
from findline.rate_limits import RateLimit, consume_rate_limits
from findline.sources.catalog import SourceDefinition
from findline.sources.connections import get_provider
from findline.sources.schemas import PasswordConnectRequest, Source, SourceKind
from findline.sources.store import save_source
from findline.tables import OAuthStateRow

STATE_LIFETIME = timedelta(minutes=15)
CONNECT_ATTEMPTS_PER_HOUR = 30


def build_method_error(definition: SourceDefinition) -> ApiError:
    message = f"method must be {definition.connect_method} for {definition.id}"
    return ApiError(ErrorCode.INVALID_REQUEST, message)


def get_oauth_provider(context: AppContext, definition: SourceDefinition) -> OAuthSignIn:
    provider = get_provider(context, definition.id)
    if not isinstance(provider, OAuthSignIn):
        raise build_method_error(definition)
    return provider


async def consume_connect_attempt(context: AppContext, user_id: UUID) -> None:
    """Keeps this server from being used to guess passwords at a listing service."""
    limit = RateLimit("connect", str(user_id), CONNECT_ATTEMPTS_PER_HOUR, timedelta(hours=1))
    await consume_rate_limits(context, limit)


async def connect_with_password(
    context: AppContext, user_id: UUID, definition: SourceDefinition, body: PasswordConnectRequest
) -> Source:
    provider = get_provider(context, definition.id)
    if not isinstance(provider, PasswordSignIn):
        raise build_method_error(definition)
    await consume_connect_attempt(context, user_id)
    async with limit_upstream_time(context.settings.upstream_timeout_seconds):
        sign_in = await provider.sign_in(body.username, body.password.get_secret_value())
    return await save_source(context, user_id, definition, sign_in)


async def start_oauth(
    context: AppContext, user_id: UUID, definition: SourceDefinition, return_url: str
) -> str:
    """Returns the URL of the service's consent page."""
    provider = get_oauth_provider(context, definition)
    if return_url not in context.settings.return_urls:
        raise ApiError(ErrorCode.INVALID_REQUEST, "returnUrl must be one of RETURN_URLS")
    await consume_connect_attempt(context, user_id)

    async with limit_upstream_time(context.settings.upstream_timeout_seconds):
        start = await provider.start_authorization()
    async with context.pool.begin() as database:
        await database.execute(
            insert(OAuthStateRow).values(
                state_hash=context.keyring.compute_hash("state", definition.kind, start.state),
                user_id=user_id,
                source_id=definition.id,
                return_url=return_url,
                encrypted_secrets=context.keyring.encrypt_values(start.secrets),
                expires_at=func.now() + STATE_LIFETIME,
            )
        )
    return start.url


async def record_callback(
    context: AppContext, kind: SourceKind, state: str, grant: str | None
) -> str:
    """Returns the URL that leads the browser back to the app. grant is None after a denial."""
    is_this_row = OAuthStateRow.state_hash == context.keyring.compute_hash("state", kind, state)
    is_pending = (OAuthStateRow.expires_at > func.now()) & OAuthStateRow.encrypted_grant.is_(None)
    async with context.pool.begin() as database:
        result = await database.execute(
            select(OAuthStateRow.return_url, is_pending.label("is_pending"))
            .where(is_this_row)
            .with_for_update()
        )
        row = result.first()
        if row is None:
            raise ApiError(ErrorCode.AUTHORIZATION_EXPIRED)

        if not row.is_pending:
            outcome = {"error": "expired"}
        elif not grant:
            outcome = {"error": "denied"}
            await database.execute(delete(OAuthStateRow).where(is_this_row))
        else:
            code = secrets.token_urlsafe(32)
            outcome = {"code": code}
            await database.execute(
                update(OAuthStateRow)
                .where(is_this_row)
                .values(
                    encrypted_grant=context.keyring.encrypt_values({"grant": grant}),
                    completion_code_hash=context.keyring.compute_hash("completion", code),
                )
            )
    url: str = add_params_to_uri(row.return_url, outcome)
    return url


async def finish_oauth(
    context: AppContext, user_id: UUID, definition: SourceDefinition, code: str
) -> Source:
    provider = get_oauth_provider(context, definition)
    code_hash = context.keyring.compute_hash("completion", code)
    async with context.pool.begin() as database:
        result = await database.execute(
            delete(OAuthStateRow)
            .where(
                OAuthStateRow.completion_code_hash == code_hash,
                OAuthStateRow.user_id == user_id,
                OAuthStateRow.source_id == definition.id,
                OAuthStateRow.expires_at > func.now(),
            )
            .returning(OAuthStateRow.encrypted_secrets, OAuthStateRow.encrypted_grant)
        )
        row = result.first()
    if row is None:
        raise ApiError(ErrorCode.AUTHORIZATION_EXPIRED)

    try:
        flow_secrets = context.keyring.decrypt_values(row.encrypted_secrets)
        grant = context.keyring.decrypt_values(row.encrypted_grant)["grant"]
    except InvalidToken as error:  # ENCRYPTION_KEYS changed during the flow.
        raise ApiError(ErrorCode.AUTHORIZATION_EXPIRED) from error
    async with limit_upstream_time(context.settings.upstream_timeout_seconds):
        sign_in = await provider.finish_authorization(flow_secrets, grant)
    return await save_source(context, user_id, definition, sign_in)
