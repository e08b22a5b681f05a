import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useProjectionForm } from '../../hooks/formula/useProjectionForm';
import { METRES_PER_UNIT, type ProjectionUnit } from '../../services/formulas/projectionInput';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { spacing } from '../../style/theme';
import { formatCoordinates } from '../../utils/coordinates';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ResultCard } from './ResultCard';

const UNITS = Object.keys(METRES_PER_UNIT) as ProjectionUnit[];

interface ProjectionEditFormProps {
  waypoint: Waypoint | null;
}

export function ProjectionEditForm({ waypoint }: ProjectionEditFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, waypointCoordinates, origin, result, isSaving } = useProjectionForm(waypoint);
  const { values } = form;
  return (
    <Screen
      title={t('formulas.projection.title')}
      isForm
      footer={
        <Button
          title={t('formulas.projection.add')}
          isDisabled={!origin}
          isLoading={isSaving}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <ScrollContent>
        <View style={styles.group}>
          <SectionTitle title={t('formulas.projection.origin')} />
          {waypointCoordinates && (
            <SegmentedControl
              label={t('formulas.projection.origin')}
              options={[
                { value: true, title: t('formulas.projection.thisWaypoint') },
                { value: false, title: t('formulas.projection.myPosition') },
              ]}
              value={values.isFromWaypoint}
              onChange={(value) => void form.setFieldValue('isFromWaypoint', value)}
            />
          )}
          {origin ? (
            <View>
              <Text weight="500" numberOfLines={2}>
                {waypoint && values.isFromWaypoint
                  ? getDisplayName(waypoint)
                  : t('formulas.projection.myPosition')}
              </Text>
              <Text variant="subhead" colour="textMuted" isMonospace>
                {formatCoordinates(origin)}
              </Text>
            </View>
          ) : (
            <Banner icon="location-disabled" message={t('formulas.projection.noPosition')} />
          )}
        </View>
        <View style={styles.group}>
          <View style={styles.fields}>
            {(['bearing', 'distance'] as const).map((field) => (
              <View key={field} style={styles.field}>
                <TextField
                  label={t(`formulas.projection.${field}`)}
                  value={values[field]}
                  placeholder={t(`formulas.projection.placeholders.${field}`)}
                  error={values[field] !== '' || form.submitCount > 0 ? form.errors[field] : undefined}
                  keyboardType="decimal-pad"
                  onChangeText={form.handleChange(field)}
                />
              </View>
            ))}
          </View>
          <SegmentedControl
            label={t('formulas.projection.unit')}
            options={UNITS.map((value) => ({ value, title: t(`formulas.projection.units.${value}`) }))}
            value={values.unit}
            onChange={(unit) => void form.setFieldValue('unit', unit)}
          />
        </View>
        <ResultCard
          label={t(result ? 'formulas.result' : 'formulas.noResult')}
          text={result && formatCoordinates(result)}
          isValid={result !== null}
          caption={t(result ? 'formulas.projection.trueNorth' : 'formulas.projection.incomplete')}
        />
        <TextField
          label={t('detail.edit.name')}
          value={values.name}
          placeholder={t('formulas.projection.name')}
          onChangeText={form.handleChange('name')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
