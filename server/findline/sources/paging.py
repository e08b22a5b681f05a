"""Pages through an area with one upstream search a page. The cursor holds all the state.

The area is split into tiles that the service accepts. A tile with more caches than the service
returns is replaced by its four quadrants, down to MAX_QUADRANT_DEPTH.
"""

import base64
from typing import Annotated

from pydantic import BaseModel, Field

from findline.bounding_box import (
    BoundingBox,
    crop_around_centre,
    split_at_antimeridian,
    split_into_grid,
    split_into_tiles,
)
from findline.errors import ApiError, ErrorCode
from findline.providers.protocol import BATCH_SIZE, CacheResults, Connection, Provider
from findline.sources.cache_schemas import CachePage

MAX_TILES_PER_SIDE = 4
MAX_QUADRANT_DEPTH = 2

Quadrant = Annotated[int, Field(ge=0, le=3)]


class Cursor(BaseModel, frozen=True):
    tile_index: int = Field(default=0, ge=0)
    quadrants: tuple[Quadrant, ...] = Field(default=(), max_length=MAX_QUADRANT_DEPTH)
    """The path from the tile to the box that is being read."""
    offset: int = Field(default=0, ge=0, le=1_000_000)
    truncated: bool = False


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str, tile_count: int) -> Cursor:
    invalid_cursor = ApiError(ErrorCode.INVALID_REQUEST, "cursor must be a nextCursor of this bbox")
    try:
        cursor = Cursor.model_validate_json(base64.urlsafe_b64decode(text))
    except ValueError as error:
        raise invalid_cursor from error
    if cursor.tile_index >= tile_count:
        raise invalid_cursor
    return cursor


def plan_tiles(area: BoundingBox, max_side_km: float | None) -> tuple[list[BoundingBox], bool]:
    """Returns the tiles, and whether they leave out the edges of an area that is too large."""
    if max_side_km is None:
        return split_at_antimeridian(area), False
    # The factor keeps a rounding error from adding a row or column of tiles.
    cropped_area = crop_around_centre(area, max_side_km * MAX_TILES_PER_SIDE * 0.999)
    tiles = [
        tile
        for part in split_at_antimeridian(cropped_area)
        for tile in split_into_tiles(part, max_side_km)
    ]
    return tiles, cropped_area != area


def advance_to_next_box(cursor: Cursor, truncated: bool) -> Cursor:
    quadrants = cursor.quadrants
    while quadrants and quadrants[-1] == 3:
        quadrants = quadrants[:-1]
    if not quadrants:
        return Cursor(tile_index=cursor.tile_index + 1, truncated=truncated)
    next_quadrants = (*quadrants[:-1], quadrants[-1] + 1)
    return Cursor(tile_index=cursor.tile_index, quadrants=next_quadrants, truncated=truncated)


def estimate_progress(cursor: Cursor, tile_count: int, box_total_count: int) -> float:
    fraction = cursor.offset / box_total_count if cursor.offset else 0.0
    for quadrant in reversed(cursor.quadrants):
        fraction = (quadrant + fraction) / 4
    return (cursor.tile_index + fraction) / tile_count


async def fetch_page(
    provider: Provider, connection: Connection, area: BoundingBox, cursor_text: str | None
) -> CachePage:
    tiles, is_cropped = plan_tiles(area, provider.max_box_side_km)
    cursor = decode_cursor(cursor_text, len(tiles)) if cursor_text else Cursor(truncated=is_cropped)
    box = tiles[cursor.tile_index]
    for quadrant in cursor.quadrants:
        box = split_into_grid(box, 2, 2)[quadrant]

    can_subdivide = cursor.offset == 0 and len(cursor.quadrants) < MAX_QUADRANT_DEPTH
    search = await provider.search_caches(
        connection, box, cursor.offset, accept_capped=not can_subdivide
    )

    results = search.results
    truncated = cursor.truncated or search.is_capped
    next_offset = cursor.offset + BATCH_SIZE
    if search.is_capped and can_subdivide:
        results = CacheResults()
        next_cursor = cursor.model_copy(update={"quadrants": (*cursor.quadrants, 0)})
    elif next_offset < search.total_count:
        next_cursor = cursor.model_copy(update={"offset": next_offset, "truncated": truncated})
    else:
        next_cursor = advance_to_next_box(cursor, truncated)

    return {
        "caches": results.caches,
        "failedCodes": results.failed_codes,
        "nextCursor": encode_cursor(next_cursor) if next_cursor.tile_index < len(tiles) else None,
        "progress": estimate_progress(next_cursor, len(tiles), search.total_count),
        "truncated": next_cursor.truncated,
    }
