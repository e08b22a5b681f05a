import { create } from 'zustand';

import type { NextTarget } from '../services/logs/nextTarget';

export interface NextTargetOfferState extends NextTarget {
  /** The offer applies while this waypoint is the target. */
  targetId: string;
}

export const useNextTargetStore = create<{ offer: NextTargetOfferState | null }>(() => ({ offer: null }));

export function setNextTargetOffer(offer: NextTargetOfferState | null): void {
  useNextTargetStore.setState({ offer });
}
