import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../database/schema/logs';
import { Badge } from '../ui/Badge';

const BADGE_TONES = {
  pending: 'warning',
  sending: 'primary',
  sent: 'success',
  failed: 'danger',
  local: 'neutral',
  draft: 'neutral',
  exported: 'accent',
} as const;

interface LogStatusBadgeProps {
  log: Log;
  isSending?: boolean;
}

function getBadgeKind({ log, isSending }: LogStatusBadgeProps): keyof typeof BADGE_TONES {
  if (log.status === 'pending' && isSending) return 'sending';
  if (log.status !== 'local') return log.status;
  if (log.exportedAt) return 'exported';
  return log.text === '' ? 'draft' : 'local';
}

export function LogStatusBadge(props: LogStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const kind = getBadgeKind(props);
  return <Badge title={t(`logs.statuses.${kind}`)} tone={BADGE_TONES[kind]} />;
}
