import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from '../ui/ChoiceSheet';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

interface ChoiceSettingRowProps<T> {
  icon: IconName;
  title: string;
  options: readonly { value: T; title: string; subtitle?: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** Shows the chosen option, and opens a sheet with all of them. */
export function ChoiceSettingRow<T>({ icon, ...choice }: ChoiceSettingRowProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row
        icon={icon}
        title={choice.title}
        value={chosenOption?.title}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
