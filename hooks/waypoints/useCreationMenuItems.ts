import { useTranslation } from 'react-i18next';

import { useFileImport } from '../files/useFileImport';
import type { MenuItems } from '../menuItems';
import { useAppNavigation } from '../useAppNavigation';

/** The ways to get new waypoints. */
export function useCreationMenuItems(): MenuItems {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importFiles = useFileImport();
  return [
    { title: t('waypoints.menu.import'), icon: 'file-open', onPress: () => importFiles() },
    {
      title: t('waypoints.menu.add'),
      icon: 'add-location-alt',
      onPress: () => navigation.push('WaypointEdit', {}),
    },
    { title: t('waypoints.menu.project'), icon: 'call-made', onPress: () => navigation.push('Projection') },
  ];
}
