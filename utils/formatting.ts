import type { DistanceUnits } from '../types/settings';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
export const UNKNOWN_VALUE = '—';

const countFormat = new Intl.NumberFormat('en-GB');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Keeps one decimal below 10, where it matters. */
function formatMagnitude(value: number): string {
  return value < 9.95 ? value.toFixed(1) : formatCount(Math.round(value));
}

export function getDistanceParts(distanceM: number, units: DistanceUnits): { value: string; unit: string } {
  const { shortUnit, shortUnitM, longUnit, longUnitM } =
    units === 'metric'
      ? { shortUnit: 'm', shortUnitM: 1, longUnit: 'km', longUnitM: 1000 }
      : { shortUnit: 'ft', shortUnitM: METRES_PER_FOOT, longUnit: 'mi', longUnitM: METRES_PER_MILE };
  const shortValue = Math.round(distanceM / shortUnitM);
  return shortValue < 1000
    ? { value: String(shortValue), unit: shortUnit }
    : { value: formatMagnitude(distanceM / longUnitM), unit: longUnit };
}

export function formatDistance(distanceM: number | null, units: DistanceUnits): string {
  if (distanceM === null) return UNKNOWN_VALUE;
  const { value, unit } = getDistanceParts(distanceM, units);
  return `${value} ${unit}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} kB`;
  if (bytes < 999_950_000) return `${(bytes / 1e6).toFixed(1)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
}
