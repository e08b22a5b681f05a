import { useTranslation } from 'react-i18next';

import type { WaypointFilter } from '../../types/filter';
import { useGpxExport } from '../export/useGpxExport';
import type { MenuItems } from '../menuItems';
import { useShowOnMap } from './useShowOnMap';

/** The actions on all matches of filter. name becomes the name of an exported file. */
export function useResultMenuItems(filter: WaypointFilter, name: string): MenuItems {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const exportGpx = useGpxExport();
  return [
    { title: t('waypoints.menu.showOnMap'), icon: 'map', onPress: () => showOnMap(filter) },
    { title: t('waypoints.menu.export'), icon: 'ios-share', onPress: () => exportGpx({ filter }, name) },
  ];
}
