import hmac
import json

from cryptography.fernet import Fernet, MultiFernet

from findline.settings import Settings


class Keyring:
    """Keyed hashing with SECRET_KEY, and encryption with the first of ENCRYPTION_KEYS."""

    def __init__(self, settings: Settings) -> None:
        self._secret_key = settings.secret_key.get_secret_value().encode()
        self._fernet = MultiFernet(
            [Fernet(key.get_secret_value()) for key in settings.encryption_keys]
        )
        self.session_signing_key = self.compute_hash("session-signing-key")

    def compute_hash(self, purpose: str, *values: str) -> str:
        message = json.dumps([purpose, *values]).encode()
        return hmac.new(self._secret_key, message, "sha256").hexdigest()

    def encrypt_values(self, values: dict[str, str]) -> bytes:
        return self._fernet.encrypt(json.dumps(values).encode())

    def decrypt_values(self, ciphertext: bytes) -> dict[str, str]:
        """Raises cryptography.fernet.InvalidToken when no configured key fits."""
        values: dict[str, str] = json.loads(self._fernet.decrypt(ciphertext))
        return values

    def rotate_ciphertext(self, ciphertext: bytes) -> bytes:
        return self._fernet.rotate(ciphertext)
