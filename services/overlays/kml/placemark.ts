import type { Polygon, Position } from 'geojson';

import { t } from '../../../locales/i18n';
import type { ShapeGeometry } from '../../../types/overlay';
import { yieldToEventLoop } from '../../import/eventLoop';
import { createCutPattern, cutElements } from '../../import/xml/cutElements';
import { decodeText } from '../../import/xml/markup';
import { findChild, parseElement, type XmlElement } from '../../import/xml/parseElement';
import { createLines, InvalidShapeError, parsePosition } from '../positions';

const LONG_ELEMENT_PATTERN = createCutPattern(['description', 'Snippet', 'ExtendedData', 'Track']);
/** Whitespace separates tuples, except around a comma, where files written by hand often have it. */
const TUPLE_PATTERN = /([^\s,]+(?:\s*,\s*[^\s,]+){0,3})/g;
const TRACK_POSITION_PATTERN = /<(?:[\w.-]+:)?coord\s*>([^<]*)/g;
const COORDINATES_PATTERN = /(<(?:[\w.-]+:)?coordinates(?:\s[^<>/]*)?>)([^<]+)/g;
const POSITIONS_PER_YIELD = 500;
const QUOTED_TEXT_LENGTH = 40;

export interface Placemark {
  element: XmlElement;
  geometries: ShapeGeometry[];
}

/** The content of each <coordinates> element, whose text in the parsed tree is its index here. */
type CoordinateTexts = string[];

/** The first group of each match is one tuple. */
async function parseTuples(matches: Iterable<RegExpMatchArray>, separator: RegExp): Promise<Position[]> {
  const positions: Position[] = [];
  for (const match of matches) {
    const tuple = match[1]?.trim();
    if (!tuple) continue;
    const values = tuple.split(separator);
    const position = values.length <= 3 ? parsePosition(values[0], values[1]) : null;
    if (!position) {
      const text = tuple.slice(0, QUOTED_TEXT_LENGTH);
      throw new InvalidShapeError(t('overlays.failures.invalidCoordinates', { text }));
    }
    if (positions.push(position) % POSITIONS_PER_YIELD === 0) await yieldToEventLoop();
  }
  return positions;
}

function readPositions(element: XmlElement, texts: CoordinateTexts): Promise<Position[]> {
  const index = findChild(element, 'coordinates')?.text;
  const text = decodeText((index && texts[Number(index)]) ?? '');
  return parseTuples(text.matchAll(TUPLE_PATTERN), /\s*,\s*/);
}

function closeRing(positions: Position[]): Position[] {
  const [first = []] = positions;
  const ring = String(first) === String(positions.at(-1)) ? positions : [...positions, first];
  if (ring.length < 4) throw new InvalidShapeError(t('overlays.failures.tooFewCorners'));
  return ring;
}

async function readRings(
  polygon: XmlElement,
  boundaryName: string,
  texts: CoordinateTexts,
): Promise<Position[][]> {
  const rings: Position[][] = [];
  for (const element of polygon.children.flatMap(({ name, children }) =>
    name === boundaryName ? children : [],
  )) {
    const positions = await readPositions(element, texts);
    if (positions.length > 0) rings.push(closeRing(positions));
  }
  return rings;
}

async function readPolygon(element: XmlElement, texts: CoordinateTexts): Promise<Polygon[]> {
  const [outline] = await readRings(element, 'outerBoundaryIs', texts);
  if (!outline) return [];
  return [
    { type: 'Polygon', coordinates: [outline, ...(await readRings(element, 'innerBoundaryIs', texts))] },
  ];
}

async function readGeometries(element: XmlElement, texts: CoordinateTexts): Promise<ShapeGeometry[]> {
  switch (element.name) {
    case 'Point':
      return (await readPositions(element, texts))
        .slice(0, 1)
        .map((coordinates) => ({ type: 'Point', coordinates }));
    case 'LineString':
    case 'LinearRing':
      return createLines(await readPositions(element, texts));
    case 'Polygon':
      return readPolygon(element, texts);
    case 'Placemark':
    case 'MultiGeometry': {
      const groups: ShapeGeometry[][] = [];
      for (const child of element.children) groups.push(await readGeometries(child, texts));
      return groups.flat();
    }
    default:
      return [];
  }
}

/** Throws InvalidShapeError or BrokenXmlError. Long text bypasses fast-xml-parser, which reads it slowly. */
export async function parsePlacemark(xml: string): Promise<Placemark> {
  const { elements, remainder } = cutElements(xml, LONG_ELEMENT_PATTERN);
  const texts: CoordinateTexts = [];
  const element = parseElement(
    remainder.replace(
      COORDINATES_PATTERN,
      (_match, startTag: string, text: string) => startTag + (texts.push(text) - 1),
    ),
  );

  const geometries = await readGeometries(element, texts);
  for (const track of elements.filter(({ localName }) => localName === 'Track')) {
    const matches = track.content.matchAll(TRACK_POSITION_PATTERN);
    geometries.push(...createLines(await parseTuples(matches, /[\s,]+/)));
  }
  return { element, geometries };
}
