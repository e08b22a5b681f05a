import { colorKit } from 'reanimated-color-picker';

import { DARK_COLOURS, LIGHT_COLOURS } from '../../style/colours';
import { getLegibleColour } from './getLegibleColour';

test.each([
  ['yellow', LIGHT_COLOURS],
  ['rgba(255, 0, 0, 0.1)', LIGHT_COLOURS],
  ['Navy', DARK_COLOURS],
])('%s is adjusted to a contrast of 4.5', (colour, colours) => {
  expect(colorKit.contrastRatio(getLegibleColour(colour, colours), colours.surface)).toBeGreaterThanOrEqual(
    4.5,
  );
});

test.each(['black', '#FFF', '#777777', 'inherit', 'constructor'])(
  '%s takes the theme’s text colour',
  (colour) => {
    expect(getLegibleColour(colour, DARK_COLOURS)).toBeNull();
  },
);
