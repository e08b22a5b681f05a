"""The database schema. Every expiry is compared with PostgreSQL's clock, not a process's."""

from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class SessionRow(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class SourceRow(Base):
    __tablename__ = "sources"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    source_id: Mapped[str] = mapped_column(primary_key=True)
    # Changes with each connection and stays the same through token refreshes.
    token_ref: Mapped[UUID] = mapped_column(unique=True)
    account_id: Mapped[str]
    username: Mapped[str]
    # Null once the service has revoked the connection.
    encrypted_credentials: Mapped[bytes | None]


class OAuthStateRow(Base):
    __tablename__ = "oauth_states"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    source_id: Mapped[str]
    return_url: Mapped[str]
    encrypted_secrets: Mapped[bytes]
    # Both are null until the service calls back.
    encrypted_grant: Mapped[bytes | None]
    completion_code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class LogSubmissionRow(Base):
    """The idempotency record of one log."""

    __tablename__ = "log_submissions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    log_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[str]
    account_id: Mapped[str]
    cache_code: Mapped[str]
    # The LogContent of the latest attempt, as JSON.
    payload: Mapped[str]
    attempt_id: Mapped[UUID]
    is_in_flight: Mapped[bool]
    # Until this time the latest attempt can still take effect upstream, so it is not repeated.
    lease_expires_at: Mapped[datetime]
    # Null until the log is known to exist upstream.
    remote_id: Mapped[str | None]
    created_at: Mapped[CreatedAt]
