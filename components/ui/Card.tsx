import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius } from '../../style/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: { backgroundColor: colours.surface, borderRadius: radius.card, overflow: 'hidden' },
}));
