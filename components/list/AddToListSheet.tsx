import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../ui/Sheet';
import { MembershipChoices } from './MembershipChoices';

interface AddToListSheetProps {
  waypointId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Each tick is stored at once. */
export function AddToListSheet({ waypointId, ...sheetProps }: AddToListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('lists.addTo')}>
      <MembershipChoices waypointId={waypointId} />
    </Sheet>
  );
}
