import { colorKit } from 'reanimated-color-picker';

import type { Colours } from '../../style/colours';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_SATURATION_PERCENT = 20;
const BLEND_STEP_PERCENT = 10;

/**
 * A hue can be part of a puzzle, so it is kept and blended towards the text colour until it is legible.
 * Returns null for black, white, grey and unknown values, which take the theme's text colour.
 */
export function getLegibleColour(cssColour: string, { surface, text }: Colours): string | null {
  const colour = cssColour.toLowerCase();
  if (!colorKit.getFormat(colour) || colorKit.getSaturation(colour) < MIN_SATURATION_PERCENT) return null;
  const opaqueColour = colorKit.setAlpha(colour, 1).hex();
  for (let percent = 0; percent < 100; percent += BLEND_STEP_PERCENT) {
    const blendedColour = colorKit.blend(opaqueColour, text, percent).hex();
    if (colorKit.contrastRatio(blendedColour, surface) >= MIN_CONTRAST_RATIO) return blendedColour;
  }
  return null;
}
