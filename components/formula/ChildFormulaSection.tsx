import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useCorrection } from '../../hooks/formula/useCorrection';
import { useFormulaResult, useVariableScopes } from '../../hooks/formula/useVariables';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { splitFormulaLines } from '../../services/formulas/parseFormula';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';
import { spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { QueryState } from '../ui/QueryState';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { FormulaResultCard } from './FormulaResultCard';
import { VariableEditor } from './VariableEditor';

interface ChildFormulaSectionProps {
  cache: Waypoint;
  child: Waypoint;
  formula: string | null;
}

/** On a child's detail: its formula, the variables, and the ways to use its position. */
export function ChildFormulaSection({ cache, child, formula }: ChildFormulaSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const correctCache = useCorrection(cache);
  const scopesQuery = useVariableScopes(cache.id);
  const result = useFormulaResult(cache, formula);
  const coordinates = formula === null ? getDisplayCoordinates(child) : result?.coordinates;

  return (
    <QueryState query={scopesQuery}>
      {(scopes) => (
        <View style={styles.container}>
          {result && (
            <>
              <SectionTitle title={t('formulas.title')} />
              <Text variant="subhead" isMonospace selectable>
                {splitFormulaLines(formula ?? '')}
              </Text>
              <FormulaResultCard result={result} />
            </>
          )}
          <ButtonRow>
            {/* A formula would replace a position that the child already has. */}
            {(result || !coordinates) && (
              <Button
                title={t(result ? 'formulas.edit' : 'detail.actions.addFormula')}
                variant="secondary"
                isCompact
                onPress={() => navigation.push('Formula', { parentId: cache.id, waypointId: child.id })}
              />
            )}
            {(result || coordinates) && (
              <Button
                title={t('formulas.useAsCorrected')}
                variant="secondary"
                isCompact
                isDisabled={!coordinates}
                onPress={() => coordinates && correctCache(coordinates)}
              />
            )}
          </ButtonRow>
          {result && <VariableEditor scopes={scopes} requiredNames={result.variableNames} />}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
