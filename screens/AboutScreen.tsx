import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { useOpenLink } from '../hooks/detail/useOpenLink';
import packageJson from '../package.json';
import { radius, spacing } from '../style/theme';

const CREDITS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'materialIcons', url: 'https://github.com/google/material-design-icons' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={t('settings.about.title')} isGrouped>
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={require('../assets/icon.png')} aria-hidden style={styles.icon} />
          <Text variant="title">{t('common.appName')}</Text>
          <Text colour="textMuted" isCentred>
            {t('settings.about.tagline')}
          </Text>
          <Text variant="subhead" colour="textMuted" selectable>
            {t('settings.about.version', { version: packageJson.version })}
          </Text>
        </View>
        <Section>
          <Row
            icon="lock-outline"
            tone="success"
            title={t('settings.about.privacy')}
            subtitle={t('settings.about.privacyDescription')}
          />
          <Row
            icon="balance"
            title={t('settings.about.licence')}
            subtitle={t('settings.about.licenceDescription')}
          />
        </Section>
        <Section title={t('settings.about.attributions')} footnote={t('settings.about.listingsFootnote')}>
          {CREDITS.map(({ name, url }) => (
            <Row
              key={name}
              role="link"
              title={t(`settings.about.credits.${name}.title`)}
              subtitle={t(`settings.about.credits.${name}.description`)}
              hasChevron
              onPress={() => openLink(url)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  icon: { width: 84, height: 84, marginVertical: spacing.sm, borderRadius: radius.sheet },
});
