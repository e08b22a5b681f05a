import { MAX_NAME_LENGTH } from '../../config/waypointLimits';
import { t } from '../../locales/i18n';
import { UserFacingError } from '../errors';

/** Returns name without surrounding spaces. Throws when it is empty, too long or in takenNames. */
export function parseUniqueName(name: string, takenNames: string[]): string {
  const trimmedName = name.trim();
  if (trimmedName === '') throw new UserFacingError(t('lists.errors.emptyName'));
  if (trimmedName.length > MAX_NAME_LENGTH) {
    throw new UserFacingError(t('lists.errors.longName', { maxLength: MAX_NAME_LENGTH }));
  }
  if (takenNames.some((takenName) => takenName.toLowerCase() === trimmedName.toLowerCase())) {
    throw new UserFacingError(t('lists.errors.takenName', { name: trimmedName }));
  }
  return trimmedName;
}
