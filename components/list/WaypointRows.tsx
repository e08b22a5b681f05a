import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Selection } from '../../hooks/waypoints/useSelection';
import type { WaypointItem, WaypointPages } from '../../hooks/waypoints/useWaypointPages';
import { getErrorMessage } from '../../services/errors';
import type { WaypointSort } from '../../types/filter';
import { Banner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { WaypointRow } from '../waypoint/WaypointRow';

const END_REACHED_SCREEN_COUNT = 2;

interface WaypointRowsProps {
  pages: WaypointPages;
  sort: WaypointSort;
  selection: Selection;
  /** Called when the user touches the rows. */
  onTouch: () => void;
}

export function WaypointRows({ pages, sort, selection, onTouch }: WaypointRowsProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<WaypointItem>>(null);
  const openWaypoint = useCallback(
    (waypointId: string) => navigation.push('WaypointDetail', { waypointId }),
    [navigation],
  );

  // A new filter or order starts at the top. A write keeps the scroll position.
  useEffect(() => {
    if (pages.isOutdated) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pages.isOutdated]);

  return (
    <>
      {pages.error && (
        <Banner
          icon="error-outline"
          tone="danger"
          message={getErrorMessage(pages.error)}
          action={{ title: t('common.actions.retry'), onPress: pages.refetch }}
        />
      )}
      <FlashList
        ref={listRef}
        data={pages.data}
        keyExtractor={(item) => item.waypoint.id}
        renderItem={({ item }) => (
          <WaypointRow
            {...item}
            sort={sort}
            isSelected={selection.isActive ? selection.isSelected(item.waypoint.id) : undefined}
            onPress={selection.isActive ? selection.toggle : openWaypoint}
            onLongPress={selection.toggle}
          />
        )}
        // It would follow the first visible row to its position in a new order.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={pages.loadNextPage}
        onEndReachedThreshold={END_REACHED_SCREEN_COUNT}
        onTouchStart={onTouch}
        ListFooterComponent={pages.hasNextPage && !pages.error ? LoadingState : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: selection.isActive ? 0 : bottom }}
      />
    </>
  );
}
