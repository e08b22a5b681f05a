import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { spacing, typography } from '../../style/theme';
import type { Coordinates } from '../../types/geo';
import { formatCoordinates, readCoordinates } from '../../utils/coordinates';
import { formatDistance } from '../../utils/formatting';
import { getDistanceM } from '../../utils/geodesy';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { TextField } from '../ui/TextField';
import { MyPositionChip } from './MyPositionChip';

interface CoordinatesFieldProps {
  label: string;
  text: string;
  error: string | undefined;
  /** The cache's listed position. */
  reference: Coordinates | null;
  onChange: (text: string) => void;
  onBlur: () => void;
}

/** Repeats the position as it was understood, so that a typing mistake shows before the walk. */
export function CoordinatesField({
  label,
  text,
  error,
  reference,
  onChange,
  onBlur,
}: CoordinatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();

  function getHint(): string | undefined {
    const { coordinates } = readCoordinates(text, reference);
    if (!coordinates) return undefined;
    const formattedText = formatCoordinates(coordinates);
    const distance = reference && formatDistance(getDistanceM(reference, coordinates), units);
    return [formattedText !== text && formattedText, distance && t('scan.fromCache', { distance })]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <View style={styles.container}>
      <TextField
        label={label}
        value={text}
        placeholder={t('detail.edit.coordinatesPlaceholder')}
        hint={getHint()}
        error={error}
        isMonospace
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
      <ChipGroup>
        <MyPositionChip onPress={(position) => onChange(formatCoordinates(position))} />
        {text === '' && reference && (
          <Chip
            icon="place"
            title={t('detail.edit.useOriginal')}
            onPress={() => onChange(formatCoordinates(reference))}
          />
        )}
        {text !== '' && <Chip icon="clear" title={t('common.actions.clear')} onPress={() => onChange('')} />}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: { fontSize: typography.subhead.fontSize },
});
