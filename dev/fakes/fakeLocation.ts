import type { LocationAccess, LocationProvider } from '../../platform/location';
import type { Coordinates } from '../../types/geo';
import type { Position } from '../../types/location';

export const DEFAULT_POSITION: Position = { lat: 52.37, lon: 4.89, accuracyM: 4 };

export interface FakeLocationState {
  access: LocationAccess;
  /** What the user answers to the permission prompt. */
  promptAnswer: LocationAccess;
  /** null gives no fix. */
  position: Position | null;
  /** null is a phone with no compass. */
  heading: number | null;
}

export interface FakeLocation extends LocationProvider {
  setAccess(access: LocationAccess): void;
  setPosition(position: Coordinates & Partial<Position>): void;
  setHeading(degrees: number): void;
  getWatchCounts(): { position: number; heading: number };
  getServiceSettingsOpenCount(): number;
}

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    access: 'granted',
    promptAnswer: 'granted',
    position: DEFAULT_POSITION,
    heading: 0,
    ...initialState,
  };
  const positionListeners = new Set<(position: Position) => void>();
  const headingListeners = new Set<(degrees: number) => void>();
  let serviceSettingsOpenCount = 0;

  return {
    getAccess: async () => state.access,
    async requestPermission() {
      state.access = state.promptAnswer;
    },
    async watchPosition(listener) {
      positionListeners.add(listener);
      if (state.position) listener(state.position);
      return () => positionListeners.delete(listener);
    },
    async watchHeading(listener) {
      headingListeners.add(listener);
      if (state.heading !== null) listener(state.heading);
      return () => headingListeners.delete(listener);
    },
    async openServiceSettings() {
      serviceSettingsOpenCount += 1;
    },

    setAccess(access) {
      state.access = access;
    },
    setPosition(values) {
      const position = { ...DEFAULT_POSITION, ...values };
      state.position = position;
      positionListeners.forEach((listener) => listener(position));
    },
    setHeading(degrees) {
      state.heading = degrees;
      headingListeners.forEach((listener) => listener(degrees));
    },
    getWatchCounts: () => ({ position: positionListeners.size, heading: headingListeners.size }),
    getServiceSettingsOpenCount: () => serviceSettingsOpenCount,
  };
}
