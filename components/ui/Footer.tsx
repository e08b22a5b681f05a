import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../style/theme';

interface FooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** The bar that holds a screen's or a sheet's main buttons. */
export function Footer({ children, onHeightChange }: FooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[useStyles().footer, { paddingBottom: Math.max(bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
