import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../style/colours';
import { radius, sizes, spacing, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactElement {
  const { fill, text, background } = useTheme().tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background, borderColor: fill + BORDER_ALPHA }]}
    >
      <Icon name={icon} size={sizes.smallIcon} colour={text} />
      <Text variant="subhead" style={[styles.message, { color: text }]}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="subhead" weight="700" style={{ color: text }}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const BORDER_ALPHA = '55';

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
