import type { ReactElement } from 'react';

import { ChoiceRow } from './ChoiceRow';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<T> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly { value: T; title: string; subtitle?: string; icon?: IconName }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** Picks one option and closes. */
export function ChoiceSheet<T>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<T>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <ChoiceRow
          key={rowProps.title}
          {...rowProps}
          role="radio"
          isChecked={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </Sheet>
  );
}
