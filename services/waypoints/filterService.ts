import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { importFiles } from '../../database/schema/files';
import { userLists } from '../../database/schema/lists';
import { savedFilters } from '../../database/schema/savedFilters';
import {
  DEFAULT_SORT_ORDER,
  EMPTY_FILTER,
  filterSchema,
  sortOrderSchema,
  type WaypointFilter,
} from '../../types/filter';
import type { ServiceContext } from '../ServiceContext';
import { readStoredValue, writeStoredValue } from '../settings/storedValues';
import { parseUniqueName } from './uniqueName';

const ACTIVE_VIEW_KEY = 'activeView';

const activeViewSchema = z.object({ filter: filterSchema, sortOrder: sortOrderSchema });

/** The filter that the map and the list share, and the list's order. */
export type ActiveView = z.infer<typeof activeViewSchema>;

export interface SavedFilter {
  id: string;
  name: string;
  filter: WaypointFilter;
}

/** No method stores the search text: it would hide waypoints long after the user typed it. */
export interface FilterService {
  getActiveView(): Promise<ActiveView>;
  setActiveView(view: ActiveView): Promise<void>;
  /** In name order. */
  listSaved(): Promise<SavedFilter[]>;
  save(name: string, filter: WaypointFilter): Promise<void>;
  deleteSaved(id: string): Promise<void>;
  /** Drops deleted lists and a deleted overlay. Returns filter itself when it refers to none. */
  removeMissingReferences(filter: WaypointFilter): Promise<WaypointFilter>;
}

export function createFilterService({
  database,
  runTransaction,
  platform,
  changes,
}: ServiceContext): FilterService {
  async function removeMissingReferences(filter: WaypointFilter): Promise<WaypointFilter> {
    if (filter.listIds.length === 0 && !filter.area) return filter;
    const lists = await database.select({ id: userLists.id }).from(userLists);
    const listIds = filter.listIds.filter((listId) => lists.some((list) => list.id === listId));
    const hasAreaFile =
      filter.area && (await database.$count(importFiles, eq(importFiles.id, filter.area.fileId))) > 0;
    const area = hasAreaFile ? filter.area : null;
    return listIds.length === filter.listIds.length && area === filter.area
      ? filter
      : { ...filter, listIds, area };
  }

  return {
    removeMissingReferences,

    async getActiveView() {
      const { filter, sortOrder } = activeViewSchema
        .catch({ filter: EMPTY_FILTER, sortOrder: DEFAULT_SORT_ORDER })
        .parse(await readStoredValue(database, ACTIVE_VIEW_KEY));
      return { filter: await removeMissingReferences(filter), sortOrder };
    },

    setActiveView: ({ filter, sortOrder }) =>
      writeStoredValue(database, ACTIVE_VIEW_KEY, { filter: { ...filter, search: '' }, sortOrder }),

    async listSaved() {
      const rows = await database
        .select()
        .from(savedFilters)
        .orderBy(sql`${savedFilters.name} collate nocase`);
      return Promise.all(
        rows.map(async (row) => ({
          ...row,
          filter: await removeMissingReferences(filterSchema.parse(row.filter)),
        })),
      );
    },

    async save(name, filter) {
      await runTransaction(async (transaction) => {
        const rows = await transaction.select({ name: savedFilters.name }).from(savedFilters);
        const takenNames = rows.map((row) => row.name);
        await transaction.insert(savedFilters).values({
          id: platform.createUuid(),
          name: parseUniqueName(name, takenNames),
          filter: filterSchema.parse({ ...filter, search: '' }),
        });
      });
      changes.publish('savedFilters');
    },

    async deleteSaved(id) {
      await database.delete(savedFilters).where(eq(savedFilters.id, id));
      changes.publish('savedFilters');
    },
  };
}
