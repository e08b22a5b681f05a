import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import type { DialogRequest } from '../../contexts/dialogStore';
import { radius, spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface RequestDialogProps {
  request: DialogRequest;
}

export function RequestDialog({ request }: RequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, input } = request;
  const [text, setText] = useState(input?.initialValue ?? '');
  const [error, setError] = useState<string | null>(null);
  const trimmedText = text.trim();
  const canConfirm = !input || trimmedText !== '';

  // KeyboardAvoidingView does not know of a keyboard that opened before it mounted.
  useEffect(() => {
    if (!input) Keyboard.dismiss();
  }, [input]);

  function confirm(): void {
    if (!canConfirm) return;
    const validationError = input?.validate?.(trimmedText);
    if (validationError) setError(validationError);
    else request.close(trimmedText);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.container}>
        <Dialog
          visible
          dismissable={!input}
          dismissableBackButton
          onDismiss={() => request.close(null)}
          style={styles.dialog}
        >
          <ScrollView
            role="dialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text colour="textMuted">{message}</Text> : null}
            {input && (
              <TextField
                label={input.label}
                value={text}
                maxLength={input.maxLength}
                error={error}
                autoFocus
                onChangeText={setText}
                onSubmitEditing={confirm}
              />
            )}
            <ButtonRow>
              <Button
                title={request.cancelTitle ?? t('common.actions.cancel')}
                variant="secondary"
                onPress={() => request.close(null)}
              />
              <Button
                title={request.confirmTitle}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                isDisabled={!canConfirm}
                onPress={confirm}
              />
            </ButtonRow>
          </ScrollView>
        </Dialog>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dialog: { maxHeight: '90%', marginHorizontal: spacing.lg, borderRadius: radius.sheet },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: spacing.lg },
});
