import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openGlobalMenu } from '../../contexts/globalMenuStore';
import { useLoadCachesInView } from '../../hooks/map/useLoadCachesInView';
import type { MapSearch } from '../../hooks/map/useMapSearch';
import { useMapStyles } from '../../hooks/map/useMapStyles';
import { useTarget } from '../../hooks/map/useTarget';
import type { MenuItems } from '../../hooks/menuItems';
import { useOfflineMapDownload } from '../../hooks/settings/useOfflineMaps';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { createThemedStyles, radius, shadows, spacing } from '../../style/theme';
import { IconButton } from '../ui/IconButton';
import { MenuButton } from '../ui/MenuButton';
import { SearchField } from '../ui/SearchField';

const BAR_HEIGHT = 48;
/** The narrowest window in which the full placeholder fits. */
const FULL_PLACEHOLDER_WIDTH = 388;

interface MapTopBarProps {
  search: MapSearch;
  onChooseProvider: () => void;
}

/** The global menu, the search and the local menu. */
export function MapTopBar({ search, onChooseProvider }: MapTopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { target, removeTarget } = useTarget();
  const { selectedStyle } = useMapStyles();
  const loadCachesInView = useLoadCachesInView();
  const downloadArea = useOfflineMapDownload();

  const menuItems: MenuItems = [
    target && {
      title: t('map.menu.removeTarget'),
      subtitle: getDisplayName(target),
      icon: 'near-me-disabled',
      onPress: removeTarget,
    },
    loadCachesInView && {
      title: t('map.menu.loadLiveCaches'),
      icon: 'cloud-download',
      onPress: loadCachesInView,
    },
    {
      title: t('map.menu.mapProvider'),
      subtitle: selectedStyle.name,
      icon: 'layers',
      onPress: onChooseProvider,
    },
    downloadArea && { title: t('map.menu.downloadArea'), icon: 'download', onPress: downloadArea },
    downloadArea && {
      title: t('map.menu.offlineMaps'),
      icon: 'offline-pin',
      onPress: () => navigation.open('OfflineMaps'),
    },
    {
      title: t('map.menu.addWaypoint'),
      subtitle: t('map.menu.addWaypointHint'),
      icon: 'add-location-alt',
      onPress: () => navigation.push('WaypointEdit', {}),
    },
  ];

  return (
    <View style={styles.bar}>
      <IconButton
        icon="menu"
        label={t('common.menu.open')}
        style={[styles.surface, styles.button]}
        onPress={openGlobalMenu}
      />
      <SearchField
        value={search.text}
        aria-label={t('map.search.placeholder')}
        placeholder={t(
          width / fontScale < FULL_PLACEHOLDER_WIDTH
            ? 'map.search.shortPlaceholder'
            : 'map.search.placeholder',
        )}
        style={[styles.surface, styles.field]}
        onChangeText={search.changeText}
        onSubmitEditing={search.submit}
      />
      <MenuButton title={t('map.menu.title')} items={menuItems} style={[styles.surface, styles.button]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, isDark }) => ({
  bar: { paddingHorizontal: spacing.lg, flexDirection: 'row', gap: spacing.sm },
  surface: {
    borderRadius: radius.card,
    backgroundColor: isDark ? colours.surfaceSubtle : colours.surface,
    ...shadows.floating,
  },
  button: { width: BAR_HEIGHT, height: BAR_HEIGHT },
  field: { flex: 1 },
}));
