import type { ExternalApps } from '../../platform/device';
import type { Coordinates } from '../../types/geo';
import { NAVIGATION_APPS, type NavigationApp } from '../../types/settings';

type OperatingSystem = ExternalApps['operatingSystem'];

/** The values are ready for a URL. */
type UrlBuilder = (destination: { lat: string; lon: string; name: string }) => string;

const buildAppleMapsUrl: UrlBuilder = ({ lat, lon }) => `https://maps.apple.com/?daddr=${lat},${lon}`;
const buildWazeUrl: UrlBuilder = ({ lat, lon }) => `waze://?ll=${lat},${lon}&navigate=yes`;
const buildOrganicMapsUrl: UrlBuilder = ({ lat, lon, name }) => `om://map?v=1&ll=${lat},${lon}&n=${name}`;

const URL_BUILDERS: Record<OperatingSystem, Partial<Record<NavigationApp, UrlBuilder>>> = {
  android: {
    system: ({ lat, lon, name }) => `geo:${lat},${lon}?q=${lat},${lon}(${name})`,
    googleMaps: ({ lat, lon }) => `google.navigation:q=${lat},${lon}`,
    waze: buildWazeUrl,
    osmAnd: ({ lat, lon }) => `osmand.navigation:q=${lat},${lon}`,
    organicMaps: buildOrganicMapsUrl,
  },
  ios: {
    system: buildAppleMapsUrl,
    appleMaps: buildAppleMapsUrl,
    googleMaps: ({ lat, lon }) => `comgooglemaps://?daddr=${lat},${lon}`,
    waze: buildWazeUrl,
    osmAnd: ({ lat, lon, name }) => `osmandmaps://navigate?lat=${lat}&lon=${lon}&title=${name}`,
    organicMaps: buildOrganicMapsUrl,
  },
};

export function listNavigationApps(operatingSystem: OperatingSystem): NavigationApp[] {
  return NAVIGATION_APPS.filter((app) => app in URL_BUILDERS[operatingSystem]);
}

/** Returns null when the system does not have app, as after restoring an iPhone's backup on Android. */
export function buildNavigationUrl(
  app: NavigationApp,
  operatingSystem: OperatingSystem,
  { lat, lon }: Coordinates,
  name: string,
): string | null {
  // encodeURIComponent leaves round brackets, which delimit the label of a geo: URL.
  const encodedName = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return (
    URL_BUILDERS[operatingSystem][app]?.({ lat: lat.toFixed(6), lon: lon.toFixed(6), name: encodedName }) ??
    null
  );
}
