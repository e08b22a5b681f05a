"""All the fake services in one app, with the routes that control them."""

from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request, Response
from fastapi.exceptions import RequestValidationError

from dev.fakes import gc_australia, gc_live, gc_live_oauth, opencaching, opencaching_oauth
from dev.fakes.state import Behaviour, EarlyResponse, FakeState, ReceivedLog, State

router = APIRouter(prefix="/control")


@router.get("/logs")
async def list_logs(state: State) -> list[ReceivedLog]:
    return state.logs


@router.put("/behaviour")
async def set_behaviour(state: State, behaviour: Behaviour) -> Behaviour:
    state.behaviour = behaviour
    return behaviour


@router.post("/revoke", status_code=204)
async def revoke_tokens(
    state: State, source_id: Annotated[str | None, Query(alias="sourceId")] = None
) -> None:
    state.grants = {
        value: grant
        for value, grant in state.grants.items()
        if source_id not in (None, grant.source_id)
    }


@router.post("/reset", status_code=204)
async def reset_state(state: State) -> None:
    state.reset_all()


def create_fake_app(state: FakeState, server_url: str) -> FastAPI:
    """server_url is the Findline server's PUBLIC_URL, whose callback is registered."""
    app = FastAPI(openapi_url=None, redirect_slashes=False)
    app.state.fake_state = state
    app.state.gc_live_redirect_uri = f"{server_url}/sources/gcLive/callback"
    app.include_router(router)
    for module in (gc_live_oauth, gc_live, gc_australia, opencaching_oauth, opencaching):
        app.include_router(module.router)

    @app.exception_handler(EarlyResponse)
    async def send_early_response(request: Request, error: EarlyResponse) -> Response:
        return error.response

    @app.exception_handler(RequestValidationError)
    async def refuse_invalid_input(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        return gc_live.build_error(400, f"{first_error['loc'][-1]}: {first_error['msg']}").response

    return app
