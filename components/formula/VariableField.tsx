import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { useVariableText } from '../../hooks/formula/useVariables';
import { isCalculated } from '../../services/formulas/calculatedVariables';
import { getLetterValue } from '../../services/formulas/expressionFunctions';
import type { VariableOwner } from '../../services/formulas/variableScopes';
import { createThemedStyles, radius, sizes, spacing } from '../../style/theme';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface VariableFieldProps {
  owner: VariableOwner;
  name: string;
  storedValue: string;
  /** The value that applies while the field is empty. */
  inheritedValue?: string;
  hint?: string;
}

export function VariableField({
  owner,
  name,
  storedValue,
  inheritedValue,
  hint,
}: VariableFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { text, error, setText, retry } = useVariableText(owner, name, storedValue);
  const isMissing = text.trim() === '' && !inheritedValue;
  const isCalculation = isCalculated(text);
  const letterValue = isCalculation ? 0 : getLetterValue(text);
  return (
    <View style={[styles.row, (isCalculation || fontScale > MAX_TWO_COLUMN_FONT_SCALE) && styles.wide]}>
      <View aria-hidden style={[styles.name, isMissing && styles.missingName]}>
        <Text weight="700" colour={isMissing ? 'warningText' : 'link'} isMonospace>
          {name}
        </Text>
      </View>
      <View style={styles.field}>
        <TextField
          label={t('formulas.variables.field', { name })}
          isLabelHidden
          value={text}
          placeholder={inheritedValue ?? t('formulas.variables.missing')}
          hint={
            hint ??
            (letterValue > 0 ? t('formulas.variables.letterValue', { value: letterValue }) : undefined)
          }
          error={error}
          // A value is usually a number, but can be a word.
          keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'visible-password' })}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setText}
          onBlur={() => error && retry()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { width: '48%', flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  wide: { width: '100%' },
  name: {
    minWidth: sizes.iconTile,
    minHeight: sizes.button,
    borderRadius: radius.card,
    backgroundColor: tones.primary.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  missingName: { backgroundColor: tones.warning.background },
  field: { flex: 1 },
}));
