import { eq } from 'drizzle-orm';

import { target } from '../../database/schema/target';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { ServiceContext } from '../ServiceContext';

const TARGET_ROW_ID = 1;

export interface TargetService {
  get(): Promise<Waypoint | null>;
  /** Replaces the current target. */
  set(waypointId: string): Promise<void>;
  remove(): Promise<void>;
}

export function createTargetService({ database, changes }: ServiceContext): TargetService {
  return {
    async get() {
      const row = await database
        .select()
        .from(target)
        .innerJoin(waypoints, eq(waypoints.id, target.waypointId))
        .get();
      return row?.waypoints ?? null;
    },

    async set(waypointId) {
      await database
        .insert(target)
        .values({ id: TARGET_ROW_ID, waypointId })
        .onConflictDoUpdate({ target: target.id, set: { waypointId } });
      changes.publish('target');
    },

    async remove() {
      await database.delete(target);
      changes.publish('target');
    },
  };
}
