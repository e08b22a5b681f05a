import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { MapProviderList } from './MapProviderList';

interface MapProviderSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MapProviderSheet({ isOpen, onClose }: MapProviderSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openTileServers(): void {
    onClose();
    navigation.open('MapProviders');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('map.menu.mapProvider')}>
      <MapProviderList onSelect={onClose} />
      <Divider />
      <Row icon="add" tone="neutral" title={t('map.styles.manage')} hasChevron onPress={openTileServers} />
    </Sheet>
  );
}
