from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from findline.api_model import ApiModel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeSent(ApiModel):
    expires_in_seconds: int
    resend_after_seconds: int


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class Session(ApiModel):
    session_token: str
    """The bearer token for every other route."""
    expires_at: datetime
    user_id: UUID
    """Changes when the account is deleted and created again."""
    email: str
