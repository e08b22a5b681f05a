import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LogListing } from '../../hooks/logs/useLogQueries';
import type { LogEntry } from '../../services/logs/logQueries';
import { isSendable } from '../../services/logs/sendRules';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { spacing } from '../../style/theme';
import { getLogDay } from '../../utils/logTime';
import { LogListNotice } from './LogListNotice';
import { LogListRow } from './LogListRow';
import { LogMenu } from './LogMenu';

interface LogListProps {
  listing: LogListing;
  /** null when the list is not selecting. */
  selectedIds: string[] | null;
  onToggle: (logId: string) => void;

  onEndReached: () => void;
}

function isSameDay(first: LogEntry, second: LogEntry | undefined): boolean {
  return second !== undefined && getLogDay(first.log) === getLogDay(second.log);
}

export function LogList({ listing, selectedIds, onToggle, onEndReached }: LogListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [menuLogId, setMenuLogId] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { entries } = listing;
  const menuEntry = entries.find(({ log }) => log.id === menuLogId);

  function openMenu(logId: string): void {
    setMenuLogId(logId);
    setIsMenuOpen(true);
  }

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ log }) => log.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottom }]}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <View style={styles.notice}>
            <LogListNotice listing={listing} />
          </View>
        }
        renderItem={({ item, index }) => (
          <LogListRow
            entry={item}
            isFirstOfDay={!isSameDay(item, entries[index - 1])}
            isLastOfDay={!isSameDay(item, entries[index + 1])}
            isSending={item.log.id === listing.sendingLogId}
            isSelected={selectedIds?.includes(item.log.id)}
            onPress={() => (selectedIds ? onToggle(item.log.id) : openMenu(item.log.id))}
            onLongPress={() => onToggle(item.log.id)}
          />
        )}
      />
      {menuEntry && (
        <LogMenu
          log={menuEntry.log}
          title={getDisplayName(menuEntry.waypoint)}
          canSend={isSendable(menuEntry)}
          hasCacheLink
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  notice: { paddingTop: spacing.xs },
});
