from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from findline.auth import codes, sessions
from findline.auth.schemas import CodeRequest, CodeSent, Session, VerifyRequest
from findline.auth.sessions import CurrentUserId, SessionId
from findline.context import Context

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_client_key(request: Request) -> str:
    """Returns the IP address, or for IPv6 the /64 network, which one subscriber holds whole."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientKey = Annotated[str, Depends(get_client_key)]


@router.post("/code", status_code=202)
async def request_code(context: Context, client_key: ClientKey, body: CodeRequest) -> CodeSent:
    """Emails a six-digit code. Errors: rateLimited, mailUnavailable."""
    await codes.issue_code(context, body.email, client_key)
    return CodeSent(
        expires_in_seconds=codes.CODE_LIFETIME.seconds,
        resend_after_seconds=codes.RESEND_INTERVAL.seconds,
    )


@router.post("/verify")
async def verify_code(context: Context, client_key: ClientKey, body: VerifyRequest) -> Session:
    """Exchanges a code for a session.

    Errors: codeInvalid, codeExpired (also when used, or after five wrong tries), rateLimited.
    """
    return await codes.redeem_code(context, body.email, body.code, client_key)


@router.delete("/session", status_code=204)
async def sign_out(context: Context, session_id: SessionId) -> None:
    """Revokes this session token. The user's sources stay connected."""
    await sessions.delete_session(context, session_id)


@router.delete("/account", status_code=204)
async def delete_account(context: Context, user_id: CurrentUserId) -> None:
    """Deletes the account with its sessions, upstream tokens and log records."""
    await sessions.delete_user(context, user_id)
