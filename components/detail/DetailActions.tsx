import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDetailMenuItems } from '../../hooks/detail/useDetailMenuItems';
import { useTarget } from '../../hooks/map/useTarget';
import { useExternalNavigation } from '../../hooks/navigation/useExternalNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WaypointDetail } from '../../services/detail/detailService';
import { getDisplayCoordinates, getDisplayName } from '../../services/waypoints/derivedColumns';
import { spacing } from '../../style/theme';
import { AddToListSheet } from '../list/AddToListSheet';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { MenuSheet } from '../ui/MenuSheet';

/** In a narrower window, the title of a full-size button wraps. */
const MIN_FULL_SIZE_WIDTH = 360;

interface DetailActionsProps {
  detail: WaypointDetail;
  onSetTarget: (waypointId: string) => void;
  onDeleted: () => void;
}

/** Logs, lists and the scan belong to a cache, so on a child they act on its parent. */
export function DetailActions({ detail, onSetTarget, onDeleted }: DetailActionsProps): ReactElement {
  const { waypoint } = detail;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const navigateExternally = useExternalNavigation();
  const { target, removeTarget } = useTarget();
  const menuItems = useDetailMenuItems(detail, onDeleted);
  const [openSheet, setOpenSheet] = useState<'lists' | 'more' | null>(null);
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const coordinates = getDisplayCoordinates(waypoint);
  const name = getDisplayName(waypoint);
  const cacheId = waypoint.parentId ?? waypoint.id;

  return (
    <View style={styles.container}>
      <ButtonRow>
        {target?.id === waypoint.id ? (
          <Button
            title={t('detail.actions.removeTarget')}
            icon="near-me-disabled"
            isCompact={isNarrow}
            variant="secondary"
            onPress={removeTarget}
          />
        ) : (
          <Button
            title={t('detail.actions.setTarget')}
            icon="near-me"
            isCompact={isNarrow}
            isDisabled={!coordinates}
            onPress={() => onSetTarget(waypoint.id)}
          />
        )}
        <Button
          title={t('detail.actions.logVisit')}
          icon="edit-note"
          isCompact={isNarrow}
          variant="secondary"
          onPress={() => navigation.push('LogVisit', { waypointId: cacheId })}
        />
      </ButtonRow>
      <View style={styles.actions}>
        <ActionButton
          icon="directions"
          title={t('detail.actions.navigate')}
          label={t('detail.actions.navigateLabel')}
          isDisabled={!coordinates}
          onPress={() => coordinates && navigateExternally(coordinates, name)}
        />
        <ActionButton
          icon="playlist-add"
          title={t('detail.actions.addToList')}
          onPress={() => setOpenSheet('lists')}
        />
        <ActionButton
          icon="manage-search"
          title={t('detail.actions.scan')}
          label={t('detail.actions.scanLabel')}
          onPress={() => navigation.push('ScanResult', { waypointId: cacheId })}
        />
        <ActionButton
          icon="edit"
          title={t('common.actions.edit')}
          onPress={() => navigation.push('WaypointEdit', { waypointId: waypoint.id })}
        />
        <ActionButton
          icon="more-horiz"
          title={t('detail.actions.more')}
          onPress={() => setOpenSheet('more')}
        />
      </View>
      <AddToListSheet
        waypointId={cacheId}
        isOpen={openSheet === 'lists'}
        onClose={() => setOpenSheet(null)}
      />
      <MenuSheet
        isOpen={openSheet === 'more'}
        onClose={() => setOpenSheet(null)}
        title={name}
        items={menuItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
