import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetCompass } from '../components/compass/TargetCompass';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useTargetQuery } from '../hooks/map/useTarget';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function CompassScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useTargetQuery();

  if (query.data) return <TargetCompass target={query.data} />;
  return (
    <Screen title={t('compass.title')}>
      {/* After a failed read, an earlier "no target" may be out of date. */}
      <QueryState query={{ ...query, data: query.isError ? undefined : query.data }}>
        {() => (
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
      </QueryState>
    </Screen>
  );
}
