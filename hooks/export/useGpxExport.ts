import { useTranslation } from 'react-i18next';

import { runWithProgress } from '../../contexts/progressStore';
import { showError, showMessage } from '../../contexts/snackbarStore';
import type { WaypointSelection } from '../../types/filter';
import { useServices } from '../useServices';

/** name becomes the file's name. */
export function useGpxExport(): (selection: WaypointSelection, name: string) => void {
  const { t } = useTranslation();
  const services = useServices();

  return (selection, name) => {
    const controller = new AbortController();
    const { signal } = controller;
    const dialog = {
      title: t('export.gpx.progressTitle'),
      message: name,
      onCancel: () => controller.abort(),
    };
    runWithProgress(dialog, (onProgress) =>
      services.exports.shareGpx(selection, name, { onProgress, signal }),
    ).then(
      (count) => showMessage(t('export.gpx.done', { count })),
      (error: unknown) => (signal.aborted ? showMessage(t('export.gpx.cancelled')) : showError(error)),
    );
  };
}
