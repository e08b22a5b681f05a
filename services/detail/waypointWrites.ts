import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { waypointDetails } from '../../database/schema/listings';
import { type NewWaypoint, type Waypoint, waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { Coordinates } from '../../types/geo';
import { type TypeImage, WAYPOINT_TYPES, type WaypointType } from '../../types/waypoint';
import { UserFacingError } from '../errors';
import { computeDerivedColumns } from '../waypoints/derivedColumns';

export interface NewUserWaypoint {
  id: string;
  parent: Waypoint | null;
  name: string;
  typeImage: TypeImage;
  coordinates: Coordinates | null;
  description?: string;
}

export async function readWaypoint(database: Database, waypointId: string): Promise<Waypoint> {
  const waypoint = await database.select().from(waypoints).where(eq(waypoints.id, waypointId)).get();
  if (!waypoint) throw new UserFacingError(t('detail.deleted.title'));
  return waypoint;
}

export async function updateWaypoint(
  transaction: Database,
  waypoint: Waypoint,
  columns: Partial<Waypoint>,
): Promise<void> {
  await transaction
    .update(waypoints)
    .set({ ...columns, ...computeDerivedColumns({ ...waypoint, ...columns }), updatedAt: new Date() })
    .where(eq(waypoints.id, waypoint.id));
}

/** Removing an imported correction keeps it removed. Removing the user's own lets imports supply one again. */
export function getCorrectionColumns(waypoint: Waypoint, coordinates: Coordinates | null): Partial<Waypoint> {
  return {
    correctedLat: coordinates?.lat ?? null,
    correctedLon: coordinates?.lon ?? null,
    isCorrectedByUser: coordinates !== null || !waypoint.isCorrectedByUser,
  };
}

/** An import overwrites the lat and lon of its own waypoint, so there the user's position is a correction. */
export function getPositionColumns(waypoint: Waypoint, coordinates: Coordinates | null): Partial<Waypoint> {
  if (!waypoint.isUserCreated) return getCorrectionColumns(waypoint, coordinates);
  return {
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    correctedLat: null,
    correctedLon: null,
  };
}

export function getNameColumns(waypoint: Waypoint, name: string): Partial<Waypoint> {
  if (waypoint.isUserCreated) return name === '' ? {} : { name };
  return { customName: name === '' || name === waypoint.name ? null : name };
}

export function getTypeColumns(typeImage: TypeImage): { type: WaypointType; typeImage: TypeImage } {
  return { type: WAYPOINT_TYPES.find((type) => type === typeImage) ?? 'userPoint', typeImage };
}

/** Returns prefix and the next free number. No listing service gives a child a code with "-U". */
async function createCode(transaction: Database, parent: Waypoint | null): Promise<string> {
  const prefix = parent ? `${parent.code}-U` : 'WP';
  // ":" follows "9", so the range holds the codes that continue with a digit, and the index serves it.
  const row = await transaction
    .select({
      number: sql<number | null>`max(cast(substr(${waypoints.code}, length(${prefix}) + 1) as integer))`,
    })
    .from(waypoints)
    .where(sql`${waypoints.code} >= ${`${prefix}0`} and ${waypoints.code} < ${`${prefix}:`}`)
    .get();
  return prefix + String((row?.number ?? 0) + 1).padStart(parent ? 1 : 4, '0');
}

/** An empty name becomes the code. */
export async function insertUserWaypoint(
  transaction: Database,
  { id, parent, name, typeImage, coordinates, description }: NewUserWaypoint,
): Promise<void> {
  const code = await createCode(transaction, parent);
  const row = {
    id,
    kind: parent ? 'child' : 'plain',
    code,
    sourceId: parent?.sourceId,
    parentId: parent?.id,
    parentCode: parent?.code,
    name: name || code,
    customName: null,
    owner: null,
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    correctedLat: null,
    correctedLon: null,
    ...getTypeColumns(typeImage),
    isUserCreated: true,
    updatedAt: new Date(),
  } satisfies Partial<NewWaypoint>;
  await transaction.insert(waypoints).values({ ...row, ...computeDerivedColumns(row) });
  await transaction.insert(waypointDetails).values({ waypointId: id, description });
}
