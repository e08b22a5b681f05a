import type { MapLayer } from '../../platform/map';
import { LIGHT_COLOURS } from '../../style/colours';
import { HEADING_IMAGE_NAME } from './pinImageNames';

// No layer has text: a symbol layer with text draws nothing, icons included, when its glyphs cannot be loaded.
// The colours are the same in both themes, because the provider decides whether the map is dark.

const { primary, targetLine, surface: outline } = LIGHT_COLOURS;

const IS_POINT = ['==', ['geometry-type'], 'Point'] as const;
const IS_POLYGON = ['==', ['geometry-type'], 'Polygon'] as const;

/** Draws every symbol, in the order of the source. */
const UNCULLED_SYMBOLS = {
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
  symbolZOrder: 'source',
} as const;

export const OVERLAY_LAYERS: MapLayer[] = [
  { id: 'overlay-fill', type: 'fill', filter: IS_POLYGON, paint: { fillColor: ['get', 'fillColor'] } },
  {
    id: 'overlay-line',
    type: 'line',
    layout: { lineJoin: 'round', lineCap: 'round' },
    paint: { lineColor: ['get', 'strokeColor'], lineWidth: ['get', 'strokeWidth'] },
  },
  {
    id: 'overlay-point',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      circleColor: ['get', 'strokeColor'],
      circleRadius: 5,
      circleStrokeColor: outline,
      circleStrokeWidth: 2,
    },
  },
];

export function getCircleLayers(colour: string): MapLayer[] {
  return [
    { id: 'circle-fill', type: 'fill', paint: { fillColor: colour, fillOpacity: 0.07 } },
    { id: 'circle-line', type: 'line', paint: { lineColor: colour, lineOpacity: 0.65, lineWidth: 1.25 } },
  ];
}

export const TARGET_LINE_LAYERS: MapLayer[] = [
  {
    id: 'target-line',
    type: 'line',
    paint: { lineColor: targetLine, lineWidth: 3, lineDasharray: [2.5, 1.5] },
  },
];

export const CLUSTER_LAYERS: MapLayer[] = [
  {
    id: 'cluster-symbol',
    type: 'symbol',
    layout: {
      ...UNCULLED_SYMBOLS,
      iconImage: ['get', 'image'],
      // Turns the number `offset` into the array [offset, 0], which no other expression can build.
      iconOffset: [
        'interpolate',
        ['linear'],
        ['get', 'offset'],
        -50,
        ['literal', [-50, 0]],
        50,
        ['literal', [50, 0]],
      ],
    },
  },
];

export const PIN_LAYERS: MapLayer[] = [
  {
    id: 'pin-symbol',
    type: 'symbol',
    layout: {
      ...UNCULLED_SYMBOLS,
      iconImage: ['get', 'image'],
      iconSize: ['get', 'scale'],
      iconAnchor: 'bottom',
    },
  },
];

export const SEARCH_MARKER_LAYERS: MapLayer[] = [
  {
    id: 'search-halo',
    type: 'circle',
    paint: { circleColor: targetLine, circleOpacity: 0.25, circleRadius: 18 },
  },
  {
    id: 'search-dot',
    type: 'circle',
    paint: { circleColor: targetLine, circleRadius: 5, circleStrokeColor: outline, circleStrokeWidth: 2 },
  },
];

/** Drawn below the pins, so that they do not tint the target. */
export const POSITION_AREA_LAYERS: MapLayer[] = [
  {
    id: 'position-accuracy',
    type: 'fill',
    filter: IS_POLYGON,
    paint: { fillColor: primary, fillOpacity: 0.14 },
  },
  {
    id: 'position-heading',
    type: 'symbol',
    filter: IS_POINT,
    layout: { ...UNCULLED_SYMBOLS, iconImage: HEADING_IMAGE_NAME, iconRotate: ['get', 'heading'] },
  },
];

export const POSITION_DOT_LAYERS: MapLayer[] = [
  {
    id: 'position-halo',
    type: 'circle',
    paint: { circleColor: primary, circleOpacity: 0.3, circleRadius: 17, circleBlur: 0.5 },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: { circleColor: primary, circleRadius: 7.5, circleStrokeColor: outline, circleStrokeWidth: 3 },
  },
];
