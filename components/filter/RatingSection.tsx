import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RATING_RANGE } from '../../types/filter';
import type { FilterEditorProps } from './filterFields';
import { FilterSection } from './FilterSection';
import { RatingSlider } from './RatingSlider';

interface RatingSectionProps extends FilterEditorProps {
  field: 'difficulty' | 'terrain';
}

export function RatingSection({ field, filter, onChange }: RatingSectionProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`filter.sections.${field}`);
  const [min, max] = filter[field] ?? [RATING_RANGE.min, RATING_RANGE.max];
  const restrictedTitle = t(min === max ? 'filter.range.exact' : 'filter.range.span', { label, min, max });

  /** The full range is stored as null, so that waypoints without a rating match too. */
  function changeRange(range: [number, number]): void {
    const isFullRange = range[0] === RATING_RANGE.min && range[1] === RATING_RANGE.max;
    onChange({ ...filter, [field]: isFullRange ? null : range });
  }

  return (
    <FilterSection title={filter[field] ? restrictedTitle : t('filter.range.any', { label })}>
      <RatingSlider label={label} range={[min, max]} onChange={changeRange} />
    </FilterSection>
  );
}
