import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../style/theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import type { IconName } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';

interface ChipChoiceProps<T> {
  title: string;
  options: readonly { value: T; title: string; icon?: IconName }[];
  value: T;
  onChange: (value: T) => void;
}

export function ChipChoice<T>({ title, options, value, onChange }: ChipChoiceProps<T>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.container}>
      <SectionTitle title={title} />
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.title}
            title={option.title}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
