"""The settings that point the server at the fake listing services and the mail catcher."""

import json
import secrets
from typing import Any

from cryptography.fernet import Fernet

from dev import logins
from dev.databases import SERVER_DIRECTORY
from findline.sources.schemas import OpenCachingSite

SECRETS_PATH = SERVER_DIRECTORY / ".dev-secrets.json"


def generate_secrets() -> dict[str, str]:
    return {
        "secret_key": secrets.token_urlsafe(48),
        "encryption_keys": Fernet.generate_key().decode(),
    }


def load_secrets() -> dict[str, str]:
    """Keeps the secrets in a file, so that sessions survive a restart."""
    if not SECRETS_PATH.exists():
        SECRETS_PATH.touch(mode=0o600)
        SECRETS_PATH.write_text(json.dumps(generate_secrets()))
    stored_secrets: dict[str, str] = json.loads(SECRETS_PATH.read_text())
    return stored_secrets


def build_setting_values(
    database_url: str, public_url: str, fakes_url: str, smtp_port: int
) -> dict[str, Any]:
    """Returns keyword arguments for Settings, without the secrets."""
    opencaching = {}
    for site in OpenCachingSite:
        consumer_key, consumer_secret = logins.get_opencaching_keys(site)
        opencaching[site] = {
            "consumer_key": consumer_key,
            "consumer_secret": consumer_secret,
            "api_url": f"{fakes_url}/opencaching/{site}/okapi",
        }
    return {
        "database_url": database_url,
        "public_url": public_url,
        "smtp": {
            "host": "localhost",
            "port": smtp_port,
            "security": "none",
            "username": None,
            "sender": "Findline <sign-in@findline.example>",
        },
        "gc_live": {
            "client_id": logins.GC_LIVE_CLIENT_ID,
            "client_secret": logins.GC_LIVE_CLIENT_SECRET,
            "api_url": f"{fakes_url}/gc-live/v1",
            "authorize_url": f"{fakes_url}/gc-live/oauth/authorize",
            "token_url": f"{fakes_url}/gc-live/oauth/token",
        },
        "gc_australia": {
            "consumer_key": logins.GC_AUSTRALIA_CONSUMER_KEY,
            "api_url": f"{fakes_url}/gc-australia",
        },
        "opencaching": opencaching,
    }
