import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../style/fontScale';
import { createThemedStyles, radius, shadows, sizes, spacing } from '../../style/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; title: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrapped]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="subhead"
                weight="500"
                colour={isSelected ? 'text' : 'textMuted'}
                isCentred
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  track: {
    paddingHorizontal: 2,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colours.track,
  },
  wrapped: { flexWrap: 'wrap' },
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
    paddingHorizontal: 1,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control + 1,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colours.thumb, ...shadows.subtle },
}));
