import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { logs } from '../../database/schema/logs';
import { waypoints } from '../../database/schema/waypoints';
import type { LogType } from '../../types/log';

/** Call after a log's type changed. previousType is null for a new log, and type for a deleted one. */
export async function updateWaypointFlags(
  transaction: Database,
  waypointId: string,
  previousType: LogType | null,
  type: LogType | null,
): Promise<void> {
  if (previousType === type) return;
  const isWaypoint = eq(waypoints.id, waypointId);

  if (type === 'found') {
    await transaction
      .update(waypoints)
      .set({ found: true, isFoundByLog: true })
      .where(and(isWaypoint, eq(waypoints.found, false)));
  }
  if (type === 'didNotFind') await transaction.update(waypoints).set({ didNotFind: true }).where(isWaypoint);

  if (previousType === null) return;
  const remainingCount = await transaction.$count(
    logs,
    and(eq(logs.waypointId, waypointId), eq(logs.type, previousType)),
  );
  if (remainingCount > 0) return;
  if (previousType === 'found') {
    await transaction
      .update(waypoints)
      .set({ found: false, isFoundByLog: false })
      .where(and(isWaypoint, eq(waypoints.isFoundByLog, true)));
  }
  if (previousType === 'didNotFind')
    await transaction.update(waypoints).set({ didNotFind: false }).where(isWaypoint);
}
