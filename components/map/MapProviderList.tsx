import type { ReactElement } from 'react';

import { useMapStyles } from '../../hooks/map/useMapStyles';
import { ChoiceRow } from '../ui/ChoiceRow';
import { DividedList } from '../ui/DividedList';
import type { IconName } from '../ui/Icon';

const BUILT_IN_ICONS: Record<string, IconName> = {
  outdoors: 'terrain',
  streets: 'location-city',
  satellite: 'satellite-alt',
  dark: 'dark-mode',
  blank: 'crop-square',
};

interface MapProviderListProps {
  /** Called after the choice has been made. */
  onSelect?: () => void;
}

export function MapProviderList({ onSelect }: MapProviderListProps): ReactElement {
  const { mapStyles, selectedStyle, selectStyle } = useMapStyles();
  return (
    <DividedList>
      {mapStyles.map(({ id, name, description }) => (
        <ChoiceRow
          key={id}
          role="radio"
          icon={BUILT_IN_ICONS[id] ?? 'dns'}
          title={name}
          subtitle={description}
          isChecked={id === selectedStyle.id}
          onPress={() => {
            selectStyle(id);
            onSelect?.();
          }}
        />
      ))}
    </DividedList>
  );
}
