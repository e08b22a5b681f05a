import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from findline import health
from findline.auth import routes as auth_routes
from findline.cleanup import delete_expired_rows
from findline.context import AppContext
from findline.database import DatabasePool
from findline.error_handlers import ERROR_RESPONSES, add_error_handlers
from findline.keyring import Keyring
from findline.logging_config import configure_logging
from findline.middleware import AccessLogMiddleware, BodyLimitMiddleware
from findline.providers.http_client import HttpClient
from findline.providers.registry import create_providers
from findline.settings import Settings
from findline.sources import routes as source_routes

CLEANUP_INTERVAL_MINUTES = 15
# One page of caches allocates several times the default of 700 objects, none of them in cycles.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    pool = DatabasePool(settings)
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(delete_expired_rows, "interval", [pool], minutes=CLEANUP_INTERVAL_MINUTES)
    async with aclosing(HttpClient()) as http_client:
        providers = create_providers(settings, http_client)
        app.state.context = AppContext(settings, pool, Keyring(settings), providers)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            await pool.engine.dispose()


def create_api() -> FastAPI:
    """Returns the routes without configuration, which is enough to describe them."""
    app = FastAPI(
        title="Findline",
        version="1.0.0",
        lifespan=manage_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # These pages load their scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
    )
    app.include_router(health.router)
    app.include_router(auth_routes.router)
    app.include_router(source_routes.router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Reads settings from the environment when none are given, as `uvicorn --factory` does."""
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = create_api()
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "DELETE"],
            allow_headers=["Authorization"],
            expose_headers=["Retry-After"],
        )
    app.add_middleware(AccessLogMiddleware)
    return app
