import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../database/schema/logs';
import { useListingLogs } from '../../hooks/detail/useWaypointLogs';
import type { WaypointDetail } from '../../services/detail/detailService';
import { getErrorMessage } from '../../services/errors';
import { spacing } from '../../style/theme';
import { OwnLogRow } from '../log/OwnLogRow';
import { QuickLogButtons } from '../log/QuickLogButtons';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/DividedList';
import { QueryState } from '../ui/QueryState';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { ListingLogRow } from './ListingLogRow';

interface LogsTabProps {
  detail: WaypointDetail;
  ownLogs: Log[];
}

export function LogsTab({ detail: { waypoint, listingLogCount }, ownLogs }: LogsTabProps): ReactElement {
  const { t } = useTranslation();
  const query = useListingLogs(waypoint.id);
  return (
    <View style={styles.container}>
      {waypoint.kind === 'cache' && !waypoint.found && <QuickLogButtons waypointId={waypoint.id} isCompact />}
      {ownLogs.length > 0 && (
        <View>
          <SectionTitle title={t('detail.logs.own')} />
          <View style={styles.rows}>
            <DividedList>
              {ownLogs.map((log) => (
                <OwnLogRow key={log.id} log={log} />
              ))}
            </DividedList>
          </View>
        </View>
      )}
      {listingLogCount + ownLogs.length === 0 && <Text colour="textMuted">{t('detail.logs.empty')}</Text>}
      {listingLogCount > 0 && (
        <QueryState query={query}>
          {(logs) => (
            <>
              <View>
                {ownLogs.length > 0 && <SectionTitle title={t('detail.logs.listing')} />}
                <View style={styles.rows}>
                  <DividedList>
                    {logs.map((log) => (
                      <ListingLogRow key={log.id} log={log} />
                    ))}
                  </DividedList>
                </View>
              </View>
              {query.error && (
                <Banner icon="error-outline" tone="danger" message={getErrorMessage(query.error)} />
              )}
              {logs.length < listingLogCount && (
                <Button
                  title={t('detail.logs.showOlder')}
                  variant="secondary"
                  isLoading={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </>
          )}
        </QueryState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  rows: { marginHorizontal: -spacing.lg },
});
