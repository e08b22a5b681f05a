import type { SourceId } from '../../types/source';

const SOURCE_CODE_PATTERNS: [RegExp, SourceId][] = [
  [/^GC[0-9A-Z]{1,7}$/i, 'gcLive'],
  [/^(GA|TP)\d+$/i, 'gcAustralia'],
  [/^OC[0-9A-Z]{4,6}$/i, 'openCaching:de'],
  [/^OP[0-9A-Z]{4,6}$/i, 'openCaching:pl'],
  [/^OB[0-9A-Z]{4,6}$/i, 'openCaching:nl'],
  [/^OR[0-9A-Z]{4,6}$/i, 'openCaching:ro'],
  [/^OK[0-9A-Z]{4,6}$/i, 'openCaching:uk'],
  [/^OU[0-9A-Z]{4,6}$/i, 'openCaching:us'],
  [/^OZ[0-9A-Z]{4,6}$/i, 'openCaching:cz'],
];

/** Applies to the codes of caches only: the prefix of a child's code is arbitrary. */
export function getSourceId(cacheCode: string): SourceId | null {
  return SOURCE_CODE_PATTERNS.find(([pattern]) => pattern.test(cacheCode))?.[1] ?? null;
}

/** A listing service's codes are case-insensitive. Other codes stay as written. */
export function normalizeCacheCode(cacheCode: string): string {
  const upperCaseCode = cacheCode.toUpperCase();
  return upperCaseCode !== cacheCode && /\d/.test(cacheCode) && getSourceId(cacheCode)
    ? upperCaseCode
    : cacheCode;
}
