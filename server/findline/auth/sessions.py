"""Session tokens: a signed JWT that is valid only while its row exists."""

import time
from datetime import timedelta
from functools import lru_cache
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from findline.auth.schemas import Session
from findline.context import AppContext, Context
from findline.errors import ApiError, ErrorCode
from findline.tables import SessionRow, UserRow

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096

bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)


async def create_session(context: AppContext, database: AsyncConnection, email: str) -> Session:
    """Also creates the account on the address's first sign-in."""
    session_id = uuid4()
    lifetime = timedelta(days=context.settings.session_lifetime_days)
    users = await database.execute(
        insert(UserRow)
        .values(id=uuid4(), email=email)
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow.id)
    )
    user_id = users.scalar_one()
    result = await database.execute(
        insert(SessionRow)
        .values(id=session_id, user_id=user_id, expires_at=func.now() + lifetime)
        .returning(SessionRow.expires_at)
    )
    expires_at = result.scalar_one()
    claims = {"jti": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, context.keyring.session_signing_key, ALGORITHM)
    return Session(session_token=token, expires_at=expires_at, user_id=user_id, email=email)


async def delete_session(context: AppContext, session_id: UUID) -> None:
    async with context.pool.begin() as database:
        await database.execute(delete(SessionRow).where(SessionRow.id == session_id))


async def delete_user(context: AppContext, user_id: UUID) -> None:
    """Foreign keys cascade to the user's sessions, sources, OAuth states and log records."""
    async with context.pool.begin() as database:
        await database.execute(delete(UserRow).where(UserRow.id == user_id))


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, signing_key: str) -> tuple[UUID, int]:
    """Returns the session id and the expiry in Unix seconds. A cached result can have expired."""
    claims = jwt.decode(token, signing_key, [ALGORITHM], options={"require": ["exp", "jti"]})
    return UUID(claims["jti"]), int(claims["exp"])


async def decode_session_id(
    context: Context,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    """Checks the signature and the expiry. The caller must check that the row still exists."""
    if bearer is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    try:
        session_id, expiry = verify_token(bearer.credentials, context.keyring.session_signing_key)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.SESSION_EXPIRED) from error
    if expiry <= time.time():
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    return session_id


SessionId = Annotated[UUID, Depends(decode_session_id)]


async def get_user_id(context: Context, session_id: SessionId) -> UUID:
    async with context.pool.connect() as database:
        user_id = await database.scalar(
            select(SessionRow.user_id).where(SessionRow.id == session_id)
        )
    if user_id is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    return user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]
