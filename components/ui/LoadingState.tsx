import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../style/theme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colours.primary}
        accessible
        accessibilityLabel={t('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xxl, alignItems: 'center', justifyContent: 'center' },
});
