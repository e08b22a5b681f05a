import math
from dataclasses import dataclass, replace

KM_PER_DEGREE = 111.7  # The longest degree of latitude, so that distances are upper bounds.
MIN_SPAN_DEGREES = 1e-5  # Providers send six decimals, and the services refuse an empty box.


@dataclass(frozen=True)
class BoundingBox:
    """In degrees. west is greater than east when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def width_degrees(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = (float(part) for part in text.split(","))
    except ValueError:
        raise ValueError("bbox must be four numbers: west,south,east,north") from None
    if not (-180 <= west <= 180 and -180 <= east <= 180):
        raise ValueError(f"bbox west and east must be -180..180, got {west} and {east}")
    if not -90 <= south < north <= 90:
        raise ValueError(f"bbox must have -90 <= south < north <= 90, got {south} and {north}")
    box = BoundingBox(west, south, east, north)
    if min(box.width_degrees, north - south) < 2 * MIN_SPAN_DEGREES:
        raise ValueError(f"bbox must span at least {2 * MIN_SPAN_DEGREES:f} degrees each way")
    return box


def split_at_antimeridian(box: BoundingBox) -> list[BoundingBox]:
    if box.west < box.east:
        return [box]
    parts = (replace(box, east=180.0), replace(box, west=-180.0))
    return [part for part in parts if part.width_degrees >= MIN_SPAN_DEGREES / 2]


def split_into_grid(box: BoundingBox, column_count: int, row_count: int) -> list[BoundingBox]:
    """box must not cross the antimeridian."""
    width = box.width_degrees / column_count
    height = (box.north - box.south) / row_count
    return [
        BoundingBox(
            west=box.west + column * width,
            south=box.south + row * height,
            east=box.west + (column + 1) * width,
            north=box.south + (row + 1) * height,
        )
        for row in range(row_count)
        for column in range(column_count)
    ]


def measure_sides_km(box: BoundingBox) -> tuple[float, float]:
    """Returns the width at the latitude nearest to the equator, and the height."""
    widest_latitude = min(max(0.0, box.south), box.north)
    width_km = box.width_degrees * KM_PER_DEGREE * math.cos(math.radians(widest_latitude))
    return width_km, (box.north - box.south) * KM_PER_DEGREE


def split_into_tiles(box: BoundingBox, max_side_km: float) -> list[BoundingBox]:
    width_km, height_km = measure_sides_km(box)
    return split_into_grid(
        box, math.ceil(width_km / max_side_km), math.ceil(height_km / max_side_km)
    )


def crop_around_centre(box: BoundingBox, max_side_km: float) -> BoundingBox:
    """Returns box itself when neither side exceeds max_side_km."""
    height_km = measure_sides_km(box)[1]
    if height_km > max_side_km:
        margin = (height_km - max_side_km) / KM_PER_DEGREE / 2
        box = replace(box, south=box.south + margin, north=box.north - margin)
    width_km = measure_sides_km(box)[0]
    if width_km > max_side_km:
        margin = box.width_degrees * (1 - max_side_km / width_km) / 2
        box = replace(
            box, west=wrap_longitude(box.west + margin), east=wrap_longitude(box.east - margin)
        )
    return box


def wrap_longitude(longitude: float) -> float:
    return (longitude + 180) % 360 - 180
