import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../style/theme';
import { REMOTE_API_PORT_RANGE, settingsSchema } from '../../types/settings';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** Fits five digits. */
const FIELD_WIDTH = 80;

interface PortRowProps {
  port: number;
  onChange: (port: number) => void;
}

export function PortRow({ port, onChange }: PortRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(String(port));
  const [isInvalid, setIsInvalid] = useState(false);

  function savePort(): void {
    const result = settingsSchema.shape.remoteApiPort.safeParse(/^\d+$/.test(text) ? Number(text) : NaN);
    setIsInvalid(!result.success);
    if (result.success && result.data !== port) onChange(result.data);
  }

  return (
    <Row
      icon="tag"
      tone={isInvalid ? 'danger' : 'primary'}
      title={t('developer.port.title')}
      subtitle={isInvalid ? null : t('developer.port.range', REMOTE_API_PORT_RANGE)}
      trailing={
        <TextField
          label={t('developer.port.title')}
          isLabelHidden
          isMonospace
          value={text}
          maxLength={5}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={setText}
          onBlur={savePort}
          onSubmitEditing={savePort}
          style={[styles.field, { width: FIELD_WIDTH * fontScale }]}
        />
      }
    >
      {isInvalid && (
        <Text role="alert" variant="subhead" colour="dangerText">
          {t('developer.port.invalid', REMOTE_API_PORT_RANGE)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginRight: spacing.md,
    textAlign: 'center',
  },
});
