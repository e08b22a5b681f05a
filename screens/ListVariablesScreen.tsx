import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListVariableEditor } from '../components/formula/ListVariableEditor';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useListVariables } from '../hooks/formula/useVariables';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ScreenProps } from '../types/navigation';

export function ListVariablesScreen({ route }: ScreenProps<'ListVariables'>): ReactElement {
  const { listId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListVariables(listId);
  return (
    <Screen title={t('formulas.list.title')}>
      <QueryState query={query}>
        {(variables) =>
          variables ? (
            <ListVariableEditor listId={listId} variables={variables} />
          ) : (
            <EmptyState
              icon="bookmark-remove"
              title={t('formulas.list.deletedTitle')}
              message={t('formulas.list.deletedMessage')}
              actions={[{ title: t('common.actions.back'), onPress: navigation.goBack }]}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
