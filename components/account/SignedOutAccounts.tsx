import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SOURCE_NAMES } from '../../config/sourceNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsLargeText } from '../../style/fontScale';
import { spacing } from '../../style/theme';
import { SOURCE_IDS } from '../../types/source';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { getSourceTone } from './sourceTones';

/** Opencaching CZ has no API. Its caches come from files only. */
const LIVE_SOURCE_IDS = SOURCE_IDS.filter((sourceId) => sourceId !== 'openCaching:cz');

export function SignedOutAccounts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const openSignIn = (): void => navigation.push('SignIn');

  return (
    <ScrollContent>
      {!isOnline && <Banner icon="cloud-off" message={t('accounts.offline')} />}
      <Card>
        <Row
          icon="person"
          title={t('accounts.session.inviteTitle')}
          subtitle={t('accounts.session.inviteMessage')}
        />
        <View style={styles.action}>
          <Button title={t('accounts.session.signIn')} onPress={openSignIn} />
        </View>
      </Card>
      <Section title={t('accounts.services')}>
        {LIVE_SOURCE_IDS.map((sourceId) => {
          const connectButton = (
            <Button
              title={t('accounts.connect')}
              label={t('accounts.connectLabel', { source: SOURCE_NAMES[sourceId] })}
              variant={isLargeText ? 'secondary' : 'text'}
              isCompact
              onPress={openSignIn}
            />
          );
          return (
            <Row
              key={sourceId}
              icon="public"
              tone={getSourceTone(sourceId)}
              title={SOURCE_NAMES[sourceId]}
              subtitle={t('accounts.statuses.notConnected')}
              trailing={!isLargeText && connectButton}
            >
              {isLargeText && connectButton}
            </Row>
          );
        })}
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
