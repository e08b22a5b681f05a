import { useTranslation } from 'react-i18next';

import { showError, showMessage } from '../../contexts/snackbarStore';
import { useServiceMutation } from '../useServiceMutation';

/** Without logIds, it exports the drafts and failed logs that were never exported. */
export function useFieldNotesExport(): (logIds?: string[]) => void {
  const { t } = useTranslation();
  const { mutate } = useServiceMutation(
    (services, logIds: string[] | undefined) => services.exports.shareFieldNotes(logIds),
    {
      onSuccess: ({ logCount, unconfirmedCount, undo }) => {
        const sentences = [
          t('export.fieldNotes.done', { count: logCount }),
          unconfirmedCount > 0 && t('export.fieldNotes.unconfirmed', { count: unconfirmedCount }),
        ];
        showMessage(sentences.filter(Boolean).join(' '), {
          title: t('common.actions.undo'),
          onPress: () => void undo().catch(showError),
        });
      },
    },
  );
  return (logIds) => mutate(logIds);
}
