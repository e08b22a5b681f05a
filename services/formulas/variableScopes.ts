import { and, asc, eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { cacheVariables, listVariables } from '../../database/schema/formulas';
import { listMemberships, userLists } from '../../database/schema/lists';
import { isInIdSet } from '../waypoints/conditions';
import type { VariableValues } from './evaluateExpression';

export const VARIABLE_NAME_PATTERN = /^[A-Za-z]$/;

export interface VariableOwner {
  kind: 'cache' | 'list';
  id: string;
}

export interface VariableScope {
  owner: VariableOwner;
  /** null for the cache's own scope. */
  listName: string | null;
  values: VariableValues;
}

/** Returns each cache's scopes in order of precedence: its own, then those of the user's lists that hold it. */
export async function readVariableScopes(
  database: Database,
  cacheIds: string[],
): Promise<Map<string, VariableScope[]>> {
  const cacheRows = await database
    .select()
    .from(cacheVariables)
    .where(isInIdSet(cacheVariables.waypointId, cacheIds));
  const listRows = await database
    .select({
      cacheId: listMemberships.waypointId,
      listId: userLists.id,
      listName: userLists.name,
      name: listVariables.name,
      value: listVariables.value,
    })
    .from(listMemberships)
    .innerJoin(userLists, eq(userLists.id, listMemberships.listId))
    .leftJoin(listVariables, eq(listVariables.listId, userLists.id))
    .where(and(isInIdSet(listMemberships.waypointId, cacheIds), eq(userLists.system, false)))
    .orderBy(asc(userLists.order), asc(userLists.id));

  const scopesByCacheId = new Map<string, VariableScope[]>(
    cacheIds.map((id) => [id, [{ owner: { kind: 'cache', id }, listName: null, values: {} }]]),
  );
  for (const { waypointId, name, value } of cacheRows) {
    const scope = scopesByCacheId.get(waypointId)?.[0];
    if (scope) scope.values = { ...scope.values, [name]: value };
  }
  for (const { cacheId, listId, listName, name, value } of listRows) {
    const scopes = scopesByCacheId.get(cacheId) ?? [];
    let scope = scopes.find(({ owner }) => owner.kind === 'list' && owner.id === listId);
    if (!scope) {
      scope = { owner: { kind: 'list', id: listId }, listName, values: {} };
      scopes.push(scope);
    }
    if (name !== null && value !== null) scope.values = { ...scope.values, [name]: value };
  }
  return scopesByCacheId;
}

/** An empty value removes the variable, so that a later scope's value applies. */
export function replaceValue(scope: VariableScope, name: string, value: string): VariableScope {
  const entries = Object.entries({ ...scope.values, [name]: value });
  return { ...scope, values: Object.fromEntries(entries.filter(([, entryValue]) => entryValue !== '')) };
}

/** For each name, the first scope that has a value decides. */
export function resolveValues(scopes: VariableScope[]): VariableValues {
  return scopes.reduceRight<VariableValues>((values, scope) => ({ ...values, ...scope.values }), {});
}

/** An empty value deletes the variable. */
export async function writeVariable(
  database: Database,
  owner: VariableOwner,
  name: string,
  value: string,
): Promise<void> {
  if (!VARIABLE_NAME_PATTERN.test(name)) throw new Error(`name must be one letter, got "${name}"`);
  if (owner.kind === 'cache') {
    await database
      .delete(cacheVariables)
      .where(and(eq(cacheVariables.waypointId, owner.id), eq(cacheVariables.name, name)));
    if (value !== '') await database.insert(cacheVariables).values({ waypointId: owner.id, name, value });
  } else {
    await database
      .delete(listVariables)
      .where(and(eq(listVariables.listId, owner.id), eq(listVariables.name, name)));
    if (value !== '') await database.insert(listVariables).values({ listId: owner.id, name, value });
  }
}
