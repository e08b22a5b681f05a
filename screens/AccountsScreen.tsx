import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInAccounts } from '../components/account/SignedInAccounts';
import { SignedOutAccounts } from '../components/account/SignedOutAccounts';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useFileImport } from '../hooks/files/useFileImport';
import { useAccounts, useSessionActions } from '../hooks/sources/useAccounts';
import { useServices } from '../hooks/useServices';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasServer } = useServices().session;
  const query = useAccounts();
  const importFiles = useFileImport();
  const { deleteAccount } = useSessionActions();

  if (!hasServer) {
    return (
      <Screen title={t('accounts.title')}>
        <EmptyState
          icon="cloud-off"
          title={t('accounts.noServer.title')}
          message={t('accounts.noServer.message')}
          actions={[
            { title: t('accounts.noServer.action'), icon: 'file-open', onPress: () => importFiles() },
          ]}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('accounts.title')}
      isGrouped
      menuItems={[
        query.data?.session?.isExpired === false && {
          title: t('accounts.session.delete'),
          icon: 'person-remove',
          isDestructive: true,
          onPress: deleteAccount,
        },
      ]}
    >
      <QueryState query={query}>
        {({ session, sources }) =>
          session ? <SignedInAccounts session={session} sources={sources} /> : <SignedOutAccounts />
        }
      </QueryState>
    </Screen>
  );
}
