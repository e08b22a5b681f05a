import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WaypointBrowser } from '../components/list/WaypointBrowser';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useLists } from '../hooks/lists/useLists';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ScreenProps } from '../types/navigation';

export function WaypointsScreen({ route }: ScreenProps<'Waypoints'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listsQuery = useLists();
  const listId = route.params?.listId;
  const list = listsQuery.data?.find(({ id }) => id === listId);
  if (!listId || list) return <WaypointBrowser key={listId} list={list} />;

  return (
    <Screen title={t('lists.title')}>
      <QueryState query={listsQuery}>
        {() => (
          <EmptyState
            icon="bookmark-remove"
            message={t('lists.errors.missing')}
            actions={[{ title: t('lists.open'), onPress: () => navigation.open('Lists') }]}
          />
        )}
      </QueryState>
    </Screen>
  );
}
