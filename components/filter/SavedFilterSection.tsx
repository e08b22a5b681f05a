import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedFilters } from '../../hooks/filter/useSavedFilters';
import { EMPTY_FILTER } from '../../types/filter';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { findSavedFilter } from './filterCriteria';
import type { FilterEditorProps } from './filterFields';
import { FilterSection } from './FilterSection';

export function SavedFilterSection({ filter, onChange }: FilterEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const { savedFilters } = useSavedFilters();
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
