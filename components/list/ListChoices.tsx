import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListEditing } from '../../hooks/lists/useListEditing';
import { useLists } from '../../hooks/lists/useLists';
import type { NamedList } from '../../types/list';
import { ChoiceRow } from '../ui/ChoiceRow';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { getListSymbol } from './listSymbols';

interface ListChoicesProps {
  /** Makes the rows checkboxes. */
  checkedIds?: string[];
  /** Adds a row that creates a list and then chooses it. */
  canCreate?: boolean;
  onChoose: (list: NamedList) => void;
}

export function ListChoices({ checkedIds, canCreate, onChoose }: ListChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { createList } = useListEditing();

  function renderList(list: NamedList): ReactElement {
    const rowProps = {
      ...getListSymbol(list.id),
      title: list.name,
      subtitle: list.id === 'ignored' ? t('lists.ignoredHint') : null,
      onPress: () => onChoose(list),
    };
    return checkedIds ? (
      <ChoiceRow key={list.id} {...rowProps} role="checkbox" isChecked={checkedIds.includes(list.id)} />
    ) : (
      <Row key={list.id} {...rowProps} />
    );
  }

  return (
    <QueryState query={useLists()}>
      {(lists) => (
        <>
          {lists.map(renderList)}
          {canCreate && (
            <Row title={t('lists.new')} titleColour="link" icon="add" onPress={() => createList(onChoose)} />
          )}
        </>
      )}
    </QueryState>
  );
}
