import type { Coordinates } from './geo';

export interface Position extends Coordinates {
  /** The radius of the horizontal uncertainty. */
  accuracyM: number;
}

/** `starting` lasts until the permission is known, and `searching` until the first fix. */
export type LocationStatus = 'starting' | 'denied' | 'servicesOff' | 'searching' | 'tracking';

export interface Heading {
  /** Clockwise from true north. null before the first reading. */
  degrees: number | null;
  /** False when the phone has no compass. */
  hasCompass: boolean;
}
