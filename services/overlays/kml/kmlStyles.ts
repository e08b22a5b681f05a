import {
  DEFAULT_FILL_OPACITY,
  DEFAULT_KML_COLOUR,
  DEFAULT_STROKE_WIDTH,
  MAX_FILL_OPACITY,
  MAX_STROKE_WIDTH,
} from '../../../config/overlays';
import type { ShapeGeometry, ShapeStyle } from '../../../types/overlay';
import { findChild, getAttribute, getChildText, type XmlElement } from '../../import/xml/parseElement';

const COLOUR_PATTERN = /^[\da-f]{8}$/i;
const FALSE_PATTERN = /^(0|false)$/i;

/** What one element says about a style. Absent values come from the style that parentId names. */
interface KmlStyle {
  parentId?: string;
  iconColour?: string;
  lineColour?: string;
  lineWidth?: string;
  polygonColour?: string;
  fill?: string;
  outline?: string;
}

export interface KmlStyleSheet {
  /** Registers a <Style> or <StyleMap> under its id. */
  define(element: XmlElement): void;
  /** Returns an index into the result of resolveStyles. */
  getStyleIndex(placemark: XmlElement, type: ShapeGeometry['type']): number;
  /** Call it after the whole document, since a definition can follow its use. */
  resolveStyles(): ShapeStyle[];
}

function readColour(element: XmlElement | undefined): string | null {
  const colour = getChildText(element, 'color')?.replace('#', '') ?? '';
  return COLOUR_PATTERN.test(colour) ? colour : null;
}

function removeNullValues(style: Partial<Record<keyof KmlStyle, string | null>>): KmlStyle {
  return Object.fromEntries(Object.entries(style).filter(([, value]) => value !== null));
}

function readStyle(style: XmlElement): KmlStyle {
  const normalPair = style.children.find((child) => getChildText(child, 'key') === 'normal');
  if (normalPair) return readStyleSelector(normalPair);
  const lineStyle = findChild(style, 'LineStyle');
  const polygonStyle = findChild(style, 'PolyStyle');
  return removeNullValues({
    iconColour: readColour(findChild(style, 'IconStyle')),
    lineColour: readColour(lineStyle),
    lineWidth: getChildText(lineStyle, 'width'),
    polygonColour: readColour(polygonStyle),
    fill: getChildText(polygonStyle, 'fill'),
    outline: getChildText(polygonStyle, 'outline'),
  });
}

/** Reads the styleUrl and the inline style of a <Placemark> or <Pair>. */
function readStyleSelector(element: XmlElement): KmlStyle {
  const inlineStyle = findChild(element, 'Style') ?? findChild(element, 'StyleMap');
  const parentId = getChildText(element, 'styleUrl')?.split('#').at(-1);
  return { parentId, ...(inlineStyle && readStyle(inlineStyle)) };
}

/** kmlColour is aabbggrr. */
function toRgba(kmlColour: string, maxOpacity: number = 1): string {
  const [alpha = 255, blue, green, red] = [0, 2, 4, 6].map((start) =>
    parseInt(kmlColour.slice(start, start + 2), 16),
  );
  return `rgba(${red}, ${green}, ${blue}, ${Number(Math.min(alpha / 255, maxOpacity).toFixed(2))})`;
}

export function toShapeStyle(style: KmlStyle, type: ShapeGeometry['type']): ShapeStyle {
  if (type === 'Point') {
    const colour = toRgba(style.iconColour ?? DEFAULT_KML_COLOUR);
    return { strokeColor: colour, strokeWidth: DEFAULT_STROKE_WIDTH, fillColor: colour };
  }
  const lineColour = style.lineColour ?? DEFAULT_KML_COLOUR;
  const lineWidth = Number(style.lineWidth);
  const hasOutline = type === 'LineString' || !FALSE_PATTERN.test(style.outline ?? '');
  const hasFill = type === 'Polygon' && !FALSE_PATTERN.test(style.fill ?? '');
  const fillOpacity = style.polygonColour ? MAX_FILL_OPACITY : DEFAULT_FILL_OPACITY;
  return {
    strokeColor: toRgba(lineColour, hasOutline ? 1 : 0),
    strokeWidth: lineWidth >= 0 ? Math.min(lineWidth, MAX_STROKE_WIDTH) : DEFAULT_STROKE_WIDTH,
    fillColor: toRgba(style.polygonColour ?? lineColour, hasFill ? fillOpacity : 0),
  };
}

export function createKmlStyleSheet(): KmlStyleSheet {
  const definitions = new Map<string, KmlStyle>();
  const usages = new Map<string, { index: number; style: KmlStyle; type: ShapeGeometry['type'] }>();

  function inheritValues(style: KmlStyle): KmlStyle {
    const visitedStyles = new Set([style]);
    let result = style;
    let parent = definitions.get(style.parentId ?? '');
    while (parent && !visitedStyles.has(parent)) {
      visitedStyles.add(parent);
      result = { ...parent, ...result };
      parent = definitions.get(parent.parentId ?? '');
    }
    return result;
  }

  return {
    define(element) {
      const id = getAttribute(element, 'id') ?? getAttribute(element, 'kml:id');
      // Google Earth's web version wraps a <Style> in a <gx:CascadingStyle>, which holds the id.
      if (id) definitions.set(id, readStyle(findChild(element, 'Style') ?? element));
    },

    getStyleIndex(placemark, type) {
      const style = readStyleSelector(placemark);
      const key = JSON.stringify([type, style]);
      const usage = usages.get(key) ?? { index: usages.size, style, type };
      usages.set(key, usage);
      return usage.index;
    },

    resolveStyles: () =>
      [...usages.values()].map(({ style, type }) => toShapeStyle(inheritValues(style), type)),
  };
}
