import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVariableNames } from '../../hooks/formula/useVariableNames';
import type { ListVariables } from '../../services/formulas/formulaService';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { VariableField } from './VariableField';
import { VariableGrid } from './VariableGrid';

interface ListVariableEditorProps {
  listId: string;
  variables: ListVariables;
}

export function ListVariableEditor({ listId, variables }: ListVariableEditorProps): ReactElement {
  const { t } = useTranslation();
  const { listName, values, missingNames } = variables;
  const { names, askForName } = useVariableNames(missingNames, [...missingNames, ...Object.keys(values)]);

  if (names.length === 0) {
    return (
      <EmptyState
        icon="functions"
        title={t('formulas.list.emptyTitle')}
        message={t('formulas.list.emptyMessage', { list: listName })}
        actions={[{ title: t('formulas.variables.add'), icon: 'add', onPress: askForName }]}
      />
    );
  }
  return (
    <ScrollContent>
      {missingNames.length > 0 ? (
        <Banner
          icon="help-outline"
          message={t('formulas.problems.missing', { value: missingNames.join(', ') })}
        />
      ) : (
        <Banner icon="check-circle" tone="success" message={t('formulas.list.complete')} />
      )}
      <VariableGrid footnote={t('formulas.variables.listHint', { list: listName })} onAdd={askForName}>
        {names.map((name) => (
          <VariableField
            key={name}
            owner={{ kind: 'list', id: listId }}
            name={name}
            storedValue={values[name] ?? ''}
          />
        ))}
      </VariableGrid>
    </ScrollContent>
  );
}
