import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askForText } from '../../contexts/dialogStore';
import { VARIABLE_NAME_PATTERN } from '../../services/formulas/variableScopes';

export interface VariableNames {
  names: string[];
  askForName(): void;
}

/** Also keeps the names that were added or had a value, so that a field stays while the user empties it. */
export function useVariableNames(requiredNames: string[], storedNames: string[]): VariableNames {
  const { t } = useTranslation();
  const [keptNames, setKeptNames] = useState(storedNames);
  const newNames = storedNames.filter((name) => !keptNames.includes(name));
  if (newNames.length > 0) setKeptNames([...keptNames, ...newNames]);
  const names = [...new Set([...requiredNames, ...keptNames])].sort();

  async function askForName(): Promise<void> {
    const name = await askForText({
      title: t('formulas.variables.add'),
      confirmTitle: t('common.actions.add'),
      input: {
        label: t('formulas.variables.letter'),
        initialValue: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].find((letter) => !names.includes(letter)),
        validate: (text) => (VARIABLE_NAME_PATTERN.test(text) ? null : t('formulas.variables.letterInvalid')),
      },
    });
    if (name) setKeptNames((previousNames) => [...previousNames, name]);
  }

  return { names, askForName: () => void askForName() };
}
