import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createThemedStyles,
  MONOSPACE_FONT,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../style/theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  isMonospace?: boolean;
}

/** For a surface: a plain screen, a card, a sheet or a dialog. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  isMonospace,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="subhead" weight="600" colour="textMuted">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        placeholderTextColor={colours.textMuted}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isMonospace && styles.monospace,
          !!error && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="subhead" colour="dangerText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="subhead" colour="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.surfaceSubtle,
    backgroundColor: colours.surfaceSubtle,
    color: colours.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  monospace: { fontFamily: MONOSPACE_FONT },
  invalid: { borderColor: colours.danger },
}));
