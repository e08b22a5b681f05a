from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, EmailStr, Field

from findline.api_model import ApiModel


def normalise_address(address: str) -> str:
    """Returns the lower-case ASCII form, which every SMTP server accepts."""
    ascii_address = validate_email(address, check_deliverability=False).ascii_email
    # A mail header would decode "=?…?=" into other text.
    if ascii_address is None or "=?" in ascii_address:
        raise ValueError("the part before the @ must be plain ASCII")
    return ascii_address.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalise_address)]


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
