export const JOB_KINDS = ['download', 'import', 'request'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const JOB_STATES = ['queued', 'running', 'done', 'failed', 'cancelled'] as const;

/** `failed` is a record that could not be read. The others form the change report. */
export const JOB_RECORD_KINDS = ['failed', 'new', 'moved', 'disabled', 'archived', 'missing'] as const;
export type JobRecordKind = (typeof JOB_RECORD_KINDS)[number];
