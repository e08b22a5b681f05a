import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePreview } from '../../services/backup/stagedBackup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CountComparison } from './CountComparison';

interface RestoreSheetProps {
  preview: RestorePreview;
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreSheet({ preview, isOpen, onConfirm, onCancel }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { backup, current, lostLogCount } = preview;

  return (
    <Sheet title={t('backup.confirm.title')} isOpen={isOpen} onClose={onCancel} isPadded>
      <Text colour="textMuted">
        {backup.backedUpAt &&
          t('backup.confirm.madeOn', { date: format(backup.backedUpAt, t('backup.dateFormat')) })}
        {t('backup.confirm.message')}
      </Text>
      <CountComparison current={current.counts} backup={backup.counts} />
      {lostLogCount > 0 && (
        <Banner icon="warning-amber" message={t('backup.confirm.lostLogs', { count: lostLogCount })} />
      )}
      <ButtonRow>
        <Button title={t('common.actions.cancel')} variant="secondary" onPress={onCancel} />
        <Button title={t('backup.confirm.replace')} variant="destructive" onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
