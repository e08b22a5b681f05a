from dataclasses import dataclass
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


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
