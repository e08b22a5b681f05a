import { parseISO } from 'date-fns/parseISO';

import { t } from '../../../locales/i18n';
import type { Coordinates } from '../../../types/geo';

const DECIMAL_PATTERN = /^[-+]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[-+]?\d+)?$/i;
const DAY_PATTERN = /^(?:19|20)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const MAX_QUOTED_LENGTH = 30;

/** One record cannot be imported. The message is the reason, for the user. */
export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

/** Accepts a decimal comma, which some producers write in a German or French locale. */
export function parseDecimal(text: string | null): number | null {
  return text !== null && DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

export function parseBoolean(text: string | null): boolean | null {
  if (text === null) return null;
  return text === '1' || text.toLowerCase() === 'true';
}

/** A difficulty or terrain. 0 means unrated. */
export function parseRating(text: string | null): number | null {
  const rating = parseDecimal(text);
  return rating !== null && rating >= 1 && rating <= 5 ? rating : null;
}

/** -1 means unknown. */
export function parseCount(text: string | null): number | null {
  const count = parseDecimal(text);
  return count !== null && count >= 0 && Number.isSafeInteger(count) ? count : null;
}

/** Returns null for an unknown position, which is empty or 0,0. */
export function parsePosition(latText: string | null, lonText: string | null): Coordinates | null {
  if (latText === null && lonText === null) return null;
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new InvalidRecordError(
      t('import.failures.invalidCoordinates', {
        lat: latText?.slice(0, MAX_QUOTED_LENGTH) ?? '',
        lon: lonText?.slice(0, MAX_QUOTED_LENGTH) ?? '',
      }),
    );
  }
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

/** Producers write a calendar day as a timestamp. Converting it to the phone's time zone could change the day. */
export function parseDay(timestamp: string | null): string | null {
  return timestamp && DAY_PATTERN.test(timestamp) ? timestamp.slice(0, 10) : null;
}

export function parseInstant(timestamp: string): Date | null {
  const date = parseISO(timestamp);
  return Number.isNaN(date.getTime()) ? null : date;
}

/** For a timestamp that is a local midnight in UTC, in an unknown time zone. */
export function parseNearestDay(timestamp: string | null): string | null {
  const instant = timestamp?.endsWith('Z') ? parseInstant(timestamp) : null;
  return parseDay(instant ? new Date(instant.getTime() + 12 * 3_600_000).toISOString() : timestamp);
}
