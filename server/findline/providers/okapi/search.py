"""The search that Opencaching and Geocaching Australia share: codes first, then details."""

from findline.bounding_box import BoundingBox
from findline.providers.okapi.responses import OkapiSearch
from findline.providers.protocol import (
    BATCH_SIZE,
    CacheResults,
    Connection,
    Provider,
    SearchResults,
)

MAX_CODE_COUNT = 500


def build_search_parameters(box: BoundingBox) -> dict[str, str]:
    return {
        # Fixed-point, because OKAPI refuses an exponent such as 1e-05.
        "bbox": f"{box.south:.6f}|{box.west:.6f}|{box.north:.6f}|{box.east:.6f}",
        "status": "Available|Temporarily unavailable",
        "limit": str(MAX_CODE_COUNT),
    }


async def fetch_search_page(
    provider: Provider,
    connection: Connection,
    search: OkapiSearch,
    offset: int,
    *,
    accept_capped: bool,
) -> SearchResults:
    # A service that omits `more` may have cut off a result that reaches the limit.
    is_capped = len(search.results) >= MAX_CODE_COUNT if search.more is None else search.more
    # Each page repeats the search. Sorting keeps the pages apart whatever the service's order.
    codes = sorted(search.results)[offset : offset + BATCH_SIZE]
    if not codes or (is_capped and not accept_capped):
        return SearchResults(CacheResults(), len(search.results), is_capped)
    results = await provider.fetch_caches(connection, codes)
    return SearchResults(results, len(search.results), is_capped)
