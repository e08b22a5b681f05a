import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterStore } from '../../contexts/filterStore';
import { useScreenFilter } from '../../hooks/filter/useScreenFilter';
import { useListMenuItems } from '../../hooks/lists/useListMenuItems';
import type { MenuItems } from '../../hooks/menuItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useCreationMenuItems } from '../../hooks/waypoints/useCreationMenuItems';
import { useResultMenuItems } from '../../hooks/waypoints/useResultMenuItems';
import { useSelection } from '../../hooks/waypoints/useSelection';
import { useSortOrigin } from '../../hooks/waypoints/useSortOrigin';
import { useWaypointCount } from '../../hooks/waypoints/useWaypointCount';
import { useWaypointPages } from '../../hooks/waypoints/useWaypointPages';
import { EMPTY_FILTER, restrictToList, type SortOrder } from '../../types/filter';
import type { NamedList } from '../../types/list';
import { FilterBar } from '../filter/FilterBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { NoWaypoints } from './NoWaypoints';
import { ResultSummary } from './ResultSummary';
import { SelectionBar } from './SelectionBar';
import { SortButton } from './SortButton';
import { WaypointRows } from './WaypointRows';
import { WaypointSearchField } from './WaypointSearchField';

interface WaypointBrowserProps {
  /** Without it, all waypoints are shown through the shared filter. */
  list?: NamedList;
}

export function WaypointBrowser({ list }: WaypointBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = list?.name ?? t('waypoints.title');
  const { filter, queryFilter, setFilter } = useScreenFilter(list?.id);
  const { sortOrder, setSortOrder } = useFilterStore();
  const { origin, updateOrigin, lockOrigin } = useSortOrigin();
  const pages = useWaypointPages({
    filter: queryFilter,
    ...sortOrder,
    origin: sortOrder.sort === 'distance' ? origin : null,
  });
  // The counts wait for the first rows, because all queries share one connection.
  const hasLoaded = pages.data !== undefined;
  const matchCount = useWaypointCount(queryFilter, hasLoaded && !pages.isOutdated);
  const totalCount = useWaypointCount(restrictToList(EMPTY_FILTER, list?.id), hasLoaded);
  const hasMatches = Boolean(pages.data?.length);
  const selection = useSelection(queryFilter, matchCount ?? 0);
  useBackButton(useIsFocused() && selection.isActive, selection.end);

  const resultItems = useResultMenuItems(queryFilter, title);
  const listItems = useListMenuItems(list, Boolean(totalCount), navigation.goBack);
  const creationItems = useCreationMenuItems();
  const menuItems: MenuItems = [
    hasMatches && { title: t('waypoints.menu.select'), icon: 'checklist', onPress: selection.selectNone },
    ...(hasMatches ? resultItems : []),
    ...(list ? listItems : creationItems),
  ];

  function changeSortOrder(order: SortOrder): void {
    updateOrigin();
    setSortOrder(order);
  }

  function renderContent(): ReactElement {
    // A filter such as "Ignored" can have matches although totalCount is 0.
    if (!hasMatches && totalCount === undefined) return <LoadingState />;
    if (!hasMatches && totalCount === 0) return <NoWaypoints listId={list?.id} />;
    return (
      <>
        <WaypointSearchField
          search={filter.search}
          totalCount={totalCount}
          onChange={(search) => setFilter({ ...filter, search })}
        />
        <FilterBar filter={filter} onChange={setFilter} listId={list?.id} />
        {hasMatches ? (
          <>
            <ResultSummary
              count={matchCount}
              sortOrder={sortOrder}
              origin={origin}
              onSortAgain={updateOrigin}
            />
            <WaypointRows pages={pages} sort={sortOrder.sort} selection={selection} onTouch={lockOrigin} />
          </>
        ) : (
          <EmptyState
            icon="search-off"
            title={t('waypoints.noMatches.title')}
            message={t('waypoints.noMatches.message')}
            actions={[{ title: t('waypoints.noMatches.clear'), onPress: () => setFilter(EMPTY_FILTER) }]}
          />
        )}
      </>
    );
  }

  const screenProps = selection.isActive
    ? {
        title: t('waypoints.selection.count', { count: selection.count }),
        isForm: true,
        onBack: selection.end,
        headerActions: (
          <Button
            title={t(selection.isAll ? 'waypoints.selection.none' : 'waypoints.selection.all')}
            label={t(selection.isAll ? 'waypoints.selection.selectNone' : 'waypoints.selection.selectAll')}
            variant="text"
            isCompact
            onPress={selection.isAll ? selection.selectNone : selection.selectAll}
          />
        ),
        footer: <SelectionBar selection={selection} list={list} />,
      }
    : {
        title,
        menuItems,
        headerActions: hasMatches && <SortButton sortOrder={sortOrder} onChange={changeSortOrder} />,
      };

  return (
    <Screen {...screenProps}>
      <QueryState query={pages}>{renderContent}</QueryState>
    </Screen>
  );
}
