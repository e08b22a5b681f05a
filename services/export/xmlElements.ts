import { escapeUTF8 } from 'entities';

type XmlValue = string | number | boolean | null;
type XmlAttributes = Record<string, XmlValue>;

/** XML 1.0 cannot represent these, even as character references. */
const ILLEGAL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;
/** Matches whatever may need escaping or removal. Most values have none, and skip both passes. */
const SPECIAL_CHARACTER = /[\u0000-\u001F"&'<>\uFFFE\uFFFF]/;

function formatValue(value: Exclude<XmlValue, null>): string {
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  // xsd:decimal has no exponent notation, which String uses below 1e-6.
  if (typeof value === 'number') return String(value).includes('e') ? value.toFixed(12) : String(value);
  return SPECIAL_CHARACTER.test(value) ? escapeUTF8(value.replace(ILLEGAL_CHARACTERS, '')) : value;
}

/** Omits attributes whose value is null. */
export function formatStartTag(name: string, attributes?: XmlAttributes): string {
  if (!attributes) return `<${name}>`;
  let tag = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key] ?? null;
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
