import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../style/fontScale';
import { sizes, spacing, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionButtonProps {
  icon: IconName;
  title: string;
  /** For screen readers, when title is an abbreviation. */
  label?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon over a short title. */
export function ActionButton({
  icon,
  title,
  label,
  isDestructive,
  isDisabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={label ?? title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} colour={isDestructive ? colours.danger : colours.primary} />
      <Text
        variant="caption"
        colour={isDestructive ? 'dangerText' : 'textMuted'}
        isCentred
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.mapButton,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
  },
});
