export const REQUEST_TIMEOUT_MS = 15_000;
/** Applies to a 429 that has no usable Retry-After header. */
export const DEFAULT_RETRY_AFTER_MS = 60_000;
export const MAX_RETRY_AFTER_MS = 24 * 3_600_000;
/** The most codes that GET /sources/{kind}/caches/by-code accepts. */
export const CODE_BATCH_SIZE = 50;
/** A live import waits for Retry-After up to this long, this many times a page. */
export const MAX_IMPORT_RETRY_AFTER_MS = 90_000;
export const MAX_IMPORT_RETRY_COUNT = 3;
export const SIGN_IN_CODE_LENGTH = 6;
