import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../database/schema/logs';
import { useLogEntries } from '../../hooks/logs/useLogQueries';
import { isSendable } from '../../services/logs/sendRules';
import { spacing } from '../../style/theme';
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
  const error = log.status === 'failed' ? log.error : null;
  return (
    <>
      <Row
        title={title}
        subtitle={formatLogTime(log)}
        leading={<LogTypeIcon type={log.type} />}
        accessory={<LogStatusBadge log={log} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {(log.text !== '' || !!error) && (
        <View style={styles.content}>
          {log.text !== '' && <Text>{log.text}</Text>}
          {!!error && (
            <Text variant="subhead" colour="dangerText">
              {error}
            </Text>
          )}
        </View>
      )}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.xs },
});
