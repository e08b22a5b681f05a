import { create } from 'zustand';

import { DEFAULT_SORT_ORDER, EMPTY_FILTER, type SortOrder, type WaypointFilter } from '../types/filter';

interface FilterStore {
  /** Shared by the map and the Waypoints screen. An opened list has a filter of its own. */
  filter: WaypointFilter;
  sortOrder: SortOrder;
  setFilter(filter: WaypointFilter): void;
  setSortOrder(sortOrder: SortOrder): void;
}

export const useFilterStore = create<FilterStore>()((set) => ({
  filter: EMPTY_FILTER,
  sortOrder: DEFAULT_SORT_ORDER,
  setFilter: (filter) => set({ filter }),
  setSortOrder: (sortOrder) => set({ sortOrder }),
}));
