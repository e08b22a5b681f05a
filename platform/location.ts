import type { Position } from '../types/location';
import type { Unsubscribe } from './device';

/** 'undetermined' means that requestPermission would show a prompt. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesOff';

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  /** onError means that the updates have ended. */
  watchPosition(listener: (position: Position) => void, onError: () => void): Promise<Unsubscribe>;
  /** Reports degrees clockwise from true north. With no compass, listener is never called. */
  watchHeading(listener: (degrees: number) => void): Promise<Unsubscribe>;
  /** Opens the system screen that switches location services on. */
  openServiceSettings(): Promise<void>;
}
