from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from findline.api_model import ApiModel
from findline.context import Context

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Answers databaseUnavailable when PostgreSQL cannot be reached."""
    async with context.pool.connect() as database:
        await database.execute(select(1))
    return Health(status="ok")
