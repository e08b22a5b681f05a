import type { WaypointFilter } from '../../types/filter';

/** The props of every part of the filter sheet. */
export interface FilterEditorProps {
  filter: WaypointFilter;
  onChange: (filter: WaypointFilter) => void;
}

export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
