import { strToU8, zipSync } from 'fflate';

import { importText } from '../../../tests/support/imports';
import {
  createKml,
  createLine,
  createPlacemark,
  createPoint,
  createPolygon,
  createRectangle,
  getAllFeatures,
} from '../../../tests/support/kml';
import { createTestServices } from '../../../tests/support/services';

const LINE = createLine([
  [1, 2],
  [3, 4],
]);
const POLYGON = createPolygon(createRectangle(0, 0, 1, 1));
const RED = '<LineStyle><color>ff0000ff</color><width>5</width></LineStyle>';
const BLUE = '<LineStyle><color>ffff0000</color></LineStyle>';
const STYLED_LINE = createPlacemark('<styleUrl>#path</styleUrl>', LINE);

async function importStyle(...elements) {
  const services = await createTestServices();
  await importText(services, 'a.kml', createKml(...elements));
  return (await getAllFeatures(services))[0].properties;
}

function createPair(key, styleId) {
  return `<Pair><key>${key}</key><styleUrl>#${styleId}</styleUrl></Pair>`;
}

test('a colour is read as aabbggrr', async () => {
  const style = '<Style><PolyStyle><color>33102030</color></PolyStyle></Style>';

  expect(await importStyle(createPlacemark(style, POLYGON))).toMatchObject({
    fillColor: 'rgba(48, 32, 16, 0.2)',
  });
});

test('an opaque fill is made translucent', async () => {
  const style = '<Style><PolyStyle><color>ff00ff00</color></PolyStyle></Style>';

  expect(await importStyle(createPlacemark(style, POLYGON))).toMatchObject({
    fillColor: 'rgba(0, 255, 0, 0.5)',
  });
});

test.each(['0', 'false'])('fill and outline are switched off by %s', async (value) => {
  const style = `<Style>${RED}<PolyStyle><fill>${value}</fill><outline>${value}</outline></PolyStyle></Style>`;

  expect(await importStyle(createPlacemark(style, POLYGON))).toMatchObject({
    strokeColor: 'rgba(255, 0, 0, 0)',
    fillColor: 'rgba(255, 0, 0, 0)',
  });
});

test('a StyleMap resolves to its normal pair', async () => {
  const styleMap = `<StyleMap id="path">${createPair('highlight', 'blue')}${createPair('normal', 'red')}</StyleMap>`;

  expect(
    await importStyle(
      `<Style id="red">${RED}</Style><Style id="blue">${BLUE}</Style>`,
      styleMap,
      STYLED_LINE,
    ),
  ).toMatchObject({ strokeColor: 'rgba(255, 0, 0, 1)', strokeWidth: 5 });
});

test('a style can be defined after its use', async () => {
  expect(await importStyle(STYLED_LINE, `<Style id="path">${RED}</Style>`)).toMatchObject({ strokeWidth: 5 });
});

test('a gx:CascadingStyle defines a style', async () => {
  const style = `<gx:CascadingStyle kml:id="path"><Style>${RED}</Style></gx:CascadingStyle>`;

  expect(await importStyle(style, STYLED_LINE)).toMatchObject({ strokeColor: 'rgba(255, 0, 0, 1)' });
});

test('an inline style overrides only the values that it has', async () => {
  const placemark = createPlacemark(`<styleUrl>#path</styleUrl><Style>${BLUE}</Style>`, LINE);

  expect(await importStyle(`<Style id="path">${RED}</Style>`, placemark)).toMatchObject({
    strokeColor: 'rgba(0, 0, 255, 1)',
    strokeWidth: 5,
  });
});

test('a StyleMap that refers to itself gives the default style', async () => {
  expect(
    await importStyle(`<StyleMap id="path">${createPair('normal', 'path')}</StyleMap>`, STYLED_LINE),
  ).toMatchObject({
    strokeColor: 'rgba(156, 39, 176, 1)',
  });
});

test('a point has the colour of its icon', async () => {
  const style = '<Style><IconStyle><color>ff00ffff</color></IconStyle></Style>';

  expect(await importStyle(createPlacemark(style, createPoint([1, 2])))).toMatchObject({
    fillColor: 'rgba(255, 255, 0, 1)',
  });
});

test('two documents of a KMZ can use the same style id', async () => {
  const services = await createTestServices();
  const createDocument = (style) => strToU8(createKml(`<Style id="path">${style}</Style>`, STYLED_LINE));

  await importText(
    services,
    'a.kmz',
    zipSync({ 'a.kml': createDocument(RED), 'b.kml': createDocument(BLUE) }),
  );

  expect((await getAllFeatures(services)).map(({ properties }) => properties.strokeColor)).toEqual([
    'rgba(255, 0, 0, 1)',
    'rgba(0, 0, 255, 1)',
  ]);
});
