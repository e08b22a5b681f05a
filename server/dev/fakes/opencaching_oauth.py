"""OKAPI's OAuth 1.0a. oauthlib verifies the signatures that Authlib made."""

import secrets
import time
from dataclasses import dataclass
from urllib.parse import urlencode

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse
from oauthlib.oauth1.rfc5849 import Client, signature

from dev.fakes.consent import (
    ConsentForm,
    redirect_to_callback,
    render_consent_page,
    require_valid_login,
)
from dev.fakes.state import EarlyResponse, FakeState, Grant, State
from dev.logins import get_opencaching_keys
from findline.sources.schemas import OpenCachingSite

MAX_CLOCK_SKEW_SECONDS = 300

router = APIRouter(prefix="/opencaching/{site}/okapi/services/oauth")


@dataclass(frozen=True)
class SignedCall:
    site: OpenCachingSite
    grant: Grant
    parameters: dict[str, str]


def get_source_id(site: OpenCachingSite) -> str:
    return f"openCaching:{site}"


def build_error(status: int, message: str, *reasons: str, parameter: str = "") -> EarlyResponse:
    error = {"developer_message": message, "reason_stack": reasons, "status": status}
    if parameter:
        error["parameter"] = parameter
    return EarlyResponse(JSONResponse({"error": error}, status))


def build_oauth_error(status: int, reason: str) -> EarlyResponse:
    return build_error(status, f"OAuth failed: {reason}.", "invalid_oauth_request", reason)


async def verify_signature(
    request: Request, state: FakeState, site: OpenCachingSite, token_purpose: str | None
) -> SignedCall:
    """token_purpose is None for a call that only the consumer signs."""
    pairs = signature.collect_parameters(
        request.url.query,
        (await request.body()).decode(),
        {"Authorization": request.headers.get("authorization")},
        exclude_oauth_signature=False,
    )
    parameters = dict(pairs)
    consumer_key, consumer_secret = get_opencaching_keys(site)
    if parameters.get("oauth_consumer_key") != consumer_key:
        raise build_oauth_error(401, "invalid_consumer")

    grant: Grant | None = Grant(get_source_id(site), "consumer")
    if token_purpose:
        grant = state.find_grant(parameters.get("oauth_token"), get_source_id(site), token_purpose)
    if grant is None:
        raise build_oauth_error(401, "invalid_token")

    base_string = signature.signature_base_string(
        request.method,
        signature.base_string_uri(str(request.url)),
        signature.normalize_parameters([pair for pair in pairs if pair[0] != "oauth_signature"]),
    )
    signer = Client(consumer_key, consumer_secret, resource_owner_secret=grant.secret)
    if parameters.get("oauth_signature") != signature.sign_hmac_sha1_with_client(
        base_string, signer
    ):
        raise build_oauth_error(401, "invalid_signature")
    if abs(time.time() - int(parameters["oauth_timestamp"])) > MAX_CLOCK_SKEW_SECONDS:
        raise build_oauth_error(400, "invalid_timestamp")
    if parameters["oauth_nonce"] in state.used_nonces:
        raise build_oauth_error(400, "nonce_already_used")
    state.used_nonces.add(parameters["oauth_nonce"])
    return SignedCall(site, grant, parameters)


def issue_token(state: FakeState, grant: Grant, **extra_values: str) -> Response:
    grant.secret = secrets.token_hex(16)
    values = {"oauth_token": state.issue_grant(grant), "oauth_token_secret": grant.secret}
    return PlainTextResponse(urlencode(values | extra_values))


def find_request_token(state: FakeState, site: OpenCachingSite, oauth_token: str) -> Grant:
    grant = state.find_grant(oauth_token, get_source_id(site), "request")
    if grant is None:
        raise EarlyResponse(PlainTextResponse("This request has expired.", 400))
    return grant


@router.api_route("/request_token", methods=["GET", "POST"])
async def issue_request_token(request: Request, state: State, site: OpenCachingSite) -> Response:
    call = await verify_signature(request, state, site, None)
    if "oauth_callback" not in call.parameters:
        raise build_error(
            400, "Missing parameter.", "missing_parameter", parameter="oauth_callback"
        )
    details = {"callback": call.parameters["oauth_callback"], "verifier": secrets.token_hex(4)}
    grant = Grant(get_source_id(site), "request", details=details)
    return issue_token(state, grant, oauth_callback_confirmed="true")


@router.get("/authorize")
async def show_consent(state: State, site: OpenCachingSite, oauth_token: str) -> Response:
    find_request_token(state, site, oauth_token)
    return render_consent_page(f"Opencaching ({site})")


@router.post("/authorize")
async def submit_consent(
    state: State, site: OpenCachingSite, oauth_token: str, consent: ConsentForm
) -> Response:
    grant = find_request_token(state, site, oauth_token)
    if consent.decision == "deny":
        outcome = {"error": "access_denied"}
    else:
        require_valid_login(f"Opencaching ({site})", consent)
        grant.username = consent.username
        outcome = {"oauth_verifier": grant.details["verifier"]}
    return redirect_to_callback(grant.details["callback"], oauth_token=oauth_token, **outcome)


@router.api_route("/access_token", methods=["GET", "POST"])
async def issue_access_token(request: Request, state: State, site: OpenCachingSite) -> Response:
    call = await verify_signature(request, state, site, "request")
    is_verified = call.parameters.get("oauth_verifier") == call.grant.details["verifier"]
    if not call.grant.username or not is_verified:
        raise build_oauth_error(401, "invalid_token")
    del state.grants[call.parameters["oauth_token"]]
    return issue_token(state, Grant(get_source_id(site), "access", call.grant.username))
