import type { MapAdapter } from '../../map';
import { configureMapbox } from './accessToken';
import { MapboxSource } from './MapboxSource';
import { MapboxView } from './MapboxView';

export function createMapboxAdapter(accessToken: string | null): MapAdapter {
  return {
    async loadComponents() {
      if (!accessToken?.trim()) return null;
      await configureMapbox(accessToken);
      return { MapView: MapboxView, MapSource: MapboxSource };
    },
  };
}
