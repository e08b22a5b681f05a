import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, shadows, spacing } from '../../style/theme';

/** The props that every bottom sheet shares. */
export const SHEET_APPEARANCE = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  keyboardBlurBehavior: 'restore',
  // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} satisfies Partial<BottomSheetProps>;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  background: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  handle: { paddingTop: 10, paddingBottom: spacing.sm, alignItems: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colours.iconMuted },
}));
