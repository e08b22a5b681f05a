import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '../../style/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={22} colour={colours.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colours.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="cancel"
          size={20}
          colour={colours.textMuted}
          label={t('common.actions.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colours.surfaceSubtle,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: 0,
    color: colours.text,
    fontSize: typography.body.fontSize,
  },
}));
