"""Drives the API as the app does, and a consent page as a browser does."""

from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

import httpx2

from dev.fakes import world
from dev.fakes.opencaching import PREFIX_BY_SITE
from dev.logins import PASSWORD
from tests.support.smtp import SmtpServer

GC_LIVE, GC_AUSTRALIA, OPENCACHING = "gcLive", "gcAustralia", "openCaching:pl"
EACH_KIND = (GC_LIVE, GC_AUSTRALIA, OPENCACHING)
OAUTH_KINDS = (GC_LIVE, OPENCACHING)
RETURN_URL = "findline://connect"
SMALL_BOX = "4.88,52.36,4.9,52.38"


def get_code_prefix(source_id: str) -> str:
    return {GC_LIVE: "GC", GC_AUSTRALIA: "GA"}.get(source_id) or PREFIX_BY_SITE[source_id[-2:]]


def find_invented_cache(source_id: str, kind: str = "traditional") -> world.InventedCache:
    caches = world.iterate_caches(get_code_prefix(source_id), 52.3, 4.8, 52.5, 5.0)
    return next(cache for cache in caches if cache.kind == kind)


def list_invented_codes(source_id: str, west: float, south: float, east: float, north: float):
    caches = world.iterate_caches(get_code_prefix(source_id), south, west, north, east)
    return [cache.code for cache in caches]


def get_error(response: httpx2.Response) -> tuple[int, str]:
    assert set(response.json()) == {"code", "message"}, response.text
    return response.status_code, response.json()["code"]


@dataclass
class User:
    client: httpx2.AsyncClient
    browser: httpx2.AsyncClient
    session: dict[str, str]
    account_ids: dict[str, str] = field(default_factory=dict)

    async def send_request(self, method: str, path: str, **options: Any) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {self.session['sessionToken']}"}
        return await self.client.request(method, path, headers=headers, **options)

    async def call_source(
        self, method: str, source_id: str, path: str = "", json: Any = None, **params: str
    ) -> httpx2.Response:
        kind, _, site = source_id.partition(":")
        params = params | {"site": site} if site else params
        return await self.send_request(method, f"/sources/{kind}{path}", params=params, json=json)

    async def get_source(self, source_id: str) -> dict[str, Any]:
        sources = (await self.send_request("GET", "/sources")).json()
        return next(source for source in sources if source["id"] == source_id)

    async def start_oauth(self, source_id: str) -> str:
        body = {"method": "oauth", "returnUrl": RETURN_URL}
        response = await self.call_source("POST", source_id, "/connect", body)
        return response.json()["authorizationUrl"]

    async def submit_consent(
        self, authorization_url: str, username: str = "tester", decision: str = "allow"
    ) -> str:
        """Returns the callback URL that the service redirects to."""
        form = {"username": username, "password": PASSWORD, "decision": decision}
        return (await self.browser.post(authorization_url, data=form)).headers["location"]

    async def follow_callback(self, callback_url: str) -> httpx2.URL:
        response = await self.client.get(httpx2.URL(callback_url).raw_path.decode())
        return httpx2.URL(response.headers["location"])

    async def obtain_completion_code(self, source_id: str, username: str = "tester") -> str:
        callback_url = await self.submit_consent(await self.start_oauth(source_id), username)
        return (await self.follow_callback(callback_url)).params["code"]

    async def complete_connection(self, source_id: str, code: str) -> httpx2.Response:
        return await self.call_source("POST", source_id, "/connect/complete", {"code": code})

    async def connect_source(self, source_id: str, username: str = "tester") -> dict[str, Any]:
        if source_id == GC_AUSTRALIA:
            body = {"method": "password", "username": username, "password": PASSWORD}
            source = (await self.call_source("POST", source_id, "/connect", body)).json()["source"]
        else:
            code = await self.obtain_completion_code(source_id, username)
            source = (await self.complete_connection(source_id, code)).json()
        self.account_ids[source_id] = source["account"]["id"]
        return source

    async def search_caches(self, source_id: str, bbox: str = SMALL_BOX, **params: str):
        return await self.call_source("GET", source_id, "/caches", bbox=bbox, **params)

    async def load_all_pages(self, source_id: str, bbox: str) -> list[dict[str, Any]]:
        pages = [(await self.search_caches(source_id, bbox)).json()]
        while cursor := pages[-1]["nextCursor"]:
            pages.append((await self.search_caches(source_id, bbox, cursor=cursor)).json())
        return pages

    async def load_cache(self, source_id: str, kind: str = "traditional") -> dict[str, Any]:
        code = find_invented_cache(source_id, kind).code
        response = await self.call_source("GET", source_id, "/caches/by-code", codes=code)
        return response.json()["caches"][0]

    def build_log(
        self, source_id: str, kind: str = "traditional", **changes: Any
    ) -> dict[str, Any]:
        return {
            "id": str(uuid4()),
            "accountId": self.account_ids.get(source_id, "unconnected"),
            "cacheCode": find_invented_cache(source_id, kind).code,
            "type": "note",
            "loggedAt": "2025-05-02T14:30:00+02:00",
            "text": "Dry and in good shape.",
            "favourite": False,
        } | changes

    async def submit_log(self, source_id: str, log: dict[str, Any]) -> httpx2.Response:
        return await self.call_source("POST", source_id, "/logs", log)


async def sign_in(
    client: httpx2.AsyncClient, browser: httpx2.AsyncClient, smtp: SmtpServer, email: str
) -> User:
    await client.post("/auth/code", json={"email": email})
    response = await client.post(
        "/auth/verify", json={"email": email, "code": smtp.read_latest_code()}
    )
    return User(client, browser, response.json())
