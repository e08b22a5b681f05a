import { count, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { listMemberships, type UserList, userLists } from '../../database/schema/lists';
import { waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import { type FlagListId, isSystemListId, type ListSummary, SYSTEM_LIST_IDS } from '../../types/list';
import { UserFacingError } from '../errors';
import { hasListFlag, isNotIgnored, matchAll } from '../waypoints/conditions';
import { parseUniqueName } from '../waypoints/uniqueName';

export async function insertSystemLists(database: Database): Promise<void> {
  await database
    .insert(userLists)
    .values(SYSTEM_LIST_IDS.map((id, order) => ({ id, name: id, system: true, order })))
    .onConflictDoNothing();
}

/** In display order, with the system lists first and named in the user's language. */
export async function readLists(database: Database): Promise<UserList[]> {
  const lists = await database.select().from(userLists).orderBy(desc(userLists.system), userLists.order);
  return lists.map((list) =>
    isSystemListId(list.id) ? { ...list, name: t(`common.systemLists.${list.id}`) } : list,
  );
}

/** Each count equals the number of rows that the list opens with. */
export async function summarizeLists(database: Database): Promise<ListSummary[]> {
  const counts = { waypointCount: count(), foundCount: sql<number>`total(${waypoints.found})` };
  const countFlagList = (listId: FlagListId, condition?: SQL) =>
    database
      .select({ listId: sql<string>`${listId}`, ...counts })
      .from(waypoints)
      .where(matchAll(hasListFlag(listId), condition));
  // SQLite keeps the order of a cross join, so that this part reads the members only.
  const rows = await database
    .select({ listId: listMemberships.listId, ...counts })
    .from(listMemberships)
    .crossJoin(waypoints)
    .where(matchAll(eq(waypoints.id, listMemberships.waypointId), isNotIgnored()))
    .groupBy(listMemberships.listId)
    .unionAll(countFlagList('found', isNotIgnored()))
    .unionAll(countFlagList('ignored'));

  return (await readLists(database)).map(({ id, name, system }) => {
    const { waypointCount = 0, foundCount = 0 } = rows.find((row) => row.listId === id) ?? {};
    return { id, name, system, waypointCount, foundCount };
  });
}

function assertOwnList(lists: UserList[], listId: string): void {
  const list = lists.find(({ id }) => id === listId);
  if (!list) throw new UserFacingError(t('lists.errors.missing'));
  if (list.system) throw new UserFacingError(t('lists.errors.system', { name: list.name }));
}

export async function createList(transaction: Database, id: string, name: string): Promise<void> {
  const lists = await readLists(transaction);
  const takenNames = lists.map((list) => list.name);
  const order = Math.max(...lists.map((list) => list.order)) + 1;
  await transaction.insert(userLists).values({ id, name: parseUniqueName(name, takenNames), order });
}

export async function renameList(transaction: Database, listId: string, name: string): Promise<void> {
  const lists = await readLists(transaction);
  assertOwnList(lists, listId);
  const takenNames = lists.filter((list) => list.id !== listId).map((list) => list.name);
  await transaction
    .update(userLists)
    .set({ name: parseUniqueName(name, takenNames) })
    .where(eq(userLists.id, listId));
}

/** Moves the list by offset positions among the user's own lists, stopping at either end. */
export async function moveList(transaction: Database, listId: string, offset: number): Promise<void> {
  const lists = await readLists(transaction);
  assertOwnList(lists, listId);
  const ownIds = lists.filter((list) => !list.system).map((list) => list.id);
  const orderedIds = ownIds.filter((id) => id !== listId);
  orderedIds.splice(Math.max(0, ownIds.indexOf(listId) + offset), 0, listId);
  for (const [index, id] of orderedIds.entries()) {
    await transaction
      .update(userLists)
      .set({ order: SYSTEM_LIST_IDS.length + index })
      .where(eq(userLists.id, id));
  }
}

/** Keeps the list's waypoints. */
export async function deleteList(transaction: Database, listId: string): Promise<void> {
  assertOwnList(await readLists(transaction), listId);
  await transaction.delete(userLists).where(eq(userLists.id, listId));
}
