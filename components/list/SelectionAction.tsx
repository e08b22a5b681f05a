import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, useTheme } from '../../style/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SelectionActionProps {
  icon: IconName;
  title: string;
  /** For screen readers, when title alone is ambiguous. */
  label?: string;
  isDestructive?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SelectionAction({
  icon,
  title,
  label,
  isDestructive,
  isDisabled,
  onPress,
}: SelectionActionProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={label ?? title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} colour={isDestructive ? colours.danger : colours.primary} />
      <Text variant="caption" weight="500" colour={isDestructive ? 'dangerText' : 'text'} isCentred>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
  },
});
