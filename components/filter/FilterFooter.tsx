import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSavedFilters } from '../../hooks/filter/useSavedFilters';
import { useWaypointCount } from '../../hooks/waypoints/useWaypointCount';
import { findSavedFilter, getFilterCriteria } from '../../services/waypoints/filterCriteria';
import { spacing, useTheme } from '../../style/theme';
import { restrictToList, type WaypointFilter } from '../../types/filter';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface FilterFooterProps {
  filter: WaypointFilter;
  listId?: string;
  onClose: () => void;
}

export function FilterFooter({ filter, listId, onClose }: FilterFooterProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const count = useWaypointCount(restrictToList(filter, listId));
  const { savedFilters, saveFilter, deleteFilter } = useSavedFilters();
  const appliedFilter = findSavedFilter(savedFilters, filter);

  function getTitle(): string {
    if (count === undefined) return t('filter.showUnknown');
    return count === 0 ? t('filter.showNone') : t('filter.show', { count });
  }

  return (
    <View style={styles.row}>
      <Button
        title={getTitle()}
        variant={count === 0 ? 'secondary' : 'primary'}
        onPress={onClose}
        style={styles.show}
      />
      {appliedFilter ? (
        <IconButton
          icon="bookmark-remove"
          colour={colours.danger}
          label={t('filter.saved.delete', { name: appliedFilter.name })}
          onPress={() => deleteFilter(appliedFilter)}
        />
      ) : (
        <IconButton
          icon="bookmark-add"
          colour={colours.primary}
          label={t('filter.saved.save')}
          isDisabled={getFilterCriteria(filter).length === 0}
          onPress={() => saveFilter(filter)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  show: { flex: 1 },
});
