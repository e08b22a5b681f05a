import type { LocationProvider } from '../../platform/location';
import { createFakeLocation, type FakeLocation, type FakeLocationState } from '../fakes/fakeLocation';

declare global {
  interface Window {
    /** Moves the phone from the browser's console or from a test: `simulatedLocation.setPosition({ lat, lon })`. */
    simulatedLocation: FakeLocation;
  }
}

const HEADING_DEGREES = 20;

/** The values of the URL parameter `location`, as in `/?location=denied`. */
const SCENARIOS: Record<string, Partial<FakeLocationState>> = {
  denied: { access: 'denied' },
  off: { access: 'servicesOff' },
  noFix: { position: null },
  noCompass: { heading: null },
};

export function createSimulatedLocation(): LocationProvider {
  const scenarioName = new URLSearchParams(window.location.search).get('location') ?? '';
  window.simulatedLocation = createFakeLocation({ heading: HEADING_DEGREES, ...SCENARIOS[scenarioName] });
  return window.simulatedLocation;
}
