import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';

import { FAKE_LANDSCAPE } from './fakeLandscape';

const PALETTES = {
  light: { land: '#F2EFE9', park: '#D3E8C3', water: '#B3D6F2', road: '#FFFFFF', path: '#B79B77' },
  dark: { land: '#20242A', park: '#23352A', water: '#1B3348', road: '#3A4048', path: '#7D6C55' },
  satellite: { land: '#4C5240', park: '#2C4226', water: '#1E3A4C', road: '#8E8D80', path: '#A39670' },
};

function isKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function scaleWidth(widthAtZoom15: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 10, widthAtZoom15 / 10, 20, widthAtZoom15 * 10];
}

function getPalette(styleUrl: string, isDarkTheme: boolean): (typeof PALETTES)['light'] {
  if (styleUrl.includes('satellite')) return PALETTES.satellite;
  return isDarkTheme || styleUrl.includes('dark') ? PALETTES.dark : PALETTES.light;
}

/** Stands in for the Mapbox style at styleUrl. */
export function createFakeStyle(styleUrl: string, isDarkTheme: boolean): StyleSpecification {
  const { land, park, water, road, path } = getPalette(styleUrl, isDarkTheme);
  const source = 'landscape';
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  return {
    version: 8,
    sources: { [source]: { type: 'geojson', data: FAKE_LANDSCAPE } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      { id: 'park', type: 'fill', source, filter: isKind('park'), paint: { 'fill-color': park } },
      { id: 'lake', type: 'fill', source, filter: isKind('lake'), paint: { 'fill-color': water } },
      {
        id: 'river',
        type: 'line',
        source,
        filter: isKind('river'),
        layout,
        paint: { 'line-color': water, 'line-width': scaleWidth(34) },
      },
      {
        id: 'path',
        type: 'line',
        source,
        filter: isKind('path'),
        paint: { 'line-color': path, 'line-width': 1.5, 'line-dasharray': [3, 2] },
      },
      {
        id: 'road',
        type: 'line',
        source,
        filter: isKind('road'),
        layout,
        paint: { 'line-color': road, 'line-width': scaleWidth(8) },
      },
    ],
  };
}
