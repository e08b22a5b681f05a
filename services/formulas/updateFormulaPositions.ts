import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../database/connection';
import { waypointFormulas } from '../../database/schema/formulas';
import { waypoints } from '../../database/schema/waypoints';
import type { Coordinates } from '../../types/geo';
import { toCoordinates } from '../../utils/coordinates';
import { getPositionColumns, readWaypoint, updateWaypoint } from '../detail/waypointWrites';
import { evaluateFormula } from './evaluateFormula';
import { readVariableScopes, resolveValues } from './variableScopes';

const caches = alias(waypoints, 'caches');

export interface StoredFormula {
  waypointId: string;
  cacheId: string;
  formula: string;
  evaluatedValues: string | null;
  cacheCoordinates: Coordinates | null;
}

/** condition may refer to waypoint_formulas and to the child's row in waypoints. */
export async function readFormulas(database: Database, condition?: SQL): Promise<StoredFormula[]> {
  const rows = await database
    .select({
      waypointId: waypointFormulas.waypointId,
      formula: waypointFormulas.formula,
      evaluatedValues: waypointFormulas.evaluatedValues,
      cacheId: caches.id,
      lat: caches.lat,
      lon: caches.lon,
    })
    .from(waypointFormulas)
    // A cross join fixes the join order. Left to itself, SQLite scans every child waypoint.
    .crossJoin(waypoints)
    .crossJoin(caches)
    .where(and(eq(waypoints.id, waypointFormulas.waypointId), eq(caches.id, waypoints.parentId), condition));
  return rows.map(({ lat, lon, ...row }) => ({ ...row, cacheCoordinates: toCoordinates(lat, lon) }));
}

/** Returns whether the position changed. */
async function writePosition(
  transaction: Database,
  waypointId: string,
  coordinates: Coordinates | null,
): Promise<boolean> {
  const waypoint = await readWaypoint(transaction, waypointId);
  const storedCoordinates = waypoint.isUserCreated
    ? toCoordinates(waypoint.lat, waypoint.lon)
    : toCoordinates(waypoint.correctedLat, waypoint.correctedLon);
  if (storedCoordinates?.lat === coordinates?.lat && storedCoordinates?.lon === coordinates?.lon)
    return false;
  await updateWaypoint(transaction, waypoint, getPositionColumns(waypoint, coordinates));
  return true;
}

/** Evaluates the formulas that match condition and whose variables changed. Returns whether a pin moved. */
export async function updateFormulaPositions(transaction: Database, condition?: SQL): Promise<boolean> {
  const formulas = await readFormulas(transaction, condition);
  if (formulas.length === 0) return false;

  const scopesByCacheId = await readVariableScopes(
    transaction,
    formulas.map(({ cacheId }) => cacheId),
  );
  let hasMovedPin = false;
  for (const { waypointId, cacheId, formula, evaluatedValues, cacheCoordinates } of formulas) {
    const values = resolveValues(scopesByCacheId.get(cacheId) ?? []);
    const serializedValues = JSON.stringify(values);
    if (serializedValues === evaluatedValues) continue;

    const { coordinates } = evaluateFormula(formula, values, cacheCoordinates);
    if (await writePosition(transaction, waypointId, coordinates)) hasMovedPin = true;
    await transaction
      .update(waypointFormulas)
      .set({ evaluatedValues: serializedValues })
      .where(eq(waypointFormulas.waypointId, waypointId));
  }
  return hasMovedPin;
}

/** Stores the formula of a child and its result. */
export async function writeFormula(
  transaction: Database,
  waypointId: string,
  formula: string,
): Promise<void> {
  await transaction
    .insert(waypointFormulas)
    .values({ waypointId, formula })
    .onConflictDoUpdate({ target: waypointFormulas.waypointId, set: { formula, evaluatedValues: null } });
  await updateFormulaPositions(transaction, eq(waypointFormulas.waypointId, waypointId));
}
