import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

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
    <PaperSwitch
      // React Native maps aria-label only for View, Text, TextInput and Pressable.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      color={colours.success}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: spacing.md, alignSelf: 'center' },
});
