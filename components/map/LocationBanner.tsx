import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLocationSettings } from '../../hooks/location/useLocationAccess';
import { useLocationStatus } from '../../hooks/location/useLocationStatus';
import { Banner } from '../ui/Banner';

/** Says why there is no position. It renders nothing while there is one. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useLocationStatus();
  const openSettings = useOpenLocationSettings();

  if (status === 'searching') {
    return <Banner icon="location-searching" tone="primary" message={t('map.location.searching')} />;
  }
  if (status !== 'denied' && status !== 'servicesOff') return null;
  return (
    <Banner
      icon="location-off"
      message={t(`map.location.${status}`)}
      action={{ title: t('map.location.settings'), onPress: openSettings }}
    />
  );
}
