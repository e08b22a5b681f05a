import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEMPLATE_PLACEHOLDERS } from '../../services/logs/templateText';
import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface TemplateTextFieldProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** A text field with chips that insert a placeholder at the cursor. */
export function TemplateTextField(props: TemplateTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText } = props;
  // Counted from the end, so that it stays behind what a chip inserts.
  const trailingLengthRef = useRef(0);

  function insertText(text: string): void {
    const index = Math.max(value.length - trailingLengthRef.current, 0);
    onChangeText(value.slice(0, index) + text + value.slice(index));
  }

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          trailingLengthRef.current = Math.max(value.length - nativeEvent.selection.end, 0);
        }}
      />
      <View>
        <Text variant="subhead" colour="textMuted">
          {t('logs.templates.insert')}
        </Text>
        <ChipGroup>
          {TEMPLATE_PLACEHOLDERS.map((placeholder) => (
            <Chip
              key={placeholder}
              icon="add"
              title={t(`logs.templates.placeholders.${placeholder}`)}
              onPress={() => insertText(`{${placeholder}}`)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
