import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import type { Source } from '../../database/schema/sources';
import type { Session } from '../../services/sources/sessionService';
import type { Services } from '../../services/startServices';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

export function useAccounts(): UseQueryResult<{ session: Session | null; sources: Source[] }> {
  return useServiceQuery({
    key: ['accounts'],
    topics: ['session', 'sources'],
    load: async ({ session, sources }) => ({ session: await session.get(), sources: await sources.list() }),
  });
}

/** Updates the stored sources from the server, and again when the network returns. */
export function useSourceRefresh(session: Session, isOnline: boolean): UseQueryResult<null> {
  return useServiceQuery({
    key: ['sourceRefresh', session.email, isOnline],
    topics: [],
    isEnabled: isOnline && !session.isExpired,
    load: ({ sources }) => sources.refresh().then(() => null),
  });
}

export function useSessionActions(): { signOut(): void; deleteAccount(): void } {
  const { t } = useTranslation();

  async function confirmAction({ logs }: Services, action: 'signOut' | 'delete'): Promise<boolean> {
    const count = await logs.countPending();
    const warning = count > 0 && t('accounts.session.pendingWarning', { count });
    return askForConfirmation({
      title: t(`accounts.session.${action}Title`),
      message: [t(`accounts.session.${action}Message`), warning].filter(Boolean).join(' '),
      confirmTitle: t(`accounts.session.${action}`),
      isDestructive: action === 'delete',
    });
  }

  const signOut = useServiceMutation(async (services) => {
    if (!(await confirmAction(services, 'signOut'))) return;
    await services.session.signOut();
    showMessage(t('accounts.session.signedOut'));
  });
  const deleteAccount = useServiceMutation(async (services) => {
    if (!(await confirmAction(services, 'delete'))) return;
    await services.session.deleteAccount();
    showMessage(t('accounts.session.deleted'));
  });
  return { signOut: signOut.mutate, deleteAccount: deleteAccount.mutate };
}
