"""Invented caches: one in each cell of a worldwide grid. A code encodes its cell."""

import math
import re
import string
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from dev.logins import LOG_PASSWORD

CELL_DEGREES = 0.006
ROW_COUNT, COLUMN_COUNT = 30_000, 60_000
BASE_36_DIGITS = string.digits + string.ascii_uppercase

KINDS = (
    *["traditional"] * 8,
    *["mystery"] * 2,
    *("solved", "multi", "event", "webcam", "password", "disabled"),
)
ADJECTIVES = ("Mossy", "Hollow", "Crooked", "Silent", "Windy", "Sunken", "Amber", "Northern")
NOUNS = (
    "Oak",
    "Footbridge",
    "Milestone",
    "Lookout",
    "Quarry",
    "Towpath",
    "Orchard",
    "Lock",
    "Weir",
)
HINTS = ("Under the flat stone", "Magnetic, at knee height", "In the fork of the tree")
LOG_TEXTS = (
    "Found after a short search. The logbook is dry & has plenty of room.",
    "A lovely walk to get here, and a well-made container. Thanks for the cache!",
    "Looked for twenty minutes without luck. We will be back.",
)


@dataclass(frozen=True)
class InventedLog:
    id: str
    is_find: bool
    day: date
    author: str
    text: str


@dataclass(frozen=True)
class InventedCache:
    code: str
    lat: float
    lon: float
    seed: int

    def pick_option(self, topic: str, option_count: int) -> int:
        return zlib.crc32(f"{topic}{self.seed}".encode()) // 7 % option_count

    @property
    def kind(self) -> str:
        return KINDS[self.pick_option("kind", len(KINDS))]

    @property
    def name(self) -> str:
        adjective = ADJECTIVES[self.pick_option("adjective", len(ADJECTIVES))]
        return f"{adjective} {NOUNS[self.pick_option('noun', len(NOUNS))]}"

    @property
    def owner(self) -> str:
        return f"hider-{self.pick_option('owner', 20) + 1}"

    @property
    def size(self) -> str:
        return ("micro", "small", "regular")[self.pick_option("size", 3)]

    @property
    def difficulty(self) -> float:
        return 1 + self.pick_option("difficulty", 7) / 2

    @property
    def terrain(self) -> float:
        return 1 + self.pick_option("terrain", 6) / 2

    @property
    def favourite_points(self) -> int:
        return self.pick_option("favourites", 60)

    @property
    def hidden_date(self) -> date:
        return date(2015, 1, 1) + timedelta(days=self.pick_option("hidden", 3000))

    @property
    def description(self) -> str:
        return (
            f"<p><b>{self.name}</b> is an invented cache from a fake listing service.</p>"
            "<p>Follow the path from the parking area and keep the water on your left. "
            "Bring your own pen, and put everything back as you found it.</p>"
        )

    @property
    def hint(self) -> str:
        if self.kind == "password":
            return f"The log password, where one is needed, is {LOG_PASSWORD}"
        return HINTS[self.pick_option("hint", len(HINTS))]

    @property
    def corrected_position(self) -> tuple[float, float] | None:
        return self.offset_position(0.001) if self.kind == "solved" else None

    @property
    def note(self) -> str | None:
        return "A=4, B=7" if self.kind == "solved" else None

    def offset_position(self, degrees: float) -> tuple[float, float]:
        """degrees must stay within the margin that build_cache leaves around a cell's edges."""
        return round(self.lat + degrees, 6), round(self.lon + degrees, 6)

    def build_logs(self) -> list[InventedLog]:
        """Returns the newest first."""
        return [
            InventedLog(
                id=f"{self.seed % 10_000_000}{index:02d}",
                is_find=index % 3 != 2,
                day=date(2025, 6, 1) - timedelta(days=index * 9),
                author=f"finder-{self.pick_option(f'author{index}', 90) + 1}",
                text=LOG_TEXTS[index % 3],
            )
            for index in range(10)
        ]


def build_cache(prefix: str, cell_index: int) -> InventedCache:
    if prefix == "GA":
        code = f"GA{cell_index:010d}"
    else:
        code = prefix + "".join(
            BASE_36_DIGITS[cell_index // 36**power % 36] for power in range(5, -1, -1)
        )
    seed = zlib.crc32(code.encode())
    row, column = divmod(cell_index, COLUMN_COUNT)
    # From 0.2 to 0.8 of the way across the cell.
    lat = (row + 0.2 + seed % 601 / 1000) * CELL_DEGREES - 90
    lon = (column + 0.2 + seed // 601 % 601 / 1000) * CELL_DEGREES - 180
    return InventedCache(code, round(lat, 6), round(lon, 6), seed)


def find_cache(prefix: str, code: str) -> InventedCache | None:
    pattern, base = (r"GA(\d{10})", 10) if prefix == "GA" else (prefix + "([0-9A-Z]{6})", 36)
    match = re.fullmatch(pattern, code)
    if match is None or int(match[1], base) >= ROW_COUNT * COLUMN_COUNT:
        return None
    return build_cache(prefix, int(match[1], base))


def get_cell_range(low_degrees: float, high_degrees: float, cell_count: int) -> range:
    end = min(cell_count, math.ceil(high_degrees / CELL_DEGREES))
    return range(math.floor(low_degrees / CELL_DEGREES), end)


def iterate_caches(
    prefix: str, south: float, west: float, north: float, east: float
) -> Iterator[InventedCache]:
    for row in get_cell_range(south + 90, north + 90, ROW_COUNT):
        for column in get_cell_range(west + 180, east + 180, COLUMN_COUNT):
            cache = build_cache(prefix, row * COLUMN_COUNT + column)
            if south <= cache.lat < north and west <= cache.lon < east:
                yield cache
