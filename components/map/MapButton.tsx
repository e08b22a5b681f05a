import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { createThemedStyles, radius, shadows, sizes, useTheme } from '../../style/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface MapButtonProps extends Omit<TouchableProps, 'onPress' | 'style'> {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function MapButton({ icon, label, isActive, onPress, ...props }: MapButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, isActive && styles.active]}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    >
      <Icon name={icon} colour={isActive ? colours.onAction : colours.text} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours, isDark }) => ({
  button: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radius.round,
    backgroundColor: isDark ? colours.surfaceSubtle : colours.surface,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadows.floating,
  },
  active: { backgroundColor: colours.success },
}));
