import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../style/fontScale';
import { createThemedStyles, spacing } from '../../style/theme';
import { Text } from './Text';

interface StatsProps {
  /** A value may be a component that renders text, so that only it re-renders. */
  items: readonly { label: string; value: ReactNode }[];
}

/** A row of values over small labels. */
export function Stats({ items }: StatsProps): ReactElement {
  const styles = useStyles();
  // Wrapped items have no dividers, since one would start each line.
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {items.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.item, isLargeText ? styles.wrapped : index > 0 && styles.divided]}
        >
          <Text weight="500" isCentred>
            {value}
          </Text>
          <Text variant="caption" colour="textMuted" isCentred>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  item: { flexGrow: 1, paddingHorizontal: 2 },
  wrapped: { paddingHorizontal: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colours.border },
}));
