import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedFilters } from '../../hooks/filter/useSavedFilters';
import { findSavedFilter } from '../../services/waypoints/filterCriteria';
import { EMPTY_FILTER } from '../../types/filter';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import type { FilterEditorProps } from './filterFields';
import { FilterSection } from './FilterSection';

interface SavedFilterSectionProps extends FilterEditorProps {
  /** False inside an opened list, which would ignore the lists of a saved filter. */
  canFilterByList: boolean;
}

export function SavedFilterSection({
  filter,
  onChange,
  canFilterByList,
}: SavedFilterSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const savedFilters = useSavedFilters().savedFilters.filter(
    (saved) => canFilterByList || saved.filter.listIds.length === 0,
  );
  const appliedFilter = findSavedFilter(savedFilters, filter);
  if (savedFilters.length === 0) return null;
  return (
    <FilterSection title={t('filter.sections.saved')}>
      <ChipGroup>
        {savedFilters.map((saved) => (
          <Chip
            key={saved.id}
            title={saved.name}
            icon="bookmark-border"
            isSelected={saved === appliedFilter}
            onPress={() =>
              onChange({ ...(saved === appliedFilter ? EMPTY_FILTER : saved.filter), search: filter.search })
            }
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
