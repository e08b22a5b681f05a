import type { MapAdapter } from '../../../platform/map';
import { FakeMapSource } from './FakeMapSource';
import { FakeMapView } from './FakeMapView';

/** `/?mapStyle=noToken` shows a build that has no Mapbox access token. */
export function createFakeMapAdapter(): MapAdapter {
  const hasToken = new URLSearchParams(window.location.search).get('mapStyle') !== 'noToken';
  return {
    loadComponents: async () => (hasToken ? { MapView: FakeMapView, MapSource: FakeMapSource } : null),
  };
}
