import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { createThemedStyles, radius, shadows, sizes } from '../../style/theme';
import { RATING_RANGE } from '../../types/filter';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 4;
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingSliderProps {
  label: string;
  range: [number, number];
  onChange: (range: [number, number]) => void;
}

function snapRating(value: number): number {
  const { min, max, step } = RATING_RANGE;
  return Math.min(max, Math.max(min, Math.round(value / step) * step));
}

/** Both thumbs can stand on one rating, as in "terrain 5 only", and each is adjustable by a screen reader. */
export function RatingSlider({ label, range, onChange }: RatingSliderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [low, high] = range;
  const pointsPerRating = Math.max(1, width - THUMB_SIZE) / (RATING_RANGE.max - RATING_RANGE.min);
  // The rating of the thumb that stays in place during a drag.
  const draggedAgainst = useSharedValue(high);

  const getOffset = (rating: number): number => (rating - RATING_RANGE.min) * pointsPerRating;
  const getRating = (x: number): number => RATING_RANGE.min + (x - THUMB_SIZE / 2) / pointsPerRating;
  const getFartherThumb = (x: number): number => (getRating(x) < (low + high) / 2 ? high : low);

  function changeRange(fixedRating: number, movedRating: number): void {
    const rating = snapRating(movedRating);
    const newLow = Math.min(fixedRating, rating);
    const newHigh = Math.max(fixedRating, rating);
    if (newLow !== low || newHigh !== high) onChange([newLow, newHigh]);
  }

  // A vertical movement is left to the sheet, which scrolls.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => draggedAgainst.set(getFartherThumb(x)))
    .onUpdate(({ x }) => changeRange(draggedAgainst.get(), getRating(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => changeRange(getFartherThumb(x), getRating(x)));

  const thumbs = [
    { name: t('filter.range.minimum', { label }), rating: low, otherRating: high },
    { name: t('filter.range.maximum', { label }), rating: high, otherRating: low },
  ];
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View style={styles.slider} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.track}>
          <View
            style={[styles.selectedTrack, { left: getOffset(low), width: getOffset(high) - getOffset(low) }]}
          />
        </View>
        {thumbs.map(({ name, rating, otherRating }) => (
          <View
            key={name}
            accessible
            role="slider"
            aria-label={name}
            // The numeric accessibility values hold integers only.
            aria-valuenow={rating / RATING_RANGE.step}
            aria-valuemin={RATING_RANGE.min / RATING_RANGE.step}
            aria-valuemax={RATING_RANGE.max / RATING_RANGE.step}
            aria-valuetext={String(rating)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              changeRange(otherRating, rating + (actionName === 'increment' ? 1 : -1) * RATING_RANGE.step)
            }
            style={[styles.thumb, { left: getOffset(rating) }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colours.border,
  },
  selectedTrack: { height: TRACK_HEIGHT, backgroundColor: colours.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colours.onAction,
    ...shadows.floating,
  },
}));
