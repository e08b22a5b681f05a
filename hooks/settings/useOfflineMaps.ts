import type { UseQueryResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { askForConfirmation, askForText } from '../../contexts/dialogStore';
import { useMapStore } from '../../contexts/mapStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { OfflinePack } from '../../platform/offlinePacks';
import { useMapStyles } from '../map/useMapStyles';
import { useAppNavigation } from '../useAppNavigation';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { usePlatform } from '../useServices';

const MAX_NAME_LENGTH = 60;

export function useOfflineMaps(): UseQueryResult<OfflinePack[]> {
  const { isAvailable } = usePlatform().offlinePacks;
  return useServiceQuery({
    key: ['offlineMaps'],
    topics: ['offlineMaps'],
    load: async (services) => (isAvailable ? services.offlineMaps.list() : []),
  });
}

/** Returns the function that asks for a name and downloads the visible area, or null when the provider cannot. */
export function useOfflineMapDownload(): (() => void) | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAvailable } = usePlatform().offlinePacks;
  const { styleUrl, name: style } = useMapStyles().selectedStyle;

  const { mutate } = useServiceMutation(async ({ offlineMaps }) => {
    const bounds = useMapStore.getState().viewport?.bounds;
    if (!bounds || !styleUrl) return navigation.showMap();
    offlineMaps.checkArea(bounds);
    const name = await askForText({
      title: t('settings.offlineMaps.nameTitle'),
      message: t('settings.offlineMaps.nameMessage', { style }),
      confirmTitle: t('settings.offlineMaps.confirm'),
      input: {
        label: t('settings.offlineMaps.nameLabel'),
        initialValue: t('settings.offlineMaps.defaultName', {
          style,
          date: format(new Date(), 'd MMM yyyy'),
        }),
        maxLength: MAX_NAME_LENGTH,
      },
    });
    if (name === null) return;
    await offlineMaps.download({ name, styleUrl, bounds });
    navigation.open('Info');
  });
  return isAvailable && styleUrl ? mutate : null;
}

export function useOfflineMapDeletion(): (pack: OfflinePack) => void {
  const { t } = useTranslation();
  return useServiceMutation(async ({ offlineMaps }, { id, name }: OfflinePack) => {
    const isConfirmed = await askForConfirmation({
      title: t('settings.offlineMaps.deleteTitle', { name }),
      message: t('settings.offlineMaps.deleteMessage'),
      confirmTitle: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await offlineMaps.delete(id);
    showMessage(t('settings.offlineMaps.deleted', { name }));
  }).mutate;
}
