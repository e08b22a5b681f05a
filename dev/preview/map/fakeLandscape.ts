import type { Feature, FeatureCollection, Position } from 'geojson';

import { getDestination } from '../../../utils/geodesy';
import { DEFAULT_POSITION } from '../../fakes/fakeLocation';

// An invented landscape. Lengths are metres east and north of the simulated position.

const EXTENT_M = 5000;

type Offset = [east: number, north: number];

function toPosition([east, north]: Offset): Position {
  const { lat, lon } = getDestination(getDestination(DEFAULT_POSITION, 0, north), 90, east);
  return [lon, lat];
}

/** Calls getOffset with values from 0 to 1. */
function sampleCurve(getOffset: (fraction: number) => Offset): Position[] {
  return Array.from({ length: 241 }, (_, index) => toPosition(getOffset(index / 240)));
}

function createLine(kind: string, coordinates: Position[]): Feature {
  return { type: 'Feature', properties: { kind }, geometry: { type: 'LineString', coordinates } };
}

function createArea(kind: string, [east, north]: Offset, radius: number): Feature {
  const ring = sampleCurve((fraction) => {
    const angle = 2 * Math.PI * (fraction % 1);
    const distance = radius * (1 + 0.14 * Math.sin(2 * angle + east) + 0.09 * Math.sin(3 * angle + north));
    return [east + distance * Math.cos(angle), north + distance * Math.sin(angle)];
  });
  return { type: 'Feature', properties: { kind }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function createPath([east, north]: Offset, radius: number): Feature {
  return createLine(
    'path',
    sampleCurve((fraction) => {
      const along = 1.4 * radius * (fraction - 0.5);
      return [east + 0.7 * along + 0.15 * radius * Math.sin(9 * fraction + east), north + along];
    }),
  );
}

function createRoad(index: number, isNorthSouth: boolean): Feature {
  return createLine(
    'road',
    sampleCurve((fraction) => {
      const along = EXTENT_M * (2 * fraction - 1);
      const across = 1150 * index + 70 + 0.22 * along + 110 * Math.sin(along / 620 + 2 * index);
      return isNorthSouth ? [520 - across, along] : [along, across];
    }),
  );
}

const PARKS: [Offset, number][] = [
  [[-330, 480], 390],
  [[520, -480], 370],
  [[-1250, -950], 480],
  [[1750, 700], 520],
  [[-1500, 1650], 600],
  [[250, 2000], 420],
  [[1300, -2100], 650],
  [[-2600, 0], 450],
];
const ROAD_INDEXES = [-3, -2, -1, 0, 1, 2, 3];

export const FAKE_LANDSCAPE: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    ...PARKS.flatMap(([center, radius]) => [createArea('park', center, radius), createPath(center, radius)]),
    createArea('lake', [-1750, 1800], 190),
    createArea('lake', [1600, -2250], 230),
    createLine(
      'river',
      sampleCurve((fraction) => {
        const north = EXTENT_M * (2 * fraction - 1);
        return [90 + 0.42 * north + 130 * Math.sin(north / 260), north];
      }),
    ),
    ...ROAD_INDEXES.flatMap((index) => [createRoad(index, true), createRoad(index, false)]),
  ],
};
