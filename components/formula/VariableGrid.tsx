import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

interface VariableGridProps {
  footnote: string;
  onAdd: () => void;
  /** VariableField elements. */
  children: ReactNode[];
}

export function VariableGrid({ footnote, onAdd, children }: VariableGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {children.length > 0 && <View style={styles.grid}>{children}</View>}
      <ChipGroup>
        <Chip icon="add" title={t('formulas.variables.add')} onPress={onAdd} />
      </ChipGroup>
      <Text variant="subhead" colour="textMuted">
        {footnote} {children.length > 0 && t('formulas.variables.help')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
});
