import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** Await this before any other use of Mapbox: Android throws when it creates a map with no token. It is idempotent. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this call creates a map view, so it needs the token too.
  setTelemetryEnabled(false);
}
