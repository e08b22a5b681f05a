"""The test logins and keys that the fake listing services accept."""

from dataclasses import dataclass

PASSWORD = "findline-dev"
LOG_PASSWORD = "lantern"

GC_LIVE_CLIENT_ID = "dev-client"
GC_LIVE_CLIENT_SECRET = "dev-client-secret"
GC_AUSTRALIA_CONSUMER_KEY = "dev-australia-key"


@dataclass(frozen=True)
class Login:
    username: str
    user_code: str
    membership_level_id: int


LOGINS = {
    login.username: login
    for login in (
        Login("tester", "PRTEST1", 3),
        Login("basic-tester", "PRTEST2", 1),
        Login("hidden-tester", "PRHIDDEN", 0),
    )
}


def is_valid_login(username: str, password: str) -> bool:
    return username in LOGINS and password == PASSWORD


def get_opencaching_keys(site: str) -> tuple[str, str]:
    """Returns the consumer key and secret, which differ for each site as the real ones do."""
    return f"dev-{site}-key", f"dev-{site}-secret"
