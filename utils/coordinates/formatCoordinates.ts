import type { Coordinates } from '../../types/geo';

export const COORDINATE_FORMATS = ['minutes', 'decimal', 'seconds'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

function padNumber(value: number, length: number, decimalCount = 0): string {
  return value.toFixed(decimalCount).padStart(length, '0');
}

/** Rounds to the last printed digit before splitting, so that 59.9996 minutes carry into the degrees. */
function formatAngle(
  angle: number,
  format: 'minutes' | 'seconds',
  [positiveHemisphere, negativeHemisphere]: [string, string],
  degreeLength: number,
): string {
  const unitsPerMinute = format === 'minutes' ? 1000 : 600;
  const unitCount = Math.round(Math.abs(angle) * 60 * unitsPerMinute);
  const hemisphere = angle < 0 && unitCount > 0 ? negativeHemisphere : positiveHemisphere;
  const degrees = `${hemisphere} ${padNumber(Math.floor(unitCount / (60 * unitsPerMinute)), degreeLength)}°`;
  const minutes = (unitCount % (60 * unitsPerMinute)) / unitsPerMinute;
  if (format === 'minutes') return `${degrees} ${padNumber(minutes, 6, 3)}`;
  return `${degrees} ${padNumber(Math.floor(minutes), 2)}' ${padNumber((unitCount % unitsPerMinute) / 10, 4, 1)}"`;
}

export function formatCoordinates({ lat, lon }: Coordinates, format: CoordinateFormat = 'minutes'): string {
  if (format === 'decimal') return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  return `${formatAngle(lat, format, ['N', 'S'], 2)} ${formatAngle(lon, format, ['E', 'W'], 3)}`;
}

/** Returns null when either column is null. */
export function toCoordinates(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** For display only: a line can then break between the latitude and the longitude, and nowhere else. */
export function keepHalvesUnbroken(formattedText: string): string {
  return formattedText.replace(/ (?![EWO] )/g, '\u00a0');
}
