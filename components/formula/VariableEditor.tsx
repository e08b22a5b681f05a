import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVariableNames } from '../../hooks/formula/useVariableNames';
import { resolveValues, type VariableScope } from '../../services/formulas/variableScopes';
import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { VariableField } from './VariableField';
import { VariableGrid } from './VariableGrid';

interface VariableEditorProps {
  /** A cache's scopes, its own first. */
  scopes: VariableScope[];
  /** The names that its formulas use. */
  requiredNames: string[];
}

export function VariableEditor({ scopes, requiredNames }: VariableEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const values = resolveValues(scopes);
  const { names, askForName } = useVariableNames(requiredNames, Object.keys(values));
  const scope = scopes.find(({ owner }) => owner.id === selectedId) ?? scopes[0];
  if (!scope) return null;

  /** Says so when the value that applies comes from another scope than the selected one. */
  function getHint(name: string): string | undefined {
    const decidingScope = scopes.find((other) => other.values[name]);
    const ownValue = scope?.values[name];
    if (!decidingScope || ownValue === values[name]) return undefined;
    if (ownValue) return t('formulas.variables.overridden', { value: values[name] });
    return t('formulas.variables.inherited', {
      list: decidingScope.listName ?? t('formulas.variables.thisCache'),
    });
  }

  const ownFootnote = t(scopes.length > 1 ? 'formulas.variables.ownHint' : 'formulas.variables.cacheHint');
  return (
    <View style={styles.container}>
      <SectionTitle title={t('formulas.variables.title')} />
      {scopes.length > 1 && (
        <ChipGroup>
          {scopes.map(({ owner, listName }) => (
            <Chip
              key={owner.id}
              title={listName ?? t('formulas.variables.thisCache')}
              icon={owner.kind === 'list' ? 'bookmarks' : 'place'}
              isSelected={owner.id === scope.owner.id}
              onPress={() => setSelectedId(owner.id)}
            />
          ))}
        </ChipGroup>
      )}
      <VariableGrid
        footnote={
          scope.listName === null ? ownFootnote : t('formulas.variables.listHint', { list: scope.listName })
        }
        onAdd={askForName}
      >
        {names.map((name) => (
          <VariableField
            key={`${scope.owner.id}/${name}`}
            owner={scope.owner}
            name={name}
            storedValue={scope.values[name] ?? ''}
            inheritedValue={scope.values[name] ? undefined : values[name]}
            hint={getHint(name)}
          />
        ))}
      </VariableGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
