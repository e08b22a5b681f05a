import { buildStyleJson, getSelectedMapStyle, listMapStyles } from './mapStyles';

const TILE_SERVER = {
  id: 'topo',
  name: 'Topo',
  urlTemplate: 'https://tiles.example.org/{z}/{x}/{y}.png',
  attribution: '<img src=x> Survey',
};

test('tile servers come between the Mapbox styles and Blank', () => {
  expect(listMapStyles([TILE_SERVER]).map(({ name }) => name)).toEqual([
    'Outdoors',
    'Streets',
    'Satellite',
    'Dark',
    'Topo',
    'Blank',
  ]);
});

test('a deleted tile server gives way to Outdoors', () => {
  expect(getSelectedMapStyle({ mapProvider: 'topo', tileServers: [] }).name).toBe('Outdoors');
});

test('the style of a tile server requests its tiles', () => {
  expect(JSON.parse(buildStyleJson(TILE_SERVER, '#FFFFFF')).sources.tiles.tiles).toEqual([
    'https://tiles.example.org/{z}/{x}/{y}.png',
  ]);
});

test('the attribution stays out of the style, where it would be HTML', () => {
  expect(buildStyleJson(TILE_SERVER, '#FFFFFF')).not.toContain('<img');
});
