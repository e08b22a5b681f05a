import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useFilterStore } from '../../contexts/filterStore';
import { type NextTargetOfferState, setNextTargetOffer } from '../../contexts/nextTargetStore';
import { showError, showMessage } from '../../contexts/snackbarStore';
import { reportError } from '../../services/errors';
import type { QuickLogResult } from '../../services/logs/logService';
import type { LogType } from '../../types/log';
import { useAppNavigation } from '../useAppNavigation';
import { useServices } from '../useServices';

type QuickLogType = Exclude<LogType, 'note'>;

/** Returns the function that stores a one-tap draft and offers the next target. */
export function useQuickLog(waypointId: string): (type: QuickLogType) => void {
  const { t } = useTranslation();
  const { logs, target } = useServices();
  const navigation = useAppNavigation();

  async function undoLog(result: QuickLogResult): Promise<void> {
    await logs.undoQuickLog(result);
    setNextTargetOffer(null);
    showMessage(t('logs.quick.undone'));
  }

  /** The target can be a child of the logged cache, such as its final, and the user stands there. */
  async function findOffer(): Promise<NextTargetOfferState | null> {
    const current = await target.get();
    if (!current || (current.parentId ?? current.id) !== waypointId) return null;
    const nextTarget = await logs.findNextTarget(current.id, useFilterStore.getState().filter);
    return nextTarget && { ...nextTarget, targetId: current.id };
  }

  async function logQuickly(type: QuickLogType): Promise<void> {
    // After the write, this search would wait behind every query that the write invalidates.
    const offer = await findOffer().catch((error: unknown) => void reportError(error));
    const result = await logs.logQuickly(waypointId, type);
    if (offer) setNextTargetOffer(offer);
    if (result.isNew) {
      notificationAsync(NotificationFeedbackType.Success).catch(reportError);
      showMessage(t(`logs.quick.${type}`), {
        title: t('common.actions.undo'),
        onPress: () => undoLog(result).catch(showError),
      });
    } else {
      showMessage(t('logs.quick.duplicate'), {
        title: t('common.actions.edit'),
        onPress: () => navigation.push('LogVisit', { waypointId, logId: result.logId }),
      });
    }
  }

  return (type) => void logQuickly(type).catch(showError);
}
