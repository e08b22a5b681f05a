/** Holds the files handed to the share sheet. The receiving app may read them later, so start-up empties it. */
export const EXPORT_DIRECTORY = 'exports';

/** Waypoints read, formatted and written at a time. */
export const EXPORT_BATCH_SIZE = 50;
