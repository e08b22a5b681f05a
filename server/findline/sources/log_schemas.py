import re
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from findline.api_model import ApiModel, Password

CACHE_CODE_PATTERN = "[A-Z0-9]{3,12}"


class LogType(StrEnum):
    FOUND = "found"
    DID_NOT_FIND = "didNotFind"
    NOTE = "note"


class LogContent(ApiModel):
    """The part of a log that is published, and that the idempotency record keeps."""

    cache_code: str = Field(pattern=f"^{CACHE_CODE_PATTERN}$")
    type: LogType
    logged_at: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)
    )
    """With the offset where the log was written, as in 2026-05-02T14:30:00+02:00."""
    text: str = Field(max_length=20_000)
    favourite: bool
    """Ignored unless type is found."""

    @field_validator("logged_at", mode="before")
    @classmethod
    def reject_timestamp(cls, value: object) -> object:
        """pydantic reads a number as UTC, which loses the offset and so the user's day."""
        if not re.match(r"\d{4}-", str(value)):
            raise ValueError("must be an ISO 8601 time with an offset")
        return value

    @property
    def awards_favourite(self) -> bool:
        return self.favourite and self.type is LogType.FOUND


class LogRequest(LogContent):
    id: UUID
    """The idempotency key: the same on every attempt at this log."""
    account_id: str = Field(min_length=1, max_length=200)
    """Source.account.id when the log was written."""
    password: Password | None = None
    """The cache's log password, when it requires one."""

    def get_content(self) -> LogContent:
        return LogContent(**self.model_dump(include=set(LogContent.model_fields)))


class LogReceipt(ApiModel):
    id: UUID
    remote_id: str
    matches_request: bool
    """False when an earlier attempt was posted, and this request's content differs from it."""
