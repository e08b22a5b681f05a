import { showError, showMessage } from '../../contexts/snackbarStore';
import { t } from '../../locales/i18n';

export function showUndoMessage(text: string, undo: () => Promise<unknown>): void {
  showMessage(text, { title: t('common.actions.undo'), onPress: () => void undo().catch(showError) });
}
