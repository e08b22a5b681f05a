import { ne } from 'drizzle-orm';

import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSelection } from '../../types/filter';
import { type Pin, PINS } from '../../types/waypoint';
import type { ServiceContext } from '../ServiceContext';
import { isInIdSet, matchAll } from './conditions';
import { buildSelectionCondition } from './selection';

export interface PinAssignment {
  id: string;
  pin: Pin;
}

/** Returns the previous pins of the waypoints that changed, for restorePins. */
export async function setPins(
  context: ServiceContext,
  selection: WaypointSelection,
  pin: Pin,
): Promise<PinAssignment[]> {
  const condition = matchAll(ne(waypoints.pin, pin), await buildSelectionCondition(context, selection));
  const previousPins = await context.runTransaction(async (transaction) => {
    const rows = await transaction
      .select({ id: waypoints.id, pin: waypoints.pin })
      .from(waypoints)
      .where(condition);
    await transaction.update(waypoints).set({ pin, updatedAt: new Date() }).where(condition);
    return rows;
  });
  context.changes.publish('waypoints');
  return previousPins;
}

export async function restorePins(context: ServiceContext, assignments: PinAssignment[]): Promise<void> {
  await context.runTransaction(async (transaction) => {
    for (const pin of PINS) {
      const ids = assignments.filter((assignment) => assignment.pin === pin).map(({ id }) => id);
      await transaction
        .update(waypoints)
        .set({ pin, updatedAt: new Date() })
        .where(isInIdSet(waypoints.id, ids));
    }
  });
  context.changes.publish('waypoints');
}
