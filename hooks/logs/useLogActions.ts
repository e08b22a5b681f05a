import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import { showError, showMessage } from '../../contexts/snackbarStore';
import type { LogSelection, SendResult } from '../../services/logs/bulkActions';
import { isSendable, mayBePosted } from '../../services/logs/sendRules';
import { usePlatform, useServices } from '../useServices';

/** Each action asks where it must, reports its result, and resolves to whether it took effect. */
export interface LogActions {
  sendLogs(selection: LogSelection): Promise<boolean>;
  keepLogsLocal(logIds: string[]): Promise<boolean>;
  deleteLogs(logIds: string[]): Promise<boolean>;
}

function handleFailure(error: unknown): false {
  showError(error);
  return false;
}

export function useLogActions(): LogActions {
  const { t } = useTranslation();
  const { logs } = useServices();
  const { connectivity } = usePlatform();

  async function confirmSend(selection: LogSelection): Promise<boolean> {
    const confirmTitle = t('logs.actions.send');
    if ('logIds' in selection) {
      const entries = (await logs.listByIds(selection.logIds)).filter(isSendable);
      if (!entries.some(({ log }) => log.requiresReview || log.exportedAt !== null)) return true;
      return askForConfirmation({
        title: t('logs.send.reviewTitle'),
        message: t('logs.send.reviewMessage'),
        confirmTitle,
      });
    }
    const count = selection.group === 'local' ? (await logs.previewSend(selection)).queuedCount : 0;
    if (count === 0) return true;
    return askForConfirmation({
      title: t('logs.send.title', { count }),
      message: t('logs.send.message', { count }),
      confirmTitle,
    });
  }

  function describeResult(
    { queuedCount, incompleteCount, unconnectedCount }: SendResult,
    isOnline: boolean,
  ): string {
    const sentences = [
      queuedCount > 0 && t(isOnline ? 'logs.send.queued' : 'logs.send.queuedOffline', { count: queuedCount }),
      incompleteCount > 0 && t('logs.send.incomplete', { count: incompleteCount }),
      unconnectedCount > 0 && t('logs.send.unconnected', { count: unconnectedCount }),
    ];
    return sentences.filter(Boolean).join(' ') || t('logs.send.nothing');
  }

  async function sendLogs(selection: LogSelection): Promise<boolean> {
    if (!(await confirmSend(selection))) return false;
    showMessage(describeResult(await logs.send(selection), await connectivity.isOnline()));
    return true;
  }

  async function keepLogsLocal(logIds: string[]): Promise<boolean> {
    await logs.keepLocal(logIds);
    showMessage(t('logs.keptLocal'));
    return true;
  }

  async function confirmAndDelete(logIds: string[]): Promise<boolean> {
    const selectedLogs = (await logs.listByIds(logIds)).map(({ log }) => log);
    const count = selectedLogs.length;
    const warnings = [
      selectedLogs.some((log) => log.status !== 'sent') && t('logs.delete.unsent'),
      selectedLogs.some((log) => log.status === 'sent') && t('logs.delete.sent'),
      selectedLogs.some(mayBePosted) && t('logs.delete.mayBePosted'),
    ];
    const isConfirmed = await askForConfirmation({
      title: t('logs.delete.title', { count }),
      message: warnings.filter(Boolean).join(' '),
      confirmTitle: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await logs.remove(logIds);
    showMessage(t('logs.delete.done', { count }));
    return true;
  }

  async function deleteLogs(logIds: string[]): Promise<boolean> {
    const entries = await logs.listByIds(logIds);
    if (!entries.some(({ log }) => log.status === 'pending')) return confirmAndDelete(logIds);
    if (logs.getSendingLogId() !== null) showMessage(t('logs.delete.waiting'));
    // A pending log must not go out while the user is asked whether to delete it.
    return logs.runWhileSendingPaused(() => confirmAndDelete(logIds));
  }

  return {
    sendLogs: (selection) => sendLogs(selection).catch(handleFailure),
    keepLogsLocal: (logIds) => keepLogsLocal(logIds).catch(handleFailure),
    deleteLogs: (logIds) => deleteLogs(logIds).catch(handleFailure),
  };
}
