import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../style/colours';
import { radius, spacing, useTheme } from '../../style/theme';
import { Text } from './Text';

interface BadgeProps {
  title: string;
  tone?: Tone;
}

export function Badge({ title, tone = 'neutral' }: BadgeProps): ReactElement {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="caption" weight="500" numberOfLines={1} style={{ color: text }}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.round, flexShrink: 1 },
});
