import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AutosavedText } from '../../hooks/detail/useAutosavedText';
import { spacing } from '../../style/theme';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface NoteTabProps {
  note: AutosavedText;
}

export function NoteTab({ note }: NoteTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={t('detail.note.label')}
        isLabelHidden
        value={note.text}
        placeholder={t('detail.note.placeholder')}
        hint={t('detail.note.hint')}
        error={note.error}
        multiline
        onChangeText={note.setText}
      />
      {note.error && (
        <Button title={t('common.actions.retry')} icon="refresh" variant="secondary" onPress={note.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
