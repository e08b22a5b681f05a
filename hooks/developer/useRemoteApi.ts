import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { RemoteApiStatus } from '../../services/remoteApi';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useRemoteApiStatus(): UseQueryResult<RemoteApiStatus> {
  return useServiceQuery({
    key: ['remoteApiStatus'],
    topics: ['remoteApi', 'settings'],
    load: (services) => services.remoteApi.getStatus(),
  });
}

export function useListenRetry(): () => void {
  const { t } = useTranslation();
  return useServiceMutation(
    async ({ remoteApi }) => {
      await remoteApi.retry();
      return remoteApi.getStatus();
    },
    { onSuccess: ({ state }) => state !== 'listening' && showMessage(t('developer.problems.retryFailed')) },
  ).mutate;
}

/** Asks first, because every script that uses the token stops working. */
export function useTokenReplacement(): () => void {
  const { t } = useTranslation();
  return useServiceMutation(async ({ remoteApi }) => {
    const isConfirmed = await askForConfirmation({
      title: t('developer.token.replaceTitle'),
      message: t('developer.token.replaceMessage'),
      confirmTitle: t('developer.token.replaceConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await remoteApi.replaceToken();
    showMessage(t('developer.token.replaced'));
  }).mutate;
}
