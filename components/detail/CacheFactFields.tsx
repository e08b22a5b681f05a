import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WaypointFormValues } from '../../services/detail/waypointForm';
import { CACHE_SIZES } from '../../types/waypoint';
import { TextField } from '../ui/TextField';
import { ChipChoice } from './ChipChoice';

const RATINGS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

interface CacheFactFieldsProps {
  form: FormikProps<WaypointFormValues>;
}

/** The fields of a user's own waypoint that has a cache type. */
export function CacheFactFields({ form }: CacheFactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const notSet = { value: null, title: t('detail.edit.notSet') };
  const ratingOptions = [notSet, ...RATINGS.map((value) => ({ value, title: String(value) }))];
  const sizeOptions = [notSet, ...CACHE_SIZES.map((value) => ({ value, title: t(`common.sizes.${value}`) }))];
  return (
    <>
      {(['difficulty', 'terrain'] as const).map((field) => (
        <ChipChoice
          key={field}
          title={t(`detail.stats.${field}`)}
          options={ratingOptions}
          value={form.values[field]}
          onChange={(rating) => void form.setFieldValue(field, rating)}
        />
      ))}
      <ChipChoice
        title={t('detail.stats.size')}
        options={sizeOptions}
        value={form.values.size}
        onChange={(size) => void form.setFieldValue('size', size)}
      />
      <TextField
        label={t('common.hint.title')}
        value={form.values.hint}
        onChangeText={form.handleChange('hint')}
      />
    </>
  );
}
