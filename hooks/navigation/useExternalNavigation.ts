import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import { buildNavigationUrl } from '../../services/navigation/navigationUrls';
import type { Coordinates } from '../../types/geo';
import { useAppNavigation } from '../useAppNavigation';
import { usePlatform } from '../useServices';
import { useSettings } from '../useSettings';

export function useExternalNavigation(): (coordinates: Coordinates, name: string) => void {
  const { t } = useTranslation();
  const { externalApps } = usePlatform();
  const { externalNav } = useSettings();
  const navigation = useAppNavigation();

  async function openNavigationApp(coordinates: Coordinates, name: string): Promise<void> {
    const url = buildNavigationUrl(externalNav, externalApps.operatingSystem, coordinates, name);
    if (url && (await externalApps.openUrl(url))) return;
    const message =
      externalNav === 'system'
        ? t('settings.navigation.noApp')
        : t('settings.navigation.missingApp', { app: t(`settings.navigation.apps.${externalNav}`) });
    showMessage(message, { title: t('settings.title'), onPress: () => navigation.open('Settings') });
  }

  return (coordinates, name) => void openNavigationApp(coordinates, name);
}
