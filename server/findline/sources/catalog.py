"""The sources that a user can connect."""

from dataclasses import dataclass

from findline.errors import ApiError, ErrorCode
from findline.sources.schemas import ConnectMethod, OpenCachingSite, SourceKind


@dataclass(frozen=True)
class SourceDefinition:
    kind: SourceKind
    site: OpenCachingSite | None
    name: str
    connect_method: ConnectMethod = ConnectMethod.OAUTH

    @property
    def id(self) -> str:
        return build_source_id(self.kind, self.site)


def build_source_id(kind: SourceKind, site: OpenCachingSite | None = None) -> str:
    return f"{kind}:{site}" if site else kind.value


SOURCE_DEFINITIONS = (
    SourceDefinition(SourceKind.GC_LIVE, None, "Geocaching.com"),
    SourceDefinition(SourceKind.GC_AUSTRALIA, None, "Geocaching Australia", ConnectMethod.PASSWORD),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.DE, "Opencaching.de"),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.PL, "Opencaching.pl"),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.NL, "Opencaching.nl"),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.RO, "Opencaching.ro"),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.UK, "Opencache.uk"),
    SourceDefinition(SourceKind.OPEN_CACHING, OpenCachingSite.US, "Opencaching.us"),
)


async def get_definition(kind: SourceKind, site: OpenCachingSite | None = None) -> SourceDefinition:
    for definition in SOURCE_DEFINITIONS:
        if definition.kind is kind and definition.site is site:
            return definition
    raise ApiError(
        ErrorCode.INVALID_REQUEST,
        f"site is required for openCaching and refused otherwise, got kind {kind} and site {site}",
    )
