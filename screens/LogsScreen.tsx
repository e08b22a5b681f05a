import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LogList } from '../components/log/LogList';
import { LogListEmptyState } from '../components/log/LogListEmptyState';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { LOG_PAGE_SIZE } from '../config/logs';
import { useFieldNotesExport } from '../hooks/export/useFieldNotesExport';
import { useLogActions } from '../hooks/logs/useLogActions';
import { useLogCounts, useLogListing } from '../hooks/logs/useLogQueries';
import { useLogSelection } from '../hooks/logs/useLogSelection';
import type { MenuItems } from '../hooks/menuItems';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { spacing } from '../style/theme';
import { LOG_GROUPS, type LogGroup } from '../types/log';

export function LogsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exportFieldNotes = useFieldNotesExport();
  const { sendLogs, keepLogsLocal, deleteLogs } = useLogActions();
  const [group, setGroup] = useState<LogGroup>('toSend');
  const [limit, setLimit] = useState(LOG_PAGE_SIZE);
  const query = useLogListing(group, limit);
  const selection = useLogSelection(group);
  const { pending = 0, failed = 0, local = 0, sent = 0 } = useLogCounts() ?? {};
  const counts = { toSend: pending + failed, sent, local };
  const logIds = selection.selectedIds;
  const hasRows = !!query.data?.entries.length;
  const isUnsent = group !== 'sent';

  function showGroup(newGroup: LogGroup): void {
    setGroup(newGroup);
    setLimit(LOG_PAGE_SIZE);
    selection.stop();
  }

  function getGroupTitle(value: LogGroup): string {
    const title = t(`logs.groups.${value}`);
    return value !== 'sent' && counts[value] > 0
      ? t('logs.groupWithCount', { group: title, count: counts[value] })
      : title;
  }

  function getMenuItems(): MenuItems {
    if (!logIds) {
      return [
        hasRows && { title: t('logs.actions.select'), icon: 'checklist', onPress: selection.start },
        { title: t('logs.templates.title'), icon: 'bolt', onPress: () => navigation.push('LogTemplates') },
        {
          title: t('logs.actions.accounts'),
          icon: 'account-circle',
          onPress: () => navigation.open('Accounts'),
        },
      ];
    }
    const isDisabled = logIds.length === 0;
    return [
      { title: t('logs.actions.selectAll'), icon: 'select-all', onPress: selection.selectAll },
      isUnsent && {
        title: t('logs.actions.fieldNotes'),
        icon: 'ios-share',
        isDisabled,
        onPress: () => exportFieldNotes(logIds),
      },
      group === 'toSend' && {
        title: t('logs.actions.keepLocal'),
        icon: 'smartphone',
        isDisabled,
        onPress: () => selection.stopAfter(keepLogsLocal(logIds)),
      },
      {
        title: t('common.actions.delete'),
        icon: 'delete-outline',
        isDestructive: true,
        isDisabled,
        onPress: () => selection.stopAfter(deleteLogs(logIds)),
      },
    ];
  }

  function renderFooter(): ReactElement {
    if (!logIds) {
      const title = t(group === 'local' ? 'logs.actions.sendAll' : 'logs.actions.sendNow');
      return (
        <ButtonRow>
          <Button title={title} icon="cloud-upload" onPress={() => sendLogs({ group })} />
          <Button
            title={t('logs.actions.fieldNotes')}
            icon="ios-share"
            variant="secondary"
            onPress={() => exportFieldNotes()}
          />
        </ButtonRow>
      );
    }
    const isDisabled = logIds.length === 0;
    return (
      <ButtonRow>
        <Button
          title={t('logs.actions.send')}
          icon="cloud-upload"
          isDisabled={isDisabled}
          onPress={() => selection.stopAfter(sendLogs({ logIds }))}
        />
        {group === 'local' && (
          <Button
            title={t('logs.actions.addText')}
            icon="edit-note"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => {
              selection.stop();
              navigation.push('SharedLogText', { logIds });
            }}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <Screen
      title={logIds ? t('logs.selectedCount', { count: logIds.length }) : t('logs.title')}
      isForm={!!logIds}
      onBack={logIds ? selection.stop : undefined}
      isGrouped={hasRows}
      menuItems={getMenuItems()}
      footer={isUnsent && hasRows && renderFooter()}
    >
      <View style={styles.groups}>
        <SegmentedControl
          label={t('logs.groupsLabel')}
          options={LOG_GROUPS.map((value) => ({ value, title: getGroupTitle(value) }))}
          value={group}
          onChange={showGroup}
        />
      </View>
      <QueryState query={query}>
        {(listing) =>
          listing.entries.length === 0 ? (
            <LogListEmptyState
              group={listing.group}
              localCount={local}
              onShowLocal={() => showGroup('local')}
            />
          ) : (
            <LogList
              key={listing.group}
              listing={listing}
              selectedIds={logIds}
              onToggle={selection.toggle}

              onEndReached={() => listing.entries.length === limit && setLimit(limit + LOG_PAGE_SIZE)}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
