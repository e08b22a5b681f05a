import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../style/theme';

const MIN_BUTTON_WIDTH = 120;

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons of equal width, which stack when the text is large. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
