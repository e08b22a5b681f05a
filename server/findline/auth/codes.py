"""Issues and checks sign-in codes. Nothing here reads whether an account exists."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from findline.auth.mail import send_code_email
from findline.auth.schemas import Session
from findline.auth.sessions import create_session
from findline.context import AppContext
from findline.errors import ApiError, ErrorCode
from findline.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits
from findline.tables import SignInCodeRow

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5
CODES_PER_HOUR = 5
CODES_PER_DAY = 10
HOUR = timedelta(hours=1)


async def issue_code(context: AppContext, email: str, client_key: str) -> None:
    """Emails a new code, which replaces the previous code for that address."""
    client_limit = RateLimit(
        "client-code", client_key, context.settings.client_codes_per_hour, HOUR
    )
    address_limits = (
        RateLimit("address-resend", email, 1, RESEND_INTERVAL),
        RateLimit("address-hour", email, CODES_PER_HOUR, HOUR),
        RateLimit("address-day", email, CODES_PER_DAY, timedelta(days=1)),
    )
    await consume_rate_limits(context, client_limit, *address_limits)

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await send_code_email(context.settings.smtp, email, code, CODE_LIFETIME)
    except ApiError:
        # No code is stored, so the refund grants no guesses, and an outage locks nobody out.
        await refund_rate_limits(context, *address_limits)
        raise

    values = {
        "code_hash": context.keyring.compute_hash("code", email, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    async with context.pool.begin() as database:
        await database.execute(
            insert(SignInCodeRow)
            .values(email_hash=context.keyring.compute_hash("email", email), **values)
            .on_conflict_do_update(index_elements=[SignInCodeRow.email_hash], set_=values)
        )


async def redeem_code(context: AppContext, email: str, code: str, client_key: str) -> Session:
    """Exchanges the code for a session in one transaction, so that a failure uses up no code."""
    await consume_rate_limits(
        context,
        RateLimit("client-guess", client_key, context.settings.client_guesses_per_hour, HOUR),
    )

    is_this_row = SignInCodeRow.email_hash == context.keyring.compute_hash("email", email)
    code_hash = context.keyring.compute_hash("code", email, code)
    async with context.pool.begin() as database:
        # The UPDATE locks the row until the commit, so concurrent guesses are counted in turn.
        result = await database.execute(
            update(SignInCodeRow)
            .where(is_this_row, SignInCodeRow.expires_at > func.now())
            .values(attempt_count=SignInCodeRow.attempt_count + 1)
            .returning(SignInCodeRow.attempt_count, SignInCodeRow.code_hash)
        )
        row = result.first()
        is_usable = row is not None and row.attempt_count <= MAX_ATTEMPT_COUNT
        if row is not None and is_usable and hmac.compare_digest(row.code_hash, code_hash):
            await database.execute(delete(SignInCodeRow).where(is_this_row))
            return await create_session(context, database, email)

    # Raised after the commit, which keeps the incremented attempt_count.
    raise ApiError(ErrorCode.CODE_INVALID if is_usable else ErrorCode.CODE_EXPIRED)
