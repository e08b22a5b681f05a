import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useProgressStore } from '../../contexts/progressStore';
import { radius, spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ProgressDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const task = useProgressStore((state) => state.task);
  if (!task) return null;

  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        onDismiss={task.onCancel}
        dismissableBackButton
        style={styles.dialog}
      >
        <View role="dialog" aria-label={task.title} style={styles.content}>
          <Text role="heading" variant="title">
            {task.title}
          </Text>
          {task.message ? <Text colour="textMuted">{task.message}</Text> : null}
          <ProgressBar label={task.title} progress={task.progress} />
          {task.onCancel && (
            <Button title={t('common.actions.cancel')} variant="secondary" onPress={task.onCancel} />
          )}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.lg, borderRadius: radius.sheet },
  content: { paddingHorizontal: 20, paddingBottom: spacing.xl, gap: spacing.lg },
});
