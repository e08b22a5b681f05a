import { useCallback, useState } from 'react';

import type { WaypointFilter, WaypointSelection } from '../../types/filter';

interface SelectionState {
  /** With it, toggledIds are the exceptions. Without it, they are the selection. */
  isAll: boolean;
  toggledIds: ReadonlySet<string>;
}

export interface Selection {
  isActive: boolean;
  isAll: boolean;
  count: number;
  value: WaypointSelection;
  isSelected(waypointId: string): boolean;
  /** Starts selecting when that is not active. */
  toggle(waypointId: string): void;
  selectAll(): void;
  selectNone(): void;
  end(): void;
}

const NOTHING_SELECTED: SelectionState = { isAll: false, toggledIds: new Set() };

/** matchCount is the number of matches of filter. */
export function useSelection(filter: WaypointFilter, matchCount: number): Selection {
  const [state, setState] = useState<SelectionState | null>(null);
  // A new filter clears the selection, so that no action reaches a waypoint that is not in the list.
  const [selectedFilter, setSelectedFilter] = useState(filter);
  if (filter !== selectedFilter) {
    setSelectedFilter(filter);
    setState(state && NOTHING_SELECTED);
  }

  const toggle = useCallback((waypointId: string) => {
    setState((previous) => {
      const toggledIds = new Set(previous?.toggledIds);
      if (!toggledIds.delete(waypointId)) toggledIds.add(waypointId);
      return { isAll: previous?.isAll ?? false, toggledIds };
    });
  }, []);

  const { isAll, toggledIds } = state ?? NOTHING_SELECTED;
  return {
    isActive: state !== null,
    isAll: isAll && toggledIds.size === 0,
    count: isAll ? Math.max(0, matchCount - toggledIds.size) : toggledIds.size,
    value: isAll ? { filter, excludedIds: [...toggledIds] } : { waypointIds: [...toggledIds] },
    isSelected: (waypointId) => toggledIds.has(waypointId) !== isAll,
    toggle,
    selectAll: () => setState({ ...NOTHING_SELECTED, isAll: true }),
    selectNone: () => setState(NOTHING_SELECTED),
    end: () => setState(null),
  };
}
