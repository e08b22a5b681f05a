import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useLists } from '../../hooks/lists/useLists';
import { getFilterCriteria } from '../../services/waypoints/filterCriteria';
import { spacing } from '../../style/theme';
import { EMPTY_FILTER } from '../../types/filter';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import type { FilterEditorProps } from './filterFields';
import { FilterFooter } from './FilterFooter';
import { FilterForm } from './FilterForm';

interface FilterBarProps extends FilterEditorProps {
  /** The opened list, which the filter narrows. */
  listId?: string;
  isFloating?: boolean;
}

/** The chips of the active criteria, two shortcuts, and the sheet. Changes apply at once. */
export function FilterBar({ filter, onChange, listId, isFloating }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const criteria = getFilterCriteria(filter, useLists().data);
  const count = criteria.length;
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="button"
          title={count > 0 ? t('filter.openWithCount', { count }) : t('filter.open')}
          icon="tune"
          isSelected={count > 0}
          isFloating={isFloating}
          onPress={() => setIsOpen(true)}
        />
        {criteria.map(({ field, title }) => (
          <Chip
            key={field}
            title={title}
            isSelected
            isFloating={isFloating}
            onPress={() => onChange({ ...filter, [field]: EMPTY_FILTER[field] })}
          />
        ))}
        {filter.found === null && listId !== 'found' && (
          <Chip
            title={t('filter.found.false')}
            isSelected={false}
            isFloating={isFloating}
            onPress={() => onChange({ ...filter, found: false })}
          />
        )}
        {filter.solved === null && (
          <Chip
            title={t('filter.solved.true')}
            isSelected={false}
            isFloating={isFloating}
            onPress={() => onChange({ ...filter, solved: true })}
          />
        )}
      </ScrollView>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('filter.title')}
        isPadded
        headerAction={
          <Button
            title={t('filter.reset')}
            variant="text"
            isDisabled={count === 0 && filter.search === ''}
            onPress={() => onChange(EMPTY_FILTER)}
          />
        }
        footer={<FilterFooter filter={filter} listId={listId} onClose={closeSheet} />}
      >
        <FilterForm filter={filter} onChange={onChange} canFilterByList={!listId} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
