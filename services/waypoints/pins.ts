import { ne, sql } from 'drizzle-orm';

import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSelection } from '../../types/filter';
import { type Pin, PINS } from '../../types/waypoint';
import type { ServiceContext } from '../ServiceContext';
import { runBulkStatement } from './bulkStatement';
import { isInIdSet, matchAll } from './conditions';
import { buildSelectionCondition, readWaypointValues } from './selection';

export type PinAssignment = [waypointId: string, pin: Pin];

function writePin(context: ServiceContext, assignments: PinAssignment[], pin: Pin): Promise<void> {
  const waypointIds = assignments.map((assignment) => assignment[0]);
  return runBulkStatement(
    context,
    context.database
      .update(waypoints)
      .set({ pin, updatedAt: new Date() })
      .where(isInIdSet(waypoints.id, waypointIds)),
  );
}

/** Returns the previous pins of the waypoints that changed, for restorePins. */
export async function setPins(
  context: ServiceContext,
  selection: WaypointSelection,
  pin: Pin,
): Promise<PinAssignment[]> {
  const previousPins = await readWaypointValues<PinAssignment>(
    context.database,
    sql`json_array(${waypoints.id}, ${waypoints.pin})`,
    matchAll(ne(waypoints.pin, pin), await buildSelectionCondition(context, selection)),
  );
  await writePin(context, previousPins, pin);
  context.changes.publish('waypoints');
  return previousPins;
}

export async function restorePins(context: ServiceContext, assignments: PinAssignment[]): Promise<void> {
  for (const pin of PINS) {
    const pinAssignments = assignments.filter((assignment) => assignment[1] === pin);
    await writePin(context, pinAssignments, pin);
  }
  context.changes.publish('waypoints');
}
