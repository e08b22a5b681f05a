import { FAR_FROM_CACHE_M, MAX_SCAN_RESULT_COUNT } from '../../config/puzzles';
import type { Coordinates } from '../../types/geo';
import {
  findCoordinates,
  getCoordinatesKey,
  normalizeNotation,
  toCoordinates,
} from '../../utils/coordinates';
import { getDistanceM } from '../../utils/geodesy';
import { extractText } from '../../utils/html';
import { findFormulas, getFormulaKey } from '../formulas/findFormulas';
import type { WaypointDetail } from './detailService';

const CONTEXT_LENGTH = 48;

export interface ScannedPosition {
  coordinates: Coordinates;
  /** The words before the match. */
  context: string;
  /** From the cache. null when the cache has no position. */
  distanceM: number | null;
  /** False for a position that is far off, or is the cache's own. */
  isSuggested: boolean;
}

export interface ScannedFormula {
  formula: string;
  context: string;
}

export interface ScanResult {
  positions: ScannedPosition[];
  formulas: ScannedFormula[];
  /** Matches that are children already. */
  existingCount: number;
  /** Matches beyond MAX_SCAN_RESULT_COUNT. */
  omittedCount: number;
}

/** Returns the end of the last sentence or line before index, cut at a word. */
function getContext(text: string, index: number): string {
  const precedingText = text.slice(Math.max(0, index - CONTEXT_LENGTH), index).trimEnd();
  const sentence = precedingText.split(/\n|(?<=[.!?]) /).pop() ?? '';
  const isCut = index > CONTEXT_LENGTH && sentence === precedingText;
  return isCut ? `…${sentence.replace(/^\S* /, '')}` : sentence.trim();
}

function getDescriptionText({ details }: WaypointDetail): string {
  const shortText = details.isShortDescriptionHtml
    ? extractText(details.shortDescription)
    : details.shortDescription;
  const longText = details.isDescriptionHtml ? extractText(details.description) : details.description;
  return normalizeNotation(`${shortText}\n${longText}`);
}

function listPositions({ lat, lon, correctedLat, correctedLon }: WaypointDetail['waypoint']): Coordinates[] {
  return [toCoordinates(lat, lon), toCoordinates(correctedLat, correctedLon)].filter(
    (coordinates) => coordinates !== null,
  );
}

export function scanDescriptions(detail: WaypointDetail): ScanResult {
  const text = getDescriptionText(detail);
  const cachePositions = listPositions(detail.waypoint);
  const [cachePosition = null] = cachePositions;
  const cacheKeys = cachePositions.map(getCoordinatesKey);
  const childKeys = new Set(detail.children.flatMap(listPositions).map(getCoordinatesKey));
  const formulaKeys = new Set(detail.children.map(({ formula }) => getFormulaKey(formula ?? '')));

  const allPositions = findCoordinates(text, cachePosition);
  const allFormulas = findFormulas(text);
  const newPositions = allPositions.filter(
    ({ coordinates }) => !childKeys.has(getCoordinatesKey(coordinates)),
  );
  const newFormulas = allFormulas.filter(({ formula }) => !formulaKeys.has(getFormulaKey(formula)));

  const positions = newPositions.slice(0, MAX_SCAN_RESULT_COUNT).map(({ coordinates, index }) => {
    const distanceM = cachePosition && getDistanceM(cachePosition, coordinates);
    const isSuggested =
      (distanceM ?? 0) <= FAR_FROM_CACHE_M && !cacheKeys.includes(getCoordinatesKey(coordinates));
    return { coordinates, context: getContext(text, index), distanceM, isSuggested };
  });
  const formulas = newFormulas
    .slice(0, MAX_SCAN_RESULT_COUNT)
    .map(({ formula, index }) => ({ formula, context: getContext(text, index) }));
  const newCount = newPositions.length + newFormulas.length;
  return {
    positions,
    formulas,
    existingCount: allPositions.length + allFormulas.length - newCount,
    omittedCount: newCount - positions.length - formulas.length,
  };
}
