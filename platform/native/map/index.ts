import type { MapAdapter } from '../../map';

export function createMapboxAdapter(accessToken: string | null): MapAdapter {
  return {};
}
