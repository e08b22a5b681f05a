import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGpxExport } from '../../hooks/export/useGpxExport';
import { useBulkActions } from '../../hooks/waypoints/useBulkActions';
import type { Selection } from '../../hooks/waypoints/useSelection';
import { sizes, spacing } from '../../style/theme';
import type { NamedList } from '../../types/list';
import { PINS } from '../../types/waypoint';
import { ActionButton } from '../ui/ActionButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { PinSwatch } from '../waypoint/PinSwatch';
import { ListChoices } from './ListChoices';

interface SelectionBarProps {
  selection: Selection;
  /** The opened list. Remove then needs no choice of list. */
  list?: NamedList;
}

export function SelectionBar({ selection, list }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | 'pin' | null>(null);
  const actions = useBulkActions(selection.value, selection.end);
  const exportGpx = useGpxExport();
  const isDisabled = selection.count === 0 || actions.isRunning;
  const closeSheet = (): void => setOpenSheet(null);

  function closeAndRun<T>(action: (choice: T) => void, choice: T): void {
    closeSheet();
    action(choice);
  }

  return (
    <View style={styles.bar}>
      {actions.isRunning && (
        <View style={styles.progress}>
          <ProgressBar label={t('waypoints.selection.working')} progress={null} />
        </View>
      )}
      <ActionButton
        icon="playlist-add"
        title={t('waypoints.selection.add')}
        label={t('lists.addTo')}
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('add')}
      />
      <ActionButton
        icon="playlist-remove"
        title={t('waypoints.selection.remove')}
        label={t('lists.removeFrom')}
        isDisabled={isDisabled}
        onPress={() => (list ? actions.removeFromList(list) : setOpenSheet('remove'))}
      />
      <ActionButton
        icon="place"
        title={t('waypoints.selection.pin')}
        label={t('waypoints.selection.setPin')}
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('pin')}
      />
      <ActionButton
        icon="ios-share"
        title={t('waypoints.selection.export')}
        label={t('waypoints.menu.export')}
        isDisabled={isDisabled}
        onPress={() => exportGpx(selection.value, list?.name ?? t('waypoints.title'))}
      />
      <ActionButton
        icon="delete-outline"
        title={t('common.actions.delete')}
        isDestructive
        isDisabled={isDisabled}
        onPress={actions.deleteWaypoints}
      />

      <Sheet isOpen={openSheet === 'add'} onClose={closeSheet} title={t('lists.addTo')}>
        <ListChoices canCreate onChoose={(choice) => closeAndRun(actions.addToList, choice)} />
      </Sheet>
      <Sheet isOpen={openSheet === 'remove'} onClose={closeSheet} title={t('lists.removeFrom')}>
        <ListChoices onChoose={(choice) => closeAndRun(actions.removeFromList, choice)} />
      </Sheet>
      <Sheet isOpen={openSheet === 'pin'} onClose={closeSheet} title={t('waypoints.selection.setPin')}>
        {PINS.map((pin) => (
          <Row
            key={pin}
            title={t(`common.pins.${pin}`)}
            leading={<PinSwatch pin={pin} size={sizes.icon} />}
            onPress={() => closeAndRun(actions.setPin, pin)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  progress: { position: 'absolute', top: -spacing.md, left: -spacing.lg, right: -spacing.lg },
});
