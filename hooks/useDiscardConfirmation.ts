import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../contexts/dialogStore';

/** Asks before leaving a form that hasChanges. Returns the function to call after a save, before leaving. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    void askForConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmTitle: t('common.actions.discard'),
      cancelTitle: t('common.actions.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
