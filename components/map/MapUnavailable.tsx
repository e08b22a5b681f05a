import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';

export function MapUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="map"
      tone="neutral"
      title={t('map.unavailable.title')}
      message={t('map.unavailable.message')}
      actions={[
        {
          title: t('map.unavailable.action'),
          icon: 'format-list-bulleted',
          onPress: () => navigation.open('Waypoints'),
        },
      ]}
    />
  );
}
