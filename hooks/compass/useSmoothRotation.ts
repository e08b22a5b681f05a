import { useEffect, useRef } from 'react';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { getTurnAngle } from '../../utils/turnAngle';

/** Critically damped: it filters the sensor's jitter and does not swing past the reading. */
const SPRING = { duration: 500, dampingRatio: 1 };

/** Returns a style that turns to degrees the short way round, on the UI thread. */
export function useSmoothRotation(
  degrees: number,
): ReturnType<typeof useAnimatedStyle<{ transform: { rotate: string }[] }>> {
  const rotation = useSharedValue(degrees);
  const unwrappedDegreesRef = useRef(degrees);

  useEffect(() => {
    unwrappedDegreesRef.current += getTurnAngle(unwrappedDegreesRef.current, degrees);
    rotation.set(withSpring(unwrappedDegreesRef.current, SPRING));
  }, [degrees, rotation]);

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
}
