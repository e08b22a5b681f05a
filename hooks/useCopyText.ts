import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showError, showMessage } from '../contexts/snackbarStore';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  return (text) => void Clipboard.setStringAsync(text).then(() => showMessage(t('common.copied')), showError);
}
