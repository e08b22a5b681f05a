import asyncio
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

from fastapi import Depends, Request

from findline.database import DatabasePool
from findline.keyring import Keyring
from findline.providers.protocol import Provider
from findline.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What a process shares between requests. It holds nothing about any user."""

    settings: Settings
    pool: DatabasePool
    keyring: Keyring
    providers: dict[str, Provider]
    """By source id; a service without keys is absent."""

    @cached_property
    def refresh_semaphore(self) -> asyncio.Semaphore:
        """A token refresh holds a database connection, so a slow service must not get them all."""
        return asyncio.Semaphore(max(1, self.settings.database_pool_size // 2))


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
