import { useTranslation } from 'react-i18next';

import { SOURCE_NAMES } from '../../config/sourceNames';
import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { Source } from '../../database/schema/sources';
import { getErrorMessage, reportError } from '../../services/errors';
import { useServiceMutation } from '../useServiceMutation';

export interface SourceConnection {
  connectInBrowser(): void;
  disconnect(): void;
  isConnecting: boolean;
  isDisconnecting: boolean;
  /** Why the last attempt did not connect. */
  problem: string | null;
}

export function useSourceConnection({ id, accountName }: Source): SourceConnection {
  const { t } = useTranslation();
  const source = SOURCE_NAMES[id];

  const connection = useServiceMutation(({ sources }) => sources.connectInBrowser(id), {
    onError: reportError,
  });
  const disconnection = useServiceMutation(async ({ sources }) => {
    await sources.disconnect(id);
    showMessage(t('accounts.disconnected', { source }));
  });

  async function confirmAndDisconnect(): Promise<void> {
    const isConfirmed = await askForConfirmation({
      title: t('accounts.disconnectTitle', { source }),
      message: t('accounts.disconnectMessage', { account: accountName }),
      confirmTitle: t('accounts.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  const cancellation = connection.data === 'cancelled' ? t('accounts.cancelled') : null;
  return {
    connectInBrowser: connection.mutate,
    disconnect: () => void confirmAndDisconnect(),
    isConnecting: connection.isPending,
    isDisconnecting: disconnection.isPending,
    problem: connection.error ? getErrorMessage(connection.error) : cancellation,
  };
}
