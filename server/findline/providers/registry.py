import httpx2

from findline.providers.protocol import Provider
from findline.settings import Settings


def create_providers(settings: Settings, client: httpx2.AsyncClient) -> dict[str, Provider]:
    return {}
