import { type Column, eq, inArray, isNotNull, ne, not, type SQL, sql } from 'drizzle-orm';

import { cacheVariables, waypointFormulas } from '../../database/schema/formulas';
import { waypointDetails } from '../../database/schema/listings';
import { logs, unsavedLogForms } from '../../database/schema/logs';
import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSelection } from '../../types/filter';
import type { ServiceContext } from '../ServiceContext';
import { runBulkWrite } from './bulkStatement';
import { deleteWithDependents } from './cascadeDeletion';
import { isInIdSet, matchAll, matchAny } from './conditions';
import { getDisplayName } from './derivedColumns';
import { getSelectedIds } from './selection';

/** The user's data that an import cannot bring back, in the order that the confirmation names it. */
export const LOSS_KINDS = [
  'unsentLogs',
  'notes',
  'solved',
  'ownWaypoints',
  'ownChildren',
  'formulas',
  'variables',
  'found',
] as const;
export type LossKind = (typeof LOSS_KINDS)[number];

export interface DeletionPreview {
  /** Deleting these ids leaves out waypoints that start to match the filter after the preview. */
  waypointIds: string[];
  /** Set when waypointIds has one element. */
  name: string | null;
  /** Includes what belongs to the children. `variables` counts caches that have any. */
  lossCounts: Record<LossKind, number>;
}

function sumRows(value: SQL): SQL<number> {
  return sql`total(${value})`;
}

/** A set of rowids is cheaper to build than a set of ids, and SQLite reads the table in its order. */
function selectRowIds(column: Column, ids: string[]): SQL {
  return sql`select ${waypoints}.rowid from json_each(${JSON.stringify(ids)}) as ids
    cross join ${waypoints} on ${column} = ids.value`;
}

/** Returns null when the selection is empty. */
export async function previewDeletion(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<DeletionPreview | null> {
  const { database } = context;
  const waypointIds = await getSelectedIds(context, selection);
  const isSelected = isInIdSet(waypoints.id, waypointIds);
  const unsentLogCount = database.$count(
    logs,
    matchAll(
      eq(logs.waypointId, waypoints.id),
      matchAny(ne(logs.status, 'sent'), eq(logs.hasUnsentEdit, true)),
    ),
  );
  // The literal lets SQLite use the partial index of notes, which keeps descriptions unread.
  const idsWithNote = database
    .select({ id: waypointDetails.waypointId })
    .from(waypointDetails)
    .where(sql`${waypointDetails.note} <> ''`);
  // A form's key is the waypoint's id while it holds a new log.
  const idsWithUnsavedLog = database.select({ id: unsavedLogForms.key }).from(unsavedLogForms);
  const idsWithFormula = database.select({ id: waypointFormulas.waypointId }).from(waypointFormulas);
  const idsWithVariable = database.select({ id: cacheVariables.waypointId }).from(cacheVariables);

  const lossCounts = await database
    .select({
      unsentLogs: sumRows(sql`${unsentLogCount} + (${inArray(waypoints.id, idsWithUnsavedLog)})`),
      notes: sumRows(inArray(waypoints.id, idsWithNote)),
      solved: sumRows(isNotNull(waypoints.correctedLat)),
      ownWaypoints: sumRows(matchAll(eq(waypoints.isUserCreated, true), isSelected)),
      ownChildren: sumRows(matchAll(eq(waypoints.isUserCreated, true), not(isSelected))),
      formulas: sumRows(inArray(waypoints.id, idsWithFormula)),
      variables: sumRows(inArray(waypoints.id, idsWithVariable)),
      found: sumRows(eq(waypoints.found, true)),
    })
    .from(waypoints)
    .where(
      sql`rowid in (${selectRowIds(waypoints.id, waypointIds)} union all ${selectRowIds(waypoints.parentId, waypointIds)})`,
    )
    .get();
  if (!lossCounts || waypointIds.length === 0) return null;

  const onlyWaypoint =
    waypointIds.length === 1 ? await database.select().from(waypoints).where(isSelected).get() : undefined;
  return { waypointIds, name: onlyWaypoint ? getDisplayName(onlyWaypoint) : null, lossCounts };
}

/** Also deletes children, details, logs, formulas, variables, memberships and the target. */
export async function deleteWaypoints(context: ServiceContext, selection: WaypointSelection): Promise<void> {
  const waypointIds =
    'waypointIds' in selection ? selection.waypointIds : await getSelectedIds(context, selection);
  await runBulkWrite(context, (driver) => deleteWithDependents(driver, waypointIds));
  context.changes.publish('waypoints', 'lists', 'logs', 'variables', 'target');
}
