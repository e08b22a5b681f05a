import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui/SegmentedControl';
import type { FilterEditorProps } from './filterFields';
import { FilterSection } from './FilterSection';

interface FlagSectionProps extends FilterEditorProps {
  title: string;
  field: 'found' | 'solved' | 'hasRecentDidNotFinds';
}

export function FlagSection({ title, field, filter, onChange }: FlagSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterSection title={title}>
      <SegmentedControl
        label={title}
        options={[
          { value: null, title: t('filter.any') },
          { value: false, title: t(`filter.${field}.false`) },
          { value: true, title: t(`filter.${field}.true`) },
        ]}
        value={filter[field]}
        onChange={(value) => onChange({ ...filter, [field]: value })}
      />
    </FilterSection>
  );
}
