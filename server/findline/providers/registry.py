from findline.providers.gc_australia import GcAustraliaProvider
from findline.providers.gc_live.provider import GcLiveProvider
from findline.providers.http_client import HttpClient
from findline.providers.opencaching import OpenCachingProvider
from findline.providers.protocol import Provider
from findline.settings import Settings
from findline.sources.catalog import build_source_id
from findline.sources.schemas import SourceKind


def build_callback_url(settings: Settings, kind: SourceKind) -> str:
    return f"{settings.public_url}/sources/{kind}/callback"


def create_providers(settings: Settings, client: HttpClient) -> dict[str, Provider]:
    """Returns a provider for each service that has keys, by source id."""
    providers: dict[str, Provider] = {}
    if settings.gc_live:
        providers[build_source_id(SourceKind.GC_LIVE)] = GcLiveProvider(
            settings.gc_live, client, build_callback_url(settings, SourceKind.GC_LIVE)
        )
    if settings.gc_australia:
        providers[build_source_id(SourceKind.GC_AUSTRALIA)] = GcAustraliaProvider(
            settings.gc_australia, client
        )
    for site, site_settings in settings.opencaching.items():
        providers[build_source_id(SourceKind.OPEN_CACHING, site)] = OpenCachingProvider(
            site, site_settings, client, build_callback_url(settings, SourceKind.OPEN_CACHING)
        )
    return providers
