import type { ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../style/theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colours.success, false: colours.iconMuted }}
      thumbColor={colours.onAction}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: spacing.md, alignSelf: 'center' },
});
