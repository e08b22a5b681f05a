import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLOURS = {
  primary: { background: 'action', content: 'onAction' },
  secondary: { background: 'surfaceSubtle', content: 'link' },
  destructive: { background: 'surfaceSubtle', content: 'dangerText' },
  text: { background: null, content: 'link' },
} as const;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  /** For screen readers, when title alone is ambiguous. */
  label?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLOURS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { background, content } = VARIANT_COLOURS[variant];
  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || !background) && styles.compact,
        background && { backgroundColor: colours[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colours[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} colour={colours[content]} />
      )}
      <Text
        variant={isCompact ? 'subhead' : 'body'}
        weight="500"
        colour={content}
        isCentred
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, gap: spacing.xs },
  title: { flexShrink: 1 },
});
