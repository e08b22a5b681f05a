import fs from 'node:fs';
import path from 'node:path';

import { CACHE_STATUSES, PINS, TYPE_IMAGES } from '../../types/waypoint';
import { findTappedMarkers } from './hitTest';
import {
  buildCircleFeatures,
  buildClusterFeatures,
  buildPinFeatures,
  formatClusterCount,
} from './mapFeatures';
import { addScreenOffset } from './mercator';

function createPin(values = {}) {
  return {
    id: 'a',
    lat: 52.37,
    lon: 4.89,
    typeImage: 'traditional',
    pin: 'default',
    status: 'active',
    found: false,
    ...values,
  };
}

function getImages({ features }) {
  return features.map(({ properties }) => properties.image);
}

test.each([
  [{}, ['shape_1e8e3e', 'glyph_inventory_2_ffffff']],
  [{ found: true }, ['shape_ffb300', 'glyph_sentiment_satisfied_alt_4a3300']],
  [{ found: true, pin: 'red' }, ['shape_ff3b30', 'glyph_sentiment_satisfied_alt_ffffff']],
  [{ status: 'disabled' }, ['shape_9a9aa0', 'glyph_inventory_2_ffffff']],
  [{ typeImage: 'mystery', isSolved: true }, ['shape_1a47b8', 'glyph_question_mark_ffffff', 'badge_solved']],
  [{ didNotFind: true }, ['shape_1e8e3e', 'glyph_inventory_2_ffffff', 'badge_didnotfind']],
])('a pin with %j is drawn from %j', (values, expectedImages) => {
  expect(getImages(buildPinFeatures([createPin(values)], []))).toEqual(expectedImages);
});

test('every image of a pin or a cluster is in assets/pins', () => {
  const states = [{ found: true }, { isSolved: true }, { isHighlighted: true }, { didNotFind: true }];
  const pins = TYPE_IMAGES.flatMap((typeImage) =>
    PINS.flatMap((pin) =>
      CACHE_STATUSES.flatMap((status) =>
        states.map((state) => createPin({ typeImage, pin, status, ...state })),
      ),
    ),
  );
  const clusters = [123, 456, 789, 1500, 10].map((count) => ({ lat: 0, lon: 0, count }));
  const images = new Set([
    ...getImages(buildPinFeatures(pins, [])),
    ...getImages(buildClusterFeatures(clusters)),
  ]);

  const missingImages = [...images].filter(
    (image) => !fs.existsSync(path.join(__dirname, `../../assets/pins/${image}@3x.png`)),
  );

  expect(missingImages).toEqual([]);
});

test('pins are drawn from north to south, and the emphasised one last', () => {
  const pins = [
    createPin({ id: 'south', lat: 1 }),
    createPin({ id: 'target', lat: 3 }),
    createPin({ id: 'north', lat: 2 }),
  ];

  const { features } = buildPinFeatures(pins, ['target']);

  expect(features.flatMap(({ properties }) => properties.waypointId ?? [])).toEqual([
    'north',
    'south',
    'target',
  ]);
});

test.each([
  [999, '999'],
  [1000, '1k'],
  [1590, '1.5k'],
  [9999, '9.9k'],
  [100_000, '100k'],
])('a cluster of %i reads %s', (count, expectedText) => {
  expect(formatClusterCount(count)).toBe(expectedText);
});

test.each([
  ['all', 5],
  ['physical', 3],
  ['off', 0],
])('the circle mode %s draws %i circles', (circleMode, expectedCount) => {
  const pins = [
    ...['traditional', 'stage', 'mystery', 'parking'].map((typeImage) => createPin({ typeImage })),
    createPin({ typeImage: 'mystery', isSolved: true }),
  ];

  expect(buildCircleFeatures(pins, { circleMode, circleRadiusM: 161 }, 15).features).toHaveLength(
    expectedCount,
  );
});

describe('a tap', () => {
  const ZOOM = 15;
  const pin = createPin();

  function tapAt(offset, otherPinOffset = { x: 500, y: 0 }) {
    const otherPin = createPin({ id: 'b', ...addScreenOffset(pin, otherPinOffset, ZOOM) });
    const hit = findTappedMarkers(
      { pins: [pin, otherPin], clusters: [] },
      addScreenOffset(pin, offset, ZOOM),
      ZOOM,
    );
    return hit?.pins.map(({ id }) => id) ?? [];
  }

  test('22 points beside the head hits the pin', () => expect(tapAt({ x: 22, y: -26 })).toEqual(['a']));

  test('below the tip hits nothing', () => expect(tapAt({ x: 0, y: 20 })).toEqual([]));

  test('between two separate pins hits the nearer', () => {
    expect(tapAt({ x: 20, y: -26 }, { x: 34, y: 0 })).toEqual(['b']);
  });

  test('on overlapping pins hits both', () => {
    expect(tapAt({ x: 0, y: -26 }, { x: 12, y: 0 })).toEqual(['a', 'b']);
  });
});
