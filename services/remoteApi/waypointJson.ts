import type { ListingLog, WaypointDetails } from '../../database/schema/listings';
import type { Log } from '../../database/schema/logs';
import type { Waypoint } from '../../database/schema/waypoints';
import { formatIsoWithOffset } from '../../utils/logTime';

// Each function lists its fields, so that a new column, such as a password, is never published by accident.

export function toWaypointJson(waypoint: Waypoint): object {
  return {
    id: waypoint.id,
    kind: waypoint.kind,
    code: waypoint.code,
    sourceId: waypoint.sourceId,
    parentId: waypoint.parentId,
    name: waypoint.name,
    customName: waypoint.customName,
    lat: waypoint.lat,
    lon: waypoint.lon,
    correctedLat: waypoint.correctedLat,
    correctedLon: waypoint.correctedLon,
    type: waypoint.type,
    typeImage: waypoint.typeImage,
    pin: waypoint.pin,
    size: waypoint.size,
    difficulty: waypoint.difficulty,
    terrain: waypoint.terrain,
    status: waypoint.status,
    owner: waypoint.owner,
    hiddenDate: waypoint.hiddenDate,
    favouritePoints: waypoint.favouritePoints,
    found: waypoint.found,
    didNotFind: waypoint.didNotFind,
    updatedAt: waypoint.updatedAt,
  };
}

export function toDetailsJson(details: WaypointDetails): object {
  return {
    url: details.url,
    attribution: details.attribution,
    shortDescription: details.shortDescription,
    isShortDescriptionHtml: details.isShortDescriptionHtml,
    description: details.description,
    isDescriptionHtml: details.isDescriptionHtml,
    hint: details.hint,
    note: details.note,
    attributes: details.attributes,
  };
}

export function toListingLogJson({ type, rawType, date, author, text }: ListingLog): object {
  return { type, rawType, date, author, text };
}

export function toOwnLogJson(log: Log): object {
  const { id, type, text, favourite, status } = log;
  return { id, type, date: formatIsoWithOffset(log), text, favourite, status };
}
