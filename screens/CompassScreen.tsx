import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetCompass } from '../components/compass/TargetCompass';
import { EmptyState } from '../components/ui/EmptyState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { useTarget } from '../hooks/map/useTarget';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function CompassScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { target, isLoading, removeTarget } = useTarget();

  if (target) return <TargetCompass target={target} onRemoveTarget={removeTarget} />;
  return (
    <Screen title={t('compass.title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="explore"
          title={t('compass.noTargetTitle')}
          message={t('compass.noTargetMessage')}
          actions={[
            {
              title: t('compass.chooseWaypoint'),
              icon: 'place',
              onPress: () => navigation.replace('Waypoints'),
            },
          ]}
        />
      )}
    </Screen>
  );
}
