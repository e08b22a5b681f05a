import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterStore } from '../../contexts/filterStore';
import { runWithProgress } from '../../contexts/progressStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { RestorePreview } from '../../services/backup/stagedBackup';
import { reportError } from '../../services/errors';
import { EMPTY_FILTER } from '../../types/filter';
import { usePlatform, useServices } from '../useServices';

interface Restore {
  /** Of the last backup that passed validation. It outlasts isConfirming, for the sheet's closing animation. */
  preview: RestorePreview | null;
  isConfirming: boolean;
  errorMessage: string | null;
  chooseBackup(): void;
  confirm(): void;
  cancel(): void;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const { backups } = useServices();
  const { files } = usePlatform();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const message = t('backup.keepOpen');

  async function chooseBackup(): Promise<void> {
    const [file] = await files.pickFiles({ multiple: false });
    if (!file) return;
    const title = t('backup.restore.checking');
    setPreview(await runWithProgress({ title, message }, () => backups.prepareRestore(file)));
    setIsConfirming(true);
  }

  async function restore(): Promise<void> {
    await runWithProgress({ title: t('backup.restore.progress'), message }, () => backups.restore());
    // The filter can name a list or an overlay that no longer exists, which would hide everything.
    useFilterStore.getState().setFilter(EMPTY_FILTER);
    showMessage(t('backup.restore.done'));
  }

  function runStep(step: () => Promise<void>): void {
    setIsConfirming(false);
    setErrorMessage(null);
    step().catch((error: unknown) =>
      setErrorMessage(t('backup.restore.failed', { reason: reportError(error) })),
    );
  }

  return {
    preview,
    isConfirming,
    errorMessage,
    chooseBackup: () => runStep(chooseBackup),
    confirm: () => runStep(restore),
    cancel: () => runStep(backups.cancelRestore),
  };
}
