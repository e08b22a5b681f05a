/** SQLite's application_id in a backup: "FNDL" in ASCII. */
export const BACKUP_APPLICATION_ID = 0x464e444c;
export const BACKUP_EXTENSION = 'findline';

/** The table that only a backup has. It holds the overlay files, in rows of FILE_CHUNK_BYTES. */
export const FILE_CHUNKS_TABLE = 'backup_file_chunks';
export const FILE_CHUNK_BYTES = 512 * 1024;

/** The key in stored_values of the last backup's time. In a backup, it is that backup's own time. */
export const BACKUP_TIME_KEY = 'backupCreatedAt';

/** Holds the copy of the chosen backup from its validation until the restore ends. */
export const STAGING_DIRECTORY = 'restore';
export const STAGED_BACKUP_PATH = `${STAGING_DIRECTORY}/staged.db`;
