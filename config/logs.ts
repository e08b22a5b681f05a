export const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);
/** The queue's wait after the database or the secure storage failed. */
export const STORAGE_RETRY_DELAY_MS = 60_000;
/** The server's limits. */
export const MAX_LOG_TEXT_LENGTH = 20_000;
export const MAX_LOG_PASSWORD_LENGTH = 200;
export const LOG_PAGE_SIZE = 200;
export const MAX_TEMPLATE_NAME_LENGTH = 60;
