import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius, useTheme } from '../../style/theme';

interface ProgressBarProps {
  label: string;
  /** 0..1, or null when unknown. */
  progress: number | null;
  colour?: string;
}

export function ProgressBar({ label, progress, colour }: ProgressBarProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress ?? 0}
        indeterminate={progress === null}
        color={colour ?? colours.primary}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radius.round, overflow: 'hidden' },
});
