import { MAX_NAME_LENGTH } from '../../config/waypointLimits';
import { t } from '../../locales/i18n';
import { UserFacingError } from '../errors';

/** Returns the error for the user, or null when name is valid for a list or a saved filter. */
export function getNameError(name: string, takenNames: string[]): string | null {
  if (name === '') return t('lists.errors.emptyName');
  if (name.length > MAX_NAME_LENGTH) return t('lists.errors.longName', { maxLength: MAX_NAME_LENGTH });
  const isTaken = takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
  return isTaken ? t('lists.errors.takenName', { name }) : null;
}

/** Returns name without surrounding spaces. Throws when getNameError rejects it. */
export function parseUniqueName(name: string, takenNames: string[]): string {
  const trimmedName = name.trim();
  const error = getNameError(trimmedName, takenNames);
  if (error) throw new UserFacingError(error);
  return trimmedName;
}
