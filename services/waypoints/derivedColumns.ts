import type { Waypoint } from '../../database/schema/waypoints';
import type { Coordinates } from '../../types/geo';
import { getUnitVector } from '../../utils/geodesy';
import { normalizeForSearch } from '../../utils/text';
import { getQuadkey } from '../map/quadkey';

const SORT_NUMBER_WIDTH = 6;

export type DerivedColumnInputs = Pick<
  Waypoint,
  'code' | 'name' | 'customName' | 'owner' | 'lat' | 'lon' | 'correctedLat' | 'correctedLon'
>;
export type DerivedColumns = Pick<
  Waypoint,
  'displayLat' | 'displayLon' | 'unitX' | 'unitY' | 'unitZ' | 'quadkey' | 'sortName' | 'searchText'
>;

export function getDisplayName(waypoint: Pick<Waypoint, 'name' | 'customName'>): string {
  return waypoint.customName ?? waypoint.name;
}

/** Returns the corrected coordinates when present, else the original ones, else null. */
export function getDisplayCoordinates({
  displayLat,
  displayLon,
}: Pick<Waypoint, 'displayLat' | 'displayLon'>): Coordinates | null {
  return displayLat === null || displayLon === null ? null : { lat: displayLat, lon: displayLon };
}

/** Pads numbers with zeros, so that "Trail #2" sorts before "Trail #10". */
function getSortName(name: string): string {
  return normalizeForSearch(name).replace(/\d+/g, (digits) => digits.padStart(SORT_NUMBER_WIDTH, '0'));
}

/** SQLite on the phone has no trigonometry and folds only ASCII case, so these columns are computed here. */
export function computeDerivedColumns(waypoint: DerivedColumnInputs): DerivedColumns {
  const displayLat = waypoint.correctedLat ?? waypoint.lat;
  const displayLon = waypoint.correctedLon ?? waypoint.lon;
  const coordinates = getDisplayCoordinates({ displayLat, displayLon });
  const unitVector = coordinates && getUnitVector(coordinates);
  return {
    displayLat,
    displayLon,
    unitX: unitVector?.x ?? null,
    unitY: unitVector?.y ?? null,
    unitZ: unitVector?.z ?? null,
    quadkey: coordinates && getQuadkey(coordinates),
    sortName: getSortName(getDisplayName(waypoint)),
    searchText: normalizeForSearch(
      [waypoint.code, waypoint.name, waypoint.customName, waypoint.owner].join('\n'),
    ),
  };
}
