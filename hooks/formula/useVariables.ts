import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Waypoint } from '../../database/schema/waypoints';
import { evaluateFormula, type FormulaResult } from '../../services/formulas/evaluateFormula';
import type { ListVariables } from '../../services/formulas/formulaService';
import {
  replaceValue,
  resolveValues,
  type VariableOwner,
  type VariableScope,
} from '../../services/formulas/variableScopes';
import { toCoordinates } from '../../utils/coordinates';
import { type AutosavedText, useAutosavedText } from '../detail/useAutosavedText';
import { useServiceQuery } from '../useServiceQuery';

const SCOPES_KEY = 'variableScopes';

export function useVariableScopes(cacheId: string): UseQueryResult<VariableScope[]> {
  return useServiceQuery({
    key: [SCOPES_KEY, cacheId],
    topics: ['variables', 'lists'],
    load: ({ formulas }) => formulas.getScopes(cacheId),
  });
}

/** Returns null when formula is null, and until the variables have loaded. */
export function useFormulaResult(cache: Waypoint, formula: string | null): FormulaResult | null {
  const scopes = useVariableScopes(cache.id).data;
  if (formula === null || !scopes) return null;
  return evaluateFormula(formula, resolveValues(scopes), toCoordinates(cache.lat, cache.lon));
}

export function useListVariables(listId: string): UseQueryResult<ListVariables | null> {
  return useServiceQuery({
    key: ['listVariables', listId],
    topics: ['variables', 'lists', 'waypoints'],
    load: ({ formulas }) => formulas.getListVariables(listId),
  });
}

/** Results use the typed value at once, so that a busy database never leaves an outdated position to tap. */
export function useVariableText(owner: VariableOwner, name: string, storedValue: string): AutosavedText {
  const queryClient = useQueryClient();
  return useAutosavedText(`variable/${owner.id}/${name}`, storedValue, ({ formulas }, value) => {
    const filter = { queryKey: [SCOPES_KEY] };
    void queryClient.cancelQueries(filter);
    queryClient.setQueriesData<VariableScope[]>(filter, (scopes) =>
      scopes?.map((scope) => (scope.owner.id === owner.id ? replaceValue(scope, name, value.trim()) : scope)),
    );
    return formulas.setVariable(owner, name, value);
  });
}
