import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radius, shadows } from '../../style/theme';

const MAX_HEIGHT_FRACTION = 0.45;

interface MapCardProps {
  children: ReactNode;
}

/** Floats over the map, and scrolls when large text makes it too tall. */
export function MapCard({ children }: MapCardProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.content, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, isDark }) => ({
  card: {
    borderRadius: radius.sheet,
    backgroundColor: colours.surface,
    ...shadows.floating,
    // A shadow does not show on a dark map.
    ...(isDark && { borderWidth: 1, borderColor: colours.border }),
  },
  content: { borderRadius: radius.sheet },
}));
