import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Source } from '../../database/schema/sources';
import { useSessionActions, useSourceRefresh } from '../../hooks/sources/useAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/errors';
import type { Session } from '../../services/sources/sessionService';
import { spacing } from '../../style/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SectionTitle } from '../ui/SectionTitle';
import { SourceCard } from './SourceCard';

interface SignedInAccountsProps {
  session: Session;
  sources: Source[];
}

function getSortRank({ status, isAvailable }: Source): number {
  if (status !== 'notConnected') return 0;
  return isAvailable ? 1 : 2;
}

export function SignedInAccounts({ session, sources }: SignedInAccountsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const refresh = useSourceRefresh(session, isOnline);
  const { signOut } = useSessionActions();
  const sortedSources = [...sources].sort(
    (first, second) => getSortRank(first) - getSortRank(second) || first.order - second.order,
  );

  return (
    <ScrollContent>
      {!isOnline && <Banner icon="cloud-off" message={t('accounts.offline')} />}
      {session.isExpired && (
        <Banner
          icon="lock-clock"
          tone="danger"
          message={t('accounts.session.expired')}
          action={{ title: t('accounts.session.signIn'), onPress: () => navigation.push('SignIn') }}
        />
      )}
      {refresh.error && !session.isExpired && (
        <Banner
          icon="error-outline"
          tone="danger"
          message={getErrorMessage(refresh.error)}
          action={{ title: t('common.actions.retry'), onPress: () => refresh.refetch() }}
        />
      )}
      <Section>
        <Row
          icon="person"
          title={session.email}
          subtitle={session.isExpired ? null : t('accounts.session.signedIn')}
          trailing={<Button title={t('accounts.session.signOut')} variant="text" onPress={signOut} />}
        />
      </Section>
      <View style={styles.sources}>
        <SectionTitle title={t('accounts.services')} />
        {sources.length === 0 && refresh.isFetching && (
          <ActivityIndicator accessible accessibilityLabel={t('common.loading')} />
        )}
        {sortedSources.map((source) => (
          <SourceCard key={source.id} source={source} isSessionExpired={session.isExpired} />
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  sources: { gap: spacing.sm },
});
