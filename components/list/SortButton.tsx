import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../style/theme';
import { type SortOrder, WAYPOINT_SORTS } from '../../types/filter';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

interface SortButtonProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ sortOrder, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseOrder(order: SortOrder): void {
    setIsOpen(false);
    onChange(order);
  }

  return (
    <>
      <IconButton icon="swap-vert" label={t('waypoints.sort.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('waypoints.sort.title')}>
        {WAYPOINT_SORTS.map((sort) => (
          <ChoiceRow
            key={sort}
            role="radio"
            title={t(`waypoints.sort.names.${sort}`)}
            isChecked={sort === sortOrder.sort}
            onPress={() => chooseOrder({ sort, isReversed: false })}
          />
        ))}
        <View style={styles.direction}>
          <SegmentedControl
            label={t('waypoints.sort.direction')}
            options={[
              { value: false, title: t(`waypoints.sort.default.${sortOrder.sort}`) },
              { value: true, title: t(`waypoints.sort.reversed.${sortOrder.sort}`) },
            ]}
            value={sortOrder.isReversed}
            onChange={(isReversed) => chooseOrder({ ...sortOrder, isReversed })}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  direction: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
