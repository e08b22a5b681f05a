import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVariableScopes } from '../../hooks/formula/useVariables';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WaypointDetail } from '../../services/detail/detailService';
import { evaluateFormula } from '../../services/formulas/evaluateFormula';
import { resolveValues } from '../../services/formulas/variableScopes';
import { spacing } from '../../style/theme';
import { toCoordinates } from '../../utils/coordinates';
import { VariableEditor } from '../formula/VariableEditor';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DividedList } from '../ui/DividedList';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { ChildRow } from './ChildRow';

interface ChildrenTabProps {
  detail: WaypointDetail;
  onSelectWaypoint: (waypointId: string) => void;
  onSetTarget: (waypointId: string) => void;
}

export function ChildrenTab({ detail, onSelectWaypoint, onSetTarget }: ChildrenTabProps): ReactElement {
  const { children } = detail;
  const { id: parentId, lat, lon } = detail.waypoint;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scopesQuery = useVariableScopes(parentId);
  const results = useMemo(() => {
    const values = resolveValues(scopesQuery.data ?? []);
    return children.map(({ formula }) =>
      formula === null ? null : evaluateFormula(formula, values, toCoordinates(lat, lon)),
    );
  }, [children, scopesQuery.data, lat, lon]);

  return (
    <QueryState query={scopesQuery}>
      {(scopes) => (
        <View style={styles.container}>
          {children.length === 0 ? (
            <Text colour="textMuted">{t('detail.children.empty')}</Text>
          ) : (
            <View style={styles.rows}>
              <DividedList>
                {children.map((child, index) => (
                  <ChildRow
                    key={child.id}
                    child={child}
                    result={results[index] ?? null}
                    onPress={() => onSelectWaypoint(child.id)}
                    onSetTarget={() => onSetTarget(child.id)}
                  />
                ))}
              </DividedList>
            </View>
          )}
          <ChipGroup>
            <Chip
              icon="add"
              title={t('detail.children.waypoint')}
              onPress={() => navigation.push('WaypointEdit', { parentId })}
            />
            <Chip
              icon="functions"
              title={t('detail.children.formula')}
              onPress={() => navigation.push('Formula', { parentId })}
            />
            <Chip
              icon="north-east"
              title={t('detail.children.projection')}
              onPress={() => navigation.push('Projection', { waypointId: parentId })}
            />
          </ChipGroup>
          <VariableEditor
            scopes={scopes}
            requiredNames={results.flatMap((result) => result?.variableNames ?? [])}
          />
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
