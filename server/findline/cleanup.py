from sqlalchemy import delete, func

from findline.database import DatabasePool
from findline.tables import OAuthStateRow, RateLimitRow, SessionRow, SignInCodeRow


async def delete_expired_rows(pool: DatabasePool) -> None:
    """Idempotent, so every process runs it and none needs to be elected."""
    for table in (SignInCodeRow, SessionRow, OAuthStateRow, RateLimitRow):
        async with pool.begin() as database:
            await database.execute(delete(table).where(table.expires_at < func.now()))
