import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileImport } from '../../hooks/files/useFileImport';
import { useLoadCachesInView } from '../../hooks/map/useLoadCachesInView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { MapCard } from './MapCard';

export function FirstRunCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importFiles = useFileImport();
  const loadCachesInView = useLoadCachesInView();
  return (
    <MapCard>
      <View style={styles.content}>
        <Text role="heading" variant="title">
          {t('map.firstRun.title')}
        </Text>
        <Text variant="subhead" colour="textMuted" style={styles.message}>
          {t('map.firstRun.message')}
        </Text>
        <Button title={t('map.firstRun.import')} icon="file-open" onPress={importFiles} />
        {loadCachesInView ? (
          <Button title={t('map.firstRun.loadLiveCaches')} variant="secondary" onPress={loadCachesInView} />
        ) : (
          <Button
            title={t('map.firstRun.connect')}
            variant="secondary"
            onPress={() => navigation.open('Accounts')}
          />
        )}
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
