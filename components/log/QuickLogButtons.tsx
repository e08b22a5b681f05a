import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuickLog } from '../../hooks/logs/useQuickLog';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface QuickLogButtonsProps {
  waypointId: string;
  isCompact?: boolean;
}

export function QuickLogButtons({ waypointId, isCompact }: QuickLogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const logQuickly = useQuickLog(waypointId);
  return (
    <ButtonRow>
      <Button
        title={t('common.logTypes.found')}
        icon="check"
        isCompact={isCompact}
        onPress={() => logQuickly('found')}
      />
      <Button
        title={t('common.logTypes.didNotFind')}
        icon="close"
        variant="secondary"
        isCompact={isCompact}
        onPress={() => logQuickly('didNotFind')}
      />
    </ButtonRow>
  );
}
