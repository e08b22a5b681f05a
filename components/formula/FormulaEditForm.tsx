import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useCorrection } from '../../hooks/formula/useCorrection';
import { useFormulaForm } from '../../hooks/formula/useFormulaForm';
import { useFormulaResult, useVariableScopes } from '../../hooks/formula/useVariables';
import { useTarget } from '../../hooks/map/useTarget';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WaypointDetail } from '../../services/detail/detailService';
import { spacing, typography } from '../../style/theme';
import { formatCoordinates, toCoordinates } from '../../utils/coordinates';
import { TypeImageField } from '../detail/TypeImageField';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { TextField } from '../ui/TextField';
import { FormulaResultCard } from './FormulaResultCard';
import { VariableEditor } from './VariableEditor';

interface FormulaEditFormProps {
  cache: Waypoint;
  /** null for a new formula. */
  child: WaypointDetail | null;
}

export function FormulaEditForm({ cache, child }: FormulaEditFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setTarget } = useTarget();
  const correctCache = useCorrection(cache);
  const scopesQuery = useVariableScopes(cache.id);
  const { form, isSaving, save } = useFormulaForm(cache, child);
  const { formula, name, typeImage } = form.values;
  const cacheCoordinates = toCoordinates(cache.lat, cache.lon);
  const isBlank = formula.trim() === '';
  const result = useFormulaResult(cache, isBlank ? null : formula);
  const coordinates = result?.coordinates;

  function targetResult(waypointId: string): void {
    setTarget(waypointId);
    navigation.showMap();
  }

  function correctToResult(): void {
    if (coordinates) correctCache(coordinates);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('formulas.title')}
      isForm
      footer={
        <Button
          title={t('common.actions.save')}
          isDisabled={isBlank}
          isLoading={isSaving}
          onPress={() => save(navigation.goBack)}
        />
      }
    >
      <QueryState query={scopesQuery}>
        {(scopes) => (
          <ScrollContent>
            <View style={styles.group}>
              <TextField
                label={t('formulas.title')}
                value={formula}
                placeholder={t('formulas.placeholder')}
                hint={!result || result.problem?.kind === 'syntax' ? t('formulas.help') : undefined}
                isMonospace
                multiline
                autoCapitalize="characters"
                autoCorrect={false}
                onChangeText={form.handleChange('formula')}
                style={styles.formula}
              />
              {isBlank && cacheCoordinates && (
                <ChipGroup>
                  <Chip
                    icon="place"
                    title={t('formulas.startFromCache')}
                    onPress={() => void form.setFieldValue('formula', formatCoordinates(cacheCoordinates))}
                  />
                </ChipGroup>
              )}
              <FormulaResultCard result={result} />
              <ButtonRow>
                <Button
                  title={t('detail.actions.setTarget')}
                  variant="secondary"
                  isCompact
                  isDisabled={!coordinates || isSaving}
                  onPress={() => save(targetResult)}
                />
                <Button
                  title={t('formulas.useAsCorrected')}
                  variant="secondary"
                  isCompact
                  isDisabled={!coordinates || isSaving}
                  onPress={() => save(correctToResult)}
                />
              </ButtonRow>
            </View>
            <VariableEditor scopes={scopes} requiredNames={result?.variableNames ?? []} />
            <TextField
              label={t('detail.edit.name')}
              value={name}
              placeholder={t(`common.types.${typeImage}`)}
              onChangeText={form.handleChange('name')}
            />
            {(child?.waypoint.isUserCreated ?? true) && (
              <TypeImageField
                isChild
                value={typeImage}
                onChange={(value) => void form.setFieldValue('typeImage', value)}
              />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  formula: { minHeight: 68, fontSize: typography.subhead.fontSize },
});
