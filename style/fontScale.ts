import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** The maxFontSizeMultiplier of text in a bar that cannot wrap, such as a header or a row of icons. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Returns true when fontScale is too large for side-by-side text, which must then be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
