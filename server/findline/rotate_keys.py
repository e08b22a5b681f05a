"""Re-encrypts the stored upstream credentials with the first of ENCRYPTION_KEYS."""

import asyncio

from sqlalchemy import select, update

from findline.database import DatabasePool
from findline.keyring import Keyring
from findline.settings import Settings
from findline.tables import SourceRow


async def rotate_credentials(pool: DatabasePool, keyring: Keyring) -> int:
    """Returns the number of rewritten rows. Safe while servers run: each row is locked in turn."""
    async with pool.connect() as database:
        token_refs = (await database.scalars(select(SourceRow.token_ref))).all()

    row_count = 0
    for token_ref in token_refs:
        is_this_row = SourceRow.token_ref == token_ref
        async with pool.begin() as database:
            ciphertext = await database.scalar(
                select(SourceRow.encrypted_credentials).where(is_this_row).with_for_update()
            )
            if ciphertext is not None:
                await database.execute(
                    update(SourceRow)
                    .where(is_this_row)
                    .values(encrypted_credentials=keyring.rotate_ciphertext(ciphertext))
                )
                row_count += 1
    return row_count


async def main() -> None:
    settings = Settings()
    pool = DatabasePool(settings)
    row_count = await rotate_credentials(pool, Keyring(settings))
    await pool.engine.dispose()
    print(f"Re-encrypted the credentials of {row_count} sources.")


if __name__ == "__main__":
    asyncio.run(main())
