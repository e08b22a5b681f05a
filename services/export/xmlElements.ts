import { escapeUTF8 } from 'entities';

type XmlValue = string | number | boolean | null;
type XmlAttributes = Record<string, XmlValue>;

/** XML 1.0 cannot represent these, even as character references. */
const ILLEGAL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

function formatValue(value: Exclude<XmlValue, null>): string {
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  // xsd:decimal has no exponent notation, which String uses below 1e-6.
  if (typeof value === 'number') return String(value).includes('e') ? value.toFixed(12) : String(value);
  return escapeUTF8(value.replace(ILLEGAL_CHARACTERS, ''));
}

/** Omits attributes whose value is null. */
export function formatStartTag(name: string, attributes: XmlAttributes = {}): string {
  let tag = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== null) tag += ` ${key}="${formatValue(value)}"`;
  }
  return `${tag}>`;
}

/** Escapes value. Returns an empty string when value is null. */
export function formatTextElement(name: string, value: XmlValue, attributes?: XmlAttributes): string {
  return value === null ? '' : `${formatStartTag(name, attributes)}${formatValue(value)}</${name}>\n`;
}

/** children are formatted elements. */
export function formatParentElement(name: string, children: string[], attributes?: XmlAttributes): string {
  return `${formatStartTag(name, attributes)}\n${children.join('')}</${name}>\n`;
}
