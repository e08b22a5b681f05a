import type { MapAdapter } from '../../../platform/map';

export function createFakeMapAdapter(): MapAdapter {
  return {};
}
