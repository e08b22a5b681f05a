"""OAuth 2 with PKCE, and authorised requests to the Groundspeak API."""

import time
from typing import Any

from authlib.common.security import generate_token
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from findline.errors import ApiError, ErrorCode
from findline.providers.gc_live.responses import ERROR, TOKEN
from findline.providers.http_client import HttpClient, UpstreamResponse
from findline.providers.protocol import AuthorizationStart, Connection, Credentials
from findline.providers.transport import (
    parse_body,
    parse_optional_body,
    report_upstream_fault,
    send_request,
)
from findline.settings import GcLiveSettings

EXPIRY_LEEWAY_SECONDS = 60
CODE_VERIFIER_LENGTH = 64


def get_error_message(response: UpstreamResponse) -> str | None:
    body = parse_optional_body(response, ERROR.decode)
    return (body.error_message or body.error) if body else None


class GcLiveClient:
    """Uses Authlib's building blocks, because its OAuth2Client holds one user's token, and takes
    this service's refusals for tokens."""

    def __init__(
        self, settings: GcLiveSettings, http_client: HttpClient, callback_url: str
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._callback_url = callback_url

    def build_authorization(self) -> AuthorizationStart:
        state = generate_token()
        code_verifier = generate_token(CODE_VERIFIER_LENGTH)
        url = prepare_grant_uri(
            self._settings.authorize_url,
            self._settings.client_id,
            response_type="code",
            redirect_uri=self._callback_url,
            scope="*",
            state=state,
            code_challenge=create_s256_code_challenge(code_verifier),
            code_challenge_method="S256",
        )
        return AuthorizationStart(url, state, {"code_verifier": code_verifier})

    async def exchange_code(self, code: str, code_verifier: str) -> Credentials:
        form = {"grant_type": "authorization_code", "code": code, "code_verifier": code_verifier}
        tokens = await self._request_tokens(form)
        if tokens is None:
            raise ApiError(ErrorCode.AUTHORIZATION_EXPIRED)
        return tokens

    async def call_api(
        self, connection: Connection, method: str, path: str, **options: Any
    ) -> UpstreamResponse:
        """Refreshes an expired access token first, and once more after a 401."""
        if int(connection.credentials["expires_at"]) - EXPIRY_LEEWAY_SECONDS < time.time():
            await connection.refresh_credentials(self._refresh_tokens)
        response = await self.send_with_token(connection.credentials, method, path, **options)
        if response.status_code == 401:
            await connection.refresh_credentials(self._refresh_tokens)
            response = await self.send_with_token(connection.credentials, method, path, **options)
        if response.status_code == 401:
            raise ApiError(ErrorCode.SOURCE_REVOKED)
        return response

    async def send_with_token(
        self, credentials: Credentials, method: str, path: str, **options: Any
    ) -> UpstreamResponse:
        headers = {"Authorization": f"bearer {credentials['access_token']}"}
        url = self._settings.api_url + path
        return await send_request(self._http_client, method, url, headers=headers, **options)

    async def _refresh_tokens(self, credentials: Credentials) -> Credentials | None:
        form = {"grant_type": "refresh_token", "refresh_token": credentials["refresh_token"]}
        tokens = await self._request_tokens(form)
        return credentials | tokens if tokens else None

    async def _request_tokens(self, form: dict[str, str]) -> Credentials | None:
        """Returns None when the service refuses the grant."""
        client_fields = {
            "client_id": self._settings.client_id,
            "client_secret": self._settings.client_secret.get_secret_value(),
            # This service requires redirect_uri on a refresh too.
            "redirect_uri": self._callback_url,
        }
        response = await send_request(
            self._http_client, "POST", self._settings.token_url, data=form | client_fields
        )
        if not response.is_success:
            if get_error_message(response) == "invalid_grant":
                return None
            raise report_upstream_fault(response, "token refused; check the GC_LIVE__ settings")
        token = parse_body(response, TOKEN.decode)
        return {
            "access_token": token.access_token,
            "refresh_token": token.refresh_token,
            "expires_at": str(int(time.time()) + token.expires_in),
        }
