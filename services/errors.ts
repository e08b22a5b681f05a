import { t } from '../locales/i18n';

/** An expected failure. Its message is already in the user's words. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

const STORAGE_FULL_PATTERN = /SQLITE_FULL|database or disk is full|ENOSPC|no space left|enough space/i;

/** Drizzle wraps the driver's error in one that quotes the query's parameters, so only the root cause is read. */
function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (STORAGE_FULL_PATTERN.test(String(getRootCause(error)))) return t('common.errors.storageFull');
  return t('common.errors.unexpected');
}

/** Writes an error that no code expected to the device log, and returns the text for the user. */
export function reportError(error: unknown): string {
  if (!(error instanceof UserFacingError)) console.error(getRootCause(error));
  return getErrorMessage(error);
}
