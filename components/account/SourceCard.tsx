import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SOURCE_NAMES } from '../../config/sourceNames';
import type { Source } from '../../database/schema/sources';
import { useSourceConnection } from '../../hooks/sources/useSourceConnection';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../style/fontScale';
import { spacing } from '../../style/theme';
import { formatJobTime } from '../job/jobAppearance';
import { Badge } from '../ui/Badge';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CredentialsForm } from './CredentialsForm';
import { getSourceTone } from './sourceTones';

/** On a narrower screen the badge goes under the name, which would otherwise break inside a word. */
const MIN_INLINE_BADGE_WIDTH = 360;

interface SourceCardProps {
  source: Source;
  isSessionExpired: boolean;
}

export function SourceCard({ source, isSessionExpired }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const connection = useSourceConnection(source);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const isLargeText = useIsLargeText();
  const name = SOURCE_NAMES[source.id];
  const { status, accountName, lastSync, isAvailable } = source;
  const hasAccount = status !== 'notConnected';

  function connectSource(): void {
    if (isSessionExpired) navigation.push('SignIn');
    else if (source.connectMethod === 'password') setIsFormOpen(true);
    else connection.connectInBrowser();
  }

  function getSubtitle(): string | null {
    if (!isAvailable) return t('accounts.unavailableHint');
    if (!hasAccount) return t('accounts.statuses.notConnected');
    if (status === 'error') return t(isSessionExpired ? 'accounts.session.expired' : 'accounts.revoked');
    const time = lastSync && formatJobTime(lastSync);
    return time ? t('accounts.synced', { account: accountName, time }) : accountName;
  }

  function renderBadge(): ReactElement | null {
    if (!isAvailable) return <Badge title={t('accounts.statuses.unavailable')} />;
    if (!hasAccount) return null;
    return (
      <Badge title={t(`accounts.statuses.${status}`)} tone={status === 'error' ? 'danger' : 'success'} />
    );
  }

  const badge = renderBadge();
  const canConnect = isAvailable && status !== 'connected';
  const isConnectInline = canConnect && !hasAccount && !isLargeText;
  const connectButton: ButtonProps = {
    title: t('accounts.connect'),
    label: t('accounts.connectLabel', { source: name }),
    isCompact: true,
    isLoading: connection.isConnecting,
    onPress: connectSource,
  };

  return (
    <Card>
      <Row
        icon="public"
        tone={isAvailable ? getSourceTone(source.id) : 'neutral'}
        title={name}
        subtitle={getSubtitle()}
        accessory={isBadgeInline && badge}
        trailing={isConnectInline && <Button {...connectButton} variant="text" />}
      >
        {!isBadgeInline && badge && <View style={styles.badge}>{badge}</View>}
      </Row>
      {canConnect && connection.problem && (
        <Text role="alert" variant="subhead" colour="dangerText" style={styles.block}>
          {connection.problem}
        </Text>
      )}
      {(hasAccount || (canConnect && !isConnectInline)) && (
        <View style={styles.block}>
          <ButtonRow>
            {canConnect && <Button {...connectButton} />}
            {hasAccount && !isSessionExpired && (
              <Button
                title={t('accounts.disconnect')}
                label={t('accounts.disconnectLabel', { source: name })}
                variant="secondary"
                isCompact
                isLoading={connection.isDisconnecting}
                onPress={connection.disconnect}
              />
            )}
          </ButtonRow>
        </View>
      )}
      <Sheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} title={name} isPadded>
        <CredentialsForm sourceId={source.id} onConnected={() => setIsFormOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', paddingTop: spacing.xs },
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
