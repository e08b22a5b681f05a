import { MAX_NAME_LENGTH } from '../../config/waypointLimits';
import { askForText } from '../../contexts/dialogStore';
import { t } from '../../locales/i18n';
import { getNameError } from '../../services/waypoints/uniqueName';

interface NameRequest {
  title: string;
  confirmTitle: string;
  currentName?: string;
  /** The lists or saved filters whose names are taken. */
  existingItems: { name: string }[];
}

/** Returns null when the user cancels. */
export function askForName({ currentName, existingItems, ...options }: NameRequest): Promise<string | null> {
  const takenNames = existingItems.map((item) => item.name).filter((name) => name !== currentName);
  return askForText({
    ...options,
    input: {
      label: t('lists.name'),
      initialValue: currentName,
      maxLength: MAX_NAME_LENGTH,
      validate: (name) => getNameError(name, takenNames),
    },
  });
}
