import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radius, spacing, useTheme } from '../../style/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Fits the longest word of a caption at the default font size. */
const MIN_CELL_WIDTH = 72;

interface SymbolToggleProps {
  caption: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A round symbol. */
  children: ReactNode;
}

/** A cell of a wrapping grid that spans the window. */
export function SymbolToggle({
  caption,
  label,
  isSelected,
  onPress,
  children,
}: SymbolToggleProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {children}
        {isSelected && (
          <View style={styles.tick}>
            <Icon name="check" size={12} colour={colours.onAction} />
          </View>
        )}
      </View>
      <Text variant="caption" colour={isSelected ? 'link' : 'textMuted'} isCentred numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  cell: { paddingHorizontal: 2, paddingBottom: spacing.xs, alignItems: 'center' },
  ring: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: colours.surface },
  selectedRing: { borderColor: colours.action },
  tick: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 1,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.action,
  },
}));
