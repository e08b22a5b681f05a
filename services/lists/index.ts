import { eq } from 'drizzle-orm';

import { listVariables } from '../../database/schema/formulas';
import type { UserList } from '../../database/schema/lists';
import type { WaypointSelection } from '../../types/filter';
import type { ListSummary } from '../../types/list';
import type { ServiceContext } from '../ServiceContext';
import { buildSelectionCondition } from '../waypoints/selection';
import { addMembersWhere, getListIdsByWaypoint, removeMembersWhere } from './memberships';
import {
  createList,
  deleteList,
  insertSystemLists,
  moveList,
  readLists,
  renameList,
  summarizeLists,
} from './userLists';

/** rename, move and delete reject for a system list. */
export interface ListService {
  list(): Promise<UserList[]>;
  listWithCounts(): Promise<ListSummary[]>;
  /** Returns the new list's id. */
  create(name: string): Promise<string>;
  rename(listId: string, name: string): Promise<void>;
  move(listId: string, offset: number): Promise<void>;
  delete(listId: string): Promise<void>;
  /** Counts the shared variables that delete would remove. */
  countVariables(listId: string): Promise<number>;
  /** Returns the ids of the waypoints that were not members before. */
  addMembers(listId: string, selection: WaypointSelection): Promise<string[]>;
  /** Returns the ids of the waypoints that were members before. */
  removeMembers(listId: string, selection: WaypointSelection): Promise<string[]>;
  getListIdsByWaypoint(waypointIds: readonly string[]): Promise<Record<string, string[]>>;
}

export interface ListServices {
  lists: ListService;
}

export function createListServices(context: ServiceContext): ListServices {
  const { database, runTransaction, changes } = context;
  context.onStart(() => insertSystemLists(database));

  async function changeMembers(
    applyChange: typeof addMembersWhere,
    listId: string,
    selection: WaypointSelection,
  ): Promise<string[]> {
    const changedIds = await applyChange(database, listId, await buildSelectionCondition(context, selection));
    changes.publish('lists', 'waypoints');
    return changedIds;
  }

  return {
    lists: {
      list: () => readLists(database),
      listWithCounts: () => summarizeLists(database),

      async create(name) {
        const listId = context.platform.createUuid();
        await runTransaction((transaction) => createList(transaction, listId, name));
        changes.publish('lists');
        return listId;
      },

      async rename(listId, name) {
        await runTransaction((transaction) => renameList(transaction, listId, name));
        changes.publish('lists');
      },

      async move(listId, offset) {
        await runTransaction((transaction) => moveList(transaction, listId, offset));
        changes.publish('lists');
      },

      async delete(listId) {
        await runTransaction((transaction) => deleteList(transaction, listId));
        changes.publish('lists', 'waypoints', 'variables');
      },

      countVariables: (listId) => database.$count(listVariables, eq(listVariables.listId, listId)),
      addMembers: (listId, selection) => changeMembers(addMembersWhere, listId, selection),
      removeMembers: (listId, selection) => changeMembers(removeMembersWhere, listId, selection),
      getListIdsByWaypoint: (waypointIds) => getListIdsByWaypoint(database, waypointIds),
    },
  };
}
