import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../platform/device';
import type { LocationAccess } from '../../platform/location';
import type { Heading, LocationStatus, Position } from '../../types/location';
import { reportError } from '../errors';
import type { ServiceContext } from '../ServiceContext';

/** Android does not report a missing compass. It only sends no reading. */
export const COMPASS_TIMEOUT_MS = 3000;
/** After a longer pause in the updates, the last fix no longer says where the user is. */
export const MAX_POSITION_AGE_MS = 120_000;

export interface LocationState {
  status: LocationStatus;
  position: Position | null;
  heading: Heading;
}

export interface LocationService {
  store: Pick<StoreApi<LocationState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Returns the latest fix without subscribing. */
  getPosition(): Position | null;
  /** Reads the permission and the system's switch again, and starts or stops the sensors to match. */
  refresh(): Promise<void>;
  /** The compass runs while at least one caller has not yet called the returned function. */
  retainHeading(): Unsubscribe;
  /** Opens the system screen on which the user can end the status `denied` or `servicesOff`. */
  openSettings(): Promise<void>;
}

export function createLocationService({ platform, onStart }: ServiceContext): LocationService {
  const { location, foreground, externalApps } = platform;
  const store = createStore<LocationState>(() => ({
    status: 'starting',
    position: null,
    heading: { degrees: null, hasCompass: true },
  }));
  const mutex = new Mutex();
  let isRunning = false;
  let hasRequestedPermission = false;
  let headingRetainCount = 0;
  let lastFixAt = 0;
  let unwatchPosition: Unsubscribe | null = null;
  let unwatchHeading: Unsubscribe | null = null;
  let compassTimer: ReturnType<typeof setTimeout> | undefined;

  function stopPosition(): void {
    unwatchPosition?.();
    unwatchPosition = null;
  }

  function stopHeading(): void {
    clearTimeout(compassTimer);
    unwatchHeading?.();
    unwatchHeading = null;
  }

  function stopSensors(): void {
    stopPosition();
    stopHeading();
  }

  async function startPosition(): Promise<void> {
    if (!store.getState().position || Date.now() - lastFixAt > MAX_POSITION_AGE_MS) {
      store.setState({ status: 'searching', position: null });
    }
    unwatchPosition = await location.watchPosition((position) => {
      lastFixAt = Date.now();
      store.setState({ status: 'tracking', position });
    }, stopPosition);
  }

  async function startHeading(): Promise<void> {
    compassTimer = setTimeout(() => {
      if (store.getState().heading.degrees === null) {
        store.setState({ heading: { degrees: null, hasCompass: false } });
      }
    }, COMPASS_TIMEOUT_MS);
    unwatchHeading = await location.watchHeading((degrees) => {
      clearTimeout(compassTimer);
      store.setState({ heading: { degrees, hasCompass: true } });
    });
  }

  async function resolveAccess(): Promise<LocationAccess> {
    const access = await location.getAccess();
    // Android's prompt sends the app to the background and back, which would ask again without end.
    if (access !== 'undetermined' || hasRequestedPermission) return access;
    hasRequestedPermission = true;
    await location.requestPermission();
    return location.getAccess();
  }

  async function updateSensors(): Promise<void> {
    if (!isRunning || !foreground.isForeground()) return stopSensors();

    const access = await resolveAccess();
    if (access !== 'granted') {
      stopSensors();
      store.setState({ status: access === 'servicesOff' ? access : 'denied', position: null });
      return;
    }

    if (!unwatchPosition) await startPosition();
    if (headingRetainCount === 0) stopHeading();
    else if (!unwatchHeading) await startHeading();
  }

  function refresh(): Promise<void> {
    return mutex.runExclusive(updateSensors).catch((error: unknown) => void reportError(error));
  }

  onStart(async () => {
    isRunning = true;
    const unsubscribe = foreground.subscribe(() => void refresh());
    // Start-up does not wait for the answer to the permission prompt.
    void refresh();
    return () => {
      isRunning = false;
      unsubscribe();
      void refresh();
    };
  });

  return {
    store,
    refresh,
    getPosition: () => store.getState().position,

    retainHeading() {
      headingRetainCount += 1;
      void refresh();
      return () => {
        headingRetainCount -= 1;
        void refresh();
      };
    },

    openSettings: () =>
      store.getState().status === 'servicesOff'
        ? location.openServiceSettings()
        : externalApps.openSystemSettings(),
  };
}
