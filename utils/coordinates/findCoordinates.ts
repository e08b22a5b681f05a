import type { Coordinates } from '../../types/geo';
import { extractText } from '../html';
import { isSouth, isWest } from './hemispheres';
import { normalizeNotation } from './normalizeNotation';
import { type CoordinatePattern, FIELD_PATTERNS, PROSE_PATTERNS } from './patterns';

export type CoordinatesProblem = 'unrecognised' | 'minutesRange' | 'latitudeRange' | 'longitudeRange';

export type CoordinatesResult =
  { coordinates: Coordinates; problem: null } | { coordinates: null; problem: CoordinatesProblem };

export interface CoordinatesMatch {
  coordinates: Coordinates;
  index: number;
  endIndex: number;
}

type Candidate = CoordinatesResult & { index: number; endIndex: number };

/** lat or lon is null when its minutes or seconds were 60 or more. */
export function validateCoordinates(lat: number | null, lon: number | null): CoordinatesResult {
  if (lat === null || lon === null) return { coordinates: null, problem: 'minutesRange' };
  if (Math.abs(lat) > 90) return { coordinates: null, problem: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { coordinates: null, problem: 'longitudeRange' };
  // Adding 0 turns -0 into 0.
  return { coordinates: { lat: lat + 0, lon: lon + 0 }, problem: null };
}

function readHalf(pattern: CoordinatePattern, half: string, isNegative: boolean): number | null {
  const degrees = pattern.toDegrees(half.match(/\d+/g) ?? []);
  return degrees !== null && isNegative ? -degrees : degrees;
}

/** Returns matches in text order. Of two that overlap, the first is kept. */
function findCandidates(
  text: string,
  patterns: CoordinatePattern[],
  reference: Coordinates | null,
): Candidate[] {
  const candidates = patterns.flatMap((pattern) =>
    [...text.matchAll(new RegExp(pattern.source, 'g'))].map((match): Candidate => {
      const [matchedText, latitude = '', longitude = ''] = match;
      return {
        ...validateCoordinates(
          readHalf(pattern, latitude, isSouth(latitude)),
          readHalf(pattern, longitude, isWest(longitude, reference)),
        ),
        index: match.index,
        endIndex: match.index + matchedText.length,
      };
    }),
  );
  candidates.sort((first, second) => first.index - second.index || second.endIndex - first.endIndex);

  let endIndex = 0;
  return candidates.filter((candidate) => {
    if (candidate.index < endIndex) return false;
    endIndex = candidate.endIndex;
    return true;
  });
}

/** Equal for positions that agree to a thousandth of a minute, which is the precision of a listing. */
export function getCoordinatesKey({ lat, lon }: Coordinates): string {
  return `${Math.round(lat * 60_000)},${Math.round(lon * 60_000)}`;
}

/** Returns the distinct valid positions in normalizedText. reference resolves the hemisphere "O". */
export function findCoordinates(normalizedText: string, reference: Coordinates | null): CoordinatesMatch[] {
  const matchesByKey = new Map<string, CoordinatesMatch>();
  for (const { coordinates, index, endIndex } of findCandidates(normalizedText, PROSE_PATTERNS, reference)) {
    // A listing writes 0,0 for a position that is unknown.
    if (!coordinates || (coordinates.lat === 0 && coordinates.lon === 0)) continue;
    const key = getCoordinatesKey(coordinates);
    if (!matchesByKey.has(key)) matchesByKey.set(key, { coordinates, index, endIndex });
  }
  return [...matchesByKey.values()];
}

/** Returns the distinct valid positions in html, in order of first appearance. */
export function scanCoordinates(html: string): Coordinates[] {
  return findCoordinates(normalizeNotation(extractText(html)), null).map((match) => match.coordinates);
}

/** Reads the position in a text field. Words may surround it, but further digits make it ambiguous. */
export function readCoordinates(text: string, reference: Coordinates | null = null): CoordinatesResult {
  const normalizedText = normalizeNotation(text);
  const [candidate] = findCandidates(normalizedText, FIELD_PATTERNS, reference);
  if (
    !candidate ||
    /\d/.test(normalizedText.slice(0, candidate.index) + normalizedText.slice(candidate.endIndex))
  ) {
    return { coordinates: null, problem: 'unrecognised' };
  }
  return candidate.coordinates
    ? { coordinates: candidate.coordinates, problem: null }
    : { coordinates: null, problem: candidate.problem };
}

/** Returns null when text is not one valid position. readCoordinates gives the reason. */
export function parseCoordinates(text: string): Coordinates | null {
  return readCoordinates(text).coordinates;
}
