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

const PRECEDING_LENGTH = 48;
const FOLLOWING_LENGTH = 80;
const SENTENCE_BREAK = /\n|(?<=[.!?])\s/;

/** The words around a match, within its sentence. */
export interface MatchContext {
  before: string;
  after: string;
}

export interface ScannedPosition {
  coordinates: Coordinates;
  context: MatchContext;
  /** From the cache. null when the cache has no position. */
  distanceM: number | null;
  /** False for a position that is far off, or is the cache's own. */
  isSuggested: boolean;
}

export interface ScannedFormula {
  formula: string;
  context: MatchContext;
}

export interface ScanResult {
  positions: ScannedPosition[];
  formulas: ScannedFormula[];
  /** Matches that are children already. */
  existingCount: number;
  /** Matches beyond MAX_SCAN_RESULT_COUNT. */
  omittedCount: number;
}

/** Drops the word that a length limit cuts. A label on the line above counts as the words before. */
function getContext(text: string, { index, endIndex }: { index: number; endIndex: number }): MatchContext {
  const precedingText = text.slice(Math.max(0, index - PRECEDING_LENGTH), index);
  const followingText = text.slice(endIndex, endIndex + FOLLOWING_LENGTH);
  const before =
    precedingText
      .replace(/(?<![.!?\d])\n$/, '')
      .split(SENTENCE_BREAK)
      .pop() ?? '';
  const after = followingText.split(SENTENCE_BREAK)[0] ?? '';
  return {
    before: (before.length >= PRECEDING_LENGTH - 1 ? before.replace(/^\S*/, '') : before).trim(),
    after: (after.length === FOLLOWING_LENGTH ? after.replace(/\S*$/, '') : after)
      .replace(/^[\s.,;:]+/, '')
      .trim(),
  };
}

/** Puts an ellipsis in place of the match. Returns '' when no words surround it. */
export function formatContext({ before, after }: MatchContext): string {
  return before || after ? `${before} … ${after}`.trim() : '';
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

  const positions = newPositions.slice(0, MAX_SCAN_RESULT_COUNT).map(({ coordinates, ...range }) => {
    const distanceM = cachePosition && getDistanceM(cachePosition, coordinates);
    const isSuggested =
      (distanceM ?? 0) <= FAR_FROM_CACHE_M && !cacheKeys.includes(getCoordinatesKey(coordinates));
    return { coordinates, context: getContext(text, range), distanceM, isSuggested };
  });
  const formulas = newFormulas
    .slice(0, MAX_SCAN_RESULT_COUNT)
    .map(({ formula, ...range }) => ({ formula, context: getContext(text, range) }));
  const newCount = newPositions.length + newFormulas.length;
  return {
    positions,
    formulas,
    existingCount: allPositions.length + allFormulas.length - newCount,
    omittedCount: newCount - positions.length - formulas.length,
  };
}
