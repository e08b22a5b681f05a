import type { Unsubscribe } from './device';

/** The files that other apps hand over with "Open with Findline". */
export interface IncomingFiles {
  /** Calls listener once with the URL of each file, including the one that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Deletes the copy that the system made for the app, if it made one. The sender's file is never deleted. */
  release(url: string): Promise<void>;
}
