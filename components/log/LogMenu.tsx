import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../database/schema/logs';
import { useLogActions } from '../../hooks/logs/useLogActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyText } from '../../hooks/useCopyText';
import { MenuSheet } from '../ui/MenuSheet';

interface LogMenuProps {
  log: Log;
  title: string;
  canSend: boolean;
  hasCacheLink?: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function LogMenu({ log, canSend, hasCacheLink, ...sheetProps }: LogMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const { sendLogs, keepLogsLocal, deleteLogs } = useLogActions();
  const { id: logId, waypointId } = log;
  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          title: t('common.actions.edit'),
          icon: 'edit',
          onPress: () => navigation.push('LogVisit', { waypointId, logId }),
        },
        canSend && {
          title: t('logs.actions.send'),
          icon: 'cloud-upload',
          onPress: () => sendLogs({ logIds: [logId] }),
        },
        (log.status === 'pending' || log.status === 'failed') && {
          title: t('logs.actions.keepLocal'),
          subtitle: t('logs.actions.keepLocalHint'),
          icon: 'smartphone',
          onPress: () => keepLogsLocal([logId]),
        },
        log.text !== '' && {
          title: t('logs.actions.copyText'),
          icon: 'content-copy',
          onPress: () => copyText(log.text),
        },
        hasCacheLink && {
          title: t('logs.actions.openCache'),
          icon: 'place',
          onPress: () => navigation.push('WaypointDetail', { waypointId }),
        },
        {
          title: t('common.actions.delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteLogs([logId]),
        },
      ]}
    />
  );
}
