import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { runWithProgress } from '../../contexts/progressStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { DataSummary } from '../../services/backup/dataSummary';
import { reportError } from '../../services/errors';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useDataSummary(): UseQueryResult<DataSummary> {
  return useServiceQuery({
    key: ['dataSummary'],
    topics: ['waypoints', 'logs', 'lists', 'overlays', 'settings'],
    load: (services) => services.backups.getSummary(),
  });
}

/** The screen shows the result's error. */
export function useBackup(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const dialog = { title: t('backup.create.progress'), message: t('backup.keepOpen') };
  return useServiceMutation((services) => runWithProgress(dialog, () => services.backups.shareBackup()), {
    onSuccess: () => showMessage(t('backup.create.done')),
    onError: reportError,
  });
}
