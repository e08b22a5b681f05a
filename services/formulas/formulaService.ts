import { eq, type SQL } from 'drizzle-orm';

import { listVariables } from '../../database/schema/formulas';
import { userLists } from '../../database/schema/lists';
import { waypoints } from '../../database/schema/waypoints';
import type { TypeImage } from '../../types/waypoint';
import { getNameColumns, insertUserWaypoint, readWaypoint, updateWaypoint } from '../detail/waypointWrites';
import type { ServiceContext } from '../ServiceContext';
import { hasMembership } from '../waypoints/conditions';
import type { VariableValues } from './evaluateExpression';
import { evaluateFormula } from './evaluateFormula';
import { toSingleLine } from './parseFormula';
import { readFormulas, updateFormulaPositions, writeFormula } from './updateFormulaPositions';
import {
  readVariableScopes,
  resolveValues,
  type VariableOwner,
  type VariableScope,
  writeVariable,
} from './variableScopes';

export interface FormulaInput {
  parentId: string;
  /** Absent for a new child. */
  waypointId?: string;
  name: string;
  typeImage: TypeImage;
  formula: string;
}

export interface ListVariables {
  listName: string;
  values: VariableValues;
  /** What the formulas of the list's caches still lack, sorted. */
  missingNames: string[];
}

export interface FormulaService {
  /** Returns the child's id. A formula with no result is stored too, and its child has no position. */
  save(input: FormulaInput): Promise<string>;
  getScopes(cacheId: string): Promise<VariableScope[]>;
  /** Returns null when the list does not exist. */
  getListVariables(listId: string): Promise<ListVariables | null>;
  /** An empty value deletes the variable. The pins that depend on it move in the same transaction. */
  setVariable(owner: VariableOwner, name: string, value: string): Promise<void>;
}

/** Matches the children of the caches that see the variables of owner. */
function buildScopeCondition(owner: VariableOwner): SQL {
  return owner.kind === 'cache'
    ? eq(waypoints.parentId, owner.id)
    : hasMembership(waypoints.parentId, [owner.id]);
}

export function createFormulaService({
  database,
  runTransaction,
  changes,
  platform,
}: ServiceContext): FormulaService {
  return {
    async save({ parentId, waypointId, name, typeImage, formula }) {
      const id = waypointId ?? platform.createUuid();
      await runTransaction(async (transaction) => {
        if (waypointId) {
          const waypoint = await readWaypoint(transaction, id);
          await updateWaypoint(transaction, waypoint, {
            ...getNameColumns(waypoint, name.trim()),
            ...(waypoint.isUserCreated && { typeImage }),
          });
        } else {
          const parent = await readWaypoint(transaction, parentId);
          await insertUserWaypoint(transaction, {
            id,
            parent,
            name: name.trim(),
            typeImage,
            coordinates: null,
          });
        }
        await writeFormula(transaction, id, toSingleLine(formula));
      });
      changes.publish('waypoints');
      return id;
    },

    async getScopes(cacheId) {
      return (await readVariableScopes(database, [cacheId])).get(cacheId) ?? [];
    },

    async getListVariables(listId) {
      const list = await database.select().from(userLists).where(eq(userLists.id, listId)).get();
      if (!list) return null;
      const rows = await database.select().from(listVariables).where(eq(listVariables.listId, listId));
      const formulas = await readFormulas(database, buildScopeCondition({ kind: 'list', id: listId }));
      const scopesByCacheId = await readVariableScopes(
        database,
        formulas.map(({ cacheId }) => cacheId),
      );
      const missingNames = formulas.flatMap(({ formula, cacheId }) => {
        const values = resolveValues(scopesByCacheId.get(cacheId) ?? []);
        return evaluateFormula(formula, values, null).variableNames.filter((name) => !values[name]);
      });
      return {
        listName: list.name,
        values: Object.fromEntries(rows.map(({ name, value }) => [name, value])),
        missingNames: [...new Set(missingNames)].sort(),
      };
    },

    async setVariable(owner, name, value) {
      const hasMovedPin = await runTransaction(async (transaction) => {
        await writeVariable(transaction, owner, name, value.trim());
        return updateFormulaPositions(transaction, buildScopeCondition(owner));
      });
      changes.publish('variables');
      if (hasMovedPin) changes.publish('waypoints');
    },
  };
}
