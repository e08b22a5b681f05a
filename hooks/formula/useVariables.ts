import type { UseQueryResult } from '@tanstack/react-query';

import type { ListVariables } from '../../services/formulas/formulaService';
import type { VariableOwner, VariableScope } from '../../services/formulas/variableScopes';
import { type AutosavedText, useAutosavedText } from '../detail/useAutosavedText';
import { useServiceQuery } from '../useServiceQuery';

export function useVariableScopes(cacheId: string): UseQueryResult<VariableScope[]> {
  return useServiceQuery({
    key: ['variableScopes', cacheId],
    topics: ['variables', 'lists'],
    load: ({ formulas }) => formulas.getScopes(cacheId),
  });
}

export function useListVariables(listId: string): UseQueryResult<ListVariables | null> {
  return useServiceQuery({
    key: ['listVariables', listId],
    topics: ['variables', 'lists', 'waypoints'],
    load: ({ formulas }) => formulas.getListVariables(listId),
  });
}

export function useVariableText(owner: VariableOwner, name: string, storedValue: string): AutosavedText {
  return useAutosavedText(storedValue, ({ formulas }, value) => formulas.setVariable(owner, name, value));
}
