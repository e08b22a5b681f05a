import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, shadows, sizes, spacing, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  icon?: IconName;
  /** Makes the chip a checkbox for screen readers. Leave it undefined on a chip that runs an action. */
  isSelected?: boolean;
  /** For a chip over the map. */
  isFloating?: boolean;
  /** Overrides the role that isSelected implies. */
  role?: 'button';
  /** Without it, the chip is a label. */
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Includes 4 points of touch area above and below, so wrapped chips need a column gap only. */
export function Chip({
  title,
  icon,
  isSelected,
  isFloating,
  role,
  onPress,
  onLongPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const colour = isSelected ? 'onAction' : 'text';
  const isCheckbox = isSelected !== undefined && role !== 'button';
  const pill = (
    <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} colour={colours[colour]} />}
      <Text variant="subhead" weight="500" colour={colour} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.touchArea}>{pill}</View>;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={title}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.touchArea}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours, isDark }) => ({
  touchArea: { paddingVertical: spacing.xs, maxWidth: '100%' },
  pill: {
    minHeight: sizes.touchTarget - spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colours.surfaceSubtle,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  floating: { backgroundColor: isDark ? colours.surfaceSubtle : colours.surface, ...shadows.subtle },
  selected: { backgroundColor: colours.action },
  title: { flexShrink: 1 },
}));
