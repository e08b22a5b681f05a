import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../style/theme';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <Card>
        <DividedList>{children}</DividedList>
      </Card>
      {footnote ? (
        <Text variant="subhead" colour="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
