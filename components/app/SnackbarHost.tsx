import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { dismissMessage, useSnackbarStore } from '../../contexts/snackbarStore';
import { radius, spacing } from '../../style/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function SnackbarHost(): ReactElement | null {
  const message = useSnackbarStore((state) => state.message);
  if (!message) return null;
  const { id, text, action } = message;
  return (
    // A new portal for each message puts it above any sheet that is open.
    <Portal key={id}>
      <Snackbar
        visible
        duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={action && { label: action.title, onPress: () => action.onPress() }}
        onDismiss={() => dismissMessage(id)}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The bottom margin keeps a screen's footer buttons uncovered.
  snackbar: { marginHorizontal: spacing.lg, marginBottom: 84, borderRadius: radius.card },
});
