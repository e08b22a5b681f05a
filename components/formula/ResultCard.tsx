import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../style/theme';
import { Text } from '../ui/Text';

interface ResultCardProps {
  label: string;
  /** A position, in a monospace font. */
  text: string | null;
  isValid: boolean;
  caption?: string | null;
  children?: ReactNode;
}

export function ResultCard({ label, text, isValid, caption, children }: ResultCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.card}>
        <Text variant="caption" colour="textMuted">
          {label}
        </Text>
        {text ? (
          <Text variant="subhead" weight="500" colour={isValid ? 'link' : 'textMuted'} isMonospace selectable>
            {text}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="subhead" colour={isValid ? 'textMuted' : 'text'}>
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { gap: spacing.sm },
  card: {
    minHeight: 84,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colours.tint,
    gap: 2,
  },
}));
