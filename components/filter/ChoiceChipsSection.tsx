import type { ReactElement } from 'react';

import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import type { IconName } from '../ui/Icon';
import { toggleValue } from './filterFields';
import { FilterSection } from './FilterSection';

interface ChoiceChipsSectionProps<T> {
  title: string;
  options: { value: T; title: string; icon?: IconName }[];
  values: T[];
  onChange: (values: T[]) => void;
}

export function ChoiceChipsSection<T extends string>({
  title,
  options,
  values,
  onChange,
}: ChoiceChipsSectionProps<T>): ReactElement {
  return (
    <FilterSection title={title}>
      <ChipGroup>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
