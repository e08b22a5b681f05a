import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { StoredFile } from '../../services/files';
import { useAppNavigation } from '../useAppNavigation';
import { useServiceMutation } from '../useServiceMutation';
import { FILES_QUERY_KEY } from './useFiles';

interface FileActions {
  /** Shows the requested value while it is being saved, so that a switch does not jump back. */
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
  importAgain(): void;
  /** Enables the overlay and fits the map to it. */
  showOnMap(): void;
  /** Asks first. */
  deleteFile(): void;
}

export function useFileActions(file: StoredFile): FileActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  const enabling = useServiceMutation(async (services, isEnabled: boolean) => {
    await services.files.setEnabled(file.id, isEnabled);
    await queryClient.refetchQueries({ queryKey: FILES_QUERY_KEY });
  });
  const importing = useServiceMutation((services) => services.imports.importStoredFile(file.id), {
    onSuccess: () => navigation.open('Info'),
  });
  const deletion = useServiceMutation(async (services) => {
    const gpxMessage = t(file.overlay ? 'files.deleteGpxWithTracks' : 'files.deleteGpx');
    const isConfirmed = await askForConfirmation({
      title: t('files.deleteTitle', { name: file.name }),
      message: file.kind === 'kml' ? t('files.deleteKml') : gpxMessage,
      confirmTitle: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await services.files.delete(file.id);
    showMessage(t('files.deleted', { name: file.name }));
  });

  return {
    isEnabled: enabling.isPending ? enabling.variables : file.enabled,
    setEnabled: enabling.mutate,
    importAgain: () => importing.mutate(),
    showOnMap() {
      if (!file.enabled) enabling.mutate(true);
      navigation.showMap(file.overlay?.bounds ? { bounds: file.overlay.bounds } : undefined);
    },
    deleteFile: () => deletion.mutate(),
  };
}
