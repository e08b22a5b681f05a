import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissMessage, useSnackbarStore } from '../../contexts/snackbarStore';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { radius, spacing } from '../../style/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Keeps a screen's footer buttons uncovered. */
const FOOTER_HEIGHT = 84;

export function SnackbarHost(): ReactElement | null {
  const { message, reservedHeight, reservedWidth } = useSnackbarStore();
  const keyboardHeight = useKeyboardHeight();
  const { bottom } = useSafeAreaInsets();
  if (!message) return null;
  const { id, text, action } = message;
  // Snackbar adds the safe area's bottom inset itself.
  const marginBottom = Math.max(keyboardHeight + FOOTER_HEIGHT, reservedHeight - bottom + spacing.sm);
  return (
    // A new portal for each message puts it above any sheet that is open.
    <Portal key={id}>
      <Snackbar
        visible
        duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={action && { label: action.title, onPress: () => action.onPress() }}
        onDismiss={() => dismissMessage(id)}
        style={[styles.snackbar, { marginBottom, marginRight: spacing.lg + reservedWidth }]}
        testID="snackbar"
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginLeft: spacing.lg, borderRadius: radius.card },
});
