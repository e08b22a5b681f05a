"""Configuration, read from the environment and from .env."""

import base64
from ipaddress import ip_address
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from findline.sources.schemas import OpenCachingSite

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SYMBOL_COUNT = 12


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SYMBOL_COUNT:
        raise ValueError(
            f"must be random, with at least {MIN_SECRET_LENGTH} characters "
            f"of which {MIN_DISTINCT_SYMBOL_COUNT} are distinct"
        )
    return secret


def validate_encryption_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    if len(set(base64.urlsafe_b64decode(key.get_secret_value()))) < MIN_DISTINCT_SYMBOL_COUNT:
        raise ValueError("must be a random key from Fernet.generate_key()")
    return key


def is_private_host(host: str) -> bool:
    try:
        return not ip_address(host).is_global
    except ValueError:
        return "." not in host or host.endswith(".local")


def validate_url(url: str) -> str:
    parts = urlsplit(url)
    host = parts.hostname or ""
    if not host or not (
        parts.scheme == "https" or (parts.scheme == "http" and is_private_host(host))
    ):
        raise ValueError(f"must be an https URL, or http on a private host, got {url}")
    return url.rstrip("/")


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


Url = Annotated[str, AfterValidator(validate_url)]
EncryptionKey = Annotated[SecretStr, AfterValidator(validate_encryption_key)]
CommaSeparated = BeforeValidator(split_commas)


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str

    @model_validator(mode="after")
    def validate_login(self) -> Self:
        if not f"{self.username}{self.password.get_secret_value()}".isascii():
            raise ValueError("username and password must be ASCII, which smtplib requires")
        if self.username and self.security == "none" and not is_private_host(self.host):
            raise ValueError(f"security must be starttls or tls to log in to {self.host}")
        return self


class GcLiveSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    api_url: Url = "https://api.groundspeak.com/v1"
    authorize_url: Url = "https://www.geocaching.com/oauth/authorize.aspx"
    token_url: Url = "https://oauth.geocaching.com/token"


class GcAustraliaSettings(BaseModel):
    consumer_key: SecretStr
    api_url: Url = "https://geocaching.com.au/api/services"


class OpenCachingSettings(BaseModel):
    consumer_key: str
    consumer_secret: SecretStr
    api_url: Url | None = None
    """None selects the site's public OKAPI address."""


class DatabaseSettings(BaseSettings):
    """The part of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_nested_delimiter="__",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    public_url: Url
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    encryption_keys: Annotated[list[EncryptionKey], NoDecode, CommaSeparated, Field(min_length=1)]
    smtp: SmtpSettings

    gc_live: GcLiveSettings | None = None
    gc_australia: GcAustraliaSettings | None = None
    opencaching: dict[OpenCachingSite, OpenCachingSettings] = {}

    return_urls: Annotated[list[str], NoDecode, CommaSeparated] = ["findline://connect"]
    cors_origins: Annotated[list[str], NoDecode, CommaSeparated] = []
    session_lifetime_days: int = Field(default=180, ge=1)
    client_codes_per_hour: int = Field(default=30, ge=1)
    client_guesses_per_hour: int = Field(default=100, ge=1)
    upstream_timeout_seconds: float = Field(default=12, gt=0, le=30)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
