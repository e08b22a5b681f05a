"""Geocaching.com's OAuth 2: mandatory PKCE, an exact redirect URI and rotating refresh tokens."""

import asyncio
import base64
import hashlib
import time
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse
from pydantic import BaseModel, Field

from dev.fakes.consent import (
    ConsentForm,
    redirect_to_callback,
    render_consent_page,
    require_valid_login,
)
from dev.fakes.state import EarlyResponse, Grant, State
from dev.logins import GC_LIVE_CLIENT_ID, GC_LIVE_CLIENT_SECRET

SOURCE_ID = "gcLive"
SERVICE_NAME = "Geocaching.com"

router = APIRouter(prefix="/gc-live/oauth")


class AuthorizeQuery(BaseModel):
    client_id: str
    response_type: Literal["code"]
    scope: Literal["*"]
    redirect_uri: str
    state: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


class TokenForm(BaseModel):
    client_id: str
    client_secret: str
    grant_type: Literal["authorization_code", "refresh_token"]
    redirect_uri: str
    code: str = ""
    code_verifier: str | None = Field(default=None, min_length=43, max_length=128)
    refresh_token: str = ""


def is_registered_client(request: Request, client_id: str, redirect_uri: str) -> bool:
    return (client_id, redirect_uri) == (GC_LIVE_CLIENT_ID, request.app.state.gc_live_redirect_uri)


def require_registered_client(request: Request, query: AuthorizeQuery) -> None:
    if not is_registered_client(request, query.client_id, query.redirect_uri):
        raise EarlyResponse(PlainTextResponse("Unknown client_id or redirect_uri.", 400))


def build_token_error(reason: str) -> EarlyResponse:
    body = {"statusCode": "BadRequest", "errorMessage": reason, "errors": [{"message": reason}]}
    return EarlyResponse(JSONResponse(body, 400))


def compute_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


@router.get("/authorize")
async def show_consent(request: Request, query: Annotated[AuthorizeQuery, Query()]) -> Response:
    require_registered_client(request, query)
    return render_consent_page(SERVICE_NAME)


@router.post("/authorize")
async def submit_consent(
    request: Request, state: State, query: Annotated[AuthorizeQuery, Query()], consent: ConsentForm
) -> Response:
    require_registered_client(request, query)
    if consent.decision == "deny":
        return redirect_to_callback(query.redirect_uri, error="access_denied", state=query.state)
    require_valid_login(SERVICE_NAME, consent)
    code = state.issue_grant(
        Grant(SOURCE_ID, "code", consent.username, secret=query.code_challenge)
    )
    return redirect_to_callback(query.redirect_uri, code=code, state=query.state)


@router.post("/token")
async def issue_tokens(
    request: Request, state: State, form: Annotated[TokenForm, Form()]
) -> dict[str, Any]:
    state.call_counts[form.grant_type] += 1
    is_registered = is_registered_client(request, form.client_id, form.redirect_uri)
    if not is_registered or form.client_secret != GC_LIVE_CLIENT_SECRET:
        raise build_token_error("invalid_client")

    is_refresh = form.grant_type == "refresh_token"
    value = form.refresh_token if is_refresh else form.code
    grant = state.find_grant(value, SOURCE_ID, "refresh" if is_refresh else "code")
    if grant is None:
        raise build_token_error("invalid_grant")
    del state.grants[value]
    if not is_refresh and compute_challenge(form.code_verifier or "") != grant.secret:
        raise build_token_error("invalid_grant")

    behaviour = state.get_behaviour(SOURCE_ID)
    await asyncio.sleep(behaviour.delay_seconds)
    lifetime_seconds = behaviour.access_token_lifetime_seconds
    access_grant = Grant(SOURCE_ID, "access", grant.username, time.time() + lifetime_seconds)
    return {
        "access_token": state.issue_grant(access_grant),
        "token_type": "bearer",
        "expires_in": lifetime_seconds,
        "refresh_token": state.issue_grant(Grant(SOURCE_ID, "refresh", grant.username)),
    }
