import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LogEntry } from '../../services/logs/logQueries';
import { isWaitingForAccount } from '../../services/logs/sendRules';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { createThemedStyles, radius, spacing, useTheme } from '../../style/theme';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { describeWaiting, formatLogClock, formatLogDay } from './logPresentation';
import { LogStatusBadge } from './LogStatusBadge';
import { LogTypeIcon } from './LogTypeIcon';

interface LogListRowProps {
  entry: LogEntry;
  /** The rows of one day form one card under the day's name. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isSending: boolean;
  /** Undefined when the list is not selecting. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function LogListRow(props: LogListRowProps): ReactElement {
  const { entry, isFirstOfDay, isLastOfDay, isSelected } = props;
  const { log, waypoint } = entry;
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSelecting = isSelected !== undefined;
  const isFailed = log.status === 'failed';
  const remark = isWaitingForAccount(entry)
    ? describeWaiting(log, waypoint)
    : log.hasUnsentEdit
      ? t('logs.notices.unsentEdit')
      : log.error;

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionTitle title={formatLogDay(log)} />
        </View>
      )}
      <View style={[styles.card, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}>
        {!isFirstOfDay && <Divider />}
        <Row
          title={getDisplayName(waypoint)}
          subtitle={`${t(`common.logTypes.${log.type}`)} · ${formatLogClock(log)}`}
          leading={<LogTypeIcon type={log.type} />}
          role={isSelecting ? 'checkbox' : 'button'}
          isChecked={isSelected}
          accessory={
            isSelecting ? (
              <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                colour={isSelected ? colours.primary : colours.iconMuted}
              />
            ) : (
              <LogStatusBadge log={log} isSending={props.isSending} />
            )
          }
          onPress={props.onPress}
          onLongPress={props.onLongPress}
        >
          {log.text !== '' && (
            <Text variant="subhead" numberOfLines={1}>
              {log.text}
            </Text>
          )}
        </Row>
        {!!remark && (
          <View style={styles.remark}>
            <Text variant="subhead" colour={isFailed ? 'dangerText' : 'warningText'}>
              {remark}
            </Text>
            {isFailed && !isSelecting && (
              <Button
                title={t('logs.actions.editAndResend')}
                variant="secondary"
                isCompact
                onPress={() => navigation.push('LogVisit', { waypointId: waypoint.id, logId: log.id })}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: { backgroundColor: colours.surface },
  cardTop: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cardBottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  remark: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
}));
