import random

import pytest

from dev.fakes.gc_live import compute_distance_km
from findline.bounding_box import BoundingBox, wrap_longitude
from findline.providers.gc_live.provider import GcLiveProvider
from findline.sources.paging import plan_tiles


@pytest.fixture(scope="module")
def plans():
    """Areas from a street to the world, at all latitudes and across the antimeridian."""
    generator = random.Random(1)
    areas = [BoundingBox(-180, -90, 180, 90), BoundingBox(-180, 89.99, 180, 90)]
    for _ in range(2000):
        west, south = generator.uniform(-180, 180), generator.uniform(-90, 89)
        width, height = 10 ** generator.uniform(-3, 2.5), 10 ** generator.uniform(-3, 2.2)
        areas.append(
            BoundingBox(west, south, wrap_longitude(west + width), min(90, south + height))
        )
    return [(area, *plan_tiles(area, GcLiveProvider.max_box_side_km)) for area in areas]


def compute_square_degrees(box):
    return box.width_degrees * (box.north - box.south)


def test_tile_corners_are_within_100_km(plans):
    diagonals = [
        compute_distance_km(tile.north, tile.west, tile.south, tile.east)
        for _, tiles, _ in plans
        for tile in tiles
    ]

    assert max(diagonals) < 100


def test_area_needs_one_to_twenty_tiles(plans):
    assert {len(tiles) for _, tiles, _ in plans} <= set(range(1, 21))


def test_tiles_cover_an_area_unless_it_is_reported_as_cropped(plans):
    ratios = [
        sum(map(compute_square_degrees, tiles)) / compute_square_degrees(area)
        for area, tiles, is_cropped in plans
        if not is_cropped
    ]

    assert (min(ratios), max(ratios)) == pytest.approx((1, 1))
