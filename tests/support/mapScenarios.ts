import { act, waitFor } from '@testing-library/react-native';

import { createAppAdapters, renderApp } from './app';
import { getLastCameraStop, getPins, layOutMap } from './map';
import { insertWaypoint } from './waypoints';

export const PARIS = { lat: 48.85, lon: 2.35 };
/** 222 m north of the fake position. */
export const CACHE_POSITION = { lat: 52.372, lon: 4.89 };

export async function openMap(overrides, options) {
  const services = await renderApp(createAppAdapters(overrides));
  await layOutMap(options);
  return services;
}

export async function addCache(services, columns = {}) {
  let id;
  await act(async () => {
    id = await insertWaypoint(services, { ...CACHE_POSITION, ...columns });
  });
  return id;
}

export function waitForPinCount(count) {
  return waitFor(() => expect(getPins()).toHaveLength(count));
}

/** The camera's centre is up to 60 points north of position, which is in the middle of the uncovered map. */
export function expectCameraAt({ lat, lon }) {
  const { center } = getLastCameraStop();
  expect(Math.abs(center.lat - lat)).toBeLessThan(0.003);
  expect(center.lon).toBeCloseTo(lon, 5);
}
