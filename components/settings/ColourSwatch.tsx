import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, useTheme } from '../../style/theme';
import { Icon } from '../ui/Icon';

interface ColourSwatchProps {
  colour: string;
  size: number;
  isSelected?: boolean;
}

export function ColourSwatch({ colour, size, isSelected }: ColourSwatchProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[useStyles().swatch, { width: size, height: size, backgroundColor: colour }]}>
      {isSelected && <Icon name="check" colour={colours.onAction} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  swatch: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
