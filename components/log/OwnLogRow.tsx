import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../database/schema/logs';
import { useLogEntries } from '../../hooks/logs/useLogQueries';
import { isSendable } from '../../services/logs/sendRules';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { LogMenu } from './LogMenu';
import { formatLogTime } from './logPresentation';
import { LogStatusBadge } from './LogStatusBadge';
import { LogTypeIcon } from './LogTypeIcon';

interface OwnLogRowProps {
  log: Log;
}

/** One of the user's logs among those of a cache. */
export function OwnLogRow({ log }: OwnLogRowProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const entry = useLogEntries([log.id]).data?.[0];
  const title = t(`common.logTypes.${log.type}`);
  return (
    <>
      <Row
        title={title}
        subtitle={formatLogTime(log)}
        leading={<LogTypeIcon type={log.type} />}
        accessory={<LogStatusBadge log={log} />}
        onPress={() => setIsMenuOpen(true)}
      >
        {log.text !== '' && <Text variant="subhead">{log.text}</Text>}
        {log.status === 'failed' && (
          <Text variant="subhead" colour="dangerText">
            {log.error}
          </Text>
        )}
      </Row>
      <LogMenu
        log={log}
        title={title}
        canSend={!!entry && isSendable(entry)}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
