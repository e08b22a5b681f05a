import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AREA_DISTANCES_M } from '../../config/overlays';
import { useFiles } from '../../hooks/files/useFiles';
import { useSettings } from '../../hooks/useSettings';
import { getAreaModes } from '../../services/overlays/areaCondition';
import { spacing } from '../../style/theme';
import type { AreaFilter } from '../../types/filter';
import { formatDistance } from '../../utils/formatting';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

interface AreaFilterSectionProps {
  value: AreaFilter | null;
  onChange: (value: AreaFilter | null) => void;
}

export function AreaFilterSection({ value, onChange }: AreaFilterSectionProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { data: files } = useFiles();
  const distancesM = AREA_DISTANCES_M[units];
  const areas = (files ?? []).flatMap(({ id, name, overlay }) => {
    const [defaultMode, ...otherModes] = overlay ? getAreaModes(overlay) : [];
    return defaultMode ? [{ fileId: id, name, defaultMode, modes: [defaultMode, ...otherModes] }] : [];
  });
  const selectedArea = areas.find(
    ({ fileId, modes }) => fileId === value?.fileId && modes.includes(value.mode),
  );

  return (
    <View style={styles.section}>
      <SectionTitle title={t('overlays.filter.title')} />
      {files && value && !selectedArea && (
        <Banner
          icon="layers-clear"
          message={t('overlays.filter.missing')}
          action={{ title: t('common.actions.clear'), onPress: () => onChange(null) }}
        />
      )}
      {files && areas.length === 0 && (
        <Text variant="subhead" colour="textMuted">
          {t('overlays.filter.none')}
        </Text>
      )}
      <ChipGroup>
        {areas.map((area) => (
          <Chip
            key={area.fileId}
            title={area.name}
            icon={area.defaultMode === 'near' ? 'route' : 'layers'}
            isSelected={area === selectedArea}
            onPress={() =>
              onChange(
                area === selectedArea
                  ? null
                  : { fileId: area.fileId, mode: area.defaultMode, distanceM: distancesM[2] },
              )
            }
          />
        ))}
      </ChipGroup>
      {value && selectedArea && selectedArea.modes.length > 1 && (
        <SegmentedControl
          label={t('overlays.filter.mode')}
          options={selectedArea.modes.map((mode) => ({
            value: mode,
            title: t(`overlays.filter.modes.${mode}`),
          }))}
          value={value.mode}
          onChange={(mode) => onChange({ ...value, mode })}
        />
      )}
      {value?.mode === 'near' && selectedArea && (
        <>
          <Text variant="subhead" colour="textMuted" style={styles.distanceLabel}>
            {t('overlays.filter.within')}
          </Text>
          <ChipGroup>
            {[...new Set([...distancesM, value.distanceM])]
              .sort((first, second) => first - second)
              .map((distanceM) => (
                <Chip
                  key={distanceM}
                  title={formatDistance(distanceM, units)}
                  isSelected={distanceM === value.distanceM}
                  onPress={() => onChange({ ...value, distanceM })}
                />
              ))}
          </ChipGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  distanceLabel: { marginTop: spacing.sm },
});
