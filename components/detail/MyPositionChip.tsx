import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition } from '../../hooks/location/usePosition';
import type { Coordinates } from '../../types/geo';
import { Chip } from '../ui/Chip';

interface MyPositionChipProps {
  onPress: (position: Coordinates) => void;
}

export function MyPositionChip({ onPress }: MyPositionChipProps): ReactElement | null {
  const { t } = useTranslation();
  const position = usePosition();
  return (
    position && (
      <Chip icon="my-location" title={t('detail.edit.useMyPosition')} onPress={() => onPress(position)} />
    )
  );
}
