import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE_IMAGE_SYMBOLS } from '../../style/waypointColours';
import { type TypeImage, WAYPOINT_TYPES } from '../../types/waypoint';
import { ChipChoice } from './ChipChoice';

const CHILD_TYPE_IMAGES: TypeImage[] = ['stage', 'question', 'final', 'parking', 'trailhead', 'reference'];
export const CACHE_TYPE_IMAGES: TypeImage[] = WAYPOINT_TYPES.filter(
  (type) => type !== 'other' && type !== 'userPoint',
);
const PLAIN_TYPE_IMAGES: TypeImage[] = [
  'userPoint',
  'parking',
  'trailhead',
  'reference',
  ...CACHE_TYPE_IMAGES,
];

interface TypeImageFieldProps {
  isChild: boolean;
  value: TypeImage;
  onChange: (value: TypeImage) => void;
}

export function TypeImageField({ isChild, value, onChange }: TypeImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = (isChild ? CHILD_TYPE_IMAGES : PLAIN_TYPE_IMAGES).map((typeImage) => ({
    value: typeImage,
    title: t(`common.types.${typeImage}`),
    icon: TYPE_IMAGE_SYMBOLS[typeImage].icon,
  }));
  return <ChipChoice title={t('detail.edit.type')} options={options} value={value} onChange={onChange} />;
}
