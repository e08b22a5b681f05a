import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '../../style/colours';
import { radius, spacing, useTheme } from '../../style/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** The first is the primary button. */
  actions?: readonly ButtonProps[];
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactElement {
  const { colours, tones } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colours.surface }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={48} colour={tones[tone].fill} />
      </View>
      <View style={styles.group}>
        {title ? (
          <Text role="heading" variant="heading" isCentred>
            {title}
          </Text>
        ) : null}
        <Text colour={title ? 'textMuted' : 'text'} isCentred>
          {message}
        </Text>
      </View>
      <View style={styles.group}>
        {actions.map((action, index) => (
          <Button key={action.title} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.xxl,
    paddingBottom: spacing.xxl * 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  circle: {
    width: 96,
    height: 96,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  group: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
