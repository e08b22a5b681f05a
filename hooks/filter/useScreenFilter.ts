import { useMemo, useState } from 'react';

import { useFilterStore } from '../../contexts/filterStore';
import { EMPTY_FILTER, restrictToList, type WaypointFilter } from '../../types/filter';

interface ScreenFilter {
  /** What the user edits. */
  filter: WaypointFilter;
  /** filter, restricted to the opened list. */
  queryFilter: WaypointFilter;
  setFilter(filter: WaypointFilter): void;
}

/** A list opens unfiltered: with the shared filter on "Not found", the Found list would look empty. */
export function useScreenFilter(listId: string | undefined): ScreenFilter {
  const shared = useFilterStore();
  const [listFilter, setListFilter] = useState(EMPTY_FILTER);
  const filter = listId ? listFilter : shared.filter;
  const queryFilter = useMemo(() => restrictToList(filter, listId), [filter, listId]);
  return { filter, queryFilter, setFilter: listId ? setListFilter : shared.setFilter };
}
