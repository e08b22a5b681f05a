import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { spacing } from '../../style/theme';

interface ScrollContentProps {
  children: ReactNode;
  /** Removes the padding and the gap, for rows that span the screen. */
  isEdgeToEdge?: boolean;
}

export function ScrollContent({ children, isEdgeToEdge }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useScrollToFocusedInput();
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[!isEdgeToEdge && styles.padded, { paddingBottom: spacing.lg + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: 20 },
});
