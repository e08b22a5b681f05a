import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getListSymbol } from '../components/list/listSymbols';
import { OwnListRow } from '../components/list/OwnListRow';
import { ReorderRow } from '../components/list/ReorderRow';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { QueryState } from '../components/ui/QueryState';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useListEditing } from '../hooks/lists/useListEditing';
import { useListSummaries } from '../hooks/lists/useLists';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCreationMenuItems } from '../hooks/waypoints/useCreationMenuItems';
import type { ListSummary } from '../types/list';
import { formatCount } from '../utils/formatting';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListSummaries();
  const { createList } = useListEditing();
  const creationItems = useCreationMenuItems();
  const [isReordering, setIsReordering] = useState(false);
  const systemLists = query.data?.filter((list) => list.system) ?? [];
  const ownLists = query.data?.filter((list) => !list.system) ?? [];

  function renderSystemList({ id, name, waypointCount }: ListSummary): ReactElement {
    return (
      <Row
        key={id}
        {...getListSymbol(id)}
        title={name}
        value={formatCount(waypointCount)}
        hasChevron
        onPress={() => navigation.push('Waypoints', { listId: id })}
      />
    );
  }

  function renderOwnList(list: ListSummary, index: number): ReactElement {
    return isReordering ? (
      <ReorderRow key={list.id} list={list} isFirst={index === 0} isLast={index === ownLists.length - 1} />
    ) : (
      <OwnListRow key={list.id} list={list} />
    );
  }

  return (
    <Screen
      title={t('lists.title')}
      isGrouped
      headerActions={
        isReordering ? (
          <Button title={t('common.actions.done')} variant="text" onPress={() => setIsReordering(false)} />
        ) : (
          <IconButton icon="add" label={t('lists.new')} onPress={createList} />
        )
      }
      menuItems={[
        ownLists.length > 1 &&
          !isReordering && {
            title: t('lists.reorder'),
            icon: 'swap-vert',
            onPress: () => setIsReordering(true),
          },
        ...creationItems,
      ]}
    >
      <QueryState query={query}>
        {() => (
          <ScrollContent>
            {!isReordering && <Section>{systemLists.map(renderSystemList)}</Section>}
            <Section title={t('lists.ownLists')}>
              {ownLists.map(renderOwnList)}
              {ownLists.length === 0 && (
                <Row
                  icon="add"
                  title={t('lists.new')}
                  titleColour="link"
                  subtitle={t('lists.noOwnLists')}
                  onPress={createList}
                />
              )}
            </Section>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
