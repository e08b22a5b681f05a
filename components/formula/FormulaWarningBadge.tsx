import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useFormulaResult } from '../../hooks/formula/useVariables';
import { Badge } from '../ui/Badge';

interface FormulaWarningBadgeProps {
  cache: Waypoint;
  formula: string;
}

/** The stored position is formatted with three decimals, so a flagged result must say so beside it. */
export function FormulaWarningBadge({ cache, formula }: FormulaWarningBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useFormulaResult(cache, formula)?.warnings.length) return null;
  return (
    <View style={styles.row}>
      <Badge tone="warning" title={t('formulas.warnings.badge')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
