import type { ReactElement } from 'react';

import { useFilterStore } from '../../contexts/filterStore';
import { FilterBar } from './FilterBar';

interface FilterChipsProps {
  isFloating?: boolean;
}

/** Edits the shared filter. It spans the screen's width and has its own edge padding. */
export function FilterChips({ isFloating }: FilterChipsProps): ReactElement {
  const { filter, setFilter } = useFilterStore();
  return <FilterBar filter={filter} onChange={setFilter} isFloating={isFloating} />;
}
