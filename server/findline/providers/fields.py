"""Conversions that all the providers' mappings share."""

Position = tuple[float, float] | tuple[None, None]

UNKNOWN_POSITION = (None, None)


def normalise_position(latitude: float | None, longitude: float | None) -> Position:
    """The services write a hidden position as 0, 0."""
    if latitude is None or longitude is None or latitude == longitude == 0:
        return UNKNOWN_POSITION
    return latitude, longitude


def normalise_rating(rating: float | None) -> float | None:
    return rating if rating is not None and 1 <= rating <= 5 else None
