from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncEngine

from findline.tables import OAuthStateRow, RateLimitRow, SessionRow, SignInCodeRow


async def delete_expired_rows(engine: AsyncEngine) -> None:
    """Idempotent, so every process runs it and none needs to be elected."""
    for table in (SignInCodeRow, SessionRow, OAuthStateRow, RateLimitRow):
        async with engine.begin() as database:
            await database.execute(delete(table).where(table.expires_at < func.now()))
